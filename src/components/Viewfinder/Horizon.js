import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {useSetting} from '../../hooks/useSetting';
import {attitudeOf} from '../../lib/Attitude';
import {movement} from '../../shoot/Shoot';
import {layout, MONITOR, PALETTES} from '../../Theme';

const LEVEL_WITHIN_DEG = 0.5;

const {good} = PALETTES.dark;

const {guide} = MONITOR;

// The long bars lie along the world's horizon, and turn green when they meet the fixed marks.
const Bars = () => {
    const rollDeg = useSharedValue(0);

    useEffect(() => {
        const follow = (pose) => pose && rollDeg.set(attitudeOf(pose.rotation).rollDeg);

        follow(movement.pose.get());

        return movement.pose.subscribe(follow);
    }, [rollDeg]);

    const turn = useAnimatedStyle(() => ({transform: [{rotate: `${-rollDeg.get()}deg`}]}));
    const paint = useAnimatedStyle(() => ({backgroundColor: Math.abs(rollDeg.get()) < LEVEL_WITHIN_DEG ? good : guide}));

    return (
        <View testID="horizon" style={[StyleSheet.absoluteFill, layout.centred]}>
            <View style={[styles.pair, styles.marks]}>
                <View style={styles.mark} />
                <View style={styles.mark} />
            </View>
            <Animated.View style={[styles.pair, styles.bars, turn]}>
                <Animated.View style={[styles.bar, paint]} />
                <Animated.View style={[styles.bar, paint]} />
            </Animated.View>
        </View>
    );
};

export const Horizon = () => {
    const [isShown] = useSetting('guideHorizon');

    return isShown && <Bars />;
};

const EDGED = {height: 4, borderWidth: 1, borderColor: MONITOR.veil};

const styles = StyleSheet.create({
    pair: {position: 'absolute', flexDirection: 'row', justifyContent: 'space-between'},
    marks: {width: 164},
    bars: {width: 140},
    mark: {...EDGED, width: 8, backgroundColor: guide},
    bar: {...EDGED, width: 36},
});
