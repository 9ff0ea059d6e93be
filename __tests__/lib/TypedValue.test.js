import fc from 'fast-check';
import {parseTypedValue} from '../../src/lib/TypedValue';
import {checkProperty} from './poses';

const RANGES = {
    lensMm: {min: 8, max: 300},
    fStop: {min: 0.7, max: 32},
    distanceM: {min: 0.05, max: 1000},
    seconds: {min: 0.2, max: 120},
    frame: {min: -100, max: 5000},
};

const parse = (text, kind) => parseTypedValue(text, kind, RANGES[kind]);

test.each([
    ['fStop', 2.8, ['2.8', '2,8', 'f/2.8', 'F2.8', 'T2.8', 'f 2,8', 'ƒ/2.8', '1:2.8', 'Ｆ／２．８', '２，８', ' 2.8\u00a0', '2。8']],
    ['fStop', 0.7, ['.7', 'f/.7', '0,7']],
    ['lensMm', 35, ['35', '35mm', '35 MM', '３５ｍｍ', '35㎜', '35.', '35 밀리', '+35']],
    ['distanceM', 1.5, ['1.5', '1,5 m', '150 cm', '1500mm', '1,500 mm', '1.5 metres', '1.5미터', '150㎝', '1,500']],
    ['distanceM', 1.8288, ['6 ft', "6'", '6’', '6 feet', '6 ft.', '72 in', '72"']],
    ['distanceM', 1.8796, ['6\'2"', '6’ 2”', '6′2″', '6 ft 2 in', '6ft2']],
    ['distanceM', 1000, ['inf', 'Infinity', '∞', '무한대', '1 km', '1,000.0', '1.000,0']],
    ['distanceM', 0.05, ['5 cm', '0,050']],
    ['seconds', 2.5, ['2.5', '2,5 s', '2.5 sec', '2.5초', '2500 ms']],
    ['frame', 1200, ['1200', '1,200', 'frame 1200', '１２００']],
    ['frame', 1000, ['1,000', '1.000']],
    ['frame', -5, ['-5', '−5']],
])('%s %d can be typed in each of its ways', (kind, value, texts) => {
    expect(texts.map((text) => [text, parse(text, kind)])).toEqual(texts.map((text) => [text, {value}]));
});

test.each([
    ['lensMm', 'notANumber', ['', ' ', 'wide', '35 kg', '24-70', '1e2', '0x20', '3 5', '3.5.1', 'f/2.8', 'inf', '.']],
    ['lensMm', 'outOfRange', ['600', '7.9', '-35']],
    ['fStop', 'outOfRange', ['0', 'f/64']],
    ['distanceM', 'ambiguous', ['1,000']],
    ['frame', 'notANumber', ['12.5', '12,5']],
])('%s gives %s', (kind, error, texts) => {
    expect(texts.map((text) => [text, parse(text, kind)])).toEqual(texts.map((text) => [text, {error}]));
});

test('any text gives a value in range or a named error', () => {
    const anyText = fc.oneof(fc.string({unit: 'grapheme'}), fc.string({unit: fc.constantFrom(...'0159.,- fm/\'"')}));

    checkProperty(
        fc.property(anyText, fc.constantFrom(...Object.keys(RANGES)), (text, kind) => {
            const {value, error} = parse(text, kind);

            expect(error ? ['notANumber', 'outOfRange', 'ambiguous'].includes(error) : value >= RANGES[kind].min && value <= RANGES[kind].max).toBe(true);
        }),
        1000,
    );
});
