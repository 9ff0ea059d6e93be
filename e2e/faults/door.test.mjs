import assert from 'node:assert/strict';
import {mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {connectClient, openClient} from '../support/client.mjs';
import {startCompanion} from '../support/companion.mjs';
import {assertNear, levelPose} from '../support/poses.mjs';
import {assertRefused} from '../support/shoot.mjs';
import {until} from '../support/until.mjs';
import {anyCall, anyMutatedCall, assertUnharmed, CALLS, frameOf} from './messages.mjs';
import {needsSignals, processOf} from './mishaps.mjs';

const SEED = 6;

// All that Blender writes lands here: its profile, its temporary files, its crash report, the scene and the videos.
const home = mkdtempSync(path.join(tmpdir(), 'camera-remote-test-'));
let blender;
let phone;

before(async () => {
    mkdirSync(path.join(home, 'temp'));
    blender = await startCompanion({
        profile: path.join(home, 'profile'),
        folder: path.join(home, 'videos'),
        windowSize: [320, 240],
        previewSize: 64,
        env: {TMPDIR: path.join(home, 'temp')},
        setup: 'import logging\nlogging.basicConfig(level=logging.DEBUG)', // As some other add-ons do.
    });
    phone = await connectClient(blender, {role: 'director'});
    await phone.call('rec.start');
    await phone.finishTake();
});

after(async () => {
    await blender.stop();
    rmSync(home, {recursive: true});
});

const get = (route, headers) => fetch(`http://${blender.host}:${blender.port}${route}`, {headers});

const describeScene = () => blender.evaluate('[bpy.data.objects.keys(), bpy.context.scene.frame_current, camera_state()]');

test('without the code no call is answered and nothing is heard, whatever happens meanwhile', async () => {
    const [stranger, scene] = [await openClient(blender), await describeScene()];

    for (const [method, params] of [...Object.entries(CALLS), ['folder.pick', {}]]) {
        const [call] = fc.sample(fc.record({id: fc.constant(method), method: fc.constant(method), params: fc.record(params)}), {seed: SEED, numRuns: 1});

        await assertRefused(stranger.call(method, JSON.parse(frameOf(call, phone)).params), 'badToken');
    }

    assert.deepEqual(await describeScene(), scene);

    await phone.call('viewfinder.start');
    await phone.call('lens', {lensMm: 85});
    await until(() => phone.pictures.length > 0);
    await phone.call('viewfinder.stop');
    assert.deepEqual([stranger.notifications, stranger.pictures], [[], []]);
    stranger.socket.close();
});

test('numbers that JSON should not carry, and values of the wrong kind, never reach the scene', async () => {
    const scene = await describeScene();
    const pose = (sample) => ({method: 'pose', params: {cameraId: '$camera', epoch: '$epoch', samples: [{...levelPose([1, 2, 3]), ...sample}]}});
    const calls = ['$NaN', '$Infinity', '$-Infinity', '$1e999', 1e300, '1', true, [1]].flatMap((odd) => [
        ...[{position: [odd, 0, 0]}, {rotation: [odd, 0, 0, 1]}, {t: odd}].map(pose),
        ...Object.entries({lens: 'lensMm', aperture: 'fStop', focus: 'focusDistanceM', 'scene.seek': 'frame'}).map(([method, field]) => ({
            method,
            params: {[field]: odd},
        })),
    ]);

    calls.push(pose({rotation: [0, 0, 0, 0]}));
    calls.forEach((call) => phone.socket.send(frameOf(call, phone)));
    phone.sendPoses(Array(phone.greeting.limits.samplesPerMessage + 1).fill(levelPose([1, 2, 3])));
    await phone.call('camera.list');

    assert.equal(phone.received('error').filter(({reason}) => reason === 'invalid').length, calls.length + 1);
    assert.deepEqual(await describeScene(), scene);
});

test('a STOP stamp that cannot be true keys the time that the take ran', async () => {
    for (const t of [1e15, -1e15]) {
        await phone.call('rec.start', {t: 0});
        await sleep(200);

        const take = await phone.finishTake({t});
        const [first, last] = await blender.evaluate(`bpy.data.objects['${take.keyedCamera}'].animation_data.action.frame_range`);

        assertNear(last - first + 1, take.durationS * 24, 1.01);
    }
});

for (const [kind, anyMessage, numRuns] of [
    ['well-formed calls in any order', anyCall, 12],
    ['mutated calls', fc.oneof({weight: 9, arbitrary: anyMutatedCall}, anyCall), 25],
]) {
    test(`${kind} meet no fault, and leave the phone's state equal to the companion's`, async () => {
        const property = fc.asyncProperty(fc.array(anyMessage, {minLength: 30, maxLength: 30}), async (calls) => {
            for (const call of calls) {
                phone.socket.send(frameOf(call, phone));
                await phone.call('role.claim', {role: 'director'});
            }

            await assertUnharmed(blender);
        });

        await fc.assert(property, {seed: SEED, numRuns, endOnFailure: true});

        for (const method of ['rec.stop', 'robot.stop', 'stop']) {
            await phone.call(method);
        }

        await phone.call('role.claim', {role: null});
        await until(() => phone.state.takes.every(({state}) => ['ready', 'done'].includes(state)));

        const fresh = await connectClient(blender);
        const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
        const comparable = ({takes, recordings, ...sections}) => ({...sections, takes: byId(takes), recordings: byId(recordings)});

        await phone.call('camera.list');
        assert.deepEqual(comparable(phone.state), comparable(fresh.state));
        assert.ok(phone.state.takes.every((take) => take.index === 0 || take.keyedCamera));
        assert.ok(phone.state.recordings.every(({macState}) => macState === 'saved'));
        await fresh.leave();
        await phone.call('role.claim', {role: 'director'});
    });
}

test('guessing is cut off over both doors, while a paired phone comes back and downloads', async () => {
    const route = `/recordings/${phone.state.recordings[0].id}`;
    const stranger = await openClient(blender);

    for (const address of [route, `${route}?token=${blender.token}`, '/recordings/unknown']) {
        assert.equal((await get(address)).status, 401);
    }

    await until(async () => (await get(route, {Authorization: 'Bearer AAAAAAAA'})).status === 429);
    await until(() => stranger.hello({token: 'AAAAAAAA', deviceId: 'stranger'}).catch(({data}) => data.reason === 'rateLimited'));
    // Leaving out the device does not pass for a download by the paired phone.
    await until(() => stranger.hello({token: blender.token}).catch(({data}) => data.reason === 'rateLimited'));

    phone = await connectClient(blender, {deviceId: phone.deviceId});
    assert.equal(phone.state.roles.mine, 'director');
    assert.equal((await get(route, {Authorization: `Bearer ${blender.token}`})).status, 200);
    stranger.socket.close();
});

test('the code is in no file, log or crash report', needsSignals, async () => {
    for (const route of ['/', '/nothing', '/recordings/%ff', '/recordings/unknown']) {
        assert.ok((await get(`${route}?token=${blender.token}`, {Authorization: `Bearer ${blender.token}`})).status >= 400);
    }

    await blender.evaluate(`
        bpy.ops.wm.save_as_mainfile(filepath=${JSON.stringify(path.join(home, 'scene.blend'))}, compress=False)
        bpy.ops.wm.save_userpref()
    `);
    process.kill(await processOf(blender), 'SIGSEGV');
    await blender.exited;

    const files = readdirSync(home, {recursive: true, withFileTypes: true}).filter((entry) => entry.isFile());

    for (const ending of ['.crash.txt', 'userpref.blend', 'settings.json', '.jsonl', '.mp4']) {
        assert.ok(
            files.some(({name}) => name.endsWith(ending)),
            ending,
        );
    }

    assert.deepEqual(
        files.filter(({parentPath, name}) => readFileSync(path.join(parentPath, name)).includes(blender.token)),
        [],
    );
    assert.ok(!blender.output().includes(blender.token), blender.output());
});
