// A companion without Blender, for the app's tests. It can delay, drop or reject any message; contract.test.mjs keeps it true to the real one.
import {once} from 'node:events';
import {createServer} from 'node:http';
import {pipeline, Readable} from 'node:stream';
import {WebSocketServer} from 'ws';
import {createDesk, LIMITS, refusal} from './stand-in-desk.mjs';

const HOST = '127.0.0.1';
const CHUNK = Buffer.alloc(65536, 'mp4 ');
const LISTS = ['takes', 'recordings'];
const GREY_JPEG = Buffer.from(
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/wAALCAASACABAREA' +
        '/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/9oACAEBAAA/AIAAAA//2Q==',
    'base64',
);
const PICTURE = Buffer.concat([Buffer.from([1, 0, 0, 0]), Buffer.alloc(8), GREY_JPEG]);

const DEFAULTS = {
    port: 0,
    token: 'K7M2Q9XA',
    protocol: 1,
    companionVersion: '0.1.0',
    capabilities: ['reset', 'playback', 'autoSave', 'viewfinder', 'keyedTakes'],
    cameraNames: ['Camera'],
    recordingBytes: 1000000,
    finishesFiles: true,
};

export const OLD_COMPANION = {companionVersion: '0.0.1', capabilities: ['viewfinder']};

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const changesBetween = (before, after) =>
    Object.entries(after)
        .filter(([section, value]) => !isSame(before[section], value))
        .map(([section, value]) => [section, LISTS.includes(section) ? value.filter((record, index) => !isSame(before[section][index], record)) : value]);

function* fileOf(sizeBytes) {
    for (let left = sizeBytes; left > 0; left -= CHUNK.length) {
        yield CHUNK.subarray(0, left);
    }
}

/**
 * `intercept(method, fault)` spoils the next message of that method, or the next download for the method 'download':
 *
 *     {until: promise}            delays it
 *     {drop: true}                never answers it
 *     {reject: {reason, detail}}  refuses it
 *     {cut: 'before' | 'after'}   breaks the socket before it takes effect, or after that but before any answer
 *     {status}, {half: 'cut' | 'stall' | 'short'}  answers a download with that status, or with half of the file
 *
 * `requests` logs every message as `{method, params}`, and every download as `{method: 'download', params: {id}}`.
 */
export const startStandIn = async (overrides) => {
    const options = {...DEFAULTS, ...overrides};
    const desk = createDesk(options);
    const peers = new Map();
    const requests = [];
    const faults = [];
    let thawed = null;

    const receive = (method, params) => {
        const index = faults.findIndex((fault) => fault.method === method);

        requests.push({method, params});

        return index < 0 ? {} : faults.splice(index, 1)[0];
    };

    const send = (socket, message) => socket.send(JSON.stringify({jsonrpc: '2.0', ...message}));

    const stateFor = (phone) =>
        desk.stateFor(
            phone,
            [...peers.values()].map((peer) => peer.phone),
        );

    const push = () =>
        peers.forEach((peer, socket) => {
            const state = stateFor(peer.phone);
            const changes = changesBetween(peer.state, state);

            peer.state = state;

            if (changes.length > 0) {
                send(socket, {method: 'state', params: Object.fromEntries(changes)});
            }
        });

    const finishFiles = () => {
        desk.finishFiles();
        push();
    };

    const greet = (socket, {token, protocol, deviceId, role}) => {
        if (String(token).toUpperCase().replace(/[\s-]/g, '') !== options.token) {
            throw refusal('badToken');
        }

        if (protocol !== options.protocol) {
            throw refusal('incompatible');
        }

        [...peers].filter(([other, {phone}]) => other !== socket && phone === deviceId).forEach(([other]) => other.close());

        const peer = {phone: deviceId};

        peers.set(socket, peer);
        desk.greet(deviceId, role);
        peer.state = stateFor(deviceId);

        return {companionVersion: options.companionVersion, protocol, capabilities: options.capabilities, limits: LIMITS, state: peer.state};
    };

    const answer = (socket, {method, params}, {reject}) => {
        try {
            if (reject) {
                throw refusal(reject.reason, reject.detail);
            }

            if (method !== 'hello' && !peers.has(socket)) {
                throw refusal('badToken');
            }

            return {result: method === 'hello' ? greet(socket, params) : desk.answer(method, params, peers.get(socket).phone)};
        } catch ({message, data}) {
            return {error: {code: -32000, message, data}};
        }
    };

    const serveMessage = async (socket, {id, method, params = {}}) => {
        const fault = receive(method, params);

        await Promise.all([thawed, fault.until]);

        if (fault.cut) {
            socket.terminate();
        }

        if (fault.drop || fault.cut === 'before') {
            return;
        }

        const {result, error} = answer(socket, {method, params}, fault);

        push();

        if (id !== undefined) {
            send(socket, {id, result, error});
        } else if (error) {
            send(socket, {method: 'error', params: {method, ...error.data, message: error.message}});
        }

        if (method === 'viewfinder.start' && result) {
            socket.send(PICTURE);
        } else if (method === 'rec.stop' && options.finishesFiles) {
            finishFiles();
        }
    };

    const serveDownload = async (request, response) => {
        const id = decodeURIComponent(request.url.replace('/recordings/', ''));
        const fault = receive('download', {id});

        await Promise.all([thawed, fault.until]);

        const recording = desk.state.recordings.find((candidate) => candidate.id === id && candidate.macState === 'saved');
        const status = fault.status ?? (request.headers.authorization !== `Bearer ${options.token}` ? 401 : recording ? 200 : 404);

        if (status !== 200) {
            response.writeHead(status).end(`Error ${status}`);

            return;
        }

        const sentBytes = fault.half ? Math.floor(recording.sizeBytes / 2) : recording.sizeBytes;

        response.writeHead(200, {'Content-Type': 'video/mp4', 'Content-Length': fault.half === 'short' ? sentBytes : recording.sizeBytes});

        if (fault.half === 'cut' || fault.half === 'stall') {
            response.write(Buffer.alloc(sentBytes), () => fault.half === 'cut' && response.destroy());
        } else {
            pipeline(Readable.from(fileOf(sentBytes)), response, () => {});
        }
    };

    const server = createServer(serveDownload).listen(options.port, HOST);
    const sockets = new WebSocketServer({server});
    const cutLinks = () => sockets.clients.forEach((socket) => socket.terminate());

    sockets.on('connection', (socket) => {
        socket.on('message', (text) => serveMessage(socket, JSON.parse(text)));
        socket.on('error', () => socket.terminate());
        socket.on('close', () => {
            peers.delete(socket);
            push();
        });
    });

    await once(server, 'listening');

    const {port} = server.address();

    return {
        host: HOST,
        port,
        token: options.token,
        pairingText: `ws://${HOST}:${port}/?token=${options.token}`,
        requests,
        state: desk.state,
        finishFiles,
        cutLinks,

        intercept: (method, fault) => faults.push({method, ...fault}),

        // Changes the state as somebody at the desk would, and pushes what changed.
        change: (edit) => {
            edit(desk.state);
            push();
        },

        sendFrame: (frame) => peers.forEach((_, socket) => socket.send(frame)),

        // Answers nothing until the function that it returns is called.
        freeze: () => {
            let thaw;

            thawed = new Promise((resolve) => {
                thaw = resolve;
            });

            return thaw;
        },

        stop: async () => {
            cutLinks();
            server.closeAllConnections();
            await new Promise((resolve) => server.close(resolve));
        },
    };
};
