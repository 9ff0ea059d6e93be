export const DEGREE = Math.PI / 180;

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const lerp = (from, to, share) => from + (to - from) * share;

export const roundTo = (value, decimals) => Number(value.toFixed(decimals));

// The same angle, between −π and π.
export const wrapAngle = (angle) => angle - 2 * Math.PI * Math.round(angle / (2 * Math.PI));
