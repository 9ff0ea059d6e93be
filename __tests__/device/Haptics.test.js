import {bootPhone} from './nativeSide';

test.each(['ios', 'android'])('plays three different effects that the library knows on %s', (os) => {
    const trigger = jest.fn();

    bootPhone(os, {RNHapticFeedback: {trigger}});
    ['detent', 'recStart', 'recStop'].forEach(require('../../src/device/Haptics').playHaptic);

    const effects = trigger.mock.calls.map(([effect]) => effect);

    expect(new Set(effects).size).toBe(3);
    expect(Object.values(require('react-native-haptic-feedback').HapticFeedbackTypes)).toEqual(expect.arrayContaining(effects));
});
