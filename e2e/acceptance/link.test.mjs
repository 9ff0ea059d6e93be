// A connection that drops, stalls or is refused in mid-shoot.
import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {until} from '../support/until.mjs';
import {probeVideo} from '../support/video.mjs';
import {shareDesk} from '../support/screens/desk.mjs';
import {assertNear} from '../support/poses.mjs';
import {cameraReaches} from '../support/screens/measure.mjs';
import {disabled, enabled, shareBrowser} from '../support/screens/operator.mjs';
import {relayFor, standInFor} from '../support/screens/servers.mjs';

const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 8000];

const openDesk = shareDesk();
const {launchApp, join} = shareBrowser();

test('through a stall and a drop the take runs on, the controls are off, and role and framing come back', async (t) => {
    const desk = await openDesk();
    const wifi = await relayFor(t, desk);
    const app = await join(wifi);
    const held = [0, -5.5, 1.6];

    await app.start();
    await app.startRecording();

    wifi.stall();
    await app.phone.walk({forward: 0.5});
    await app.sees('link.busy');
    wifi.restore();
    await cameraReaches(desk, {position: held});

    wifi.cut();
    await app.page.getByText(/^Connection lost.* keeps recording on the computer/).waitFor();
    await Promise.all(
        [
            ...['transport.stopTake', 'transport.pause', 'transport.playScene', 'transport.reset'].map((key) => app.button(key)),
            app.valueButton('modes.title'),
            app.slider('optics.focusDistanceM'),
        ].map(disabled),
    );
    await app.phone.walk({right: 0.5});
    wifi.restore();

    await enabled(app.button('transport.stopTake'));
    assertNear((await desk.camera()).position, held);
    await app.phone.walk({forward: 0.5});
    await cameraReaches(desk, {position: [0, -5, 1.6]});

    const shownSeconds = await app.rollsFor(3);

    await app.stopRecording();

    const keys = await desk.keysOf('set_Main_T001');

    keys.forEach(({position: [x]}) => assertNear(x, 0));
    assertNear(keys.at(-1).position, [0, -5, 1.6]);
    assert.deepEqual(await app.savedPhotos(1), desk.videos());
    assert.ok(probeVideo(path.join(desk.folder, 'set_Main_T001.mp4')).durationS > shownSeconds - 0.1);
});

test('a phone whose claim comes second is told so, and can take another role', async (t) => {
    const desk = await openDesk();
    const wifi = await relayFor(t, desk);
    const late = await launchApp();

    await late.connect(wifi);
    await enabled(late.button('roles.names.camera'));
    wifi.stall();
    await late.press('roles.names.camera');
    await join(desk, 'camera');
    wifi.restore();

    await late.sees('refusals.roleTaken');
    await disabled(late.button('roles.names.camera'));
    await late.chooseRole('focus');
});

test('after five tries the app stops, and Try again brings the role back', async (t) => {
    const wifi = await relayFor(t, await standInFor(t));
    const app = await launchApp();
    const {clock} = app.page;

    await app.useClock();
    await app.connect(wifi);
    await app.chooseRole('camera');
    await app.pauseClock();
    wifi.cut();

    for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
        await app.sees('link.retrying', {attempt: index + 1});
        await clock.fastForward(delayMs);
    }

    await app.sees('link.gaveUp');
    await disabled(app.button('transport.rec'));

    await clock.resume();
    wifi.restore();
    await app.press('common.tryAgain');
    await app.startRecording();
});

test('a companion restarted in mid-take sends the phone to the scanner, and its new code leads back to the take', async () => {
    const desk = await openDesk();
    const app = await join(desk);

    await app.startRecording();
    await app.rollsFor(1);
    await desk.restartCompanion();
    await app.sees('endReasons.companionStopped');
    await app.press('common.dismiss');
    await app.sees('connect.failures.codeChanged.title');
    await app.phone.waitFor(({isScanning, isTracking}) => isScanning && !isTracking);

    await app.connect(desk);
    await app.chooseRole('director');
    await app.open('takes.title');
    await app.press('takes.retryNamed', {fileName: 'set_Main_T001.mp4'});
    assert.deepEqual(await app.savedPhotos(1), desk.videos());
});

test('a rejected message is shown, and never sent again', async (t) => {
    const standIn = await standInFor(t);
    const app = await join(standIn);
    const count = (wanted) => standIn.requests.filter(({method}) => method === wanted).length;

    standIn.intercept('play', {reject: {reason: 'wrongRole'}});
    await app.press('transport.playScene');
    await app.sees('refusals.wrongRole');

    standIn.cutLinks();
    await until(() => count('hello') === 2);
    await enabled(app.button('transport.playScene'));
    assert.equal(count('play'), 1);
});

test('an address typed as people type it connects, and is offered at the next launch without the code', async () => {
    const desk = await openDesk();
    const app = await launchApp({hardware: {camera: 'blocked'}});
    const code = `${desk.token.slice(0, 4)}-${desk.token.slice(4)}`.toLowerCase();

    await app.sees('connect.cameraDeniedNote');
    await app.press('common.openSettings');
    await app.phone.waitFor(({settingsOpened, isScanning}) => settingsOpened === 1 && !isScanning);

    await app.field('connect.host').fill(` http://１２７.０.０.１:${desk.port}/ `);
    await app.field('connect.code').fill('AAAA-AAAA');
    await app.press('connect.connect');
    await app.sees('connect.failures.badToken.title');
    await app.field('connect.code').fill(code);
    await app.press('connect.connect');
    await app.sees('roles.title');

    await app.page.reload();
    assert.deepEqual(await Promise.all(['host', 'port', 'code'].map((name) => app.field(`connect.${name}`).inputValue())), ['127.0.0.1', `${desk.port}`, '']);
    assert.doesNotMatch(await app.page.evaluate(() => JSON.stringify(localStorage)), new RegExp(`${desk.token}|${code}`));
});
