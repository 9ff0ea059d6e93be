import {quat, vec3} from 'gl-matrix';

// Results go into plain arrays: gl-matrix's own are single precision, which is a millimetre at 10 km and drifts when chained.

export const VERTICAL = [0, 0, 1];

// In the camera's own axes.
export const RIGHT = [1, 0, 0];
export const UP = [0, 1, 0];
export const FORWARD = [0, 0, -1];

export const rotate = (vector, rotation) => vec3.transformQuat([], vector, rotation);

export const turnAbout = (axis, angle) => quat.setAxisAngle([], axis, angle);

// `inner` happens first.
export const compose = (outer, inner) => {
    const product = quat.multiply([], outer, inner);

    return quat.normalize(product, product);
};

// The turn, in the world's axes, that takes one rotation to another the short way round.
export const turnBetween = (from, to) => {
    const turn = compose(to, quat.conjugate([], from));

    return turn[3] < 0 ? quat.scale(turn, turn, -1) : turn;
};

// The arctangent stays exact for tiny turns, where gl-matrix's arccosine gives NaN.
export const angleOf = (turn) => 2 * Math.atan2(vec3.length(turn), turn[3]);

export const angleBetween = (from, to) => angleOf(turnBetween(from, to));

export const slerp = (from, to, share) => {
    const between = quat.slerp([], from, to, share);

    return quat.normalize(between, between);
};

export const panned = (rotation, angle) => compose(turnAbout(VERTICAL, angle), rotation);

// Clockwise, as the operator sees it.
export const rolled = (rotation, angle) => compose(rotation, turnAbout(FORWARD, angle));

export const arePosesApart = (a, b, metres, angle) => vec3.distance(a.position, b.position) > metres || angleBetween(a.rotation, b.rotation) > angle;
