import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectCompanionVersion, selectIsCompanionOld} from '../../reducers/selectors';
import {Callout} from '../Callout/Callout';

export const UpdateNote = () => {
    const {t} = useTranslation();
    const isOld = useSelector((state) => Boolean(selectCompanionVersion(state)) && selectIsCompanionOld(state));

    return isOld && <Callout tone="caution" title={t('update.title')} text={t('update.text')} />;
};
