import {DEGREE} from '../lib/Numbers';
import {arePosesApart} from '../lib/Pose';

// A sample that comes a little before its turn goes at once; waiting for the next would halve the rate.
const DUE_SHARE = 0.8;

// How long samples wait for a successor that may never come.
const LAST_CALL_MS = 50;

// A smaller move may leave the picture as it is.
const VISIBLE_M = 0.0001;
const VISIBLE_ANGLE = 0.005 * DEGREE;

// Batches poses into messages. The send rides on a sample's arrival, since a timer of its own would add half its period in delay.
export const createPoseSender = (link, mirror, onVisibleMove) => {
    let rateHz = 30;
    let waiting = [];
    let lastSent = null;
    let lastT = -Infinity;
    let lastCall = null;

    const clear = () => {
        clearTimeout(lastCall);
        lastCall = null;
        waiting = [];
    };

    const flush = () => {
        if (waiting.length === 0) {
            return;
        }

        const samples = waiting;
        const newest = samples[samples.length - 1];

        clear();
        link.notify('pose', {cameraId: mirror.target.id, epoch: mirror.target.epoch, samples});

        if (lastSent && arePosesApart(lastSent, newest, VISIBLE_M, VISIBLE_ANGLE)) {
            onVisibleMove(newest.t);
        }

        lastSent = newest;
    };

    return {
        flush,

        discard: () => {
            clear();
            lastSent = null;
        },

        setRate: (hz) => {
            rateHz = hz;
        },

        add: (t, {position, rotation}) => {
            // AR samples are stamped a little in the past, so one can follow a stick's tick with an earlier time.
            lastT = Math.max(lastT, t);
            waiting.push({t: lastT, position, rotation});

            if (!lastSent || lastT - lastSent.t >= (DUE_SHARE * 1000) / rateHz || waiting.length >= mirror.limits.samplesPerMessage) {
                flush();
            } else {
                lastCall ??= setTimeout(flush, LAST_CALL_MS);
            }
        },
    };
};
