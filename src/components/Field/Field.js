import {TextInput, View} from 'react-native';
import {usePalette, useStyles} from '../../hooks/useTheme';
import {HAIRLINE, RADIUS, SPACE, themedStyles, TOUCH, TYPE} from '../../Theme';
import {Label} from '../Label/Label';

export const Field = ({label, error, style, ...input}) => {
    const palette = usePalette();
    const styles = useStyles(themed);

    return (
        <View style={[styles.field, style]}>
            <Label type="note" tone="muted">
                {label}
            </Label>
            <TextInput
                aria-label={label}
                autoCapitalize="none"
                autoCorrect={false}
                keyboardAppearance={palette.scheme}
                placeholderTextColor={palette.muted}
                style={[TYPE.body, styles.input, error && styles.refused]}
                {...input}
            />
            {error && (
                <Label role="alert" type="note" tone="danger">
                    {error}
                </Label>
            )}
        </View>
    );
};

const themed = themedStyles((palette) => ({
    field: {gap: SPACE.tight},
    input: {
        minHeight: TOUCH,
        paddingHorizontal: SPACE.medium,
        borderRadius: RADIUS,
        borderWidth: HAIRLINE,
        borderColor: palette.rule,
        backgroundColor: palette.raised,
        color: palette.text,
    },
    refused: {borderWidth: 1, borderColor: palette.danger},
}));
