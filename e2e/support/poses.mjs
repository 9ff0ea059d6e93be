import assert from 'node:assert/strict';
import {glMatrix, quat, vec3} from 'gl-matrix';

glMatrix.setMatrixArrayType(Array);

export const MILLIMETRE = 0.001;

/** Level and looking along +Y, then turned left by `panDeg`. */
export const levelPose = (position, panDeg = 0) => ({
    position,
    rotation: quat.rotateX([], quat.rotateZ([], quat.create(), (panDeg * Math.PI) / 180), Math.PI / 2),
});

export const blendPoses = (from, to, share) => ({
    position: vec3.lerp([], from.position, to.position, share),
    rotation: quat.slerp([], from.rotation, to.rotation, share),
});

export const poseError = (actual, expected) => {
    const [x, y, z, w] = quat.multiply([], quat.conjugate([], actual.rotation), expected.rotation);

    return {metres: vec3.distance(actual.position, expected.position), degrees: (360 / Math.PI) * Math.atan2(Math.hypot(x, y, z), Math.abs(w))};
};

export const assertPose = (actual, expected, {metres = MILLIMETRE, degrees = 0.01} = {}) => {
    const error = poseError(actual, expected);

    assert.ok(error.metres <= metres && error.degrees <= degrees, `${JSON.stringify(actual)} is ${JSON.stringify(error)} from ${JSON.stringify(expected)}`);
};

/** Between two numbers or two points. */
export const distance = (a, b) => Math.hypot(...[a].flat().map((value, axis) => value - [b].flat()[axis]));

export const assertNear = (actual, expected, tolerance = MILLIMETRE) =>
    assert.ok(distance(actual, expected) <= tolerance, `${actual} is not within ${tolerance} of ${expected}`);
