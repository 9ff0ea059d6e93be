import {bootPhone, eventSource} from './nativeSide';

const DEFAULT_APP = {appConfig: {name: '[DEFAULT]'}, options: {appId: '1:1:ios:1', projectId: 'test'}};

let globalHandler;

const bootWithFirebase = () => {
    let recordErrorPromise;

    const recorded = new Promise((resolve) => {
        recordErrorPromise = resolve;
    });

    bootPhone('ios', {
        NativeRNFBTurboApp: {...eventSource(), NATIVE_FIREBASE_APPS: [DEFAULT_APP]},
        NativeRNFBTurboCrashlytics: {isCrashlyticsCollectionEnabled: true, recordErrorPromise},
    });

    return {recorded, ...require('../../src/device/CrashReports')};
};

// An error as Hermes gives it, with frames from iOS, Android, native code and a development server.
const thrownOnPhone = (message, fields) =>
    Object.assign(new Error(message), fields, {
        stack: [
            `Error: ${message}`,
            '    at connect (address at /private/var/containers/Bundle/Application/0A1B/CameraRemote.app/main.jsbundle:1:52011)',
            '    at dial (address at index.android.bundle:1:730)',
            '    at apply (native)',
            '    at anonymous (http://192.168.1.7:8081/index.bundle//&platform=ios&dev=true:900:12)',
        ].join('\n'),
    });

beforeEach(() => {
    globalHandler = () => {};
    global.ErrorUtils.getGlobalHandler = () => globalHandler;
    global.ErrorUtils.setGlobalHandler = (handler) => (globalHandler = handler);
    jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('does nothing in a build without Firebase', () => {
    bootPhone('ios', {});
    require('../../src/device/CrashReports').reportError(new Error('Anything'));

    expect(console.warn).not.toHaveBeenCalled();
});

test("sends the error's type, its reason and the stack", async () => {
    const {reportError, recorded} = bootWithFirebase();

    reportError(thrownOnPhone('No answer', {name: 'LinkError', reason: 'noAnswer'}));

    expect(await recorded).toMatchObject({
        message: 'LinkError noAnswer',
        isUnhandledRejection: false,
        frames: [
            {fn: 'connect', file: 'main.jsbundle:1:52011'},
            {fn: 'dial', file: 'index.android.bundle:1:730'},
        ],
    });
});

test.each([
    ['a message', thrownOnPhone('ws://192.168.1.7:9000 refused ABCD2345 for "Secret" at [1.25, 0.5, 1.7]')],
    ['a message that looks like a frame', thrownOnPhone('Bad name\n    at Secret (ABCD2345:1:1)')],
    ['a reason that is no code', thrownOnPhone('Closed', {reason: 'Secret at 192.168.1.7'})],
    ['a thrown text', 'Secret ABCD2345'],
    ['nothing at all', undefined],
])('sends no address, code, name or pose from %s', async (_, error) => {
    const {reportError, recorded} = bootWithFirebase();

    reportError(error);

    expect(JSON.stringify(await recorded)).not.toMatch(/192\.168|ABCD2345|Secret|1\.25|0A1B/);
});

test('leaves fatal errors to React Native', async () => {
    const original = globalHandler;
    const {reportError, recorded} = bootWithFirebase();

    reportError(thrownOnPhone('Anything'));
    await recorded;

    expect(globalHandler).toBe(original);
});

test('does not throw when Firebase is linked but did not start', () => {
    bootPhone('ios', {NativeRNFBTurboApp: {...eventSource(), NATIVE_FIREBASE_APPS: []}, NativeRNFBTurboCrashlytics: {}});

    expect(() => require('../../src/device/CrashReports').reportError(new Error('Anything'))).not.toThrow();
    expect(console.warn).toHaveBeenCalledTimes(1);
});
