import {createInstance} from 'i18next';
import {en} from './en';
import {ko} from './ko';

export const i18n = createInstance();

i18n.init({
    resources: {en: {translation: en}, ko: {translation: ko}},
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: {escapeValue: false},
});
