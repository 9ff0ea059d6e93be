import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useSend} from '../../hooks/useSend';
import {CURVES} from '../../lib/Easing';
import {selectLimits} from '../../reducers/selectors';
import {layout} from '../../Theme';
import {Card} from '../Card/Card';
import {Choices} from '../Choices/Choices';
import {DeleteDialog} from '../DeleteDialog/DeleteDialog';
import {IconButton} from '../IconButton/IconButton';
import {Label} from '../Label/Label';
import {ValueRow} from '../ValueRow/ValueRow';

export const RobotPoseCard = ({pose: {id, name, segmentSeconds, curve}, isFirst, disabled}) => {
    const {t} = useTranslation();
    const send = useSend();
    const limits = useSelector(selectLimits);
    const [isDeleting, setIsDeleting] = useState(false);

    const update = (changes) => send('robot.update', {id, ...changes});

    return (
        <Card>
            <View style={layout.row}>
                <View style={layout.fill}>
                    <Label type="strong">{name}</Label>
                    {isFirst && (
                        <Label type="note" tone="muted">
                            {t('robot.startsHere')}
                        </Label>
                    )}
                </View>
                <IconButton
                    icon="trash-can-outline"
                    tone="danger"
                    label={t('common.deleteNamed', {name})}
                    disabled={disabled}
                    onPress={() => setIsDeleting(true)}
                />
            </View>
            {!isFirst && (
                <>
                    <ValueRow
                        label={t('robot.duration')}
                        name={t('robot.durationTo', {name})}
                        kind="seconds"
                        range={limits.segmentSeconds}
                        value={segmentSeconds}
                        format={(seconds) => t('common.seconds', {seconds})}
                        disabled={disabled}
                        onChange={(seconds) => update({segmentSeconds: seconds})}
                    />
                    <Choices
                        label={t('robot.curveTo', {name})}
                        options={CURVES}
                        labelOf={(option) => t(`robot.curves.${option}`)}
                        value={curve}
                        disabled={disabled}
                        onChange={(option) => update({curve: option})}
                    />
                </>
            )}
            {isDeleting && (
                <DeleteDialog name={name} text={t('robot.deleteNote')} onDelete={() => send('robot.delete', {id})} onClose={() => setIsDeleting(false)} />
            )}
        </Card>
    );
};
