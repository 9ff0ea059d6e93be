import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useIsPortrait} from '../../hooks/useIsPortrait';
import {useLiveValue} from '../../hooks/useLiveValue';
import {useSetting} from '../../hooks/useSetting';
import {formatDistance} from '../../lib/OpticsScales';
import {SETTING_RANGES} from '../../lib/Settings';
import {setFollowFocus} from '../../reducers/commands';
import {selectIsFollowing, selectShooting} from '../../reducers/selectors';
import {focusMarked} from '../../reducers/shooting';
import {optics} from '../../shoot/Shoot';
import {layout, sized, SPACE} from '../../Theme';
import {MonitorTile} from '../MonitorButton/MonitorTile';
import {MonitorValue} from '../MonitorButton/MonitorValue';
import {ValueDialog} from '../ValueDialog/ValueDialog';

// Distances are compared in dioptres, which is how far the focus ring has to turn.
const fartherMark = ({A, B}, distanceM) => (Math.abs(1 / A - 1 / distanceM) > Math.abs(1 / B - 1 / distanceM) ? 'A' : 'B');

export const FocusTools = ({focusDistanceM, disabled}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {focusMarks} = useSelector(selectShooting);
    const isFollowing = useSelector(selectIsFollowing);
    const isRacking = useLiveValue(optics.isRacking);
    const [rackSeconds, setRackSeconds] = useSetting('rackSeconds');
    const [isTypingSeconds, setIsTypingSeconds] = useState(false);
    const tool = {disabled, style: useIsPortrait() ? layout.fill : styles.tool};
    const hasMarks = Boolean(focusMarks.A && focusMarks.B);
    const destination = hasMarks ? fartherMark(focusMarks, focusDistanceM) : 'B';

    const formatSeconds = (seconds) => t('common.seconds', {seconds});

    return (
        <View style={[layout.passThrough, styles.tools]}>
            {Object.entries(focusMarks).map(([mark, distanceM]) => (
                <MonitorValue
                    key={mark}
                    caption={t('optics.mark', {mark})}
                    name={t('optics.setMark', {mark})}
                    value={distanceM ? formatDistance(distanceM) : '–'}
                    onPress={() => dispatch(focusMarked({mark, distanceM: focusDistanceM}))}
                    {...tool}
                />
            ))}
            <MonitorTile
                icon="swap-horizontal"
                label={isRacking ? t('optics.racking') : t('optics.rackTo', {mark: destination})}
                name={t('optics.rackFocusTo', {mark: destination})}
                isLit={isRacking}
                onPress={() => optics.rack({toM: focusMarks[destination], seconds: rackSeconds})}
                {...tool}
                disabled={disabled || !hasMarks}
            />
            <MonitorValue
                caption={t('optics.time')}
                name={t('optics.rackTime')}
                value={formatSeconds(rackSeconds)}
                onPress={() => setIsTypingSeconds(true)}
                {...tool}
            />
            <MonitorTile
                icon="target-account"
                label={t('optics.follow')}
                name={t('optics.followFocus')}
                isOn={isFollowing}
                onPress={() => dispatch(setFollowFocus(!isFollowing))}
                {...tool}
            />
            {isTypingSeconds && (
                <ValueDialog
                    title={t('optics.rackTime')}
                    kind="seconds"
                    range={SETTING_RANGES.rackSeconds}
                    value={rackSeconds}
                    format={formatSeconds}
                    onChange={setRackSeconds}
                    onClose={() => setIsTypingSeconds(false)}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    tools: {flexDirection: 'row', flexShrink: 1, gap: SPACE.tight},
    tool: {flexShrink: 1, width: sized(58), minWidth: sized(44)},
});
