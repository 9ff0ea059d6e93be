import {createLiveValue} from '../lib/LiveValue';
import {clamp} from '../lib/Numbers';

// A picture is overdue after this many of its usual waits, so a heavy scene that delivers steadily is never marked.
const WAITS_ALLOWED = 2.5;
const LEAST_PATIENCE_MS = 700;
const MOST_PATIENCE_MS = 8000;

// How much of a long wait is remembered at each quicker one.
const MEMORY = 0.7;

// Marks the picture stale when a newer one is due and doesn't come. With nothing changing, none is due.
export const createStaleWatch = () => {
    const isStale = createLiveValue(false);

    let usualWaitMs = 0;
    let owedSince = null;
    let isLinkTroubled = false;
    let deadline = null;

    const disarm = () => {
        clearTimeout(deadline);
        deadline = null;
        isStale.set(false);
    };

    const review = () => {
        if (owedSince === null && !isLinkTroubled) {
            disarm();
        } else {
            deadline ??= setTimeout(() => isStale.set(true), clamp(usualWaitMs * WAITS_ALLOWED, LEAST_PATIENCE_MS, MOST_PATIENCE_MS));
        }
    };

    return {
        isStale,

        expectPicture: () => {
            owedSince ??= performance.now();
            review();
        },

        setLinkTroubled: (isTroubled) => {
            isLinkTroubled = isTroubled;
            review();
        },

        notePicture: () => {
            if (owedSince !== null) {
                usualWaitMs = Math.max(Math.min(performance.now() - owedSince, MOST_PATIENCE_MS), usualWaitMs * MEMORY);
            }

            owedSince = null;
            disarm();
            review();
        },

        reset: () => {
            owedSince = null;
            isLinkTroubled = false;
            disarm();
        },
    };
};
