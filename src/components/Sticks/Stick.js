import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {HAIRLINE, layout, MONITOR, PALETTES, sized, TOUCH} from '../../Theme';
import {Icon} from '../Icon/Icon';

const SIZE = sized(108);

const KNOB = TOUCH - 4;

const REACH = (SIZE - KNOB) / 2;

const CENTRE = {x: 0, y: 0};

// Deflection counts from where the thumb lands, and springs back to centre. An upright stick is a slider.
export const Stick = ({label, icon, isUpright = false, disabled, onMove}) => {
    const deflection = useSharedValue(CENTRE);

    const move = (next) => {
        deflection.set(next);
        onMove(next);
    };

    const pan = usePanGesture({
        disableReanimated: true,
        enabled: !disabled,
        minDistance: 0,
        onUpdate: ({translationX, translationY}) => {
            const across = isUpright ? 0 : translationX;
            const full = Math.max(Math.hypot(across, translationY), REACH);

            move({x: across / full, y: -translationY / full});
        },
        onFinalize: () => move(CENTRE),
    });

    // A stick that is taken away or disabled while held must not leave the camera travelling.
    useEffect(
        () => () => {
            deflection.set(CENTRE);
            onMove(CENTRE);
        },
        [deflection, disabled, onMove],
    );

    const offset = useAnimatedStyle(() => ({transform: [{translateX: deflection.get().x * REACH}, {translateY: -deflection.get().y * REACH}]}));

    return (
        <GestureDetector gesture={pan}>
            <View
                accessible
                role="slider"
                aria-label={label}
                aria-disabled={disabled}
                style={[layout.centred, styles.well, isUpright && styles.upright, disabled && layout.disabled]}
            >
                <Animated.View style={[layout.centred, layout.untouchable, styles.knob, offset]}>
                    <Icon name={icon} size={20} />
                </Animated.View>
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({
    well: {width: SIZE, height: SIZE, borderRadius: SIZE / 2, borderWidth: HAIRLINE, borderColor: MONITOR.guide, backgroundColor: MONITOR.veil},
    upright: {width: TOUCH},
    knob: {width: KNOB, height: KNOB, borderRadius: KNOB / 2, borderWidth: 1, borderColor: PALETTES.dark.rule, backgroundColor: PALETTES.dark.raised},
});
