import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertNear} from '../support/poses.mjs';
import {shareBlender} from '../support/shoot.mjs';
import {until} from '../support/until.mjs';
import {assertDriven, DESCRIBE_RIG, drive, FULL_RIG, scratchFile} from './rigs.mjs';

const blender = shareBlender({previewSize: 160});

test('a save straight after an edit at the desk leaves the phone’s optics in place', async () => {
    await blender.open(FULL_RIG);
    await drive(await blender.join('director'));
    await blender.evaluate(`
        bpy.data.objects['Aim'].location.x += 1
        bpy.context.view_layer.update()
        bpy.ops.wm.save_as_mainfile(filepath=${scratchFile(blender, 'edited.blend')}, copy=True)
    `);
    await until(() => blender.evaluate('[camera_state()[name] for name in ("lensMm", "focusDistanceM")] == [85, 2]'));
    await assertDriven(blender);
});

test('a file saved or auto-saved mid-take has the rig as it was', async () => {
    await blender.open(FULL_RIG);

    const before = await blender.evaluate(DESCRIBE_RIG);
    const phone = await blender.join('director');
    const [saved, autoSaved] = ['saved.blend', 'auto-saved.blend'].map((name) => scratchFile(blender, name));

    await phone.call('rec.start');
    await drive(phone);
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
    await assertDriven(blender);
    await phone.finishTake();

    for (const file of [saved, autoSaved]) {
        await blender.evaluate(`bpy.ops.wm.open_mainfile(filepath=${file})`);
        assert.deepEqual(await blender.evaluate(DESCRIBE_RIG), before);
    }

    const report =
        'import bpy; c = bpy.data.objects["Camera"]; bpy.context.scene.frame_set(30); print("RIG", [*c.matrix_world.translation, c.data.lens], *c.constraints.keys())';
    const withoutAddOn = await blender.evaluate(`
        import subprocess
        subprocess.run([bpy.app.binary_path, '-b', '--factory-startup', ${autoSaved}, '--python-expr', '${report}'], capture_output=True, text=True).stdout
    `);

    assert.match(withoutAddOn, /Camera Remote Override/);
    JSON.parse(withoutAddOn.match(/RIG (\[.*\])/)[1]).forEach((value, index) => assertNear(value, [...before.states[0].position, 49][index], 1e-5));
});
