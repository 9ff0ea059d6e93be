import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {Dialog} from '../Dialog/Dialog';
import {Label} from '../Label/Label';

export const DeleteDialog = ({name, text, onDelete, onClose}) => {
    const {t} = useTranslation();

    const confirm = () => {
        onDelete();
        onClose();
    };

    const buttons = (
        <>
            <Button label={t('common.cancel')} onPress={onClose} />
            <Button kind="danger" label={t('common.delete')} onPress={confirm} />
        </>
    );

    return (
        <Dialog title={t('common.deleteNamed', {name})} buttons={buttons} onClose={onClose}>
            <Label>{text}</Label>
        </Dialog>
    );
};
