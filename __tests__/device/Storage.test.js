import {bootPhone} from './nativeSide';

const boot = () => {
    const rows = new Map();
    const native = {
        getValues: async (database, keys) => keys.map((key) => ({key, value: rows.get(`${database}/${key}`) ?? null})),
        setValues: jest.fn(async (database, entries) => entries.forEach(({key, value}) => rows.set(`${database}/${key}`, value))),
    };

    bootPhone('ios', {RNAsyncStorage: native});

    return {native, ...require('../../src/device/Storage')};
};

test('reads back what was written, and null before that', async () => {
    const {readStored, writeStored} = boot();

    expect(await readStored('settings')).toBeNull();
    await writeStored('settings', '{"language":"ko"}');
    expect(await readStored('settings')).toBe('{"language":"ko"}');
});

test('rejects when the write fails', async () => {
    const {native, writeStored} = boot();

    native.setValues.mockRejectedValue(new Error('The disk is full'));

    await expect(writeStored('settings', '{}')).rejects.toThrow('The disk is full');
});
