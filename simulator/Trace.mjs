import {mat3, quat, vec3} from 'gl-matrix';

const NANOSECONDS_PER_MS = 1e6;
const DEGREES_PER_RADIAN = 180 / Math.PI;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const ROUNDING_ALLOWANCE = 0.01;

const axisOf = (rotation, axis) => vec3.transformQuat([], axis, rotation);

const fromQuaternion = ([qx, qy, qz, qw, ...position]) => {
    const rotation = [qx, qy, qz, qw];

    return Math.abs(quat.length(rotation) - 1) < ROUNDING_ALLOWANCE ? {position, rotation: quat.normalize([], rotation)} : null;
};

const fromMatrix = ([a, b, c, x, d, e, f, y, g, h, i, z]) => {
    const columns = [a, d, g, b, e, h, c, f, i];
    const rotation = quat.normalize([], quat.fromMat3([], columns));
    const isRotation = mat3.fromQuat([], rotation).every((value, index) => Math.abs(value - columns[index]) < ROUNDING_ALLOWANCE);

    return isRotation ? {position: [x, y, z], rotation} : null;
};

const READER_BY_COLUMNS = {8: fromQuaternion, 13: fromMatrix};

const parseLine = (line, lineNumber, previous) => {
    const fail = (problem) => {
        throw new Error(`Line ${lineNumber} of the trace ${problem}.`);
    };
    const words = line.split(/\s+/);
    const read =
        READER_BY_COLUMNS[words.length] ??
        fail(`has ${words.length} values, not 8 (nanoseconds, qx qy qz qw, x y z) or 13 (nanoseconds, a 3×4 matrix) separated by spaces`);
    const [nanoseconds, ...values] = words.map((word) =>
        DECIMAL.test(word) && Number.isFinite(Number(word)) ? Number(word) : fail(`has ${JSON.stringify(word.slice(0, 20))} where a number belongs`),
    );

    if (previous && nanoseconds < previous.nanoseconds) {
        fail('goes back in time');
    }

    return {nanoseconds, ...(read(values) ?? fail('does not hold a valid rotation'))};
};

// Loggers record the sensor's axes however the phone was held, while AR libraries follow the screen.
const findUprightTurn = (samples) => {
    const turns = [0, 1, 2, 3].map((quarters) => quat.setAxisAngle([], [0, 0, 1], (quarters * Math.PI) / 2));
    const uprightness = turns.map((turn) => samples.reduce((sum, {rotation}) => sum + axisOf(rotation, axisOf(turn, [0, 1, 0]))[1], 0));

    return turns[uprightness.indexOf(Math.max(...uprightness))];
};

/** Reads an ARKit or ARCore log into `[{t, position, rotation}]`: ms from 0, Y up, the screen upright. */
export const parseTrace = (text) => {
    const samples = [];

    for (const [index, rawLine] of text.split(/\r\n|\r|\n/).entries()) {
        const line = rawLine.trim();

        if (line && !line.startsWith('#')) {
            samples.push(parseLine(line, index + 1, samples.at(-1)));
        }
    }

    if (samples.length < 2) {
        throw new Error('The trace needs at least two poses.');
    }

    if (samples.at(-1).nanoseconds - samples[0].nanoseconds < (samples.length - 1) * NANOSECONDS_PER_MS) {
        throw new Error('The poses of the trace are under a millisecond apart. Its first column must be in nanoseconds.');
    }

    const turn = findUprightTurn(samples);

    return samples.map(({nanoseconds, position, rotation}) => ({
        t: (nanoseconds - samples[0].nanoseconds) / NANOSECONDS_PER_MS,
        position,
        rotation: quat.multiply([], rotation, turn),
    }));
};

/** What Viro hands to `onCameraTransformUpdate` for a pose. Its `rotation` is Euler degrees, which flip past 90° of pan. */
export const toViroTransform = ({position, rotation}) => {
    const right = axisOf(rotation, [1, 0, 0]);
    const up = axisOf(rotation, [0, 1, 0]);
    const forward = axisOf(rotation, [0, 0, -1]);
    const euler = [Math.atan2(up[2], -forward[2]), Math.atan2(-right[2], Math.hypot(right[0], right[1])), Math.atan2(right[1], right[0])];

    return {position: [...position], rotation: euler.map((angle) => angle * DEGREES_PER_RADIAN), forward, up};
};
