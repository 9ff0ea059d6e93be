import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useIsPortrait} from '../../hooks/useIsPortrait';
import {layout, SPACE} from '../../Theme';
import {Emblem} from '../Emblem/Emblem';
import {Label} from '../Label/Label';

export const GuidePage = ({name, icon}) => {
    const {t} = useTranslation();
    const isPortrait = useIsPortrait();

    return (
        <ScrollView contentContainerStyle={[layout.column, styles.page]}>
            <View style={!isPortrait && layout.row}>
                <Emblem icon={icon} />
                <View style={[layout.shrink, styles.text]}>
                    <Label role="heading" type="display" style={isPortrait && layout.centredText}>
                        {t(`guide.${name}.title`)}
                    </Label>
                    {t(`guide.${name}.steps`, {returnObjects: true}).map((step, index) => (
                        <View key={step} style={styles.step}>
                            <Label type="title" tone="accent" style={styles.number}>
                                {index + 1}
                            </Label>
                            <Label style={layout.fill}>{step}</Label>
                        </View>
                    ))}
                </View>
            </View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    page: {flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.large},
    text: {flexGrow: 1, gap: SPACE.medium},
    step: {flexDirection: 'row', alignItems: 'baseline', gap: SPACE.small},
    number: {minWidth: SPACE.large},
});
