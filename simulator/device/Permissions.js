import {askPermission, effects, hardware} from '../phone/Hardware';

export const requestCamera = async () => askPermission('camera');

export const hasCamera = async () => hardware.get().camera === 'granted';

export const openSystemSettings = async () => {
    effects.settingsOpened += 1;
};
