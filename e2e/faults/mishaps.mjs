import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {setTimeout as sleep} from 'node:timers/promises';
import {assertPose, levelPose} from '../support/poses.mjs';

/** Python that makes a Blender run by root obey file modes, as any user's does. Its children do so too. */
export const OBEY_FILE_MODES = `
import ctypes, os, sys
if sys.platform == 'linux' and os.geteuid() == 0:
    libc, header, sets = ctypes.CDLL(None), (ctypes.c_uint32 * 2)(0x20080522, 0), (ctypes.c_uint32 * 6)()
    libc.capget(header, sets)
    for capability in (1, 2):  # CAP_DAC_OVERRIDE and CAP_DAC_READ_SEARCH
        libc.prctl(24, capability, 0, 0, 0)  # PR_CAPBSET_DROP
        for index in range(3):
            sets[index] &= ~(1 << capability)
    libc.capset(header, sets)
`;

export const needsSignals = {skip: process.platform === 'win32' && 'Windows has no signals'};

export const processOf = (blender) => blender.evaluate('import os\nos.getpid()');

/** The process of the one video encoder that this Blender runs. */
export const encoderOf = async (blender) => Number(execFileSync('pgrep', ['-P', String(await processOf(blender)), '-f', 'encode_video']));

/** Changes one of the companion's stated limits until the test ends. */
export const setLimit = async (context, blender, name, value) => {
    const before = await blender.evaluate(`from camera_remote.core import limits\nlimits.${name}`);

    context.after(() => blender.evaluate(`limits.${name} = ${before}`));
    await blender.evaluate(`limits.${name} = ${value}`);
};

/** Starts a take in which the camera's X counts the seconds since REC, so that each key tells which moment it holds. */
export const startWalk = async (phone, params) => {
    const start = performance.now();
    const {take} = await phone.call('rec.start', {t: start, ...params});
    let sent = 0;

    const walk = {
        take,
        start,
        seconds: () => sent / 1000,

        /** Sends the samples up to now, as a phone does whose link held them back. */
        catchUp: (through = phone) => {
            for (; start + sent <= performance.now(); sent += 50) {
                through.sendPoses([{t: start + sent, ...levelPose([sent / 1000, 0, 0])}]);
            }
        },

        onFor: async (seconds, through = phone) => {
            for (const end = performance.now() + seconds * 1000; performance.now() < end; await sleep(50)) {
                walk.catchUp(through);
            }

            await through.call('ping');
        },
    };

    return walk;
};

/** The take's keyed camera, at 24 fps, has every frame of the walk's first `seconds`. */
export const assertWalkKeyed = async (blender, take, seconds) => {
    const keys = await blender.evaluate(`
        def key_at(frame):
            bpy.context.scene.frame_set(frame)
            return camera_state(${JSON.stringify(take.keyedCamera)})
        [key_at(${take.startFrame} + index) for index in range(${Math.ceil(seconds * 24)})]
    `);

    assert.ok(keys.length > 0);
    keys.forEach((key, index) => assertPose(key, levelPose([index / 24, 0, 0])));
};
