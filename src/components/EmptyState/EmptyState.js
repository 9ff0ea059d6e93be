import {StyleSheet, View} from 'react-native';
import {layout, SPACE} from '../../Theme';
import {Icon} from '../Icon/Icon';
import {Label} from '../Label/Label';

export const EmptyState = ({icon, title, note}) => (
    <View style={styles.empty}>
        <Icon name={icon} size={48} tone="muted" />
        <Label type="title" style={layout.centredText}>
            {title}
        </Label>
        <Label type="note" tone="muted" style={layout.centredText}>
            {note}
        </Label>
    </View>
);

const styles = StyleSheet.create({
    empty: {alignItems: 'center', gap: SPACE.small, padding: SPACE.wide},
});
