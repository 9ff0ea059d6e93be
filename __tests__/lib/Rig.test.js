import fc from 'fast-check';
import {mat4, quat, vec3} from 'gl-matrix';
import {attitudeOf} from '../../src/lib/Attitude';
import {DEGREE} from '../../src/lib/Numbers';
import {FORWARD, panned, rotate} from '../../src/lib/Pose';
import {createRig} from '../../src/lib/Rig';
import {CENTRED_STICKS} from '../../src/lib/Sticks';
import {anyPose, anySettings, anyVector, between, checkProperty, degreesBetween, expectSamePose, largestStep, poseAt, sampled} from './poses';

const ORIGIN = [0, 0, 0];
const FACTORY_CAMERA = poseAt([7.36, -6.93, 4.96], 46.7, -26.4);

const rigAt = (held, settings = {}) => {
    const rig = createRig();

    rig.place(held);
    rig.configure(settings);

    return rig;
};

const play = (rig, samples) =>
    samples.map((sample) => {
        rig.follow(sample);

        return rig.pose();
    });

const glide = (from, to) =>
    sampled(1, (x) => ({position: vec3.lerp([], from.position, to.position, x), rotation: quat.slerp([], from.rotation, to.rotation, x)}));

const movedBy = (pose, offset) => ({...pose, position: vec3.add([], pose.position, offset)});

const panning = (phone, degrees) => sampled(2, (x) => ({...phone, rotation: panned(phone.rotation, degrees * x * DEGREE)}));

const matrixOf = ({position, rotation}) => mat4.fromRotationTranslation([], rotation, position);

const attitude = (pose) => attitudeOf(pose.rotation);

describe('by default', () => {
    test('the camera is held ∘ (anchor⁻¹ ∘ phone), worked out with matrices', () => {
        checkProperty(
            fc.property(anyPose(), anyPose(), anyPose(), anyVector(2), (held, anchor, {rotation}, walk) => {
                const samples = glide(anchor, {...movedBy(anchor, walk), rotation});
                const expected = mat4.multiply([], matrixOf(held), mat4.multiply([], mat4.invert([], matrixOf(anchor)), matrixOf(samples.at(-1))));

                matrixOf(play(rigAt(held), samples).at(-1)).forEach((value, index) => expect(value).toBeCloseTo(expected[index], 9));
            }),
        );
    });

    test('a difference in tilt leaks into the move, and Level is offered', () => {
        const rig = rigAt(poseAt(ORIGIN, 0, 20));

        expect(play(rig, glide(poseAt(ORIGIN), poseAt([0, 2, 0]))).at(-1).position[2]).toBeCloseTo(0.68, 2);
        expect(rig.wouldLevelHelp()).toBe(true);

        rig.configure({level: true});

        expect(rig.wouldLevelHelp()).toBe(false);
    });

    test('motion scale multiplies horizontal and vertical travel apart', () => {
        const rig = rigAt(poseAt([1, 1, 1], 90), {scaleHorizontal: 100, scaleVertical: 0.1});

        expectSamePose(play(rig, glide(poseAt(ORIGIN), poseAt([0, 2, 1]))).at(-1), poseAt([-199, 1, 1.1], 90));
    });
});

describe('Match phone', () => {
    test("takes the phone's tilt and roll and keeps position and heading, so a long level walk stays level", () => {
        const rig = rigAt(FACTORY_CAMERA);

        rig.reanchor({matchPhone: true});

        const poses = play(
            rig,
            sampled(30, (x) => poseAt([60 * x, 0, 1.5], -90, -4, 3)),
        );

        expectSamePose(poses[0], poseAt(FACTORY_CAMERA.position, 46.7, -4, 3));
        expect(poses.at(-1).position[2]).toBeCloseTo(4.96, 9);
        expect(rig.wouldLevelHelp()).toBe(false);
    });

    test.each([-90, 90])('keeps the heading of a camera tilted %d°', (tilt) => {
        const rig = rigAt(poseAt(ORIGIN, 130, tilt));

        rig.reanchor({matchPhone: true});
        rig.follow({t: 0, ...poseAt(ORIGIN, -20, 5)});

        expectSamePose(rig.pose(), poseAt(ORIGIN, 130, 5));
    });
});

describe('with Level', () => {
    test('a pan never changes the roll or the tilt', () => {
        checkProperty(
            fc.property(anyPose({tilt: 74, roll: 170}), anyPose(), between(-720, 720), anySettings, (held, phone, degrees, settings) => {
                const poses = play(rigAt(held, {...settings, level: true, lockRoll: false}), panning(phone, degrees));

                expect(largestStep(poses, (a, b) => Math.abs(attitude(a).rollDeg - attitude(b).rollDeg))).toBeLessThan(1e-4);
                expect(attitude(poses.at(-1)).rollDeg).toBeCloseTo(attitude(held).rollDeg, 4);
                expect(attitude(poses.at(-1)).tiltDeg).toBeCloseTo(attitude(held).tiltDeg, 4);
            }),
        );
    });

    test('a level walk never changes the height, however the phone turns', () => {
        checkProperty(
            fc.property(anyPose(), anyPose(), anyPose(), anyVector(3), anySettings, (held, phone, {rotation}, [x, y], settings) => {
                const poses = play(rigAt(held, {...settings, level: true}), glide(phone, {...movedBy(phone, [x, y, 0]), rotation}));

                expect(Math.max(...poses.map(({position}) => Math.abs(position[2] - held.position[2])))).toBeLessThan(1e-9);
            }),
        );
    });

    test('the move equals the formula when tilt and roll agree', () => {
        checkProperty(
            fc.property(anyPose(), between(-180, 180), anyPose(), anyVector(2), (phone, heading, other, walk) => {
                const held = {position: other.position, rotation: panned(phone.rotation, heading * DEGREE)};
                const samples = glide(phone, {...movedBy(phone, walk), rotation: other.rotation});

                expectSamePose(play(rigAt(held, {level: true}), samples).at(-1), play(rigAt(held), samples).at(-1));
            }),
        );
    });

    test('walking forward takes a top shot towards the top of its frame', () => {
        const poses = play(rigAt(poseAt([0, 0, 9], 90, -90), {level: true}), glide(poseAt(ORIGIN), poseAt([0, 2, 0])));

        expectSamePose(poses.at(-1), poseAt([-2, 0, 9], 90, -90));
    });
});

describe('whatever the settings', () => {
    test('a 720° pan is even and goes all the way round', () => {
        checkProperty(
            fc.property(anySettings, between(-60, 60), (settings, tilt) => {
                const poses = play(rigAt(poseAt(ORIGIN, 30, tilt), {...settings, smoothing: 0}), panning(poseAt(ORIGIN, -100, tilt), 720));

                poses.forEach((pose, index) => expectSamePose(pose, poseAt(ORIGIN, 30 + 6 * index, tilt)));
            }),
            30,
        );
    });

    test('looking straight up and down, and a little past, is smooth', () => {
        checkProperty(
            fc.property(anySettings, between(-5, 5), (settings, lean) => {
                const nod = sampled(8, (x) => {
                    const {rotation} = poseAt(ORIGIN, 0, 94 * Math.sin(2 * Math.PI * x));

                    return {position: ORIGIN, rotation: quat.rotateY([], rotation, lean * DEGREE)};
                });

                expect(largestStep(play(rigAt(nod[0], settings), nod), degreesBetween)).toBeLessThan(2.5);
            }),
            60,
        );
    });
});

describe('locks', () => {
    const swing = glide(poseAt(ORIGIN), poseAt([0, 1, 0.5], 40, 25, 10));

    test.each([
        ['lockHeight', poseAt([0, 1, 0], 40, 25, 10)],
        ['lockPosition', poseAt(ORIGIN, 40, 25, 10)],
        ['lockTilt', poseAt([0, 1, 0.5], 40, 0, 10)],
        ['lockRoll', poseAt([0, 1, 0.5], 40, 25, 0)],
    ])('%s holds its own part and passes on the rest', (lock, expected) => {
        expectSamePose(play(rigAt(poseAt(ORIGIN), {[lock]: true}), swing).at(-1), expected);
    });

    test("the height lock holds the scene's height, also when the tilts differ", () => {
        expect(play(rigAt(FACTORY_CAMERA, {lockHeight: true}), swing).at(-1).position[2]).toBe(4.96);
    });

    test('the tilt lock turns a top shot with the phone held level', () => {
        expectSamePose(play(rigAt(poseAt(ORIGIN, 0, -90), {lockTilt: true}), panning(poseAt(ORIGIN), 90)).at(-1), poseAt(ORIGIN, 90, -90));
    });

    test('the roll lock eases roll out and never changes the aim', () => {
        const held = poseAt(ORIGIN, 10, -20, 35);
        const free = play(rigAt(held), swing);
        const locked = play(rigAt(held, {lockRoll: true}), swing);

        expectSamePose(locked[0], held);
        expect(largestStep(locked, (a, b) => Math.abs(attitude(a).rollDeg - attitude(b).rollDeg))).toBeLessThan(1.51);
        expect(attitude(locked.at(-1)).rollDeg).toBeCloseTo(0, 9);
        locked.forEach(({rotation}, index) => expect(vec3.distance(rotate(FORWARD, rotation), rotate(FORWARD, free[index].rotation))).toBeCloseTo(0, 9));
    });

    test('the roll lock does not spin the picture when a hand trembles over the floor', () => {
        const tremble = sampled(2, (x) => {
            const rotation = quat.rotateY([], poseAt(ORIGIN, 0, -90 + Math.sin(40 * x)).rotation, Math.cos(40 * x) * DEGREE);

            return {position: ORIGIN, rotation};
        });

        expectSamePose(play(rigAt(tremble[0], {lockRoll: true}), tremble).at(-1), tremble.at(-1));
    });
});

describe('leaps', () => {
    test.each([
        ['a relocalisation', {t: 17, ...poseAt([0.5, 0, 0])}],
        ['a turn of the interface', {t: 17, ...poseAt(ORIGIN, 0, 0, 90)}],
        ['a move during a silence', {t: 3000, ...poseAt([1, 0, 0], 45)}],
    ])('%s leaves the camera where it is', (_, sample) => {
        expectSamePose(play(rigAt(FACTORY_CAMERA), [{t: 0, ...poseAt(ORIGIN)}, sample]).at(-1), FACTORY_CAMERA);
    });

    test.each([
        ['at 60 Hz', 60, (t) => t],
        ['at 20 Hz', 20, (t) => t],
        ['delivered in one burst', 60, (t) => (t > 0 ? 200 : 0)],
    ])('a whip pan of 900°/s %s is followed', (_, rateHz, stamp) => {
        const whip = sampled(0.2, (x) => poseAt(ORIGIN, 180 * x), rateHz).map((sample) => ({...sample, t: stamp(sample.t)}));

        expectSamePose(play(rigAt(poseAt(ORIGIN)), whip).at(-1), poseAt(ORIGIN, 180));
    });
});

describe('sticks', () => {
    const push = (rig, sticks, seconds, isHandHeld = false) => {
        for (let step = 0; step < seconds * 30; step++) {
            rig.advance(1 / 30, {...CENTRED_STICKS, ...sticks}, isHandHeld);
        }

        return rig.pose();
    };

    test.each([-90, -26, 0, 90])('travel is level and along the heading at a tilt of %d°', (tilt) => {
        const rig = rigAt(poseAt(ORIGIN, 90, tilt), {joystickSensitivity: 2});

        expectSamePose(push(rig, {travel: {x: 0.25, y: 0.5}, lift: -1}, 1), poseAt([-1, 0.5, -2], 90, tilt));
    });

    test('the turn stick pans right and tilts up at 60°/s, and stops at the vertical', () => {
        const rig = rigAt(poseAt(ORIGIN));

        expectSamePose(push(rig, {turn: {x: 1, y: 0.5}}, 1), poseAt(ORIGIN, -60, 30));
        expectSamePose(push(rig, {turn: {x: 0, y: 1}}, 3), poseAt(ORIGIN, -60, 90));
        expectSamePose(push(rig, {turn: {x: 0, y: -1}}, 5), poseAt(ORIGIN, -60, -90));
    });

    test('the motion scale applies only while hand-held', () => {
        const travelled = (isHandHeld) => push(rigAt(poseAt(ORIGIN), {scaleHorizontal: 10, scaleVertical: 2}), {travel: {x: 0, y: 1}, lift: 1}, 1, isHandHeld);

        expectSamePose(travelled(true), poseAt([0, 10, 2]));
        expectSamePose(travelled(false), poseAt([0, 1, 1]));
    });
});
