import fc from 'fast-check';
import {createSampleClock} from '../../src/lib/SampleClock';
import {between, checkProperty, seededNoise} from './poses';

const spread = (values) => {
    const mean = values.reduce((sum, value) => sum + value) / values.length;

    return Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length);
};

const timesFrom = (gaps) => {
    let now = 5000;

    return gaps.map((gap) => (now += gap));
};

const stampErrors = (times, arrivals) => arrivals.map(createSampleClock()).map((stamp, index) => stamp - times[index]);

test('a stamp never goes backwards or ahead of its arrival', () => {
    checkProperty(
        fc.property(fc.array(fc.oneof(fc.constant(0), between(0, 40), between(0, 2000)), {maxLength: 200, size: 'max'}), (gaps) => {
            const arrivals = timesFrom([...new Array(40).fill(1000 / 60), ...gaps]);
            const stamps = arrivals.map(createSampleClock());

            expect(stamps.filter((stamp, index) => stamp > arrivals[index] || stamp < stamps[index - 1])).toEqual([]);
        }),
    );
});

test.each([
    ['60 Hz', [1000 / 60]],
    ['59.94 Hz', [1001 / 60]],
    ['30 Hz', [1000 / 30]],
    ['30 Hz on a slow crystal', [33.5]],
    ['an irregular 20 Hz', [50, 1000 / 30, 50, 50, 2000 / 30, 1000 / 30, 50]],
])('up to 8 ms of jitter at %s shrinks to a quarter', (_, gaps) => {
    const jitter = seededNoise(1500).map((share) => 8 * share);
    const times = timesFrom(jitter.map((__, index) => gaps[index % gaps.length]));
    const arrivals = times.map((t, index) => t + jitter[index]);

    expect(spread(stampErrors(times, arrivals))).toBeLessThan(spread(jitter) / 4);
});

test.each([60, 30, 90, 120])('punctual samples at %d Hz keep their times', (rateHz) => {
    const times = timesFrom(new Array(300).fill(1000 / rateHz));

    expect(Math.max(...stampErrors(times, times).map(Math.abs))).toBeLessThan(0.001);
});

test('the clock is back on the beat right after a frozen thread', () => {
    const times = timesFrom(new Array(300).fill(1000 / 60));
    const arrivals = times.map((t, index) => (index > 100 && index <= 160 ? times[160] + 7 : t));

    expect(Math.max(...stampErrors(times, arrivals).slice(161).map(Math.abs))).toBeLessThan(0.5);
});

test.each([60, 30])('at %d Hz, samples that queue behind a 200 ms hiccup keep their own times', (rateHz) => {
    const times = timesFrom(new Array(300).fill(1000 / rateHz));
    const arrivals = times.map((t, index) => (index > 100 ? Math.max(t, times[100] + 205) : t));

    expect(Math.max(...stampErrors(times, arrivals).map(Math.abs))).toBeLessThan(0.5);
});

test.each([
    [1, 0],
    [5, 1],
])('when the tracker skips %d frames, %d samples are misdated', (skipped, misdated) => {
    const times = timesFrom(new Array(300).fill(1000 / 60)).filter((_, index) => index < 100 || index >= 100 + skipped);

    expect(stampErrors(times, times).filter((error) => Math.abs(error) > 0.001)).toHaveLength(misdated);
});
