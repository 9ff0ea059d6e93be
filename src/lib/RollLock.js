import {horizonOf} from './Attitude';
import {DEGREE, clamp, wrapAngle} from './Numbers';
import {rolled} from './Pose';

// Roll fades with this time constant, within these speeds. The slowest makes it arrive instead of creeping for ever.
const FADE_S = 0.12;
const SLOWEST = 3 * DEGREE;
const FASTEST = 90 * DEGREE;

const STRAIGHT = 1e-9;

// How far to roll the camera in `seconds` on its way to a level horizon.
const fadeStep = ({roll, weight}, seconds) => {
    const reach = clamp(Math.abs(roll) * -Math.expm1(-seconds / FADE_S), SLOWEST * seconds, FASTEST * seconds) * weight;

    return clamp(-roll, -reach, reach);
};

// Also true near the vertical, where there is no horizon to level.
export const isStraight = (rotation) => {
    const {roll, weight} = horizonOf(rotation);

    return Math.abs(roll) < STRAIGHT || weight < 0.5;
};

export const straightened = (rotation, seconds) => rolled(rotation, fadeStep(horizonOf(rotation), seconds));

// Turns each rotation about its lens axis, so the aim never changes: new roll is cancelled at once, and what `start` had fades out.
// Near the vertical it lets go, or a tremor would spin the picture.
export const createRollLock = (start) => {
    let before = horizonOf(start);
    let correction = 0;

    return (rotation, seconds) => {
        const {roll, weight} = horizonOf(rotation);
        const cancelled = correction - wrapAngle(roll + correction - before.roll) * Math.min(before.weight, weight);

        correction = cancelled + fadeStep({roll: wrapAngle(roll + cancelled), weight}, seconds);
        before = {roll: roll + correction, weight};

        return rolled(rotation, correction);
    };
};
