import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {PictureView} from '../../device/PictureView';
import {useIsForeground} from '../../hooks/useIsForeground';
import {useLiveValue} from '../../hooks/useLiveValue';
import {selectControlTarget, selectHasCapability} from '../../reducers/selectors';
import {viewfinder} from '../../shoot/Shoot';
import {layout, MONITOR, PALETTES} from '../../Theme';

// One pixel a point: a denser picture would cost more in delay than it adds in detail.
export const Picture = ({maxWidth}) => {
    const view = useRef(null);
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const isOffered = useSelector((state) => selectHasCapability('viewfinder')(state) && Boolean(selectControlTarget(state)));
    const hasPicture = useLiveValue(viewfinder.hasPicture);
    const isStale = useLiveValue(viewfinder.isStale);
    const isWatched = isOffered && isFocused && isForeground;

    useEffect(() => (isWatched ? viewfinder.attach({show: (jpeg) => view.current.show(jpeg), maxWidth}) : undefined), [isWatched, maxWidth]);

    return (
        <>
            <View style={StyleSheet.absoluteFill}>
                <PictureView ref={view} />
            </View>
            <View style={[StyleSheet.absoluteFill, layout.centred, isStale && styles.stale, !isOffered && styles.blank]}>
                {isWatched && !hasPicture && <ActivityIndicator size="large" color={PALETTES.dark.muted} />}
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    stale: {backgroundColor: MONITOR.veil},
    blank: {backgroundColor: PALETTES.dark.page},
});
