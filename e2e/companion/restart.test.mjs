import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {connectClient, openClient} from '../support/client.mjs';
import {startCompanion} from '../support/companion.mjs';
import {assertPose, levelPose} from '../support/poses.mjs';
import {assertRefused} from '../support/shoot.mjs';
import {until} from '../support/until.mjs';

test('next day the takes are listed, a lost camera is rebuilt, and the numbering goes on', async (context) => {
    const home = mkdtempSync(path.join(tmpdir(), 'camera-remote-test-'));
    const [profile, scene] = [path.join(home, 'profile'), path.join(home, 'street.blend')];
    let blender = await startCompanion({profile, folder: undefined});

    context.after(async () => {
        await blender.stop();
        rmSync(home, {recursive: true});
    });
    await blender.evaluate(`bpy.ops.wm.save_as_mainfile(filepath=${JSON.stringify(scene)})`);

    const today = await connectClient(blender, {role: 'director'});

    await today.call('rec.start', {id: 'first', t: 1000});
    today.sendPoses([0, 100, 200].map((ms) => ({t: 1000 + ms, ...levelPose([ms / 100, 0, 0])})));
    await today.finishTake({t: 1200});
    await blender.stop();

    blender = await startCompanion({profile, scene, folder: undefined});

    const phone = await connectClient(blender, {role: 'director'});
    const [recording] = phone.recordingsOf('first');

    assert.deepEqual([phone.take('first').state, phone.take('first').keyedCamera, recording.macState], ['done', null, 'saved']);
    await assertRefused(phone.call('take.use', {id: 'first'}), 'notFound', 'keyedCameraMissing');

    await phone.call('take.rebuild', {id: 'first'});
    await phone.call('take.rebuild', {id: 'first'});
    assert.deepEqual(await blender.evaluate("bpy.data.collections['Takes'].objects.keys()"), ['street_Camera_T001']);
    assertPose(await blender.evaluate("bpy.context.scene.frame_set(4)\ncamera_state('street_Camera_T001')"), levelPose([1.25, 0, 0]));

    await phone.call('recording.report', {id: recording.id, phoneState: 'transferring'});
    assert.equal(
        (
            await fetch(`http://${blender.host}:${blender.port}/recordings/${recording.id}`, {
                method: 'HEAD',
                headers: {Authorization: `Bearer ${blender.token}`},
            })
        ).status,
        200,
    );

    await phone.call('rec.start');
    assert.equal((await phone.finishTake()).index, 2);
    assert.deepEqual(readdirSync(path.join(home, 'Camera Remote')), ['street_Camera_T001.mp4', 'street_Camera_T002.mp4']);
});

for (const [command, ...args] of [
    ['node', 'scripts/companion.mjs'],
    ['npm', 'run', '--silent', 'companion', '--'],
]) {
    test(`the launcher prints its READY line, and SIGTERM to ${command} ends what it started`, async () => {
        const launcher = spawn(command, [...args, '--port', '0'], {cwd: fileURLToPath(new URL('../..', import.meta.url))});
        const [line] = await once(createInterface(launcher.stdout), 'line');
        const [, host, port, token] = line.match(/^READY ws:\/\/(127\.0\.0\.1):(\d+)\/\?token=([0-9A-Z]{8})$/);
        const phone = await connectClient({host, port, token});

        launcher.kill();
        await Promise.all([once(launcher, 'close'), phone.closed]);
        await assert.rejects(openClient({host, port}), {code: 'ECONNREFUSED'});
    });
}

test('Stop goes through while poses stream, and leaves a rigged camera as it was', async (t) => {
    const blender = await startCompanion({setup: 'bpy.context.scene.camera.parent = bpy.data.objects["Cube"]'});
    const constraints = () => blender.evaluate('len(bpy.context.scene.camera.constraints)');
    const phone = await connectClient(blender, {role: 'director'});
    const stream = setInterval(() => phone.sendPoses([{position: [Math.random(), 0, 0], rotation: [0, 0, 0, 1]}]), 3);

    phone.closed.then(() => clearInterval(stream));
    t.after(() => blender.stop());

    await until(constraints);
    await blender.evaluate('from camera_remote.ui.service import service; service.stop()');

    assert.equal(await phone.closed, 1001);
    assert.equal(await constraints(), 0);
    assert.doesNotMatch(blender.output(), /Traceback/);
});
