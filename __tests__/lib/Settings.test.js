import fc from 'fast-check';
import {decodeSettings, DEFAULT_SETTINGS, encodeSettings} from '../../src/lib/Settings';

test('settings come back as they were stored', () => {
    const settings = {...DEFAULT_SETTINGS, language: 'ko', lastHost: 'studio.local', lastPort: 9000, joystickSensitivity: 0.1, scaleVertical: 100, level: true};

    expect(decodeSettings(encodeSettings(settings))).toEqual(settings);
});

test('format 1 opens', () => {
    const stored = '{"version":1,"language":"ko","guideSeen":true,"lastHost":"192.168.1.20","lastPort":8766,"joystickSensitivity":1.5}';

    expect(decodeSettings(stored)).toMatchObject({language: 'ko', guideSeen: true, lastHost: '192.168.1.20', lastPort: 8766, joystickSensitivity: 1.5});
});

test('a damaged value costs only itself', () => {
    const settings = decodeSettings('{"language":"ko","joystickSensitivity":40,"smoothing":"heavy","lastHost":null}');

    expect(settings).toEqual({...DEFAULT_SETTINGS, language: 'ko'});
});

test.each([null, undefined, '', '{"language":"k', '[]', 'null', '7'])('%p gives the defaults', (stored) => {
    expect(decodeSettings(stored)).toEqual(DEFAULT_SETTINGS);
});

test('whatever is stored, every setting keeps its type', () => {
    const names = Object.keys(DEFAULT_SETTINGS).filter((name) => name !== 'language');

    fc.assert(
        fc.property(fc.constantFrom(...names), fc.jsonValue(), (name, value) => {
            expect(typeof decodeSettings(JSON.stringify({[name]: value}))[name]).toBe(typeof DEFAULT_SETTINGS[name]);
        }),
        {seed: 1},
    );
});
