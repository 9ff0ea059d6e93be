import {distance, MILLIMETRE} from '../poses.mjs';
import {until} from '../until.mjs';

/** Waits until Blender's camera has these values, such as `{position, lensMm}`. */
export const cameraReaches = async (desk, values, name) => {
    let camera;

    const isThere = async () => {
        camera = await desk.camera(name);

        return Object.entries(values).every(([key, value]) => distance(camera[key], value) <= MILLIMETRE);
    };

    await until(isThere).catch((cause) => {
        throw new Error(`The camera has ${JSON.stringify(camera)}, not ${JSON.stringify(values)}`, {cause});
    });
};

/** The median speed in m/s over the frames in which a keyed camera moves. */
export const cruisingSpeed = (keys) => {
    const speeds = keys
        .slice(1)
        .map((key, index) => distance(key.position, keys[index].position) / (key.seconds - keys[index].seconds))
        .filter((speed) => speed > 0.01)
        .sort((a, b) => a - b);

    return speeds[Math.floor(speeds.length / 2)];
};
