import {once} from 'node:events';
import {createServer} from 'node:net';
import {advance, advanceAfterFailures, afterTest, launchApp, openStandIn, sockets, until} from './support/Bench';
import {phone, setActivity} from './support/FakePhone';

const reasonOf = (connecting) => connecting.then(() => 'connected').catch(({reason}) => reason);

// Accepts connections and never says a word.
const openMuteServer = async () => {
    const connections = [];
    const server = createServer((connection) => connections.push(connection.on('error', () => {}))).listen(0, '127.0.0.1');

    await once(server, 'listening');
    afterTest(() => {
        connections.forEach((connection) => connection.destroy());
        server.close();
    });

    return {host: '127.0.0.1', port: server.address().port, token: 'K7M2Q9XA', connections};
};

// Sends each made-up host to a port on this machine. A host without one gets a socket that the test drives, and nothing is sent.
const route = (ports = {}) => {
    const RealSocket = global.WebSocket;
    const unrouted = [];

    global.WebSocket = function (url) {
        const port = ports[new URL(url).hostname];

        return port ? new RealSocket(`ws://127.0.0.1:${port}/`) : unrouted[unrouted.push({url, close: jest.fn(), send: jest.fn()}) - 1];
    };

    return unrouted;
};

const LAN = {host: '192.168.1.20', port: 8765, token: 'K7M2Q9XA'};

test('says hello, and gives the whole state before it reports being connected', async () => {
    const standIn = await openStandIn();
    const app = launchApp();
    const hello = await app.connect(standIn);

    expect(standIn.sent('hello')).toEqual([{token: standIn.token, protocol: 1, appVersion: '0.1.0', deviceId: 'phone-a'}]);
    expect(app.log.slice(0, 4)).toMatchObject([
        {event: 'status', payload: {state: 'connecting'}},
        {event: 'hello', payload: hello},
        {event: 'state', payload: {...hello.state, replaceLists: true}},
        {event: 'status', payload: {state: 'connected', host: '127.0.0.1', port: standIn.port, isBusy: false}},
    ]);
});

test.each([
    ['badToken', 'idle', {token: 'AAAAAAAA'}],
    ['incompatible', 'incompatible', {protocol: 2}],
    ['incompatible', 'incompatible', {capabilities: null}],
])('fails with %s after one hello', async (reason, state, options) => {
    const standIn = await openStandIn(options);
    const app = launchApp();

    expect(await reasonOf(app.connect(standIn, {token: 'K7M2Q9XA', hosts: ['127.0.0.1', 'localhost']}))).toBe(reason);
    expect(app.link.getStatus()).toMatchObject({state, reason});
    expect(standIn.sent('hello')).toHaveLength(1);
});

test('passes on that wrong codes are being limited', async () => {
    const standIn = await openStandIn();

    standIn.intercept('hello', {reject: {reason: 'rateLimited'}});

    expect(await reasonOf(launchApp().connect(standIn))).toBe('rateLimited');
});

test('a closed port is refused, without waiting for the timeout', async () => {
    const standIn = await openStandIn();

    await standIn.stop();

    const reason = reasonOf(launchApp().connect(standIn));

    await advanceAfterFailures(500);

    expect(await reason).toBe('refused');
});

test('a server that accepts and never answers times out at 8 s', async () => {
    const server = await openMuteServer();
    const app = launchApp();
    const reason = reasonOf(app.connect(server));

    await until(() => server.connections.length === 1);
    await advance(7999);
    expect(app.isIn('connecting')).toBe(true);
    await advance(1);

    expect(await reason).toBe('noAnswer');
});

test('so does a socket that ignores hello', async () => {
    const standIn = await openStandIn();

    standIn.intercept('hello', {drop: true});

    const reason = reasonOf(launchApp().connect(standIn));

    await until(() => standIn.sent('hello').length === 1);
    await advance(8000);

    expect(await reason).toBe('noAnswer');
    await until(() => sockets[0].readyState === sockets[0].CLOSED);
});

describe('explaining a failure', () => {
    const HOME = {type: 'wifi', ipAddress: '192.168.1.30', subnet: '255.255.255.0'};
    const ELSEWHERE = {...HOME, ipAddress: '10.0.0.7'};
    const UNKNOWN = {type: 'wifi', ipAddress: null, subnet: null};
    const CELLULAR = {...UNKNOWN, type: 'cellular'};
    const IOS_REFUSED = 'The operation couldn’t be completed. Connection refused';
    const ANDROID_FAILED = 'Failed to connect to /192.168.1.20:8765';

    test.each([
        ['silence on another network', 'wrongNetwork', ELSEWHERE, null],
        ['silence on mobile data', 'wrongNetwork', CELLULAR, null],
        ['silence on an unknown network', 'wrongNetwork', UNKNOWN, null],
        ['silence on the same network', 'noAnswer', HOME, null],
        ['no route on the same network', 'noAnswer', HOME, 'Host unreachable'],
        ['a refusal through the phone’s own hotspot', 'refused', CELLULAR, IOS_REFUSED],
        ['Android’s failure on the same network', 'refused', HOME, ANDROID_FAILED],
        ['Android’s failure with Wi-Fi off', 'wrongNetwork', {...UNKNOWN, type: 'none'}, ANDROID_FAILED],
    ])('%s is %s', async (_, expected, network, closeText) => {
        const unrouted = route();
        const reason = reasonOf(launchApp().connect(LAN));

        phone.network = network;

        for (let ms = 0; ms < 8000; ms += 500) {
            if (closeText) {
                unrouted.at(-1).onclose?.({reason: closeText});
            }

            await advance(500);
        }

        expect(await reason).toBe(expected);
    });

    test('what the phone thinks of its network never blocks an attempt', async () => {
        const standIn = await openStandIn();

        route({[LAN.host]: standIn.port});
        phone.network = {type: 'none', ipAddress: null, subnet: null};

        expect(await reasonOf(launchApp().connect(LAN))).toBe('connected');
    });
});

test('outlasts the local network prompt, however long the user reads it', async () => {
    const standIn = await openStandIn();
    const ports = {};
    const unrouted = route(ports);
    const reason = reasonOf(launchApp().connect(LAN));

    setActivity('inactive');

    for (let ms = 0; ms < 20000; ms += 500) {
        unrouted.at(-1).onclose({reason: ''});
        await advance(500);
    }

    unrouted.at(-1).onclose({reason: 'No route to host'});
    ports[LAN.host] = standIn.port;
    setActivity('active');
    await advance(500);

    expect(await reason).toBe('connected');
});

describe('with several hosts', () => {
    const hosts = ['10.8.0.2', '172.17.0.1', '192.168.1.20'];

    test('reaches the one that answers, and tries it first after a drop', async () => {
        const [standIn, mute] = [await openStandIn(), await openMuteServer()];
        const unrouted = route({'172.17.0.1': mute.port, '192.168.1.20': standIn.port});
        const app = launchApp();
        const connecting = app.connect(LAN, {hosts});

        await advance(600);
        await connecting;
        expect(app.link.getStatus().host).toBe('192.168.1.20');
        expect(unrouted[0].close).toHaveBeenCalled();

        standIn.cutLinks();
        await app.reconnect();
        expect(unrouted).toHaveLength(1);
    });

    test('greets one companion once, though two of its addresses open', async () => {
        const standIn = await openStandIn();
        const thaw = standIn.freeze();

        route({'10.8.0.2': standIn.port, '172.17.0.1': standIn.port});

        const connecting = launchApp().connect(LAN, {hosts});

        await advance(600);
        await until(() => sockets.every((socket) => socket.readyState === socket.OPEN));
        thaw();
        await connecting;
        await until(() => sockets.some((socket) => socket.readyState === socket.CLOSED));

        expect(standIn.sent('hello')).toHaveLength(1);
    });

    test('goes past a host that ignores hello and one with another code', async () => {
        const [deaf, stranger, standIn] = [await openStandIn(), await openStandIn({token: 'AAAAAAAA'}), await openStandIn()];
        const ports = {'10.8.0.2': deaf.port, '172.17.0.1': stranger.port, '192.168.1.20': standIn.port};

        route(ports);
        deaf.freeze();

        const reason = reasonOf(launchApp().connect(LAN, {hosts}));

        await until(() => deaf.sent('hello').length === 1);
        await advance(300);
        await until(() => sockets[1].readyState === sockets[1].OPEN);
        await advance(1700);

        expect(await reason).toBe('connected');
        expect(stranger.sent('hello')).toHaveLength(1);
    });

    test('puts an IPv6 address in brackets', () => {
        const unrouted = route();

        reasonOf(launchApp().connect(LAN, {hosts: ['fd00::5']}));

        expect(unrouted[0].url).toBe('ws://[fd00::5]:8765/');
    });
});

test('cancelling closes a socket that opens afterwards, as Android’s can', async () => {
    const unrouted = route();
    const app = launchApp();
    const reason = reasonOf(app.connect(LAN));

    app.link.disconnect();
    unrouted[0].onopen();

    expect(await reason).toBe('cancelled');
    expect(unrouted[0].close).toHaveBeenCalledTimes(2);
    expect(unrouted[0].send).not.toHaveBeenCalled();
    expect(app.isIn('idle')).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
});

test('a second connect cancels the first', async () => {
    const standIn = await openStandIn();
    const app = launchApp();

    expect(await Promise.all([reasonOf(app.connect(standIn)), reasonOf(app.connect(standIn))])).toEqual(['cancelled', 'connected']);
    expect(app.isIn('connected')).toBe(true);
});
