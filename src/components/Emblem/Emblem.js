import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../../hooks/useTheme';
import {layout, sized, SPACE} from '../../Theme';
import {Icon} from '../Icon/Icon';

const BRACKETS = 'M2 24V2H24 M136 2H158V24 M158 76V98H136 M24 98H2V76';

// An icon inside a viewfinder's corner brackets, the app's mark.
export const Emblem = ({icon, tone = 'accent'}) => (
    <View style={[layout.centred, styles.emblem]} aria-hidden>
        <Svg viewBox="0 0 160 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Path d={BRACKETS} stroke={usePalette().rule} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" fill="none" />
        </Svg>
        <Icon name={icon} size={56} tone={tone} />
    </View>
);

const styles = StyleSheet.create({
    emblem: {alignSelf: 'center', width: sized(160), height: sized(100), margin: SPACE.wide},
});
