import {useLinkLoss} from '../../hooks/useLinkLoss';
import {Button} from '../Button/Button';
import {Callout} from '../Callout/Callout';

export const LinkLostNote = ({style}) => {
    const loss = useLinkLoss();

    return (
        loss && (
            <Callout tone="caution" text={loss.text} style={style}>
                {loss.actions.map(({label, isPrimary, onPress}) => (
                    <Button key={label} label={label} kind={isPrimary ? 'primary' : 'plain'} onPress={onPress} />
                ))}
            </Callout>
        )
    );
};
