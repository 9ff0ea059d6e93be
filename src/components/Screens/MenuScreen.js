import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useSend} from '../../hooks/useSend';
import {leave} from '../../reducers/connection';
import {selectHasUnfinishedTake, selectIsConnected, selectIsOperator} from '../../reducers/selectors';
import {Page} from '../Page/Page';
import {Section} from '../Section/Section';
import {Tile} from '../Tile/Tile';

export const MenuScreen = ({navigation}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const send = useSend();
    const isOperator = useSelector(selectIsOperator);
    const isConnected = useSelector(selectIsConnected);

    // Only an operator's phone can stop and save a take, so it stays until that is done.
    const isNeeded = useSelector(selectHasUnfinishedTake) && isOperator && isConnected;

    const tile = (screen, icon, title) => <Tile icon={icon} label={t(title)} onPress={() => navigation.navigate(screen)} />;

    return (
        <Page title={t('menu.title')}>
            <Section title={t('menu.shoot')} style={styles.tiles}>
                {tile('Cameras', 'video-outline', 'cameras.title')}
                {tile('Takes', 'filmstrip', 'takes.title')}
                {isOperator && tile('RobotPoses', 'robot-industrial-outline', 'robot.title')}
                {isOperator && tile('Terrain', 'terrain', 'terrain.title')}
                {isOperator && tile('Folder', 'folder-outline', 'folder.title')}
            </Section>
            <Section title={t('menu.app')} style={styles.tiles}>
                {tile('Settings', 'tune-variant', 'settings.title')}
                {tile('Help', 'help-circle-outline', 'help.title')}
                <Tile
                    icon="account-switch-outline"
                    label={t('menu.changeRole')}
                    disabled={isNeeded || !isConnected}
                    onPress={() => send('role.claim', {role: null})}
                />
                <Tile icon="link-variant-off" label={t('link.disconnect')} disabled={isNeeded} onPress={() => dispatch(leave())} />
            </Section>
        </Page>
    );
};

const styles = StyleSheet.create({
    tiles: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
