import {createNanoEvents} from 'nanoevents';

// A value that changes too often for the store. Only its subscribers hear of a change.
export const createLiveValue = (initial) => {
    const events = createNanoEvents();
    let current = initial;

    return {
        get: () => current,

        set: (next) => {
            if (next !== current) {
                current = next;
                events.emit('change', next);
            }
        },

        subscribe: (listener) => events.on('change', listener),
    };
};
