import assert from 'node:assert/strict';
import {cpSync, readdirSync, symlinkSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {makeScratchFolder, read, ROOT, runReactNative} from './project.mjs';

const FIREBASE = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const FIREBASE_FILES = {ios: 'ios/GoogleService-Info.plist', android: 'android/app/google-services.json'};
const ANDROID_SCANNER = 'react-native-vision-camera-barcode-scanner';
const COPIED = ['package.json', 'react-native.config.js', 'ios/Podfile', 'ios/CameraRemote.xcodeproj', 'android/app/build.gradle', 'android/app/src'];

// Viro is linked by hand, and React Native is the host.
const nativeLibraries = Object.keys(JSON.parse(read('package.json')).dependencies)
    .filter((name) => !['@reactvision/react-viro', 'react-native'].includes(name))
    .filter((name) => readdirSync(join(ROOT, 'node_modules', name)).some((file) => file.endsWith('.podspec')));

// In a copy, so that it does not matter whether this checkout has Firebase files.
const autolink = async (firebaseFile) => {
    const folder = makeScratchFolder();

    COPIED.forEach((path) => cpSync(join(ROOT, path), join(folder, path), {recursive: true}));
    symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));

    if (firebaseFile) {
        writeFileSync(join(folder, firebaseFile), '');
    }

    const {dependencies} = JSON.parse((await runReactNative(['config'], folder)).stdout);
    const linkedOn = (platform) =>
        Object.keys(dependencies)
            .filter((name) => dependencies[name].platforms[platform])
            .sort();

    return {ios: linkedOn('ios'), android: linkedOn('android')};
};

const without = (names) => nativeLibraries.filter((name) => !names.includes(name));

test('a fresh clone links every native library but Firebase, and the scanner package on Android only', async () => {
    assert.deepEqual(await autolink(), {ios: without([...FIREBASE, ANDROID_SCANNER]), android: without(FIREBASE)});
});

test('a Firebase file for iOS links Firebase there alone', async () => {
    assert.deepEqual(await autolink(FIREBASE_FILES.ios), {ios: without([ANDROID_SCANNER]), android: without(FIREBASE)});
});

test('a Firebase file for Android links Firebase there alone', async () => {
    assert.deepEqual(await autolink(FIREBASE_FILES.android), {ios: without([...FIREBASE, ANDROID_SCANNER]), android: nativeLibraries});
});
