import {accessSync, constants, existsSync, readdirSync, statSync} from 'node:fs';
import {homedir} from 'node:os';
import path from 'node:path';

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
