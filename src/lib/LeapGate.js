import {DEGREE} from './Numbers';
import {arePosesApart} from './Pose';

const ALLOWANCE_M = 0.1;
const TOP_SPEED_M = 5;
const ALLOWANCE_ANGLE = 10 * DEGREE;
const TOP_SPEED_ANGLE = 1000 * DEGREE;

// Samples that arrive in a burst were still taken a frame apart.
const FRAME_S = 1 / 60;

// The phone could have gone anywhere during a longer silence, and the camera must not cut there.
const SILENCE_S = 0.25;

// Whether the step between two samples is the tracker changing its mind and not a hand moving.
export const isLeap = (from, to) => {
    const elapsed = (to.t - from.t) / 1000;
    const seconds = elapsed > SILENCE_S ? 0 : Math.max(elapsed, FRAME_S);

    return arePosesApart(from, to, ALLOWANCE_M + TOP_SPEED_M * seconds, ALLOWANCE_ANGLE + TOP_SPEED_ANGLE * seconds);
};
