import assert from 'node:assert/strict';
import {test} from 'node:test';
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

    const everything = `[
        [[*row] for row in c.matrix_world], c.constraints.keys(), bpy.data.objects.keys(), [key for key in c.data.keys() if 'remote' in key],
        c.data.lens, c.data.dof.aperture_fstop, c.data.dof.focus_distance, c.data.dof.use_dof, repr(c.data.dof.focus_object), ${LOOKS}]`;
    const before = await withoutAddOn('bpy.data.filepath', everything);
    const [saved, autoSaved] = ['saved.blend', 'auto-saved.blend'].map((name) => scratchFile(blender, name));
    const phone = await startDrivenTake();

    await blender.evaluate(`bpy.ops.wm.save_as_mainfile(filepath=${saved}, copy=True)`);
    // Older Blenders auto-save the last undo step. The shortest interval is a minute.
    await blender.evaluate(`
        import pathlib, shutil
        paths = bpy.context.preferences.filepaths
        with in_window():
            bpy.ops.ed.undo_push(message='An edit at the desk')
        paths.auto_save_time = 1
        paths.use_auto_save_temporary_files = True
        auto_saves = lambda: list(pathlib.Path(bpy.app.tempdir).parent.glob('*autosave.blend'))
    `);
    await until(() => blender.evaluate('len(auto_saves())'), 180000);
    await blender.evaluate(`paths.auto_save_time = 60\nshutil.copy(auto_saves()[0], ${autoSaved})\nNone`);
    await phone.call('ping');
    await assertDriven(blender);
    assert.equal((await phone.finishTake()).endReason, null);
    assert.deepEqual([await withoutAddOn(saved, everything), await withoutAddOn(autoSaved, everything)], [before, before]);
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
