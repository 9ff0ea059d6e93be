import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsPortrait} from '../../hooks/useIsPortrait';
import {selectControlTarget, selectIsConnected, selectIsOperator, selectMode} from '../../reducers/selectors';
import {layout, sized, SPACE} from '../../Theme';
import {Badge} from '../Badge/Badge';
import {Icon} from '../Icon/Icon';
import {ModeDialog} from '../ModeDialog/ModeDialog';
import {MonitorButton} from '../MonitorButton/MonitorButton';
import {MonitorValue} from '../MonitorButton/MonitorValue';

export const TopBar = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const cameraName = useSelector((state) => selectControlTarget(state)?.name);
    const mode = useSelector(selectMode);
    const isOperator = useSelector(selectIsOperator);
    const isConnected = useSelector(selectIsConnected);
    const isPortrait = useIsPortrait();
    const [isChoosingMode, setIsChoosingMode] = useState(false);

    return (
        <View style={[layout.passThrough, styles.bar, isPortrait && styles.wraps]}>
            <MonitorButton label={t('menu.title')} onPress={() => navigation.navigate('Menu')}>
                <Icon name="menu" />
            </MonitorButton>
            <MonitorValue
                caption={t('shooting.camera')}
                value={cameraName ?? t('common.none')}
                style={styles.chip}
                onPress={() => navigation.navigate('Cameras')}
            />
            {isOperator && (
                <MonitorValue
                    caption={t('modes.title')}
                    value={t(`modes.names.${mode}`)}
                    disabled={!isConnected}
                    style={styles.chip}
                    onPress={() => setIsChoosingMode(true)}
                />
            )}
            {isPortrait && <View style={styles.lineBreak} />}
            <Badge style={styles.badge} />
            {isChoosingMode && <ModeDialog onClose={() => setIsChoosingMode(false)} />}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', gap: SPACE.tight},
    wraps: {flexWrap: 'wrap', rowGap: SPACE.tight / 2},
    // The badge grows with its results. On a row of its own, it never moves the tools below it.
    lineBreak: {width: '100%'},
    chip: {flexShrink: 1, maxWidth: sized(150), paddingHorizontal: SPACE.medium},
    badge: {marginLeft: 'auto'},
});
