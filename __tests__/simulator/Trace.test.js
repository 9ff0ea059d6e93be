import {readFileSync} from 'node:fs';
import path from 'node:path';
import {vec3} from 'gl-matrix';
import {handheldWalk, movePose, RESTING_POSE, steadyWalk} from '../../simulator/Motion.mjs';
import {parseTrace, toViroTransform} from '../../simulator/Trace.mjs';

const near = (values) => values.map((value) => expect.closeTo(value, 5));

// Both face −Z, then −X, two metres further on. The matrices are of a phone in portrait, whose sensor lies on its side.
const QUATERNIONS = '# ARCore\n5000000000 0 0 0 1 0 0 0 \n5050000000 0 0.707107 0 0.707107 0 0.5 -2 \n';
const MATRICES = '# ARKit\n5000000000 0 1 0 0 -1 0 0 0 0 0 1 0\n5050000000 0 0 1 0 -1 0 0 0.5 0 -1 0 -2\n';

describe('parseTrace', () => {
    test.each([
        ['quaternions', QUATERNIONS],
        ['matrices', MATRICES],
        ['a file saved on Windows', `\uFEFF${QUATERNIONS.replaceAll('\n', '\r\n\r\n')}`],
        ['tabs', MATRICES.replaceAll(' ', '\t')],
    ])('reads %s as upright poses timed from 0', (_, text) => {
        expect(parseTrace(text).map((sample) => ({...toViroTransform(sample), t: sample.t}))).toMatchObject([
            {t: 0, position: [0, 0, 0], forward: near([0, 0, -1]), up: near([0, 1, 0])},
            {t: 50, position: [0, 0.5, -2], forward: near([-1, 0, 0]), up: near([0, 1, 0])},
        ]);
    });

    test.each([
        ['# nothing\n', /at least two poses/],
        [`${QUATERNIONS}5100000000 0 0 0`, /Line 4 .* 4 values/],
        [`${QUATERNIONS}5100000000 0 0 0 1 0,5 0 0`, /Line 4 .* "0,5"/],
        [`${QUATERNIONS}5100000000 0 0 0 1 1e999 0 0`, /Line 4 .* "1e999"/],
        [`${QUATERNIONS}5100000000 0 0 0 0 0 0 0`, /Line 4 .* rotation/],
        [`${MATRICES}5100000000 -1 0 0 0 0 1 0 0 0 0 1 0`, /Line 4 .* rotation/],
        [`${QUATERNIONS}4000000000 0 0 0 1 0 0 0`, /Line 4 .* back in time/],
        ['1305031102.17 0 0 0 1 0 0 0\n1305031102.21 0 0 0 1 0 0 0', /nanoseconds/],
    ])('names what is wrong with %j', (text, message) => {
        expect(() => parseTrace(text)).toThrow(message);
    });

    const data = process.env.CAMERA_REMOTE_DATA;

    (data ? test : test.skip).each([
        ['arkit_walk.txt', 2762, 46],
        ['arcore_sensor_pose.txt', 666, 29],
    ])('reads the real %s with its horizon level (needs CAMERA_REMOTE_DATA)', (name, count, seconds) => {
        const samples = parseTrace(readFileSync(path.join(data, 'traces', name), 'utf8'));
        const lean = samples.map(toViroTransform).map(({forward, up}) => Math.abs(vec3.cross([], forward, up)[1]));

        expect(samples).toHaveLength(count);
        expect(Math.round(samples.at(-1).t / 1000)).toBe(seconds);
        expect(lean.reduce((sum, value) => sum + value) / count).toBeLessThan(0.15);
    });
});

describe('made-up motion', () => {
    test('walks level along the heading, whatever the tilt and roll', () => {
        const facingRight = movePose(RESTING_POSE, {panDeg: 90, tiltDeg: -30, rollDeg: 10});
        const walk = steadyWalk(facingRight, {forward: 2});

        expect(toViroTransform(facingRight).forward).toEqual(near([Math.sqrt(3) / 2, -0.5, 0]));
        expect(walk.at(-1).t).toBeCloseTo(2000);
        expect(vec3.distance(walk.at(-1).position, [2, 0, 0])).toBeLessThan(1e-6);
    });

    test('the hand-held walk keeps its subject in the middle of the frame', () => {
        for (const {position, forward} of handheldWalk({distance: 6}).map(toViroTransform)) {
            expect(vec3.angle(forward, vec3.subtract([], [0, -0.2, -6], position))).toBeLessThan(0.07);
        }
    });
});
