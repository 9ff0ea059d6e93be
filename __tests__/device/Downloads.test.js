import {blobUtilModule, bootPhone, emitNative} from './nativeSide';

const URL = 'http://127.0.0.1:9000/recordings/r1';

let files;
let native;
let downloads;

const start = (fileName = 'street_CamA_T003.mp4') => {
    const onProgress = jest.fn();
    const download = downloads.startDownload({url: URL, token: 'ABCD2345', fileName, onProgress});
    const [options, taskId, , , , , reply] = native.fetchBlob.mock.calls[0];

    const finish = (status, sizeBytes) => {
        files.set(options.path, sizeBytes);
        emitNative('ReactNativeBlobUtilState', {taskId, status});
        reply(null, 'path', options.path);
    };

    return {...download, onProgress, taskId, finish, fail: reply};
};

beforeEach(() => {
    files = new Map();
    native = blobUtilModule({
        enableProgressReport: jest.fn(),
        cancelRequest: jest.fn(),
        stat: (path, reply) => reply(null, {size: String(files.get(path))}),
        exists: (path, reply) => reply(files.has(path), false),
        unlink: (path, reply) => reply(files.delete(path) ? null : 'Failed to delete'),
    });
    bootPhone('android', {ReactNativeBlobUtil: native});
    downloads = require('../../src/device/Downloads');
});

test('asks for the file with the code, into the cache, and follows no redirect', () => {
    const {path, taskId} = start();

    expect(path).toBe('/cache/transfers/street_CamA_T003.mp4');
    expect(native.fetchBlob.mock.calls[0].slice(0, 5)).toEqual([
        {path, overwrite: true, followRedirect: false},
        taskId,
        'GET',
        URL,
        {Authorization: 'Bearer ABCD2345'},
    ]);
});

test.each([
    ['../../Documents/settings', '__.._Documents_settings'],
    ['take.mp4?append=true', 'take.mp4_append=true'],
    ['..', '_'],
    ['거리 카메라_T001.mp4', '거리 카메라_T001.mp4'],
])('keeps a file named %j inside its folder', (fileName, stored) => {
    expect(start(fileName).path).toBe(`/cache/transfers/${stored}`);
});

test('reports progress as numbers, beyond 32 bits', () => {
    const {onProgress, taskId} = start();

    emitNative('ReactNativeBlobUtilProgress', {taskId, written: '4294967296', total: '4294967296'});

    expect(native.enableProgressReport).toHaveBeenCalledWith(taskId, expect.any(Number), expect.any(Number));
    expect(onProgress.mock.calls).toEqual([[4294967296]]);
});

test.each([
    [200, 4294967296],
    [401, 12],
])('gives status %d with the size on disk', async (status, sizeBytes) => {
    const {done, finish} = start();

    finish(status, sizeBytes);

    expect(await done).toEqual({status, sizeBytes});
});

test('rejects when the connection is cut', async () => {
    const {done, fail} = start();

    fail('Download interrupted.');

    await expect(done).rejects.toThrow('Download interrupted.');
});

test('stops the request and rejects on cancel', async () => {
    const {done, cancel, taskId} = start();

    cancel();

    await expect(done).rejects.toThrow('canceled');
    expect(native.cancelRequest).toHaveBeenCalledWith(taskId, expect.any(Function));
});

test('removes files, and does not mind that one is gone', async () => {
    files.set('/cache/transfers/a.mp4', 1).set('/cache/transfers', 0).set('/cache/other', 1);

    await downloads.removeDownload('/cache/transfers/a.mp4');
    await downloads.removeDownload('/cache/transfers/a.mp4');
    await downloads.clearDownloads();

    expect([...files.keys()]).toEqual(['/cache/other']);
});
