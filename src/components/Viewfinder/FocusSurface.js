import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withDelay, withSequence, withTiming} from 'react-native-reanimated';
import {useDispatch, useSelector} from 'react-redux';
import {clampUnit} from '../../lib/SliderScales';
import {focusAt} from '../../reducers/commands';
import {selectCanShoot, selectHasOptics} from '../../reducers/selectors';
import {layout, PALETTES, SPACE} from '../../Theme';
import {Label} from '../Label/Label';

const RETICLE = 48;

const CAPTION_WIDTH = 180;

const ACTIONS = [{name: 'activate'}];

// Tap to focus. The reticle names what was hit; a miss is said there too, since a toast would cover the shot.
export const FocusSurface = ({frame: {width, height}}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const isEnabled = useSelector((state) => selectHasOptics(state) && selectCanShoot(state));
    const [reticle, setReticle] = useState(null);
    const opacity = useSharedValue(0);

    const focus = async (left, top) => {
        const hit = await dispatch(focusAt({x: clampUnit(left / width), y: clampUnit(top / height)}));

        setReticle({left, top, objectName: hit?.objectName});
        opacity.set(withSequence(withTiming(1, {duration: 0}), withDelay(1200, withTiming(0))));
    };

    const tap = useTapGesture({disableReanimated: true, enabled: isEnabled, maxDistance: 12, onActivate: ({x, y}) => focus(x, y)});
    const fade = useAnimatedStyle(() => ({opacity: opacity.get()}));
    const tone = reticle?.objectName ? 'good' : 'caution';

    return (
        <>
            <GestureDetector gesture={tap}>
                <View
                    accessible
                    role="img"
                    aria-label={t('shooting.viewfinder')}
                    accessibilityHint={isEnabled ? t('optics.tapHint') : undefined}
                    accessibilityActions={ACTIONS}
                    onAccessibilityAction={() => isEnabled && focus(width / 2, height / 2)}
                    style={{width, height}}
                />
            </GestureDetector>
            {reticle && (
                <Animated.View style={[styles.reticle, {left: reticle.left, top: reticle.top}, fade]}>
                    <View style={[styles.square, {borderColor: PALETTES.dark[tone]}]} />
                    <Label type="caption" tone={tone} numberOfLines={1} style={[layout.plate, styles.caption]}>
                        {reticle.objectName ?? t('refusals.nothingThere')}
                    </Label>
                </Animated.View>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    reticle: {
        position: 'absolute',
        width: CAPTION_WIDTH,
        marginLeft: -CAPTION_WIDTH / 2,
        marginTop: -RETICLE / 2,
        alignItems: 'center',
        gap: SPACE.tight,
        pointerEvents: 'none',
    },
    square: {width: RETICLE, height: RETICLE, borderWidth: 2},
    caption: {maxWidth: CAPTION_WIDTH, paddingHorizontal: SPACE.small, paddingVertical: 2, overflow: 'hidden'},
});
