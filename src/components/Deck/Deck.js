import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsPortrait} from '../../hooks/useIsPortrait';
import {useLiveValue} from '../../hooks/useLiveValue';
import {selectCanShoot, selectHasCapability, selectHasOptics, selectIsOperator} from '../../reducers/selectors';
import {optics, playhead} from '../../shoot/Shoot';
import {layout, sized, SPACE} from '../../Theme';
import {MonitorValue} from '../MonitorButton/MonitorValue';
import {CHANNELS, OPTICS_READ_EVERY_MS} from './Channels';
import {FocusTools} from './FocusTools';
import {OpticsDial} from './OpticsDial';
import {Primes} from './Primes';
import {Scrubber} from './Scrubber';
import {Sharpness} from './Sharpness';

const FrameTab = (tab) => {
    const {t} = useTranslation();

    return <MonitorValue caption={t('shooting.frame')} value={useLiveValue(playhead.frame) ?? '–'} {...tab} />;
};

// The strip along the bottom. Each tab reads a value and opens its scale.
export const Deck = () => {
    const {t} = useTranslation();
    const values = useLiveValue(optics.values, OPTICS_READ_EVERY_MS);
    const hasOptics = useSelector(selectHasOptics) && Boolean(values);
    const hasScrubber = useSelector((state) => selectIsOperator(state) && selectHasCapability('playback')(state));
    const disabled = !useSelector(selectCanShoot);
    const isPortrait = useIsPortrait();
    const [open, setOpen] = useState('focusDistanceM');

    const tab = (name) => ({
        isLit: open === name,
        'aria-expanded': open === name,
        style: [styles.tab, isPortrait && layout.fill],
        onPress: () => setOpen(open === name ? null : name),
    });

    return (
        <View style={styles.deck}>
            {hasOptics && <Sharpness values={values} />}
            {hasOptics && open in CHANNELS && <OpticsDial key={open} channel={open} values={values} disabled={disabled} />}
            {hasScrubber && open === 'frame' && <Scrubber />}
            <View style={[styles.strip, isPortrait && styles.stacked]}>
                <View style={styles.strip}>
                    {hasOptics &&
                        Object.entries(CHANNELS).map(([channel, {format}]) => (
                            <MonitorValue key={channel} caption={t(`optics.${channel}`)} value={format(values[channel])} {...tab(channel)} />
                        ))}
                    {hasScrubber && <FrameTab {...tab('frame')} />}
                </View>
                {hasOptics && open === 'lensMm' && <Primes lensMm={values.lensMm} disabled={disabled} />}
                {hasOptics && open === 'focusDistanceM' && <FocusTools focusDistanceM={values.focusDistanceM} disabled={disabled} />}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    deck: {gap: SPACE.tight, ...layout.passThrough},
    strip: {flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.tight, ...layout.passThrough},
    stacked: {flexDirection: 'column-reverse'},
    tab: {minWidth: sized(64)},
});
