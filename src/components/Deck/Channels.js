import {formatDistance, formatFStop, formatLens} from '../../lib/OpticsScales';

// Follow focus and a rack change the optics with every pose, which is more often than anyone can read.
export const OPTICS_READ_EVERY_MS = 50;

const FULL_STOPS = [0.7, 1, 1.4, 2, 2.8, 4, 5.6, 8, 11, 16, 22, 32];

export const CHANNELS = {
    lensMm: {kind: 'lensMm', format: formatLens},
    fStop: {kind: 'fStop', format: formatFStop, numerals: FULL_STOPS},
    focusDistanceM: {kind: 'distanceM', format: formatDistance},
};
