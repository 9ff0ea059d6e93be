import {createLiveValue} from '../lib/LiveValue';

// The scene's current frame. Under a scrubber it follows the finger, and Blender catches up as fast as it can.
export const createPlayhead = (link) => {
    const frame = createLiveValue(null);

    let companionFrame = null;
    let wanted = null;
    let isSeeking = false;

    const report = (reported) => {
        companionFrame = reported;

        if (!isSeeking) {
            frame.set(reported);
        }
    };

    const seekUntilThere = async () => {
        isSeeking = true;

        try {
            while (wanted !== null) {
                const next = wanted;

                wanted = null;
                await link.call('scene.seek', {frame: next});
                companionFrame = next;
            }
        } catch {
            // Refused or cut off: the scrubber springs back to where the scene is.
            wanted = null;
        }

        isSeeking = false;
        frame.set(companionFrame);
    };

    link.on('state', ({scene}) => scene && report(scene.frame));
    link.on('readout', (readout) => report(readout.frame));

    return {
        frame,

        seek: (to) => {
            wanted = Math.round(to);
            frame.set(wanted);

            if (!isSeeking) {
                seekUntilThere();
            }
        },
    };
};
