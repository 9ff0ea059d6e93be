import {hardware} from '../phone/Hardware';

export const readStored = async (key) => localStorage.getItem(key);

export const writeStored = async (key, text) => {
    if (hardware.get().storageFails) {
        throw new Error('The simulated storage is full.');
    }

    localStorage.setItem(key, text);
};
