import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

// The system has one switch, so the screen may sleep only when the last hold is released.
const holds = new Set();

export const holdAwake = () => {
    const release = () => {
        if (holds.delete(release) && holds.size === 0) {
            deactivateKeepAwake();
        }
    };

    holds.add(release);
    activateKeepAwake();

    return release;
};
