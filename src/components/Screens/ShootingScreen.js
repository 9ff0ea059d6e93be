import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {holdAwake} from '../../device/KeepAwake';
import {useIsPortrait} from '../../hooks/useIsPortrait';
import {useMovementLifecycle} from '../../hooks/useMovementLifecycle';
import {PaletteContext} from '../../hooks/useTheme';
import {useTrackingAccess} from '../../hooks/useTrackingAccess';
import {selectIsOperator} from '../../reducers/selectors';
import {layout, MONITOR, PALETTES, SPACE} from '../../Theme';
import {Deck} from '../Deck/Deck';
import {Prompt} from '../Prompt/Prompt';
import {Readouts} from '../Readouts/Readouts';
import {Sticks} from '../Sticks/Sticks';
import {ToolRail} from '../ToolRail/ToolRail';
import {TopBar} from '../TopBar/TopBar';
import {TrackingInset} from '../TrackingInset/TrackingInset';
import {Transport} from '../Transport/Transport';
import {Viewfinder} from '../Viewfinder/Viewfinder';

export const ShootingScreen = () => {
    const isOperator = useSelector(selectIsOperator);
    const trackingAccess = useTrackingAccess(isOperator);
    const isPortrait = useIsPortrait();
    const {top, right, bottom, left} = useSafeAreaInsets();

    useMovementLifecycle();
    useEffect(() => holdAwake(), []);

    return (
        <PaletteContext value={PALETTES.dark}>
            <View style={styles.monitor}>
                <Viewfinder />
                <View style={[styles.controls, !isPortrait && styles.across, {marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left}]}>
                    <View style={styles.area}>
                        <TopBar />
                        <View style={[styles.area, styles.across]}>
                            <ToolRail />
                            <View style={styles.area}>
                                <View style={styles.news}>
                                    <View style={styles.area}>
                                        <Readouts hasTracking={trackingAccess === 'ready'} />
                                        <Prompt trackingAccess={trackingAccess} />
                                    </View>
                                    {trackingAccess === 'ready' && <TrackingInset />}
                                </View>
                                {isOperator && <Sticks />}
                            </View>
                        </View>
                        <Deck />
                    </View>
                    {isOperator && <Transport />}
                </View>
            </View>
        </PaletteContext>
    );
};

// Between the controls, touches reach the picture.
const area = {flex: 1, gap: SPACE.tight, ...layout.passThrough};

const styles = StyleSheet.create({
    monitor: {flex: 1, backgroundColor: MONITOR.ground, userSelect: 'none'},
    controls: {...area, padding: SPACE.tight},
    area,
    across: {flexDirection: 'row'},
    news: {...area, flexDirection: 'row'},
});
