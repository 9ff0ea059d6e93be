import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {FACTORY_ANTI_ALIASING, startCompanion} from '../../e2e/support/companion.mjs';
import {parseTrace} from '../../simulator/Trace.mjs';
import {findBlender, ROOT} from '../lib/programs.mjs';

export const WALKER_IN_FRAME = {x: 0.5, y: 0.55};

const here = (name) => fileURLToPath(new URL(name, import.meta.url));

/** Builds the demo set, and returns `file`. */
export const buildSet = (file) => {
    const command = ['--background', '--factory-startup', '--python-exit-code', '1', '--python', here('build_set.py'), '--', file];
    const {status, stdout, stderr} = spawnSync(findBlender(), command, {encoding: 'utf8', cwd: ROOT});

    if (status !== 0) {
        throw new Error(`Blender could not build the demo set. It must be version 3.4 or later.\n${stdout}${stderr}`);
    }

    return file;
};

/** A new folder for one run of the demo, the trace's samples if there is one, and a way to start Blender there. */
export const prepareShoot = ({scene, trace}) => {
    const samples = trace && parseTrace(readFileSync(trace, 'utf8'));
    const parent = path.join(ROOT, 'dist', 'demo');

    mkdirSync(parent, {recursive: true});

    const folder = mkdtempSync(path.join(parent, `${new Date().toISOString().slice(0, 10)}-`));
    const blend = path.join(folder, scene ? path.basename(scene) : 'windmill.blend');

    const startBlender = (options) =>
        startCompanion({
            antiAliasing: FACTORY_ANTI_ALIASING,
            scene: scene ?? buildSet(blend),
            folder,
            profile: path.join(folder, 'profile'),
            previewSize: undefined,
            showPanel: true,
            python: here('open_copy.py'),
            env: {CAMERA_REMOTE_COPY: blend},
            ...options,
        });

    return {folder, blend, samples, isOwnSet: !scene, startBlender};
};
