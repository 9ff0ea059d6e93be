import {Label} from '../Label/Label';
import {MonitorButton} from './MonitorButton';

// A caption over a value.
export const MonitorValue = ({caption, name = caption, value, isLit = false, ...rest}) => (
    <MonitorButton label={`${name}: ${value}`} isLit={isLit} {...rest}>
        <Label type="caption" tone={isLit ? 'onHighlight' : 'muted'} numberOfLines={1}>
            {caption}
        </Label>
        <Label type="readout" tone={isLit ? 'onHighlight' : 'text'} numberOfLines={1}>
            {value}
        </Label>
    </MonitorButton>
);
