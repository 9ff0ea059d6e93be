import {existsSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {quit} from './lib/programs.mjs';
import {setUpCompanion} from './lib/setup.mjs';

const USAGE = 'Usage: npm run demo -- [--scene FILE] [--trace FILE] [--scripted]';

// npm runs scripts in the project's root; paths are meant from where the user typed them.
const existingFile = (typed) => {
    const file = typed && path.resolve(process.env.INIT_CWD ?? '.', typed);

    return file && !existsSync(file) ? quit(`There is no file at ${file}`) : file;
};

const readOptions = () => {
    try {
        const {values} = parseArgs({options: {scene: {type: 'string'}, trace: {type: 'string'}, scripted: {type: 'boolean'}}});

        return {scene: existingFile(values.scene), trace: existingFile(values.trace), scripted: values.scripted};
    } catch (error) {
        return quit(`${error.message}\n${USAGE}`);
    }
};

const {scripted, ...inputs} = readOptions();
const hasDisplay = process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY;

setUpCompanion('browser');

// Imported only now, since these need the packages that set-up installs.
const {prepareShoot} = await import('./demo/shoot.mjs');
const {runDemo} = await import(hasDisplay && !scripted ? './demo/desk.mjs' : './demo/scripted.mjs');

try {
    await runDemo(prepareShoot(inputs));
} catch (error) {
    quit(error.message);
}
