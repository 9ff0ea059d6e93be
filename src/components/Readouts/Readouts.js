import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLiveValue} from '../../hooks/useLiveValue';
import {attitudeOf} from '../../lib/Attitude';
import {formatDistance} from '../../lib/OpticsScales';
import {selectIsConnected} from '../../reducers/selectors';
import {movement, viewfinder} from '../../shoot/Shoot';
import {layout, SPACE} from '../../Theme';
import {Icon} from '../Icon/Icon';
import {Label} from '../Label/Label';

const READ_EVERY_MS = 200;

const SLOW_MS = 200;

const TRACKING_TONES = {normal: 'good', unavailable: 'danger'};

const Readout = ({icon, name, value, tone = 'text'}) => (
    <View accessible role="img" aria-label={`${name}: ${value}`} style={styles.readout}>
        <Icon name={icon} size={14} tone={tone === 'text' ? 'muted' : tone} />
        <Label type="readout" tone={tone}>
            {value}
        </Label>
    </View>
);

const PoseReadouts = () => {
    const {t} = useTranslation();
    const pose = useLiveValue(movement.pose, READ_EVERY_MS);

    return (
        pose && (
            <>
                <Readout icon="arrow-expand-vertical" name={t('readouts.height')} value={formatDistance(pose.position[2])} />
                <Readout icon="angle-acute" name={t('readouts.tilt')} value={`${Math.round(attitudeOf(pose.rotation).tiltDeg)}°`} />
            </>
        )
    );
};

export const Readouts = ({hasTracking}) => {
    const {t} = useTranslation();
    const {tracking} = useLiveValue(movement.status);
    const delayMs = useLiveValue(viewfinder.delayMs);
    const isStale = useLiveValue(viewfinder.isStale);
    const isDelayKnown = useSelector(selectIsConnected) && delayMs !== null;

    return (
        <View style={[layout.plate, layout.untouchable, styles.readouts]}>
            <PoseReadouts />
            {hasTracking && (
                <Readout
                    icon="axis-arrow"
                    name={t('readouts.tracking')}
                    value={t([`readouts.quality.${tracking}`, 'readouts.quality.limited'])}
                    tone={TRACKING_TONES[tracking] ?? 'caution'}
                />
            )}
            <Readout icon="wifi" name={t('readouts.delay')} value={isDelayKnown ? `${delayMs} ms` : '–'} tone={delayMs > SLOW_MS ? 'caution' : 'text'} />
            {isStale && <Readout icon="image-off-outline" name={t('readouts.picture')} value={t('readouts.stale')} tone="caution" />}
        </View>
    );
};

const styles = StyleSheet.create({
    readouts: {alignSelf: 'flex-start', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.medium, paddingHorizontal: SPACE.small, paddingVertical: 3},
    readout: {flexDirection: 'row', alignItems: 'center', gap: SPACE.tight},
});
