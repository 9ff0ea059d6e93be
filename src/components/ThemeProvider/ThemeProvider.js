import {useColorScheme} from 'react-native';
import {useSetting} from '../../hooks/useSetting';
import {PaletteContext} from '../../hooks/useTheme';
import {PALETTES} from '../../Theme';

export const ThemeProvider = ({children}) => {
    const [chosen] = useSetting('colorScheme');
    const system = useColorScheme();

    return <PaletteContext value={PALETTES[chosen] ?? PALETTES[system] ?? PALETTES.dark}>{children}</PaletteContext>;
};
