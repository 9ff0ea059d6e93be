import {KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, MONITOR, sized, SPACE} from '../../Theme';
import {Card} from '../Card/Card';
import {Label} from '../Label/Label';

const ORIENTATIONS = ['portrait', 'landscape'];

// Shown for as long as it is mounted. The buttons stay in view while the body scrolls.
export const Dialog = ({title, buttons, onClose, children}) => {
    const insets = useSafeAreaInsets();

    return (
        <Modal transparent statusBarTranslucent supportedOrientations={ORIENTATIONS} onRequestClose={onClose} aria-label={title}>
            <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
                <Card style={[styles.dialog, {marginTop: insets.top + SPACE.small, marginBottom: insets.bottom + SPACE.small}]}>
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                        <Label role="heading" type="title">
                            {title}
                        </Label>
                        {children}
                    </ScrollView>
                    <View style={[layout.wrap, styles.buttons]}>{buttons}</View>
                </Card>
            </KeyboardAvoidingView>
        </Modal>
    );
};

const styles = StyleSheet.create({
    backdrop: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: MONITOR.veil},
    dialog: {flexShrink: 1, width: '92%', maxWidth: sized(520)},
    body: {gap: SPACE.small},
    buttons: {justifyContent: 'flex-end'},
});
