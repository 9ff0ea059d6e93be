import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useIsPortrait} from '../../hooks/useIsPortrait';
import {useLiveValue} from '../../hooks/useLiveValue';
import {useSend} from '../../hooks/useSend';
import {selectCanShoot, selectHasCapability, selectHasUnfinishedTake, selectScene} from '../../reducers/selectors';
import {resetTake, resumeMovement} from '../../reducers/shooting';
import {movement} from '../../shoot/Shoot';
import {layout, sized, SPACE} from '../../Theme';
import {MonitorTile} from '../MonitorButton/MonitorTile';
import {RecordButton} from './RecordButton';

export const Transport = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const send = useSend();
    const isPortrait = useIsPortrait();
    const {paused} = useLiveValue(movement.status);
    const isPlaying = useSelector((state) => selectScene(state).playing);
    const canShoot = useSelector(selectCanShoot);
    const hasPlayback = useSelector(selectHasCapability('playback'));
    const hasReset = useSelector(selectHasCapability('reset'));
    const hasUnfinishedTake = useSelector(selectHasUnfinishedTake);
    const direction = isPortrait ? styles.across : null;

    return (
        <View style={[styles.transport, direction]}>
            <View style={[styles.side, styles.before, direction]}>
                <MonitorTile
                    icon={paused ? 'motion-play-outline' : 'motion-pause-outline'}
                    label={t(paused ? 'transport.resume' : 'transport.pause')}
                    disabled={!canShoot}
                    style={styles.tile}
                    onPress={paused ? () => dispatch(resumeMovement()) : movement.pause}
                />
            </View>
            <RecordButton />
            <View style={[styles.side, direction]}>
                {hasPlayback && (
                    <MonitorTile
                        icon={isPlaying ? 'stop' : 'play'}
                        label={t(isPlaying ? 'transport.stop' : 'transport.play')}
                        name={t(isPlaying ? 'transport.stopScene' : 'transport.playScene')}
                        isLit={isPlaying}
                        disabled={!canShoot}
                        style={styles.tile}
                        onPress={() => send(isPlaying ? 'stop' : 'play')}
                    />
                )}
                {hasReset && (
                    <MonitorTile
                        icon="skip-backward"
                        label={t('transport.reset')}
                        disabled={!canShoot || hasUnfinishedTake}
                        style={styles.tile}
                        onPress={() => dispatch(resetTake())}
                    />
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    transport: {alignItems: 'center', gap: SPACE.medium, ...layout.passThrough},
    across: {flexDirection: 'row'},
    side: {flex: 1, gap: SPACE.tight, ...layout.passThrough},
    before: {justifyContent: 'flex-end'},
    tile: {minWidth: sized(60), minHeight: sized(50)},
});
