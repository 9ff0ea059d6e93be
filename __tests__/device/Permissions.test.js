import {bootPhone} from './nativeSide';

describe.each([
    ['ios', 'ios.permission.CAMERA'],
    ['android', 'android.permission.CAMERA'],
])('on %s', (os, camera) => {
    const boot = (status) => {
        const native = {request: jest.fn(async () => status), check: jest.fn(async () => status), openSettings: jest.fn()};

        bootPhone(os, {RNPermissions: native});

        return {native, ...require('../../src/device/Permissions')};
    };

    test.each([
        ['granted', true],
        ['denied', false],
        ['blocked', false],
        ['unavailable', false],
    ])('reads "%s" as %s, and prompts only on request', async (status, expected) => {
        const {native, hasCamera, requestCamera} = boot(status);

        expect(await hasCamera()).toBe(expected);
        expect(native.check.mock.calls).toEqual([[camera]]);
        expect(native.request).not.toHaveBeenCalled();
        expect(await requestCamera()).toBe(expected);
        expect(native.request.mock.calls).toEqual([[camera]]);
    });

    test("opens the app's own settings, whatever a button passes", async () => {
        const {native, openSystemSettings} = boot();

        await openSystemSettings({nativeEvent: {}});

        expect(native.openSettings.mock.calls).toEqual([['application']]);
    });
});
