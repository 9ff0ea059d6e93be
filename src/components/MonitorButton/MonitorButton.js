import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import {HAIRLINE, layout, PALETTES, SPACE, TOUCH} from '../../Theme';

const ACTIONS = [{name: 'activate'}];

// A gesture rather than a Pressable, which would ignore a third finger while two sticks are held.
export const MonitorButton = ({label, onPress, isLit = false, disabled = false, style, children, ...rest}) => {
    const [isPressed, setIsPressed] = useState(false);

    const tap = useTapGesture({
        // A thumb that is also holding the phone slides and lingers.
        maxDuration: 2000,
        maxDistance: 30,
        disableReanimated: true,
        enabled: !disabled,
        onBegin: () => setIsPressed(true),
        onActivate: () => onPress(),
        onFinalize: () => setIsPressed(false),
    });

    return (
        <GestureDetector gesture={tap}>
            <View
                accessible
                role="button"
                aria-label={label}
                aria-disabled={disabled}
                accessibilityActions={ACTIONS}
                onAccessibilityAction={() => disabled || onPress()}
                style={[layout.plate, styles.button, style, isLit && styles.lit, isPressed && layout.pressed]}
                {...rest}
            >
                <View style={[styles.face, disabled && layout.disabled]}>{children}</View>
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({
    button: {minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: SPACE.tight, borderWidth: HAIRLINE, borderColor: 'transparent'},
    face: {alignItems: 'center', pointerEvents: 'none'},
    lit: {borderColor: PALETTES.dark.highlight, backgroundColor: PALETTES.dark.highlight},
});
