import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TrackingView} from '../../device/TrackingView';
import {movement} from '../../shoot/Shoot';
import {HAIRLINE, layout, PALETTES, sized} from '../../Theme';

// Poses come from AR's render loop, so this view has to stay mounted at a real size.
export const TrackingInset = () => {
    const {t} = useTranslation();

    return (
        <View accessible role="img" aria-label={t('shooting.arView')} style={[layout.plate, layout.untouchable, styles.inset]}>
            <TrackingView onSample={movement.pushSample} onStatus={movement.setTrackingStatus} />
        </View>
    );
};

const styles = StyleSheet.create({
    inset: {width: sized(72), height: sized(54), overflow: 'hidden', borderWidth: HAIRLINE, borderColor: PALETTES.dark.rule},
});
