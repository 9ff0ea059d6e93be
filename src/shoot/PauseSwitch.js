import {canOperate} from './Mirror';

// Whether this phone is paused. The phone decides and the companion only mirrors it, except that Reset pauses from there.
export const createPauseSwitch = (link, mirror, onChange) => {
    let isPaused = true;
    let callsInFlight = 0;
    let epochWhenTold = null;

    // Unlike an echo of our own call, Reset comes with a new epoch and still stands once every call has been answered.
    const noticeReset = () => {
        if (canOperate(mirror) && callsInFlight === 0 && mirror.isPaused && mirror.target?.epoch !== epochWhenTold && !isPaused) {
            isPaused = true;
            onChange();
        }
    };

    const tellCompanion = () => {
        if (!canOperate(mirror)) {
            return;
        }

        // A call that the link dropped is made again on reconnecting.
        const settle = () => {
            callsInFlight -= 1;
            noticeReset();
        };

        callsInFlight += 1;
        epochWhenTold = mirror.target?.epoch;
        link.call('pause', {paused: isPaused}).then(settle, settle);
    };

    const set = (paused) => {
        isPaused = paused;
        tellCompanion();
        onChange();
    };

    return {
        isPaused: () => isPaused,

        set,

        followMirror: (before) => {
            if (mirror.role !== before.role) {
                set(true);
            } else if (mirror.isConnected && !before.isConnected) {
                tellCompanion();
            } else {
                noticeReset();
            }
        },
    };
};
