import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {en} from '../src/locales/en';
import {ko} from '../src/locales/ko';

const ROOT = path.join(__dirname, '..');

// Names and camera terms that Korean operators use as they are.
const UNTRANSLATED = ['common.appName', 'language.code', 'modes.names.dop', 'transport.rec', 'transport.stopTake', 'typed.range', 'saves.transferring'];

const flatten = (tree, prefix = '') =>
    Object.entries(tree).flatMap(([key, value]) => (typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)));

const placeholdersOf = (tree) => Object.fromEntries(flatten(tree).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]));

const read = (file) => readFileSync(path.join(ROOT, file), 'utf8');

const wordsIn = (markdown) => [...markdown.matchAll(/`(\w+)`/g)].map(([, word]) => word);

test('both languages have the same texts with the same placeholders', () => {
    expect(placeholdersOf(ko)).toEqual(placeholdersOf(en));
});

test('every Korean text is in Korean', () => {
    const withoutHangul = flatten(ko).filter(([, text]) => !/[가-힣]/.test(text));

    expect(withoutHangul.map(([key]) => key)).toEqual(UNTRANSLATED);
});

test('every key that the code names exists', () => {
    const keys = flatten(en).map(([key]) => key);
    const sources = readdirSync(path.join(ROOT, 'src'), {recursive: true}).filter((file) => /^(components|hooks|reducers).*\.js$/.test(file));
    const keyPattern = new RegExp(`(?<!send\\()'((?:${Object.keys(en).join('|')})\\.[\\w.]+)'`, 'g');
    const named = sources.flatMap((file) => [...read(path.join('src', file)).matchAll(keyPattern)].map(([, key]) => key));

    expect(named.length).toBeGreaterThan(100);
    expect(named.filter((name) => !keys.some((key) => key === name || key.startsWith(`${name}.`)))).toEqual([]);
});

test('every refusal in the protocol has a text', () => {
    const table = read('docs/protocol.md').split('## Refusals')[1].split('\n## ')[0].split('---').pop().split('\n\n')[0];

    expect(wordsIn(table)).toContain('roleTaken');
    expect(Object.keys(en.refusals)).toEqual(expect.arrayContaining(wordsIn(table)));
});
