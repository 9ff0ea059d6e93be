import fc from 'fast-check';
import {attitudeOf} from '../../src/lib/Attitude';
import {aimed, between, checkProperty} from './poses';

const closeTo = (headingDeg, tiltDeg, rollDeg) => ({
    headingDeg: expect.closeTo(headingDeg, 6),
    tiltDeg: expect.closeTo(tiltDeg, 6),
    rollDeg: expect.closeTo(rollDeg, 6),
});

test('a camera that looks along +Y with Z up reads zero', () => {
    expect(attitudeOf([Math.SQRT1_2, 0, 0, Math.SQRT1_2])).toEqual(closeTo(0, 0, 0));
});

test('a camera whose top leans to its right has positive roll', () => {
    expect(attitudeOf([0.5, 0.5, -0.5, 0.5])).toEqual(closeTo(0, 0, 90));
});

test('heading, tilt and roll read back as they were set', () => {
    checkProperty(
        fc.property(between(-179, 179), between(-75, 75), between(-179, 179), (...angles) => {
            expect(attitudeOf(aimed(...angles))).toEqual(closeTo(...angles));
        }),
    );
});

test.each([-90, -88, -80, 80, 88, 90])('the heading stays defined at a tilt of %d°', (tilt) => {
    expect(attitudeOf(aimed(120, tilt))).toEqual(closeTo(120, tilt, 0));
});
