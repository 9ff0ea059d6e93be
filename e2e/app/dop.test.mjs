import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {parseTrace} from '../../simulator/Trace.mjs';
import {dataPath, needsData} from '../support/data.mjs';
import {until} from '../support/until.mjs';
import {degreesApart, metresApart, onFactoryScene} from './shoot.mjs';

// Blender's factory camera: it looks down 26°.
const blender = onFactoryScene();

// AR frames then come only when a test sends them, so each anchor is a known sample.
const STEPWISE = {hardware: {feedsAtRest: false}};

const attitude = () =>
    blender.evaluate(`
        right, _, back = bpy.context.scene.camera.matrix_world.to_3x3().col
        {"rollDeg": math.degrees(math.asin(right.z)), "tiltDeg": math.degrees(math.asin(-back.z))}
    `);

const isTracking = (app) => app.page.getByLabel(`${app.t('readouts.tracking')}: ${app.t('readouts.quality.normal')}`).waitFor();

const begin = async ({matchPhone = true, ...options} = {}) => {
    const app = await blender.direct(options);

    await app.phone.waitFor(({isTracking: isOn}) => isOn);
    await app.phone.walk({seconds: 0.1});
    await isTracking(app);
    await app.start({matchPhone});

    return app;
};

// Blender's own matrices work the formula out from the file's raw lines, sharing no code with the app or the simulator.
const formulaFromTrace = (held, anchorLine, currentLine) =>
    blender.evaluate(`
        def screen_pose(line):
            values = [float(word) for word in line.split()[1:]]
            sensor = mathutils.Matrix([values[0:4], values[4:8], values[8:12], (0, 0, 0, 1)])
            return sensor @ mathutils.Matrix.Rotation(math.pi / 2, 4, "Z")  # Held in portrait: the sensor's -X is up.

        x, y, z, w = ${JSON.stringify(held.rotation)}
        held = mathutils.Matrix.LocRotScale(${JSON.stringify(held.position)}, mathutils.Quaternion((w, x, y, z)), None)
        position, (w, x, y, z), _ = (held @ screen_pose("${anchorLine}").inverted() @ screen_pose("${currentLine}")).decompose()
        {"position": position, "rotation": [x, y, z, w]}
    `);

test('a real walk moves the scene camera by the DOP formula, within 1 mm and 0.01°', needsData, async (t) => {
    const text = readFileSync(dataPath('traces', 'arkit_walk.txt'), 'utf8');
    const lines = text.split(/\r?\n/).filter((line) => line.trim() && !line.startsWith('#'));
    const samples = parseTrace(text);
    const app = await blender.direct(STEPWISE);
    const {phone} = app;
    const held = await blender.camera();

    await phone.waitFor(({isTracking: isOn}) => isOn);
    await phone.loadTrace(samples);
    await app.start({matchPhone: false});

    for (let fed = 0; fed < samples.length;) {
        fed = samples.length - (await phone.stepTrace(400));

        const expected = await formulaFromTrace(held, lines[0], lines[fed - 1]);
        const actual = await blender.cameraWhere((camera) => metresApart(camera, expected) < 0.001 && degreesApart(camera, expected) < 0.01);

        t.diagnostic(`sample ${fed}: ${(metresApart(actual, expected) * 1000).toFixed(4)} mm, ${degreesApart(actual, expected).toFixed(5)}°`);
    }

    assert.ok(metresApart(await blender.camera(), held) > 0.1);
});

test('Match phone levels a camera that looked down, so a level walk keeps its height', async () => {
    const start = await blender.camera();
    const {phone} = await begin(STEPWISE);

    await phone.walk({forward: 1});

    const camera = await blender.cameraWhere((state) => Math.abs(metresApart(state, start) - 1) < 0.001);

    assert.ok(Math.abs(camera.position[2] - start.position[2]) < 0.001);
    assert.ok(Math.abs((await attitude()).tiltDeg) < 0.01);
});

test('Keep framing on a tilted camera offers Level, which keeps the height, and Straighten undoes a rolled horizon', async () => {
    const app = await begin({matchPhone: false});
    const {phone} = app;

    await phone.walk({panDeg: 45});
    await until(async () => Math.abs((await attitude()).rollDeg) > 15);
    await app.press('prompts.useLevel');
    await app.press('tools.straighten');
    await until(async () => Math.abs((await attitude()).rollDeg) < 0.01);

    const before = await blender.camera();

    await phone.walk({forward: 1, panDeg: 60});

    const after = await blender.cameraWhere((camera) => metresApart(camera, before) > 0.999);

    assert.ok(Math.abs(after.position[2] - before.position[2]) < 0.001);
    assert.ok(Math.abs((await attitude()).rollDeg) < 0.01);
});

test('no interruption moves the camera, and it follows again after each', async () => {
    const app = await begin(STEPWISE);
    const {phone} = app;

    const wander = () => phone.walk({right: 0.5, panDeg: 20, seconds: 0.3});

    const during = (condition, normal, prompt) => async () => {
        await phone.set(condition);
        await wander();
        await (prompt && app.text(prompt).waitFor());
        await phone.set(normal);
    };

    const interruptions = {
        'a pause and a 2 m walk': async () => {
            await app.press('transport.pause');
            await phone.walk({right: 2, panDeg: 40});
            await app.press('transport.resume');
        },
        'lost tracking': during({tracking: 'unavailable'}, {tracking: 'normal'}, 'prompts.tracking.unavailable'),
        'too few features': during({tracking: 'fewFeatures'}, {tracking: 'normal'}, 'prompts.tracking.fewFeatures'),
        'identity poses': during({invalidPose: 'identity'}, {invalidPose: null}),
        'zero poses': during({invalidPose: 'zeros'}, {invalidPose: null}),
        'the background': during({activity: 'background'}, {activity: 'active'}),
        'a leap': () => phone.setPose({position: [30, 4, -12]}),
        'another screen': async () => {
            await app.open('settings.title');
            await wander();
            await app.backToShooting();
        },
    };

    const start = await blender.camera();
    let walked = 0;

    // Every step goes the same way in the scene, so the distance from the start shows any jump along the way.
    const step = async () => {
        await phone.walk({seconds: 0.1});
        await isTracking(app);
        await phone.walk({forward: 0.2});
        walked += 0.2;

        return blender.cameraWhere((camera) => Math.abs(metresApart(camera, start) - walked) < 0.001);
    };

    const first = await step();

    for (const [name, interrupt] of Object.entries(interruptions)) {
        await interrupt();
        assert.ok(degreesApart(await step(), first) < 0.01, name);
    }
});

test('the motion scale and a lock are set in Settings, and remembered', async () => {
    const app = await blender.direct(STEPWISE);
    const {phone, page} = app;

    await app.open('settings.title');
    await page.getByRole('switch', {name: app.t('settings.lockHeight')}).tap();
    await phone.drag(page.getByRole('slider', {name: app.t('settings.scaleHorizontal')}), 350, 0, {x: 0.05});
    await page.waitForFunction(() => JSON.parse(localStorage.settings).scaleHorizontal === 100);
    await page.reload();
    await phone.set({qrText: blender.desk.qrText});
    await app.start();

    const start = await blender.camera();

    await phone.walk({forward: 0.3, up: 0.2});

    const camera = await blender.cameraWhere((state) => Math.abs(metresApart(state, start) - 30) < 0.01);

    assert.ok(Math.abs(camera.position[2] - start.position[2]) < 0.001);
});

test('REC, focus and Pause work while both sticks are held', async () => {
    const app = await begin({settings: {sticksInDop: true}});
    const {phone, slider} = app;
    const start = await blender.camera();
    const thumbs = [await phone.press(slider('sticks.travel')), await phone.press(slider('sticks.turn'))];

    await thumbs[0].moveBy(0, -40);
    await thumbs[1].moveBy(20, 0);
    await phone.tap(app.button('transport.rec'));
    await app.button('transport.stopTake').waitFor();
    await phone.drag(slider('optics.focusDistanceM'), -80, 0);

    const underWay = await blender.cameraWhere((camera) => camera.focusDistanceM < start.focusDistanceM - 1);

    await blender.cameraWhere((camera) => metresApart(camera, underWay) > 0.2 && degreesApart(camera, underWay) > 5);
    await phone.tap(app.button('transport.pause'));
    await app.button('transport.resume').waitFor();
    await thumbs[0].release();
    await thumbs[1].release();
    await app.stopRecording();
    await phone.waitFor(({savedPhotos}) => savedPhotos.length === 1);
});

for (const [hardware, message] of [
    [{arSupported: false}, 'prompts.noAr'],
    [{camera: 'blocked'}, 'prompts.cameraDenied'],
]) {
    test(`a phone with ${JSON.stringify(hardware)} is told why DOP cannot track`, async () => {
        const app = await blender.launchApp({hardware});
        const {phone, page} = app;
        const {host, port, token} = blender.desk;

        await page.getByLabel(app.t('connect.host')).fill(`${host}:${port}`);
        await page.getByLabel(app.t('connect.code'), {exact: true}).fill(token);
        await app.press('connect.connect');
        await app.chooseRole('director');
        await app.text(message).waitFor();
        assert.equal((await phone.read()).isTracking, false);
    });
}
