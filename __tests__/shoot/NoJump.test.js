import fc from 'fast-check';
import {quat, vec3} from 'gl-matrix';
import {DEGREE} from '../../src/lib/Numbers';
import {createMovement} from '../../src/shoot/Movement';
import {FRAME_MS, anyPose, anySettings, anyVector, checkProperty, degreesBetween, metresBetween, poseAt} from '../lib/poses';
import {createMemoryLink, withFakeTimers} from './MemoryLink';

// Removing roll is the one thing that turns the camera by itself, at up to 90°/s each for the lock and for Straighten.
const EASING_DEG_PER_MS = 0.18;

// A phone, and a companion that keeps the last pose that it was sent.
const createSet = (held) => {
    const link = createMemoryLink();
    const movement = createMovement(link);
    let epoch = 1;

    const set = {
        link,
        movement,
        phone: poseAt([0, 0, 0]),
        cameraPath: () => [{t: 0, ...held}, ...link.sent('pose').flatMap(({samples}) => samples)],
        connect: () => link.connect({camera: {epoch: epoch++, pose: set.cameraPath().at(-1)}}),

        frames: (count, {walk = [0, 0, 0], turn = [0, 0, 0]} = {}) => {
            for (let frame = 0; frame < count; frame++) {
                const {position, rotation} = set.phone;

                set.phone = {position: vec3.add([], position, walk), rotation: quat.multiply([], rotation, quat.fromEuler([], ...turn))};
                jest.advanceTimersByTime(FRAME_MS);
                movement.pushSample({t: performance.now(), ...set.phone});
            }
        },
    };

    set.connect();
    movement.resume();

    return set;
};

// Each is an absence, during which the phone may go anywhere or shift just a little, and the way back from it.
const ABSENCES = {
    pause: [({movement}) => movement.pause(), ({movement}) => movement.resume()],
    limitedTracking: [({movement}) => movement.setTrackingStatus('limited'), ({movement}) => movement.setTrackingStatus('normal')],
    otherScreen: [({movement}) => movement.setActive(false), ({movement}) => movement.setActive(true)],
    lostLink: [({link}) => link.drop(), ({connect}) => connect()],
    joystickMode: ['joystick', 'dop'].map(
        (mode) =>
            ({link}) =>
                link.emit('state', {control: {mode, paused: false}}),
    ),
};

const FAULTS = {
    invalidSample: ({movement}) => movement.pushSample(null),
    screenTurn: ({movement}) => movement.reanchor(),
};

const kind = (name, fields = {}) => fc.record({kind: fc.constant(name), ...fields});

const displacement = {walk: anyVector(0.05), turn: anyVector(4), far: fc.option(anyPose(), {freq: 2})};

const anyEvent = fc.oneof(
    kind('absence', {name: fc.constantFrom(...Object.keys(ABSENCES)), settings: fc.option(anySettings), ...displacement}),
    kind('fault', {name: fc.constantFrom(...Object.keys(FAULTS)), ...displacement}),
    kind('leap', {to: anyPose(), silenceMs: fc.constantFrom(0, 5000)}),
    kind('configure', {settings: anySettings}),
    kind('straighten'),
    kind('move', {walk: anyVector(0.01), turn: anyVector(0.5)}),
);

const happen = (set, event) => {
    const {movement} = set;

    if (event.kind === 'absence') {
        ABSENCES[event.name][0](set);
        set.phone = event.far ?? set.phone;
        set.frames(2, event);
        movement.configure(event.settings ?? {});
        ABSENCES[event.name][1](set);
    } else if (event.kind === 'fault') {
        FAULTS[event.name](set);
        set.phone = event.far ?? set.phone;
        set.frames(1, event);
    } else if (event.kind === 'leap') {
        jest.advanceTimersByTime(event.silenceMs);
        set.phone = {position: vec3.add([], set.phone.position, [0.3, 0, 0]), rotation: event.to.rotation};
    } else if (event.kind === 'configure') {
        movement.configure(event.settings);
    } else if (event.kind === 'straighten') {
        movement.straighten();
    } else {
        set.frames(12, event);
    }

    set.frames(2);
};

const stepsOf = (held, events) => {
    const set = createSet(held);

    set.frames(1);
    events.forEach((event) => happen(set, event));
    set.movement.pause();

    const path = set.cameraPath();

    expect(path.length).toBeGreaterThan(events.length);

    return path.slice(1).map((pose, index) => ({from: path[index], to: pose, easingDeg: EASING_DEG_PER_MS * Math.min(pose.t - path[index].t + 1, 100)}));
};

const anyEvents = fc.array(anyEvent, {minLength: 5, maxLength: 30, size: 'max'});

const adjusting = (events, changes) => events.map((event) => (event.settings ? {...event, settings: {...event.settings, ...changes}} : event));

withFakeTimers();

test('with the hand still, no sequence of pauses, settings and tracking faults moves the camera at all', () => {
    checkProperty(
        fc.property(anyPose(), anyEvents, (held, events) => {
            const quiet = adjusting(events, {lockRoll: false}).filter((event) => event.kind !== 'move' && event.kind !== 'straighten');

            expect(stepsOf(held, quiet).filter(({to}) => !(metresBetween(held, to) < 1e-9 && degreesBetween(held, to) < 1e-6))).toEqual([]);
        }),
        200,
    );
});

test('with the hand moving, no such sequence makes the camera outrun the hand', () => {
    // Smoothing runs a little faster than the hand while it sheds its lag.
    const catchUp = 1.25;
    const handM = catchUp * Math.hypot(0.01, 0.01, 0.01);
    const handDeg = catchUp * Math.hypot(0.5, 0.5, 0.5);

    // Holding the horizon near the vertical takes a faster turn than the hand's.
    const lockGain = 1 + 1 / Math.sin(15 * DEGREE);

    checkProperty(
        fc.property(anyPose(), anyEvents, fc.constantFrom(1, 100), (held, events, scale) => {
            const jumps = stepsOf(held, adjusting(events, {scaleHorizontal: scale, scaleVertical: 1})).filter(
                ({from, to, easingDeg}) => !(metresBetween(from, to) <= scale * handM && degreesBetween(from, to) <= lockGain * handDeg + easingDeg),
            );

            expect(jumps).toEqual([]);
        }),
        200,
    );
});
