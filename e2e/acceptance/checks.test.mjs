// The product's twelve acceptance checks, through the app's screens and against real Blender.
import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {dataPath, needsData} from '../support/data.mjs';
import {OLD_COMPANION} from '../support/stand-in.mjs';
import {operate} from '../support/steps.mjs';
import {until} from '../support/until.mjs';
import {probeVideo} from '../support/video.mjs';
import {CAMERA_START, shareDesk, SMALL_SET} from '../support/screens/desk.mjs';
import {assertNear, distance} from '../support/poses.mjs';
import {cameraReaches} from '../support/screens/measure.mjs';
import {assertAbsent, disabled, enabled, shareBrowser} from '../support/screens/operator.mjs';
import {standInFor} from '../support/screens/servers.mjs';

const HANGUL = /[가-힣]/;

const openDesk = shareDesk();
const {launchApp, join} = shareBrowser();

test('1. Fresh install: the guide is in Korean, and Help switches to English', async () => {
    const english = await launchApp({settings: null});
    const korean = operate(english.phone, 'ko');

    await english.page.getByRole('radio').filter({hasText: 'KR'}).tap();

    for (const name of ['install', 'wifi', 'scan', 'shoot']) {
        const title = korean.t(`guide.${name}.title`);

        await english.page.getByRole('heading', {name: title}).waitFor();

        for (const line of [title, ...korean.t(`guide.${name}.steps`, {returnObjects: true})]) {
            assert.match(await english.page.getByText(line, {exact: true}).innerText(), HANGUL);
        }

        await korean.press(name === 'shoot' ? 'common.done' : 'guide.next');
    }

    await korean.text('connect.scanNote').waitFor();
    await korean.press('help.title');
    await korean.press('language.title');
    await english.page.getByRole('radio', {name: 'English'}).tap();
    await english.press('help.reopenGuide');
    await english.sees('guide.install.title');
    assert.doesNotMatch(await english.page.locator('body').innerText(), HANGUL);
});

test('2. Connect by QR: scanning the companion’s code leads to Role select', async () => {
    const desk = await openDesk();
    const app = await launchApp({hardware: {camera: 'unasked'}});

    await app.phone.waitFor(({isScanning}) => isScanning);
    await app.phone.set({qrText: desk.qrText});
    await app.sees('roles.title');

    for (const role of ['director', 'camera', 'focus']) {
        await enabled(app.button(`roles.names.${role}`));
    }

    const {prompts, isScanning} = await app.phone.read();

    assert.deepEqual({prompts, isScanning}, {prompts: ['camera'], isScanning: false});

    await app.press('help.title');

    const version = await desk.evaluate('import camera_remote; camera_remote.VERSION');

    assert.equal(await app.text('help.companionVersion').locator('../..').innerText(), `Companion\n${version}`);
});

test('3. Role lock: while one phone is Camera, another can be Focus but not Director', async () => {
    const desk = await openDesk();

    await join(desk, 'camera');

    const second = await launchApp();

    await second.connect(desk);
    await disabled(second.button('roles.names.director'));
    await disabled(second.button('roles.names.camera'));
    await second.chooseRole('focus');
    await enabled(second.slider('optics.focusDistanceM'));
});

test('4. Focus permissions: no movement controls, and the slider pulls the scene camera’s focus', async () => {
    const desk = await openDesk();
    const app = await join(desk, 'focus');
    const slider = app.slider('optics.focusDistanceM');
    const before = await desk.camera();

    await enabled(slider);
    await assertAbsent(
        app.valueButton('modes.title'),
        ...['transport.pause', 'transport.resume', 'transport.rec', 'transport.playScene', 'transport.reset'].map((key) => app.button(key)),
        ...['travel', 'turn', 'height'].map((stick) => app.slider(`sticks.${stick}`)),
    );

    await app.phone.drag(slider, -120, 0);

    await until(async () => {
        const {focusDistanceM} = await desk.camera();

        return focusDistanceM < before.focusDistanceM - 1 && distance(focusDistanceM, parseFloat(await slider.getAttribute('aria-valuetext'))) < 0.01;
    });
    assertNear((await desk.camera()).position, before.position);
    assert.equal((await app.phone.read()).isTracking, false);
});

test('5. DOP pause: a 2 m walk while paused is left out, and the camera goes on without a jump', async () => {
    const desk = await openDesk();
    const app = await join(desk);
    const held = [0, -5.5, 1.6];

    await app.start();
    await app.record(async () => {
        await app.phone.walk({forward: 0.5});
        await cameraReaches(desk, {position: held});
        await app.press('transport.pause');
        await app.sees('prompts.paused');
        await app.phone.walk({right: 2});
        assertNear((await desk.camera()).position, held);

        await app.press('transport.resume');
        await app.button('transport.pause').waitFor();
        await app.phone.walk({forward: 0.5});
        await cameraReaches(desk, {position: [0, -5, 1.6]});
    });

    const positions = (await desk.keysOf('set_Main_T001')).map(({position}) => position);

    positions.slice(1).forEach(([x, y, z], index) => {
        assertNear([x, z], [0, 1.6]);
        assert.ok(y >= positions[index][1] - 0.001 && y <= -4.999, `Key ${index + 1} leaves the walk`);
    });
});

test('6. Robot run: 2 s linear and 3 s easing in arrive at pose 3 after 5 s', async () => {
    const desk = await openDesk();
    const app = await join(desk);
    const poses = [CAMERA_START, [0.8, -6, 1.6], [0.8, -5.2, 1.6]];

    const capture = async (number) => {
        await cameraReaches(desk, {position: poses[number - 1]});
        await app.press('robot.capture');
        await app.sees('robot.captured', {name: `Pose ${number}`});
    };

    await app.start();
    await app.chooseMode('robot');
    await capture(1);
    await app.phone.walk({right: 0.8});
    await capture(2);
    await app.phone.walk({forward: 0.8});
    await capture(3);

    await app.press('tools.poses');
    await app.button('robot.durationTo', {name: 'Pose 2: 2 s'}).waitFor();
    await app.typeIntoRow('3', 'robot.durationTo', {name: 'Pose 3'});
    await app.page.getByRole('radiogroup', {name: 'Curve to Pose 3'}).getByRole('radio', {name: 'Ease in', exact: true}).tap();
    await app.press('common.back');

    await app.record(async () => {
        await app.press('robot.run');
        await app.button('robot.stop').waitFor();
        await app.button('robot.run').waitFor();
    });

    // The take opens on pose 3, where the last capture left the camera, and Run cuts to pose 1.
    const keys = await desk.keysOf('set_Main_T001');
    const run = keys.filter(({position}) => distance(position, poses[2]) > 0.001);
    const positionAt = (seconds) => run.find((key) => key.seconds - run[0].seconds >= seconds - 0.001).position;

    assertNear(run.at(-1).seconds - run[0].seconds, 5, 0.15);
    assertNear(positionAt(0), poses[0], 0.03);
    assertNear(positionAt(1), [0.4, -6, 1.6], 0.03);
    assertNear(positionAt(2), poses[1], 0.03);
    assertNear(positionAt(3.5), [0.8, -5.8, 1.6], 0.03);
    assertNear((await desk.camera()).position, poses[2]);
});

const followGround = async (desk, meshName) => {
    const app = await join(desk);

    await app.chooseMode('terrain');
    await app.typeIntoRow('1.5', 'terrain.height');
    await app.page.getByRole('radio', {name: meshName, exact: true}).tap();
    await app.page.getByRole('radio', {name: meshName, checked: true}).waitFor();
    await app.press('common.back');
    await app.press('transport.resume');

    return app;
};

test('7. Terrain follow: the camera stays 1.5 m above a slope', async () => {
    const desk = await openDesk(`
        add_camera('Main')
        add_ramp('Slope', (-8, -1), (92, 39))
    `);
    const app = await followGround(desk, 'Slope');

    await app.record(() => app.push('travel', {y: 1}, async () => (await desk.camera()).position[1] > -4.5));

    const positions = (await desk.keysOf('set_Main_T001')).map(({position}) => position);

    assert.ok(positions.at(-1)[1] - positions[0][1] > 1.4);
    positions.forEach(([, y, z]) => assertNear(z, -1 + 0.4 * (y + 8) + 1.5));
});

test('7. Terrain follow, on a real terrain of a million faces', needsData, async () => {
    const aboveTheHills = `
        bpy.context.scene.camera = None
        add_camera('Main')
        bpy.context.scene.camera.location.z = 6
    `;
    const desk = await openDesk(aboveTheHills, dataPath('scenes/mesh_terrain/mesh_terrain.blend'));
    const meshName = await desk.evaluate(`next(item.name for item in bpy.context.scene.objects if item.type == 'MESH' and item.modifiers)`);
    const app = await followGround(desk, meshName);

    await enabled(app.slider('sticks.travel'));

    const visited = [(await desk.camera()).position];

    await app.push('travel', {y: 1}, async () => {
        visited.push((await desk.camera()).position);

        return visited.at(-1)[1] > -4;
    });

    const surfaces = await desk.evaluate(`[surface_at('${meshName}', x, y) for x, y, _ in ${JSON.stringify(visited)}]`);

    assert.ok(Math.max(...surfaces) - Math.min(...surfaces) > 0.02, 'The path is flat, and proves nothing');
    visited.forEach(([, , z], index) => assertNear(z, surfaces[index] + 1.5));
});

test('8. Two-camera recording: two MP4 files on the computer, saved to Photos in turn', async () => {
    const desk = await openDesk(`${SMALL_SET}
    add_camera('Wide')
    bpy.data.cameras['Wide'].lens = 18`);
    const app = await join(desk);

    await app.open('cameras.title');
    await app.checkbox('cameras.recordNamed', {name: 'Wide'}).tap();
    await until(async () => (await app.page.getByRole('checkbox', {checked: true}).count()) === 2);
    await app.backToShooting();
    await app.record(() => app.rollsFor(10));
    await app.badgeSays(/Computer: Saved, Phone: Saved$/);

    const videos = desk.videos();
    const {savedPhotos, downloads} = await app.phone.read();
    const [main, wide] = videos.map(({fileName}) => probeVideo(path.join(desk.folder, fileName)));

    assert.deepEqual(
        videos.map(({fileName}) => fileName),
        ['set_Main_T001.mp4', 'set_Wide_T001.mp4'],
    );
    assert.notEqual(videos[0].sha256, videos[1].sha256);
    assert.deepEqual([main.codec, main.hasAudio], ['h264', false]);
    assert.ok(main.durationS > 9.9);
    assert.deepEqual(wide, main);

    assert.deepEqual(new Set(savedPhotos), new Set(videos));
    assert.equal(downloads.length, 2);
    assert.ok(downloads[0].endedAt <= downloads[1].startedAt);
});

test('9. Denied Photos access: the computer keeps the video, and Retry saves it once access is granted', async () => {
    const desk = await openDesk();
    const app = await join(desk, 'director', {hardware: {photos: 'denied'}});

    await app.record(async () => {
        await app.rollsFor(1);
        assert.deepEqual((await app.phone.read()).prompts, []);
    });
    await app.badgeSays(/Computer: Saved, Phone: Failed$/);
    await app.open('takes.title');
    await app.page.getByText('Photos access needed').waitFor();
    assert.deepEqual((await app.phone.read()).savedPhotos, []);

    await app.phone.set({photos: 'unasked'});
    await app.press('takes.retryNamed', {fileName: 'set_Main_T001.mp4'});
    await app.page.getByText('Phone: Saved').waitFor();

    assert.deepEqual(await app.savedPhotos(1), desk.videos());
    assert.deepEqual((await app.phone.read()).prompts, ['photos', 'photos']);
});

test('10. Size limit: a 5 GB recording is too large, and is never requested', async (t) => {
    const standIn = await standInFor(t, {recordingBytes: 5 * 2 ** 30});
    const app = await join(standIn);

    await app.record(() => app.rollsFor(1));
    await app.badgeSays(/Computer: Saved, Phone: Too large$/);
    await app.open('takes.title');
    await app.sees('saves.tooLargeNote');

    await assertAbsent(app.text('takes.retry'));
    assert.equal(standIn.state.recordings[0].phoneState, 'tooLarge');
    assert.ok(standIn.requests.every(({method}) => method !== 'download'));
    assert.deepEqual((await app.phone.read()).downloads, []);
});

test('11. Reset locked: not until the save is done, then back to the start frame with all takes kept', async () => {
    const desk = await openDesk(`${SMALL_SET}
    bpy.context.scene.frame_end = 10000`);
    const app = await join(desk);
    const reset = app.button('transport.reset');

    await app.start();
    await app.record(() => app.rollsFor(1));
    await app.savedPhotos(1);
    await app.typeValue('shooting.frame', 40);
    await until(async () => (await desk.frame()) === 40);

    await app.phone.set({downloadsHeld: true});
    await app.record(async () => {
        await disabled(reset);
        await app.press('transport.playScene');
        await app.phone.walk({forward: 0.5});
        await until(async () => (await desk.frame()) > 50);
    });
    await app.badgeSays(/Computer: Saved, Phone: \d+%/);
    await disabled(reset);

    await app.phone.set({downloadsHeld: false});
    await enabled(reset);
    await app.press('transport.reset');
    await app.sees('prompts.paused');

    assert.equal(await desk.frame(), 40);
    assertNear((await desk.camera()).position, CAMERA_START);
    assert.deepEqual(await desk.call('camera_names'), ['Main', 'set_Main_T001', 'set_Main_T002']);
    assert.deepEqual(desk.videos(), await app.savedPhotos(2));

    await app.open('takes.title');
    assert.deepEqual(await app.page.getByRole('heading', {name: /^Take \d/}).allInnerTexts(), ['Take 2', 'Take 1']);
});

test('12. Old companion: no Reset, Play/Stop or saving to Photos, and a note to update', async (t) => {
    const standIn = await standInFor(t, OLD_COMPANION);
    const app = await join(standIn);

    await app.badgeSays(/Update companion/);
    await assertAbsent(app.button('transport.reset'), app.button('transport.playScene'), app.button('transport.stopScene'));

    await app.record(() => app.rollsFor(1));
    await app.badgeSays(/Computer: Saved, Update companion$/);
    await app.open('takes.title');
    await app.sees('update.text');

    await assertAbsent(app.page.getByText(/^Phone: /), app.text('takes.retry'));
    assert.deepEqual((await app.phone.read()).downloads, []);
});
