import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {assertNear} from '../support/poses.mjs';
import {shareBlender} from '../support/shoot.mjs';
import {until} from '../support/until.mjs';
import {assertDriven, DESCRIBE_RIG, drive, FULL_RIG, scratchFile} from './rigs.mjs';

const blender = shareBlender({previewSize: 160});

const VIEWS = "[area.spaces.active for screen in bpy.data.screens for area in screen.areas if area.type == 'VIEW_3D']";
const LOOKS = `[(view.shading.type, view.overlay.show_overlays) for view in ${VIEWS}]`;

// With overlays in every view, whichever is borrowed has to be changed.
const RIG_WITH_DRIVER = `${FULL_RIG}
camera.data.driver_add('dof.aperture_fstop').driver.expression = '2 + frame / 10'
for view in ${VIEWS}:
    view.overlay.show_overlays = True
`;

const EVERYTHING = `[
    [[*row] for row in c.matrix_world], c.constraints.keys(), bpy.data.objects.keys(), [key for key in c.data.keys() if 'remote' in key],
    c.data.lens, c.data.dof.aperture_fstop, c.data.dof.focus_distance, c.data.dof.use_dof, repr(c.data.dof.focus_object), ${LOOKS}]`;

// The shortest interval is a minute.
const AUTO_SAVE_SOON = `
    import pathlib, shutil
    paths = bpy.context.preferences.filepaths
    paths.auto_save_time = 1
    paths.use_auto_save_temporary_files = True
    auto_saves = lambda: list(pathlib.Path(bpy.app.tempdir).parent.glob('*autosave.blend'))
`;

/** The value of a Python expression on frame 30 of a file, in a Blender that has no add-on. */
const withoutAddOn = async (file, expression) => {
    const script = `import bpy, json\nbpy.context.scene.frame_set(30)\nc = bpy.data.objects['Camera']\nprint('VALUE', json.dumps(${expression}))`;
    const printed = await blender.evaluate(`
        import subprocess
        command = [bpy.app.binary_path, '-b', '--factory-startup', ${file}, '--python-expr', ${JSON.stringify(script)}]
        subprocess.run(command, capture_output=True, text=True).stdout
    `);

    return JSON.parse(printed.match(/VALUE (.*)/)[1]);
};

const keepAutoSave = async (file) => {
    await until(() => blender.evaluate('len(auto_saves())'), 180000);
    await blender.evaluate(`paths.auto_save_time = 60\nshutil.move(auto_saves()[0], ${file})\nNone`);
};

const startDrivenTake = async () => {
    const phone = await blender.join('director');

    await phone.call('viewfinder.start', {maxWidth: 160});
    await phone.call('rec.start');
    await drive(phone);
    await phone.call('aperture', {fStop: 1.4});

    return phone;
};

test('a save straight after an edit at the desk leaves the phone’s optics in place', async () => {
    await blender.open(FULL_RIG);
    await drive(await blender.join('director'));
    await blender.evaluate(`
        bpy.data.objects['Aim'].location.x += 1
        bpy.context.view_layer.update()
        bpy.ops.wm.save_as_mainfile(filepath=${scratchFile(blender, 'edited.blend')}, copy=True)
    `);
    await assertDriven(blender);
});

test('a file saved or auto-saved mid-take has the rig and the views as they were, even without the add-on', async () => {
    await blender.open(RIG_WITH_DRIVER);

    const before = await withoutAddOn('bpy.data.filepath', EVERYTHING);
    const [saved, autoSaved] = ['saved.blend', 'auto-saved.blend'].map((name) => scratchFile(blender, name));
    const phone = await startDrivenTake();

    await blender.evaluate(`bpy.ops.wm.save_as_mainfile(filepath=${saved}, copy=True)`);
    // Older Blenders auto-save the last undo step.
    await blender.evaluate("with in_window():\n    bpy.ops.ed.undo_push(message='An edit at the desk')");
    await blender.evaluate(AUTO_SAVE_SOON);
    await keepAutoSave(autoSaved);
    await phone.call('ping');
    await assertDriven(blender);
    assert.equal((await phone.finishTake()).endReason, null);
    assert.deepEqual([await withoutAddOn(saved, EVERYTHING), await withoutAddOn(autoSaved, EVERYTHING)], [before, before]);
});

const EDIT_A_TEXT = `
    window = bpy.context.window_manager.windows[0]
    area = next(area for area in window.screen.areas if area.type == 'OUTLINER')
    area.type = 'TEXT_EDITOR'
    area.spaces.active.text = bpy.data.texts.new('Notes')
    with bpy.context.temp_override(window=window, area=area, region=area.regions[-1]):
        bpy.ops.text.insert('EXEC_DEFAULT', True, text='Scene 4')
`;

test('an auto-save that Blender puts off during an edit has the rig too, whether it fell due before or after the phone came', async (context) => {
    if (await blender.evaluate('bpy.app.version < (4, 1)')) {
        return context.skip('this Blender puts none off');
    }

    await blender.open(FULL_RIG);

    const before = await withoutAddOn('bpy.data.filepath', EVERYTHING);
    const [early, late] = ['early.blend', 'late.blend'].map((name) => scratchFile(blender, name));

    await blender.evaluate('from camera_remote.ui.service import service\nservice.stop()');
    await blender.evaluate(EDIT_A_TEXT);
    await blender.evaluate(AUTO_SAVE_SOON);
    await sleep(62000);

    const {port, searchParams} = new URL(await blender.evaluate('service.start(port=0, lan=False)\nservice.companion.server.pairing.text'));

    Object.assign(blender, {port, token: searchParams.get('token')});

    const phone = await startDrivenTake();

    await keepAutoSave(early);
    await blender.evaluate(EDIT_A_TEXT.replace('OUTLINER', 'PROPERTIES'));
    await blender.evaluate(AUTO_SAVE_SOON);
    await keepAutoSave(late);
    await phone.finishTake();
    assert.deepEqual([await withoutAddOn(early, EVERYTHING), await withoutAddOn(late, EVERYTHING)], [before, before]);
});

test('a file written with no warning, as the last session is, is mended when it opens', async () => {
    await blender.open(RIG_WITH_DRIVER);

    const before = [await blender.evaluate(DESCRIBE_RIG), await blender.evaluate(LOOKS)];
    const file = scratchFile(blender, 'last session.blend');
    const phone = await startDrivenTake();

    await blender.evaluate(`
        from camera_remote.ui.service import service
        service.companion.studio.feeds.target.frame((8, 8))
        warnings = list(bpy.app.handlers.save_pre)
        bpy.app.handlers.save_pre.clear()
        bpy.ops.wm.save_as_mainfile(filepath=${file}, copy=True)
        bpy.app.handlers.save_pre.extend(warnings)
    `);
    await phone.finishTake();
    await phone.leave();

    const [position, constraints, looks] = await withoutAddOn(file, `[[*c.matrix_world.translation], c.constraints.keys(), ${LOOKS}]`);

    assert.ok(constraints.includes('Camera Remote Override'));
    assert.notDeepEqual(looks, before[1]);
    position.forEach((value, axis) => assertNear(value, before[0].states[0].position[axis], 1e-5));

    await blender.evaluate(`bpy.ops.wm.open_mainfile(filepath=${file})`);
    assert.deepEqual([await blender.evaluate(DESCRIBE_RIG), await blender.evaluate(LOOKS)], before);
});
