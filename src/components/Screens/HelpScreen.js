import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {version} from '../../../package.json';
import {selectCompanionVersion} from '../../reducers/selectors';
import {Label} from '../Label/Label';
import {OptionCard} from '../OptionCard/OptionCard';
import {Page} from '../Page/Page';
import {Section} from '../Section/Section';
import {SettingRow} from '../SettingRow/SettingRow';
import {UpdateNote} from '../UpdateNote/UpdateNote';

export const HelpScreen = ({navigation}) => {
    const {t} = useTranslation();
    const companionVersion = useSelector(selectCompanionVersion);

    return (
        <Page title={t('help.title')}>
            <Section>
                <OptionCard icon="book-open-outline" title={t('help.reopenGuide')} onPress={() => navigation.navigate('Guide')} />
                <OptionCard icon="translate" title={t('language.title')} note={t('language.name')} onPress={() => navigation.navigate('Language')} />
            </Section>
            <Section title={t('help.versions')}>
                <SettingRow label={t('help.appVersion')}>
                    <Label type="strong">{version}</Label>
                </SettingRow>
                <SettingRow label={t('help.companionVersion')}>
                    <Label type="strong">{companionVersion ?? t('help.notConnected')}</Label>
                </SettingRow>
                <UpdateNote />
            </Section>
        </Page>
    );
};
