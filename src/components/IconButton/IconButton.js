import {layout} from '../../Theme';
import {Icon} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';

export const IconButton = ({icon, label, tone = 'accent', ...rest}) => (
    <Touchable aria-label={label} style={layout.centred} {...rest}>
        <Icon name={icon} size={24} tone={tone} />
    </Touchable>
);
