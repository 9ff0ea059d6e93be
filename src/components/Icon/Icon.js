import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {usePalette} from '../../hooks/useTheme';
import {sized} from '../../Theme';

export const Icon = ({name, size = 22, tone = 'text'}) => <MaterialDesignIcons name={name} size={sized(size)} color={usePalette()[tone]} aria-hidden />;
