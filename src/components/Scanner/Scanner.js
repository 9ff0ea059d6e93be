import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {openSystemSettings} from '../../device/Permissions';
import {QrScanner} from '../../device/QrScanner';
import {useCameraPermission} from '../../hooks/useCameraPermission';
import {useIsPortrait} from '../../hooks/useIsPortrait';
import {layout, MONITOR, RADIUS, sized} from '../../Theme';
import {Button} from '../Button/Button';
import {Callout} from '../Callout/Callout';
import {Label} from '../Label/Label';

export const Scanner = ({onScan}) => {
    const {t} = useTranslation();
    const isGranted = useCameraPermission();
    const isFocused = useIsFocused();
    const isPortrait = useIsPortrait();
    const [hasFailed, setHasFailed] = useState(false);

    if (isGranted === false) {
        return (
            <Callout tone="caution" title={t('connect.cameraDenied')} text={t('connect.cameraDeniedNote')}>
                <Button label={t('common.openSettings')} onPress={openSystemSettings} />
            </Callout>
        );
    }

    if (hasFailed) {
        return (
            <Callout tone="caution" text={t('connect.cameraFailed')}>
                <Button label={t('common.tryAgain')} onPress={() => setHasFailed(false)} />
            </Callout>
        );
    }

    return (
        <>
            <View accessible role="img" aria-label={t('connect.scanner')} style={[styles.window, !isPortrait && styles.low]}>
                {isGranted && isFocused && <QrScanner onScan={onScan} onError={() => setHasFailed(true)} />}
            </View>
            <Label type="note" tone="muted" style={layout.centredText}>
                {t('connect.scanNote')}
            </Label>
        </>
    );
};

const styles = StyleSheet.create({
    window: {height: sized(220), borderRadius: RADIUS, overflow: 'hidden', backgroundColor: MONITOR.ground},
    low: {height: sized(160)},
});
