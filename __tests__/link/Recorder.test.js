import {OLD_COMPANION} from '../../e2e/support/stand-in.mjs';
import {advance, launchApp, openSet, until} from './support/Bench';
import {phone} from './support/FakePhone';

const takesOf = (standIn) => standIn.state.takes.filter(({index}) => index > 0);

const expectOneSavedTake = async (standIn) => {
    await until(() => takesOf(standIn)[0].state === 'done');

    expect(takesOf(standIn)).toHaveLength(1);
    expect(phone.photos).toHaveLength(1);
};

test('REC and STOP carry the time of the tap, and the take reaches Photos', async () => {
    const {standIn, recorder} = await openSet();
    const t = performance.now();
    const take = await recorder.start({play: true});

    await advance(700);

    expect(await recorder.stop()).toMatchObject({id: take.id, state: 'saving'});
    expect(standIn.sent('rec.start')).toEqual([{id: take.id, t, play: true}]);
    expect(standIn.sent('rec.stop')).toEqual([{takeId: take.id, t: t + 700, autoSave: true}]);
    await expectOneSavedTake(standIn);
});

test('double taps send one REC and one STOP, whether or not the first was answered', async () => {
    const {standIn, recorder} = await openSet();
    const taps = [...(await Promise.all([recorder.start(), recorder.start()])), await recorder.start()];

    taps.push(...(await Promise.all([recorder.stop(), recorder.stop(), recorder.start()])), await recorder.stop());

    expect(new Set(taps.map(({id}) => id)).size).toBe(1);
    expect([standIn.sent('rec.start').length, standIn.sent('rec.stop').length]).toEqual([1, 1]);
    await expectOneSavedTake(standIn);
});

test('STOP before REC was answered stops that take', async () => {
    const {standIn, recorder} = await openSet();

    await Promise.all([recorder.start(), recorder.stop()]);

    await expectOneSavedTake(standIn);
});

test('the next REC is a new take, also while the last one saves', async () => {
    const {standIn, recorder} = await openSet({finishesFiles: false});

    await recorder.start();
    await recorder.stop();
    await recorder.start();

    expect(takesOf(standIn).map(({state}) => state)).toEqual(['saving', 'recording']);
});

test('a refused REC is not repeated, and does not block the next', async () => {
    const {standIn, recorder} = await openSet();

    standIn.intercept('rec.start', {reject: {reason: 'failed', detail: 'diskFull'}});
    await expect(recorder.start()).rejects.toMatchObject({reason: 'failed', detail: 'diskFull'});
    expect(standIn.sent('rec.start')).toHaveLength(1);

    expect(await recorder.start()).toMatchObject({index: 1});
});

test('a refused STOP is not repeated', async () => {
    const {standIn, link, recorder} = await openSet();

    await recorder.start();
    standIn.intercept('rec.stop', {reject: {reason: 'wrongRole'}});
    await expect(recorder.stop()).rejects.toMatchObject({reason: 'wrongRole'});
    await link.call('play');
    await link.call('ping');

    expect(standIn.sent('rec.stop')).toHaveLength(1);
});

describe.each(['before', 'after'])('a link cut %s the companion acts', (cut) => {
    test('on REC gives one take', async () => {
        const {standIn, recorder, reconnect} = await openSet();

        standIn.intercept('rec.start', {cut});

        const starting = recorder.start();

        await reconnect();

        expect(takesOf(standIn).length).toBeLessThanOrEqual(1);
        expect([(await starting).id]).toEqual(takesOf(standIn).map(({id}) => id));
    });

    test('on STOP, twice over, keeps its time and saves once', async () => {
        const {standIn, recorder, reconnect, isIn} = await openSet();
        const {id} = await recorder.start();
        const t = performance.now();

        standIn.intercept('rec.stop', {cut});
        standIn.intercept('rec.stop', {cut});

        const stopping = recorder.stop();

        await until(() => isIn('lost'));
        await advance(1000);
        await until(() => standIn.sent('rec.stop').length === 2);
        await reconnect();
        await stopping;

        expect(standIn.sent('rec.stop')).toEqual(Array(3).fill({takeId: id, t, autoSave: true}));
        await expectOneSavedTake(standIn);
    });
});

test('STOP while the link is down arrives when it is back', async () => {
    const {standIn, recorder, reconnect, isIn} = await openSet();

    await recorder.start();
    standIn.cutLinks();
    await until(() => isIn('lost'));

    const t = performance.now();
    const stopping = recorder.stop();

    await reconnect();
    await stopping;

    expect(standIn.sent('rec.stop')).toMatchObject([{t}]);
    await expectOneSavedTake(standIn);
});

describe('when the retries run out', () => {
    const tapIntoAnOutage = async ({standIn, exhaustRetries}, method, tap) => {
        standIn.intercept(method, {cut: 'before'});

        const reason = tap().catch((error) => error.reason);

        await exhaustRetries(standIn);
        expect(await reason).toBe('linkLost');
    };

    test('REC fails, and never starts later by itself', async () => {
        const set = await openSet();

        await tapIntoAnOutage(set, 'rec.start', set.recorder.start);
        await set.join(set.standIn);

        expect(takesOf(set.standIn)).toEqual([]);
    });

    test.each([
        ['trying again', ({link}) => Promise.all([link.retry(), advance(0)])],
        ['pairing again', ({join, standIn}) => join(standIn)],
    ])('STOP is still delivered after %s', async (_, comeBack) => {
        const set = await openSet();

        await set.recorder.start();

        const t = performance.now();

        await tapIntoAnOutage(set, 'rec.stop', set.recorder.stop);
        await comeBack(set);

        await expectOneSavedTake(set.standIn);
        expect(set.standIn.sent('rec.stop')).toMatchObject([{t}, {t}]);
    });
});

test('stops a take that began before this phone connected', async () => {
    const {standIn, link, recorder} = await openSet();
    const {id} = await recorder.start();
    const latecomer = launchApp('phone-b');

    await link.call('role.claim', {role: null});
    await latecomer.join(standIn, 'camera');

    expect(await latecomer.recorder.stop()).toMatchObject({id});
    await expectOneSavedTake(standIn);
});

test('an old companion is not asked to wait for this phone', async () => {
    const {standIn, link, recorder, transfers} = await openSet(OLD_COMPANION);

    await recorder.start();
    await recorder.stop();
    await link.call('ping');

    expect(standIn.sent('rec.stop')[0]).not.toHaveProperty('autoSave');
    expect(transfers.isSaving.get()).toBe(false);
    expect(standIn.sent('download')).toEqual([]);
});
