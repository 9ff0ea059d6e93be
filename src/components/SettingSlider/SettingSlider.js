import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSetting} from '../../hooks/useSetting';
import {Label} from '../Label/Label';
import {SettingRow} from '../SettingRow/SettingRow';
import {Slider} from '../Slider/Slider';

export const SettingSlider = ({name, scale, format, numerals}) => {
    const {t} = useTranslation();
    const [value, setValue] = useSetting(name);
    const label = t(`settings.${name}`);

    return (
        <View>
            <SettingRow label={label} note={t(`settings.notes.${name}`, '')}>
                <Label type="strong">{format(value)}</Label>
            </SettingRow>
            <Slider label={label} scale={scale} value={value} valueText={format(value)} numerals={numerals} onChange={setValue} />
        </View>
    );
};
