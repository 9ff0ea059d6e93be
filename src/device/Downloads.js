import BlobUtil from 'react-native-blob-util';

const PROGRESS_INTERVAL_MS = 200;

const folder = () => `${BlobUtil.fs.dirs.CacheDir}/transfers`;

// `done` resolves on any HTTP status, with an error's body in the file, and iOS ignores a full disk:
// the caller judges by the status and by the size on disk.
export const startDownload = ({url, token, fileName, onProgress}) => {
    const path = `${folder()}/${fileName.replace(/[/\\?]|^\.+/g, '_')}`;

    const task = BlobUtil.config({path, overwrite: true, followRedirect: false})
        .fetch('GET', url, {Authorization: `Bearer ${token}`})
        .progress({interval: PROGRESS_INTERVAL_MS}, (receivedBytes) => onProgress(receivedBytes));

    const done = task.then(async (response) => ({status: response.info().status, sizeBytes: (await BlobUtil.fs.stat(path)).size}));

    return {path, done, cancel: () => task.cancel()};
};

// Android fails to unlink what is not there.
export const removeDownload = async (path) => {
    if (await BlobUtil.fs.exists(path)) {
        await BlobUtil.fs.unlink(path);
    }
};

export const clearDownloads = () => removeDownload(folder());
