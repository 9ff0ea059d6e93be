import {View} from 'react-native';
import {layout, SPACE} from '../../Theme';
import {Card} from '../Card/Card';
import {Icon} from '../Icon/Icon';
import {Label} from '../Label/Label';
import {Touchable} from '../Touchable/Touchable';

// With `checked` it is one of a set of choices; without, it leads somewhere.
export const OptionCard = ({icon, title, note, checked, ...rest}) => {
    const isChoice = checked !== undefined;
    const radio = checked ? 'radiobox-marked' : 'radiobox-blank';

    return (
        <Card
            as={Touchable}
            role={isChoice ? 'radio' : 'button'}
            aria-label={title}
            aria-checked={checked}
            accessibilityHint={note}
            isMarked={checked}
            style={[layout.row, {gap: SPACE.medium}]}
            {...rest}
        >
            {icon && <Icon name={icon} size={28} tone="accent" />}
            <View style={layout.fill}>
                <Label type="strong">{title}</Label>
                {note && (
                    <Label type="note" tone="muted">
                        {note}
                    </Label>
                )}
            </View>
            <Icon name={isChoice ? radio : 'chevron-right'} tone={checked ? 'accent' : 'muted'} />
        </Card>
    );
};
