import {createNativeStackNavigator as createBrowserNavigator} from '@react-navigation/native-stack';
import {useLayoutEffect} from 'react';

// A browser ignores a screen's `orientation`, so whoever holds the simulated phone is asked to turn it.
const OrientationLock = ({orientation = 'default', children}) => {
    useLayoutEffect(() => {
        window.phoneTurned = window.top.turnPhone?.(/portrait|landscape/.exec(orientation)?.[0] ?? null);
    }, [orientation]);

    return children;
};

const layout = ({state, descriptors, children}) => (
    <OrientationLock orientation={descriptors[state.routes[state.index].key].options.orientation}>{children}</OrientationLock>
);

export const createNativeStackNavigator = () => {
    const {Navigator, ...stack} = createBrowserNavigator();

    return {...stack, Navigator: (props) => <Navigator {...props} layout={layout} />};
};
