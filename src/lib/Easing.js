import {clamp} from './Numbers';

const SHAPES = {
    linear: (x) => x,
    easeIn: (x) => x * x,
    easeOut: (x) => 1 - (1 - x) * (1 - x),
    easeInOut: (x) => x * x * (3 - 2 * x),
};

export const CURVES = Object.keys(SHAPES);

export const ease = (curve, x) => SHAPES[curve](clamp(x, 0, 1));
