import {StyleSheet, View} from 'react-native';
import {layout, SPACE} from '../../Theme';
import {Button} from '../Button/Button';

export const Choices = ({label, options, labelOf, value, onChange, disabled = false}) => (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => (
            <Button
                key={option}
                role="radio"
                aria-checked={option === value}
                label={labelOf(option)}
                kind={option === value ? 'primary' : 'plain'}
                disabled={disabled}
                style={styles.choice}
                onPress={() => onChange(option)}
            />
        ))}
    </View>
);

const styles = StyleSheet.create({
    choice: {flexGrow: 1, paddingHorizontal: SPACE.small},
});
