import {depthOfField} from '../../src/lib/DepthOfField';

const FOOT_M = 0.3048;

// The tables name a stop as it is engraved, and compute with its exact power of two.
const exactStop = (engraved) => 2 ** (Math.round(6 * Math.log2(engraved)) / 6);

// "Subject Distance/Near Focus/Hyperfocal Distance Chart", https://www.naturelyrics.com/pages/articles/dof_chart.html:
// feet, for a 1.5× crop sensor with a 0.02 mm circle of confusion.
test.each([
    [11, 4, 5, 2.5, Infinity],
    [11, 8, 3, 1.37, Infinity],
    [12, 5.6, 5, 2.29, Infinity],
    [12, 8, 2, 1.2, 5.95],
    [12, 11, 2, 1.03, 32.8],
    [12, 22, 1, 0.52, 12.5],
    [13, 11, 2, 1.11, 9.94],
    [14, 4, 9, 4.26, Infinity],
])('%d mm at f/%d, focused at %d ft, is sharp from %d to %d ft', (lensMm, fStop, focusFeet, nearFeet, farFeet) => {
    const {nearM, farM} = depthOfField({sensorWidthMm: 24, lensMm, fStop: exactStop(fStop), focusDistanceM: focusFeet * FOOT_M});

    expect(nearM / FOOT_M).toBeCloseTo(nearFeet, 2);
    expect(farM / FOOT_M).toBeCloseTo(farFeet, 1);
});

// "Depth of Field (DOF) quick reference for Full Frame (FF) Photographers", http://photon-priority.blogspot.com/2012_06_01_archive.html:
// the whole depth in feet, for a subject at 15 ft.
test.each([
    [28, 1.8, 10.3],
    [35, 1.4, 4.83],
    [50, 1.8, 2.93],
    [50, 1.4, 2.32],
    [60, 2.8, 3.23],
    [85, 1.8, 1.0],
    [85, 1.4, 0.79],
])('on full frame, %d mm at f/%d has %d ft of depth', (lensMm, fStop, depthFeet) => {
    const {nearM, farM} = depthOfField({sensorWidthMm: 36, lensMm, fStop: exactStop(fStop), focusDistanceM: 15 * FOOT_M});

    expect((farM - nearM) / FOOT_M / depthFeet).toBeCloseTo(1, 2);
});

test('focus nearer than the focal length has no depth', () => {
    expect(depthOfField({sensorWidthMm: 36, lensMm: 300, fStop: 8, focusDistanceM: 0.05})).toEqual({nearM: 0.05, farM: 0.05});
});
