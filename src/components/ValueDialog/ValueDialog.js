import {useTranslation} from 'react-i18next';
import {parseTypedValue} from '../../lib/TypedValue';
import {TextDialog} from '../TextDialog/TextDialog';

export const ValueDialog = ({title, kind, range, value, format, onChange, onClose}) => {
    const {t} = useTranslation();
    const bounds = {min: format(range.min), max: format(range.max)};

    const submit = (text) => {
        const typed = parseTypedValue(text, kind, range);

        if (typed.error) {
            return t(`typed.${typed.error}`, bounds);
        }

        onChange(typed.value);

        return null;
    };

    return (
        <TextDialog
            title={title}
            label={t('typed.range', bounds)}
            initialText={format(value)}
            submitLabel={t('typed.set')}
            keyboardType="numbers-and-punctuation"
            onSubmit={submit}
            onClose={onClose}
        />
    );
};
