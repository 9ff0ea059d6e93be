import {createViewfinder} from '../../src/shoot/Viewfinder';
import {createMemoryLink, wait, withFakeTimers} from './MemoryLink';

let link;
let viewfinder;
let show;
let detach;

const deliver = (sequence, t = 0) => {
    link.emit('picture', {sequence, t, jpeg: `jpeg ${sequence}`});

    return wait();
};

const decodeSlowly = () => show.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));

const acks = () => link.sent('viewfinder.ack').map(({sequence}) => sequence);

const moveAndSee = async (sequence, delayMs) => {
    const t = performance.now();

    viewfinder.expectPicture(t);
    await wait(delayMs);
    await deliver(sequence, t);
};

withFakeTimers();

beforeEach(async () => {
    link = createMemoryLink();
    viewfinder = createViewfinder(link);
    show = jest.fn(async () => {});
    detach = viewfinder.attach({show, maxWidth: 640.4});
    link.connect();
    await wait(1000);
});

describe('the stream', () => {
    test('runs while a screen is attached, and starts again after a reconnect', async () => {
        link.drop();
        link.connect();
        detach();
        await deliver(1);

        expect(link.methods()).toEqual(['viewfinder.start', 'viewfinder.start', 'viewfinder.stop']);
        expect(link.sent('viewfinder.start')[0]).toEqual({maxWidth: 640});
        expect(show).not.toHaveBeenCalled();
    });

    test.each([{role: null}, {hello: {capabilities: []}}])('is not asked for with %j', (state) => {
        link.drop();
        link.connect(state);

        expect(link.sent('viewfinder.start')).toHaveLength(1);
    });

    test('stays with a new screen when the old one leaves late', () => {
        viewfinder.attach({show, maxWidth: 320});
        detach();

        expect(link.methods()).toEqual(['viewfinder.start', 'viewfinder.start']);
    });

    test('says why it was refused', async () => {
        await link.refuse('viewfinder.start', {reason: 'failed', detail: 'no3dView'});

        expect(viewfinder.refusal.get().detail).toBe('no3dView');
    });

    test('decodes one picture at a time, skips to the newest, and acknowledges what is on screen', async () => {
        decodeSlowly();
        await Promise.all([deliver(1), deliver(2), deliver(3)]);
        expect([acks(), viewfinder.hasPicture.get()]).toEqual([[], false]);

        await wait(100);
        expect(viewfinder.shownSequence()).toBe(1);

        await wait(100);
        expect(show.mock.calls).toEqual([['jpeg 1'], ['jpeg 3']]);
        expect([acks(), viewfinder.hasPicture.get()]).toEqual([[1, 3], true]);
    });

    test('survives a picture that cannot be decoded', async () => {
        await deliver(1);
        show.mockRejectedValueOnce(new Error('damaged'));
        await deliver(2);
        expect(viewfinder.shownSequence()).toBe(1);

        await deliver(3);
        expect(acks()).toEqual([1, 2, 3]);
    });

    test("never acknowledges an old connection's picture on the new one", async () => {
        decodeSlowly();
        await deliver(500);
        link.drop();
        link.connect();
        await deliver(1);
        await wait(200);

        expect(acks()).toEqual([1]);
    });
});

describe('the picture is stale', () => {
    beforeEach(() => deliver(1));

    test('never while nothing changes', async () => {
        await wait(60000);

        expect(viewfinder.isStale.get()).toBe(false);
    });

    test('when a move brings no picture, until one comes', async () => {
        for (let sent = 0; sent < 30; sent++) {
            viewfinder.expectPicture(performance.now());
            await wait(33);
        }

        expect(viewfinder.isStale.get()).toBe(true);

        await deliver(2);
        expect(viewfinder.isStale.get()).toBe(false);
    });

    test.each([{state: 'lost'}, {state: 'connected', isBusy: true}])('while the link is %j', async (status) => {
        link.emit('status', status);
        await wait(1000);
        expect(viewfinder.isStale.get()).toBe(true);

        link.emit('status', {state: 'connected', isBusy: false});
        expect(viewfinder.isStale.get()).toBe(false);
    });

    test('in a heavy scene only when its steady pace breaks', async () => {
        const listener = jest.fn();

        await moveAndSee(2, 1500);
        viewfinder.isStale.subscribe(listener);

        for (let sequence = 3; sequence < 10; sequence++) {
            await moveAndSee(sequence, 1200 + 400 * (sequence % 3));
        }

        expect(listener).not.toHaveBeenCalled();

        await moveAndSee(10, 6000);
        expect(listener.mock.calls).toEqual([[true], [false]]);
    });
});

describe('the delay', () => {
    test('runs from a move to its picture, and changes at most twice a second', async () => {
        const listener = jest.fn();

        viewfinder.delayMs.subscribe(listener);

        for (let sequence = 1; sequence <= 100; sequence++) {
            await moveAndSee(sequence, sequence % 2 ? 40 : 60);
            link.emit('roundTrip', 5);
        }

        expect(listener.mock.calls.length).toBeLessThanOrEqual(10);
        expect(Math.abs(viewfinder.delayMs.get() - 50)).toBeLessThan(4);
    });

    test('is not fooled by playback pictures that carry an old pose', async () => {
        await moveAndSee(1, 40);

        const restingT = performance.now();

        await wait(30000);
        await deliver(2, restingT);

        expect(viewfinder.delayMs.get()).toBe(40);
    });

    test('is the round trip while nothing moves, and unknown without a link', () => {
        link.emit('roundTrip', 7.6);
        expect(viewfinder.delayMs.get()).toBe(8);

        link.drop();
        expect(viewfinder.delayMs.get()).toBeNull();
    });
});
