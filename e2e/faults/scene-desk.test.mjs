import assert from 'node:assert/strict';
import {mkdirSync, renameSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {assertPose, levelPose} from '../support/poses.mjs';
import {assertRefused, shareBlender} from '../support/shoot.mjs';
import {until} from '../support/until.mjs';
import {probeVideo} from '../support/video.mjs';
import {assertDriven, DESCRIBE_RIG, drive, FULL_RIG, POSE, scratchFile} from './rigs.mjs';

const blender = shareBlender({previewSize: 160});

const LATER = levelPose([3, 3, 1], 20);
const DESK_TOOLS = `
import addon_utils
from camera_remote.ui.service import service

def in_view():
    window = bpy.context.window_manager.windows[0]
    area = next(area for area in window.screen.areas if area.type == 'VIEW_3D')
    return bpy.context.temp_override(window=window, area=area, region=area.regions[-1])

def user_settings():
    spaces = [area.spaces.active for screen in bpy.data.screens for area in screen.areas if area.type == 'VIEW_3D']
    preferences = bpy.context.preferences
    return [preferences.system.viewport_aa, preferences.is_dirty, [(s.shading.type, s.overlay.show_overlays) for s in spaces]]
`;

const atDesk = (statement) => blender.evaluate(`with in_view():\n    ${statement}`);

const assertPlays = (phone, take) => assert.equal(probeVideo(path.join(blender.folder, phone.recordingsOf(take.id)[0].fileName)).codec, 'h264');

const openRig = async () => {
    await blender.open(FULL_RIG);
    await blender.evaluate(DESK_TOOLS);
    await atDesk("bpy.ops.ed.undo_push(message='Set up')");
};

const startTake = async () => {
    const phone = await blender.join('director');

    await phone.call('viewfinder.start', {maxWidth: 160});
    await drive(phone);

    return {phone, ...(await phone.call('rec.start'))};
};

const restart = async () => {
    const [port, token] = await blender.evaluate('service.start(0, lan=False)\np = service.companion.server.pairing\n[p.port, p.code]');

    Object.assign(blender, {port, token});
};

test('a take goes on through undo, redo, a rename, Edit Mode and changes of view', async () => {
    await openRig();

    const {phone} = await startTake();
    const steps = [
        "bpy.ops.ed.undo_push(message='Edit')",
        'bpy.ops.ed.undo()',
        'bpy.ops.ed.redo()',
        "bpy.data.objects['Camera'].name = 'Renamed'",
        'bpy.ops.screen.screen_full_area()',
        'bpy.ops.screen.back_to_previous()',
        "bpy.context.scene.render.engine = 'BLENDER_WORKBENCH'; bpy.context.area.spaces.active.shading.type = 'RENDERED'",
        "bpy.ops.object.mode_set(mode='EDIT')",
        "bpy.context.window.workspace = bpy.data.workspaces['Modeling']",
        "bpy.context.area.type = 'CONSOLE'",
    ];

    for (const [index, step] of steps.entries()) {
        await atDesk(step);
        await phone.call('camera.list');
        phone.sendPoses([{t: index, ...levelPose([index, 0, 0])}]);
        await until(() => phone.pictures.some(({t}) => t === index && index > 0) || index === 0);
    }

    await drive(phone, LATER);
    await assertDriven(blender, LATER, 'Renamed');

    const take = await phone.finishTake();

    assert.deepEqual([take.endReason, Boolean(take.keyedCamera)], [null, true]);
    assertPlays(phone, take);
});

test('a take goes on while windows open and close', async () => {
    await openRig();

    const {phone} = await startTake();
    const stream = setInterval(() => phone.sendPoses([levelPose([Math.random(), 0, 0])]), 20);

    const picturesCome = () => {
        const seen = phone.pictures.length;

        return until(() => phone.pictures.length > seen + 2);
    };

    try {
        for (const [opening, closing] of [
            ["screen.userpref_show('INVOKE_DEFAULT')", 1],
            ['wm.window_new_main()', 0],
        ]) {
            await atDesk(`bpy.ops.${opening}`);
            await picturesCome();
            await blender.evaluate(`with bpy.context.temp_override(window=bpy.context.window_manager.windows[${closing}]): bpy.ops.wm.window_close()`);
            await picturesCome();
        }
    } finally {
        clearInterval(stream);
    }

    assertPlays(phone, await phone.finishTake());
});

const ENDINGS = {
    cameraDeleted: "bpy.data.objects.remove(bpy.data.objects['Camera'])",
    sceneChanged: "bpy.context.window_manager.windows[0].scene = bpy.data.scenes.new('Other')",
    fileOpened: 'bpy.ops.wm.revert_mainfile()',
};

for (const [reason, step] of Object.entries(ENDINGS)) {
    test(`a take ends saved, and the phone hears ${reason}`, async () => {
        await openRig();

        const {phone, take} = await startTake();

        await blender.evaluate(step);
        await until(() => phone.received('state').some(({takes}) => takes?.some((each) => each.id === take.id && each.endReason === reason)));
        await blender.evaluate("bpy.context.window_manager.windows[0].scene = bpy.data.scenes['Scene']");
        await until(() => phone.take(take.id)?.state === 'done');
        await phone.call('take.rebuild', {id: take.id});
        assertPose(await blender.evaluate(`keys_of('${phone.take(take.id).keyedCamera}')[-1]`), POSE);
        assertPlays(phone, take);
    });
}

test('a take that undo removed is rebuilt, and one that ends in Edit Mode adds no step to its history', async () => {
    await openRig();

    const {phone} = await startTake();
    const {id} = await phone.finishTake();

    await atDesk('bpy.ops.ed.undo()');
    await until(() => phone.take(id).keyedCamera === null);
    await phone.call('take.rebuild', {id});
    assertPose(await blender.evaluate(`keys_of('${phone.take(id).keyedCamera}')[-1]`), POSE);

    await atDesk("bpy.ops.object.mode_set(mode='EDIT'); bpy.ops.ed.undo_push(message='Edit Mode')");
    await atDesk("bpy.ops.mesh.select_all(action='SELECT'); bpy.ops.mesh.delete(); bpy.ops.ed.undo_push(message='Delete')");
    await phone.call('rec.start');

    const {keyedCamera} = await phone.finishTake();

    await atDesk('bpy.ops.ed.undo()');
    await atDesk("bpy.ops.object.mode_set(mode='OBJECT')");
    assert.deepEqual(await blender.evaluate(`[len(bpy.data.objects['Aim'].data.vertices) > 0, '${keyedCamera}' in bpy.data.objects]`), [true, true]);
});

test('nothing changes under a render, and the rig returns after it', async () => {
    await openRig();

    const before = await blender.evaluate(DESCRIBE_RIG);
    const phone = await blender.join('director');
    const release = scratchFile(blender, 'release');

    await drive(phone);
    await blender.evaluate(`
        import os, time
        def hold(*_):
            while not os.path.exists(${release}):
                time.sleep(0.01)
        bpy.app.handlers.render_post.append(hold)
        scene.render.engine, scene.render.resolution_percentage = 'CYCLES', 1
        scene.cycles.samples, scene.cycles.use_denoising = 1, False
        bpy.context.preferences.view.render_display_type = 'NONE'
    `);
    await atDesk("bpy.ops.render.render('INVOKE_DEFAULT')");

    try {
        await drive(phone, LATER);
        await assertRefused(phone.call('scene.seek', {frame: 9}), 'busy');
        await phone.call('role.claim', {role: null});
        await assertDriven(blender);
    } finally {
        await blender.evaluate(`open(${release}, 'w').close()`);
    }

    await until(() => blender.evaluate('len(camera.constraints) == 1'));
    assert.deepEqual(await blender.evaluate(DESCRIBE_RIG), before);
});

test('a keyed lens never shows over the phone’s, in playback at the desk or straight after a save', async () => {
    await openRig();
    await drive(await blender.join('director'));
    await blender.evaluate(`
        drawn = {}
        def note():
            drawn[scene.frame_current] = camera.evaluated_get(bpy.context.view_layer.depsgraph).data.lens
        watcher = bpy.types.SpaceView3D.draw_handler_add(note, (), 'WINDOW', 'POST_PIXEL')
    `);
    await atDesk('bpy.ops.screen.animation_play()');
    await until(() => blender.evaluate('len(drawn) > 5'));
    await atDesk('bpy.ops.screen.animation_cancel(restore_frame=False)');

    const lenses = await blender.evaluate(`
        bpy.types.SpaceView3D.draw_handler_remove(watcher, 'WINDOW')
        bpy.ops.wm.save_mainfile()
        {*drawn.values(), camera_state()['lensMm']}
    `);

    assert.deepEqual(lenses, [85]);
});

test('an undo after Stop does not bring back a step in which the phone had the camera', async () => {
    await openRig();

    const before = await blender.evaluate(DESCRIBE_RIG);
    const phone = await blender.join('director');

    await drive(phone);
    await atDesk("bpy.ops.ed.undo_push(message='First'); bpy.ops.ed.undo_push(message='Second')");
    await blender.evaluate('service.stop()');
    await phone.closed;
    await atDesk('bpy.ops.ed.undo()');

    const after = await blender.evaluate(DESCRIBE_RIG);

    await restart();
    assert.deepEqual(after, before);
});

test('the takes and videos of a project that was moved and renamed are found, and the numbering goes on', async (context) => {
    const [project, moved] = ['project', 'moved'].map((name) => path.join(blender.scratch, name));
    const recordInto = (folder) => blender.evaluate(`service.settings.update(folder=${JSON.stringify(folder)})`);

    await openRig();
    await recordInto('');
    context.after(() => recordInto(blender.folder));
    mkdirSync(project);
    await blender.evaluate(`bpy.ops.wm.save_as_mainfile(filepath=${scratchFile(blender, 'project/set.blend')})`);

    const {phone} = await startTake();
    const {id, keyedCamera} = await phone.finishTake();

    await blender.evaluate('bpy.ops.wm.save_mainfile()\nbpy.ops.wm.read_homefile()');
    await until(() => !phone.take(id));
    renameSync(project, moved);
    renameSync(path.join(moved, 'set.blend'), path.join(moved, 'final.blend'));
    await blender.evaluate(`bpy.ops.wm.open_mainfile(filepath=${scratchFile(blender, 'moved/final.blend')})`);
    await until(() => phone.take(id));

    const route = `http://${blender.host}:${blender.port}/recordings/${phone.recordingsOf(id)[0].id}`;
    const {status} = await fetch(route, {method: 'HEAD', headers: {Authorization: `Bearer ${blender.token}`}});

    assert.deepEqual([phone.take(id).keyedCamera, status], [keyedCamera, 200]);
    assert.equal((await phone.call('rec.start')).take.index, 2);
    await phone.finishTake();
});

test('the takes of a saved scene that is then deleted do not turn up in another', async () => {
    await openRig();

    const {phone} = await startTake();
    const {id} = await phone.finishTake();

    await blender.evaluate(`
        bpy.context.window_manager.windows[0].scene = other = bpy.data.scenes.new('Other')
        bpy.ops.wm.save_mainfile()
        bpy.data.scenes.remove(scene)
    `);

    const {state} = await blender.join();

    assert.equal(state.scene.name, 'Other');
    assert.ok(!state.takes.some((take) => take.id === id));
    await phone.call('camera.list');
    assert.equal(phone.take(id), undefined);
});

test('a take that began before frame 0 keeps its keys, and the range starts as early as Blender allows', async () => {
    await openRig();

    const {phone} = await startTake();

    await until(() => blender.evaluate('service.companion.studio.recorder.running.elapsed > 0.3'));
    await phone.call('play');

    const {id, keyedCamera} = await phone.finishTake();

    await phone.call('stop');
    await phone.call('take.use', {id});
    assert.ok((await blender.evaluate(`keys_of('${keyedCamera}')[0]`)).frame < 0);
    assert.deepEqual(await blender.evaluate('used = scene.frame_start\nscene.frame_start = -5\n[used, scene.frame_start]'), [0, 0]);
});

test('disabling the add-on saves the take and gives everything back, and the take follows a Save As and a rename made meanwhile', async () => {
    await openRig();
    await blender.evaluate('bpy.context.preferences.is_dirty = False');

    const before = [await blender.evaluate(DESCRIBE_RIG), await blender.evaluate('user_settings()')];
    const {phone, take} = await startTake();

    await blender.evaluate("addon_utils.disable('camera_remote')");
    await phone.closed;
    assert.equal(phone.take(take.id).endReason, 'companionStopped');
    assertPlays(phone, take);
    assert.deepEqual([await blender.evaluate(DESCRIBE_RIG), await blender.evaluate('user_settings()')], before);

    await blender.evaluate(`scene.name = 'Night'\nbpy.ops.wm.save_as_mainfile(filepath=${scratchFile(blender, 'version 2.blend')})`);
    await blender.evaluate("addon_utils.enable('camera_remote', persistent=True)\nNone");
    await restart();

    const next = await blender.join('director');

    assert.deepEqual([next.take(take.id).keyedCamera, next.recordingsOf(take.id)[0].macState], [take.name, 'saved']);
});

test('an exception in a command or a tick, or a phone that vanishes, costs nothing else', async () => {
    await openRig();

    const {phone} = await startTake();
    const watcher = await blender.join();

    await blender.evaluate(`
        import logging
        from unittest import mock
        logging.disable()
        faults = [mock.patch.object(service.companion.studio.movement, name, side_effect=ValueError) for name in ('set_mode', 'advance')]
        broken = [fault.start() for fault in faults]
    `);
    await assert.rejects(phone.call('mode.set', {mode: 'joystick'}));
    await until(() => blender.evaluate('broken[1].call_count > 1'));
    await blender.evaluate('mock.patch.stopall()\nlogging.disable(logging.NOTSET)');
    watcher.notify('camera.list');
    watcher.socket.terminate();
    await drive(phone, LATER);
    await assertDriven(blender, LATER);
    assertPlays(phone, await phone.finishTake());
});

test('quitting ends the take saved, and tells the phone', async () => {
    await openRig();

    const {phone, take} = await startTake();

    await blender.evaluate(`
        def leave():
            with in_window():
                bpy.ops.wm.quit_blender()
        bpy.app.timers.register(leave, first_interval=0.2)
    `);
    await phone.closed;
    assert.deepEqual(await blender.exited, [0, null]);
    assert.equal(phone.take(take.id).endReason, 'companionStopped');
    assertPlays(phone, take);
});
