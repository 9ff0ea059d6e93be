import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const folderOf = (name) => path.join(__dirname, '..', '..', name, 'device');
const exportsOf = (file) => readFileSync(file, 'utf8').match(/(?<=^export const )\w+/gm);

// The tracking adapter runs as it is, on a twin of its library.
const adapters = readdirSync(folderOf('src')).filter((name) => name !== 'TrackingView.js');

test.each(adapters)('%s has a twin with the same exports', (name) => {
    const twin = path.join(folderOf('simulator'), name.replace(/\.(ios|android)/, ''));

    expect(exportsOf(twin).sort()).toEqual(exportsOf(path.join(folderOf('src'), name)).sort());
});
