import fs from 'fs';
import path from 'path';
import {vec3} from 'gl-matrix';
import {parseTrace, toViroTransform} from '../../simulator/Trace.mjs';
import {poseFromAr} from '../../src/lib/ArSample';
import {isLeap} from '../../src/lib/LeapGate';
import {slerp} from '../../src/lib/Pose';
import {createSampleClock} from '../../src/lib/SampleClock';
import {createMovement} from '../../src/shoot/Movement';
import {degreesBetween, metresBetween, seededNoise} from '../lib/poses';
import {createMemoryLink, withFakeTimers} from './MemoryLink';

const DATA = process.env.CAMERA_REMOTE_DATA;
const SEEDS = [1, 2, 3, 4, 5];

const percentile = (values, share) => [...values].sort((a, b) => a - b)[Math.floor(share * (values.length - 1))];

const rms = (values) => Math.sqrt(values.reduce((sum, value) => sum + value * value, 0) / values.length);

// The camera starts where the phone does, so the samples that are sent should be the trace itself.
const replay = (trace, stampOf) => {
    const link = createMemoryLink();
    const movement = createMovement(link);

    link.connect({camera: {pose: trace[0]}});
    movement.resume();
    trace.forEach((sample, index) => movement.pushSample({...sample, t: stampOf(sample.t, index)}));
    movement.flush();

    return link.sent('pose').flatMap(({samples}) => samples);
};

const keysOf = (samples, startT, count) => {
    let next = 1;

    return Array.from({length: count}, (_, frame) => {
        const t = startT + (frame * 1000) / 24;

        while (samples[next].t < t) {
            next += 1;
        }

        const [from, to] = [samples[next - 1], samples[next]];
        const share = (t - from.t) / (to.t - from.t);

        return {position: vec3.lerp([], from.position, to.position, share), rotation: slerp(from.rotation, to.rotation, share)};
    });
};

// Keys at 24 fps against those from the true times. A constant delay shifts the whole move and is no error.
const keyErrors = (trace, createStamp) => {
    const count = Math.floor(((trace.at(-1).t - 200) * 24) / 1000);
    const truth = keysOf(trace, 100, count);

    const pairs = SEEDS.flatMap((seed) => {
        const stamp = createStamp();
        const jitter = seededNoise(trace.length, seed);
        const sent = replay(trace, (t, index) => stamp(t + 8 * jitter[index]));
        const delays = sent.map(({t}, index) => t - trace[index].t);

        return keysOf(sent, 100 + percentile(delays, 0.5), count).map((key, frame) => [key, truth[frame]]);
    });

    const summary = (errors) => ({rms: rms(errors), p99: percentile(errors, 0.99), max: percentile(errors, 1)});

    return {mm: summary(pairs.map((pair) => 1000 * metresBetween(...pair))), degrees: summary(pairs.map((pair) => degreesBetween(...pair)))};
};

withFakeTimers();

(DATA ? describe : describe.skip).each(['arkit_walk.txt', 'arcore_sensor_pose.txt'])('%s (needs CAMERA_REMOTE_DATA)', (file) => {
    let trace;

    beforeAll(() => {
        trace = parseTrace(fs.readFileSync(path.join(DATA, 'traces', file), 'utf8')).map((pose) => ({t: pose.t, ...poseFromAr(toViroTransform(pose))}));
    });

    test('has no leap, and every sample is sent as it was', () => {
        const sent = replay(trace, (t) => t);

        expect(trace.slice(1).filter((sample, index) => isLeap(trace[index], sample))).toEqual([]);
        expect(sent.map(({t}) => t)).toEqual(trace.map(({t}) => t));
        expect(Math.max(...sent.map((sample, index) => metresBetween(sample, trace[index])))).toBeLessThan(1e-9);
        expect(Math.max(...sent.map((sample, index) => degreesBetween(sample, trace[index])))).toBeLessThan(1e-9);
    });

    test('keys stay within 1 mm and 0.05° at p99 when samples are stamped up to 8 ms late', () => {
        const byArrival = keyErrors(trace, () => (arrival) => arrival);
        const byClock = keyErrors(trace, createSampleClock);

        if (process.env.CAMERA_REMOTE_FIGURES) {
            console.info(file, {byArrival, byClock});
        }

        expect(byClock.mm.p99).toBeLessThan(1);
        expect(byClock.degrees.p99).toBeLessThan(0.05);
        expect(byClock.mm.rms).toBeLessThan(byArrival.mm.rms / 3);
    });
});
