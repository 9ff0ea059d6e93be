import {hardware} from '../phone/Hardware';

export const readNetwork = async () => hardware.get().network;
