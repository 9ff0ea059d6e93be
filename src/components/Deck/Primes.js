import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {playHaptic} from '../../device/Haptics';
import {formatLens, PRIMES} from '../../lib/OpticsScales';
import {optics} from '../../shoot/Shoot';
import {SPACE} from '../../Theme';
import {Label} from '../Label/Label';
import {MonitorButton} from '../MonitorButton/MonitorButton';

const mount = (prime) => {
    playHaptic('detent');
    optics.set('lensMm', prime);
};

export const Primes = ({lensMm, disabled}) => (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.primes} contentContainerStyle={styles.row}>
        {PRIMES.map((prime) => (
            <MonitorButton key={prime} label={formatLens(prime)} isLit={prime === lensMm} disabled={disabled} onPress={() => mount(prime)}>
                <Label type="readout" tone={prime === lensMm ? 'onHighlight' : 'text'}>
                    {prime}
                </Label>
            </MonitorButton>
        ))}
    </ScrollView>
);

const styles = StyleSheet.create({
    primes: {flexGrow: 0},
    row: {gap: SPACE.tight},
});
