import {parseArgs} from 'node:util';
import {launchBlender} from './lib/blender.mjs';
import {setUpCompanion} from './lib/setup.mjs';

const USAGE = 'Usage: npm run companion -- [--scene FILE] [--port N] [--folder DIR] [--preview-size PX] [--python SCRIPT] [--lan] [--profile DIR]';
const SHELL = process.ppid;
const PARENT_CHECK_MS = 500;

const wholeNumber = (name, text, min, max) => {
    if (text !== undefined && !(/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max)) {
        throw new Error(`--${name} takes a whole number from ${min} to ${max}.`);
    }

    return text && Number(text);
};

const readOptions = () => {
    const text = {type: 'string'};
    const {values} = parseArgs({options: {scene: text, port: text, folder: text, 'preview-size': text, python: text, profile: text, lan: {type: 'boolean'}}});

    return {...values, port: wholeNumber('port', values.port ?? '8765', 0, 65535), previewSize: wholeNumber('preview-size', values['preview-size'], 64, 3840)};
};

try {
    // npm runs scripts in the project's root; paths are meant from where the user typed them.
    process.chdir(process.env.INIT_CWD ?? '.');

    const options = readOptions();

    setUpCompanion();

    const launch = launchBlender({...options, onOutput: (line) => console.error(line)});
    const stop = () => launch.then((blender) => blender.stop()).catch(() => {});

    for (const signal of ['SIGTERM', 'SIGINT', 'SIGHUP']) {
        process.on(signal, stop);
    }

    // npm passes a signal on to its shell only, which ends without a word to this process.
    if (process.env.npm_lifecycle_event === 'companion') {
        setInterval(() => process.ppid === SHELL || stop(), PARENT_CHECK_MS).unref();
    }

    const blender = await launch;

    console.log(`READY ${blender.qrText}`);
    await blender.exited;
} catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    process.exitCode = 1;
}
