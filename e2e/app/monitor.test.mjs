import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {test} from 'node:test';
import {until} from '../support/until.mjs';
import {metresApart, shareBlender} from './shoot.mjs';

// The camera stands 6 m from the factory cube's near face, with nothing else in view.
const blender = shareBlender({
    reset: `
        scene, camera = bpy.context.scene, bpy.data.objects["Camera"]
        scene.camera, scene.frame_start, scene.frame_end = camera, 1, 2000
        scene.frame_set(1)
        scene.render.resolution_x, scene.render.resolution_y = 1920, 1080
        bpy.data.objects["Cube"].location = (0, 0, 0)
        camera.location, camera.rotation_euler = (0, -7, 0), (math.pi / 2, 0, 0)
        camera.data.lens, camera.data.dof.aperture_fstop, camera.data.dof.focus_distance, camera.data.dof.use_dof = 50, 2.8, 10, False
    `,
});

const cameraWith = (expected) => blender.cameraWhere((camera) => Object.entries(expected).every(([name, value]) => Math.abs(camera[name] - value) < 0.005));

const controlsOf = ({page, app}) => ({
    picture: page.getByRole('img', {name: app.t('shooting.viewfinder')}),
    slider: (key) => page.getByRole('slider', {name: app.t(key), exact: true}),
    toggle: (key) => page.getByRole('switch', {name: app.t(key), exact: true}),
    setMark: (mark) => page.getByRole('button', {name: app.t('optics.setMark', {mark})}).tap(),
});

const newestTake = () => blender.evaluate('max(bpy.data.collections["Takes"].objects.keys())');

const keysOf = (name, dataPath) =>
    blender.evaluate(`
        scene, taken, values = bpy.context.scene, bpy.data.objects[${JSON.stringify(name)}], {}
        first, last = taken.animation_data.action.frame_range
        for frame in range(round(first), round(last) + 1):
            scene.frame_set(frame)
            values[frame] = taken.${dataPath}
        values
    `);

const saved = (phone) => phone.waitFor(({savedPhotos}) => savedPhotos.length === 1);

test('typed optics reach the scene camera, with depth of field on for the render', async (t) => {
    const {page, app} = await blender.direct(t);

    await app.setOptics({lensMm: '35mm', fStop: 'f/5,6', focusDistanceM: '250 cm'});
    assert.equal((await cameraWith({lensMm: 35, fStop: 5.6, focusDistanceM: 2.5})).useDof, true);

    await app.press('typed.open', {name: app.t('optics.focusDistanceM')});
    await page.getByRole('textbox').fill('far');
    await app.press('typed.set');
    await app.text('typed.notANumber', {min: '0.05 m'}).waitFor();
    assert.equal(await page.getByRole('textbox').inputValue(), 'far');
    assert.equal((await blender.camera()).focusDistanceM, 2.5);
});

test('a scale streams while it is dragged and clicks at its detents, and a prime is one tap', async (t) => {
    const crew = await blender.direct(t);
    const {phone, page, app} = crew;

    await app.openScale('optics.lensMm');

    const finger = await phone.press(controlsOf(crew).slider('optics.lensMm'));

    await finger.moveBy(120, 0);
    await blender.cameraWhere(({lensMm}) => lensMm > 85);
    await finger.release();
    assert.ok((await phone.read()).haptics.includes('detent'));

    await page.getByRole('button', {name: '24 mm', exact: true}).tap();
    await cameraWith({lensMm: 24});
});

test('a tap focuses on the subject, says when it leaves the sharp zone, and can follow it', async (t) => {
    const crew = await blender.direct(t);
    const {phone, app} = crew;
    const {picture, toggle} = controlsOf(crew);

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

test('a rack between two marks is keyed, eased, over its set time', async (t) => {
    const crew = await blender.direct(t, {settings: {rackSeconds: 1.5}});
    const {phone, app} = crew;
    const {setMark} = controlsOf(crew);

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
    await saved(phone);

    const distances = Object.values(await keysOf(await newestTake(), 'data.dof.focus_distance'));
    const moving = distances.filter((metres) => metres > 2 && metres < 10);

    assert.deepEqual([distances[0], distances.at(-1)], [2, 10]);
    assert.deepEqual(
        distances,
        distances.toSorted((a, b) => a - b),
    );
    assert.ok(moving.length > 0 && moving.length <= 1.5 * 24 + 1, `${moving.length} frames are between the marks`);
});

test('a take starts at the scrubbed frame after the countdown, runs the scene, and can be watched and used', async (t) => {
    const {phone, page, app} = await blender.direct(t, {settings: {countdown: true, playWithRec: true}});
    const frame = () => blender.evaluate('bpy.context.scene.frame_current');

    await app.start();
    await app.typeValue('shooting.frame', 40);
    await until(async () => (await frame()) === 40);
    await app.record(async () => {
        await phone.walk({right: 1});
        await until(async () => (await frame()) > 60);
    });
    await saved(phone);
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

test('a cancelled countdown records nothing', async (t) => {
    const {phone, page, app} = await blender.direct(t, {settings: {countdown: true}});

    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 5000);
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

test('the picture fills the screen at the scene’s aspect and turns the phone with it, and guides follow the frame', async (t) => {
    const crew = await blender.direct(t);
    const {page, app} = crew;
    const {picture, toggle} = controlsOf(crew);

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

test('a frozen Blender is shown as busy with its picture marked, and then catches up', async (t) => {
    const {phone, page, app} = await blender.direct(t);
    const {scratch} = blender.companion();

    await app.start();
    await phone.waitFor(({picturesShown}) => picturesShown > 0);

    const frozen = blender.evaluate(`
        import os, time
        while not os.path.exists(${JSON.stringify(`${scratch}/thaw`)}):
            time.sleep(0.02)
    `);

    await app.text('link.busy').waitFor();
    await phone.walk({up: 0.5});
    await app.text('readouts.stale').waitFor();
    writeFileSync(`${scratch}/thaw`, '');
    await frozen;
    await app.text('readouts.stale').waitFor({state: 'hidden'});
    await blender.cameraWhere(({position}) => Math.abs(position[2] - 0.5) < 0.001);
    await page.getByLabel(`${app.t('readouts.height')}: 0.50 m`).waitFor();
});
