import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {quat} from 'gl-matrix';
import {parseTrace} from '../../simulator/Trace.mjs';
import {dataPath, needsData} from '../support/data.mjs';
import {assertNear, assertPose, blendPoses, levelPose} from '../support/poses.mjs';
import {assertRefused, shareBlender} from '../support/shoot.mjs';
import {until} from '../support/until.mjs';
import {countFreshFrames, probeVideo, readFrame} from '../support/video.mjs';

const blender = shareBlender();

const keysOf = (take) => blender.evaluate(`keys_of('${take.keyedCamera}')`);

/** A take of one second by its stamps, from the origin to 1 m along X. */
const shootSlide = async (phone) => {
    const t = performance.now();

    await phone.call('rec.start', {t});
    phone.sendPoses(Array.from({length: 11}, (_, step) => ({t: t + step * 100, ...levelPose([step / 10, 0, 0])})));

    return phone.finishTake({t: t + 1000});
};

for (const file of ['arkit_walk.txt', 'arcore_sensor_pose.txt']) {
    for (const [fps, base] of [
        [24, 1.001],
        [24, 1],
        [30, 1],
        [60, 1],
    ]) {
        test(`${file} with jitter and a stall is keyed by its stamps at ${(fps / base).toFixed(3)} fps`, needsData, async () => {
            await blender.open(`scene.render.fps, scene.render.fps_base = ${fps}, ${base}`);

            const phone = await blender.join('director');
            const start = 5e6;
            const trace = parseTrace(readFileSync(dataPath('traces', file), 'utf8'));
            const burst = Math.ceil(trace.length / 12);

            await phone.call('rec.start', {t: start});

            // The whole walk goes out in uneven bursts, so arrival times say nothing about the motion.
            for (let index = 0; index < 12; index++) {
                await sleep(index === 5 ? 1000 : (index * 67) % 150);
                phone.sendPoses(trace.slice(index * burst, (index + 1) * burst).map((sample) => ({...sample, t: start + sample.t})));
            }

            const take = await phone.finishTake({t: start + trace.at(-1).t});
            const keys = await keysOf(take);

            assert.equal(keys.length, Math.floor((trace.at(-1).t * fps) / base / 1000) + 1);
            assert.deepEqual([keys[0].frame, take.gaps], [take.startFrame, 0]);

            keys.forEach((key, index) => {
                const t = (1000 * index * base) / fps;
                const next = trace.findIndex((sample) => sample.t > t);
                const [from, to] = trace.slice(next - 1, next + 1);

                assertPose(key, blendPoses(from, to, (t - from.t) / (to.t - from.t)), {degrees: 0.05});
                assert.ok(index === 0 || quat.dot(key.keyed, keys[index - 1].keyed) > 0, `a flip at frame ${key.frame}`);
            });
        });
    }
}

test("the focus puller's change lands on the operator's frame, whatever their clocks say and though it comes after STOP", async () => {
    await blender.open();

    const [camera, focus] = [await blender.join('camera'), await blender.join('focus')];
    const [cameraClock, focusClock] = [(ms) => ms + 8e9, (ms) => ms - 3e5];
    let quickest = Infinity;

    // A clock is known to within its quickest round trip.
    for (let round = 0; round < 40; round++) {
        const sent = performance.now();

        await Promise.all([camera.call('ping', {t: cameraClock(sent)}), focus.call('ping', {t: focusClock(sent)})]);
        quickest = Math.min(quickest, performance.now() - sent);
    }

    const start = performance.now();
    const {take} = await camera.call('rec.start', {t: cameraClock(start)});

    await sleep(1100);
    await camera.call('rec.stop', {t: cameraClock(start + 1000)});
    focus.notify('focus', {focusDistanceM: 2, t: focusClock(start + 480)});
    await focus.call('ping', {t: focusClock(performance.now())});
    await until(() => camera.take(take.id).state === 'done');

    const keys = await keysOf(camera.take(take.id));

    assertNear(
        keys.findIndex((key) => key.focusDistanceM === 2),
        12,
        Math.max(1, quickest * 0.024),
    );
    await until(() => camera.received('optics').at(-1)?.focusDistanceM === 2);
    assert.ok(focus.received('optics').every((optics) => optics.focusDistanceM !== 2));
});

test('Use this take sets the camera, the range and the markers, in one undo step', async () => {
    await blender.open(`
        scene.frame_set(50)
        for frame in (10, 40, 60, 200):
            scene.timeline_markers.new(str(frame), frame=frame).camera = camera
    `);

    const phone = await blender.join('director');
    const take = await shootSlide(phone);
    const describe = 's = bpy.context.scene\n[s.camera.name, s.frame_start, s.frame_end, [marker.camera.name for marker in s.timeline_markers]]';
    const keyed = take.keyedCamera;

    await phone.call('take.use', {id: take.id});
    assert.deepEqual(await blender.evaluate(describe), [keyed, 50, 74, ['Camera', keyed, keyed, 'Camera']]);
    assert.deepEqual([phone.take(take.id).isUsed, phone.state.cameras.map(({name}) => name)], [true, ['Camera']]);

    await blender.evaluate('with in_window(): bpy.ops.ed.undo()');
    assert.deepEqual(await blender.evaluate(describe), ['Camera', 1, 250, ['Camera', 'Camera', 'Camera', 'Camera']]);
    await until(() => !phone.take(take.id).isUsed);
    assert.equal(phone.take(take.id).keyedCamera, keyed);
    assertPose(await blender.evaluate('camera_state()'), levelPose([1, 0, 0]));
});

test('a final render of a used take shows the rack', async () => {
    await blender.open(`
        glow = bpy.data.materials.new('Glow')
        glow.use_nodes = True
        nodes = glow.node_tree.nodes
        glow.node_tree.links.new(nodes.new('ShaderNodeEmission').outputs[0], nodes['Material Output'].inputs[0])
        for name, x, y in (('Near', -0.09, 0.5), ('Far', 0.9, 5)):
            add_card(name, (x, y, 0), size=y * 0.18).data.materials[0] = glow
        scene.render.engine, scene.cycles.samples, scene.cycles.use_denoising = 'CYCLES', 32, False
        scene.render.resolution_x, scene.render.resolution_y = 160, 90
    `);

    const phone = await blender.join('director');
    const t = performance.now();

    await phone.call('aperture', {fStop: 1});
    await phone.call('focus', {focusDistanceM: 0.5});
    await phone.call('rec.start', {t: t + 1000});
    phone.notify('focus', {focusDistanceM: 5, t: t + 1500});
    await phone.call('take.use', {id: (await phone.finishTake({t: t + 2000})).id});

    const steepestEdges = async (frame) => {
        const file = path.join(blender.scratch, `${frame}.png`);

        await blender.evaluate(`
            scene.frame_set(scene.${frame})
            scene.render.filepath = ${JSON.stringify(file)}
            bpy.ops.render.render(write_still=True)
        `);

        const {at} = readFrame(file);
        const steps = Array.from({length: 158}, (_, x) => Math.abs(at((x + 2.5) / 160, 0.5)[1] - at((x + 0.5) / 160, 0.5)[1]));

        return {near: Math.max(...steps.slice(0, 79)), far: Math.max(...steps.slice(79))};
    };
    const [first, last] = [await steepestEdges('frame_start'), await steepestEdges('frame_end')];

    assert.ok(first.near > 1.5 * first.far && last.far > 1.5 * last.near, JSON.stringify({first, last}));
});

for (const where of ['on the phone', 'at the desk']) {
    test(`with Play ${where} 2 s after REC, the keys show the action where the preview did`, async () => {
        await blender.open('scene.frame_set(100)');

        const phone = await blender.join('director');
        const start = performance.now();
        const isPlaying = () => phone.state.scene.playing;

        await phone.call('rec.start', {t: start});
        await sleep(2000);

        const asked = performance.now();

        await (where === 'on the phone' ? phone.call('play') : blender.evaluate('with in_window(): bpy.ops.screen.animation_play()'));
        await until(() => isPlaying() && phone.received('readout').at(-1).frame > 100);

        const seen = performance.now();

        await until(() => phone.received('readout').at(-1).frame > 124);
        await phone.call('stop');
        assert.equal(isPlaying(), false);

        // The camera's X counts the seconds since REC, so each key tells which moment it holds.
        const length = performance.now() - start;

        phone.sendPoses(Array.from({length: Math.ceil(length / 100) + 1}, (_, step) => ({t: start + step * 100, ...levelPose([step / 10, 0, 0])})));

        const take = await phone.finishTake({t: start + length});
        const momentOf = Object.fromEntries((await keysOf(take)).map((key) => [key.frame, start + 1000 * key.position[0]]));

        assert.ok(momentOf[100] <= seen && momentOf[100] >= asked - (seen - asked) - 250, JSON.stringify({asked, seen, keyed: momentOf[100]}));
        assertNear(momentOf[124] - momentOf[100], 1000, 0.1);
    });
}

test('with Play 2 s after REC, a frame of the preview and the same frame through the take camera agree', async () => {
    await blender.open(
        "camera.data.lens = 36; scene.frame_set(100); key_linearly(add_card('Runner', (0, 10, 0), (1, 0, 0, 1)), 'location', {100: (-4, 10, 0), 124: (4, 10, 0)})",
    );

    const phone = await blender.join('director');

    await phone.call('rec.start');
    await sleep(2000);
    await phone.call('play');
    await until(() => phone.received('readout').at(-1).frame > 130);

    const take = await phone.finishTake();
    const [{frame: firstKey}] = await keysOf(take);
    const file = path.join(blender.folder, phone.recordingsOf(take.id)[0].fileName);
    const isRunnerAt = (x, frame) => {
        const [r, g] = readFrame(file, frame - firstKey).at(x, 0.5);

        return r > 2 * g;
    };

    await phone.call('stop');
    assert.ok(firstKey <= 100 - 47);
    assert.ok(isRunnerAt(0.1, 98), 'the runner has not left before the key of frame 100');
    assert.ok(!isRunnerAt(0.9, 120), 'nor arrived before the key of frame 124');
    assert.ok(phone.recordingsOf(take.id)[0].repeatedFrames > 3 || isRunnerAt(0.9, Math.min(128, firstKey + probeVideo(file).frameCount - 1)));
});

test('a take plays again in the viewfinder, and the scene returns to its frame', async () => {
    await blender.open("camera.data.lens = 36; add_card('Red', (0.5, 10, 0), (1, 0, 0, 1), size=3)");

    const phone = await blender.join('director');
    const take = await shootSlide(phone);
    const showsCard = ({jpeg}) => readFrame(jpeg).at(0.5, 0.5)[0] > 2 * readFrame(jpeg).at(0.5, 0.5)[1];

    phone.sendPoses([levelPose([0, 0, 0], 180)]);
    await phone.call('scene.seek', {frame: 90});
    await phone.call('viewfinder.start', {maxWidth: 64});
    assert.ok(!showsCard(await until(() => phone.pictures[0])));

    await phone.call('take.review', {id: take.id});
    assert.deepEqual([phone.state.scene.reviewTakeId, phone.state.scene.playing], [take.id, true]);
    await until(() => phone.state.scene.reviewTakeId === null);
    await until(() => phone.pictures.length > 2 && !showsCard(phone.pictures.at(-1)));

    assert.ok(phone.pictures.some(showsCard));
    assert.equal(await blender.evaluate('scene.frame_current'), 90);
});

test('the repeated frames that a slow scene causes are counted as ffmpeg counts them', async (context) => {
    await blender.open("key_linearly(add_card('Card', (0, 9, 0), (1, 1, 1, 1)), 'location', {1: (-3, 9, 0), 250: (3, 9, 0)})\nscene.frame_end = 250");
    await blender.evaluate(`
        import time
        slow_draw = bpy.types.SpaceView3D.draw_handler_add(lambda: bpy.context.area or time.sleep(0.4), (), 'WINDOW', 'POST_VIEW')
    `);
    context.after(() => blender.evaluate("bpy.types.SpaceView3D.draw_handler_remove(slow_draw, 'WINDOW')"));

    const phone = await blender.join('director');

    await phone.call('rec.start', {play: true});
    await until(() => phone.received('readout').length > 4);

    const [{fileName, repeatedFrames}] = phone.recordingsOf((await phone.finishTake()).id);
    const file = path.join(blender.folder, fileName);

    await phone.call('stop');
    assert.ok(repeatedFrames > 0);
    assert.equal(probeVideo(file).frameCount - repeatedFrames, countFreshFrames(file));
});

test('Reset returns to the start of the current take, paused, and keeps the takes', async () => {
    await blender.open('scene.frame_set(12)');

    const phone = await blender.join('director');
    const resetsTo = async (frame, position) => {
        const {epoch} = phone.target();

        await phone.call('pause', {paused: false});
        await phone.call('play');
        phone.sendPoses([levelPose([7, 7, 7], 45)]);
        await phone.call('reset');

        assert.equal(await blender.evaluate('scene.frame_current'), frame);
        assertPose(await blender.evaluate('camera_state()'), levelPose(position));
        assertPose(phone.target().pose, levelPose(position));
        assert.deepEqual([phone.state.control.paused, phone.state.scene.playing, phone.target().epoch > epoch], [true, false, true]);
    };

    await resetsTo(12, [0, 0, 0]);
    await phone.call('scene.seek', {frame: 30});
    phone.sendPoses([levelPose([2, 0, 1])]);
    await phone.call('rec.start', {play: true});
    await assertRefused(phone.call('reset'), 'busy', 'recording');
    await assertRefused(phone.call('scene.seek', {frame: 1}), 'busy', 'recording');

    const take = await phone.finishTake();

    await resetsTo(30, [2, 0, 1]);
    assert.equal(phone.recordingsOf(take.id)[0].macState, 'saved');
});
