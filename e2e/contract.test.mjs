// The same expectations of the stand-in and of the real companion, so that the app's tests against the one hold for the other.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, afterEach, before, describe, test} from 'node:test';
import {connectClient, openClient} from './support/client.mjs';
import {startCompanion} from './support/companion.mjs';
import {startStandIn} from './support/stand-in.mjs';
import {until} from './support/until.mjs';

const SERVERS = {'the stand-in': startStandIn, 'the companion': startCompanion};

// Field names and types without the values. A list is as its first item.
const shapeOf = (value) => {
    if (Array.isArray(value)) {
        return value.slice(0, 1).map(shapeOf);
    }

    if (value === null || typeof value !== 'object') {
        return value === null ? null : typeof value;
    }

    return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, shapeOf(field)]));
};

const refused = (call, data) =>
    assert.rejects(call, (error) => {
        assert.deepEqual(error.data, data);

        return true;
    });

const shapes = {};

for (const [name, start] of Object.entries(SERVERS)) {
    describe(name, () => {
        const phones = [];
        let server;

        const noteShape = (message, value) => {
            shapes[name] = {...shapes[name], [message]: shapeOf(value)};
        };

        const join = async (options) => {
            phones.push(await connectClient(server, options));

            return phones.at(-1);
        };

        const download = (id, token = server.token) =>
            fetch(`http://${server.host}:${server.port}/recordings/${id}`, {headers: {Authorization: `Bearer ${token}`}});

        // Gives the take's one recording once the computer has it.
        const shoot = async (phone, stopParams) => {
            const {take} = await phone.call('rec.start');

            await phone.call('rec.stop', stopParams);

            return until(() => phone.recordingsOf(take.id).find(({macState}) => macState === 'saved'));
        };

        const untilDone = (phone, takeId) => until(() => phone.take(takeId).state === 'done');

        before(async () => {
            server = await start();
        });

        afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.socket.readyState === phone.socket.OPEN && phone.leave())));

        after(() => server?.stop());

        test('hello gives the capabilities, the limits and the whole state', async () => {
            const {greeting, state, target} = await join();

            assert.equal(greeting.protocol, 1);
            assert.deepEqual(greeting.capabilities.toSorted(), ['autoSave', 'keyedTakes', 'playback', 'reset', 'viewfinder']);
            assert.deepEqual(greeting.limits.lensMm, {min: 8, max: 300});
            assert.deepEqual(state.roles, {mine: null, available: ['director', 'camera', 'focus'], director: null, camera: null, focus: null});
            assert.deepEqual(
                state.takes.map((take) => [take.state, take.index]),
                [['ready', 0]],
            );
            assert.equal(target().isRecordTarget, true);
            noteShape('hello', greeting);
        });

        test('nothing is answered without the code and the protocol', async () => {
            const attempts = [
                [(phone) => phone.call('camera.list'), 'badToken'],
                [(phone) => phone.hello({token: 'WRONG000', deviceId: randomUUID()}), 'badToken'],
                [(phone) => phone.hello({token: server.token, deviceId: randomUUID(), protocol: 2}), 'incompatible'],
            ];

            for (const [attempt, reason] of attempts) {
                const phone = await openClient(server);

                await refused(attempt(phone), {reason});
                phone.socket.close();
            }
        });

        test('simple calls have their results, after the state that they cause', async () => {
            const phone = await join({role: 'director'});

            for (const method of ['ping', 'camera.list', 'folder.get']) {
                noteShape(method, await phone.call(method));
            }

            assert.deepEqual(await phone.call('mode.set', {mode: 'joystick'}), {});
            assert.equal(phone.state.control.mode, 'joystick');
            assert.deepEqual(Object.keys(phone.received('state').at(-1)), ['control']);
            await phone.call('scene.seek', {frame: 12});
            assert.equal(phone.state.scene.frame, 12);
            await phone.call('play');
            assert.equal(phone.state.scene.playing, true);
            await phone.call('stop');
            assert.equal(phone.state.scene.playing, false);
            await phone.call('lens', {lensMm: 85});
            await until(() => phone.target().lensMm === 85);
        });

        test('refusals name a reason, also for a notification', async () => {
            const phone = await join({role: 'focus'});

            await refused(phone.call('rec.start'), {reason: 'wrongRole'});
            await refused(phone.call('lens', {lensMm: 1}), {reason: 'invalid', detail: 'outOfRange'});
            await refused(phone.call('no.such.method'), {reason: 'invalid'});
            phone.sendPoses([{t: 1, ...phone.target().pose}]);

            const [refusal] = await until(() => phone.received('error').length > 0 && phone.received('error'));

            assert.deepEqual([refusal.method, refusal.reason], ['pose', 'wrongRole']);
            noteShape('error', refusal);
        });

        test('roles exclude each other, and a claim raises the epoch', async () => {
            const [first, second] = [await join(), await join()];
            const {epoch} = first.target();

            await first.call('role.claim', {role: 'camera'});
            assert.ok(first.target().epoch > epoch);
            await until(() => second.state.roles.camera === 'connected');
            assert.deepEqual(second.state.roles.available, ['focus']);
            await refused(second.call('role.claim', {role: 'director'}), {reason: 'roleTaken'});
            assert.equal((await join({role: 'camera'})).state.roles.mine, null);
        });

        test('a phone that comes back replaces its old socket and keeps its role', async () => {
            const [old, watcher] = [await join({role: 'director'}), await join()];
            const next = await join({deviceId: old.deviceId, role: 'director'});

            await old.closed;
            assert.equal(next.state.roles.mine, 'director');

            next.socket.terminate();
            await until(() => watcher.state.roles.director === 'away');
            assert.equal((await join({deviceId: old.deviceId})).state.roles.mine, 'director');
        });

        test('the viewfinder sends a header and a JPEG', async () => {
            const phone = await join({role: 'focus'});

            await phone.call('viewfinder.start', {maxWidth: 320});

            const {t, jpeg} = await until(() => phone.pictures[0]);

            assert.deepEqual([t, ...jpeg.subarray(0, 2)], [0, 0xff, 0xd8]);
        });

        test('REC and STOP are safe to repeat, also on a new socket', async () => {
            const first = await join({role: 'director'});
            const id = randomUUID();
            const started = await first.call('rec.start', {id, t: 1000});

            assert.deepEqual([started.take.id, started.take.state], [id, 'recording']);
            noteShape('rec.start', started);
            await refused(first.call('rec.start', {id: randomUUID()}), {reason: 'busy', detail: 'recording'});
            await refused(first.call('reset'), {reason: 'busy', detail: 'recording'});

            const phone = await join({deviceId: first.deviceId, role: 'director'});

            assert.equal((await phone.call('rec.start', {id})).take.state, 'recording');
            assert.equal((await phone.call('rec.stop', {takeId: id})).take.id, id);
            assert.equal((await phone.call('rec.stop', {takeId: id})).take.id, id);
            await untilDone(phone, id);
            assert.equal((await phone.call('rec.start', {id})).take.state, 'done');
            assert.equal(phone.state.takes.filter(({index}) => index > 0).length, 1);
        });

        test('with autoSave, the recordings are known when STOP is answered, and the take waits for the phone', async () => {
            const phone = await join({role: 'director'});
            const {take} = await phone.call('rec.start');

            await phone.call('rec.stop', {takeId: take.id, autoSave: true});
            assert.deepEqual(
                phone.recordingsOf(take.id).map(({phoneState}) => phoneState),
                ['pending'],
            );

            const recording = await until(() => phone.recordingsOf(take.id).find(({macState}) => macState === 'saved'));

            noteShape('recording', recording);
            await phone.call('recording.report', {id: recording.id, phoneState: 'transferring'});
            assert.equal(phone.take(take.id).state, 'saving');
            await refused(phone.call('reset'), {reason: 'busy', detail: 'saving'});
            await phone.call('recording.report', {id: recording.id, phoneState: 'failed', errorText: 'photosDenied'});
            assert.equal(phone.recordingsOf(take.id)[0].errorText, 'photosDenied');
            await untilDone(phone, take.id);
            noteShape('take', phone.take(take.id));

            await phone.call('recording.report', {id: recording.id, phoneState: 'pending'});
            assert.deepEqual([phone.take(take.id).state, phone.recordingsOf(take.id)[0].errorText], ['saving', null]);
            await phone.call('recording.report', {id: recording.id, phoneState: 'saved'});
            await phone.call('scene.seek', {frame: take.startFrame + 5});
            await phone.call('reset');
            assert.deepEqual([phone.state.scene.frame, phone.state.control.paused], [take.startFrame, true]);
        });

        test('a phone that gives up its role leaves the saving to the next operator', async () => {
            const first = await join({role: 'director'});
            const {id, takeId} = await shoot(first, {autoSave: true});

            await first.call('role.claim', {role: null});
            await refused(first.call('recording.report', {id, phoneState: 'saved'}), {reason: 'wrongRole'});

            const second = await join({role: 'camera'});

            assert.equal(second.recordingsOf(takeId)[0].errorText, 'phoneLeft');
            await second.call('recording.report', {id, phoneState: 'transferring'});
            assert.equal(second.take(takeId).state, 'saving');
            await second.call('recording.report', {id, phoneState: 'saved'});
            await untilDone(second, takeId);
        });

        test('a finished file is served whole, to the code alone', async () => {
            const phone = await join({role: 'director'});
            const {id, takeId, sizeBytes, phoneState, errorText} = await shoot(phone);
            const response = await download(id);

            assert.deepEqual([phoneState, errorText], ['failed', 'noPhone']);
            assert.deepEqual([response.status, response.headers.get('content-type')], [200, 'video/mp4']);
            assert.equal((await response.arrayBuffer()).byteLength, sizeBytes);
            assert.equal((await download(id, 'WRONG000')).status, 401);
            assert.equal((await download(randomUUID())).status, 404);
            await untilDone(phone, takeId);
        });
    });
}

test('the messages of both have the same fields and types', () => {
    const [standIn, companion] = Object.keys(SERVERS).map((name) => shapes[name]);

    assert.ok(companion.hello);
    assert.deepEqual(standIn, companion);
});
