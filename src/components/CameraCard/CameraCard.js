import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useSend} from '../../hooks/useSend';
import {formatFStop, formatLens} from '../../lib/OpticsScales';
import {selectIsConnected, selectIsOperator, selectIsRecording} from '../../reducers/selectors';
import {layout, SPACE} from '../../Theme';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {IconButton} from '../IconButton/IconButton';
import {Label} from '../Label/Label';

export const CameraCard = ({camera: {id, name, lensMm, fStop, isControlTarget, isRecordTarget}, onRename, onDelete}) => {
    const {t} = useTranslation();
    const send = useSend();
    const isOperator = useSelector(selectIsOperator);
    const isConnected = useSelector(selectIsConnected);
    const isRecording = useSelector(selectIsRecording);
    const isLocked = !isConnected || isRecording;
    const isInTake = isRecording && (isControlTarget || isRecordTarget);
    const duties = [isControlTarget && t('cameras.controlled'), isRecordTarget && t('cameras.records')];

    return (
        <Card isMarked={isControlTarget}>
            <View style={layout.row}>
                <View style={layout.fill}>
                    <Label type="strong">{name}</Label>
                    <Label type="note" tone="muted">
                        {[formatLens(lensMm), formatFStop(fStop), ...(isOperator ? [] : duties)].filter(Boolean).join(' · ')}
                    </Label>
                </View>
                {isOperator && <IconButton icon="pencil-outline" label={t('cameras.renameNamed', {name})} disabled={isLocked} onPress={onRename} />}
                {isOperator && (
                    <IconButton
                        icon="trash-can-outline"
                        tone="danger"
                        label={t('common.deleteNamed', {name})}
                        disabled={!isConnected || isInTake}
                        onPress={onDelete}
                    />
                )}
            </View>
            {isOperator && (
                <View style={layout.row}>
                    <Button
                        role="radio"
                        aria-checked={isControlTarget}
                        aria-label={t('cameras.controlNamed', {name})}
                        icon={isControlTarget ? 'radiobox-marked' : 'radiobox-blank'}
                        label={t('cameras.control')}
                        disabled={isLocked}
                        style={styles.duty}
                        onPress={() => send('camera.setTarget', {id})}
                    />
                    <Button
                        role="checkbox"
                        aria-checked={isRecordTarget}
                        aria-label={t('cameras.recordNamed', {name})}
                        icon={isRecordTarget ? 'checkbox-marked' : 'checkbox-blank-outline'}
                        label={t('cameras.record')}
                        disabled={isLocked}
                        style={styles.duty}
                        onPress={() => send('camera.setRecord', {id, record: !isRecordTarget})}
                    />
                </View>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    duty: {flex: 1, paddingHorizontal: SPACE.small},
});
