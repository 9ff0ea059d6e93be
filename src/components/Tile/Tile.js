import {StyleSheet} from 'react-native';
import {layout, sized, SPACE} from '../../Theme';
import {Icon} from '../Icon/Icon';
import {Label} from '../Label/Label';
import {Touchable} from '../Touchable/Touchable';

export const Tile = ({icon, label, ...rest}) => (
    <Touchable aria-label={label} style={styles.tile} {...rest}>
        <Icon name={icon} size={34} tone="accent" />
        <Label type="note" style={layout.centredText}>
            {label}
        </Label>
    </Touchable>
);

const styles = StyleSheet.create({
    tile: {width: sized(100), alignItems: 'center', gap: SPACE.tight, paddingVertical: SPACE.small},
});
