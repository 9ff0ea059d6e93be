import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {setLimit} from '../faults/mishaps.mjs';
import {dataPath, needsData} from '../support/data.mjs';
import {assertNear, assertPose, blendPoses, levelPose} from '../support/poses.mjs';
import {assertRefused, shareBlender} from '../support/shoot.mjs';
import {until} from '../support/until.mjs';
import {readFrame} from '../support/video.mjs';

const blender = shareBlender();

const moveTo = async (phone, position) => {
    phone.sendPoses([levelPose(position)]);
    await phone.call('camera.list');

    return (await blender.evaluate('camera_state()')).position;
};

test('the robot runs through its poses along their curves, and the take is keyed', async () => {
    await blender.open();

    const phone = await blender.join('director');
    const poses = [levelPose([0, 1, 0]), levelPose([2, 1, 0], 40), levelPose([2, 1, 3], 170)];

    await phone.call('mode.set', {mode: 'robot'});

    for (const [index, pose] of poses.entries()) {
        await (index < 2 && assertRefused(phone.call('robot.run'), 'invalid', 'needsTwoPoses'));
        phone.sendPoses([pose]);
        await phone.call('robot.capture', {id: `p${index}`, name: `Pose ${index}`, segmentSeconds: 1, curve: 'linear'});
    }

    await phone.call('robot.update', {id: 'p2', segmentSeconds: 1.5, curve: 'easeIn'});
    await phone.call('rec.start');
    await phone.call('robot.run');

    const {epoch} = phone.target();

    phone.sendPoses([levelPose([9, 9, 9])]);
    await assertRefused(phone.call('robot.delete', {id: 'p0'}), 'busy', 'robotRunning');
    await until(() => !phone.state.robot.running);
    assertPose(phone.target().pose, poses[2]);
    assert.ok(phone.target().epoch > epoch);

    const keys = await blender.evaluate(`keys_of('${(await phone.finishTake()).keyedCamera}')`);
    const moving = keys.slice(keys.findIndex((key) => key.position[2] === 0));
    const lead = moving[0].position[0] / 2;

    assert.ok(moving.length >= 59);
    moving.forEach((key, index) => {
        const t = lead + index / 24;
        const expected = t <= 1 ? blendPoses(poses[0], poses[1], t) : blendPoses(poses[1], poses[2], Math.min((t - 1) / 1.5, 1) ** 2);

        assertPose(key, expected, {degrees: 0.05});
    });
});

test('robot poses are saved with the file, and Stop holds the camera where it is', async () => {
    await blender.evaluate('bpy.ops.wm.save_mainfile()');
    await blender.evaluate('bpy.ops.wm.open_mainfile(filepath=bpy.data.filepath)');

    const phone = await blender.join('director');

    await phone.call('robot.delete', {id: 'p1'});
    await phone.call('robot.update', {id: 'p2', segmentSeconds: 120, curve: 'linear'});
    assert.deepEqual(
        phone.state.robot.poses.map(({name, order}) => `${order} ${name}`),
        ['0 Pose 0', '1 Pose 2'],
    );

    await phone.call('robot.run');
    await until(() => phone.received('readout').some(({pose}) => pose.position[2] > 0 && pose.position[2] < 3));
    await phone.call('robot.stop');
    assert.equal(phone.state.robot.running, false);
    assertPose(await blender.evaluate('camera_state()'), phone.target().pose);
    assert.ok(phone.target().pose.position[2] < 2.9);
});

test('a robot pose past the limit is refused, but not the last one sent again', async (context) => {
    await blender.open();
    await setLimit(context, blender, 'ROBOT_POSES', 2);

    const phone = await blender.join('director');
    const capture = (id) => phone.call('robot.capture', {id, name: id, segmentSeconds: 1, curve: 'linear'});

    await capture('first');
    await capture('last');
    await capture('last');
    await assertRefused(capture('extra'), 'invalid', 'outOfRange');
    assert.deepEqual(
        phone.state.robot.poses.map(({id}) => id),
        ['first', 'last'],
    );
});

test('real shooting keeps its height over a slope, ignores a bridge, and holds off the mesh', async () => {
    await blender.open(`
        mesh = bpy.data.meshes.new('Slope')
        corners = [(-5, -1, -0.25), (5, -1, -0.25), (5, 8, 2), (-5, 8, 2), (-5, 1, 6), (5, 1, 6), (5, 3, 6), (-5, 3, 6)]
        mesh.from_pydata(corners, [], [(0, 1, 2, 3), (4, 5, 6, 7)])
        scene.collection.objects.link(bpy.data.objects.new('Slope', mesh))
    `);

    const phone = await blender.join('camera');

    assert.deepEqual(await phone.call('terrain.meshes'), {meshes: ['Slope']});
    await assertRefused(phone.call('terrain.select', {meshName: 'Nope', heightAboveM: 1.5}), 'notFound');
    await phone.call('mode.set', {mode: 'terrain'});
    await phone.call('terrain.select', {meshName: 'Slope', heightAboveM: 1.5});

    for (const y of [0, 2, 4, 7]) {
        assertNear((await moveTo(phone, [0, y, 0]))[2], y / 4 + 1.5, 0.001);
    }

    assertNear((await moveTo(phone, [0, 9, 0]))[2], 3.25, 0.001);
    assert.equal(phone.state.badge, 'offMesh');

    const {epoch} = phone.target();

    await phone.call('mode.set', {mode: 'dop'});
    assert.deepEqual([phone.state.badge, phone.target().epoch > epoch], [null, true]);
    assertPose(phone.target().pose, levelPose([0, 9, 3.25]));
});

test('cameras are added, renamed, targeted and deleted by the name rules', async () => {
    await blender.open();

    const phone = await blender.join('camera');
    const names = () => blender.evaluate("sorted(item.name for item in scene.objects if item.type == 'CAMERA')");
    const first = phone.target().id;

    await moveTo(phone, [1, 2, 3]);
    await phone.call('camera.add', {id: 'b', name: ' 카메라 '.normalize('NFD')});
    assert.deepEqual(await names(), ['Camera', '카메라']);
    assertPose(await blender.evaluate("camera_state('카메라')"), levelPose([1, 2, 3]));

    await assertRefused(phone.call('camera.add', {id: 'c', name: '카메라'}), 'nameTaken');
    await assertRefused(phone.call('camera.rename', {id: 'b', name: 'Camera'}), 'nameTaken');
    await assertRefused(phone.call('camera.add', {id: 'c', name: '  '}), 'invalid', 'nameBlank');
    await assertRefused(phone.call('camera.add', {id: 'c', name: 'x'.repeat(41)}), 'invalid', 'nameTooLong');

    await phone.call('camera.rename', {id: 'b', name: 'Wide'});
    await phone.call('camera.setTarget', {id: 'b'});
    assert.deepEqual(await moveTo(phone, [4, 4, 4]), [1, 2, 3]);
    assertPose(await blender.evaluate("camera_state('Wide')"), levelPose([4, 4, 4]));

    await phone.call('camera.setRecord', {id: first, record: false});
    await assertRefused(phone.call('rec.start'), 'noTarget', 'noRecordTarget');
    await phone.call('camera.delete', {id: 'b'});
    assert.equal(phone.target().id, first);
    await phone.call('camera.delete', {id: first});
    assert.deepEqual([await names(), phone.state.cameras], [[], []]);
    await assertRefused(phone.call('rec.start'), 'noTarget', 'noCamera');

    await phone.call('camera.add', {id: 'd', name: 'Fresh'});
    assert.deepEqual([phone.target().id, phone.target().isRecordTarget, await blender.evaluate('scene.camera.name')], ['d', true, 'Fresh']);
});

test('changes at the desk show on the phone', async () => {
    await blender.open();

    const phone = await blender.join('director');
    const {id, epoch} = phone.target();

    await blender.evaluate("camera.name, camera.data.lens, camera.location.z = 'Hero', 600, 5");
    await until(() => phone.target().name === 'Hero' && phone.target().lensMm === 600 && phone.target().epoch > epoch);
    assert.equal(phone.target().id, id);
    assertPose(phone.target().pose, levelPose([0, 0, 5]));

    await blender.evaluate('scene.collection.objects.link(camera.copy())');
    await until(() => new Set(phone.state.cameras.map((camera) => camera.id)).size === 2);
    await blender.evaluate('bpy.data.objects.remove(camera)');
    await until(() => phone.state.cameras.length === 1 && phone.target().name === 'Hero.001');
});

test('two cameras record together, each its own view, and neither can be deleted meanwhile', async () => {
    await blender.open("add_card('Red', (0, 5, 0), (1, 0, 0, 1)); add_card('Green', (20, 5, 0), (0, 1, 0, 1))");

    const phone = await blender.join('director');

    await phone.call('camera.add', {id: 'b', name: '../B #2'});
    await phone.call('camera.setRecord', {id: 'b', record: true});
    await moveTo(phone, [20, 0, 0]);
    await phone.call('rec.start');
    await assertRefused(phone.call('camera.delete', {id: 'b'}), 'busy', 'recording');
    await assertRefused(phone.call('camera.setTarget', {id: 'b'}), 'busy', 'recording');

    const recordings = phone.recordingsOf((await phone.finishTake()).id);
    const strongest = ({fileName}) => {
        const colour = readFrame(path.join(blender.folder, fileName)).at(0.5, 0.5);

        return [fileName.replace(/^set\d+/, ''), 'rgb'[colour.indexOf(Math.max(...colour))]];
    };

    assert.deepEqual(Object.fromEntries(recordings.map(strongest)), {'_Camera_T001.mp4': 'g', '_B-2_T001.mp4': 'r'});
});

test('real shooting follows a terrain that modifiers make', needsData, async () => {
    // Drawing a million faces in software takes seconds, and this test needs no picture.
    await blender.evaluate(`
        next(area for area in bpy.context.window_manager.windows[0].screen.areas if area.type == 'VIEW_3D').type = 'INFO'
        bpy.ops.wm.open_mainfile(filepath=${JSON.stringify(dataPath('scenes/mesh_terrain/mesh_terrain.blend'))}, load_ui=False)
    `);

    const phone = await blender.join('camera');
    const heights = [];

    await moveTo(phone, [0, -3, 10]);
    await phone.call('mode.set', {mode: 'terrain'});
    await phone.call('terrain.select', {meshName: 'Terrain.01', heightAboveM: 1.5});

    for (let y = -3; y <= 3; y++) {
        heights.push((await moveTo(phone, [0, y, 0]))[2]);

        const ground = await blender.evaluate(`bpy.context.scene.ray_cast(bpy.context.evaluated_depsgraph_get(), (0, ${y}, 50), (0, 0, -1))[1].z`);

        assertNear(heights.at(-1), ground + 1.5, 0.001);
    }

    assert.ok(Math.max(...heights) - Math.min(...heights) > 0.05);
});
