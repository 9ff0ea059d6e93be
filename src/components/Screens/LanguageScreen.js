import {useTranslation} from 'react-i18next';
import {useSetting} from '../../hooks/useSetting';
import {LANGUAGES} from '../../lib/Settings';
import {Emblem} from '../Emblem/Emblem';
import {OptionCard} from '../OptionCard/OptionCard';
import {Page} from '../Page/Page';
import {Section} from '../Section/Section';

export const LanguageScreen = ({navigation}) => {
    const {t} = useTranslation();
    const [language, setLanguage] = useSetting('language');

    const choose = (choice) => {
        if (language) {
            navigation.goBack();
        }

        setLanguage(choice);
    };

    // Before a language is chosen, the screen has to speak both.
    const title = language ? t('language.title') : LANGUAGES.map((lng) => t('language.title', {lng})).join(' · ');

    return (
        <Page title={t('common.appName')}>
            <Emblem icon="record" tone="danger" />
            <Section title={title}>
                {LANGUAGES.map((lng) => (
                    <OptionCard
                        key={lng}
                        title={t('language.name', {lng})}
                        note={t('language.code', {lng})}
                        checked={lng === language}
                        onPress={() => choose(lng)}
                    />
                ))}
            </Section>
        </Page>
    );
};
