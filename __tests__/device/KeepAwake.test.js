import {bootPhone} from './nativeSide';

test('lets the screen sleep after the last hold, however often another is released', () => {
    let isAwake = false;

    bootPhone('ios', {ReactNativeKCKeepAwake: {activate: () => (isAwake = true), deactivate: () => (isAwake = false)}});

    const {holdAwake} = require('../../src/device/KeepAwake');
    const releaseSaving = holdAwake();
    const releaseShooting = holdAwake();

    releaseSaving();
    releaseSaving();
    expect(isAwake).toBe(true);

    releaseShooting();
    expect(isAwake).toBe(false);
});
