import {OPTICS_SCALES, PRIMES, formatDistance, formatFStop, formatLens, logScale} from '../../src/lib/OpticsScales';

const lens = OPTICS_SCALES.lensMm({min: 8, max: 300});
const aperture = OPTICS_SCALES.fStop({min: 0.7, max: 32});
const focus = OPTICS_SCALES.focusDistanceM({min: 0.05, max: 1000});
const motion = logScale({min: 0.1, max: 100});

const sweep = (scale) => Array.from({length: 501}, (_, index) => scale.fromPosition(index / 500));

describe.each([
    ['lens', lens, 8, 300],
    ['aperture', aperture, 0.7, 32],
    ['focus', focus, 0.05, 1000],
    ['motion', motion, 0.1, 100],
])('the %s scale', (_, scale, min, max) => {
    test('rises from one limit to the other', () => {
        expect(sweep(scale)).toEqual(sweep(scale).sort((a, b) => a - b));
        expect([scale.fromPosition(-1), scale.fromPosition(2)]).toEqual([min, max]);
        expect([scale.toPosition(min / 2), scale.toPosition(max * 2)]).toEqual([0, 1]);
    });

    test('lands exactly on each detent', () => {
        expect(scale.detents.map((value) => scale.fromPosition(scale.toPosition(value)))).toEqual(scale.detents);
    });

    test('steps no further than its limits, and back in from outside', () => {
        expect([scale.step(min, -1), scale.step(max, 1), scale.step(max * 2, -1), scale.step(max * 2, 1)]).toEqual([min, max, max, max * 2]);
    });
});

test('each doubling of the lens takes the same travel, and every prime is a detent', () => {
    expect(lens.toPosition(50) - lens.toPosition(25)).toBeCloseTo(lens.toPosition(200) - lens.toPosition(100), 9);
    expect(lens.detents).toEqual(expect.arrayContaining(PRIMES));
});

test('the aperture moves in third stops', () => {
    expect([...new Set(sweep(aperture))].filter((fStop) => fStop >= 2 && fStop <= 5.6)).toEqual([2, 2.2, 2.5, 2.8, 3.2, 3.5, 4, 4.5, 5, 5.6]);
});

test("a step from Blender's single-precision value goes to the next stop", () => {
    expect([aperture.step(Math.fround(2.8), 1), aperture.step(Math.fround(3.2), -1)]).toEqual([3.2, 2.8]);
});

test('half of the focus travel lies between 0.5 and 10 m', () => {
    expect(focus.toPosition(10) - focus.toPosition(0.5)).toBeGreaterThan(0.5);
});

test('values read as operators write them', () => {
    expect([35, 18.5, 600, 49.99999].map(formatLens)).toEqual(['35 mm', '18.5 mm', '600 mm', '50 mm']);
    expect([Math.fround(2.8), 8, 0.95].map(formatFStop)).toEqual(['f/2.8', 'f/8', 'f/0.95']);
    expect([1.25, 9.999, 250.4, -0.001, -1.5, Infinity].map(formatDistance)).toEqual(['1.25 m', '10.0 m', '250 m', '0.00 m', '-1.50 m', '∞']);
});
