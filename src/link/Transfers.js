import {createNanoEvents} from 'nanoevents';
import {onActivityChange} from '../device/AppActivity';
import {reportError} from '../device/CrashReports';
import {clearDownloads} from '../device/Downloads';
import {holdAwake} from '../device/KeepAwake';
import {openSystemSettings} from '../device/Permissions';
import {isPhotosBlocked} from '../device/Photos';
import {createLiveValue} from '../lib/LiveValue';
import {followRecords} from './Records';
import {createReports, isOpen} from './Reports';
import {failure, saveRecording} from './Save';

const MAX_SIZE_BYTES = 4294967296;

// The queue that takes finished recordings to Photos, one at a time.
export const createTransfers = (link) => {
    const events = createNanoEvents();
    const takes = followRecords(link, 'takes');
    const recordings = followRecords(link, 'recordings');
    const reports = createReports(link, recordings);
    const ready = Promise.all([reports.loaded, clearDownloads().catch(reportError)]);
    const isSaving = createLiveValue(false);
    const queue = new Set();
    let currentId = null;
    let isInBackground = false;
    let releaseAwake;

    const show = ({id, phoneState, errorText = null}) => events.emit('change', {id, phoneState, errorText});

    const announce = (id, result) => {
        show({id, ...result});

        return reports.send({id, ...result});
    };

    const isSaved = (id) => reports.isSaved(id) || recordings.get(id)?.phoneState === 'saved';

    const findResultWithoutDownload = async ({id, macState, sizeBytes, errorText}) => {
        if (isSaved(id)) {
            return {phoneState: 'saved'};
        }

        if (macState === 'failed') {
            return failure(errorText ?? 'fileMissing');
        }

        if (sizeBytes > MAX_SIZE_BYTES) {
            return {phoneState: 'tooLarge'};
        }

        return (await isPhotosBlocked()) ? failure('photosDenied') : null;
    };

    // Gives the result to report, 'later' when the recording must wait, or null when it is not this phone's to save.
    const transfer = async (recording) => {
        const {id} = recording;

        await ready;

        const result = await findResultWithoutDownload(recording);

        if (result) {
            return result;
        }

        const error = await announce(id, {phoneState: 'transferring'});

        if (error?.reason === 'linkLost') {
            return 'later';
        }

        if (error?.reason === 'busy') {
            show(recordings.get(id) ?? recording);

            return null;
        }

        if (error || isInBackground) {
            return failure(error ? 'downloadFailed' : 'backgrounded');
        }

        return saveRecording(recording, link.getEndpoint(), (phoneProgress) => events.emit('progress', {id, phoneProgress}));
    };

    const run = async (id) => {
        currentId = id;

        const result = await transfer(recordings.get(id)).catch((error) => {
            reportError(error);

            return failure('downloadFailed');
        });

        currentId = null;

        if (result !== 'later') {
            queue.delete(id);

            if (result) {
                announce(id, result);
            }
        }

        advance();
    };

    const advance = () => {
        const isConnected = link.getStatus().state === 'connected';

        [...queue]
            .filter((id) => id !== currentId)
            .forEach((id) => {
                if (!recordings.has(id)) {
                    queue.delete(id);
                } else if (!isConnected && !link.isRetrying()) {
                    queue.delete(id);
                    announce(id, failure('downloadFailed'));
                }
            });

        const nextId = [...queue].find((id) => recordings.get(id)?.macState !== 'writing');

        if (nextId && !currentId && isConnected && !isInBackground) {
            run(nextId);
        }

        isSaving.set(queue.size > 0);
    };

    const enqueue = ({id, phoneState}) => {
        if (queue.has(id) || isSaved(id)) {
            return;
        }

        queue.add(id);

        if (phoneState === 'failed') {
            announce(id, {phoneState: 'pending'});
        }
    };

    const saveAll = (isWanted) => {
        [...recordings.values()].filter(isWanted).forEach(enqueue);
        advance();
    };

    // The app was closed while it saved. If the take is another phone's, the companion says so.
    const isAbandoned = (recording) =>
        link.isOperator() &&
        link.hasCapability('autoSave') &&
        takes.get(recording.takeId)?.state === 'saving' &&
        isOpen(recording) &&
        !reports.isHeld(recording.id);

    link.on('status', () => saveAll(isAbandoned));

    link.on('state', ({roles}) => {
        if (link.getStatus().state === 'connected') {
            saveAll((recording) => roles && isAbandoned(recording));
        }
    });

    onActivityChange((activity) => {
        isInBackground = activity === 'background';
        advance();
    });

    isSaving.subscribe((saving) => {
        releaseAwake?.();
        releaseAwake = saving ? holdAwake() : null;
    });

    return {
        isSaving,

        on: (event, listener) => events.on(event, listener),

        saveTake: (id) => saveAll(({takeId}) => takeId === id),

        retry: async (recordingId) => {
            await ready;

            if (isSaved(recordingId)) {
                announce(recordingId, {phoneState: 'saved'});
            } else if (!queue.has(recordingId) && (await isPhotosBlocked())) {
                announce(recordingId, failure('photosDenied'));
                openSystemSettings();
            } else {
                saveAll(({id}) => id === recordingId);
            }
        },
    };
};
