// The crew, the modes other than DOP, and the scene's cameras.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {until} from '../support/until.mjs';
import {CAMERA_START, shareDesk, SMALL_SET} from '../support/screens/desk.mjs';
import {assertNear, distance} from '../support/poses.mjs';
import {cameraReaches, cruisingSpeed} from '../support/screens/measure.mjs';
import {assertAbsent, disabled, enabled, shareBrowser} from '../support/screens/operator.mjs';

const openDesk = shareDesk();
const {launchApp, join} = shareBrowser();

const positionOf = async (desk, name) => (await desk.camera(name)).position;

test('role locks follow the other phone live, and the desk can free a role', async () => {
    const desk = await openDesk();
    const watcher = await launchApp();

    const offers = async (...free) => {
        for (const role of ['director', 'camera', 'focus']) {
            await (free.includes(role) ? enabled : disabled)(watcher.button(`roles.names.${role}`));
        }
    };

    await watcher.connect(desk);

    const other = await join(desk, 'director');

    await offers();
    await watcher.sees('roles.obstacles.director');

    await other.press('menu.title');
    await other.press('menu.changeRole');
    await offers('director', 'camera', 'focus');

    await other.chooseRole('focus');
    await offers('camera');

    await other.phone.close();
    await watcher.sees('roles.obstacles.away');
    await offers('camera');

    await desk.evaluate(`bpy.ops.camera_remote.free_role(role='focus')`);
    await offers('director', 'camera', 'focus');
});

test('Camera moves and records while Focus pulls, and both land in one take', async () => {
    const desk = await openDesk();
    const operator = await join(desk, 'camera');
    const puller = await join(desk, 'focus');

    await assertAbsent(operator.page.getByRole('slider'), ...['lensMm', 'fStop', 'focusDistanceM'].map((name) => operator.valueButton(`optics.${name}`)));
    await operator.start();
    await puller.setOptics({lensMm: 85, fStop: 4});
    await cameraReaches(desk, {lensMm: 85, fStop: 4});

    await operator.record(async () => {
        await operator.phone.walk({forward: 0.5});
        await puller.setOptics({focusDistanceM: 3});
        await cameraReaches(desk, {position: [0, -5.5, 1.6], focusDistanceM: 3});
    });

    const keys = await desk.keysOf('set_Main_T001');

    assertNear([...keys[0].position, keys[0].focusDistanceM], [...CAMERA_START, 10]);
    assertNear([...keys.at(-1).position, keys.at(-1).focusDistanceM], [0, -5.5, 1.6, 3]);
    assert.deepEqual(await operator.savedPhotos(1), desk.videos());

    await puller.badgeSays(/Computer: Saved, Phone: Saved$/);
    await puller.open('cameras.title');
    await assertAbsent(puller.button('cameras.add'), puller.button('common.deleteNamed', {name: 'Main'}), puller.page.getByRole('radio'));

    const {downloads, picturesShown} = await puller.phone.read();

    assert.deepEqual(downloads, []);
    assert.ok(picturesShown > 0);
});

test('the sticks travel at 1 m/s times the sensitivity, lift and pan, and their takes are keyed', async () => {
    const desk = await openDesk();
    const app = await join(desk);

    await app.chooseMode('joystick');
    await disabled(app.slider('sticks.travel'));
    await app.press('transport.resume');
    await app.record(() => app.push('travel', {y: 1}, async () => (await positionOf(desk))[1] > -4.8));

    const slow = await desk.keysOf('set_Main_T001');

    assertNear(cruisingSpeed(slow), 1, 0.02);
    slow.forEach(({position: [x, , z]}) => assertNear([x, z], [0, 1.6]));

    await app.open('settings.title');
    await app.phone.tap(app.slider('settings.joystickSensitivity'), {x: 0.99});
    await until(async () => (await app.slider('settings.joystickSensitivity').getAttribute('aria-valuetext')) === '2×');
    await app.backToShooting();
    await app.record(() => app.push('travel', {x: 1}, async () => (await positionOf(desk))[0] > 2.4));

    const fast = await desk.keysOf('set_Main_T002');

    assertNear(cruisingSpeed(fast), 2, 0.04);

    // Panning right turns the camera from +Y towards +X.
    await app.push('height', {y: 1}, async () => (await positionOf(desk))[2] > 2);
    await app.push('turn', {x: 1}, () => desk.evaluate(`-bpy.data.objects['Main'].matrix_world[0][2] > 0.2`));
    assertNear((await positionOf(desk))[1], fast.at(-1).position[1]);
});

test('a robot run needs two poses, and Stop leaves the camera on its way', async () => {
    const desk = await openDesk();
    const app = await join(desk);

    await app.start();
    await app.open('robot.title');
    await app.sees('robot.empty');
    await app.press('robot.capture');
    await app.sees('refusals.needsTwoPoses');
    await disabled(app.button('robot.run'));

    await app.backToShooting();
    await app.phone.walk({right: 0.6});
    await until(async () => (await positionOf(desk))[0] > 0.5);
    await app.open('robot.title');
    await app.press('robot.capture');
    await app.typeIntoRow('121', 'robot.durationTo', {name: 'Pose 2'});
    await app.sees('typed.outOfRange', {min: '0.2 s', max: '120 s'});
    await app.answerDialog('120', 'typed.set');
    await app.button('robot.durationTo', {name: 'Pose 2: 120 s'}).waitFor();

    await app.press('robot.run');
    await disabled(app.button('robot.capture'));
    await until(async () => distance((await positionOf(desk))[0], 0.2) < 0.198);
    await app.press('robot.stop');
    await enabled(app.button('robot.capture'));

    const stopped = await positionOf(desk);

    await app.press('common.deleteNamed', {name: 'Pose 2'});
    await app.press('common.delete');
    await disabled(app.button('robot.run'));
    assert.ok(stopped[0] > 0 && stopped[0] < 0.5);
    assert.deepEqual(await positionOf(desk), stopped);
});

test('past the edge of the mesh the height is held, and the badge says Off mesh', async () => {
    const desk = await openDesk(`
        add_camera('Main')
        add_ramp('Ledge', (-105.5, -19.7), (-5.5, 0.3))
    `);
    const app = await join(desk);

    await app.chooseMode('terrain');
    await app.page.getByRole('radio', {name: 'Ledge'}).tap();
    await cameraReaches(desk, {position: [0, -6, 1.7]});
    await app.press('common.back');
    await app.press('transport.resume');
    await app.push('travel', {y: 1}, async () => (await positionOf(desk))[1] > -5);
    await app.badgeSays(/Off mesh$/);

    // The last sample over the ledge is up to a quarter of a second short of its edge.
    assertNear((await positionOf(desk))[2], 1.775, 0.026);

    const finger = await app.phone.press(app.slider('sticks.travel'));

    await finger.moveBy(0, 80);
    await app.badgeSays(/^Ready, 00:00$/);
    await finger.release();
});

test('an empty scene says what to do, and its first camera is added from the phone', async () => {
    const desk = await openDesk('None');
    const app = await join(desk);

    await app.sees('cameras.empty');
    await disabled(app.button('transport.rec'));
    await app.press('menu.title');

    for (const [screen, emptyText] of Object.entries({
        'takes.title': 'Recordings appear here',
        'robot.title': 'Capture a pose',
        'terrain.title': 'No mesh found in scene',
        'cameras.title': 'Add a camera to start',
    })) {
        await app.press(screen);
        await app.page.getByText(emptyText, {exact: true}).filter({visible: true}).waitFor();
        await app.press('common.back');
    }

    await app.press('cameras.title');
    await app.press('cameras.add');
    await app.answerDialog('  첫 카메라 ', 'common.save');
    await app.radio('cameras.controlNamed', {name: '첫 카메라'}).waitFor();
    await app.backToShooting();
    await app.record(() => app.rollsFor(1));

    assert.equal(await desk.evaluate('bpy.context.scene.camera.name'), '첫 카메라');
    assert.deepEqual(await app.savedPhotos(1), desk.videos());
});

test('cameras are named, renamed and deleted by the rules, and edits at the desk show on the phone', async () => {
    const desk = await openDesk();
    const app = await join(desk);
    const card = (name) => app.radio('cameras.controlNamed', {name});

    await app.open('cameras.title');
    await app.press('cameras.add');

    for (const [name, refusal] of [
        ['   ', 'nameBlank'],
        ['Main ', 'nameTaken'],
        ['x'.repeat(41), 'nameTooLong'],
    ]) {
        await app.answerDialog(name, 'common.save');
        await app.sees(`refusals.${refusal}`);
        assert.equal(await app.page.getByRole('textbox').inputValue(), name);
    }

    await app.answerDialog('Side', 'common.save');
    await app.press('cameras.renameNamed', {name: 'Side'});
    await app.answerDialog('Main', 'common.save');
    await app.sees('refusals.nameTaken');
    await app.answerDialog('Crane "B"/2', 'common.save');
    await card('Crane "B"/2').waitFor();
    assert.deepEqual(await desk.call('camera_names'), ['Crane "B"/2', 'Main']);

    await app.press('common.deleteNamed', {name: 'Crane "B"/2'});
    await app.press('common.delete');
    await card('Crane "B"/2').waitFor({state: 'detached'});
    assert.deepEqual(await desk.call('camera_names'), ['Main']);

    await desk.call('add_camera', 'Desk');
    await card('Desk').waitFor();
    await desk.evaluate(`bpy.data.objects['Desk'].name = 'Dolly'; bpy.data.cameras['Desk'].lens = 24`);
    await card('Dolly').waitFor();
    await app.page.getByText(/^24 mm/).waitFor();
    await desk.evaluate(`bpy.data.objects.remove(bpy.data.objects['Dolly'])`);
    await card('Dolly').waitFor({state: 'detached'});
});

test('the phone moves only the control target, REC needs a record target, and a recording camera cannot be deleted', async () => {
    const desk = await openDesk(`${SMALL_SET}
    add_camera('Side')
    add_camera('Spare')`);
    const app = await join(desk);
    const records = (name) => app.checkbox('cameras.recordNamed', {name});

    await app.open('cameras.title');
    await records('Main').tap();
    await until(async () => !(await records('Main').isChecked()));
    await app.backToShooting();
    await app.press('transport.rec');
    await app.sees('refusals.noRecordTarget');
    await app.press('common.dismiss');

    await app.open('cameras.title');
    await records('Main').tap();
    await app.radio('cameras.controlNamed', {name: 'Side'}).tap();
    await app.backToShooting();
    await app.page.getByRole('button', {name: 'Camera: Side'}).waitFor();
    await app.start();

    await app.record(async () => {
        await app.phone.walk({forward: 0.5});
        await cameraReaches(desk, {position: [0, -5.5, 1.6]}, 'Side');
        await app.open('cameras.title');
        await disabled(app.button('common.deleteNamed', {name: 'Main'}));
        await enabled(app.button('common.deleteNamed', {name: 'Spare'}));
        await app.backToShooting();
    });

    assertNear(await positionOf(desk, 'Main'), CAMERA_START);
    assert.equal((await app.savedPhotos(1))[0].fileName, 'set_Main_T001.mp4');
});
