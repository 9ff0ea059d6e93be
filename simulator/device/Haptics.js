import {effects} from '../phone/Hardware';

export const playHaptic = (name) => {
    effects.haptics.push(name);
};
