import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {usePalette} from '../../hooks/useTheme';
import {selectAspect, selectStage} from '../../reducers/selectors';
import {CamerasScreen} from '../Screens/CamerasScreen';
import {ConnectScreen} from '../Screens/ConnectScreen';
import {FolderScreen} from '../Screens/FolderScreen';
import {GuideScreen} from '../Screens/GuideScreen';
import {HelpScreen} from '../Screens/HelpScreen';
import {LanguageScreen} from '../Screens/LanguageScreen';
import {MenuScreen} from '../Screens/MenuScreen';
import {RobotPosesScreen} from '../Screens/RobotPosesScreen';
import {RoleScreen} from '../Screens/RoleScreen';
import {SettingsScreen} from '../Screens/SettingsScreen';
import {ShootingScreen} from '../Screens/ShootingScreen';
import {TakesScreen} from '../Screens/TakesScreen';
import {TerrainScreen} from '../Screens/TerrainScreen';

const Stack = createNativeStackNavigator();

const HELP = {Help: HelpScreen, Guide: GuideScreen, Language: LanguageScreen};

// The first screen of a stage is its home. Role select always stands between the scanner and AR, which cannot share the camera.
const SCREENS = {
    language: {Language: LanguageScreen},
    guide: {Guide: GuideScreen},
    connect: {Connect: ConnectScreen, ...HELP},
    role: {Role: RoleScreen, ...HELP},
    shooting: {
        Shooting: ShootingScreen,
        Menu: MenuScreen,
        Cameras: CamerasScreen,
        Takes: TakesScreen,
        RobotPoses: RobotPosesScreen,
        Terrain: TerrainScreen,
        Folder: FolderScreen,
        Settings: SettingsScreen,
        ...HELP,
    },
};

const NO_TITLE = {enabled: false};

export const Navigator = () => {
    const stage = useSelector(selectStage);
    const isPortraitScene = useSelector((state) => selectAspect(state) < 1);
    const {page, scheme} = usePalette();
    const theme = useMemo(() => ({...DefaultTheme, colors: {...DefaultTheme.colors, background: page}}), [page]);

    // One fixed way up, since AR's roll would flip with the interface.
    const monitor = {
        orientation: isPortraitScene ? 'portrait_up' : 'landscape_right',
        statusBarHidden: true,
        navigationBarHidden: true,
        autoHideHomeIndicator: true,
    };

    return (
        stage !== 'loading' && (
            <NavigationContainer theme={theme} documentTitle={NO_TITLE}>
                <Stack.Navigator screenOptions={{headerShown: false, orientation: 'default', statusBarStyle: scheme === 'dark' ? 'light' : 'dark'}}>
                    {Object.entries(SCREENS[stage]).map(([name, screen]) => (
                        <Stack.Screen key={name} navigationKey={stage} name={name} component={screen} options={name === 'Shooting' ? monitor : undefined} />
                    ))}
                </Stack.Navigator>
            </NavigationContainer>
        )
    );
};
