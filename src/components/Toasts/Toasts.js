import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useSelector} from 'react-redux';
import {useIsPortrait} from '../../hooks/useIsPortrait';
import {PaletteContext} from '../../hooks/useTheme';
import {selectNotice} from '../../reducers/selectors';
import {PALETTES, sized, SPACE, TOUCH} from '../../Theme';
import {Callout} from '../Callout/Callout';
import {IconButton} from '../IconButton/IconButton';

// Narrow enough to fit between the sticks, and raised above a screen's bottom buttons.
const FRAME = {portrait: {width: '90%', maxWidth: sized(420)}, landscape: {width: '34%', maxWidth: sized(420), marginLeft: TOUCH}};

const CLEARANCE = 2 * TOUCH + SPACE.large;

const Message = ({type, props: {text, values}, isVisible, hide}) => {
    const {t} = useTranslation();
    const isPortrait = useIsPortrait();
    const dismiss = <IconButton icon="close" label={t('common.dismiss')} tone="muted" onPress={() => hide()} />;

    return (
        isVisible && (
            <View style={isPortrait ? FRAME.portrait : FRAME.landscape}>
                <Callout tone={type === 'error' ? 'danger' : 'good'} text={t(text, values)} accessory={dismiss} />
            </View>
        )
    );
};

const renderMessage = (toast) => <Message {...toast} />;

const KINDS = {success: renderMessage, error: renderMessage};

export const Toasts = () => {
    const notice = useSelector(selectNotice);
    const insets = useSafeAreaInsets();

    useEffect(() => {
        if (notice) {
            Toast.show({type: notice.kind, props: notice, autoHide: notice.kind !== 'error'});
        }
    }, [notice]);

    // Always dark, since a toast may lie over the monitor.
    return (
        <PaletteContext value={PALETTES.dark}>
            <Toast config={KINDS} position="bottom" bottomOffset={insets.bottom + CLEARANCE} visibilityTime={2000} />
        </PaletteContext>
    );
};
