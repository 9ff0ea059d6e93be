import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {appendFileSync, chmodSync, existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {assertNear} from '../support/poses.mjs';
import {assertRefused, shareBlender} from '../support/shoot.mjs';
import {until} from '../support/until.mjs';
import {probeVideo} from '../support/video.mjs';
import {assertWalkKeyed, encoderOf, needsSignals, OBEY_FILE_MODES, setLimit, startWalk} from './mishaps.mjs';

// Mounted before Blender starts, since a sandboxed Blender sees no later mount.
const disk = mkdtempSync(path.join(tmpdir(), 'camera-remote-test-'));
const needsDisk = {skip: spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=2m', 'tmpfs', disk]).status !== 0 && 'Mounting a small disk is not allowed here'};

const blender = shareBlender({windowSize: [320, 240], previewSize: 64, setup: OBEY_FILE_MODES});

after(() => {
    spawnSync('umount', ['--lazy', disk]);
    rmSync(disk, {recursive: true});
});

const SETTINGS = 'from camera_remote.ui.service import service\nservice.settings';

const recordInto = (folder) => blender.evaluate(`${SETTINGS}.update(folder=${JSON.stringify(folder)})`);

/** A new file, a new folder with an earlier file in it, and the Director. */
const setUp = async (folder = mkdtempSync(path.join(blender.scratch, 'videos-'))) => {
    writeFileSync(path.join(folder, 'earlier.mp4'), 'an earlier take');
    await blender.open();
    await recordInto(folder);

    return {folder, phone: await blender.join('director')};
};

/** Resolves once the encoder has its file open. */
const startEncodedWalk = async (phone, folder) => {
    const walk = await startWalk(phone);
    const file = path.join(folder, phone.recordingsOf(walk.take.id)[0].fileName);
    const spool = await blender.evaluate('str(service.companion.studio.recorder.running.videos[0]._child.spool)');

    await until(() => walk.onFor(0.1).then(() => !existsSync(path.join(spool, '1.tif'))));

    return {walk, file, spool};
};

const assertVideoFailed = async (phone, walk, errorText) => {
    const take = await phone.finishTake({takeId: walk.take.id, autoSave: true});
    const [recording] = phone.recordingsOf(take.id);

    assert.deepEqual([recording.macState, recording.phoneState, recording.errorText], ['failed', 'failed', errorText]);
    await assertWalkKeyed(blender, take, walk.seconds() - 0.1);
};

const assertEndedSaved = async (phone, walk, file, endReason) => {
    await until(() => phone.take(walk.take.id).state === 'done');

    const take = phone.take(walk.take.id);

    assert.deepEqual([take.endReason, phone.recordingsOf(take.id)[0].macState], [endReason, 'saved']);
    assertNear(probeVideo(file).durationS, take.durationS, 0.05);
    await assertWalkKeyed(blender, take, walk.seconds() - 0.1);
};

const assertEarlierFileKept = (folder) => assert.equal(readFileSync(path.join(folder, 'earlier.mp4'), 'utf8'), 'an earlier take');

test('a killed encoder fails its video at once, and costs neither the motion nor the next take', needsSignals, async () => {
    const {phone, folder} = await setUp();
    const {walk, spool} = await startEncodedWalk(phone, folder);

    process.kill(await encoderOf(blender), 'SIGKILL');
    await until(() => phone.recordingsOf(walk.take.id)[0].macState === 'failed');
    await walk.onFor(0.3);
    await assertVideoFailed(phone, walk, 'encoderFailed');
    assertEarlierFileKept(folder);
    assert.ok(!existsSync(spool));

    await phone.call('rec.start');
    assert.equal(phone.recordingsOf((await phone.finishTake()).id)[0].macState, 'saved');
});

test('a stuck encoder holds up nothing, and is given up on', needsSignals, async (context) => {
    const {phone, folder} = await setUp();
    const {walk} = await startEncodedWalk(phone, folder);

    await setLimit(context, blender, 'HUNG_ENCODER_SECONDS', 0.3);
    process.kill(await encoderOf(blender), 'SIGSTOP');
    await walk.onFor(0.3);
    await assertVideoFailed(phone, walk, 'encoderFailed');
});

test('a video that an emptied temporary folder cut short does not pass as saved', async () => {
    const {phone, folder} = await setUp();
    const {walk, spool} = await startEncodedWalk(phone, folder);

    rmSync(spool, {recursive: true, maxRetries: 10});
    await walk.onFor(1.5);
    await assertVideoFailed(phone, walk, 'encoderFailed');
});

test('a folder removed during a take fails its video at once, and is made anew for the next', needsSignals, async () => {
    const {phone, folder} = await setUp();
    const {walk} = await startEncodedWalk(phone, folder);

    rmSync(folder, {recursive: true});
    await until(() => phone.recordingsOf(walk.take.id)[0].macState === 'failed');
    await assertVideoFailed(phone, walk, 'fileMissing');

    await phone.call('rec.start');
    assert.deepEqual([phone.recordingsOf((await phone.finishTake()).id)[0].fileName], readdirSync(folder));
});

test('a folder that is only moved during a take still gets the whole video', needsSignals, async () => {
    const {phone, folder} = await setUp();
    const {walk, file} = await startEncodedWalk(phone, folder);

    renameSync(folder, `${folder}-moved`);
    await until(() => phone.recordingsOf(walk.take.id)[0].macState === 'failed');
    await walk.onFor(0.3);
    renameSync(`${folder}-moved`, folder);

    const take = await phone.finishTake();

    await until(() => phone.recordingsOf(take.id)[0].macState === 'saved');
    assertNear(probeVideo(file).durationS, take.durationS, 0.05);
});

test('a folder closed to us during a take fails its video, and the next REC is refused', needsSignals, async () => {
    const {phone, folder} = await setUp();
    const {walk} = await startEncodedWalk(phone, folder);

    chmodSync(folder, 0);
    await assertVideoFailed(phone, walk, 'folderUnwritable');
    await assertRefused(phone.call('rec.start'), 'failed', 'folderUnwritable');
    chmodSync(folder, 0o700);
    assertEarlierFileKept(folder);

    await recordInto(path.join(folder, 'earlier.mp4', 'below a file'));
    await assertRefused(phone.call('rec.start'), 'failed', 'folderUnwritable');
    assert.equal(phone.state.recordings.length, 1);
});

test('one camera more than may record at once is refused', async (context) => {
    const {phone} = await setUp();

    await setLimit(context, blender, 'RECORDED_CAMERAS', 1);
    await phone.call('camera.add', {id: 'b', name: 'B'});
    await assertRefused(phone.call('camera.setRecord', {id: 'b', record: true}), 'invalid', 'tooManyRecording');
    assert.equal(phone.state.cameras.filter(({isRecordTarget}) => isRecordTarget).length, 1);
});

test('a REC whose second encoder cannot start leaves nothing behind', async () => {
    const {phone, folder} = await setUp();

    await phone.call('camera.add', {id: 'b', name: 'B'});
    await phone.call('camera.setRecord', {id: 'b', record: true});
    await blender.evaluate(`
        import subprocess
        from unittest import mock
        real, outcomes = subprocess.Popen, [lambda *given, **named: real(*given, **named), mock.Mock(side_effect=OSError(12, 'No memory'))]
        subprocess.Popen = lambda *given, **named: outcomes.pop(0)(*given, **named)
    `);
    await assertRefused(phone.call('rec.start'), 'failed').finally(() => blender.evaluate('subprocess.Popen = real'));

    assert.deepEqual([readdirSync(folder), phone.state.recordings], [['earlier.mp4'], []]);
});

test('a disk that fills stops the take in time, and one that is full at a stroke fails only the video', needsDisk, async (context) => {
    const filler = path.join(disk, 'filler');

    await setLimit(context, blender, 'FREE_DISK_BYTES', 1e6);

    const {phone} = await setUp(disk);
    const first = await startEncodedWalk(phone, disk);

    writeFileSync(filler, Buffer.alloc(1.5e6));
    await assertEndedSaved(phone, first.walk, first.file, 'diskFull');
    await assertRefused(phone.call('rec.start'), 'failed', 'diskFull');
    rmSync(filler);
    await phone.call('reset');

    // Enough detail for the video to outgrow the block of the disk that it already has.
    context.after(() => blender.evaluate(`${SETTINGS}.update(preview_size=64)`));
    await blender.evaluate(`${SETTINGS}.update(preview_size=320)`);
    await blender.evaluate('[add_card(str(n), (n % 12 - 2, 12, n // 12 - 2), (n % 2, n % 3 / 2, n % 5 / 4, 1), size=0.6) for n in range(60)]');

    const [kept, second, encoder] = [readFileSync(first.file), await startEncodedWalk(phone, disk), await encoderOf(blender)];

    process.kill(encoder, 'SIGSTOP');
    await second.walk.onFor(2);
    assert.throws(() => writeFileSync(filler, Buffer.alloc(3e6)), {code: 'ENOSPC'});
    process.kill(encoder, 'SIGCONT');
    await assertVideoFailed(phone, second.walk, 'diskFull');
    assert.deepEqual(readFileSync(first.file), kept);
});

test('a temporary folder that fills stops the take, saved', needsDisk, async (context) => {
    const [temporary, filler] = ['temporary', 'filler'].map((name) => path.join(disk, name));

    rmSync(filler, {force: true});
    mkdirSync(temporary);
    context.after(() => blender.evaluate('tempfile.tempdir = None'));
    await blender.evaluate(`import tempfile\ntempfile.tempdir = ${JSON.stringify(temporary)}`);

    const {phone, folder} = await setUp();
    const {walk, file} = await startEncodedWalk(phone, folder);

    await until(() => {
        assert.throws(() => appendFileSync(filler, Buffer.alloc(3e6)), {code: 'ENOSPC'});

        return phone.take(walk.take.id).state !== 'recording';
    });
    await assertEndedSaved(phone, walk, file, 'diskFull');
});

test('a folder that Blender would take for another is refused, and the longest that is allowed works', needsSignals, async () => {
    const {phone, folder} = await setUp();
    const long = path.join(folder, ...Array(9).fill('x'.repeat(99)));

    for (const misread of [path.join(folder, 'a\\b'), long]) {
        await recordInto(misread);
        await assertRefused(phone.call('rec.start'), 'failed', 'folderName');
    }

    assert.deepEqual(readdirSync(folder), ['earlier.mp4']);
    await recordInto(long.slice(0, 875));
    await phone.call('rec.start');
    assert.equal(phone.recordingsOf((await phone.finishTake()).id)[0].macState, 'saved');
});

for (const [limit, value, endReason] of [
    ['FREE_DISK_BYTES', 1e18, 'diskFull'],
    ['TAKE_SAMPLES', 1, 'tooLong'],
]) {
    test(`a take left running ends saved at ${limit}`, async (context) => {
        const {phone, folder} = await setUp();
        const walk = await startWalk(phone);

        await walk.onFor(0.3);
        await setLimit(context, blender, limit, value);
        await assertEndedSaved(phone, walk, path.join(folder, phone.recordingsOf(walk.take.id)[0].fileName), endReason);
    });
}

test('a take ends saved at its longest length', async (context) => {
    const {phone} = await setUp();

    await setLimit(context, blender, 'TAKE_SECONDS', 1);

    const {take} = await phone.call('rec.start');

    await until(() => phone.take(take.id).state === 'done');
    assert.deepEqual([phone.take(take.id).endReason, phone.recordingsOf(take.id)[0].macState], ['tooLong', 'saved']);
    assert.equal(await blender.evaluate(`len(keys_of('${phone.take(take.id).keyedCamera}'))`), 25);
});

test('a journal that cannot be written costs no take, and catches up once it can', needsSignals, async () => {
    const {phone} = await setUp();
    const data = await blender.evaluate(`${SETTINGS}.data_folder.as_posix()`);
    const {mode} = statSync(data);

    chmodSync(data, 0);

    const unprotected = await startWalk(phone);

    await unprotected.onFor(0.3);
    await assertWalkKeyed(blender, await phone.finishTake(), unprotected.seconds() - 0.1);
    await phone.call('reset');

    const walk = await startWalk(phone);

    await walk.onFor(0.7);
    assert.equal(phone.state.badge, 'noJournal');
    chmodSync(data, mode);
    await until(() => phone.state.badge === null);
    await phone.finishTake();
    await blender.evaluate('bpy.ops.wm.revert_mainfile()');
    await until(() => phone.take(walk.take.id)?.keyedCamera === null);
    await phone.call('take.rebuild', {id: walk.take.id});

    await assertWalkKeyed(blender, phone.take(walk.take.id), walk.seconds() - 0.1);
    assert.equal(phone.recordingsOf(unprotected.take.id)[0].macState, 'saved');
    assert.match(blender.output(), /could not write its journal/);
});

test('odd names work or are refused with the cause, and choose no path and no other file', async () => {
    const folder = path.join(blender.scratch, 'names', "it's $(here) #1");

    mkdirSync(folder, {recursive: true});

    const {phone} = await setUp(folder);
    const names = ['카메라'.normalize('NFD'), '🎥', '../../a#b', '"a b`id`"', 'CON', 'con'];
    const taken = path.join(folder, `${path.parse(await blender.evaluate('bpy.data.filepath')).name}_CON_T001.mp4`);

    writeFileSync(taken, "somebody else's");
    await phone.call('camera.setRecord', {id: phone.target().id, record: false});

    for (const name of names) {
        await phone.call('camera.add', {id: name, name});
        await phone.call('camera.setRecord', {id: name, record: true});
    }

    await assertRefused(phone.call('camera.add', {id: 'twin', name: '카메라'}), 'nameTaken');

    const keepsLongNames = await blender.evaluate('bpy.app.version >= (5, 0)');
    const renaming = phone.call('camera.rename', {id: phone.target().id, name: '가'.repeat(40)});

    await (keepsLongNames ? renaming : assertRefused(renaming, 'invalid', 'nameTooLong'));
    await phone.call('rec.start', {id: '../../take'});

    const recordings = phone.recordingsOf((await phone.finishTake()).id);

    assert.deepEqual(recordings.map(({cameraName}) => cameraName).sort(), names.map((name) => name.normalize('NFC')).sort());
    assert.deepEqual(readdirSync(path.dirname(folder)), [path.basename(folder)]);
    assert.equal(readdirSync(folder).length, names.length + 2);
    assert.equal(new Set(readdirSync(folder).map((name) => name.toLowerCase())).size, names.length + 2);
    assert.equal(readFileSync(taken, 'utf8'), "somebody else's");
    recordings.forEach(({fileName}) => assert.equal(probeVideo(path.join(folder, fileName)).codec, 'h264'));
});
