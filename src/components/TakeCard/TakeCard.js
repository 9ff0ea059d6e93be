import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {useSend} from '../../hooks/useSend';
import {useTakeSeconds} from '../../hooks/useTakeSeconds';
import {formatClock} from '../../lib/TakeSummary';
import {adoptTake} from '../../reducers/commands';
import {selectHasCapability, selectIsConnected, selectIsOperator, selectIsRecording, selectRecordingsOf} from '../../reducers/selectors';
import {layout} from '../../Theme';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {Label} from '../Label/Label';
import {RecordingRow} from '../RecordingRow/RecordingRow';

const STARTED_AT = {month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit'};

const TakeActions = ({take}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const send = useSend();
    const disabled = useSelector((state) => !selectIsConnected(state) || selectIsRecording(state));

    const labels = (action) => ({label: t(`takes.${action}`), 'aria-label': `${t(`takes.${action}`)}: ${t('takes.take', {number: take.index})}`});

    const watch = async () => (await send('take.review', {id: take.id})) && navigation.popTo('Shooting');

    return (
        <View style={layout.wrap}>
            <Button icon="play-outline" {...labels('watch')} disabled={disabled} onPress={watch} />
            {take.keyedCamera ? (
                <Button icon="movie-check-outline" {...labels('use')} disabled={disabled} onPress={() => dispatch(adoptTake(take))} />
            ) : (
                <Button icon="backup-restore" {...labels('rebuild')} disabled={disabled} onPress={() => send('take.rebuild', {id: take.id})} />
            )}
        </View>
    );
};

export const TakeCard = memo(({take}) => {
    const {t, i18n} = useTranslation();
    const recordings = useSelector(selectRecordingsOf(take.id), shallowEqual);
    const hasActions = useSelector((state) => selectIsOperator(state) && selectHasCapability('keyedTakes')(state));
    const seconds = useTakeSeconds(take);
    const facts = [new Date(take.startedAt).toLocaleString(i18n.language, STARTED_AT), t('takes.fromFrame', {frame: take.startFrame})];
    const cautions = [take.endReason && t([`endReasons.${take.endReason}`, 'endReasons.interrupted']), take.gaps > 0 && t('takes.gaps', {gaps: take.gaps})];

    return (
        <Card isMarked={take.isUsed}>
            <View>
                <View style={layout.row}>
                    <Label role="heading" type="title" style={layout.fill}>
                        {t('takes.take', {number: take.index})}
                    </Label>
                    {take.isUsed && (
                        <Label type="readout" tone="accent">
                            {t('takes.inUse')}
                        </Label>
                    )}
                    <Label type="strong" tone={take.state === 'recording' ? 'danger' : 'text'}>
                        {formatClock(seconds)}
                    </Label>
                </View>
                <Label type="note" tone="muted">
                    {facts.join(' · ')}
                </Label>
                {cautions.filter(Boolean).map((caution) => (
                    <Label key={caution} type="note" tone="caution">
                        {caution}
                    </Label>
                ))}
            </View>
            {recordings.map((recording) => (
                <RecordingRow key={recording.id} recording={recording} />
            ))}
            {hasActions && take.state !== 'recording' && <TakeActions take={take} />}
        </Card>
    );
});
