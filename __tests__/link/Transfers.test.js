import {advance, launchApp, openSet, openStandIn, until} from './support/Bench';
import {phone, setActivity} from './support/FakePhone';

const TWO_CAMERAS = {cameraNames: ['Wide', 'Close']};
const SIZE_BYTES = 1000000;

const shoot = async ({recorder}) => {
    await recorder.start();
    await recorder.stop();
};

const results = (standIn) => standIn.state.recordings.map(({phoneState, errorText}) => (errorText ? `${phoneState}: ${errorText}` : phoneState));

// Waits until the queue is empty and the companion has heard all that it said.
const settle = async ({link, transfers}) => {
    await until(() => !transfers.isSaving.get());
    await link.call('ping');
};

const retry = async (set) => {
    await set.transfers.retry(set.standIn.state.recordings[0].id);
    await settle(set);
};

const isHalfWay = () => [...phone.files.values()].includes(SIZE_BYTES / 2);

const expectFailureThenRetry = async (set, errorText) => {
    await settle(set);
    expect(results(set.standIn)).toEqual([`failed: ${errorText}`]);
    expect(set.standIn.state.takes[1].state).toBe('done');
    expect([phone.photos, phone.files.size, phone.awakeHolds]).toEqual([[], 0, 0]);
    expect(JSON.stringify([set.heard('change'), set.standIn.sent('recording.report')])).not.toContain(set.standIn.token);

    phone.answerPhotos = () => 'saved';
    await retry(set);
    expect(results(set.standIn)).toEqual(['saved']);
    expect(phone.photos).toMatchObject([{sizeBytes: SIZE_BYTES}]);
};

test('saves each finished file in turn, with the screen awake, and leaves no copy', async () => {
    const set = await openSet({...TWO_CAMERAS, finishesFiles: false});
    const {standIn, transfers, link, heard} = set;

    await shoot(set);
    await link.call('ping');
    expect([transfers.isSaving.get(), phone.awakeHolds, standIn.sent('download')]).toEqual([true, 1, []]);

    standIn.finishFiles();
    await settle(set);

    expect(phone.photos).toEqual(standIn.state.recordings.map(({fileName}) => ({fileName, sizeBytes: SIZE_BYTES})));
    expect(heard('change').map(({phoneState}) => phoneState)).toEqual(['transferring', 'saved', 'transferring', 'saved']);
    expect(standIn.state.takes[1].state).toBe('done');
    expect([phone.mostFiles, phone.files.size, phone.awakeHolds]).toEqual([1, 0, 0]);
});

test('progress rises to 1 in at most a hundred steps', async () => {
    const set = await openSet({recordingBytes: 50000000});

    await shoot(set);
    await settle(set);

    const steps = set.heard('progress').map(({phoneProgress}) => phoneProgress);

    expect(steps).toEqual([...new Set(steps)].sort((a, b) => a - b));
    expect(steps.at(-1)).toBe(1);
    expect(steps.length).toBeGreaterThan(10);
    expect(steps.length).toBeLessThanOrEqual(100);
});

test('copies left by a crash are cleared at launch', () => {
    phone.files.set('/cache/old.mp4', 5);
    launchApp();

    expect(phone.files.size).toBe(0);
});

describe('what never reaches Photos, until Retry', () => {
    test.each([
        ['a cut download', {half: 'cut'}, 'downloadFailed'],
        ['a short download', {half: 'short'}, 'downloadFailed'],
        ['a 401', {status: 401}, 'downloadFailed'],
        ['a 404', {status: 404}, 'fileMissing'],
    ])('%s', async (_, fault, errorText) => {
        const set = await openSet();

        set.standIn.intercept('download', fault);
        await shoot(set);

        await expectFailureThenRetry(set, errorText);
    });

    test('a download that stalls for 20 s', async () => {
        const set = await openSet();

        set.standIn.intercept('download', {half: 'stall'});
        await shoot(set);
        await until(isHalfWay);

        for (let seconds = 0; seconds < 20; seconds += 1) {
            expect(set.transfers.isSaving.get()).toBe(true);
            await advance(1000);
            await set.link.call('ping');
        }

        await expectFailureThenRetry(set, 'downloadFailed');
    });

    test('a download that meets the background, though not one that meets a prompt', async () => {
        const set = await openSet();

        set.standIn.intercept('download', {half: 'stall'});
        await shoot(set);
        await until(isHalfWay);
        setActivity('inactive');
        await set.link.call('ping');
        expect(results(set.standIn)).toEqual(['transferring']);
        setActivity('background');
        setActivity('active');

        await expectFailureThenRetry(set, 'backgrounded');
    });

    test.each([
        ['denied', 'photosDenied'],
        ['failed', 'photosFailed'],
    ])('a file that Photos has %s', async (answer, errorText) => {
        const set = await openSet();

        phone.answerPhotos = () => answer;
        await shoot(set);

        await expectFailureThenRetry(set, errorText);
    });
});

test('Retry opens Settings when the system will not ask again, and nothing is downloaded in vain', async () => {
    const set = await openSet();

    phone.isPhotosBlocked = true;
    await shoot(set);
    await settle(set);
    expect(phone.settingsOpened).toBe(0);
    await retry(set);
    expect([phone.settingsOpened, set.standIn.sent('download')]).toEqual([1, []]);

    phone.isPhotosBlocked = false;
    await expectFailureThenRetry(set, 'photosDenied');
});

test('the background during the save itself fails nothing, and the next file waits for the app', async () => {
    const set = await openSet(TWO_CAMERAS);

    phone.answerPhotos = () => {
        setActivity('background');

        return 'saved';
    };

    await shoot(set);
    await until(() => results(set.standIn)[0] === 'saved');
    await set.link.call('ping');
    expect(results(set.standIn)).toEqual(['saved', 'pending']);

    setActivity('active');
    await settle(set);
    expect(results(set.standIn)).toEqual(['saved', 'saved']);
});

test.each([
    [4294967296, 'failed: fileMissing', 1],
    [4294967297, 'tooLarge', 0],
    [5000000000, 'tooLarge', 0],
])('a file of %d bytes ends as %s after %d requests', async (recordingBytes, result, requests) => {
    const set = await openSet({recordingBytes});

    set.standIn.intercept('download', {status: 404});
    await shoot(set);
    await settle(set);

    expect(results(set.standIn)).toEqual([result]);
    expect(set.standIn.sent('download')).toHaveLength(requests);
    expect(set.standIn.state.takes[1].state).toBe('done');
});

test('a file that the computer could not write does not hold up the others', async () => {
    const set = await openSet({...TWO_CAMERAS, finishesFiles: false});

    await shoot(set);
    set.standIn.change(({recordings}) => Object.assign(recordings[0], {macState: 'failed', errorText: 'encoderFailed'}));
    set.standIn.finishFiles();
    await settle(set);

    expect(results(set.standIn)).toEqual(['failed: encoderFailed', 'saved']);
    expect(set.standIn.sent('download')).toHaveLength(1);
});

test('the queue empties when Blender opens another file', async () => {
    const set = await openSet({finishesFiles: false});

    await shoot(set);
    set.standIn.sendFrame(JSON.stringify({jsonrpc: '2.0', method: 'state', params: {takes: [], recordings: [], replaceLists: true}}));
    await settle(set);

    expect([phone.awakeHolds, set.standIn.sent('download')]).toEqual([0, []]);
});

describe('no duplicates', () => {
    const loseTheReportOfASave = async (set) => {
        set.standIn.intercept('recording.report', {});
        set.standIn.intercept('recording.report', {cut: 'before'});
        await shoot(set);
        await until(() => set.isIn('lost'));
        set.standIn.change(({recordings}) => Object.assign(recordings[0], {phoneState: 'failed', errorText: 'phoneLeft'}));
    };

    const expectSavedOnce = (standIn) => {
        expect(results(standIn)).toEqual(['saved']);
        expect([phone.photos.length, standIn.sent('download').length]).toEqual([1, 1]);
    };

    test('from Retry tapped during a transfer or after it', async () => {
        const set = await openSet();

        await shoot(set);
        await Promise.all([retry(set), retry(set)]);
        await retry(set);

        expectSavedOnce(set.standIn);
    });

    test('when the report of a save was lost with the link', async () => {
        const set = await openSet();

        await loseTheReportOfASave(set);
        await set.transfers.retry(set.standIn.state.recordings[0].id);
        expect(set.heard('change').at(-1)).toMatchObject({phoneState: 'saved', errorText: null});
        await set.reconnect();
        await settle(set);

        expectSavedOnce(set.standIn);
    });

    test('nor when the app was closed before it could tell', async () => {
        const set = await openSet();

        await loseTheReportOfASave(set);
        set.link.disconnect();

        const next = {...launchApp(), standIn: set.standIn};

        await next.join(set.standIn);
        await retry(next);

        expectSavedOnce(set.standIn);
        expect([...phone.stored.values()]).toEqual(['[]']);
    });

    test('nor when the phone gave up its role during the save', async () => {
        const set = await openSet();

        phone.answerPhotos = () => set.link.call('role.claim', {role: null}).then(() => 'saved');
        await shoot(set);
        await settle(set);
        expect(results(set.standIn)).toEqual(['failed: phoneLeft']);
        await set.link.call('role.claim', {role: 'camera'});
        await settle(set);

        expectSavedOnce(set.standIn);
    });

    test('when another phone is saving the recording', async () => {
        const set = await openSet();

        set.standIn.intercept('recording.report', {reject: {reason: 'busy', detail: 'otherPhone'}});
        await shoot(set);
        await settle(set);

        expect([set.standIn.sent('recording.report').length, set.standIn.sent('download').length]).toEqual([1, 0]);
        expect(set.heard('change').at(-1).phoneState).toBe('pending');
    });
});

describe('with the link down', () => {
    test('the queue waits, and goes on when it is back', async () => {
        const set = await openSet(TWO_CAMERAS);

        set.standIn.intercept('recording.report', {cut: 'before'});
        await shoot(set);
        await set.reconnect();
        await settle(set);

        expect(results(set.standIn)).toEqual(['saved', 'saved']);
        expect(phone.photos).toHaveLength(2);
    });

    test('the queue fails once the retries have run out, and the companion hears of it later', async () => {
        const set = await openSet({finishesFiles: false});

        await shoot(set);
        set.standIn.cutLinks();
        await set.exhaustRetries(set.standIn);
        expect(set.heard('change')).toMatchObject([{phoneState: 'failed', errorText: 'downloadFailed'}]);
        expect(phone.awakeHolds).toBe(0);

        set.standIn.finishFiles();
        await set.join(set.standIn);
        await expectFailureThenRetry(set, 'downloadFailed');
    });

    test('that late news does not undo a save that another phone made meanwhile', async () => {
        const set = await openSet({finishesFiles: false});

        await shoot(set);
        set.standIn.cutLinks();
        await set.exhaustRetries(set.standIn);
        set.standIn.change(({recordings}) => Object.assign(recordings[0], {macState: 'saved', phoneState: 'saved'}));
        await set.join(set.standIn);
        await settle(set);

        expect(set.standIn.sent('recording.report')).toEqual([]);
    });
});

test('an app that was closed while saving finishes the job when it is back', async () => {
    const standIn = await openStandIn();
    const earlier = launchApp();

    await earlier.join(standIn);
    await earlier.link.call('rec.start');
    await earlier.link.call('rec.stop', {autoSave: true});
    earlier.link.disconnect();

    const app = launchApp();

    await app.connect(standIn);
    await settle(app);

    expect(results(standIn)).toEqual(['saved']);
});

test('a damaged stored list does not stop a save', async () => {
    phone.stored.set('unreportedSaves', '{"torn');

    const set = await openSet();

    await shoot(set);
    await settle(set);

    expect(results(set.standIn)).toEqual(['saved']);
});
