import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout, SPACE} from '../../Theme';
import {Icon} from '../Icon/Icon';
import {Label} from '../Label/Label';

const ICONS = {computer: 'monitor', phone: 'cellphone'};

const TONES = {saved: 'good', failed: 'danger', tooLarge: 'caution'};

export const useSaveText = () => {
    const {t} = useTranslation();

    const result = (state, progress = 0) => t(`saves.${state}`, {percent: Math.round(progress * 100)});

    return {result, named: (place, state, progress) => `${t(`saves.${place}`)}: ${result(state, progress)}`};
};

export const SaveResult = ({place, state, progress, isNamed = false}) => {
    const {result, named} = useSaveText();

    return (
        <View style={[layout.row, {gap: SPACE.tight}]}>
            <Icon name={ICONS[place]} size={15} tone={TONES[state]} />
            <Label type="readout" tone={TONES[state]}>
                {isNamed ? named(place, state, progress) : result(state, progress)}
            </Label>
        </View>
    );
};
