import {attitudeOf} from '../../src/lib/Attitude';
import {createMovement} from '../../src/shoot/Movement';
import {FRAME_MS, degreesBetween, expectSamePose, largestStep, poseAt} from '../lib/poses';
import {CAMERA, createMemoryLink, wait, withFakeTimers} from './MemoryLink';

const FORWARD = {x: 0, y: 1};
const CENTRE = {x: 0, y: 0};
const ELSEWHERE = poseAt([9, 9, 9], 90);

let link;
let movement;
let onVisibleMove;
let phoneY;

const connect = async (state) => {
    link.connect(state);
    await link.answerAll();
};

const start = async (state) => {
    await connect(state);
    movement.resume();
    await link.answerAll();
};

// The first sample is where the phone stands now; each further one is `stepM` ahead.
const walk = (steps, {stepM = 0.01, gapMs = FRAME_MS} = {}) => {
    for (let step = 0; step <= steps; step++) {
        phoneY += step > 0 ? stepM : 0;
        jest.advanceTimersByTime(gapMs);
        movement.pushSample({t: performance.now(), ...poseAt([0, phoneY, 0])});
    }
};

const sentSamples = () => link.sent('pose').flatMap(({samples}) => samples);

const batchSizes = () => link.sent('pose').map(({samples}) => samples.length);

const expectCameraAt = (position, ...angles) => {
    movement.flush();
    expectSamePose(sentSamples().at(-1), poseAt(position, ...angles));
    expectSamePose(movement.pose.get(), poseAt(position, ...angles));
};

const pushControl = (control) => link.emit('state', {control: {mode: 'dop', paused: false, subject: null, ...control}});

const pushCamera = (camera, more) => link.emit('state', {cameras: [{...CAMERA, ...camera}], ...more});

const reset = () => pushCamera({epoch: 2, pose: ELSEWHERE}, {control: {mode: 'dop', paused: true, subject: null}});

withFakeTimers();

beforeEach(() => {
    link = createMemoryLink();
    onVisibleMove = jest.fn();
    movement = createMovement(link, onVisibleMove);
    phoneY = 0;
});

describe('sending', () => {
    test('connecting starts paused and moves nothing', async () => {
        await connect();
        walk(10);
        movement.setStick('travel', FORWARD);
        await wait(500);

        expect(link.sent('pose')).toEqual([]);
        expect(link.sent('pause')).toEqual([{paused: true}]);
        expect(movement.status.get()).toEqual({paused: true, tracking: 'normal', offerLevel: false});
        expectSamePose(movement.pose.get(), CAMERA.pose);
    });

    test.each([
        [60, 30, [1, 2, 2, 2]],
        [60, 60, [1, 1, 1, 1, 1, 1, 1]],
        [30, 30, [1, 1, 1, 1, 1, 1, 1]],
        [20, 30, [1, 1, 1, 1, 1, 1, 1]],
    ])('a %d Hz source at the %d Hz setting sends as samples arrive', async (sourceHz, poseRateHz, sizes) => {
        await start();
        movement.configure({poseRateHz});
        walk(6, {gapMs: 1000 / sourceHz});

        expect(batchSizes()).toEqual(sizes);
        expect(link.sent('pose')[0]).toMatchObject({cameraId: 'a', epoch: 1});
        expect(jest.getTimerCount()).toBe(0);
    });

    test('the last sample goes out when no other follows', async () => {
        await start();
        walk(1);
        await wait(50);

        expect(batchSizes()).toEqual([1, 1]);
    });

    test("a burst is split at the companion's limit", async () => {
        await start();
        walk(40, {gapMs: 0});
        await wait(50);

        expect(batchSizes()).toEqual([1, 16, 16, 8]);
    });

    test('only a pose that moved promises a new picture', async () => {
        await start();
        walk(10, {stepM: 0});
        expect(onVisibleMove).not.toHaveBeenCalled();

        walk(1);
        expect(onVisibleMove).toHaveBeenCalledWith(sentSamples().at(-1).t);
    });

    test('Focus only watches', async () => {
        await start({role: 'focus'});
        walk(10);
        link.emit('readout', {cameraId: 'a', epoch: 1, pose: ELSEWHERE});

        expect(link.methods()).toEqual([]);
        expectSamePose(movement.pose.get(), ELSEWHERE);
    });
});

describe('pausing', () => {
    test('a 2 m walk while paused is left out, and waiting samples go before the pause', async () => {
        await start();
        walk(1);
        movement.pause();
        expect(link.methods().slice(-2)).toEqual(['pose', 'pause']);

        walk(200);
        movement.resume();
        walk(1);
        expectCameraAt([1, 2.02, 3]);
    });

    test('the echo of a pause does not undo a quick resume, even beside a new epoch', async () => {
        await start();
        movement.pause();
        movement.resume();
        reset();
        await link.answer('pause');
        pushControl({paused: false});
        await link.answer('pause');

        expect(movement.status.get().paused).toBe(false);
    });

    test('Reset pauses at its pose, and Resume goes on from there', async () => {
        await start();
        walk(5);
        reset();
        walk(50);
        await wait(100);
        expect(movement.status.get().paused).toBe(true);
        expect(sentSamples()).toHaveLength(5);

        movement.resume();
        walk(10);
        expectCameraAt([8.9, 9, 9], 90);
        expect(link.sent('pose').at(-1).epoch).toBe(2);
    });

    test('a Reset right behind a resume is not missed', async () => {
        await connect();
        movement.resume();
        reset();
        await link.answerAll();

        expect(movement.status.get().paused).toBe(true);
    });

    test('a new role starts paused', async () => {
        await start();
        link.emit('state', {roles: {mine: 'camera'}});

        expect(movement.status.get().paused).toBe(true);
        expect(link.sent('pause').at(-1)).toEqual({paused: true});
    });

    test.each([true, false])('paused stays %s across a reconnect, and the framing is the same', async (paused) => {
        await start();
        walk(10);
        link.drop();

        if (paused) {
            movement.pause();
        }

        walk(100);
        link.connect({paused: !paused, camera: {epoch: 2, pose: poseAt([1, 2.1, 3])}});
        pushControl({paused});
        await link.answerAll();
        walk(0);

        expect(movement.status.get().paused).toBe(paused);
        expect(link.sent('pause').at(-1)).toEqual({paused});
        expectCameraAt([1, 2.1, 3]);
    });
});

describe('taking over', () => {
    test('an animated camera is taken from its newest readout, and late readouts do not pull it back', async () => {
        await connect();
        link.emit('readout', {cameraId: 'a', epoch: 1, pose: ELSEWHERE});
        link.emit('readout', {cameraId: 'a', epoch: 0, pose: CAMERA.pose});
        movement.resume();
        walk(10);
        link.emit('readout', {cameraId: 'a', epoch: 1, pose: ELSEWHERE});
        pushCamera({pose: ELSEWHERE});
        walk(10);

        expectCameraAt([8.8, 9, 9], 90);
    });

    test('a new target is driven from its own pose', async () => {
        await start();
        walk(5);
        pushCamera({id: 'b', pose: ELSEWHERE});
        walk(0);

        expect(link.sent('pose').at(-1)).toMatchObject({cameraId: 'b', samples: [expect.anything()]});
        expectCameraAt([9, 9, 9], 90);
    });

    test('without a camera nothing is sent', async () => {
        await start();
        walk(1);
        link.emit('state', {cameras: []});
        movement.setStick('travel', FORWARD);
        walk(10);

        expect(batchSizes()).toEqual([1]);
        expect(movement.pose.get()).toBeNull();
    });

    test.each([
        [false, -26, true],
        [true, 0, false],
    ])('with matchPhone %s, a camera that looks down starts at %d°', async (matchPhone, tilt, offerLevel) => {
        await connect({camera: {pose: poseAt([1, 2, 3], 40, -26)}});
        movement.resume({matchPhone});
        walk(0);

        expectCameraAt([1, 2, 3], 40, tilt);
        expect(movement.status.get().offerLevel).toBe(offerLevel);
    });
});

describe('tracking', () => {
    test('limited tracking holds the frame and says why', async () => {
        await start();
        walk(10);
        movement.setTrackingStatus('fewFeatures');
        walk(10);
        expect(movement.status.get().tracking).toBe('fewFeatures');

        movement.setTrackingStatus('normal');
        walk(10);
        expectCameraAt([1, 2.2, 3]);
    });

    test('the status changes only when something did', async () => {
        const listener = jest.fn();

        await start();
        movement.status.subscribe(listener);
        walk(10);
        movement.pushSample(null);
        movement.pushSample(null);

        expect(listener.mock.calls.map(([{tracking}]) => tracking)).toEqual(['normal', 'unavailable']);
    });
});

describe('sticks', () => {
    const hold = async (ms, during = wait) => {
        movement.setStick('travel', FORWARD);
        await during(ms);
        movement.setStick('travel', CENTRE);
    };

    test.each(['joystick', 'terrain', 'robot', 'dop'])('in %s mode they move at 1 m/s and 30 Hz, on a timer that stops with them', async (mode) => {
        await start({mode});
        expect(jest.getTimerCount()).toBe(0);

        await hold(2000);
        expectCameraAt([1, 4, 3]);
        expect(link.sent('pose')).toHaveLength(62);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('in DOP they ride on the samples and add to the walk, at the motion scale', async () => {
        await start();
        movement.configure({scaleHorizontal: 10});
        walk(0, {gapMs: 20});
        await hold(1000, () => walk(49, {gapMs: 20}));

        expectCameraAt([1, 2 + 10 + 4.9, 3]);
        expect(sentSamples()).toHaveLength(51);
    });

    test.each([
        ['joystick', 2],
        ['terrain', 2],
        ['robot', 2.1],
    ])('in %s mode a 10 cm walk takes the camera to y = %d', async (mode, y) => {
        await start({mode});
        walk(10);

        expectSamePose(movement.pose.get(), poseAt([1, y, 3]));
    });

    test("in Real shooting the height is the companion's", async () => {
        await start({mode: 'terrain'});
        movement.setLift(1);
        await hold(1000);
        link.emit('readout', {cameraId: 'a', epoch: 1, pose: poseAt([1, 2.9, 3.4])});
        await wait(33);

        expectCameraAt([1, 3, 3.4]);
    });

    test('a robot run has the camera to itself', async () => {
        await start({mode: 'robot'});
        walk(0);
        link.emit('state', {robot: {running: true}});
        await hold(500);
        walk(10);
        link.emit('readout', {cameraId: 'a', epoch: 1, pose: ELSEWHERE});

        expect(sentSamples()).toHaveLength(1);
        expectSamePose(movement.pose.get(), ELSEWHERE);
    });

    test.each([
        ['a change of mode', () => pushControl({mode: 'terrain'})],
        ['another screen', () => [false, true].forEach(movement.setActive)],
        ['a lost link', () => [link.drop(), link.connect({mode: 'joystick'})]],
    ])('%s lets go of them', async (_, interrupt) => {
        await start({mode: 'joystick'});
        movement.setStick('travel', FORWARD);
        interrupt();
        await wait(500);

        expectCameraAt([1, 2, 3]);
    });
});

test.each(['dop', 'joystick'])('Straighten eases the horizon level in %s mode', async (mode) => {
    await start({mode, camera: {pose: poseAt([1, 2, 3], 20, -10, 12)}});
    movement.straighten();
    walk(60, {stepM: 0});

    expect(attitudeOf(sentSamples()[0].rotation).rollDeg).toBeCloseTo(12, 6);
    expect(largestStep(sentSamples(), degreesBetween)).toBeLessThan(3.1);
    expectCameraAt([1, 2, 3], 20, -10, 0);
    expect(jest.getTimerCount()).toBe(0);
});
