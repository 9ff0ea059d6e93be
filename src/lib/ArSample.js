import {quat, vec3} from 'gl-matrix';
import {FORWARD, UP} from './Pose';

// Unit vectors at right angles have a cross product of length 1; zeros and other debris don't.
const AXES_TOLERANCE = 0.1;

const isVector = (value) => value?.length === 3 && value.every(Number.isFinite);

const toSceneAxes = ([x, y, z]) => [x, -z, y];

// Turns a Y-up AR camera into a Z-up pose, or null for the placeholders that arrive without tracking.
export const poseFromAr = ({position, forward, up}) => {
    if (![position, forward, up].every(isVector)) {
        return null;
    }

    // No hand holds the identity rotation to the last bit: it is what the tracker reports when it has nothing.
    if (vec3.exactEquals(forward, FORWARD) && vec3.exactEquals(up, UP)) {
        return null;
    }

    const back = vec3.negate([], toSceneAxes(forward));
    const right = vec3.cross([], toSceneAxes(up), back);

    if (Math.abs(vec3.length(right) - 1) > AXES_TOLERANCE) {
        return null;
    }

    vec3.normalize(back, back);
    vec3.normalize(right, right);

    const rotation = quat.fromMat3([], right.concat(vec3.cross([], back, right), back));

    return {position: toSceneAxes(position), rotation: quat.normalize(rotation, rotation)};
};
