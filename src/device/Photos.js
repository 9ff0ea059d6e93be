import {NativeModules, Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {check, PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {reportError} from './CrashReports';

const ANDROID_ALBUM = 'Camera Remote';

const addOnIos = async (path) => {
    if ((await request(PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY)) !== RESULTS.GRANTED) {
        return 'denied';
    }

    await NativeModules.PhotosWriter.addVideo(path);

    return 'saved';
};

// From Android 10, the oldest that the app supports, adding one's own media needs no permission.
const addOnAndroid = async (path) => {
    await BlobUtil.MediaCollection.copyToMediaStore({name: path.split('/').pop(), parentFolder: ANDROID_ALBUM, mimeType: 'video/mp4'}, 'Video', path);

    return 'saved';
};

export const saveToPhotos = async (path) => {
    try {
        return await (Platform.OS === 'ios' ? addOnIos(path) : addOnAndroid(path));
    } catch (error) {
        reportError(error);

        return 'failed';
    }
};

export const isPhotosBlocked = async () => Platform.OS === 'ios' && (await check(PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY)) === RESULTS.BLOCKED;
