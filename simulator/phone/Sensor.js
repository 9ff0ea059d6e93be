import {createNanoEvents} from 'nanoevents';
import {RESTING_POSE, SAMPLE_INTERVAL_MS} from '../Motion.mjs';
import {hardware} from './Hardware';

/** The phone's place in the room. Like AR tracking, it reports a frame 60 times a second, moved or not. */
const createSensor = () => {
    const emitter = createNanoEvents();
    let pose = RESTING_POSE;
    let trace = [];
    let fed = [];
    let playback = null;

    const setPose = ({position = pose.position, rotation = pose.rotation}) => {
        pose = {position, rotation};
    };

    const stepTrace = (count = 1) => {
        for (const sample of trace.slice(fed.length, fed.length + count)) {
            setPose(sample);
            fed.push({...sample, fedAt: performance.now()});
            emitter.emit('frame', pose);
        }

        return trace.length - fed.length;
    };

    const stopTrace = () => {
        clearTimeout(playback?.timer);
        playback?.resolve();
        playback = null;
    };

    // Overdue samples arrive in a burst and none is skipped, as when a phone's JavaScript thread has been busy.
    const playDueSamples = () => {
        const wait = () => playback.origin + trace[fed.length].t - performance.now();

        while (fed.length < trace.length && wait() <= 0) {
            stepTrace();
        }

        if (fed.length < trace.length) {
            playback.timer = setTimeout(playDueSamples, Math.ceil(wait()));
        } else {
            stopTrace();
        }
    };

    const playTrace = () => {
        stopTrace();

        return new Promise((resolve) => {
            playback = {resolve, origin: performance.now() - trace[fed.length]?.t};
            playDueSamples();
        });
    };

    const loadTrace = (samples) => {
        stopTrace();
        trace = samples;
        fed = [];
        setPose(samples[0]);
    };

    setInterval(() => {
        if (!playback && hardware.get().feedsAtRest) {
            emitter.emit('frame', pose);
        }
    }, SAMPLE_INTERVAL_MS);

    return {
        onFrame: (listener) => emitter.on('frame', listener),
        getPose: () => pose,
        getFed: () => fed,
        setPose,
        loadTrace,
        stepTrace,
        playTrace,
        stopTrace,
    };
};

export const sensor = createSensor();
