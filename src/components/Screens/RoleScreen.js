import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useSend} from '../../hooks/useSend';
import {disconnect} from '../../reducers/connection';
import {selectIsConnected, selectRoles} from '../../reducers/selectors';
import {Button} from '../Button/Button';
import {HelpButton} from '../HelpButton/HelpButton';
import {OptionCard} from '../OptionCard/OptionCard';
import {Page} from '../Page/Page';
import {Section} from '../Section/Section';
import {UpdateNote} from '../UpdateNote/UpdateNote';

const ICONS = {director: 'movie-open-outline', camera: 'video-outline', focus: 'camera-iris'};

export const RoleScreen = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const send = useSend();
    const roles = useSelector(selectRoles);
    const isConnected = useSelector(selectIsConnected);

    const card = (role) => {
        const isFree = roles.available.includes(role);
        const obstacle = roles[role] ?? (role === 'director' ? 'crew' : 'director');

        return (
            <OptionCard
                icon={ICONS[role]}
                title={t(`roles.names.${role}`)}
                note={t(isFree ? `roles.notes.${role}` : `roles.obstacles.${obstacle}`)}
                disabled={!isFree || !isConnected}
                onPress={() => send('role.claim', {role})}
            />
        );
    };

    return (
        <Page title={t('roles.title')} action={<HelpButton />}>
            <Section title={t('roles.alone')}>{card('director')}</Section>
            <Section title={t('roles.crew')}>
                {card('camera')}
                {card('focus')}
                <UpdateNote />
                <Button icon="link-variant-off" label={t('link.disconnect')} onPress={() => dispatch(disconnect())} />
            </Section>
        </Page>
    );
};
