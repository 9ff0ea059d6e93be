import {useState} from 'react';
import {Button} from '../Button/Button';
import {SettingRow} from '../SettingRow/SettingRow';
import {ValueDialog} from '../ValueDialog/ValueDialog';

export const ValueRow = ({label, name = label, value, format, disabled = false, ...dialog}) => {
    const [isTyping, setIsTyping] = useState(false);

    return (
        <SettingRow label={label}>
            <Button
                icon="pencil-outline"
                label={format(value)}
                aria-label={`${name}: ${format(value)}`}
                disabled={disabled}
                onPress={() => setIsTyping(true)}
            />
            {isTyping && <ValueDialog title={name} value={value} format={format} onClose={() => setIsTyping(false)} {...dialog} />}
        </SettingRow>
    );
};
