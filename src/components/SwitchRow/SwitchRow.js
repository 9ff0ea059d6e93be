import {Icon} from '../Icon/Icon';
import {SettingRow} from '../SettingRow/SettingRow';
import {Touchable} from '../Touchable/Touchable';

// The whole row is the switch, which gives a thumb far more to hit than the platform's own control.
export const SwitchRow = ({label, note, isOn, onChange, ...rest}) => (
    <SettingRow
        as={Touchable}
        role="switch"
        label={label}
        note={note}
        aria-label={label}
        aria-checked={isOn}
        accessibilityHint={note}
        onPress={() => onChange(!isOn)}
        {...rest}
    >
        <Icon name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'} size={44} tone={isOn ? 'highlight' : 'muted'} />
    </SettingRow>
);
