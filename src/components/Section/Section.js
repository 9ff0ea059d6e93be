import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStyles} from '../../hooks/useTheme';
import {HAIRLINE, layout, SPACE, themedStyles} from '../../Theme';
import {Label} from '../Label/Label';

export const Section = ({title, style, children}) => {
    const {i18n} = useTranslation();
    const styles = useStyles(themed);

    return (
        <>
            {title && (
                <View style={styles.band}>
                    <Label role="heading" type="strong" style={[layout.centredText, i18n.language !== 'ko' && styles.spaced]}>
                        {title}
                    </Label>
                </View>
            )}
            <View style={[layout.column, styles.body, style]}>{children}</View>
        </>
    );
};

const themed = themedStyles((palette) => ({
    band: {padding: SPACE.small, borderTopWidth: HAIRLINE, borderBottomWidth: HAIRLINE, borderColor: palette.rule, backgroundColor: palette.surface},
    spaced: {letterSpacing: 4, textTransform: 'uppercase'},
    body: {gap: SPACE.medium, paddingVertical: SPACE.large},
}));
