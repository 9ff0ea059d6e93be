import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {assertNear, assertPose, levelPose} from '../support/poses.mjs';
import {assertRefused, shareBlender} from '../support/shoot.mjs';
import {until} from '../support/until.mjs';
import {probeVideo, readFrame} from '../support/video.mjs';

const blender = shareBlender();

// With a 36 mm lens on a 36 mm sensor, the picture is 10 m wide at this card, which fills 0.2–0.3 across and is above the middle.
const RED_CARD = "camera.data.lens = 36; add_card('Red', (-2.5, 10, 1.4), (1, 0, 0, 1))";
const isRed = ([r, g, b]) => r > 2 * g && r > 2 * b;
const USER_SETTINGS = `
    spaces = [area.spaces.active for screen in bpy.data.screens for area in screen.areas if area.type == 'VIEW_3D']
    [bpy.context.preferences.system.viewport_aa, [(space.shading.type, space.overlay.show_overlays) for space in spaces]]
`;

test('poses and optics arrive on the scene camera, with depth of field on', async () => {
    await blender.open();

    const phone = await blender.join('director');
    const pose = levelPose([1, -2, 1.7], 140);

    phone.sendPoses([levelPose([9, 9, 9]), pose]);
    phone.notify('pose', {cameraId: phone.target().id, epoch: phone.target().epoch - 1, samples: [levelPose([5, 5, 5])]});
    await phone.call('lens', {lensMm: 85});
    await phone.call('aperture', {fStop: 1.4});
    await phone.call('focus', {focusDistanceM: 2.5});

    const camera = await blender.evaluate('camera_state()');

    assertPose(camera, pose);
    assert.deepEqual([camera.lensMm, camera.fStop.toFixed(4), camera.focusDistanceM, camera.useDof], [85, '1.4000', 2.5, true]);
    assert.deepEqual([phone.target().lensMm, phone.target().fStop], [85, 1.4]);
});

test('a rigged camera in a centimetre scene follows exactly, and is as it was in a saved file and afterwards', async () => {
    await blender.open(`
        scene.unit_settings.scale_length = 0.01
        arm = add_ball('Arm', (100, 0, 0))
        arm.scale, arm.rotation_euler, camera.parent = (1, 3, 0.5), (0.3, 0.2, 1), arm
        camera.constraints.new('TRACK_TO').target = camera.data.dof.focus_object = add_ball('Aim', (0, 500, 0))
        key_linearly(camera, 'location', {1: (0, 0, 0), 250: (50, 0, 0)})
        key_linearly(camera.data, 'lens', {1: 20, 250: 600})
    `);

    const describeRig = '[camera_state(), [c.name for c in camera.constraints], camera.data.name, bpy.data.objects.keys(), bpy.data.cameras.keys()]';
    const before = await blender.evaluate(describeRig);
    const phone = await blender.join('director');
    const {epoch} = phone.target();
    const copy = JSON.stringify(path.join(blender.scratch, 'copy.blend'));

    phone.sendPoses([levelPose([1, 2, 3], 30)]);
    await phone.call('lens', {lensMm: 35});
    await phone.call('focus', {focusDistanceM: 2});
    await phone.call('scene.seek', {frame: 100});
    await blender.evaluate(`bpy.ops.wm.save_as_mainfile(filepath=${copy}, copy=True)`);

    const driven = await blender.evaluate('camera_state()');

    assertPose(driven, levelPose([100, 200, 300], 30));
    assert.deepEqual([driven.lensMm, driven.focusDistanceM, phone.target().epoch], [35, 200, epoch]);

    await phone.call('scene.seek', {frame: 1});
    await phone.call('role.claim', {role: null});
    assert.deepEqual(await blender.evaluate(describeRig), before);
    assert.deepEqual(
        await blender.evaluate(`with bpy.data.libraries.load(${copy}) as (saved, _): pass\n[sorted(saved.objects), saved.cameras]`),
        before.slice(3),
    );
});

test('the viewfinder is upright, tells which pose it shows, draws only on a change, and gives back what it borrowed', async () => {
    await blender.open(RED_CARD);

    const settings = await blender.evaluate(USER_SETTINGS);
    const phone = await blender.join('director');

    await phone.call('viewfinder.start', {maxWidth: 160});
    phone.sendPoses([{t: 1234.5, ...levelPose([0, 0, 0])}]);

    const picture = readFrame((await until(() => phone.pictures.find(({t}) => t === 1234.5))).jpeg);

    assert.deepEqual([picture.width, picture.height], [160, 90]);
    assert.deepEqual([picture.at(0.25, 0.25), picture.at(0.75, 0.25), picture.at(0.25, 0.75)].map(isRed), [true, false, false]);

    const count = phone.pictures.length;

    await sleep(500);
    assert.equal(phone.pictures.length, count);

    phone.notify('lens', {lensMm: 18});
    await until(() => isRed(readFrame(phone.pictures.at(-1).jpeg).at(0.375, 0.375)));

    await phone.call('viewfinder.stop');
    await until(async () => JSON.stringify(await blender.evaluate(USER_SETTINGS)) === JSON.stringify(settings));
});

test('a phone that acknowledges nothing gets two pictures and does not hold up the other', async () => {
    await blender.open(RED_CARD);

    const [camera, slow] = [await blender.join('camera'), await blender.join('focus', {acknowledge: false})];

    await Promise.all([camera, slow].map((phone) => phone.call('viewfinder.start', {maxWidth: 160})));

    for (let step = 1; step <= 10; step++) {
        camera.sendPoses([{t: step, ...levelPose([step / 2, 0, 0])}]);
        await until(() => camera.pictures.at(-1)?.t === step);
    }

    assert.equal(slow.pictures.length, 2);

    slow.notify('viewfinder.ack', {sequence: slow.pictures[1].sequence});
    await until(() => slow.pictures.length === 3);
    assert.deepEqual([slow.pictures[2].t, slow.pictures[2].jpeg], [0, camera.pictures.at(-1).jpeg]);
});

test('slow acknowledgements shrink the pictures, and a camera at rest gets one at full size', async () => {
    await blender.open(RED_CARD);

    const phone = await blender.join('director', {acknowledge: false});
    const newestWidth = () => probeVideo(phone.pictures.at(-1).jpeg).width;
    let steps = 0;

    const acknowledgeLate = async () => {
        await until(() => phone.pictures.length > 0);
        await sleep(200);
        await phone.call('ping');
        await phone.call('ping');
        phone.notify('viewfinder.ack', {sequence: phone.pictures.at(-1).sequence});
    };

    await phone.call('viewfinder.start', {maxWidth: 160});
    await until(async () => {
        phone.sendPoses([levelPose([++steps / 100, 0, 0])]);
        await acknowledgeLate();

        return newestWidth() < 160;
    });
    await until(() => acknowledgeLate().then(() => newestWidth() === 160));
    assert.ok(phone.pictures.some(({jpeg}) => probeVideo(jpeg).width < 160));
});

test('a take gives a silent, upright H.264 video of its length, which the phone downloads and reports on', async () => {
    await blender.open(`${RED_CARD}; scene.render.fps = 30`);

    const phone = await blender.join('director');
    const {take} = await phone.call('rec.start', {id: 'first'});

    assert.equal((await phone.call('rec.start', {id: 'first'})).take.index, take.index);
    await assertRefused(phone.call('rec.start', {id: 'second'}), 'busy', 'recording');
    await phone.call('viewfinder.start', {maxWidth: 160});
    phone.sendPoses([{t: 7, ...levelPose([-5, 0, 0])}]);
    await until(() => phone.pictures.at(-1)?.t === 7);
    await sleep(1000);
    await phone.call('rec.stop', {autoSave: true});
    await until(() => phone.state.recordings[0].macState === 'saved');

    const [recording] = phone.state.recordings;
    const file = path.join(blender.folder, recording.fileName);
    const video = probeVideo(file);
    const [first, last] = [0, video.frameCount - 1].map((index) => readFrame(file, index));

    assert.match(recording.fileName, /^set\d+_Camera_T001\.mp4$/);
    assert.deepEqual([video.codec, video.hasAudio, video.width, video.height, video.fps], ['h264', false, 320, 180, 30]);
    assert.ok(video.durationS >= 1);
    assertNear(video.durationS, phone.take('first').durationS, 0.002);
    assert.deepEqual([first.at(0.25, 0.25), first.at(0.75, 0.25), first.at(0.25, 0.75), last.at(0.75, 0.25)].map(isRed), [true, false, false, true]);

    const download = (headers) => fetch(`http://${blender.host}:${blender.port}/recordings/${recording.id}`, {headers});

    assert.equal((await download({})).status, 401);
    assert.deepEqual(Buffer.from(await (await download({Authorization: `Bearer ${blender.token}`})).arrayBuffer()), readFileSync(file));

    assert.equal(phone.take('first').state, 'saving');
    await assertRefused(phone.call('reset'), 'busy', 'saving');
    await phone.call('recording.report', {id: recording.id, phoneState: 'saved'});
    assert.equal(phone.take('first').state, 'done');
});

for (const [name, setup] of Object.entries({
    'a plain frame': 'pass',
    'lens shift': 'camera.data.shift_x, camera.data.shift_y = 0.2, 0.1',
    'a portrait frame with shift': 'scene.render.resolution_x, scene.render.resolution_y, camera.data.shift_y = 1080, 1920, 0.15',
    'an orthographic camera': "camera.data.type, camera.data.shift_x = 'ORTHO', 0.1",
})) {
    test(`a tap focuses within 1 cm with ${name}`, async () => {
        await blender.open(`${setup}\nadd_card('Wall', (0, 20, 0), size=100)\nadd_card('Small', (0.6, 6.25, 0.8), size=0.05)`);

        const [x, y] = await blender.evaluate(`
            from bpy_extras.object_utils import world_to_camera_view
            world_to_camera_view(scene, camera, bpy.data.objects['Small'].location).xy
        `);
        const phone = await blender.join('director');
        const hit = await phone.call('focus.pick', {x, y: 1 - y});

        assert.equal(hit.objectName, 'Small');
        assertNear(hit.focusDistanceM, 6.25, 0.01);
        assertNear((await phone.call('focus.pick', {x: 0.02, y: 0.98})).focusDistanceM, 20, 0.01);
        assert.equal(phone.target().focusDistanceM, 10);
    });
}

test('a tap goes through the picture that was tapped, and a tap on nothing says so', async () => {
    await blender.open(RED_CARD);

    const phone = await blender.join('director');

    await phone.call('viewfinder.start', {maxWidth: 160});

    const {sequence} = await until(() => phone.pictures[0]);

    phone.sendPoses([levelPose([4, 1, 0])]);
    assert.deepEqual(await phone.call('focus.pick', {x: 0.25, y: 0.25, sequence}), {focusDistanceM: 9, objectName: 'Red'});
    await assertRefused(phone.call('focus.pick', {x: 0.25, y: 0.25}), 'notFound', 'nothingThere');
});

test('focus follows the subject as it and the camera move, also in the keys, until the user pulls focus', async () => {
    await blender.open("key_linearly(add_card('Walker', (0, 10, 0)), 'location', {1: (0, 10, 0), 101: (0, 5, 0)})");

    const phone = await blender.join('director');

    await phone.call('subject.set', {x: 0.5, y: 0.5, follow: true});
    await phone.call('scene.seek', {frame: 41});
    assertNear((await blender.evaluate('camera_state()')).focusDistanceM, 8, 0.001);

    const t = performance.now();

    await phone.call('rec.start', {t});
    phone.sendPoses(Array.from({length: 11}, (_, step) => ({t: t + step * 100, ...levelPose([0, step / 5, 0])})));

    const keys = await blender.evaluate(`keys_of('${(await phone.finishTake({t: t + 1000})).keyedCamera}')`);

    keys.forEach((key, index) => assertNear(key.focusDistanceM, 8 - index / 12, 0.001));
    await until(() => Math.abs(phone.received('readout').at(-1).subjectDistanceM - 6) < 0.001);

    await phone.call('focus', {focusDistanceM: 3});
    await phone.call('scene.seek', {frame: 80});
    assert.deepEqual(phone.state.control.subject, {objectName: 'Walker', follow: false});
    assert.equal((await blender.evaluate('camera_state()')).focusDistanceM, 3);
});

test('a camera linked from another file follows the phone and cannot be renamed', async () => {
    await blender.open();
    await blender.evaluate('library = bpy.data.filepath\nbpy.ops.wm.read_homefile(use_empty=True)');
    await blender.evaluate(`
        with bpy.data.libraries.load(library, link=True) as (_, linked):
            linked.objects = ['Camera']
        bpy.context.scene.collection.objects.link(linked.objects[0])
    `);

    const phone = await blender.join('director');

    phone.sendPoses([levelPose([1, 2, 3], 30)]);
    await phone.call('lens', {lensMm: 24});

    const camera = await blender.evaluate("camera_state('Camera')");

    assertPose(camera, levelPose([1, 2, 3], 30));
    assert.equal(camera.lensMm, 24);
    await assertRefused(phone.call('camera.rename', {id: phone.target().id, name: 'Mine'}), 'invalid', 'linkedCamera');
});
