import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useSend} from '../../hooks/useSend';
import {nameCamera} from '../../reducers/commands';
import {refusalText} from '../../reducers/notice';
import {selectCameras, selectIsConnected, selectIsOperator, selectIsRecording, selectLimits} from '../../reducers/selectors';
import {layout} from '../../Theme';
import {Button} from '../Button/Button';
import {Callout} from '../Callout/Callout';
import {CameraCard} from '../CameraCard/CameraCard';
import {DeleteDialog} from '../DeleteDialog/DeleteDialog';
import {EmptyState} from '../EmptyState/EmptyState';
import {ListPage} from '../ListPage/ListPage';
import {TextDialog} from '../TextDialog/TextDialog';

const NEW_CAMERA = {id: null, name: ''};

export const CamerasScreen = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const send = useSend();
    const cameras = useSelector(selectCameras);
    const isOperator = useSelector(selectIsOperator);
    const isConnected = useSelector(selectIsConnected);
    const isRecording = useSelector(selectIsRecording);
    const {nameLength} = useSelector(selectLimits);
    const [naming, setNaming] = useState(null);
    const [deleting, setDeleting] = useState(null);

    const submitName = (name) =>
        dispatch(nameCamera(naming.id, name)).then(
            () => null,
            (error) => t(refusalText(error)),
        );

    const add = (
        <Button
            kind="primary"
            icon="plus"
            label={t('cameras.add')}
            disabled={!isConnected || isRecording}
            style={layout.fill}
            onPress={() => setNaming(NEW_CAMERA)}
        />
    );

    return (
        <>
            <ListPage
                title={t('cameras.title')}
                items={cameras}
                renderItem={(camera) => <CameraCard camera={camera} onRename={() => setNaming(camera)} onDelete={() => setDeleting(camera)} />}
                intro={isOperator && isRecording ? <Callout text={t('cameras.lockedNote')} /> : null}
                empty={<EmptyState icon="video-plus-outline" title={t('cameras.empty')} note={t('cameras.emptyNote')} />}
                footer={isOperator && add}
            />
            {naming && (
                <TextDialog
                    title={t(naming.id ? 'cameras.rename' : 'cameras.add')}
                    label={t('cameras.name', {nameLength})}
                    initialText={naming.name}
                    submitLabel={t('common.save')}
                    onSubmit={submitName}
                    onClose={() => setNaming(null)}
                />
            )}
            {deleting && (
                <DeleteDialog
                    name={deleting.name}
                    text={t('cameras.deleteNote')}
                    onDelete={() => send('camera.delete', {id: deleting.id})}
                    onClose={() => setDeleting(null)}
                />
            )}
        </>
    );
};
