import {createLiveValue} from '../lib/LiveValue';
import {lerp} from '../lib/Numbers';

const SMOOTHING_MS = 500;
const PUBLISH_MS = 500;

// With no move shown for this long, the ping's round trip stands in.
const QUIET_MS = 2000;

// The time from a move of this phone to its picture on screen.
export const createDelayMeter = () => {
    const delayMs = createLiveValue(null);

    let average = null;
    let measuredAt = -Infinity;
    let publishedAt = -Infinity;
    let moveShownAt = -Infinity;
    let movedT = -Infinity;
    let shownT = -Infinity;

    const measure = (ms, now) => {
        average = lerp(average ?? ms, ms, -Math.expm1((measuredAt - now) / SMOOTHING_MS));
        measuredAt = now;

        if (now - publishedAt >= PUBLISH_MS) {
            publishedAt = now;
            delayMs.set(Math.round(average));
        }
    };

    return {
        delayMs,

        noteMove: (t) => {
            movedT = t;
        },

        // A picture drawn for another reason, such as playback, carries the stamp of a pose that may be minutes old.
        notePicture: (t) => {
            if (t > 0 && t > shownT && movedT > shownT) {
                shownT = t;
                moveShownAt = performance.now();
                measure(moveShownAt - t, moveShownAt);
            }
        },

        noteRoundTrip: (ms) => {
            const now = performance.now();

            if (now - moveShownAt > QUIET_MS) {
                measure(ms, now);
            }
        },

        reset: () => {
            average = null;
            shownT = performance.now();
            delayMs.set(null);
        },
    };
};
