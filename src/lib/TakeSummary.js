import {clamp} from './Numbers';

const SIZE_UNITS = ['kB', 'MB', 'GB'];

// Work in progress outranks a failure, so the badge keeps asking for patience until every file is settled.
const COMPUTER_PRECEDENCE = ['writing', 'failed', 'saved'];

const PHONE_PRECEDENCE = ['transferring', 'pending', 'failed', 'tooLarge', 'saved'];

const twoDigits = (number) => String(number).padStart(2, '0');

export const formatClock = (seconds) => `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(Math.floor(seconds % 60))}`;

export const formatSize = (bytes) => {
    const power = clamp(Math.floor(Math.log10(bytes) / 3), 1, SIZE_UNITS.length);

    return `${(bytes / 1000 ** power).toFixed(power === 1 ? 0 : 1)} ${SIZE_UNITS[power - 1]}`;
};

const progressOf = ({phoneState, phoneProgress}) => ({pending: 0, transferring: phoneProgress})[phoneState] ?? 1;

// One computer result and one phone result for a set of recordings.
export const summariseSaves = (recordings) => ({
    macState: COMPUTER_PRECEDENCE.find((state) => recordings.some(({macState}) => macState === state)),
    phoneState: PHONE_PRECEDENCE.find((state) => recordings.some(({phoneState}) => phoneState === state)),
    phoneProgress: recordings.reduce((sum, recording) => sum + progressOf(recording), 0) / recordings.length,
});
