import {useNavigation, useNavigationState, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '../../hooks/useTheme';
import {HAIRLINE, layout, SPACE, themedStyles, TOUCH} from '../../Theme';
import {IconButton} from '../IconButton/IconButton';
import {Label} from '../Label/Label';

export const Header = ({title, action}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {key} = useRoute();
    const isFirst = useNavigationState(({routes}) => routes[0].key === key);
    const insets = useSafeAreaInsets();
    const styles = useStyles(themed);

    return (
        <View style={[styles.header, {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}]}>
            <View style={styles.side}>{!isFirst && <IconButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />}</View>
            <Label role="heading" type="title" numberOfLines={1} style={[layout.fill, layout.centredText]}>
                {title}
            </Label>
            <View style={styles.side}>{action}</View>
        </View>
    );
};

const themed = themedStyles((palette) => ({
    header: {flexDirection: 'row', alignItems: 'center', borderBottomWidth: HAIRLINE, borderColor: palette.rule, backgroundColor: palette.surface},
    side: {width: TOUCH, height: TOUCH, margin: SPACE.tight},
}));
