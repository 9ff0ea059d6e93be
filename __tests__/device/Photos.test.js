import {blobUtilModule, bootPhone} from './nativeSide';

const PATH = '/cache/transfers/street_CamA_T003.mp4';

const boot = (os, permission) => {
    const native = {
        RNPermissions: {request: jest.fn(async () => permission), check: jest.fn(async () => permission)},
        PhotosWriter: {addVideo: jest.fn(async () => null)},
        ReactNativeBlobUtil: blobUtilModule({copyToMediaStore: jest.fn(async () => 'content://media/1')}),
    };

    bootPhone(os, native);

    return {...native, ...require('../../src/device/Photos')};
};

describe('on iOS', () => {
    test('asks for add-only access and adds the video', async () => {
        const {saveToPhotos, RNPermissions, PhotosWriter} = boot('ios', 'granted');

        expect(await saveToPhotos(PATH)).toBe('saved');
        expect(RNPermissions.request.mock.calls).toEqual([['ios.permission.PHOTO_LIBRARY_ADD_ONLY']]);
        expect(PhotosWriter.addVideo.mock.calls).toEqual([[PATH]]);
    });

    test('adds nothing when access is refused', async () => {
        const {saveToPhotos, PhotosWriter} = boot('ios', 'blocked');

        expect(await saveToPhotos(PATH)).toBe('denied');
        expect(PhotosWriter.addVideo).not.toHaveBeenCalled();
    });

    test('fails when Photos does', async () => {
        const {saveToPhotos, PhotosWriter} = boot('ios', 'granted');

        PhotosWriter.addVideo.mockRejectedValue(new Error('Not enough space'));

        expect(await saveToPhotos(PATH)).toBe('failed');
    });

    test.each([
        ['blocked', true],
        ['denied', false],
        ['granted', false],
    ])('reads "%s" as blocked: %s, without a prompt', async (permission, isBlocked) => {
        const {isPhotosBlocked, RNPermissions} = boot('ios', permission);

        expect(await isPhotosBlocked()).toBe(isBlocked);
        expect(RNPermissions.request).not.toHaveBeenCalled();
    });
});

describe('on Android', () => {
    test('copies into the gallery and needs no permission', async () => {
        const {saveToPhotos, isPhotosBlocked, RNPermissions, ReactNativeBlobUtil} = boot('android', 'blocked');

        expect(await saveToPhotos(PATH)).toBe('saved');
        expect(await isPhotosBlocked()).toBe(false);
        expect(ReactNativeBlobUtil.copyToMediaStore.mock.calls).toEqual([
            [{name: 'street_CamA_T003.mp4', parentFolder: 'Camera Remote', mimeType: 'video/mp4'}, 'Video', PATH],
        ]);
        expect(RNPermissions.request).not.toHaveBeenCalled();
    });

    test('fails when the gallery does', async () => {
        const {saveToPhotos, ReactNativeBlobUtil} = boot('android');

        ReactNativeBlobUtil.copyToMediaStore.mockRejectedValue(new Error('File could not be created'));

        expect(await saveToPhotos(PATH)).toBe('failed');
    });
});
