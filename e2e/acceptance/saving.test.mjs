// From REC to Photos, and the takes afterwards.
import assert from 'node:assert/strict';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {until} from '../support/until.mjs';
import {probeVideo} from '../support/video.mjs';
import {shareDesk} from '../support/screens/desk.mjs';
import {assertAbsent, disabled, enabled, shareBrowser} from '../support/screens/operator.mjs';
import {standInFor} from '../support/screens/servers.mjs';

const FIRST_VIDEO = {fileName: 'set_Main_T001.mp4'};

const openDesk = shareDesk();
const {launchApp, join} = shareBrowser();

test('Play and Stop work during a take, which has a haptic at each end and goes to the folder picked on the computer', async () => {
    const desk = await openDesk();
    const app = await join(desk);
    const chosen = `${desk.folder} 촬영`;

    mkdirSync(chosen);
    await app.open('folder.title');
    await app.page.getByText(desk.folder, {exact: true}).waitFor();
    await app.press('folder.pick');
    await app.sees('folder.picking');
    await until(() => desk.call('choose_in_picker', chosen));
    await app.page.getByText(chosen).waitFor();
    await assertAbsent(app.text('folder.picking'));
    await app.backToShooting();

    await app.record(async () => {
        await app.press('transport.playScene');
        await until(async () => (await desk.frame()) > 5);
        await app.press('transport.stopScene');
        await app.button('transport.playScene').waitFor();

        const stoppedAt = await desk.frame();

        await app.rollsFor(2);
        assert.equal(await desk.frame(), stoppedAt);
    });

    assert.deepEqual(await app.savedPhotos(1), desk.videos(chosen));
    assert.deepEqual(desk.videos(), []);
    assert.deepEqual((await app.phone.read()).haptics, ['recStart', 'recStop']);
});

test('a transfer keeps the screen awake and fails in the background; Retry saves it once and leaves no copy', async () => {
    const desk = await openDesk();
    const app = await join(desk, 'director', {hardware: {downloadsHeld: true}});

    await app.record(async () => {
        await app.rollsFor(1);
        assert.equal((await app.phone.read()).isAwake, true);
    });
    await app.badgeSays(/Computer: Saved, Phone: [1-9]\d*%, Keep the app open$/);
    await app.press('menu.title');
    await disabled(app.button('link.disconnect'));
    await app.press('takes.title');
    await app.phone.waitFor(({isAwake, tempFiles}) => isAwake && tempFiles.length === 1);

    await app.phone.set({activity: 'background'});
    await app.phone.set({activity: 'active'});
    await app.sees('saves.errors.backgrounded');
    await app.phone.waitFor(({savedPhotos, tempFiles}) => savedPhotos.length + tempFiles.length === 0);

    await app.phone.set({downloadsHeld: false});
    await app.press('takes.retryNamed', FIRST_VIDEO);
    await app.page.getByText('Phone: Saved').waitFor();
    await assertAbsent(app.text('takes.retry'));
    await app.press('common.back');
    await app.press('link.disconnect');
    await app.sees('connect.scanNote');

    const {savedPhotos, downloads, tempFiles, isAwake} = await app.phone.read();

    assert.deepEqual({savedPhotos, downloads: downloads.length, tempFiles, isAwake}, {savedPhotos: desk.videos(), downloads: 2, tempFiles: [], isAwake: false});
});

test('a cut download never reaches Photos, and the badge shows how far its Retry has come', async (t) => {
    const standIn = await standInFor(t);
    standIn.intercept('download', {half: 'cut'});
    standIn.intercept('download', {half: 'stall'});

    const app = await join(standIn);

    await app.record(() => app.rollsFor(1));
    await app.open('takes.title');
    await app.sees('saves.errors.downloadFailed');
    await app.text('takes.retry').tap();
    await app.backToShooting();
    await app.badgeSays(/Computer: Saved, Phone: 50%/);
    assert.deepEqual((await app.phone.read()).savedPhotos, []);
});

test('a double tap on REC starts one take, and a double tap on STOP starts no other', async (t) => {
    const standIn = await standInFor(t);
    const app = await launchApp();
    const {clock, touchscreen} = app.page;

    // The worst case: the button has changed its meaning by the second tap, 200 ms after the first.
    const doubleTap = async (key, nextKey) => {
        await enabled(app.button(key));
        await app.pauseClock();
        await app.press(key);

        const {x, y, width, height} = await app.button(nextKey).boundingBox();

        await clock.runFor(200);
        await touchscreen.tap(x + width / 2, y + height / 2);
        await clock.resume();
        await enabled(app.button(nextKey));
    };

    await app.useClock();
    await app.connect(standIn);
    await app.chooseRole('director');
    await doubleTap('transport.rec', 'transport.stopTake');
    await doubleTap('transport.stopTake', 'transport.rec');
    await app.savedPhotos(1);

    assert.deepEqual(
        standIn.requests.map(({method}) => method).filter((method) => method.startsWith('rec.')),
        ['rec.start', 'rec.stop'],
    );
});

for (const [reason, deed, edit] of [
    ['cameraDeleted', 'deleting the camera', `bpy.data.objects.remove(bpy.data.objects['Main'])`],
    ['sceneChanged', 'switching scenes', `bpy.context.window_manager.windows[0].scene = bpy.context.scene.copy()`],
    ['fileOpened', 'opening another file', 'with in_window(): bpy.ops.wm.read_homefile(load_ui=False, use_empty=True)'],
]) {
    test(`${deed} at the desk ends a take with its video saved, and the phone says why`, async () => {
        const desk = await openDesk();
        const app = await join(desk);

        await app.startRecording();
        await app.rollsFor(1);
        await desk.evaluate(edit);
        await app.sees(`endReasons.${reason}`);

        // In another scene or file the take is no longer listed, and the badge is back at Ready.
        await app.badgeSays(/Computer: Saved|^Ready/);
        assert.ok(probeVideo(path.join(desk.folder, FIRST_VIDEO.fileName)).durationS > 0.9);
    });
}

test('STOP at the desk shows on the phone; next day it is listed, Retry saves it, and the numbering goes on', async () => {
    const desk = await openDesk();
    const today = await join(desk);

    await today.startRecording();
    await today.rollsFor(1);
    await desk.evaluate('bpy.ops.camera_remote.stop_take()');
    await today.sees('endReasons.stoppedAtDesk');
    await today.badgeSays(/Computer: Saved, Phone: Failed$/);
    await today.phone.close();

    await desk.comeBackNextDay();

    const app = await join(desk);

    await app.open('takes.title');
    await app.sees('endReasons.stoppedAtDesk');
    await app.sees('saves.errors.noPhone');
    await app.press('takes.retryNamed', FIRST_VIDEO);
    assert.deepEqual(await app.savedPhotos(1), desk.videos());

    await app.backToShooting();
    await app.record(() => app.rollsFor(1));
    await app.badgeSays(/^Take 2, .*Phone: Saved$/);
    assert.deepEqual(await desk.call('camera_names'), ['Main', 'set_Main_T001', 'set_Main_T002']);
    assert.deepEqual(await app.savedPhotos(2), desk.videos());
});
