import {createLiveValue} from '../lib/LiveValue';
import {createDelayMeter} from './DelayMeter';
import {createMirror} from './Mirror';
import {createStaleWatch} from './StaleWatch';

// The path from the companion's pictures to the screen. A slow screen gets fewer pictures, never later ones.
export const createViewfinder = (link) => {
    const hasPicture = createLiveValue(false);
    const refusal = createLiveValue(null);
    const staleWatch = createStaleWatch();
    const delayMeter = createDelayMeter();

    const mirror = createMirror(link, (before) => followMirror(before));

    let screen = null;
    let stream = null;
    let isDecoding = false;

    const canStream = () => screen !== null && mirror.isConnected && mirror.role !== null && mirror.capabilities.includes('viewfinder');

    const start = () => {
        const started = {waiting: null, shownSequence: undefined};

        stream = started;
        refusal.set(null);
        delayMeter.reset();

        link.call('viewfinder.start', {maxWidth: Math.round(screen.maxWidth)}).catch((error) => {
            if (stream === started && error.reason !== 'linkLost') {
                refusal.set(error);
            }
        });
    };

    const followMirror = (before) => {
        if (!canStream()) {
            stream = null;
            delayMeter.reset();
        } else if (stream === null || mirror.role !== before.role) {
            start();
        }
    };

    const showWaiting = async () => {
        const source = stream;
        const {sequence, t, jpeg} = source.waiting;

        source.waiting = null;
        isDecoding = true;

        const isShown = await screen.show(jpeg).then(
            () => true,
            () => false,
        );

        isDecoding = false;

        // A picture that failed to decode is acknowledged too, or two of them would stop the stream.
        if (source === stream) {
            link.notify('viewfinder.ack', {sequence});

            if (isShown) {
                source.shownSequence = sequence;
                hasPicture.set(true);
                staleWatch.notePicture();
                delayMeter.notePicture(t);
            }
        }

        if (stream?.waiting) {
            showWaiting();
        }
    };

    link.on('picture', (picture) => {
        if (stream) {
            stream.waiting = picture;

            if (!isDecoding) {
                showWaiting();
            }
        }
    });

    link.on('status', ({state, isBusy}) => staleWatch.setLinkTroubled(hasPicture.get() && (state !== 'connected' || isBusy)));

    link.on('roundTrip', delayMeter.noteRoundTrip);

    const clearScreen = () => {
        stream = null;
        hasPicture.set(false);
        staleWatch.reset();
    };

    return {
        hasPicture,
        refusal,
        isStale: staleWatch.isStale,
        delayMs: delayMeter.delayMs,

        shownSequence: () => stream?.shownSequence,

        // Something was sent that should change the picture. For a move, `poseT` is its stamp.
        expectPicture: (poseT) => {
            if (poseT !== undefined) {
                delayMeter.noteMove(poseT);
            }

            if (hasPicture.get()) {
                staleWatch.expectPicture();
            }
        },

        attach: ({show, maxWidth}) => {
            const attached = {show: async (jpeg) => show(jpeg), maxWidth};

            clearScreen();
            screen = attached;

            if (canStream()) {
                start();
            }

            return () => {
                if (screen !== attached) {
                    return;
                }

                // It can only fail when the link is gone, and the stream with it.
                if (stream) {
                    link.call('viewfinder.stop', {}).catch(() => {});
                }

                screen = null;
                clearScreen();
            };
        },
    };
};
