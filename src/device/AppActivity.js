import {AppState} from 'react-native';

export const onActivityChange = (listener) => {
    const subscription = AppState.addEventListener('change', listener);

    return () => subscription.remove();
};
