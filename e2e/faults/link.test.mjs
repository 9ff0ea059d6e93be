import assert from 'node:assert/strict';
import {rmSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {assertNear, assertPose, levelPose} from '../support/poses.mjs';
import {assertRefused, shareBlender} from '../support/shoot.mjs';
import {until} from '../support/until.mjs';
import {probeVideo} from '../support/video.mjs';
import {assertWalkKeyed, startWalk} from './mishaps.mjs';

const blender = shareBlender({windowSize: [320, 240], previewSize: 64});

/** Comes back as the app does: with the same id, and a ping at once. */
const rejoin = async ({deviceId}, clock = () => performance.now()) => {
    const phone = await blender.join(undefined, {deviceId});

    await phone.call('ping', {t: clock()});

    return phone;
};

/** Sends a call and cuts the link before its answer, or after the companion has acted on it. */
const cutDuring = async (phone, method, params, cut) => {
    const answer = phone.call(method, params).catch(() => {});

    await (cut === 'after' && answer);
    phone.socket.terminate();

    return rejoin(phone);
};

for (const cut of ['before', 'after']) {
    test(`a link cut ${cut} the answer, at each step from REC to Photos, gives one take`, async () => {
        await blender.open();

        let phone = await blender.join('director');
        const takeId = `cut ${cut}`;

        const repeatThroughCut = async (method, params) => {
            phone = await cutDuring(phone, method, params, cut);
            await phone.call(method, params);
        };

        await repeatThroughCut('rec.start', {id: takeId});
        await repeatThroughCut('rec.stop', {takeId, autoSave: true});

        const {id} = await until(() => phone.state.recordings.find(({macState}) => macState === 'saved'));

        assert.equal(phone.take(takeId).state, 'saving');
        await repeatThroughCut('recording.report', {id, phoneState: 'saved'});
        await phone.call('rec.start', {id: takeId});

        assert.deepEqual([phone.state.roles.mine, phone.take(takeId).state, phone.state.recordings.length], ['director', 'done', 1]);
        assert.equal(await blender.evaluate("len(bpy.data.collections['Takes'].objects)"), 1);

        await blender.open();
        await assertRefused(phone.call('rec.start', {id: takeId}), 'invalid');
    });
}

test('a double tap on REC gives one take, and of two phones that claim a role at once one gets it', async () => {
    await blender.open();

    const phones = [await blender.join(), await blender.join()];
    const reasonsOf = async (calls) => (await Promise.allSettled(calls)).map(({reason}) => reason?.data.reason ?? 'ok');
    const claims = await reasonsOf(phones.map((each) => each.call('role.claim', {role: 'director'})));
    const phone = phones[claims.indexOf('ok')];

    assert.deepEqual([...claims].sort(), ['ok', 'roleTaken']);
    assert.deepEqual(await reasonsOf([phone.call('rec.start'), phone.call('rec.start')]), ['ok', 'busy']);

    const [first, second] = await Promise.all([phone.finishTake(), phone.finishTake()]);

    assert.deepEqual([first.id, phone.state.recordings.length], [second.id, 1]);
});

test('over a half-open socket and a slower link, keys and STOP keep to the stamps, and stale poses move nothing', async () => {
    await blender.open();

    const lost = await blender.join('director');

    await lost.call('ping', {t: performance.now()});

    const walk = await startWalk(lost);

    await walk.onFor(0.5);
    lost.socket.pause();

    // Everything on the new socket is 300 ms on its way.
    const phone = await rejoin(lost, () => performance.now() - 300);
    const last = {t: walk.start + walk.seconds() * 1000 + 100, ...levelPose([walk.seconds() + 0.1, 0, 0])};

    lost.socket.terminate();
    await lost.closed;
    phone.notify('pose', {cameraId: lost.target().id, epoch: lost.target().epoch, samples: [levelPose([9, 9, 9])]});
    await phone.call('camera.list');
    assertPose(await blender.evaluate('camera_state()'), levelPose([walk.seconds() - 0.05, 0, 0]));

    await sleep(500);
    phone.sendPoses([last]);

    const take = await phone.finishTake({t: last.t + 50});
    const keys = await blender.evaluate(`keys_of('${take.keyedCamera}')`);

    assert.equal(keys.length, Math.floor((last.t + 50 - walk.start) * 0.024 + 1e-6) + 1);
    assert.equal(
        keys.findIndex((key) => key.position[0] > walk.seconds()),
        Math.ceil((last.t - walk.start) * 0.024 - 1e-6),
    );
});

test('after Blender was frozen for 10 s the camera is at the newest pose, and the take has all of the walk', async () => {
    await blender.open(`
        shown = []
        def note(*_): shown.append(bpy.data.objects['Camera'].matrix_world.translation.x)
    `);

    const phone = await blender.join('director');
    const walk = await startWalk(phone);
    const frozen = blender.evaluate('import time\nbpy.app.handlers.depsgraph_update_post.append(note)\ntime.sleep(10)');

    await Promise.all([frozen, walk.onFor(10.5)]);

    const take = await phone.finishTake();
    const shown = await blender.evaluate('bpy.app.handlers.depsgraph_update_post.remove(note)\nshown');

    assert.ok(shown.some((x) => x > 10));
    assert.ok(new Set(shown.filter((x) => x > 2 && x < 9)).size < 5, `the camera played the backlog through: ${shown}`);
    assert.deepEqual([take.gaps, phone.state.roles.director], [0, 'connected']);
    assertNear(probeVideo(path.join(blender.folder, phone.recordingsOf(take.id)[0].fileName)).durationS, take.durationS, 0.05);
    await assertWalkKeyed(blender, take, walk.seconds() - 0.1);
});

test('a phone that never comes back leaves no role, take or save stuck', async (context) => {
    await blender.open();
    await blender.evaluate('from camera_remote.core import roles\naway, roles.AWAY_SECONDS = roles.AWAY_SECONDS, 0');
    context.after(() => blender.evaluate('roles.AWAY_SECONDS = away'));

    const [gone, phone] = [await blender.join('director'), await blender.join()];

    await gone.call('rec.start');
    await gone.call('rec.stop', {autoSave: true});

    const {take} = await gone.call('rec.start');

    gone.socket.terminate();
    await until(() => phone.state.roles.available.includes('director'));
    await phone.call('role.claim', {role: 'director'});

    assert.equal((await phone.finishTake()).id, take.id);
    await until(() => phone.state.takes.every(({state}) => state !== 'saving'));
    assert.deepEqual(
        phone.state.recordings.map(({macState, errorText}) => `${macState} ${errorText}`),
        ['saved phoneLeft', 'saved noPhone'],
    );

    const [{id, fileName}] = phone.state.recordings;
    const download = () => fetch(`http://${blender.host}:${blender.port}/recordings/${id}`, {headers: {Authorization: `Bearer ${blender.token}`}});

    assert.equal(probeVideo(Buffer.from(await (await download()).arrayBuffer())).codec, 'h264');
    rmSync(path.join(blender.folder, fileName));
    assert.equal((await download()).status, 404);
});
