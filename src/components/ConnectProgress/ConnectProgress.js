import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {openSystemSettings} from '../../device/Permissions';
import {usePalette} from '../../hooks/useTheme';
import {disconnect} from '../../reducers/connection';
import {selectStatus} from '../../reducers/selectors';
import {Button} from '../Button/Button';
import {Callout} from '../Callout/Callout';

// iOS gives no way to ask whether local network access was denied; it looks like one of these.
const MAY_BE_PERMISSION = ['wrongNetwork', 'noAnswer'];

export const ConnectProgress = ({failure, onRetry}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {state, host, port} = useSelector(selectStatus);
    const {accent} = usePalette();

    if (state === 'connecting') {
        return (
            <Callout title={t('connect.connecting', {host})} accessory={<ActivityIndicator color={accent} />}>
                <Button label={t('common.cancel')} onPress={() => dispatch(disconnect())} />
            </Callout>
        );
    }

    const mayBePermission = MAY_BE_PERMISSION.includes(failure);
    const keysFor = (part) => [failure, 'noAnswer'].map((reason) => `connect.failures.${reason}.${part}`);

    return (
        failure && (
            <Callout tone="danger" title={t(keysFor('title'))} text={t(keysFor('text'), {host, port})}>
                {onRetry && <Button label={t('common.tryAgain')} onPress={onRetry} />}
                {mayBePermission && <Button label={t('common.openSettings')} onPress={openSystemSettings} />}
            </Callout>
        )
    );
};
