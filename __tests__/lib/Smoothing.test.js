import {attitudeOf} from '../../src/lib/Attitude';
import {createSmoother} from '../../src/lib/Smoothing';
import {expectSamePose, poseAt, sampled} from './poses';

const smoothed = (amount, samples) => samples.slice(1).map(createSmoother(amount, samples[0]));

const headingOf = ({rotation}) => attitudeOf(rotation).headingDeg;

const lagMs = (amount, degreesPerSecond, rateHz) => {
    const pan = sampled(2, (x) => poseAt([0, 0, 0], degreesPerSecond * 2 * (x - 1)), rateHz);

    return (-headingOf(smoothed(amount, pan).at(-1)) / degreesPerSecond) * 1000;
};

const tremorLeft = (amount) => {
    const tremor = sampled(4, (x) => poseAt([0, 0, 0], 0.2 * Math.sin(2 * Math.PI * 8 * 4 * x)));

    return Math.max(...smoothed(amount, tremor).slice(180).map(headingOf).map(Math.abs)) / 0.2;
};

test('off passes samples through untouched', () => {
    const walk = sampled(1, (x) => poseAt([x, 0, 0], 50 * x));

    expect(smoothed(0, walk)).toEqual(walk.slice(1));
});

test('more smoothing leaves less of an 8 Hz tremor', () => {
    expect(tremorLeft(0.25)).toBeLessThan(0.55);
    expect(tremorLeft(0.5)).toBeLessThan(0.15);
    expect(tremorLeft(1)).toBeLessThan(0.05);
});

test('a fast pan lags far less than a slow one', () => {
    expect(lagMs(1, 5, 60)).toBeGreaterThan(400);
    expect(lagMs(1, 180, 60)).toBeLessThan(40);
    expect(lagMs(0.5, 180, 60)).toBeLessThan(10);
});

test.each([5, 180])('the lag at %d°/s is the same at 20 and 60 Hz', (speed) => {
    expect(Math.abs(lagMs(1, speed, 20) - lagMs(1, speed, 60))).toBeLessThan(2);
});

test('it settles on the phone, also after samples that share a stamp', () => {
    const move = sampled(12, (x) => poseAt([Math.min(1, 12 * x), 0, 0], Math.min(90, 1080 * x)));
    const withBurst = move.map((sample) => ({...sample, t: Math.max(sample.t, 200)}));

    expectSamePose(smoothed(1, withBurst).at(-1), move.at(-1), 4);
});
