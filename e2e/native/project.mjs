import {execFile} from 'node:child_process';
import {existsSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const read = (...path) => readFileSync(join(ROOT, ...path), 'utf8');

export const exists = (...path) => existsSync(join(ROOT, ...path));

export const listFiles = (folder, pattern) =>
    readdirSync(join(ROOT, folder), {recursive: true})
        .filter((name) => pattern.test(name))
        .map((name) => join(folder, name));

export const readXml = (...path) => new DOMParser({onError: onWarningStopParsing}).parseFromString(read(...path), 'text/xml');

export const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

export const run = (command, args, cwd = ROOT) => promisify(execFile)(command, args, {cwd, maxBuffer: Infinity});

export const runReactNative = (args, cwd) => run(process.execPath, [join(ROOT, 'node_modules/react-native/cli.js'), ...args], cwd);

export const makeScratchFolder = () => {
    const folder = mkdtempSync(join(tmpdir(), 'camera-remote-native-'));

    after(() => rmSync(folder, {recursive: true}));

    return folder;
};

export const APP = {...JSON.parse(read('app.json')), version: JSON.parse(read('package.json')).version};
