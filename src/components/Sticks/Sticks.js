import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLiveValue} from '../../hooks/useLiveValue';
import {useSetting} from '../../hooks/useSetting';
import {selectCanShoot, selectMode, selectRobot} from '../../reducers/selectors';
import {movement} from '../../shoot/Shoot';
import {layout, SPACE} from '../../Theme';
import {Stick} from './Stick';

const travel = (deflection) => movement.setStick('travel', deflection);

const turn = (deflection) => movement.setStick('turn', deflection);

const lift = ({y}) => movement.setLift(y);

export const Sticks = () => {
    const {t} = useTranslation();
    const mode = useSelector(selectMode);
    const [sticksInDop] = useSetting('sticksInDop');
    const {paused} = useLiveValue(movement.status);
    const isFocused = useIsFocused();
    const disabled = useSelector((state) => !selectCanShoot(state) || selectRobot(state).running) || paused || !isFocused;

    return (
        (mode !== 'dop' || sticksInDop) && (
            <View style={[layout.passThrough, styles.sticks]}>
                <Stick label={t('sticks.travel')} icon="arrow-all" disabled={disabled} onMove={travel} />
                <View style={[layout.fill, layout.passThrough, styles.sticks]}>
                    {mode !== 'terrain' && <Stick isUpright label={t('sticks.height')} icon="arrow-up-down" disabled={disabled} onMove={lift} />}
                </View>
                <Stick label={t('sticks.turn')} icon="rotate-orbit" disabled={disabled} onMove={turn} />
            </View>
        )
    );
};

const styles = StyleSheet.create({
    sticks: {flexDirection: 'row', gap: SPACE.small},
});
