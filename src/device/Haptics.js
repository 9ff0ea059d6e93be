import {Platform} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';

const EFFECTS = {
    detent: Platform.OS === 'ios' ? 'selection' : 'effectTick',
    recStart: 'impactHeavy',
    recStop: 'notificationSuccess',
};

export const playHaptic = (name) => trigger(EFFECTS[name]);
