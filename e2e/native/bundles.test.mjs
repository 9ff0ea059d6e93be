import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {runInNewContext} from 'node:vm';
import {buildBundle} from './bundle.mjs';
import {makeScratchFolder} from './project.mjs';

const words = (text) => text.trim().split(/\s+/);

const HERMES_MAGIC = 'c61fbc03c103191f';

const NOT_IN_HERMES = words('Atomics FinalizationRegistry Iterator SharedArrayBuffer WebAssembly');
const HERMES_INTL = words('Collator DateTimeFormat NumberFormat getCanonicalLocales');

const ON_THE_PHONE = new Set([
    ...runInNewContext('Object.getOwnPropertyNames(globalThis)').filter((name) => !NOT_IN_HERMES.includes(name)),
    ...words('arguments atob btoa TextEncoder __d __r'),
    ...words(`
        AbortController AbortSignal Blob ErrorUtils File FileReader FormData Headers Request Response URL URLSearchParams WebSocket XMLHttpRequest
        cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval clearTimeout fetch global navigator performance process
        queueMicrotask requestAnimationFrame requestIdleCallback self setImmediate setInterval setTimeout window`),
]);

// Reanimated reads these only under Jest and in a browser.
const UNREACHED = ['react-native-reanimated: jest', 'react-native-reanimated: location'];

const NETWORK = words('EventSource WebSocket XMLHttpRequest fetch');

// Every package that can open a connection from JavaScript, and why it does not. A new one needs the same reading.
const QUIET_PACKAGES = {
    'react-native': 'provides the APIs',
    'whatwg-fetch': 'provides the APIs',
    'react-native-worklets': 'provides the APIs',
    'react-native-blob-util': 'downloads only what the app asks for',
    'react-native-svg': 'fetches only for SvgUri, which is not used',
    '@react-native-community/netinfo': 'its probe is switched off in Network.js',
    '@reactvision/react-viro': 'connects only for shared rooms, which are not used',
    'stacktrace-js': 'Crashlytics calls it offline',
    'stacktrace-gps': 'Crashlytics calls it offline',
};

const isOurs = ({file}) => !file.startsWith('node_modules/');
const isMissing = ({name, member}) => !ON_THE_PHONE.has(name) || (name === 'Intl' && member && !HERMES_INTL.includes(member));
const describeAll = (reads) => [...new Set(reads.map(({owner, name}) => `${owner}: ${name}`))];

const folder = makeScratchFolder();

for (const platform of ['ios', 'android']) {
    describe(`the release bundle for ${platform}`, () => {
        let bundle;

        before(async () => {
            bundle = await buildBundle(platform, folder);
        });

        test('compiles to Hermes bytecode', async () => {
            assert.equal((await bundle.compile()).toString('hex', 0, 8), HERMES_MAGIC);
        });

        test("holds the app and this platform's scanner, and nothing of the simulator or the tests", () => {
            const strays = bundle.files.filter(
                (file) => !/^(node_modules\/|src\/|assets\/|(App\.js|index\.js|app\.json|package\.json|__prelude__)$)/.test(file),
            );

            assert.deepEqual(strays, []);
            assert.deepEqual(
                bundle.files.filter((file) => /^node_modules\/(react-native-web|react-dom)\//.test(file)),
                [],
            );
            assert.ok(bundle.files.includes(`src/device/QrScanner.${platform}.js`));
            assert.equal(
                bundle.files.some((file) => file.includes('vision-camera-barcode-scanner')),
                platform === 'android',
            );
        });

        test('our code reads no global that the phone lacks', () => {
            const ours = bundle.globals.filter(isOurs);

            assert.ok(ours.some(({name}) => name === 'setTimeout'));
            assert.deepEqual(describeAll(ours.filter(isMissing)), []);
        });

        test('a library reads such a global only in a file that also tests for it', () => {
            const keyOf = ({file, name}) => `${file} ${name}`;
            const tested = new Set(bundle.globals.filter(({isTested}) => isTested).map(keyOf));
            const untested = bundle.globals.filter((read) => read.owner !== 'react-native' && isMissing(read) && !tested.has(keyOf(read)));

            assert.deepEqual(
                describeAll(untested).filter((read) => !UNREACHED.includes(read)),
                [],
            );
        });

        test("our code names no host, and the companion's socket is the only connection opened from JavaScript", () => {
            const connections = bundle.globals.filter(({name, owner}) => NETWORK.includes(name) && !QUIET_PACKAGES[owner]);

            assert.deepEqual(bundle.urls.filter(isOurs), []);
            assert.deepEqual(describeAll(connections), ['src/link/Channel.js: WebSocket']);
        });
    });
}
