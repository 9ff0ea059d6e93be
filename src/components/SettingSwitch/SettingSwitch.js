import {useTranslation} from 'react-i18next';
import {useSetting} from '../../hooks/useSetting';
import {SwitchRow} from '../SwitchRow/SwitchRow';

export const SettingSwitch = ({name}) => {
    const {t} = useTranslation();
    const [isOn, setIsOn] = useSetting(name);

    return <SwitchRow label={t(`settings.${name}`)} note={t(`settings.notes.${name}`, '')} isOn={isOn} onChange={setIsOn} />;
};
