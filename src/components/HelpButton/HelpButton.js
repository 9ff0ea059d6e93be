import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../IconButton/IconButton';

export const HelpButton = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    return <IconButton icon="help-circle-outline" label={t('help.title')} onPress={() => navigation.navigate('Help')} />;
};
