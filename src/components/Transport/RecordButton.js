import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectCanShoot, selectIsConnected, selectIsRecording, selectShooting} from '../../reducers/selectors';
import {countdownCancelled, pressRecord, stopTake} from '../../reducers/shooting';
import {layout, MONITOR, PALETTES, sized} from '../../Theme';
import {Label} from '../Label/Label';
import {MonitorButton} from '../MonitorButton/MonitorButton';

const SIZE = sized(70);

const DOUBLE_TAP_MS = 400;

const PHASES = {
    ready: {label: 'transport.rec', command: pressRecord},
    counting: {label: 'common.cancel', command: countdownCancelled},
    recording: {label: 'transport.stopTake', command: stopTake},
};

const selectPhase = (state) => {
    if (selectIsRecording(state)) {
        return 'recording';
    }

    return selectShooting(state).countdown ? 'counting' : 'ready';
};

export const RecordButton = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const phase = useSelector(selectPhase);
    const isEnabled = useSelector(phase === 'ready' ? selectCanShoot : selectIsConnected);
    const [settledPhase, setSettledPhase] = useState(phase);
    const {label, command} = PHASES[phase];

    // The button changes its meaning within milliseconds, so the second half of a double tap would undo the first.
    useEffect(() => {
        const timer = setTimeout(() => setSettledPhase(phase), DOUBLE_TAP_MS);

        return () => clearTimeout(timer);
    }, [phase]);

    return (
        <MonitorButton label={t(label)} disabled={!isEnabled || phase !== settledPhase} style={styles.ring} onPress={() => dispatch(command())}>
            <View style={[layout.centred, styles.core, phase === 'ready' ? styles.disc : styles.square]}>
                <Label type="readout" numberOfLines={1} style={styles.text}>
                    {t(label)}
                </Label>
            </View>
        </MonitorButton>
    );
};

const styles = StyleSheet.create({
    ring: {width: SIZE, height: SIZE, paddingHorizontal: 0, borderRadius: SIZE / 2, borderWidth: 3, borderColor: PALETTES.dark.text},
    core: {backgroundColor: MONITOR.record},
    disc: {width: SIZE - 12, height: SIZE - 12, borderRadius: SIZE / 2},
    square: {width: SIZE - 25, height: SIZE - 25, borderRadius: 8},
    text: {color: '#ffffff'},
});
