import fc from 'fast-check';
import {advance, launchApp, openSet, openStandIn, sockets, until} from './support/Bench';
import {phone} from './support/FakePhone';

const notification = (method, params) => JSON.stringify({jsonrpc: '2.0', method, params});

describe('messages', () => {
    test('a call gives its result, after the state that it caused', async () => {
        const {link, heard} = await openSet();

        expect(await link.call('scene.seek', {frame: 42})).toEqual({});
        expect(heard('state').at(-1).scene.frame).toBe(42);
    });

    test('a refused call gives the reason and is never sent again', async () => {
        const {standIn, link, reconnect} = await openSet();

        await expect(link.call('lens', {lensMm: 1})).rejects.toMatchObject({name: 'LinkError', reason: 'invalid', detail: 'outOfRange'});
        standIn.cutLinks();
        await reconnect();
        await link.call('ping');

        expect(standIn.sent('lens')).toHaveLength(1);
    });

    test('a refused notification comes back as a refusal', async () => {
        const {link, heard} = await openSet();

        await link.call('role.claim', {role: 'focus'});
        link.notify('pose', {samples: []});
        await link.call('ping');

        expect(heard('refusal')).toMatchObject([{method: 'pose', reason: 'wrongRole'}]);
    });

    test('a call that is swallowed ends, though pings are answered', async () => {
        const {standIn, link, isIn} = await openSet();

        standIn.intercept('play', {drop: true});

        const reason = link.call('play').catch((error) => error.reason);

        for (let seconds = 0; seconds < 30; seconds += 1) {
            await advance(1000);
            await link.call('ping');
        }

        expect(await reason).toBe('noAnswer');
        expect(isIn('connected')).toBe(true);
    });

    test('pictures and streams reach their listeners', async () => {
        const {standIn, link, heard} = await openSet();
        const frame = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0xff, 0xd8, 0xff, 0xd9]);

        frame.writeUInt32LE(4000000000, 0);
        frame.writeDoubleLE(1234.5, 4);
        [frame, notification('optics', {lensMm: 85}), notification('readout', {frame: 7})].forEach(standIn.sendFrame);
        await link.call('ping');

        expect(heard('picture')).toMatchObject([{sequence: 4000000000, t: 1234.5}]);
        expect([...new Uint8Array(heard('picture')[0].jpeg)]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
        expect([heard('optics'), heard('readout')]).toEqual([[{lensMm: 85}], [{frame: 7}]]);
    });

    test('a push on the heels of hello is not overwritten by it', async () => {
        const standIn = await openStandIn();
        const app = launchApp();
        const connecting = app.connect(standIn);

        sockets[0].once('message', () => sockets[0].emit('message', Buffer.from(notification('state', {badge: 'offMesh'})), false));
        await connecting;

        expect(app.heard('state').map(({badge}) => badge)).toEqual([null, 'offMesh']);
    });

    test('garbage costs nothing', async () => {
        const {standIn, link, log, isIn} = await openSet();
        const odd = ['', 'null', '[null]', '{"id":99,"result":1}', '{"id":null,"error":5}', notification('state', null), notification('status', {})];
        const random = fc.sample(fc.oneof(fc.string(), fc.json(), fc.uint8Array({maxLength: 12})), {seed: 1, numRuns: 500});

        log.length = 0;
        [...odd, ...random].forEach(standIn.sendFrame);
        await link.call('ping');

        expect(log.filter(({event}) => event !== 'roundTrip')).toEqual([]);
        expect(isIn('connected')).toBe(true);
    });

    test('a listener that throws costs only that message', async () => {
        const {standIn, link, heard} = await openSet();

        standIn.sendFrame(notification('state', {takes: 5}));
        await link.call('scene.seek', {frame: 9});

        expect(phone.crashReports.splice(0)).toHaveLength(1);
        expect(heard('state').at(-1).scene.frame).toBe(9);
    });
});

describe('the heartbeat', () => {
    test('pings each second and measures the round trip', async () => {
        const {standIn, link, heard} = await openSet();
        const thaw = standIn.freeze();

        await advance(2040);
        thaw();
        await link.call('folder.get');

        expect(heard('roundTrip')).toEqual([0, 1040, 40]);
    });

    test('a Blender frozen for 10 s is busy after 2 s, and then simply back', async () => {
        const {standIn, link} = await openSet();

        await advance(999);

        const thaw = standIn.freeze();

        await advance(2000);
        expect(link.getStatus().isBusy).toBe(false);
        await advance(1);
        expect(link.getStatus()).toMatchObject({state: 'connected', isBusy: true});
        await advance(8000);
        thaw();
        await until(() => !link.getStatus().isBusy);

        expect(sockets).toHaveLength(1);
    });

    test('a half-open socket is lost after 15 s, and its calls end', async () => {
        const {standIn, link, isIn} = await openSet();

        await advance(999);
        standIn.freeze();

        const reason = link.call('play').catch((error) => error.reason);

        await advance(15000);
        expect(isIn('connected')).toBe(true);
        await advance(1);

        expect(link.getStatus()).toMatchObject({state: 'lost', attempt: 1, isBusy: false});
        expect(await reason).toBe('linkLost');
    });

    test('a minute that the phone spent suspended is not silence', async () => {
        const {link} = await openSet();

        jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 60000);
        jest.setSystemTime(Date.now() + 60000);
        await advance(1000);

        expect(link.getStatus()).toMatchObject({state: 'connected', isBusy: false});
    });
});

describe('after a drop', () => {
    test('nothing is sent or kept for later', async () => {
        const {standIn, link, isIn, reconnect} = await openSet();

        standIn.cutLinks();
        await until(() => isIn('lost'));
        link.notify('lens', {lensMm: 35});
        await expect(link.call('play')).rejects.toMatchObject({reason: 'linkLost'});
        await reconnect();
        await link.call('ping');

        expect([...standIn.sent('lens'), ...standIn.sent('play')]).toEqual([]);
    });

    test('the link asks for the role that it last held', async () => {
        const {standIn, link, heard, reconnect} = await openSet();

        await link.call('role.claim', {role: 'focus'});
        standIn.cutLinks();
        await reconnect();

        expect(standIn.sent('hello')[1]).toMatchObject({deviceId: 'phone-a', role: 'focus'});
        expect(heard('state').at(-1)).toMatchObject({replaceLists: true, roles: {mine: 'focus'}});
    });

    test('it tries after 1, 2, 4, 8 and 8 s, gives up, and starts again on request', async () => {
        const {standIn, link, isIn} = await openSet();

        await standIn.stop();

        for (const [index, delayMs] of [1000, 2000, 4000, 8000, 8000].entries()) {
            await until(() => link.getStatus().attempt === index + 1);
            await advance(delayMs - 1);
            expect(sockets).toHaveLength(index + 1);
            await advance(1);
            expect(sockets).toHaveLength(index + 2);
        }

        await until(() => link.getStatus().gaveUp);
        await advance(60000);
        expect(link.getStatus()).toMatchObject({state: 'lost', attempt: 5, reason: 'refused'});
        expect(sockets).toHaveLength(6);

        await openStandIn({port: standIn.port});
        link.retry();
        link.retry();
        await advance(0);
        await until(() => isIn('connected'));
        expect(sockets).toHaveLength(7);
    });

    test('an attempt that gets no answer gives way to the next', async () => {
        const {standIn, link, isIn} = await openSet();

        standIn.intercept('hello', {drop: true});
        standIn.cutLinks();
        await until(() => isIn('lost'));
        await advance(1000);
        await until(() => standIn.sent('hello').length === 2);
        await advance(8000);
        expect(link.getStatus().attempt).toBe(2);
        await advance(2000);

        await until(() => isIn('connected'));
    });

    test.each([
        ['badToken', 'lost'],
        ['incompatible', 'incompatible'],
    ])('%s ends the retries', async (reason, state) => {
        const {standIn, link, isIn} = await openSet();

        standIn.intercept('hello', {reject: {reason}});
        standIn.cutLinks();
        await until(() => isIn('lost'));
        await advance(1000);
        await until(() => link.getStatus().gaveUp);
        await advance(60000);

        expect(link.getStatus()).toMatchObject({state, reason, attempt: 1});
        expect(sockets).toHaveLength(2);
    });

    test('disconnecting ends them too', async () => {
        const {standIn, link, isIn} = await openSet();

        standIn.cutLinks();
        await until(() => isIn('lost'));
        link.disconnect();
        await advance(60000);

        expect(isIn('idle')).toBe(true);
        expect(sockets).toHaveLength(1);
    });
});
