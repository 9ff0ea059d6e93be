// The checks that are too long for CI. Each starts a Blender of its own on loopback, and prints its memory as it goes. Linux and macOS.
//
//     node e2e/faults/soak.mjs messages [--count 100000] [--seed 1]
//     node e2e/faults/soak.mjs take [--minutes 30] [--reconnects 100]

import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import fc from 'fast-check';
import {connectClient} from '../support/client.mjs';
import {startCompanion} from '../support/companion.mjs';
import {assertNear, assertPose, levelPose} from '../support/poses.mjs';
import {probeVideo} from '../support/video.mjs';
import {anyMutatedCall, assertUnharmed, frameOf} from './messages.mjs';

const FPS = 12;
const SAMPLE_MS = 1000 / 60;
const BATCH = 100;
const REPORTS = 10;
const LONGEST_MESSAGES_RUN_MS = 30 * 60000;

// Drawing the desk's viewport in software would cost more than all the rest.
const LIGHT_LOAD = `
bpy.context.scene.render.fps = ${FPS}
next(area for area in bpy.context.window_manager.windows[0].screen.areas if area.type == 'VIEW_3D').type = 'CONSOLE'
`;

const reportMemory = (blender, label) => {
    const rows = execFileSync('ps', ['-A', '-o', 'pid=,ppid=,rss='], {encoding: 'utf8'}).trim().split('\n');
    const processes = rows.map((row) => row.trim().split(/\s+/).map(Number));
    const megabytes = (column) => processes.filter((each) => each[column] === blender.pid).map(([, , kilobytes]) => Math.round(kilobytes / 1024));

    console.log(`${label}: Blender ${megabytes(0)} MB, encoders [${megabytes(1).join(', ')}] MB`);
};

const sendMessages = async (blender, {count, seed}) => {
    const phone = await connectClient(blender, {role: 'director'});
    const deadline = Date.now() + LONGEST_MESSAGES_RUN_MS;

    for (let sent = 0; sent < count; sent += BATCH) {
        assert.ok(Date.now() < deadline, `Out of time after ${sent} messages`);

        if (sent % (count / REPORTS) === 0) {
            reportMemory(blender, `${sent} messages, ${phone.state.takes.length - 1} takes`);
        }

        fc.sample(anyMutatedCall, {seed: seed * count + sent, numRuns: BATCH}).forEach((call) => phone.socket.send(frameOf(call, phone)));

        // The pause keeps under the limit on messages a second.
        await Promise.all([phone.call('role.claim', {role: 'director'}), sleep(BATCH * 1.2)]);
        phone.notifications.length = phone.pictures.length = 0;
    }

    reportMemory(blender, `${count} messages, ${phone.state.takes.length - 1} takes`);
    await phone.call('rec.stop');
};

const shootLongTake = async (blender, {minutes, reconnects}) => {
    const join = async () => {
        const joined = await connectClient(blender, {role: 'director', deviceId: 'soak'});

        await joined.call('viewfinder.start', {maxWidth: 32});

        return joined;
    };

    let phone = await join();
    const start = performance.now();
    const length = minutes * 60000;
    const poseAt = (ms) => levelPose([Math.sin(ms / 3000), -8, 1], 10 * Math.sin(ms / 2000));
    const {take} = await phone.call('rec.start', {t: start});
    let ms = 0;

    for (let leg = 0; leg <= reconnects; leg++) {
        if (leg % Math.ceil(reconnects / REPORTS) === 0) {
            reportMemory(blender, `${(ms / 60000).toFixed(1)} min, ${leg} reconnects`);
        }

        while (ms < (length * (leg + 1)) / (reconnects + 1)) {
            await sleep(start + ms + 2 * SAMPLE_MS - performance.now());
            phone.sendPoses([ms, ms + SAMPLE_MS].map((at) => ({t: start + at, ...poseAt(at)})));
            ms += 2 * SAMPLE_MS;
        }

        if (leg < reconnects) {
            // In turn: a clean close, a cut, and a socket that is left half open.
            await phone.call('ping');
            phone.socket[['close', 'terminate', 'pause'][leg % 3]]();
            phone = await join();
        }
    }

    reportMemory(blender, `${minutes} min, ${reconnects} reconnects`);

    const done = await phone.finishTake({t: start + length});
    const [recording] = phone.recordingsOf(take.id);
    const video = probeVideo(path.join(blender.folder, recording.fileName));

    reportMemory(blender, 'Keyed');
    console.log(`${video.frameCount} frames, ${recording.repeatedFrames} repeated, ${done.gaps} gaps`);
    assert.deepEqual([done.endReason, phone.state.recordings.length], [null, 1]);
    assertNear(video.durationS, done.durationS, 1 / FPS);

    for (let second = 1; second < length / 1000; second += 17) {
        const keyed = await blender.evaluate(`bpy.context.scene.frame_set(${done.startFrame + second * FPS})\ncamera_state('${done.keyedCamera}')`);

        assertPose(keyed, poseAt(second * 1000), {metres: 0.01, degrees: 0.1});
    }
};

const CHECKS = {messages: sendMessages, take: shootLongTake};
const DEFAULTS = {count: 100000, seed: 1, minutes: 30, reconnects: 100};

const {values, positionals} = parseArgs({allowPositionals: true, options: Object.fromEntries(Object.keys(DEFAULTS).map((name) => [name, {type: 'string'}]))});
const check = CHECKS[positionals[0]];

assert.ok(check, `Name a check: ${Object.keys(CHECKS).join(' or ')}`);

const blender = await startCompanion({windowSize: [320, 240], previewSize: 64, setup: LIGHT_LOAD});

try {
    await check(blender, Object.fromEntries(Object.entries(DEFAULTS).map(([name, fallback]) => [name, Number(values[name] ?? fallback)])));
    await assertUnharmed(blender);
    console.log('Passed');
} finally {
    await blender.stop();
}
