import {useWindowDimensions} from 'react-native';

export const useIsPortrait = () => {
    const {width, height} = useWindowDimensions();

    return height > width;
};
