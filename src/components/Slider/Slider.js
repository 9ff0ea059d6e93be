import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, useCompetingGestures, usePanGesture, useTapGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {playHaptic} from '../../device/Haptics';
import {useStyles} from '../../hooks/useTheme';
import {clampUnit, crossesDetent} from '../../lib/SliderScales';
import {layout, themedStyles, TOUCH} from '../../Theme';
import {SliderTrack, TRACK_Y} from './SliderTrack';

const THUMB = {width: 10, height: 26};

const MARGIN = 14;

const DRAG_STARTS = [-3, 3];

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

// A drag moves the value from where it is, so putting a finger down never makes a lens jump. A tap away from the thumb goes there.
export const Slider = ({label, scale, value, valueText, onChange, disabled = false, style, ...track}) => {
    const styles = useStyles(themed);
    const [length, setLength] = useState(0);
    const position = useSharedValue(scale.toPosition(value));
    const drag = useRef(null);

    useEffect(() => {
        if (!drag.current) {
            position.set(scale.toPosition(value));
        }
    }, [position, scale, value]);

    const dragBy = (points) => {
        const place = clampUnit(drag.current.from + points / length);
        const next = scale.fromPosition(place);

        position.set(place);

        if (next !== drag.current.value) {
            if (crossesDetent(scale, drag.current.value, next)) {
                playHaptic('detent');
            }

            drag.current.value = next;
            onChange(next);
        }
    };

    const pan = usePanGesture({
        disableReanimated: true,
        enabled: !disabled,
        activeOffsetX: DRAG_STARTS,
        onActivate: () => {
            drag.current = {from: scale.toPosition(value), value};
        },
        onUpdate: ({translationX}) => dragBy(translationX),
        onDeactivate: () => {
            position.set(scale.toPosition(drag.current.value));
            drag.current = null;
        },
    });

    const tap = useTapGesture({
        disableReanimated: true,
        enabled: !disabled,
        onActivate: ({x}) => {
            if (Math.abs(x - MARGIN - scale.toPosition(value) * length) > TOUCH / 2) {
                onChange(scale.fromPosition(clampUnit((x - MARGIN) / length)));
            }
        },
    });

    const gesture = useCompetingGestures(pan, tap);
    const travel = useAnimatedStyle(() => ({transform: [{translateX: position.get() * length}]}));

    return (
        <View style={style}>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <View
                    accessible
                    role="slider"
                    aria-label={label}
                    aria-valuetext={valueText}
                    aria-disabled={disabled}
                    accessibilityActions={ACTIONS}
                    onAccessibilityAction={({nativeEvent}) => disabled || onChange(scale.step(value, nativeEvent.actionName === 'increment' ? 1 : -1))}
                    onLayout={({nativeEvent}) => setLength(nativeEvent.layout.width - 2 * MARGIN)}
                    style={[styles.slider, disabled && layout.disabled]}
                >
                    {length > 0 && <SliderTrack scale={scale} length={length} {...track} />}
                    <Animated.View style={[styles.thumb, travel]} />
                </View>
            </GestureDetector>
        </View>
    );
};

const themed = themedStyles((palette) => ({
    slider: {height: TOUCH, paddingHorizontal: MARGIN},
    thumb: {
        ...THUMB,
        position: 'absolute',
        left: MARGIN - THUMB.width / 2,
        top: TRACK_Y - THUMB.height / 2,
        borderRadius: THUMB.width / 2,
        backgroundColor: palette.highlight,
        pointerEvents: 'none',
    },
}));
