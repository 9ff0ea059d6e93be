import {StyleSheet, View} from 'react-native';
import {useShootingPrompt} from '../../hooks/useShootingPrompt';
import {layout, PALETTES, SPACE} from '../../Theme';
import {Label} from '../Label/Label';
import {MonitorButton} from '../MonitorButton/MonitorButton';

export const Prompt = ({trackingAccess}) => {
    const {text, tone, actions = []} = useShootingPrompt(trackingAccess) ?? {};

    return (
        Boolean(text) && (
            <View role="status" aria-live="polite" style={[layout.plate, styles.prompt]}>
                <Label type="readout" tone={tone} style={styles.text}>
                    {text}
                </Label>
                {actions.map(({label, isPrimary, onPress}) => (
                    <MonitorButton key={label} label={label} isLit={isPrimary} style={styles.action} onPress={onPress}>
                        <Label type="readout" tone={isPrimary ? 'onHighlight' : 'text'}>
                            {label}
                        </Label>
                    </MonitorButton>
                ))}
            </View>
        )
    );
};

const styles = StyleSheet.create({
    prompt: {alignSelf: 'flex-start', maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.tight, padding: 2},
    text: {flexShrink: 1, padding: SPACE.tight + 2},
    action: {paddingHorizontal: SPACE.medium, borderColor: PALETTES.dark.rule},
});
