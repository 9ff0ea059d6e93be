import {clamp, roundTo} from './Numbers';

export const clampUnit = (position) => clamp(position, 0, 1);

// An even scale in whole steps, of the same shape as the optics' scales.
export const linearScale = ({min, max}, stepSize, detents = [min, max]) => {
    const toPosition = (value) => clampUnit((value - min) / (max - min || 1));
    const fromPosition = (position) => roundTo(min + Math.round((position * (max - min)) / stepSize) * stepSize, 6);

    return {toPosition, fromPosition, detents: [...new Set(detents)], step: (value, direction) => fromPosition(toPosition(value + direction * stepSize))};
};

// Reaching a detent clicks; leaving one does not.
export const crossesDetent = ({detents}, from, to) => detents.some((detent) => detent !== from && (detent - from) * (detent - to) <= 0);

// Thins ascending values until their places are at least a gap apart.
export const spacedApart = (values, placeOf, gap) =>
    values.reduce((kept, value) => (kept.length && placeOf(value) - placeOf(kept[kept.length - 1]) < gap ? kept : [...kept, value]), []);
