import {clamp, lerp, roundTo} from './Numbers';

export const PRIMES = [14, 18, 24, 35, 50, 85, 135];

const LENS_MARKS = [...PRIMES, 8, 10, 12, 16, 21, 28, 40, 65, 100, 200, 300];

// As engraved on lenses, which is not quite what the powers of two round to.
const THIRD_STOPS = [
    0.7, 0.8, 0.9, 1, 1.1, 1.2, 1.4, 1.6, 1.8, 2, 2.2, 2.5, 2.8, 3.2, 3.5, 4, 4.5, 5, 5.6, 6.3, 7.1, 8, 9, 10, 11, 13, 14, 16, 18, 20, 22, 25, 29, 32,
];

const FOCUS_MARKS = [0.1, 0.3, 0.5, 0.7, 1, 1.5, 2, 3, 5, 10, 20, 100];

const inEachDecade = (values) => [0.01, 0.1, 1, 10, 100, 1000].flatMap((decade) => values.map((value) => roundTo(value * decade, 3)));

const ROUND_STEPS = inEachDecade([1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8]);

// Blender keeps single precision, so f/2.8 comes back as 2.79999995.
const SAME_VALUE = 1e-5;

// Gives half of the travel to 0.5–10 m, where people stand. A logarithm would give it less than a third.
const FOCUS_RING = {warp: (metres) => -((metres + 0.5) ** -0.5), unwarp: (turn) => turn ** -2 - 0.5};

const LOGARITHM = {warp: Math.log, unwarp: Math.exp};

const distanceDecimals = (metres) => (metres < 9.995 ? 2 : metres < 99.95 ? 1 : 0);

const nearestOf = (values, target) => values.reduce((best, value) => (Math.abs(value - target) < Math.abs(best - target) ? value : best));

const createScale = ({min, max}, {warp, unwarp, round, marks, steps = marks}) => {
    const within = (values) => values.filter((value) => value >= min && value <= max).sort((a, b) => a - b);
    const stops = within([min, ...steps, max]);

    return {
        detents: within(marks),

        toPosition: (value) => (warp(clamp(value, min, max)) - warp(min)) / (warp(max) - warp(min)),

        fromPosition: (position) => clamp(round(unwarp(lerp(warp(min), warp(max), clamp(position, 0, 1)))), min, max),

        step: (value, direction) => {
            const ahead = stops.filter((stop) => (stop - value) * direction > value * SAME_VALUE);

            return ahead.length > 0 ? nearestOf(ahead, value) : value;
        },
    };
};

export const logScale = (range) =>
    createScale(range, {...LOGARITHM, round: (value) => Number(value.toPrecision(2)), marks: inEachDecade([1, 2, 5]), steps: ROUND_STEPS});

export const OPTICS_SCALES = {
    lensMm: (range) => createScale(range, {...LOGARITHM, round: (mm) => (mm < 24 ? Math.round(mm * 2) / 2 : Math.round(mm)), marks: LENS_MARKS}),

    fStop: (range) => createScale(range, {...LOGARITHM, round: (fStop) => nearestOf(THIRD_STOPS, fStop), marks: THIRD_STOPS}),

    focusDistanceM: (range) =>
        createScale(range, {...FOCUS_RING, round: (metres) => roundTo(metres, distanceDecimals(metres)), marks: FOCUS_MARKS, steps: ROUND_STEPS}),
};

export const formatLens = (lensMm) => `${roundTo(lensMm, 1)} mm`;

export const formatFStop = (fStop) => `f/${roundTo(fStop, fStop < 1 ? 2 : 1)}`;

export const formatDistance = (metres) => {
    if (metres === Infinity) {
        return '∞';
    }

    const decimals = distanceDecimals(Math.abs(metres));

    // Rounding first keeps the sign off a height just below zero.
    return `${roundTo(metres, decimals).toFixed(decimals)} m`;
};
