import {crossesDetent, linearScale, spacedApart} from '../../src/lib/SliderScales';

test('a linear scale moves in clean steps and stops at its ends', () => {
    const scale = linearScale({min: 0.1, max: 2}, 0.1);

    expect([0, 0.11, 1].map(scale.fromPosition)).toEqual([0.1, 0.3, 2]);
    expect([scale.step(0.2, 1), scale.step(2, 1), scale.step(0.1, -1)]).toEqual([0.3, 2, 0.1]);
});

test('a scene of one frame still has a scale', () => {
    const scale = linearScale({min: 5, max: 5}, 1);

    expect([scale.toPosition(5), scale.fromPosition(1), scale.detents]).toEqual([0, 5, [5]]);
});

test.each([
    [34, 35, true],
    [40, 30, true],
    [35, 36, false],
    [36, 40, false],
])('from %d to %d, the detent at 35 clicks: %p', (from, to, clicks) => {
    expect(crossesDetent({detents: [35]}, from, to)).toBe(clicks);
});

test('numerals that would collide are left out', () => {
    expect(spacedApart([1, 2, 3, 6, 7], (value) => value * 10, 20)).toEqual([1, 3, 6]);
});
