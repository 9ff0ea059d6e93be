import {glMatrix, quat, vec3} from 'gl-matrix';

export const SAMPLE_INTERVAL_MS = 1000 / 60;

// Level, but not to the last bit: the exact identity is what a tracker reports when it has nothing.
export const RESTING_POSE = {position: [0, 0, 0], rotation: [1e-9, 0, 0, 1]};

const UP = [0, 1, 0];
const WALKING_SPEED = 1;
const TURNING_SPEED_DEG = 90;

const turnAbout = (axis, degrees) => quat.setAxisAngle([], axis, glMatrix.toRadian(degrees));

// Looking straight up or down there is no heading, but the phone's own right is level.
const levelRightOf = (rotation) => {
    const right = vec3.cross([], vec3.transformQuat([], [0, 0, -1], rotation), UP);

    return vec3.length(right) > 1e-4 ? vec3.normalize([], right) : vec3.transformQuat([], [1, 0, 0], rotation);
};

/** A pose (Y up) after level travel in metres along its heading, and after panning right, tilting up and rolling clockwise. */
export const movePose = ({position, rotation}, {forward = 0, right = 0, up = 0, panDeg = 0, tiltDeg = 0, rollDeg = 0}) => {
    const levelRight = levelRightOf(rotation);
    const levelForward = vec3.cross([], UP, levelRight);
    const turns = [turnAbout(UP, -panDeg), rotation, turnAbout([1, 0, 0], tiltDeg), turnAbout([0, 0, 1], -rollDeg)];

    return {
        position: position.map((value, axis) => value + forward * levelForward[axis] + right * levelRight[axis] + up * UP[axis]),
        rotation: quat.normalize(
            [],
            turns.reduce((product, turn) => quat.multiply([], product, turn)),
        ),
    };
};

export const scaleMove = (move, factor) => Object.fromEntries(Object.entries(move).map(([name, amount]) => [name, amount * factor]));

const traceOf = (seconds, poseAt) => {
    const steps = Math.max(1, Math.round((seconds * 1000) / SAMPLE_INTERVAL_MS));

    return Array.from({length: steps + 1}, (_, step) => ({t: step * SAMPLE_INTERVAL_MS, ...poseAt(step / steps)}));
};

/** A steady move as a trace. Without `seconds` it goes at a walking pace. */
export const steadyWalk = (from, {seconds, ...move}) => {
    const {forward = 0, right = 0, up = 0, panDeg = 0, tiltDeg = 0, rollDeg = 0} = move;
    const naturalSeconds = Math.max(Math.hypot(forward, right, up) / WALKING_SPEED, Math.hypot(panDeg, tiltDeg, rollDeg) / TURNING_SPEED_DEG);

    return traceOf(seconds ?? naturalSeconds, (progress) => movePose(from, scaleMove(move, progress)));
};

/** A made-up hand-held shot: it closes in on a subject `distance` metres ahead while circling it, with footsteps and sway. */
export const handheldWalk = ({seconds = 8, distance = 6} = {}) =>
    traceOf(seconds, (progress) => {
        const eased = (1 - Math.cos(Math.PI * progress)) / 2;
        const stride = Math.sin(Math.PI * progress);
        const wave = (hertz) => Math.sin(2 * Math.PI * hertz * seconds * progress);
        const orbit = glMatrix.toRadian(32 * eased);
        const radius = distance * (1 - 0.4 * eased);

        return movePose(RESTING_POSE, {
            forward: distance - radius * Math.cos(orbit),
            right: radius * Math.sin(orbit) + 0.012 * stride * wave(0.8),
            up: -0.2 * eased + 0.01 * stride * wave(1.6),
            panDeg: -32 * eased + 0.3 * wave(0.37),
            tiltDeg: -3 * eased + 0.2 * wave(0.53),
            rollDeg: 0.4 * stride * wave(0.8),
        });
    });
