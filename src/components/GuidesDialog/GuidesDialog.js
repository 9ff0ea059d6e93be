import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../Theme';
import {Button} from '../Button/Button';
import {Dialog} from '../Dialog/Dialog';
import {SettingSwitch} from '../SettingSwitch/SettingSwitch';

const GUIDES = ['guideThirds', 'guideCentre', 'guideSafeArea', 'guideHorizon', 'guideScope', 'guideVertical'];

export const GuidesDialog = ({onClose}) => {
    const {t} = useTranslation();

    return (
        <Dialog title={t('tools.guidesTitle')} buttons={<Button kind="primary" label={t('common.done')} onPress={onClose} />} onClose={onClose}>
            <View style={styles.grid}>
                {GUIDES.map((name) => (
                    <View key={name} style={styles.cell}>
                        <SettingSwitch name={name} />
                    </View>
                ))}
            </View>
        </Dialog>
    );
};

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.wide},
    cell: {flexBasis: 200, flexGrow: 1},
});
