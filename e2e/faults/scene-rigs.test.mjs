import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dataPath, needsData} from '../support/data.mjs';
import {assertNear, assertPose, levelPose} from '../support/poses.mjs';
import {shareBlender} from '../support/shoot.mjs';
import {until} from '../support/until.mjs';
import {probeVideo} from '../support/video.mjs';
import {assertDriven, DESCRIBE_RIG, drive, FULL_RIG, playOn, POSE} from './rigs.mjs';

const blender = shareBlender({previewSize: 160});

const RIGS = {
    'a moving, unevenly scaled parent, a Track To, a keyed lens and a focus object': FULL_RIG,
    'a bone for a parent, a shake and a lens driver': `
        with in_window():
            bpy.ops.object.armature_add(rotation=(0.4, 0, 1))
        camera.parent, camera.parent_type, camera.parent_bone = bpy.data.objects['Armature'], 'BONE', 'Bone'
        key_linearly(camera.parent.pose.bones[0], 'location', {1: (0, 0, 0), 50: (3, 0, 0)})
        shake = camera.constraints.new('COPY_ROTATION')
        shake.target, shake.mix_mode = add_ball('Shake', (0, 0, 9)), 'AFTER'
        shake.target.driver_add('rotation_euler', 0).driver.expression = 'sin(frame) / 9'
        camera.data.driver_add('lens').driver.expression = '20 + frame'
    `,
    'a keyed transform, shared data and markers that cut to another camera': `
        key_linearly(camera, 'location', {1: (0, 0, 0), 50: (5, 0, 0)})
        twin = bpy.data.objects.new('Twin', camera.data)
        scene.collection.objects.link(twin)
        scene.timeline_markers.new('A', frame=1).camera = camera
        scene.timeline_markers.new('B', frame=2).camera = twin
    `,
};

const followsAndReturns = async () => {
    const before = await blender.evaluate(DESCRIBE_RIG);
    const phone = await blender.join('director');

    await phone.call('camera.setTarget', {id: phone.state.cameras.find(({name}) => name === 'Camera').id});

    const {epoch} = phone.target();

    await drive(phone);

    for (let pauses = 0; pauses < 3; pauses++) {
        await playOn(blender, phone);
        await phone.call('pause', {paused: true});
        await assertDriven(blender);
        await phone.call('stop');
        await phone.call('pause', {paused: false});
        assertPose(phone.target().pose, POSE);
    }

    assert.equal(phone.target().epoch, epoch);
    await phone.call('role.claim', {role: null});

    return before;
};

for (const [name, rig] of Object.entries(RIGS)) {
    test(`a camera with ${name} follows through Play and pauses, and is then as it was`, async () => {
        await blender.open(rig);

        const before = await followsAndReturns();

        assert.deepEqual(await blender.evaluate(DESCRIBE_RIG), before);
    });
}

test('a linked camera with a rig follows, and is then as it was', async () => {
    await blender.open(FULL_RIG);
    await blender.evaluate('library = bpy.data.filepath');
    await blender.open(`
        bpy.data.objects.remove(camera)
        with bpy.data.libraries.load(library, link=True) as (_, linked):
            linked.objects = ['Camera', 'Arm', 'Aim']
        for item in linked.objects:
            scene.collection.objects.link(item)
    `);

    const before = await followsAndReturns();

    assert.deepEqual(await blender.evaluate(DESCRIBE_RIG), before);
});

for (const file of ['script_camera_lerp.blend', 'animation_bonechild.blend']) {
    test(`the camera of ${file} follows, and its rig is left alone`, needsData, async () => {
        await blender.evaluate(`bpy.ops.wm.open_mainfile(filepath=${JSON.stringify(dataPath('scenes', file))}, load_ui=False)`);

        const {parts, objects} = await followsAndReturns();
        const after = await blender.evaluate(DESCRIBE_RIG);

        assert.deepEqual([after.parts, after.objects], [parts, objects]);
    });
}

test('edits at the desk to the lens data of an overridden camera are kept', async () => {
    await blender.open(FULL_RIG);

    const phone = await blender.join('director');

    await drive(phone);
    await phone.call('aperture', {fStop: 1.4});
    await blender.evaluate(`
        camera.data.clip_end, camera.data.dof.aperture_fstop = 77, 8
        camera.data.keyframe_insert('shift_x', frame=90)
    `);
    await until(() => phone.target().fStop === 8);
    await phone.call('scene.seek', {frame: 11});
    await phone.call('role.claim', {role: null});

    const kept = '[data.clip_end, data.dof.aperture_fstop, data.animation_data.action.frame_range[1], data.lens, data.dof.focus_object.name]';

    assert.deepEqual(await blender.evaluate(`data = camera.data\n${kept}`), [77, 8, 90, 30, 'Aim']);
});

test('a constraint added at the desk does not beat the phone, and a duplicate does not follow it', async () => {
    await blender.open(FULL_RIG);

    const phone = await blender.join('director');
    const own = await blender.evaluate('camera_state()');

    await drive(phone);
    await blender.evaluate('scene.collection.objects.link(twin := camera.copy())\ntwin.data = camera.data.copy()');
    await until(() => phone.state.cameras.length === 2);
    assert.deepEqual(await blender.evaluate('camera_state(twin.name)'), own);

    await blender.evaluate("camera.constraints.new('DAMPED_TRACK').target = bpy.data.objects['Aim']\nbpy.context.view_layer.update()");
    await until(() => blender.evaluate("camera.constraints[-1].type == 'COPY_TRANSFORMS'"));
    await assertDriven(blender);
    await phone.call('role.claim', {role: null});
    assert.deepEqual(await blender.evaluate('[each.type for each in camera.constraints]'), ['TRACK_TO', 'DAMPED_TRACK']);
});

test('a plain camera can be keyed at the desk, pose by pose, as the phone places it', async () => {
    await blender.open();

    const phone = await blender.join('director');
    const poses = [POSE, levelPose([7, 7, 7], 20)];

    for (const [index, pose] of poses.entries()) {
        await phone.call('scene.seek', {frame: index + 1});
        await drive(phone, pose);
        // This brings the camera's keyed values back.
        await blender.evaluate(`scene.frame_set(${index + 1})`);
        await phone.call('camera.list');
        await blender.evaluate("[camera.keyframe_insert(path) for path in ('location', 'rotation_euler')]\nbpy.context.view_layer.update()");
    }

    await phone.call('role.claim', {role: null});

    const keys = await blender.evaluate("keys_of('Camera')");

    poses.forEach((pose, index) => assertPose(keys[index], pose));
});

test('a lens keyed in a meta strip gives way to the phone, and a focus object deleted meanwhile stays deleted', async () => {
    await blender.open(`${FULL_RIG}
animation, window = camera.data.animation_data, bpy.context.window_manager.windows[0]
animation.nla_tracks.new().strips.new('Zoom', 1, animation.action).select = True
animation.action = None
area = window.screen.areas[-1]
area.type = 'NLA_EDITOR'
area.spaces.active.dopesheet.show_only_selected = False
with bpy.context.temp_override(window=window, area=area, region=area.regions[-1]):
    bpy.ops.nla.meta_add()
assert animation.nla_tracks[0].strips[0].type == 'META'
`);

    const phone = await blender.join('director');

    await drive(phone);
    await phone.call('scene.seek', {frame: 20});
    await assertDriven(blender);
    await blender.evaluate("with in_window(): bpy.ops.object.delete()\nassert 'Aim' not in scene.objects");
    await phone.call('role.claim', {role: null});
    assert.equal(await blender.evaluate('camera.data.dof.focus_object'), null);
});

test("a focus object's rack is on every key of the take, though the phone zooms", async () => {
    await blender.open(FULL_RIG);

    const phone = await blender.join('director');
    const start = performance.now();
    const samples = Array.from({length: 11}, (_, index) => ({t: start + index * 100, ...levelPose([0, index / 2, 0])}));

    await phone.call('rec.start', {t: start});
    await phone.call('lens', {lensMm: 85});
    await until(() => performance.now() > start + 1000);
    phone.sendPoses(samples);

    const {keyedCamera} = await phone.finishTake({t: start + 1000});
    const keys = await blender.evaluate(`keys_of('${keyedCamera}')`);

    assert.equal(keys.length, 25);
    keys.forEach((key, index) => assertNear(key.focusDistanceM, 9 - (5 * index) / 24, 0.001));
});

const FORMATS = [
    {name: 'centimetres and 842×595', scale: 0.01, frame: [842, 595, 1], type: 'PERSP'},
    {name: 'millimetres and 1080×1920', scale: 0.001, frame: [1080, 1920, 1], type: 'PERSP'},
    {name: 'an orthographic camera and non-square pixels', scale: 1, frame: [720, 720, 2], type: 'ORTHO'},
];

for (const {name, scale, frame, type} of FORMATS) {
    test(`a take with ${name} has the scene's units, shape and projection`, async () => {
        await blender.open(`
            scene.unit_settings.scale_length, camera.data.type, camera.data.ortho_scale = ${scale}, '${type}', 3
            scene.render.resolution_x, scene.render.resolution_y, scene.render.pixel_aspect_x = ${frame}
        `);

        const phone = await blender.join('director');

        await drive(phone);
        await phone.call('rec.start');

        const {id, keyedCamera} = await phone.finishTake();
        const key = await blender.evaluate(`keys_of('${keyedCamera}')[-1]`);
        const {width, height} = probeVideo(`${blender.folder}/${phone.recordingsOf(id)[0].fileName}`);

        assertPose({...key, position: key.position.map((value) => value * scale)}, POSE);
        assertNear(key.focusDistanceM * scale, 2, 1e-5);
        assertNear(width / height, (frame[0] * frame[2]) / frame[1], 0.03);
        assert.deepEqual(await blender.evaluate(`data = bpy.data.objects['${keyedCamera}'].data\n[data.type, data.ortho_scale]`), [type, 3]);
    });
}

test('with no camera REC says so, and a duplicate of the camera then added is a camera of its own', async () => {
    await blender.open('bpy.data.objects.remove(camera)');

    const phone = await blender.join('director');

    await assert.rejects(phone.call('rec.start'), ({data}) => data.detail === 'noCamera');
    await phone.call('camera.add', {id: 'first', name: 'Camera'});
    await blender.evaluate('twin = scene.camera.copy()\ntwin.data = twin.data.copy()\nscene.collection.objects.link(twin)');
    await until(() => phone.state.cameras.length === 2);

    const twin = await blender.evaluate('camera_state(twin.name)');

    await drive(phone);
    await assertDriven(blender);
    assert.deepEqual(await blender.evaluate('camera_state(twin.name)'), twin);
});
