import {clamp} from './Numbers';

// Phones deliver frames on a 60 Hz beat, using every beat or skipping some.
const NOMINAL_BEAT_MS = 1000 / 60;
const BEAT_TOLERANCE = 0.02;

// An arrival may be this far ahead of its expected beat; any earlier, and it is a late one of the beat before.
const EARLY_MS = 4;

// After a silence the beat's phase is unknown.
const SILENCE_MS = 250;

const LATE_GAIN = 0.01;
const BEAT_GAIN = 0.002;

// Samples reach JavaScript late by a varying amount, but never early. So the earliest arrivals show where the beat is:
// an early one pulls the clock back at once, and a late one barely moves it.
export const createSampleClock = () => {
    let beatMs = NOMINAL_BEAT_MS;
    let last = -Infinity;

    return (arrivalMs) => {
        const elapsed = arrivalMs - last;

        if (elapsed > SILENCE_MS) {
            last = arrivalMs;

            return last;
        }

        const beats = Math.max(1, Math.floor((elapsed + EARLY_MS) / beatMs));
        const lateness = elapsed - beats * beatMs;
        const correction = lateness < 0 ? lateness : lateness * LATE_GAIN;

        // Samples that queued up behind a busy thread say nothing about the beat.
        if (lateness > -EARLY_MS) {
            beatMs = clamp(beatMs + (BEAT_GAIN * correction) / beats, NOMINAL_BEAT_MS * (1 - BEAT_TOLERANCE), NOMINAL_BEAT_MS * (1 + BEAT_TOLERANCE));
        }

        last = Math.max(last, arrivalMs - (lateness - correction));

        return last;
    };
};
