import assert from 'node:assert/strict';
import {appendFileSync, mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {connectClient} from '../support/client.mjs';
import {startCompanion} from '../support/companion.mjs';
import {assertNear} from '../support/poses.mjs';
import {until} from '../support/until.mjs';
import {probeVideo} from '../support/video.mjs';
import {assertWalkKeyed, encoderOf, needsSignals, processOf, startWalk} from './mishaps.mjs';

const home = mkdtempSync(path.join(tmpdir(), 'camera-remote-test-'));
const [profile, scene, data] = ['profile', 'street.blend', 'profile/datafiles/camera_remote'].map((name) => path.join(home, name));
const IS_ENCODING = "from camera_remote.ui.service import service\nnot (service.companion.studio.recorder.running.videos[0]._child.spool / '1.tif').exists()";
let blender;

// With a process group of its own, as a terminal gives it.
const start = (options) =>
    startCompanion({profile, folder: undefined, windowSize: [320, 240], setup: "import os\nhasattr(os, 'setpgid') and os.setpgid(0, 0)", ...options});

before(async () => {
    blender = await start();
    await blender.evaluate(`bpy.ops.wm.save_as_mainfile(filepath=${JSON.stringify(scene)})`);
});

after(async () => {
    await blender.stop();
    rmSync(home, {recursive: true});
});

const damageStoredData = () => {
    writeFileSync(path.join(data, 'settings.json'), '{"v":1,"folder":"/');

    for (const file of readdirSync(data, {recursive: true}).filter((name) => name.endsWith('.jsonl'))) {
        appendFileSync(path.join(data, file), '{"v":1,"seconds":NaN,"take":{"id":"x","index":"7","name":"","start_frame":1,"started_at":""}}\n{"v":1,"sec');
    }
};

const logOut = async (pid) => [await encoderOf(blender), pid].forEach((each) => process.kill(each, 'SIGTERM'));

const MISHAPS = [
    {mishap: 'Blender is killed', strike: (pid) => process.kill(pid, 'SIGKILL')},
    {mishap: 'its terminal closes while the camera stands still', strike: (pid) => process.kill(-pid, 'SIGHUP'), stillS: 2},
    {mishap: 'the user logs out from a scene that was never saved under its name', strike: logOut, unsaved: "bpy.context.scene.name = 'Night'"},
];

for (const {mishap, strike, stillS = 0, unsaved = 'None'} of MISHAPS) {
    test(`when ${mishap}, the video plays and the take comes back from a torn journal`, needsSignals, async () => {
        await blender.evaluate(unsaved);

        const [today, pid] = [await connectClient(blender, {role: 'director'}), await processOf(blender)];
        const walk = await startWalk(today);
        const startedBy = performance.now();

        await today.call('aperture', {fStop: 2});
        await walk.onFor(2);
        // Until then the encoder may not have started.
        await until(() => blender.evaluate(IS_ENCODING));
        await until(() => performance.now() > startedBy + (2 + stillS) * 1000);

        // Two answers, so that a whole tick lies between this moment and the end.
        const lived = (performance.now() - startedBy) / 1000;

        await blender.evaluate('None');
        await today.call('ping');
        await blender.evaluate('None');
        await strike(pid);
        await blender.exited;
        await blender.stop();
        damageStoredData();
        blender = await start({scene});

        const phone = await connectClient(blender, {role: 'director'});
        const [recording] = phone.recordingsOf(walk.take.id);
        const {durationS} = probeVideo(path.join(home, 'Camera Remote', recording.fileName));

        assert.deepEqual([phone.take(walk.take.id).state, phone.take(walk.take.id).endReason], ['done', 'interrupted']);
        assert.deepEqual([recording.macState, recording.errorText], ['saved', 'phoneLeft']);
        assert.ok(durationS > lived - 1, `${durationS} s of ${lived} s`);
        assertNear(recording.durationS, durationS, 0.01);

        await phone.call('take.rebuild', {id: walk.take.id});
        await assertWalkKeyed(blender, phone.take(walk.take.id), walk.seconds() - 1);
        assert.deepEqual(await blender.evaluate(`[camera_state('${walk.take.name}')[name] for name in ('fStop', 'useDof')]`), [2, true]);
        await phone.leave();
        assert.doesNotMatch(blender.output(), /Traceback/);
    });
}
