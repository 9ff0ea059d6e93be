import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsCompanionOld, selectTakes} from '../../reducers/selectors';
import {EmptyState} from '../EmptyState/EmptyState';
import {ListPage} from '../ListPage/ListPage';
import {TakeCard} from '../TakeCard/TakeCard';
import {UpdateNote} from '../UpdateNote/UpdateNote';

export const TakesScreen = () => {
    const {t} = useTranslation();
    const takes = useSelector(selectTakes);
    const isCompanionOld = useSelector(selectIsCompanionOld);

    return (
        <ListPage
            title={t('takes.title')}
            items={takes}
            renderItem={(take) => <TakeCard take={take} />}
            intro={isCompanionOld ? <UpdateNote /> : null}
            empty={<EmptyState icon="filmstrip" title={t('takes.empty')} note={t('takes.emptyNote')} />}
        />
    );
};
