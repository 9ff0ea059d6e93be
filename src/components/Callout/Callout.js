import {View} from 'react-native';
import {layout} from '../../Theme';
import {Card} from '../Card/Card';
import {Icon} from '../Icon/Icon';
import {Label} from '../Label/Label';

const ICONS = {accent: 'information-outline', good: 'check-circle-outline', caution: 'alert-outline', danger: 'alert-circle-outline'};

// Children are the buttons that say what to do next.
export const Callout = ({tone = 'accent', title, text, accessory, style, children}) => (
    <Card role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={style}>
        <View style={layout.row}>
            <Icon name={ICONS[tone]} tone={tone} />
            <View style={layout.fill}>
                {title && (
                    <Label type="strong" tone={tone}>
                        {title}
                    </Label>
                )}
                {text && <Label type="note">{text}</Label>}
            </View>
            {accessory}
        </View>
        {children && <View style={layout.wrap}>{children}</View>}
    </Card>
);
