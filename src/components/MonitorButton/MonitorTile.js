import {sized} from '../../Theme';
import {Icon} from '../Icon/Icon';
import {Label} from '../Label/Label';
import {MonitorButton} from './MonitorButton';

const WIDTH = {minWidth: sized(52)};

// An icon over a label. With `isOn` it is a switch.
export const MonitorTile = ({icon, label, name = label, isOn, isLit = isOn, style, ...rest}) => {
    const tone = isLit ? 'onHighlight' : 'text';

    return (
        <MonitorButton label={name} role={isOn === undefined ? 'button' : 'switch'} aria-checked={isOn} isLit={isLit} style={[WIDTH, style]} {...rest}>
            <Icon name={icon} size={20} tone={tone} />
            <Label type="caption" tone={tone} numberOfLines={1}>
                {label}
            </Label>
        </MonitorButton>
    );
};
