import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useRobot} from '../../hooks/useRobot';
import {useSetting} from '../../hooks/useSetting';
import {selectCanShoot, selectIsOperator, selectMode} from '../../reducers/selectors';
import {movement} from '../../shoot/Shoot';
import {layout, sized, SPACE} from '../../Theme';
import {GuidesDialog} from '../GuidesDialog/GuidesDialog';
import {MonitorTile} from '../MonitorButton/MonitorTile';

const Straighten = () => {
    const {t} = useTranslation();

    return <MonitorTile icon="rotate-left" label={t('tools.straighten')} disabled={!useSelector(selectCanShoot)} onPress={movement.straighten} />;
};

const DopTools = () => {
    const {t} = useTranslation();
    const [level, setLevel] = useSetting('level');
    const [hasSticks, setHasSticks] = useSetting('sticksInDop');

    return (
        <>
            <MonitorTile icon="spirit-level" label={t('settings.level')} isOn={level} onPress={() => setLevel(!level)} />
            <Straighten />
            <MonitorTile icon="gamepad-variant-outline" label={t('tools.sticks')} isOn={hasSticks} onPress={() => setHasSticks(!hasSticks)} />
        </>
    );
};

const RobotTools = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {capture, run} = useRobot();

    return (
        <>
            <MonitorTile {...capture} />
            <MonitorTile icon="format-list-numbered" label={t('tools.poses')} onPress={() => navigation.navigate('RobotPoses')} />
            <MonitorTile {...run} />
        </>
    );
};

const TerrainTools = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    return (
        <>
            <MonitorTile icon="terrain" label={t('tools.ground')} onPress={() => navigation.navigate('Terrain')} />
            <Straighten />
        </>
    );
};

const TOOLS = {dop: DopTools, joystick: Straighten, robot: RobotTools, terrain: TerrainTools};

export const ToolRail = () => {
    const {t} = useTranslation();
    const isOperator = useSelector(selectIsOperator);
    const ModeTools = TOOLS[useSelector(selectMode)];
    const [isChoosingGuides, setIsChoosingGuides] = useState(false);

    return (
        <View style={[layout.passThrough, styles.rail]}>
            {isOperator && <ModeTools />}
            <MonitorTile icon="grid" label={t('tools.guides')} onPress={() => setIsChoosingGuides(true)} />
            {isChoosingGuides && <GuidesDialog onClose={() => setIsChoosingGuides(false)} />}
        </View>
    );
};

const styles = StyleSheet.create({
    rail: {minWidth: sized(64), gap: SPACE.tight},
});
