import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useTakeSeconds} from '../../hooks/useTakeSeconds';
import {formatClock, summariseSaves} from '../../lib/TakeSummary';
import {
    selectBadge,
    selectHasCapability,
    selectIsCompanionOld,
    selectIsOperator,
    selectLatestTake,
    selectRecordingsOf,
    selectTakes,
} from '../../reducers/selectors';
import {layout, MONITOR, SPACE} from '../../Theme';
import {Label} from '../Label/Label';
import {MonitorButton} from '../MonitorButton/MonitorButton';
import {SaveResult, useSaveText} from '../SaveResult/SaveResult';

const BEFORE_FIRST_TAKE = {state: 'ready', durationS: 0};

const selectMustStayOpen = (state) =>
    selectIsOperator(state) && selectHasCapability('autoSave')(state) && selectTakes(state).some((take) => take.state === 'saving');

// The latest take's time, and its save results on the computer and the phone.
export const Badge = ({style}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const take = useSelector(selectLatestTake) ?? BEFORE_FIRST_TAKE;
    const {macState, phoneState, phoneProgress} = summariseSaves(useSelector(selectRecordingsOf(take.id)));
    const savesToPhone = useSelector(selectHasCapability('autoSave'));
    const companionNote = useSelector(selectBadge);
    const mustStayOpen = useSelector(selectMustStayOpen);
    const isCompanionOld = useSelector(selectIsCompanionOld);
    const clock = formatClock(useTakeSeconds(take));
    const {named} = useSaveText();
    const isRecording = take.state === 'recording';

    const title = take.index ? t('takes.take', {number: take.index}) : t('badge.ready');
    const notes = [
        companionNote && t(`badge.${companionNote}`, {defaultValue: companionNote}),
        mustStayOpen && t('badge.keepOpen'),
        isCompanionOld && t('update.title'),
    ];
    const note = notes.filter(Boolean).join(' · ');
    const results = [
        {place: 'computer', state: macState},
        {place: 'phone', state: savesToPhone && phoneState, progress: phoneProgress},
    ].filter(({state}) => state && !isRecording);
    const spoken = [title, isRecording && t('badge.recording'), clock, ...results.map(({place, state, progress}) => named(place, state, progress)), note];

    return (
        <MonitorButton testID="badge" label={spoken.filter(Boolean).join(', ')} style={[styles.badge, style]} onPress={() => navigation.navigate('Takes')}>
            <Label type="caption" tone={note ? 'caution' : 'muted'} numberOfLines={1}>
                {note || title}
            </Label>
            <View style={layout.row}>
                {isRecording && <View style={styles.lamp} />}
                <Label type="readout">{clock}</Label>
                {results.map((result) => (
                    <SaveResult key={result.place} {...result} />
                ))}
            </View>
        </MonitorButton>
    );
};

const styles = StyleSheet.create({
    badge: {paddingHorizontal: SPACE.medium},
    lamp: {width: 10, height: 10, borderRadius: 5, backgroundColor: MONITOR.record},
});
