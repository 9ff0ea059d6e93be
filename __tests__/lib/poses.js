import fc from 'fast-check';
import {quat, vec3} from 'gl-matrix';
import {DEGREE} from '../../src/lib/Numbers';
import {angleBetween} from '../../src/lib/Pose';

export const FRAME_MS = 1000 / 60;

export const checkProperty = (property, numRuns = 100) => fc.assert(property, {seed: 20270106, numRuns});

// Heading, tilt and roll in degrees, as on a tripod head.
export const aimed = (heading, tilt = 0, roll = 0) => {
    const rotation = quat.rotateZ([], [0, 0, 0, 1], heading * DEGREE);

    return quat.rotateZ(rotation, quat.rotateX(rotation, rotation, (90 + tilt) * DEGREE), -roll * DEGREE);
};

export const poseAt = (position, heading = 0, tilt = 0, roll = 0) => ({position, rotation: aimed(heading, tilt, roll)});

export const metresBetween = (a, b) => vec3.distance(a.position, b.position);

export const degreesBetween = (a, b) => angleBetween(a.rotation, b.rotation) / DEGREE;

export const expectSamePose = (actual, expected, digits = 6) => {
    expect(metresBetween(actual, expected)).toBeCloseTo(0, digits);
    expect(degreesBetween(actual, expected)).toBeCloseTo(0, digits);
};

export const largestStep = (poses, measure) => Math.max(...poses.slice(1).map((pose, index) => measure(poses[index], pose)));

// Samples of a move that `poseOf` describes from progress 0 to 1.
export const sampled = (seconds, poseOf, rateHz = 60) =>
    Array.from({length: Math.round(seconds * rateHz) + 1}, (_, index) => ({t: (index * 1000) / rateHz, ...poseOf(index / (seconds * rateHz))}));

// Spread evenly, where fast-check's doubles would crowd around zero.
export const between = (min, max) => fc.integer({min: min * 1000, max: max * 1000}).map((thousandths) => thousandths / 1000);

export const anyVector = (reach) => fc.tuple(between(-reach, reach), between(-reach, reach), between(-reach, reach));

export const anyPose = ({tilt = 90, roll = 180} = {}) =>
    fc.tuple(anyVector(50), between(-180, 180), between(-tilt, tilt), between(-roll, roll)).map((parts) => poseAt(...parts));

export const anySettings = fc.record({
    level: fc.boolean(),
    scaleHorizontal: fc.constantFrom(0.1, 1, 3, 100),
    scaleVertical: fc.constantFrom(0.1, 1, 3, 100),
    lockHeight: fc.boolean(),
    lockPosition: fc.boolean(),
    lockTilt: fc.boolean(),
    lockRoll: fc.boolean(),
    smoothing: fc.constantFrom(0, 0.3, 1),
});

export const seededNoise = (count, seed = 1) => fc.sample(fc.noBias(between(0, 1)), {seed, numRuns: count});
