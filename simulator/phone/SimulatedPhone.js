import {steadyWalk} from '../Motion.mjs';
import {awakeHolds, effects, files, hardware, setHardware} from './Hardware';
import {sensor} from './Sensor';

const replay = (samples) => {
    sensor.loadTrace(samples);

    return sensor.playTrace();
};

/** `window.simulatedPhone`: how tests and the desk page handle the phone. Poses are in AR axes, Y up. */
export const simulatedPhone = {
    ...sensor,
    replay,
    walk: (move) => replay(steadyWalk(sensor.getPose(), move)),
    set: setHardware,
    read: () => ({...hardware.get(), ...effects, isAwake: awakeHolds.size > 0, tempFiles: [...files.keys()]}),
};
