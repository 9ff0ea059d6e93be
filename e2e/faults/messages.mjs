import assert from 'node:assert/strict';
import fc from 'fast-check';
import {levelPose} from '../support/poses.mjs';

const CAMERA = '$camera';
const EPOCH = '$epoch';
const TAKE = '$take';
const RECORDING = '$recording';

// JSON.stringify cannot write these, but Python's parser reads them.
const BARE = ['NaN', 'Infinity', '-Infinity', '1e999', '9'.repeat(400)];
const ODD_VALUES = [
    null,
    true,
    0,
    -1,
    0.5,
    1e15,
    -1e15,
    1e300,
    5e-324,
    '',
    ' ',
    '\0',
    '\ud800',
    '../..',
    '가'.repeat(40),
    [],
    {},
    [0, 0, 0, 0],
    [[[[[[[[[]]]]]]]]],
];

const between = (min, max) => fc.double({min, max, noNaN: true});
const id = fc.constantFrom(CAMERA, 'a', 'b');
const name = fc.oneof(fc.constantFrom('A', 'B', 'CON', '#/..'), fc.string({unit: 'grapheme', maxLength: 12}));
const t = between(0, 2000);
const tap = {x: between(0, 1), y: between(0, 1)};
const segment = {id, name, segmentSeconds: between(0.2, 1), curve: fc.constantFrom('linear', 'easeInOut')};
const take = {id: fc.constant(TAKE)};
const sample = fc.tuple(t, between(-9, 9), between(-180, 180)).map(([ms, x, pan]) => ({t: ms, ...levelPose([x, -6, 1], pan)}));

// Every call but `folder.pick`, which waits for somebody at the desk.
export const CALLS = {
    ...Object.fromEntries(
        'camera.list subject.clear robot.run robot.stop terrain.meshes play stop reset folder.get viewfinder.stop'.split(' ').map((method) => [method, {}]),
    ),
    hello: {deviceId: id},
    ping: {t},
    'role.claim': {role: fc.constantFrom('director', 'camera', 'focus', null)},
    'camera.add': {id, name},
    'camera.rename': {id, name},
    'camera.delete': {id},
    'camera.setTarget': {id},
    'camera.setRecord': {id, record: fc.boolean()},
    pose: {cameraId: fc.constant(CAMERA), epoch: fc.constant(EPOCH), samples: fc.array(sample, {minLength: 1, maxLength: 3})},
    lens: {lensMm: between(8, 300), t},
    aperture: {fStop: between(0.7, 32), t},
    focus: {focusDistanceM: between(0.05, 1000), t},
    'focus.pick': tap,
    'subject.set': {...tap, follow: fc.boolean()},
    'subject.follow': {follow: fc.boolean()},
    'mode.set': {mode: fc.constantFrom('dop', 'joystick', 'robot', 'terrain')},
    pause: {paused: fc.boolean()},
    'robot.capture': segment,
    'robot.update': segment,
    'robot.delete': {id},
    'terrain.select': {meshName: fc.constantFrom('Cube', null), heightAboveM: between(0.05, 100)},
    'rec.start': {t, play: fc.boolean()},
    'rec.stop': {t, autoSave: fc.boolean()},
    'recording.report': {id: fc.constant(RECORDING), phoneState: fc.constantFrom('transferring', 'saved', 'failed'), errorText: name},
    'take.use': take,
    'take.rebuild': take,
    'take.review': take,
    'scene.seek': {frame: fc.integer({min: -50, max: 300})},
    'viewfinder.start': {maxWidth: between(16, 64)},
    'viewfinder.ack': {sequence: fc.nat(100)},
};

/** A well-formed call. It names whichever camera, take and recording are current when `frameOf` writes it out. */
export const anyCall = fc.oneof(...Object.entries(CALLS).map(([method, params]) => fc.record({method: fc.constant(method), params: fc.record(params)})));

const oddValue = fc.oneof(fc.constantFrom(undefined, ...ODD_VALUES, ...BARE.map((word) => `$${word}`)), fc.jsonValue({maxDepth: 2}));

const replaced = (value, [step, ...rest], odd) => {
    const keys = value && typeof value === 'object' ? Object.keys(value) : [];

    if (step === undefined || keys.length === 0) {
        return odd;
    }

    const key = keys[step % keys.length];

    return Object.assign(Array.isArray(value) ? [...value] : {...value}, {[key]: replaced(value[key], rest, odd)});
};

const path = fc.array(fc.nat(), {minLength: 1, maxLength: 4});

/** A call with one value swapped, in its params or its envelope, or with a piece of its text swapped. */
export const anyMutatedCall = fc.oneof(
    {weight: 4, arbitrary: fc.tuple(anyCall, path, oddValue).map(([call, at, odd]) => ({...call, params: replaced(call.params, at, odd)}))},
    fc.tuple(anyCall, fc.constantFrom('jsonrpc', 'id', 'method', 'params'), oddValue).map(([call, field, odd]) => ({...call, [field]: odd})),
    fc.tuple(anyCall, fc.nat(), fc.nat(8), fc.string({maxLength: 3})).map(([call, ...splice]) => ({...call, splice})),
);

export const frameOf = ({splice, ...call}, phone) => {
    const current = {
        [CAMERA]: JSON.stringify(phone.target()?.id ?? 'a'),
        [EPOCH]: phone.target()?.epoch ?? 0,
        [TAKE]: JSON.stringify(phone.state.takes.at(-1).id),
        [RECORDING]: JSON.stringify(phone.state.recordings.at(-1)?.id ?? 'a'),
        ...Object.fromEntries(BARE.map((word) => [`$${word}`, word])),
    };
    const text = JSON.stringify({jsonrpc: '2.0', ...call}).replace(/"(\$[\w-]+)"/g, (quoted, word) => current[word] ?? quoted);

    if (!splice) {
        return text;
    }

    const [at, length, inserted] = splice;

    return text.slice(0, at % text.length) + inserted + text.slice((at % text.length) + length);
};

/** No call met a fault in the companion, and every number on every camera, keys included, is one that Blender can use. */
export const assertUnharmed = async (blender) => {
    const badValues = await blender.evaluate(`
        import numpy
        def numbers_of(camera):
            state = camera_state(camera.name)
            return [*state['position'], *state['rotation'], state['lensMm'], state['fStop'], state['focusDistanceM']]
        [camera.name for camera in bpy.context.scene.objects if camera.type == 'CAMERA'
            and not (numpy.isfinite(numbers_of(camera)).all() and 7.99 < camera.data.lens < 300.01 and camera.matrix_world.determinant() > 0.99)]
    `);

    assert.deepEqual(badValues, []);
    assert.doesNotMatch(blender.output(), /Traceback/);
};
