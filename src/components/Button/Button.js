import {useStyles} from '../../hooks/useTheme';
import {HAIRLINE, layout, RADIUS, SPACE, themedStyles} from '../../Theme';
import {Icon} from '../Icon/Icon';
import {Label} from '../Label/Label';
import {Touchable} from '../Touchable/Touchable';

const TONES = {primary: 'onHighlight', plain: 'text', danger: 'danger'};

export const Button = ({label, icon, kind = 'plain', style, ...rest}) => {
    const styles = useStyles(themed);

    return (
        <Touchable aria-label={label} style={[layout.row, styles.button, kind === 'primary' && styles.primary, style]} {...rest}>
            {icon && <Icon name={icon} size={18} tone={TONES[kind]} />}
            <Label type="strong" tone={TONES[kind]} style={[layout.shrink, layout.centredText]}>
                {label}
            </Label>
        </Touchable>
    );
};

const themed = themedStyles((palette) => ({
    button: {
        justifyContent: 'center',
        paddingHorizontal: SPACE.large,
        paddingVertical: SPACE.small,
        borderRadius: RADIUS,
        borderWidth: HAIRLINE,
        borderColor: palette.rule,
        backgroundColor: palette.raised,
    },
    primary: {borderColor: palette.highlight, backgroundColor: palette.highlight},
}));
