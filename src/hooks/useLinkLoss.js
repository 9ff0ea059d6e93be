import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {disconnect, reconnect} from '../reducers/connection';
import {selectConnectFailure, selectIsRecording, selectStatus} from '../reducers/selectors';

// What to say and offer while the link is down, or null.
export const useLinkLoss = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {state, attempt, gaveUp} = useSelector(selectStatus);
    const mustPairAgain = useSelector(selectConnectFailure);
    const isRecording = useSelector(selectIsRecording);

    if (state !== 'lost' || mustPairAgain) {
        return null;
    }

    const news = gaveUp ? t('link.gaveUp') : t('link.retrying', {attempt});
    const leave = {label: t('link.disconnect'), onPress: () => dispatch(disconnect())};

    return {
        text: isRecording ? `${news} ${t('link.stillRecording')}` : news,
        actions: gaveUp ? [{label: t('common.tryAgain'), isPrimary: true, onPress: () => dispatch(reconnect())}, leave] : [leave],
    };
};
