import {Text} from 'react-native';
import {usePalette} from '../../hooks/useTheme';
import {TYPE} from '../../Theme';

// Readouts share the screen with the picture, so they follow the system's text size only a little.
const LARGEST_SCALE = {readout: 1.15, caption: 1.15, countdown: 1};

export const Label = ({type = 'body', tone = 'text', style, ...rest}) => {
    const palette = usePalette();

    return (
        <Text
            style={[TYPE[type], {color: palette[tone]}, style]}
            maxFontSizeMultiplier={LARGEST_SCALE[type] ?? 2}
            lineBreakStrategyIOS="hangul-word"
            {...rest}
        />
    );
};
