import {View} from 'react-native';
import {useStyles} from '../../hooks/useTheme';
import {HAIRLINE, RADIUS, SPACE, themedStyles} from '../../Theme';

export const Card = ({as: Container = View, isMarked = false, style, ...rest}) => {
    const styles = useStyles(themed);

    return <Container style={[styles.card, isMarked && styles.marked, style]} {...rest} />;
};

const themed = themedStyles((palette) => ({
    card: {gap: SPACE.small, padding: SPACE.medium, borderRadius: RADIUS, borderWidth: HAIRLINE, borderColor: palette.rule, backgroundColor: palette.surface},
    marked: {borderWidth: 2, borderColor: palette.highlight, padding: SPACE.medium + HAIRLINE - 2},
}));
