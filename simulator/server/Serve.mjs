import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, mkdtemp, readdir, readFile, rename, rm, stat, utimes} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {build, preview} from 'vite';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const CACHE = path.join(ROOT, 'node_modules', '.cache', 'simulator');
const SOURCES = ['App.js', 'index.js', 'app.json', 'package-lock.json', 'src', 'simulator', 'assets/fonts'];
const KEEP_BUILDS_MS = 60 * 60 * 1000;

const config = {configFile: path.join(ROOT, 'simulator', 'vite.config.mjs'), configLoader: 'native', logLevel: 'error'};

const hashInto = async (hash, file) => {
    if ((await stat(file)).isDirectory()) {
        for (const name of (await readdir(file)).sort()) {
            await hashInto(hash, path.join(file, name));
        }
    } else {
        hash.update(file).update(await readFile(file));
    }
};

const removeOldBuilds = async () => {
    for (const name of await readdir(CACHE)) {
        const folder = path.join(CACHE, name);
        const stats = await stat(folder).catch(() => null);

        if (stats && Date.now() - stats.mtimeMs > KEEP_BUILDS_MS) {
            await rm(folder, {recursive: true, force: true});
        }
    }
};

/** The folder of a build of today's sources. A build appears by one rename, so parallel runs never see half of one. */
export const buildSimulator = async () => {
    const hash = createHash('sha256');

    for (const source of SOURCES) {
        await hashInto(hash, path.join(ROOT, source));
    }

    const folder = path.join(CACHE, hash.digest('hex').slice(0, 16));

    if (!existsSync(folder)) {
        await mkdir(CACHE, {recursive: true});
        await removeOldBuilds();

        const draft = await mkdtemp(path.join(CACHE, 'draft-'));

        try {
            await build({...config, build: {outDir: draft, emptyOutDir: true}});
            await rename(draft, folder);
        } catch (error) {
            if (!existsSync(folder)) {
                throw error;
            }
        } finally {
            await rm(draft, {recursive: true, force: true});
        }
    }

    await utimes(folder, new Date(), new Date());

    return folder;
};

/** Serves the simulator on a free loopback port: the desk page at `url`, the phone's screen alone at `phone.html`. */
export const serveSimulator = async () => {
    const server = await preview({...config, build: {outDir: await buildSimulator()}, preview: {port: 0}});

    return {url: server.resolvedUrls.local[0], close: () => server.close()};
};
