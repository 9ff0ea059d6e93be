import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {JSONRPCClient} from 'json-rpc-2.0';
import WebSocket from 'ws';
import {until} from './until.mjs';

const mergeById = (records = [], changed = []) => [...new Map([...records, ...changed].map((record) => [record.id, record])).values()];

/** An open socket that has not said hello. It mirrors `state`, and keeps every notification and picture. */
export const openClient = async ({host, port}, {acknowledge = true} = {}) => {
    const socket = new WebSocket(`ws://${host}:${port}/`);
    const rpc = new JSONRPCClient((message) => socket.send(JSON.stringify(message)));

    const client = {
        socket,
        state: {},
        notifications: [],
        pictures: [],
        closed: new Promise((resolve) => socket.once('close', resolve)),
        call: async (method, params = {}) => rpc.request(method, params),
        notify: (method, params = {}) => rpc.notify(method, params),
        received: (method) => client.notifications.filter((message) => message.method === method).map((message) => message.params),
        target: () => client.state.cameras.find((camera) => camera.isControlTarget),
        take: (id) => client.state.takes.find((take) => take.id === id),
        recordingsOf: (takeId) => client.state.recordings.filter((recording) => recording.takeId === takeId),
        sendPoses: (samples) => client.notify('pose', {cameraId: client.target().id, epoch: client.target().epoch, samples}),

        hello: async (params) => {
            client.greeting = await client.call('hello', {protocol: 1, appVersion: '0.1.0', ...params});
            client.state = client.greeting.state;
        },

        /** Stops the running take and resolves with it once its files and keys are done. */
        finishTake: async (params) => {
            const {take} = await client.call('rec.stop', params);

            return until(() => client.take(take.id).state === 'done' && client.take(take.id));
        },

        /** Releases the role first, so that the next test's phone can have it. */
        leave: async () => {
            await client.call('role.claim', {role: null});
            socket.close();
            await client.closed;
        },
    };

    const mirror = ({takes, recordings, replaceLists, ...sections}) => {
        const kept = replaceLists ? {} : client.state;

        client.state = {...client.state, ...sections, takes: mergeById(kept.takes, takes), recordings: mergeById(kept.recordings, recordings)};
    };

    socket.on('message', (data, isBinary) => {
        if (isBinary) {
            client.pictures.push({sequence: data.readUInt32LE(0), t: data.readDoubleLE(4), jpeg: data.subarray(12)});

            return acknowledge && client.notify('viewfinder.ack', {sequence: data.readUInt32LE(0)});
        }

        const message = JSON.parse(data);

        if (message.method === 'state') {
            mirror(message.params);
        }

        return message.method || message.id === null ? client.notifications.push(message) : rpc.receive(message);
    });
    socket.on('close', () => rpc.rejectAllPendingRequests('The socket closed'));
    await once(socket, 'open');
    socket.on('error', () => socket.terminate());

    return client;
};

/** A paired phone, holding `role` if that is given and free. A refused call rejects with `error.data.reason`. */
export const connectClient = async (companion, {role, deviceId = randomUUID(), ...options} = {}) => {
    const client = await openClient(companion, options);

    await client.hello({token: companion.token, deviceId, role});

    return Object.assign(client, {deviceId});
};
