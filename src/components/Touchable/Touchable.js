import {Pressable, StyleSheet} from 'react-native';
import {layout, TOUCH} from '../../Theme';

export const Touchable = ({role = 'button', disabled = false, style, ...rest}) => (
    <Pressable
        role={role}
        disabled={disabled}
        style={({pressed}) => [styles.target, style, pressed && layout.pressed, disabled && layout.disabled]}
        {...rest}
    />
);

const styles = StyleSheet.create({
    target: {minWidth: TOUCH, minHeight: TOUCH},
});
