import assert from 'node:assert/strict';
import {existsSync, mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import jsQR from 'jsqr';
import {PNG} from 'pngjs';
import {connectClient, openClient} from '../support/client.mjs';
import {levelPose} from '../support/poses.mjs';
import {assertRefused, shareBlender} from '../support/shoot.mjs';
import {until} from '../support/until.mjs';
import {grabScreen} from '../support/video.mjs';

const blender = shareBlender({showPanel: true, windowSize: [1000, 640]});

test('the QR in a screenshot of the panel connects', {skip: process.platform !== 'linux' && 'the screenshot needs an X display'}, async () => {
    const {data: text} = await until(() => {
        const {data, width, height} = PNG.sync.read(grabScreen(blender.display));

        return jsQR(new Uint8ClampedArray(data), width, height);
    });
    const url = new URL(text);
    const phone = await connectClient({host: url.hostname, port: url.port, token: url.searchParams.get('token')});

    assert.equal(phone.greeting.companionVersion, JSON.parse(readFileSync(new URL('../../package.json', import.meta.url))).version);
    assert.deepEqual(phone.state.roles.available, ['director', 'camera', 'focus']);
    assert.deepEqual([phone.target().name, phone.target().isRecordTarget], ['Camera', true]);
    await phone.leave();
});

test('a wrong code, a wrong role and malformed messages are refused and change nothing', async () => {
    const before = await blender.evaluate('camera_state()');
    const stranger = await openClient(blender);

    await assertRefused(stranger.hello({token: 'WRONG123', deviceId: 'stranger'}), 'badToken');
    await assertRefused(stranger.call('camera.list'), 'badToken');
    await assertRefused(stranger.hello({token: blender.token, deviceId: 'stranger', protocol: 2}), 'incompatible');
    stranger.socket.close();

    const [camera, focus] = [await blender.join('camera'), await blender.join('focus')];

    await assertRefused(camera.call('lens', {lensMm: 85}), 'wrongRole');
    await assertRefused(focus.call('rec.start'), 'wrongRole');
    await assertRefused(focus.call('lens', {lensMm: 301}), 'invalid', 'outOfRange');
    await assertRefused(focus.call('lens', {lensMm: '85'}), 'invalid');
    focus.sendPoses([levelPose([1, 2, 3])]);
    camera.sendPoses([levelPose([1, 2, 3]), {position: [1, 2, 3], rotation: [0, 0, 0, 0]}]);
    camera.socket.send('{"jsonrpc": "2.0", "method": ');
    await Promise.all([camera.call('ping'), focus.call('ping')]);

    assert.deepEqual([focus.received('error')[0].reason, camera.received('error')[0].reason], ['wrongRole', 'invalid']);
    assert.ok(camera.notifications.some((message) => message.error?.code === -32700));
    assert.deepEqual(await blender.evaluate('camera_state()'), before);
});

test('role locks show live, a dropped phone gets its role back, and the desk can free it', async () => {
    const [first, second] = [await blender.join('camera'), await blender.join()];

    assert.deepEqual(second.state.roles.available, ['focus']);
    await assertRefused(second.call('role.claim', {role: 'director'}), 'roleTaken');

    first.socket.terminate();
    await until(() => second.state.roles.camera === 'away');

    const back = await blender.join(undefined, {deviceId: first.deviceId});

    assert.equal(back.state.roles.mine, 'camera');
    assert.ok(back.target().epoch > first.target().epoch);

    await blender.evaluate("bpy.ops.camera_remote.free_role(role='camera')");
    await until(() => back.state.roles.mine === null && second.state.roles.available.includes('director'));
});

test('the folder picker opens on the computer, and its choice gets the next video', async () => {
    await blender.open();

    const phone = await blender.join('director');
    const folder = path.join(blender.scratch, '촬영 #1 {day}');

    mkdirSync(folder);
    await phone.call('folder.pick');
    await until(() => blender.evaluate(`choose_in_picker(${JSON.stringify(folder)})`));
    await until(() => phone.state.folder.path === folder);
    assert.deepEqual(await phone.call('folder.get'), {path: folder});

    await phone.call('rec.start');
    await assertRefused(phone.call('folder.pick'), 'busy', 'recording');
    await blender.evaluate('bpy.ops.camera_remote.stop_take()');
    await until(() => phone.state.takes.at(-1).state === 'done');

    const [recording] = phone.state.recordings;

    assert.equal(phone.state.takes.at(-1).endReason, 'stoppedAtDesk');
    assert.deepEqual([recording.macState, recording.phoneState, recording.errorText], ['saved', 'failed', 'noPhone']);
    assert.ok(existsSync(path.join(folder, recording.fileName)));
});

test('Stop in the panel saves a running take and closes the port', async () => {
    const phone = await blender.join('director');
    const {take} = await phone.call('rec.start');

    await blender.evaluate('bpy.ops.camera_remote.stop()');
    await phone.closed;

    assert.deepEqual([phone.take(take.id).endReason, phone.recordingsOf(take.id)[0].macState], ['companionStopped', 'saved']);
    await assert.rejects(openClient(blender), {code: 'ECONNREFUSED'});
});
