import {clamp} from './Numbers';

// Phones deliver frames on a beat close to 60 Hz, using every beat or skipping some.
const NOMINAL_BEAT_MS = 1000 / 60;
const BEAT_TOLERANCE = 0.02;

// The nominal beat counts as much as this spread of beat numbers: about half a second of samples.
const NOMINAL_WEIGHT = 2000;

// An arrival may be this far ahead of its expected beat; any earlier, and it is a late one of the beat before.
const EARLY_MS = 4;

// After a silence the beat's phase is unknown.
const SILENCE_MS = 250;

const REMEMBERED_ARRIVALS = 240;

// With that many, one more hardly changes the beat's length, and working it out is the dearest part of a pose.
const SETTLED_REFIT = 8;

// A source is steady when this many of its latest gaps are alike.
const LATEST_GAPS = 30;
const STEADY_GAPS = 27;

// The least-squares slope of time against beat number.
const beatLengthOf = (arrivals) => {
    const meanBeat = arrivals.reduce((sum, {beat}) => sum + beat, 0) / arrivals.length;
    let covariance = NOMINAL_WEIGHT * NOMINAL_BEAT_MS;
    let variance = NOMINAL_WEIGHT;

    arrivals.forEach(({beat, ms}) => {
        covariance += (beat - meanBeat) * (ms - arrivals[0].ms);
        variance += (beat - meanBeat) * (beat - meanBeat);
    });

    return clamp(covariance / variance, NOMINAL_BEAT_MS * (1 - BEAT_TOLERANCE), NOMINAL_BEAT_MS * (1 + BEAT_TOLERANCE));
};

// The beats from one sample to the next, or Infinity for a source that keeps no steady pace.
const steadyStrideOf = (arrivals) => {
    const latest = arrivals.slice(-LATEST_GAPS - 1);
    const gaps = latest.slice(1).map(({beat}, index) => beat - latest[index].beat);
    const stride = Math.min(...gaps);

    return gaps.filter((gap) => gap === stride).length >= STEADY_GAPS ? stride : Infinity;
};

// Samples reach JavaScript late by a varying amount, but never early. So the beat is the line that runs just under the recent arrivals.
export const createSampleClock = () => {
    const arrivals = [];
    let fits = 0;
    let beatMs = NOMINAL_BEAT_MS;
    let last = -Infinity;
    let backlogAt = null;

    const isHardAfter = (earlierMs, ms) => ms - earlierMs < beatMs - EARLY_MS;

    const fit = (ms) => {
        const previous = arrivals[arrivals.length - 1];
        const isInStep = previous !== undefined && ms - previous.stamp <= SILENCE_MS;
        const newest = {ms, stamp: ms, beat: isInStep ? previous.beat + Math.floor((ms - previous.stamp + EARLY_MS) / beatMs) : 0};

        arrivals.splice(0, isInStep ? arrivals.length + 1 - REMEMBERED_ARRIVALS : Infinity);
        arrivals.push(newest);
        fits += 1;

        if (arrivals.length < REMEMBERED_ARRIVALS || fits % SETTLED_REFIT === 0) {
            beatMs = beatLengthOf(arrivals);
        }

        newest.stamp = arrivals.reduce((earliest, arrival) => Math.min(earliest, arrival.ms + (newest.beat - arrival.beat) * beatMs), ms);

        return newest.stamp;
    };

    // When a steady source misses two turns or more, the thread was busy and its samples are queued: each belongs to the next turn.
    const backlogStamp = (ms) => {
        const strideMs = steadyStrideOf(arrivals) * beatMs;
        const lateness = ms - last - strideMs + EARLY_MS;
        const isQueued = backlogAt === null ? lateness >= 2 * strideMs && ms - last <= SILENCE_MS : lateness >= beatMs && isHardAfter(backlogAt, ms);

        backlogAt = isQueued ? ms : null;

        return isQueued ? last + strideMs : null;
    };

    const beatStamp = (ms) => {
        if (!isHardAfter(last, ms)) {
            return fit(ms);
        }

        // The one before must have been very late, or the source is faster than the beat. Neither belongs in the fit.
        arrivals.pop();

        return ms;
    };

    return (arrivalMs) => {
        last = Math.max(last, backlogStamp(arrivalMs) ?? beatStamp(arrivalMs));

        return last;
    };
};
