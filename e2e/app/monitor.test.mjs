import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {test} from 'node:test';
import {relayFor} from '../support/screens/servers.mjs';
import {until} from '../support/until.mjs';
import {metresApart, onFactoryScene} from './shoot.mjs';

// The camera stands 6 m from the factory cube's near face, with nothing else in view.
const blender = onFactoryScene(`
    bpy.context.scene.frame_end, camera = 2000, bpy.context.scene.camera
    camera.location, camera.rotation_euler = (0, -7, 0), (math.pi / 2, 0, 0)
`);

const cameraWith = (expected) => blender.cameraWhere((camera) => Object.entries(expected).every(([name, value]) => Math.abs(camera[name] - value) < 0.005));

const controlsOf = ({page, t}) => ({
    picture: page.getByRole('img', {name: t('shooting.viewfinder')}),
    toggle: (key) => page.getByRole('switch', {name: t(key), exact: true}),
    setMark: (mark) => page.getByRole('button', {name: t('optics.setMark', {mark})}).tap(),
});

const newestTake = () => blender.evaluate('max(bpy.data.collections["Takes"].objects.keys())');

test('typed optics reach the scene camera, with depth of field on for the render', async () => {
    const app = await blender.direct();
    const {page} = app;

    await app.setOptics({lensMm: '35mm', fStop: 'f/5,6', focusDistanceM: '250 cm'});
    assert.equal((await cameraWith({lensMm: 35, fStop: 5.6, focusDistanceM: 2.5})).useDof, true);

    await app.press('typed.open', {name: app.t('optics.focusDistanceM')});
    await page.getByRole('textbox').fill('far');
    await app.press('typed.set');
    await app.text('typed.notANumber', {min: '0.05 m'}).waitFor();
    assert.equal(await page.getByRole('textbox').inputValue(), 'far');
    assert.equal((await blender.camera()).focusDistanceM, 2.5);
});

test('a scale streams while it is dragged and clicks at its detents, and a prime is one tap', async () => {
    const app = await blender.direct();
    const {phone, page} = app;

    await app.openScale('optics.lensMm');

    const finger = await phone.press(app.slider('optics.lensMm'));

    await finger.moveBy(120, 0);
    await blender.cameraWhere(({lensMm}) => lensMm > 85);
    await finger.release();
    assert.ok((await phone.read()).haptics.includes('detent'));

    await page.getByRole('button', {name: '24 mm', exact: true}).tap();
    await cameraWith({lensMm: 24});
});

test('a tap focuses on the subject, says when it leaves the sharp zone, and can follow it', async () => {
    const app = await blender.direct();
    const {phone} = app;
    const {picture, toggle} = controlsOf(app);

    await phone.waitFor(({picturesShown}) => picturesShown > 0);
    await phone.tap(picture, {x: 0.8});
    await app.text('refusals.nothingThere').waitFor();

    await phone.tap(picture);
    await cameraWith({focusDistanceM: 6});
    await app.text('optics.subjectSharp', {name: 'Cube'}).waitFor();

    await blender.evaluate('bpy.data.objects["Cube"].location.y = 5');
    await app.text('optics.subjectSoft', {name: 'Cube'}).waitFor();

    await toggle('optics.followFocus').tap();
    await cameraWith({focusDistanceM: 11});
    await app.start();
    await phone.walk({forward: 1});
    await cameraWith({focusDistanceM: 10});
    await app.text('optics.subjectSharp', {name: 'Cube'}).waitFor();
});

test('Follow, switched on while a tap is still on its way, holds for that subject', async (context) => {
    const wifi = await relayFor(context, blender.desk);
    const app = await blender.direct({}, wifi);
    const {picture, toggle} = controlsOf(app);

    await app.phone.waitFor(({picturesShown}) => picturesShown > 0);
    wifi.stall();
    await app.phone.tap(picture);
    await toggle('optics.followFocus').tap();
    wifi.restore();
    await cameraWith({focusDistanceM: 6});
    await blender.evaluate('bpy.data.objects["Cube"].location.y = 5');
    await cameraWith({focusDistanceM: 11});
});

test('a rack between two marks is keyed, eased, over its set time', async () => {
    const app = await blender.direct({settings: {rackSeconds: 1.5}});
    const {phone} = app;
    const {setMark} = controlsOf(app);

    await setMark('B');
    await app.setOptics({focusDistanceM: 2});
    await cameraWith({focusDistanceM: 2});
    await setMark('A');
    await app.record(async () => {
        await app.press('optics.rackFocusTo', {mark: 'B'});
        await cameraWith({focusDistanceM: 10});
        await app.text('optics.rackTo', {mark: 'A'}).waitFor();
        await phone.walk({seconds: 0.2});
    });
    await app.savedPhotos(1);

    const distances = (await blender.desk.keysOf(await newestTake())).map(({focusDistanceM}) => focusDistanceM);
    const moving = distances.filter((metres) => metres > 2 && metres < 10);

    assert.deepEqual([distances[0], distances.at(-1)], [2, 10]);
    assert.deepEqual(
        distances,
        distances.toSorted((a, b) => a - b),
    );
    assert.ok(moving.length > 0 && moving.length <= 1.5 * 24 + 1, `${moving.length} frames are between the marks`);
});

test('a take starts at the scrubbed frame after the countdown, runs the scene, and can be watched and used', async () => {
    const app = await blender.direct({settings: {countdown: true, playWithRec: true}});
    const {phone, page} = app;
    const frame = () => blender.evaluate('bpy.context.scene.frame_current');

    await app.start();
    await app.typeValue('shooting.frame', 40);
    await until(async () => (await frame()) === 40);
    await app.record(async () => {
        await phone.walk({right: 1});
        await until(async () => (await frame()) > 60);
    });
    await app.savedPhotos(1);
    assert.deepEqual((await phone.read()).haptics, ['detent', 'detent', 'detent', 'recStart', 'recStop']);

    const name = await newestTake();
    const live = await blender.camera();

    await app.open('takes.title');
    await page
        .getByRole('button', {name: app.t('takes.watch')})
        .first()
        .tap();
    await app.button('prompts.backToLive').waitFor();
    await app.button('prompts.backToLive').waitFor({state: 'hidden'});
    assert.ok(metresApart(await blender.camera(), live) < 0.001);

    await app.open('takes.title');
    await page
        .getByRole('button', {name: app.t('takes.use')})
        .first()
        .tap();
    await app.text('takes.inUse').waitFor();
    assert.deepEqual(await blender.evaluate('[bpy.context.scene.camera.name, bpy.context.scene.frame_start]'), [name, 40]);
});

test('a cancelled countdown records nothing', async () => {
    const app = await blender.launchApp({settings: {countdown: true}});
    const {phone, page} = app;

    await app.useClock();
    await app.connect(blender.desk);
    await app.chooseRole('director');
    await app.pauseClock();
    await app.press('transport.rec');
    await page.getByRole('timer').waitFor();
    await page.clock.runFor(600);
    await app.press('common.cancel');
    await page.clock.runFor(4000);
    await page.clock.resume();
    await app.setOptics({lensMm: 70});
    await cameraWith({lensMm: 70});
    assert.equal(await app.button('transport.rec').count(), 1);
    assert.ok(!(await phone.read()).haptics.includes('recStart'));
});

test('the picture fills the screen at the scene’s aspect and turns the phone with it, and guides follow the frame', async () => {
    const app = await blender.direct();
    const {page} = app;
    const {picture, toggle} = controlsOf(app);

    const fills = (aspect) =>
        until(async () => {
            const {width, height} = await picture.boundingBox();
            const screen = page.viewportSize();

            return Math.abs(width / height - aspect) < 0.01 && aspect > 1 === screen.width > screen.height && Math.min(width, height) > 389;
        });

    await fills(16 / 9);
    await app.press('tools.guides');
    await toggle('settings.guideThirds').tap();
    await app.press('common.done');
    await blender.evaluate('bpy.context.scene.render.resolution_x, bpy.context.scene.render.resolution_y = 1080, 1920');
    await fills(9 / 16);

    const thirds = await page
        .getByTestId('guideThirds')
        .first()
        .evaluate((path) => path.getBBox().height);

    assert.ok(Math.abs(thirds - (await picture.boundingBox()).height) < 1);
});

test('a frozen Blender is shown as busy with its picture marked, and then catches up', async () => {
    const app = await blender.direct();
    const {phone, page} = app;
    const thaw = `${blender.desk.folder}.thaw`;

    await app.start();
    await phone.waitFor(({picturesShown}) => picturesShown > 0);

    const frozen = blender.evaluate(`
        import os, time
        while not os.path.exists(${JSON.stringify(thaw)}):
            time.sleep(0.02)
    `);

    await app.text('link.busy').waitFor();
    await phone.walk({up: 0.5});
    await app.text('readouts.stale').waitFor();
    writeFileSync(thaw, '');
    await frozen;
    await app.text('readouts.stale').waitFor({state: 'hidden'});
    await blender.cameraWhere(({position}) => Math.abs(position[2] - 0.5) < 0.001);
    await page.getByLabel(`${app.t('readouts.height')}: 0.50 m`).waitFor();
});
