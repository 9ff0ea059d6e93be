import assert from 'node:assert/strict';
import {existsSync, mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {test} from 'node:test';
import {parse as parseProject} from '@bacons/xcode/json';
import {parse as parsePlist} from 'plist';
import {PNG} from 'pngjs';
import {APP, captures, exists, listFiles, makeScratchFolder, read, readXml, ROOT, run} from './project.mjs';

const SOURCES = 'ios/CameraRemote';
const PROJECT = 'ios/CameraRemote.xcodeproj';

const projectText = read(PROJECT, 'project.pbxproj');
const {objects} = parseProject(projectText);
const info = parsePlist(read(SOURCES, 'Info.plist'));
const podfile = read('ios/Podfile');

const objectsOf = (isa) => Object.values(objects).filter((object) => object.isa === isa);

const filesIn = (phase) =>
    objectsOf(phase)[0]
        .files.map((id) => objects[objects[id].fileRef])
        .flatMap((file) => file.children?.map((id) => objects[id]) ?? file)
        .map(({path}) => join('ios', path));

const appSources = () => ['App.js', ...listFiles('src', /\.js$/)].map((file) => read(file)).join('\n');

test('the Xcode project and its scheme refer only to objects that are defined', () => {
    const scheme = readXml(PROJECT, 'xcshareddata/xcschemes/CameraRemote.xcscheme');
    const targets = [...scheme.getElementsByTagName('BuildableReference')].map((reference) => reference.getAttribute('BlueprintIdentifier'));
    const ids = [...captures(projectText, /\b([0-9A-F]{24})\b/g), ...targets];

    assert.deepEqual(
        ids.filter((id) => !objects[id]),
        [],
    );
});

test('the project compiles every source file, and every resource that it names exists', () => {
    const resources = filesIn('PBXResourcesBuildPhase');

    assert.deepEqual(filesIn('PBXSourcesBuildPhase').sort(), listFiles(SOURCES, /\.(swift|m)$/).sort());

    for (const resource of resources) {
        assert.ok(exists(resource), `${resource} is missing`);
    }

    for (const file of listFiles(SOURCES, /\.(strings|xcprivacy|xcassets)$/)) {
        assert.ok(resources.includes(file), `${file} is not copied into the app`);
    }
});

test('the app has its name and version, and starts the component that JavaScript registers', () => {
    const targetSettings = objectsOf('XCBuildConfiguration')
        .map(({buildSettings}) => buildSettings)
        .filter((settings) => settings.INFOPLIST_FILE);
    const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const delegate = read(SOURCES, 'AppDelegate.swift');

    assert.deepEqual(
        targetSettings.map((settings) => [join('ios', settings.INFOPLIST_FILE), settings.MARKETING_VERSION]),
        Array(2).fill([join(SOURCES, 'Info.plist'), APP.version]),
    );
    assert.equal(info.CFBundleDisplayName, APP.displayName);
    assert.ok(delegate.includes(`withModuleName: "${APP.name}"`));
    assert.ok(delegate.includes(`class ${scene.UISceneDelegateClassName.split('.').pop()}:`));
});

test('the app asks for three permissions, each explained in English and Korean', () => {
    const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    const textsIn = (language) =>
        Object.fromEntries([...read(SOURCES, `${language}.lproj/InfoPlist.strings`).matchAll(/^"(\w+)" = "([^"]+)";$/gm)].map((match) => match.slice(1)));

    assert.deepEqual(keys, ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription', 'NSPhotoLibraryAddUsageDescription']);
    assert.deepEqual(textsIn('en'), Object.fromEntries(keys.map((key) => [key, info[key]])));
    keys.forEach((key) => assert.match(textsIn('ko')[key], /[가-힣]/));
    assert.ok(objectsOf('PBXProject')[0].knownRegions.includes('ko'));
});

test('the Podfile compiles a handler for each permission that JavaScript requests', () => {
    const handlers = captures(podfile.match(/^setup_permissions\(.*/m)[0], /'(\w+)'/g);
    const requested = new Set(captures(appSources(), /PERMISSIONS\.IOS\.(\w+)/g));

    assert.deepEqual(handlers.map((name) => name.toUpperCase()).sort(), [...requested].map((name) => name.replaceAll('_', '')).sort());
    handlers.forEach((name) => assert.ok(exists('node_modules/react-native-permissions/ios', name), `${name} is no handler`));
});

test("Viro's two pods are where the Podfile says", () => {
    for (const name of ['ViroReact', 'ViroKit']) {
        const [, path] = podfile.match(new RegExp(`pod '${name}', :path => '(.+)'`));

        assert.ok(exists('ios', path, `${name}.podspec`), `${name} is not in ${path}`);
    }
});

test('the Photos module exports the method that JavaScript calls', () => {
    const [, name, method] = read('src/device/Photos.js').match(/NativeModules\.(\w+)\.(\w+)/);

    assert.match(read(SOURCES, `${name}.m`), new RegExp(`@implementation ${name}\\s+RCT_EXPORT_MODULE\\(\\)[^]*RCT_EXPORT_METHOD\\(${method}:`));
});

test('cleartext is allowed on the local network only', () => {
    assert.deepEqual(info.NSAppTransportSecurity, {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true});
});

test('a screen can set its orientation and status bar, on an iPad too', () => {
    assert.deepEqual(
        info.UISupportedInterfaceOrientations,
        ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map((name) => `UIInterfaceOrientation${name}`),
    );
    assert.equal(info.UIRequiresFullScreen, true);

    // The navigator's status bar options need this key, and React Native's own StatusBar fails under it.
    assert.equal(info.UIViewControllerBasedStatusBarAppearance, true);
    assert.ok(!/<StatusBar\b|\bStatusBar\.set/.test(appSources()), "Use the navigator's options in place of StatusBar");
});

test('every font is listed and copied', () => {
    const own = listFiles('assets/fonts', /\.otf$/);
    const icons = listFiles('node_modules/@react-native-vector-icons/material-design-icons/fonts', /\.ttf$/);

    assert.deepEqual(info.UIAppFonts.toSorted(), [...own, ...icons].map((file) => basename(file)).sort());
    own.forEach((font) => assert.ok(filesIn('PBXResourcesBuildPhase').includes(font), `${font} is not copied into the app`));
});

test('the icon and the launch screen have their pictures', () => {
    const catalogue = join(SOURCES, 'Images.xcassets');
    const icon = PNG.sync.read(readFileSync(join(ROOT, catalogue, 'AppIcon.appiconset/icon.png')));

    for (const contents of listFiles(catalogue, /Contents\.json$/)) {
        JSON.parse(read(contents)).images?.forEach(({filename}) => assert.ok(exists(dirname(contents), filename), `${filename} is missing`));
    }

    assert.deepEqual([icon.width, icon.height, icon.alpha], [1024, 1024, false]);
    assert.ok(exists(catalogue, `${info.UILaunchScreen.UIColorName}.colorset`));
    assert.ok(exists(catalogue, `${info.UILaunchScreen.UIImageName}.imageset`));
});

test('the privacy manifest declares no tracking and gives a reason for each API', () => {
    const privacy = parsePlist(read(SOURCES, 'PrivacyInfo.xcprivacy'));

    assert.equal(privacy.NSPrivacyTracking, false);
    assert.ok(privacy.NSPrivacyAccessedAPITypes.length > 0);
    assert.ok(privacy.NSPrivacyAccessedAPITypes.every((api) => api.NSPrivacyAccessedAPITypeReasons.length > 0));
});

test('the build copies the Firebase file only while there is one', async () => {
    const {shellScript} = objectsOf('PBXShellScriptBuildPhase').find(({name}) => name.includes('Firebase file'));
    const folder = join(makeScratchFolder(), 'with a space');
    const source = join(folder, 'GoogleService-Info.plist');

    const isCopied = async () => {
        await run('env', [`SRCROOT=${folder}`, `TARGET_BUILD_DIR=${folder}`, 'UNLOCALIZED_RESOURCES_FOLDER_PATH=App.app', 'sh', '-c', shellScript]);

        return existsSync(join(folder, 'App.app/GoogleService-Info.plist'));
    };

    mkdirSync(folder);
    writeFileSync(source, '');
    assert.equal(await isCopied(), true);

    rmSync(source);
    assert.equal(await isCopied(), false);
});

test('React Native Firebase still reads the preference that keeps crashes from being sent', () => {
    const ours = read(SOURCES, 'CrashReports.swift');
    const [suite, key] = captures(ours, /"([\w.]+)"/g);

    assert.ok(read('node_modules/@react-native-firebase/app/ios/RNFBApp/RNFBPreferences.m').includes(`@"${suite}"`));
    assert.ok(read('node_modules/@react-native-firebase/crashlytics/ios/RNFBCrashlytics/RNFBCrashlyticsInitProvider.m').includes(`@"${key}"`));
});
