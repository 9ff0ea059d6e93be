import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {enterMode} from '../../reducers/commands';
import {selectMode, selectTerrain} from '../../reducers/selectors';
import {SPACE} from '../../Theme';
import {Button} from '../Button/Button';
import {Dialog} from '../Dialog/Dialog';
import {OptionCard} from '../OptionCard/OptionCard';

const ICONS = {dop: 'cellphone-wireless', joystick: 'gamepad-variant-outline', robot: 'robot-industrial-outline', terrain: 'terrain'};

export const ModeDialog = ({onClose}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const current = useSelector(selectMode);
    const {meshName} = useSelector(selectTerrain);

    const choose = (mode) => {
        onClose();

        return mode === 'terrain' && !meshName ? navigation.navigate('Terrain') : dispatch(enterMode(mode));
    };

    return (
        <Dialog title={t('modes.title')} buttons={<Button label={t('common.cancel')} onPress={onClose} />} onClose={onClose}>
            <View style={styles.grid}>
                {Object.entries(ICONS).map(([mode, icon]) => (
                    <View key={mode} style={styles.cell}>
                        <OptionCard
                            icon={icon}
                            title={t(`modes.names.${mode}`)}
                            note={t(`modes.notes.${mode}`)}
                            checked={mode === current}
                            onPress={() => choose(mode)}
                        />
                    </View>
                ))}
            </View>
        </Dialog>
    );
};

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small},
    cell: {flexBasis: 230, flexGrow: 1},
});
