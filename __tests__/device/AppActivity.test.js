import {bootPhone, emitNative, eventSource} from './nativeSide';

jest.unmock('react-native/Libraries/AppState/AppState');

test('tells each change until unsubscribed', () => {
    bootPhone('ios', {AppState: {...eventSource(), getConstants: () => ({initialAppState: 'active'}), getCurrentAppState: jest.fn()}});

    const listener = jest.fn();
    const unsubscribe = require('../../src/device/AppActivity').onActivityChange(listener);

    emitNative('appStateDidChange', {app_state: 'inactive'});
    emitNative('appStateDidChange', {app_state: 'background'});
    unsubscribe();
    emitNative('appStateDidChange', {app_state: 'active'});

    expect(listener.mock.calls).toEqual([['inactive'], ['background']]);
});
