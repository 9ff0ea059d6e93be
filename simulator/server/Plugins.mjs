import {existsSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {normalizePath, transformWithOxc} from 'vite';
import {relay} from './Relay.mjs';

const SIMULATOR = fileURLToPath(new URL('..', import.meta.url));
const DEVICE = path.join(SIMULATOR, '..', 'src', 'device');

const LIBRARY_TWINS = new Map([
    ['@react-navigation/native-stack', 'NativeStack.js'],
    ['@reactvision/react-viro', 'Viro.js'],
    ['react-native-pager-view', 'PagerView.js'],
    ['react-native-safe-area-context', 'SafeArea.js'],
]);

const findTwin = (source, importer) => {
    if (LIBRARY_TWINS.has(source)) {
        return path.join(SIMULATOR, 'libraries', LIBRARY_TWINS.get(source));
    }

    const file = path.resolve(path.dirname(importer), source);
    const twin = path.join(SIMULATOR, 'device', `${path.basename(file, '.js')}.js`);

    return source.startsWith('.') && path.dirname(file) === DEVICE && existsSync(twin) ? twin : null;
};

/** Gives the app a browser twin in place of each adapter or library that needs a phone. Twins may import the originals. */
export const twins = () => ({
    name: 'twins',
    enforce: 'pre',
    resolveId(source, importer) {
        const isApp = importer && !importer.includes('/node_modules/') && !importer.startsWith(normalizePath(SIMULATOR));
        const twin = isApp && findTwin(source, importer);

        return twin ? normalizePath(twin) : null;
    },
});

const OURS_OR_REACT_NATIVE = /^(?!.*\/node_modules\/).*\.js$|\/node_modules\/@?react-native(?!-web\/).*\.js$/;
const MAY_HOLD_WORKLETS = /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler|worklets)['"]/;

/** React Native code keeps JSX in `.js` files, and leaves its worklets for the app's Babel to compile. */
export const reactNativeSyntax = () => ({
    name: 'react-native-syntax',
    enforce: 'pre',
    transform: {
        filter: {id: {include: OURS_OR_REACT_NATIVE, exclude: /^\0/}},
        async handler(source, filename) {
            const options = {filename, babelrc: false, configFile: false, retainLines: true, parserOpts: {plugins: ['jsx']}};
            const compiled = MAY_HOLD_WORKLETS.test(source) && (await transformAsync(source, {...options, plugins: ['react-native-worklets/plugin']}));
            const {code, map} = await transformWithOxc(compiled ? compiled.code : source, filename, {lang: 'jsx', jsx: {runtime: 'automatic'}});

            return {code, map};
        },
    },
});

export const downloadRelay = () => {
    const mount = ({middlewares}) => {
        middlewares.use('/relay', relay);
    };

    return {name: 'download-relay', configureServer: mount, configurePreviewServer: mount};
};
