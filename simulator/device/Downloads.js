import {effects, files, hardware} from '../phone/Hardware';

const whileHeld = (signal) =>
    new Promise((resolve) => {
        const check = () => {
            if (signal.aborted || !hardware.get().downloadsHeld) {
                unsubscribe();
                signal.removeEventListener('abort', check);
                resolve();
            }
        };
        const unsubscribe = hardware.subscribe(check);

        signal.addEventListener('abort', check);
        check();
    });

// As on a phone, the body of an error response is written to the file too.
const download = async ({url, token, path, onProgress, signal}) => {
    const response = await fetch(`/relay?${new URLSearchParams({url})}`, {headers: {Authorization: `Bearer ${token}`}, signal});
    const chunks = [];
    let sizeBytes = 0;

    files.set(path, chunks);

    for await (const chunk of response.body) {
        chunks.push(chunk);
        sizeBytes += chunk.length;
        onProgress?.(sizeBytes);
        await whileHeld(signal);
        signal.throwIfAborted();
    }

    return {status: response.status, sizeBytes};
};

export const startDownload = ({url, token, fileName, onProgress}) => {
    const controller = new AbortController();
    const path = `/downloads/${fileName}`;
    const entry = {url, fileName, startedAt: performance.now(), endedAt: null};

    effects.downloads.push(entry);

    const done = download({url, token, path, onProgress, signal: controller.signal}).finally(() => {
        entry.endedAt = performance.now();
    });

    return {path, done, cancel: () => controller.abort()};
};

export const removeDownload = async (path) => {
    files.delete(path);
};

export const clearDownloads = async () => files.clear();
