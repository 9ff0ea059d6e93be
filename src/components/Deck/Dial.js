import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../Theme';
import {Icon} from '../Icon/Icon';
import {MonitorButton} from '../MonitorButton/MonitorButton';
import {Slider} from '../Slider/Slider';
import {ValueDialog} from '../ValueDialog/ValueDialog';

// A scale to drag, with a key for typing the value instead.
export const Dial = ({label, kind, range, format, value, disabled, onChange, ...slider}) => {
    const {t} = useTranslation();
    const [isTyping, setIsTyping] = useState(false);

    return (
        <View style={[layout.plate, styles.dial]}>
            <Slider label={label} value={value} valueText={format(value)} disabled={disabled} style={layout.fill} onChange={onChange} {...slider} />
            <MonitorButton label={t('typed.open', {name: label})} disabled={disabled} style={styles.key} onPress={() => setIsTyping(true)}>
                <Icon name="keyboard-outline" />
            </MonitorButton>
            {isTyping && (
                <ValueDialog title={label} kind={kind} range={range} value={value} format={format} onChange={onChange} onClose={() => setIsTyping(false)} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    dial: {flexDirection: 'row'},
    key: {backgroundColor: 'transparent'},
});
