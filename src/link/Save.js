import {onActivityChange} from '../device/AppActivity';
import {reportError} from '../device/CrashReports';
import {removeDownload, startDownload} from '../device/Downloads';
import {saveToPhotos} from '../device/Photos';
import {formatAuthority} from '../lib/Address';

// Longer than the link waits for a frozen Blender, which serves the file too.
const STALL_MS = 20000;

export const failure = (errorText) => ({phoneState: 'failed', errorText});

const PHOTOS_RESULTS = {saved: {phoneState: 'saved'}, denied: failure('photosDenied'), failed: failure('photosFailed')};

// The downloader also succeeds on an error page and on a full disk, so only the status and the size tell.
const checkDownload = ({status, sizeBytes}, recording) => {
    if (status === 404) {
        return 'fileMissing';
    }

    return status === 200 && sizeBytes > 0 && sizeBytes === recording.sizeBytes ? null : 'downloadFailed';
};

// The downloader's own error texts are dropped here: they can hold the address and the code.
const download = async (recording, {host, port, token}, onProgress) => {
    let percent = 0;
    let received = 0;
    let stallTimer;
    let interrupt;

    const interrupted = new Promise((resolve) => {
        interrupt = resolve;
    });

    const watchForStall = () => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(() => interrupt('downloadFailed'), STALL_MS);
    };

    let hear = (receivedBytes) => {
        const reached = Math.min(100, Math.floor((100 * receivedBytes) / recording.sizeBytes));

        if (receivedBytes > received) {
            received = receivedBytes;
            watchForStall();
        }

        if (reached > percent) {
            percent = reached;
            onProgress(percent / 100);
        }
    };

    const {path, done, cancel} = startDownload({
        url: `http://${formatAuthority(host, port)}/recordings/${encodeURIComponent(recording.id)}`,
        token,
        fileName: recording.fileName,
        onProgress: (receivedBytes) => hear?.(receivedBytes),
    });

    const stopWatching = onActivityChange((activity) => activity === 'background' && interrupt('backgrounded'));
    const finished = done.then(
        (response) => ({errorText: checkDownload(response, recording)}),
        () => ({errorText: 'downloadFailed'}),
    );

    watchForStall();

    const {errorText, isRunning} = await Promise.race([finished, interrupted.then((text) => ({errorText: text, isRunning: true}))]);

    hear = null;
    clearTimeout(stallTimer);
    stopWatching();

    if (isRunning) {
        cancel();
    }

    return {path, errorText};
};

// Brings one recording from the companion into Photos, and gives its `{phoneState, errorText}`.
// Once the file is whole, the background no longer fails it: Android's permission prompt counts as the background.
export const saveRecording = async (recording, endpoint, onProgress) => {
    const {path, errorText} = await download(recording, endpoint, onProgress);
    const result = errorText ? failure(errorText) : PHOTOS_RESULTS[await saveToPhotos(path).catch(() => 'failed')];

    await removeDownload(path).catch(reportError);

    return result;
};
