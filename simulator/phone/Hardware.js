import {useSyncExternalStore} from 'react';
import {createLiveValue} from '../../src/lib/LiveValue';

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

const DEFAULTS = {
    arSupported: true,
    tracking: 'normal', // or 'unavailable', 'limited', 'tooFast', 'fewFeatures'
    invalidPose: null, // or 'identity', 'zeros'
    feedsAtRest: true, // false: AR frames come only from a trace
    camera: 'granted', // or 'unasked' (the user will agree), 'denied' (will refuse), 'blocked' (is not asked again)
    photos: 'granted', // the same four
    qrText: null,
    scannerFails: false,
    photosFail: false,
    storageFails: false,
    downloadsHeld: false, // true: a download waits after its first bytes
    activity: 'active', // or 'inactive', 'background'
    network: {type: 'wifi', ipAddress: null, subnet: null},
    safeArea: NO_INSETS,
    landscapeSafeArea: null, // null: as `safeArea`
};

/** The conditions that the simulated phone is in. */
export const hardware = createLiveValue(DEFAULTS);

export const setHardware = (changes) => {
    const unknown = Object.keys(changes).filter((name) => !(name in DEFAULTS));

    if (unknown.length > 0) {
        throw new Error(`The simulated phone has no ${unknown.join(', ')}. It has ${Object.keys(DEFAULTS).join(', ')}.`);
    }

    hardware.set({...hardware.get(), ...changes});
};

export const useHardware = (name) => useSyncExternalStore(hardware.subscribe, () => hardware.get()[name]);

setHardware(window.initialHardware ?? {});

/** What the app has done to the phone, each list in order. */
export const effects = {
    savedPhotos: [],
    downloads: [],
    haptics: [],
    prompts: [],
    crashReports: [],
    settingsOpened: 0,
    picturesShown: 0,
    isScanning: false,
    isTracking: false,
};

/** The app's temporary files: a path's chunks of bytes. */
export const files = new Map();

export const awakeHolds = new Set();

export const askPermission = (name) => {
    const state = hardware.get()[name];

    if (state === 'unasked' || state === 'denied') {
        effects.prompts.push(name);
    }

    if (state === 'unasked') {
        setHardware({[name]: 'granted'});
    }

    return hardware.get()[name] === 'granted';
};
