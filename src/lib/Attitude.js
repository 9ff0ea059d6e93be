import {vec3} from 'gl-matrix';
import {ease} from './Easing';
import {DEGREE, lerp} from './Numbers';
import {FORWARD, RIGHT, UP, rotate} from './Pose';

// Straight up and straight down have no horizon. It fades in between these angles from the vertical.
const NO_HORIZON = Math.sin(5 * DEGREE);
const FULL_HORIZON = Math.sin(15 * DEGREE);

const horizonWeight = (forward) => ease('easeInOut', (Math.hypot(forward[0], forward[1]) - NO_HORIZON) / (FULL_HORIZON - NO_HORIZON));

const bearingOf = (x, y) => Math.atan2(-x, y);

// Anticlockwise from +Y, seen from above. Looking down, the top of the frame points the way; looking up, the bottom does.
export const headingOf = (rotation) => {
    const forward = rotate(FORWARD, rotation);
    const up = rotate(UP, rotation);
    const weight = horizonWeight(forward);

    return bearingOf(lerp(-forward[2] * up[0], forward[0], weight), lerp(-forward[2] * up[1], forward[1], weight));
};

export const tiltOf = (rotation) => {
    const [x, y, z] = rotate(FORWARD, rotation);

    return Math.atan2(z, Math.hypot(x, y));
};

export const levelRightOf = (heading) => [Math.cos(heading), Math.sin(heading), 0];

// The lens's exact bearing and roll. Both swing wildly near the vertical, so `weight` says how far to trust them, from 0 to 1.
export const horizonOf = (rotation) => {
    const forward = rotate(FORWARD, rotation);

    return {
        bearing: bearingOf(forward[0], forward[1]),
        roll: Math.atan2(-rotate(RIGHT, rotation)[2], rotate(UP, rotation)[2]),
        weight: horizonWeight(forward),
    };
};

// Tilt is positive upwards, and roll clockwise as the operator sees it.
export const attitudeOf = (rotation) => {
    const heading = headingOf(rotation);
    const levelRight = levelRightOf(heading);
    const roll = Math.atan2(vec3.dot(rotate(UP, rotation), levelRight), vec3.dot(rotate(RIGHT, rotation), levelRight));

    return {headingDeg: heading / DEGREE, tiltDeg: tiltOf(rotation) / DEGREE, rollDeg: roll / DEGREE};
};
