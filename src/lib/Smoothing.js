import {vec3} from 'gl-matrix';
import {DEGREE} from './Numbers';
import {angleOf, slerp, turnBetween} from './Pose';

// The time constant of the heaviest smoothing, for a phone at rest.
const HEAVIEST_S = 0.6;

// Velocity is averaged as a vector over this long, so that tremor cancels out and only an intended move counts as speed.
const VELOCITY_S = 0.12;

const TRAVEL = {
    halvingSpeed: 0.4,
    blend: (from, to, share) => vec3.lerp([], from, to, share),
    stepBetween: (from, to) => vec3.subtract([], to, from),
};

const TURN = {
    halvingSpeed: 12 * DEGREE,
    blend: slerp,
    stepBetween: (from, to) => {
        const turn = turnBetween(from, to);

        return vec3.scale([], vec3.normalize([], turn), angleOf(turn));
    },
};

// A One Euro filter: a low-pass whose time constant shrinks with speed, to half at `halvingSpeed`.
const createFilter = ({halvingSpeed, blend, stepBetween}, restingS, start) => {
    const velocity = [0, 0, 0];
    let input = start;
    let output = start;

    return (next, seconds) => {
        const step = stepBetween(input, next);

        vec3.lerp(velocity, velocity, vec3.scale(step, step, 1 / seconds), -Math.expm1(-seconds / VELOCITY_S));

        // The exact response to an input that moves evenly between samples, so the lag is the same at any sample rate.
        const constants = (seconds / restingS) * (1 + vec3.length(velocity) / halvingSpeed);
        const share = -Math.expm1(-constants);

        output = blend(output, blend(input, next, 1 / share - 1 / constants), share);
        input = next;

        return output;
    };
};

// Gives a function that smooths each sample after `first`. `amount` runs from 0 (off) to 1 (heavy).
export const createSmoother = (amount, first) => {
    if (amount === 0) {
        return (sample) => sample;
    }

    const restingS = HEAVIEST_S * amount * amount;
    const smoothPosition = createFilter(TRAVEL, restingS, first.position);
    const smoothRotation = createFilter(TURN, restingS, first.rotation);
    let lastT = first.t;

    return ({t, position, rotation}) => {
        // Samples from a burst can share a stamp.
        const seconds = Math.max(t - lastT, 1) / 1000;

        lastT = t;

        return {t, position: smoothPosition(position, seconds), rotation: smoothRotation(rotation, seconds)};
    };
};
