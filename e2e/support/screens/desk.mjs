import {createHash} from 'node:crypto';
import {existsSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before} from 'node:test';
import {startCompanion} from '../companion.mjs';
import {until} from '../until.mjs';

const DESK = readFileSync(new URL('desk.py', import.meta.url), 'utf8');

export const CAMERA_START = [0, -6, 1.6];

export const SMALL_SET = `
    add_camera('Main')
    add_ramp('Floor', (-10, 0), (10, 0))
`;

/** A video on the computer, in the form in which the simulated Photos lists one. */
const describeVideo = (file) => {
    const bytes = readFileSync(file);

    return {fileName: path.basename(file), sizeBytes: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex')};
};

/**
 * One Blender for all tests of a file. Each test calls the result for a desk of its own: `scene` or a new set.blend,
 * changed by the Python in `build`, with an empty folder and a newly started companion.
 */
export const shareDesk = () => {
    const scratch = mkdtempSync(path.join(tmpdir(), 'camera-remote-desk-'));
    let blender;

    const evaluate = (source) => blender.evaluate(source);
    const call = (name, ...values) => evaluate(`${name}(${values.map((value) => JSON.stringify(value))})`);

    const launch = async () => {
        blender = await startCompanion({profile: path.join(scratch, 'profile')});
        await evaluate(DESK);
    };

    before(launch);

    after(async () => {
        await blender?.stop();
        rmSync(scratch, {recursive: true, force: true});
    });

    return async (build = SMALL_SET, scene) => {
        const home = mkdtempSync(path.join(scratch, 'shoot-'));
        const file = path.join(home, 'set.blend');

        const desk = {
            folder: path.join(home, 'videos'),
            evaluate,
            call,
            camera: (name = 'Main') => call('camera_state', name),
            frame: () => evaluate('bpy.context.scene.frame_current'),
            keysOf: (name) => until(() => call('keys_of', name)),
            videos: (folder = desk.folder) => (existsSync(folder) ? readdirSync(folder).sort() : []).map((name) => describeVideo(path.join(folder, name))),

            /** Stop and Start in the panel, which keeps the port and draws a new code. */
            restartCompanion: async () => {
                const qrText = await call('start_companion', desk.folder, desk.port ?? 0);
                const {hostname, port, searchParams} = new URL(qrText);

                Object.assign(desk, {qrText, host: hostname, port: Number(port), token: searchParams.get('token')});
            },

            /** Saves, quits, and opens the file in a new Blender. */
            comeBackNextDay: async () => {
                await call('save_file', file);
                await blender.stop();
                await launch();
                await call('open_file', file);
                await desk.restartCompanion();
            },
        };

        await (scene ? call('open_file', scene) : call('open_file'));
        await evaluate(build);

        // A real scene stays where its textures are, and is never written to.
        if (!scene) {
            await call('save_file', file);
        }

        await desk.restartCompanion();

        return desk;
    };
};
