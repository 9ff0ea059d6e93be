import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {buildSet} from '../../scripts/demo/shoot.mjs';
import {findBlender, ROOT} from '../../scripts/lib/programs.mjs';
import {RESTING_POSE, steadyWalk} from '../../simulator/Motion.mjs';
import {probeVideo} from '../support/video.mjs';

const scratch = mkdtempSync(path.join(tmpdir(), 'camera-remote-commands-'));

const command = (name, args, env) =>
    spawnSync(process.execPath, [path.join('scripts', `${name}.mjs`), ...args], {
        cwd: ROOT,
        encoding: 'utf8',
        env: {...process.env, INIT_CWD: scratch, ...env},
    });

const PRINT_CAMERA_TRAVEL = `
import bpy
scene = bpy.context.scene
places = [scene.frame_set(frame) or scene.camera.matrix_world.translation.copy() for frame in (scene.frame_start, scene.frame_end)]
print("TRAVEL", *(places[1] - places[0]))`;

after(() => rmSync(scratch, {recursive: true, force: true}));

test('the demo shoots a trace in a copy of the scene, and says where the files are', (context) => {
    const scene = buildSet(path.join(scratch, 'my 장면.blend'));
    const original = readFileSync(scene);
    const samples = steadyWalk(RESTING_POSE, {forward: 1});
    const lines = samples.map(({t, position, rotation}) => [Math.round(t * 1e6), ...rotation, ...position].join(' '));

    writeFileSync(path.join(scratch, 'walk.txt'), lines.join('\n'));

    const {status, stdout, stderr} = command('demo', ['--scripted', '--scene', path.basename(scene), '--trace', 'walk.txt']);
    const printed = (name) => new RegExp(`^${name}: +(.+)$`, 'm').exec(stdout)[1];

    assert.equal(status, 0, stderr);
    context.after(() => rmSync(path.dirname(printed('Scene')), {recursive: true}));

    const {codec, hasAudio} = probeVideo(printed('Video'));
    const keyed = spawnSync(findBlender(), ['--background', '--factory-startup', printed('Scene'), '--python-expr', PRINT_CAMERA_TRAVEL], {encoding: 'utf8'});
    const travel = /^TRAVEL (.+)$/m.exec(keyed.stdout)[1].split(' ').map(Number);

    assert.deepEqual({codec, hasAudio}, {codec: 'h264', hasAudio: false});
    assert.ok(Math.hypot(travel[0], travel[1] - 1, travel[2]) < 0.1, `The camera of the saved scene travels ${travel}`);
    assert.equal(readdirSync(printed('Screenshots')).length, 5);
    assert.ok(readFileSync(scene).equals(original));
});

test('the commands name what is wrong, without a stack trace', () => {
    writeFileSync(path.join(scratch, 'bad.txt'), '1 2 3');

    for (const [name, args, env, message] of [
        ['demo', ['--scene', 'missing.blend'], {}, /There is no file at .*missing\.blend/],
        ['demo', ['--trace', 'bad.txt'], {}, /Line 1 of the trace has 3 values/],
        ['demo', ['--sceen', 'a.blend'], {}, /Usage: npm run demo/],
        ['demo', [], {BLENDER: path.join(scratch, 'none')}, /BLENDER is set to .*none/],
        ['test', ['no-such-test'], {}, /No test file has no-such-test in its path/],
    ]) {
        const {status, stderr} = command(name, args, env);

        assert.equal(status, 1);
        assert.match(stderr, message);
        assert.doesNotMatch(stderr, /^\s+at /m);
    }
});
