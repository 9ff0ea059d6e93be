import assert from 'node:assert/strict';
import {basename, dirname, join} from 'node:path';
import {test} from 'node:test';
import {APP, captures, exists, listFiles, read, readXml} from './project.mjs';

const MAIN = 'android/app/src/main';
const VIRO = 'node_modules/@reactvision/react-viro';

const manifest = readXml(MAIN, 'AndroidManifest.xml');
const gradle = read('android/app/build.gradle');
const [namespace] = captures(gradle, /namespace "(.+)"/g);

const elements = (document, tag) => [...document.getElementsByTagName(tag)];
const nameOf = (element) => element.getAttribute('android:name');
const named = (tag, name) => elements(manifest, tag).find((element) => nameOf(element).endsWith(name));
const readClass = (name) => read(MAIN, 'java', ...namespace.split('.'), `${name}.kt`);

test('every resource parses, and every one that is named exists', () => {
    const files = listFiles(join(MAIN, 'res'), /\.xml$/);

    const defined = files.flatMap((file) => {
        const [kind] = basename(dirname(file)).split('-');
        const {documentElement} = readXml(file);

        return kind === 'values'
            ? elements(documentElement, '*').map((value) => `${value.tagName}/${value.getAttribute('name')}`)
            : `${kind}/${basename(file, '.xml')}`;
    });

    // The abc_ drawables are AppCompat's.
    const used = [join(MAIN, 'AndroidManifest.xml'), ...files].flatMap((file) => captures(read(file), /[">]@(\w+\/(?!abc_)\w+)/g));

    assert.ok(used.includes('mipmap/ic_launcher'));
    assert.deepEqual(
        used.filter((name) => !defined.includes(name)),
        [],
    );
});

test('the app has its name and version, and starts the component that JavaScript registers', () => {
    const [application, activity] = ['application', 'activity'].map((tag) => readClass(nameOf(elements(manifest, tag)[0]).slice(1)));

    assert.ok(application.startsWith(`package ${namespace}\n`));
    assert.ok(activity.startsWith(`package ${namespace}\n`));
    assert.ok(activity.includes(`getMainComponentName(): String = "${APP.name}"`));
    assert.ok(gradle.includes(`versionName "${APP.version}"`));
    assert.equal(elements(readXml(MAIN, 'res/values/strings.xml'), 'string')[0].textContent, APP.displayName);
});

test("with the libraries' manifests merged in, the app asks for five permissions", () => {
    const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
        .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
        .filter((file) => exists(file))
        .map((file) => readXml(file));

    // Viro's manifest is inside its binaries; these are the ones in its published source.
    const viros = ['RECORD_AUDIO', 'NFC', 'VIBRATE', 'INTERNET', 'ACCESS_NETWORK_STATE'].map((name) => `android.permission.${name}`);
    const permissions = [manifest, ...libraries].flatMap((document) => elements(document, 'uses-permission'));
    const removed = permissions.filter((permission) => permission.getAttribute('tools:node') === 'remove').map(nameOf);
    const merged = new Set([...permissions.map(nameOf), ...viros].filter((name) => !removed.includes(name)));

    assert.ok(libraries.length > 0);
    assert.deepEqual(
        [...merged].sort(),
        ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'CAMERA', 'INTERNET', 'VIBRATE'].map((name) => `android.permission.${name}`),
    );
});

test('a release build can reach the companion, and survives a rotation', () => {
    const activity = named('activity', 'MainActivity');

    // The template's placeholder here is false in release builds.
    assert.equal(elements(manifest, 'application')[0].getAttribute('android:usesCleartextTraffic'), 'true');
    assert.match(activity.getAttribute('android:configChanges'), /orientation.*screenSize/);
    assert.equal(activity.getAttribute('android:windowSoftInputMode'), 'adjustResize');
});

test('Viro is linked with everything that its own set-up plugin lists', () => {
    const plugin = read(VIRO, 'plugins/withViroAndroid.ts');
    const projects = captures(plugin, /implementation project\((?:path: )?':(\w+)'\)/g);
    const libraries = captures(plugin, /implementation '(.+)'/g);

    assert.ok(projects.length > 0 && libraries.length > 0);

    for (const name of projects) {
        assert.ok(exists(VIRO, 'android', name, 'build.gradle'), `Viro has no ${name}`);
        assert.ok(read('android/settings.gradle').includes(`'${name}'`), `${name} is not included`);
        assert.ok(gradle.includes(`implementation project(":${name}")`), `${name} is not linked`);
    }

    libraries.forEach((name) => assert.ok(gradle.includes(`implementation("${name}")`), `${name} is not linked`));
    assert.ok(readClass('MainApplication').includes('ReactViroPackage(ReactViroPackage.ViroPlatform.AR)'));
    assert.equal(named('meta-data', 'com.google.ar.core').getAttribute('android:value'), 'optional');
    assert.ok(named('package', 'com.google.ar.core'));
});

test("without a Firebase file, ML Kit's uploader is off", () => {
    assert.equal(named('service', 'TransportBackendDiscovery').getAttribute('android:enabled'), '${hasFirebase}');
    assert.deepEqual(captures(gradle, /manifestPlaceholders\["(\w+)"\]/g), captures(read(MAIN, 'AndroidManifest.xml'), /\$\{(\w+)\}/g));
});

test("Firebase's Gradle plugins are the versions that React Native Firebase expects", () => {
    const {android} = JSON.parse(read('node_modules/@react-native-firebase/app/package.json')).sdkVersions;

    assert.deepEqual(captures(read('android/build.gradle'), /classpath\("com\.google\..+:(.+)"\)/g), [
        android.gmsGoogleServicesGradle,
        android.firebaseCrashlyticsGradle,
    ]);
});

test("each of the theme's font families is a file among the app's assets", () => {
    const [assets] = captures(gradle, /assets\.srcDir "(.+)"/g);
    const families = captures(read('src/Theme.js'), /'(Pretendard[\w-]*)'/g);

    assert.ok(families.length > 0);
    families.forEach((family) => assert.ok(exists('android/app', assets, 'fonts', `${family}.otf`), `${family} is missing`));
});
