import {askPermission, effects, files, hardware} from '../phone/Hardware';

const toHex = (buffer) => Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');

export const saveToPhotos = async (path) => {
    if (!askPermission('photos')) {
        return 'denied';
    }

    if (hardware.get().photosFail || !files.has(path)) {
        return 'failed';
    }

    const video = new Blob(files.get(path));
    const sha256 = toHex(await crypto.subtle.digest('SHA-256', await video.arrayBuffer()));

    effects.savedPhotos.push({fileName: path.split('/').at(-1), sizeBytes: video.size, sha256});

    return 'saved';
};

export const isPhotosBlocked = async () => hardware.get().photos === 'blocked';
