import http from 'node:http';

// What the phone's hardware holds and has been asked, for a test to set and read.
export const phone = {};

export const resetPhone = () =>
    Object.assign(phone, {
        network: {type: 'wifi', ipAddress: '192.168.1.30', subnet: '255.255.255.0'},
        activityListeners: new Set(),
        stored: new Map(),
        files: new Map(),
        photos: [],
        answerPhotos: () => 'saved',
        isPhotosBlocked: false,
        settingsOpened: 0,
        awakeHolds: 0,
        mostFiles: 0,
        crashReports: [],
    });

export const setActivity = (activity) => [...phone.activityListeners].forEach((listener) => listener(activity));

// Like blob-util, it succeeds on any status, and its errors quote the request.
const startDownload = ({url, token, fileName, onProgress}) => {
    const path = `/cache/${fileName}`;
    const request = http.get(url, {agent: false, headers: {Authorization: `Bearer ${token}`}});

    phone.files.set(path, 0);
    phone.mostFiles = Math.max(phone.mostFiles, phone.files.size);

    const done = new Promise((resolve, reject) => {
        const fail = () => reject(new Error(`GET ${url} with Bearer ${token} failed`));
        let sizeBytes = 0;

        request.on('error', fail);
        request.on('response', (response) => {
            response.on('error', fail);
            response.on('end', () => resolve({status: response.statusCode, sizeBytes}));
            response.on('data', (chunk) => {
                sizeBytes += chunk.length;

                if (!request.destroyed) {
                    phone.files.set(path, sizeBytes);
                    onProgress(sizeBytes);
                }
            });
        });
    });

    return {path, done, cancel: () => request.destroy()};
};

const saveToPhotos = async (path) => {
    const result = await phone.answerPhotos();

    if (result === 'saved') {
        phone.photos.push({fileName: path.split('/').pop(), sizeBytes: phone.files.get(path)});
    }

    return result;
};

// The modules of src/device that the link uses.
export const device = {
    AppActivity: {
        onActivityChange: (listener) => {
            phone.activityListeners.add(listener);

            return () => phone.activityListeners.delete(listener);
        },
    },
    CrashReports: {reportError: (error) => phone.crashReports.push(error)},
    Downloads: {startDownload, removeDownload: async (path) => phone.files.delete(path), clearDownloads: async () => phone.files.clear()},
    KeepAwake: {
        holdAwake: () => {
            phone.awakeHolds += 1;

            return () => (phone.awakeHolds -= 1);
        },
    },
    Network: {readNetwork: async () => phone.network},
    Permissions: {openSystemSettings: async () => (phone.settingsOpened += 1)},
    Photos: {saveToPhotos, isPhotosBlocked: async () => phone.isPhotosBlocked},
    Storage: {readStored: async (key) => phone.stored.get(key) ?? null, writeStored: async (key, text) => phone.stored.set(key, text)},
};
