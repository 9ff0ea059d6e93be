import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {Dialog} from '../Dialog/Dialog';
import {Field} from '../Field/Field';

// `onSubmit` resolves to a message when it refuses the text. The dialog then stays open, with the text as typed.
export const TextDialog = ({title, initialText = '', submitLabel, onSubmit, onClose, ...field}) => {
    const {t} = useTranslation();
    const [text, setText] = useState(initialText);
    const [error, setError] = useState(null);

    const submit = async () => {
        const refusal = await onSubmit(text);

        return refusal ? setError(refusal) : onClose();
    };

    const buttons = (
        <>
            <Button label={t('common.cancel')} onPress={onClose} />
            <Button label={submitLabel} kind="primary" onPress={submit} />
        </>
    );

    return (
        <Dialog title={title} buttons={buttons} onClose={onClose}>
            <Field autoFocus selectTextOnFocus submitBehavior="submit" value={text} error={error} onChangeText={setText} onSubmitEditing={submit} {...field} />
        </Dialog>
    );
};
