import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join, relative, resolve} from 'node:path';
import babel from '@babel/core';
import {originalPositionFor, TraceMap} from '@jridgewell/trace-mapping';
import {ROOT, run, runReactNative} from './project.mjs';

const HERMESC = join(
    createRequire(import.meta.url).resolve('hermes-compiler/package.json'),
    '../hermesc',
    {linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe'}[process.platform],
);

const GLOBAL_OBJECTS = ['global', 'globalThis', 'window', 'self'];

// A package's name, or the path of a file of our own.
const ownerOf = (file) => file.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? file;

// Lists each read of a global as {owner, file, name, member, isTested} and each text with a URL as {owner, file, text}.
const scan = (code, fileAt) => {
    const globals = [];
    const urls = [];

    const place = ({node}) => {
        const file = fileAt(node.loc.start);

        return {file, owner: ownerOf(file)};
    };

    const noteUrl = (path, text) => {
        if (/\b(https?|wss?):\/\/[\w[]/.test(text)) {
            urls.push({...place(path), text});
        }
    };

    babel.traverse(babel.parseSync(code, {babelrc: false, configFile: false, sourceType: 'script'}), {
        ReferencedIdentifier(path) {
            const {name} = path.node;
            const member = path.key === 'object' && !path.parent.computed ? path.parent.property.name : undefined;

            if (GLOBAL_OBJECTS.includes(name) && member) {
                // Reading a missing property gives undefined, as typeof does.
                globals.push({...place(path), name: member, isTested: true});
            } else if (!path.scope.getBinding(name)) {
                globals.push({...place(path), name, member, isTested: path.parent.operator === 'typeof'});
            }
        },
        StringLiteral: (path) => noteUrl(path, path.node.value),
        TemplateElement: (path) => noteUrl(path, path.node.value.raw),
    });

    return {globals, urls};
};

// Makes a platform's release bundle as Xcode and Gradle do, and reads what is in it.
export const buildBundle = async (platform, folder) => {
    const output = join(folder, `${platform}.js`);

    await runReactNative([
        'bundle',
        ...['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'],
        ...['--bundle-output', output, '--sourcemap-output', `${output}.map`],
    ]);

    const map = new TraceMap(readFileSync(`${output}.map`, 'utf8'));
    const inProject = (source) => relative(ROOT, resolve(ROOT, source));

    return {
        files: map.sources.map(inProject),
        ...scan(readFileSync(output, 'utf8'), (position) => inProject(originalPositionFor(map, position).source ?? 'node_modules/metro')),
        compile: async () => {
            await run(HERMESC, ['-O', '-w', '-emit-binary', '-out', `${output}.hbc`, output]);

            return readFileSync(`${output}.hbc`);
        },
    };
};
