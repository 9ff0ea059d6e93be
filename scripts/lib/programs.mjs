import {spawnSync} from 'node:child_process';
import {accessSync, constants, existsSync, readdirSync, statSync} from 'node:fs';
import {homedir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const RUFF_HOME = path.join(process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache'), 'camera-remote', 'ruff');

const isRunnable = (file) => {
    try {
        accessSync(file, constants.X_OK);

        return statSync(file).isFile();
    } catch {
        return false;
    }
};

const placesOf = (name) => {
    const folders = name === path.basename(name) ? process.env.PATH.split(path.delimiter) : [''];

    return folders.flatMap((folder) => [name, `${name}.exe`].map((file) => path.resolve(folder, file)));
};

/** The full path of the first of `names` that exists, or null. A bare name is looked up on PATH. */
export const findProgram = (...names) => names.flatMap(placesOf).find(isRunnable) ?? null;

const onMac = (app, program = app) => ['/Applications', path.join(homedir(), 'Applications')].map((folder) => `${folder}/${app}.app/Contents/MacOS/${program}`);

const onWindows = (relative) => ['ProgramFiles', 'ProgramFiles(x86)'].filter((name) => process.env[name]).map((name) => path.join(process.env[name], relative));

const windowsBlenders = () =>
    onWindows('Blender Foundation')
        .filter((folder) => existsSync(folder))
        .flatMap((folder) => readdirSync(folder).map((version) => path.join(folder, version, 'blender')))
        .sort()
        .reverse();

export const findBlender = () => (process.env.BLENDER ? findProgram(process.env.BLENDER) : findProgram('blender', ...onMac('Blender'), ...windowsBlenders()));

export const findBrowser = () =>
    process.env.CHROMIUM
        ? findProgram(process.env.CHROMIUM)
        : findProgram(
              'chromium',
              'chromium-browser',
              'google-chrome',
              'microsoft-edge',
              ...['Chromium', 'Google Chrome', 'Microsoft Edge'].flatMap((app) => onMac(app)),
              ...['Google/Chrome/Application/chrome', 'Microsoft/Edge/Application/msedge'].flatMap(onWindows),
          );

const inVirtualEnvironment = (name) => ['bin', 'Scripts'].map((folder) => path.join(ROOT, '.venv', folder, name));

// Debian's packages are for Debian's Python, which need not be the first on PATH.
export const findPython = () => findProgram(...inVirtualEnvironment('python'), '/usr/bin/python3', 'python3', 'python');

export const findRuff = () => findProgram(...inVirtualEnvironment('ruff'), 'ruff', path.join(RUFF_HOME, 'bin', 'ruff'));

/** Runs a program in the checkout, with its output shown, and tells whether it succeeded. */
export const run = (program, args, options) => spawnSync(program, args, {cwd: ROOT, stdio: 'inherit', ...options}).status === 0;

export const runNode = (args, options) => run(process.execPath, args, options);

/** Ends a command with a message for its user and no stack trace. */
export const quit = (message) => {
    console.error(message);
    process.exit(1);
};
