import {vec3} from 'gl-matrix';
import {headingOf, horizonOf} from './Attitude';
import {lerp, wrapAngle} from './Numbers';
import {VERTICAL, compose, panned, rolled, rotate, turnAbout, turnBetween} from './Pose';

const headingGap = (held, phone) => headingOf(held.rotation) - headingOf(phone.rotation);

// The held pose with the phone's tilt and roll.
export const matchedToPhone = (held, phone) => ({position: held.position, rotation: panned(phone.rotation, headingGap(held, phone))});

// Passes on the phone's pan and roll only. They are summed step by step, because no formula for them is continuous through the vertical.
const createTiltLock = (held, start, {lockRoll}) => {
    let last = start;
    let before = horizonOf(start);
    let pan = 0;
    let roll = 0;

    return (rotation) => {
        const now = horizonOf(rotation);
        const weight = Math.min(before.weight, now.weight);
        const [, , z, w] = turnBetween(last, rotation);

        pan += lerp(2 * Math.atan2(z, w), wrapAngle(now.bearing - before.bearing), weight);
        roll += lockRoll ? 0 : wrapAngle(now.roll - before.roll) * weight;
        last = rotation;
        before = now;

        return rolled(panned(held, pan), roll);
    };
};

// Ties the phone's pose `start` to the camera's pose `held`, and gives the camera's pose for each later pose of the phone.
// With `toScene` the whole turn from one to the other, this is held ∘ (start⁻¹ ∘ phone). Level keeps only its part about the vertical.
export const createAnchor = (held, start, settings) => {
    const {level, scaleHorizontal, scaleVertical, lockHeight, lockPosition, lockTilt} = settings;
    const toScene = level ? turnAbout(VERTICAL, headingGap(held, start)) : turnBetween(start.rotation, held.rotation);
    const scale = lockPosition ? [0, 0, 0] : [scaleHorizontal, scaleHorizontal, scaleVertical];
    const origin = [...held.position];

    const turnFreely = (rotation) => {
        const [x, y, z, w] = turnBetween(start.rotation, rotation);

        return compose([...rotate([x, y, z], toScene), w], held.rotation);
    };

    const turn = lockTilt ? createTiltLock(held.rotation, start.rotation, settings) : turnFreely;

    return {
        cameraFor: (phone) => {
            const walked = vec3.subtract([], phone.position, start.position);
            const travel = rotate(vec3.multiply(walked, walked, scale), toScene);

            if (lockHeight) {
                travel[2] = 0;
            }

            return {position: vec3.add(travel, origin, travel), rotation: turn(phone.rotation)};
        },

        shift: (offset) => {
            vec3.add(origin, origin, offset);
        },
    };
};
