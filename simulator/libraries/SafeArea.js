import {useWindowDimensions} from 'react-native';
import {SafeAreaInsetsContext, SafeAreaProvider as BrowserProvider} from 'react-native-safe-area-context';
import {useHardware} from '../phone/Hardware';

export * from 'react-native-safe-area-context';

export const SafeAreaProvider = ({children, ...props}) => {
    const {width, height} = useWindowDimensions();
    const portrait = useHardware('safeArea');
    const landscape = useHardware('landscapeSafeArea') ?? portrait;

    return (
        <BrowserProvider {...props}>
            <SafeAreaInsetsContext value={width > height ? landscape : portrait}>{children}</SafeAreaInsetsContext>
        </BrowserProvider>
    );
};
