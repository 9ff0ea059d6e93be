import fc from 'fast-check';
import {toViroTransform} from '../../simulator/Trace.mjs';
import {poseFromAr} from '../../src/lib/ArSample';
import {DEGREE} from '../../src/lib/Numbers';
import {RIGHT, compose, rotate, turnAbout} from '../../src/lib/Pose';
import {anyPose, checkProperty, expectSamePose, poseAt} from './poses';

const Z_UP_TO_Y_UP = turnAbout(RIGHT, -90 * DEGREE);

test("AR's Y is the scene's Z, and a phone turned to its right looks along +X", () => {
    expectSamePose(poseFromAr({position: [1, 2, -3], forward: [1, 0, 0], up: [0, 1, 0]}), poseAt([1, 3, 2], -90));
});

test("any pose survives Viro's payload, past 90° of pan and upside down", () => {
    checkProperty(
        fc.property(anyPose(), (pose) => {
            const payload = toViroTransform({position: rotate(pose.position, Z_UP_TO_Y_UP), rotation: compose(Z_UP_TO_Y_UP, pose.rotation)});

            fc.pre(payload.up[1] !== 1);
            expectSamePose(poseFromAr(payload), pose);
        }),
    );
});

test.each([
    ['all zeros', {position: [0, 0, 0], forward: [0, 0, 0], up: [0, 0, 0]}],
    ['the identity rotation', {position: [1, 2, 3], forward: [-0, -0, -1], up: [0, 1, 0]}],
    ['parallel axes', {position: [0, 0, 0], forward: [0, 1, 0], up: [0, 1, 0]}],
    ['a NaN', {position: [NaN, 0, 0], forward: [1, 0, 0], up: [0, 1, 0]}],
    ['a missing axis', {position: [0, 0, 0], forward: [1, 0, 0]}],
])('%s is no pose', (_, payload) => {
    expect(poseFromAr(payload)).toBeNull();
});
