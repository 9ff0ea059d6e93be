import {DEFAULT_PORT} from './Pairing';

const FORMAT_VERSION = 1;

export const LANGUAGES = ['en', 'ko'];

export const COLOR_SCHEMES = ['system', 'light', 'dark'];

export const POSE_RATES_HZ = [30, 60];

export const SETTING_RANGES = {
    joystickSensitivity: {min: 0.1, max: 2},
    motionScale: {min: 0.1, max: 100},
    smoothing: {min: 0, max: 1},
    rackSeconds: {min: 0.1, max: 30},
};

const flag = (initial) => ({initial, accepts: (value) => typeof value === 'boolean'});

const text = {initial: '', accepts: (value) => typeof value === 'string'};

const oneOf = (choices, initial) => ({initial, accepts: (value) => choices.includes(value)});

const within = ({min, max}, initial) => ({initial, accepts: (value) => typeof value === 'number' && value >= min && value <= max});

const RULES = {
    language: oneOf(LANGUAGES, null),
    colorScheme: oneOf(COLOR_SCHEMES, 'system'),
    guideSeen: flag(false),
    deviceId: text,
    lastHost: text,
    lastPort: within({min: 1, max: 65535}, DEFAULT_PORT),

    level: flag(false),
    scaleHorizontal: within(SETTING_RANGES.motionScale, 1),
    scaleVertical: within(SETTING_RANGES.motionScale, 1),
    lockHeight: flag(false),
    lockPosition: flag(false),
    lockTilt: flag(false),
    lockRoll: flag(false),
    smoothing: within(SETTING_RANGES.smoothing, 0),
    poseRateHz: oneOf(POSE_RATES_HZ, 30),
    joystickSensitivity: within(SETTING_RANGES.joystickSensitivity, 1),
    sticksInDop: flag(false),

    followFocus: flag(false),
    rackSeconds: within(SETTING_RANGES.rackSeconds, 2),
    countdown: flag(false),
    playWithRec: flag(false),

    guideThirds: flag(false),
    guideCentre: flag(false),
    guideSafeArea: flag(false),
    guideScope: flag(false),
    guideVertical: flag(false),
    guideHorizon: flag(true),
};

// Each setting stands alone, so one damaged value costs none of the others.
const settingsFrom = (stored) =>
    Object.fromEntries(Object.entries(RULES).map(([name, {initial, accepts}]) => [name, accepts(stored?.[name]) ? stored[name] : initial]));

export const DEFAULT_SETTINGS = settingsFrom({});

export const decodeSettings = (json) => {
    try {
        return settingsFrom(JSON.parse(json));
    } catch {
        return DEFAULT_SETTINGS;
    }
};

export const encodeSettings = (settings) => JSON.stringify({version: FORMAT_VERSION, ...settings});
