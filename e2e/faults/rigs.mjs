import assert from 'node:assert/strict';
import path from 'node:path';
import {assertPose, levelPose} from '../support/poses.mjs';
import {until} from '../support/until.mjs';

export const POSE = levelPose([1, -2, 1.7], 140);

/** Python for a camera with a moving, unevenly scaled parent, a Track To, a keyed lens and a focus object. */
export const FULL_RIG = `
arm = add_ball('Arm', (1, 0, 0))
arm.scale, arm.rotation_euler, camera.parent = (1, 3, 0.5), (0.3, 0.2, 1), arm
key_linearly(arm, 'location', {1: (1, 0, 0), 50: (5, 0, 0)})
camera.constraints.new('TRACK_TO').target = camera.data.dof.focus_object = add_ball('Aim', (0, 9, 0))
key_linearly(camera.data, 'lens', {1: 20, 50: 69})
`;

/** Python that gives all that a rig is made of, and what it evaluates to on two frames. */
export const DESCRIBE_RIG = `
def describe_rig(name='Camera'):
    scene, item = bpy.context.scene, bpy.data.objects[name]
    before, states = scene.frame_current, []
    for frame in (30, 2):
        scene.frame_set(frame)
        states.append(camera_state(name))
    scene.frame_set(before)
    drivers = [block.animation_data and [(d.data_path, d.mute) for d in block.animation_data.drivers] for block in (item, item.data)]
    parts = [item.parent, item.data, item.data.dof.focus_object, item.constraints.keys(), list(item.keys()), drivers]
    others = [each.name for each in bpy.data.objects if 'camera_remote_take' not in each]
    return {'states': states, 'parts': parts, 'objects': others, 'loans': [key for key in item.data.keys() if 'remote' in key]}
describe_rig()
`;

export const scratchFile = (blender, name) => JSON.stringify(path.join(blender.scratch, name));

export const drive = async (phone, pose = POSE) => {
    phone.sendPoses([pose]);
    await phone.call('lens', {lensMm: 85});
    await phone.call('focus', {focusDistanceM: 2});
};

export const assertDriven = async (blender, pose = POSE, name = 'Camera') => {
    const state = await blender.evaluate(`camera_state('${name}')`);

    assertPose(state, pose);
    assert.deepEqual([state.lensMm, state.focusDistanceM], [85, 2]);
};

/** Lets the scene play until the phone has heard of a later frame. */
export const playOn = async (blender, phone) => {
    const frame = await blender.evaluate('bpy.context.scene.frame_current');

    await phone.call('play');
    await until(async () => (await blender.evaluate('bpy.context.scene.frame_current')) !== frame);
};
