import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {formatSize} from '../../lib/TakeSummary';
import {retrySave} from '../../reducers/commands';
import {selectHasCapability, selectIsConnected, selectIsOperator} from '../../reducers/selectors';
import {layout, SPACE} from '../../Theme';
import {Button} from '../Button/Button';
import {Label} from '../Label/Label';
import {SaveResult} from '../SaveResult/SaveResult';

export const RecordingRow = ({recording: {id, fileName, sizeBytes, repeatedFrames, macState, phoneState, phoneProgress, errorText}}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const savesToPhone = useSelector(selectHasCapability('autoSave')) && macState === 'saved';
    const isOperator = useSelector(selectIsOperator);
    const isConnected = useSelector(selectIsConnected);
    const phoneFailed = savesToPhone && phoneState === 'failed';
    const facts = [fileName, macState === 'saved' && formatSize(sizeBytes), repeatedFrames > 0 && t('takes.repeatedFrames', {frames: repeatedFrames})];
    const errors = t('saves.errors', {returnObjects: true});

    return (
        <View style={layout.row}>
            <View style={[layout.fill, {gap: SPACE.tight}]}>
                <Label type="note" tone="muted">
                    {facts.filter(Boolean).join(' · ')}
                </Label>
                <View style={layout.wrap}>
                    <SaveResult isNamed place="computer" state={macState} />
                    {savesToPhone && <SaveResult isNamed place="phone" state={phoneState} progress={phoneProgress} />}
                </View>
                {(phoneFailed || macState === 'failed') && Boolean(errorText) && (
                    <Label type="note" tone="danger">
                        {Object.hasOwn(errors, errorText) ? errors[errorText] : errorText}
                    </Label>
                )}
                {savesToPhone && phoneState === 'tooLarge' && <Label type="note">{t('saves.tooLargeNote')}</Label>}
            </View>
            {phoneFailed && isOperator && (
                <Button
                    label={t('takes.retry')}
                    aria-label={t('takes.retryNamed', {fileName})}
                    disabled={!isConnected}
                    onPress={() => dispatch(retrySave(id))}
                />
            )}
        </View>
    );
};
