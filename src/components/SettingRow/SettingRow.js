import {View} from 'react-native';
import {layout, TOUCH} from '../../Theme';
import {Label} from '../Label/Label';

export const SettingRow = ({as: Container = View, label, note, children, ...rest}) => (
    <Container style={[layout.row, {minHeight: TOUCH}]} {...rest}>
        <View style={layout.fill}>
            <Label>{label}</Label>
            {Boolean(note) && (
                <Label type="note" tone="muted">
                    {note}
                </Label>
            )}
        </View>
        {children}
    </Container>
);
