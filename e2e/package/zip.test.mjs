import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, realpathSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, describe, test} from 'node:test';
import {profileEnvironment} from '../../scripts/lib/blender.mjs';
import {findBlender, findPython, ROOT} from '../../scripts/lib/programs.mjs';
import {connectClient} from '../support/client.mjs';
import {startCompanion} from '../support/companion.mjs';
import {until} from '../support/until.mjs';
import {probeVideo} from '../support/video.mjs';

const LIBRARIES = ['ifaddr', 'segno', 'tornado'];
const {version} = JSON.parse(readFileSync(path.join(ROOT, 'package.json'), 'utf8'));

const LIST_WITH_WHEELS = `
import sys, zipfile
archive = zipfile.ZipFile(sys.argv[1])
for name in archive.namelist():
    inner = zipfile.ZipFile(archive.open(name)).namelist() if name.endswith('.whl') else [name]
    print(*inner, sep='\\n')`;

// Blender cannot list its timers, so they are noted as they start, like the child processes and the listening sockets.
// Dialling the port afterwards would not do: any other companion on this computer may have taken it by then.
const WATCH_FOR_LEFTOVERS = `
    import socket, subprocess
    timers, children, listeners = [], [], []
    register, spawn, listen = bpy.app.timers.register, subprocess.Popen.__init__, socket.socket.listen
    bpy.app.timers.register = lambda function, **options: timers.append(function) or register(function, **options)
    subprocess.Popen.__init__ = lambda child, *args, **options: spawn(child, *args, **options) or children.append(child)
    socket.socket.listen = lambda listener, *args: listen(listener, *args) or listeners.append(listener)

    def running():
        handlers = [handler for name in dir(bpy.app.handlers) if isinstance(hooks := getattr(bpy.app.handlers, name), list) for handler in hooks]
        return {
            "timers": sum(bpy.app.timers.is_registered(timer) for timer in set(timers)),
            "children": sum(child.poll() is None for child in children),
            "sockets": sum(listener.fileno() >= 0 for listener in listeners),
            "handlers": sum("camera_remote" in handler.__module__ for handler in handlers),
            "classes": sum(name.startswith("CAMERA_REMOTE_") for name in dir(bpy.types)),
        }
`;

const scratch = realpathSync(mkdtempSync(path.join(tmpdir(), 'camera-remote-zip-')));
const run = (program, args, env) => execFileSync(program, args, {cwd: ROOT, encoding: 'utf8', env: {...process.env, ...env}});
const zip = run(findPython(), ['scripts/pack_companion.py', '--zip-into', scratch]).trim();

after(() => rmSync(scratch, {recursive: true, force: true}));

test('the zip holds Python source, a licence for each library, and nothing compiled', () => {
    const names = run(findPython(), ['-c', LIST_WITH_WHEELS, zip]).trim().split(/\r?\n/);

    assert.equal(path.basename(zip), `camera_remote-${version}.zip`);
    assert.deepEqual(
        names.filter((name) => !name.endsWith('.py') && !name.includes('.dist-info/')),
        ['camera_remote/LICENSE', 'camera_remote/blender_manifest.toml'],
    );
    assert.deepEqual([...new Set(names.filter((name) => name.includes('.dist-info/licenses/')).map((name) => name.split('-')[0]))], LIBRARIES);
});

const testOn = (blender) => {
    const profile = mkdtempSync(path.join(scratch, 'profile-'));
    let addon;
    let companion;

    const pressStart = async () => {
        const url = new URL(
            await companion.evaluate(`
                bpy.ops.camera_remote.start(lan=False)
                sys.modules["${addon}.ui.service"].service.companion.server.pairing.text
            `),
        );

        return {host: url.hostname, port: Number(url.port), token: url.searchParams.get('token')};
    };

    const startTake = async (address) => {
        const phone = await connectClient(address, {role: 'director'});

        await phone.call('viewfinder.start', {maxWidth: 320});

        const {take} = await phone.call('rec.start');

        await until(() => phone.pictures.length > 0);

        return {phone, take, file: () => path.join(companion.folder, phone.recordingsOf(take.id)[0].fileName)};
    };

    before(async () => {
        const install = ['--background', '--python-exit-code', '1', '--python', path.join('e2e', 'package', 'install.py'), '--', zip];

        addon = /^INSTALLED (\S+)/m.exec(run(blender, install, profileEnvironment(profile)))[1];
        process.env.BLENDER = blender;
        companion = await startCompanion({profile, installedAddon: addon});
        await companion.evaluate(`
            import sys
            bpy.ops.camera_remote.stop()
        `);
        await companion.evaluate(WATCH_FOR_LEFTOVERS);
    });

    after(() => companion?.stop());

    test('it is an extension from 4.2 on, and runs on the libraries from the zip', async (context) => {
        const [name, isModern, files] = await companion.evaluate(`
            import os
            bpy.app.version_string, bpy.app.version >= (4, 2), [os.path.realpath(sys.modules[name].__file__) for name in ${JSON.stringify([addon, ...LIBRARIES])}]
        `);

        context.diagnostic(`Blender ${name}`);
        assert.equal(addon, isModern ? 'bl_ext.user_default.camera_remote' : 'camera_remote');
        assert.deepEqual(
            files.filter((file) => !file.startsWith(profile)),
            [],
        );
    });

    test('Start, then a take, gives a video and a keyed camera', async (context) => {
        context.after(() => companion.evaluate('bpy.ops.camera_remote.stop()'));

        const {phone, file} = await startTake(await pressStart());
        const {id, keyedCamera} = await phone.finishTake();

        assert.equal(phone.greeting.companionVersion, version);
        assert.equal(phone.recordingsOf(id)[0].macState, 'saved', companion.output());
        assert.equal(probeVideo(file()).codec, 'h264');
        assert.equal(await companion.evaluate(`bool(bpy.data.objects[${JSON.stringify(keyedCamera)}].animation_data.action)`), true);
    });

    test('disabling it during a take keeps the video and leaves nothing running, and it can be enabled again', async () => {
        for (const videos of [2, 3]) {
            const {phone, file} = await startTake(await pressStart());

            assert.ok(Object.values(await companion.evaluate('running()')).every((count) => count > 0));

            await companion.evaluate(`with in_window(): bpy.ops.preferences.addon_disable(module="${addon}")`);
            await phone.closed;
            // The operator that holds auto-saves back outlives the add-on by a moment.
            await until(() => companion.evaluate("running()['children'] == running()['classes'] == 0"));

            assert.deepEqual(await companion.evaluate('running()'), {timers: 0, children: 0, sockets: 0, handlers: 0, classes: 0});
            assert.ok(probeVideo(file()).frameCount > 0);
            assert.equal(readdirSync(companion.folder).length, videos);

            await companion.evaluate(`with in_window(): bpy.ops.preferences.addon_enable(module="${addon}")`);
        }

        assert.doesNotMatch(companion.output(), /Traceback|policy violation/i);
    });
};

for (const blender of new Set([findBlender(), process.env.BLENDER_EXTENSION].filter(Boolean))) {
    describe(`the zip, installed in a clean profile of ${blender}`, () => testOn(blender));
}
