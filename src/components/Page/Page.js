import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '../../hooks/useTheme';
import {HAIRLINE, layout, SPACE, themedStyles} from '../../Theme';
import {Header} from '../Header/Header';
import {LinkLostNote} from '../LinkLostNote/LinkLostNote';

// The frame of every screen but Shooting. A screen that brings its own list or pager turns `scrolls` off.
export const Page = ({title, action, footer, scrolls = true, scrollRef, children}) => {
    const insets = useSafeAreaInsets();
    const styles = useStyles(themed);

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
            <Header title={title} action={action} />
            <View style={[layout.fill, {paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom}]}>
                <LinkLostNote style={styles.note} />
                {scrolls ? (
                    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" style={styles.underHeader}>
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
                {footer && (
                    <View style={styles.footer}>
                        <View style={[layout.column, layout.row]}>{footer}</View>
                    </View>
                )}
            </View>
        </KeyboardAvoidingView>
    );
};

const themed = themedStyles((palette) => ({
    page: {flex: 1, backgroundColor: palette.page},
    underHeader: {marginTop: -HAIRLINE},
    note: {margin: SPACE.small},
    footer: {paddingVertical: SPACE.small, borderTopWidth: HAIRLINE, borderColor: palette.rule},
}));
