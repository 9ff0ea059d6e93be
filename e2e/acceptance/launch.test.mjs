// What stands between launching the app and Role select: stored settings, and the ways in which connecting fails.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {until} from '../support/until.mjs';
import {assertAbsent, shareBrowser} from '../support/screens/operator.mjs';
import {standInFor} from '../support/screens/servers.mjs';

const {launchApp, join} = shareBrowser();

test('unreadable settings start afresh, and the language and the guide are asked for once', async () => {
    const app = await launchApp({settings: '{"language": "ko", "guideSe'});

    await app.page.getByRole('radio', {name: 'English'}).tap();

    for (const key of ['guide.next', 'guide.next', 'guide.next', 'common.done']) {
        await app.press(key);
    }

    await app.sees('connect.scanNote');
    await app.page.reload();
    await app.sees('connect.scanNote');
});

test('a damaged setting costs no other, a change lasts, and a failed save is shown', async (t) => {
    const standIn = await standInFor(t);
    const app = await join(standIn, 'director', {settings: {language: 'ko', joystickSensitivity: 'fast', lastPort: -1}});
    const sensitivity = app.slider('settings.joystickSensitivity');
    const readSensitivity = () => sensitivity.getAttribute('aria-valuetext');

    await app.open('settings.title');
    assert.equal(await readSensitivity(), '1×');
    await app.phone.tap(sensitivity, {x: 0.01});
    await until(async () => (await readSensitivity()) === '0.1×');

    // The companion knows the phone again, and gives it its role without asking.
    await app.page.reload();
    await app.field('connect.code').fill(standIn.token);
    await app.press('connect.connect');
    await app.open('settings.title');
    assert.equal(await readSensitivity(), '0.1×');

    await app.phone.set({storageFails: true});
    await app.phone.tap(sensitivity, {x: 0.99});
    await app.sees('settings.saveFailed');
});

test('a foreign code, an incompatible companion, a closed port and silence each get their own message', async (t) => {
    const [newer, closed, silent] = await Promise.all([{protocol: 2}, {}, {}].map((options) => standInFor(t, options)));
    const app = await launchApp();

    await app.useClock();
    await closed.stop();
    silent.intercept('hello', {drop: true});

    for (const [failure, qrText] of Object.entries({
        notOurs: 'WIFI:T:WPA;S:Studio;P:secret;;',
        incompatible: newer.pairingText,
        refused: closed.pairingText,
    })) {
        await app.phone.set({qrText});
        await app.sees(`connect.failures.${failure}.title`);
    }

    await app.phone.set({qrText: silent.pairingText});
    await until(() => silent.requests.length > 0);
    await app.page.clock.fastForward(8000);
    await app.sees('connect.failures.noAnswer.title');

    await app.press('common.tryAgain');
    await app.sees('roles.title');
    assert.equal(newer.requests.length, 1);
});

test('an address on another network, or on the internet, is named as the cause', async () => {
    const app = await launchApp({hardware: {network: {type: 'cellular', ipAddress: null, subnet: null}}});

    // A phone with no route to the address: its sockets fail inside the page, and nothing is sent.
    await app.page.evaluate(() => {
        window.dialled = new Set();
        window.WebSocket = class {
            constructor(url) {
                window.dialled.add(url);
                setTimeout(() => this.onclose?.({reason: ''}));
            }

            close() {}
        };
    });

    await app.phone.set({qrText: 'ws://203.0.113.7:8765/?token=K7M2Q9XA'});
    await app.sees('connect.failures.publicAddress.title');

    await app.phone.set({qrText: 'ws://192.168.1.20:8765/?token=K7M2Q9XA'});
    await app.sees('connect.failures.wrongNetwork.text', {host: '192.168.1.20'});
    assert.deepEqual(await app.page.evaluate(() => [...window.dialled]), ['ws://192.168.1.20:8765/']);
});

test('each wrongly typed field has its error beside it, and keeps its text', async () => {
    const app = await launchApp();

    await app.press('connect.connect');
    await app.sees('connect.entryErrors.hostMissing');
    await app.sees('connect.entryErrors.codeMissing');

    await app.field('connect.host').fill('192.168.1');
    await app.field('connect.port').fill('70000');
    await app.field('connect.code').fill('K7M2');
    await app.press('connect.connect');

    for (const error of ['hostInvalid', 'portInvalid', 'codeInvalid']) {
        await app.sees(`connect.entryErrors.${error}`);
    }

    await assertAbsent(app.text('connect.entryErrors.hostMissing'));
    assert.equal(await app.field('connect.host').inputValue(), '192.168.1');
});
