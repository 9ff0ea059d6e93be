import {existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {launchBlender} from '../../scripts/lib/blender.mjs';
import {until} from './until.mjs';

const PROBE = fileURLToPath(new URL('probe.py', import.meta.url));

export const FACTORY_ANTI_ALIASING = '8';

const dedent = (source) => source.replace(new RegExp(`^${source.match(/^ *(?=\S)/m)[0]}`, 'gm'), '');

/**
 * A real Blender with the companion started: `launchBlender` with a small window, small previews and a temporary folder.
 *
 * `evaluate(source)` runs Python there and gives the value of its last expression; names last from call to call (see probe.py).
 * `setup` is Python that runs before the server starts. `scratch` is a folder for the test's own files, which `stop()` removes.
 * One pass of `antiAliasing` halves the cost of drawing in software, and still leaves the companion a preference to put back.
 */
export const startCompanion = async ({setup, antiAliasing = 'FXAA', python = [], env, ...options} = {}) => {
    const scratch = mkdtempSync(path.join(tmpdir(), 'camera-remote-test-'));
    const probeFolder = path.join(scratch, 'probe');
    const setupScript = path.join(scratch, 'setup.py');
    const folder = 'folder' in options ? options.folder : path.join(scratch, 'videos');
    let requests = 0;
    let hasExited = false;

    mkdirSync(probeFolder);
    writeFileSync(
        setupScript,
        [
            'import bpy, math, mathutils',
            `bpy.context.preferences.system.viewport_aa = '${antiAliasing}'`,
            'bpy.context.preferences.is_dirty = False',
            setup ? dedent(setup) : '',
        ].join('\n'),
    );

    const blender = await launchBlender({
        windowSize: [480, 360],
        previewSize: 320,
        showPanel: false,
        headless: true,
        ...options,
        folder,
        python: [PROBE, python, setupScript].flat(),
        env: {CAMERA_REMOTE_PROBE: probeFolder, ...env},
    });

    blender.exited.then(() => (hasExited = true));

    const evaluate = async (source) => {
        const request = path.join(probeFolder, String(++requests).padStart(6, '0'));

        writeFileSync(`${request}.new`, dedent(source));
        renameSync(`${request}.new`, `${request}.py`);
        await until(() => hasExited || existsSync(`${request}.json`), 180000);

        if (!existsSync(`${request}.json`)) {
            throw new Error(`Blender ended:\n${blender.output()}`);
        }

        const {value, error} = JSON.parse(readFileSync(`${request}.json`, 'utf8'));

        if (error) {
            throw new Error(error);
        }

        return value;
    };

    const stop = async (signal) => {
        await blender.stop(signal);
        rmSync(scratch, {recursive: true, force: true});
    };

    return {...blender, folder, scratch, evaluate, stop};
};
