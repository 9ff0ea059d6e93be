import {hardware} from '../phone/Hardware';

export const onActivityChange = (listener) => {
    let known = hardware.get().activity;

    return hardware.subscribe(() => {
        if (hardware.get().activity !== known) {
            known = hardware.get().activity;
            listener(known);
        }
    });
};
