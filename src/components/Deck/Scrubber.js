import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useLiveValue} from '../../hooks/useLiveValue';
import {linearScale} from '../../lib/SliderScales';
import {selectCanShoot, selectIsRecording, selectScene} from '../../reducers/selectors';
import {playhead} from '../../shoot/Shoot';
import {Dial} from './Dial';

// Chooses the frame where the next take starts.
export const Scrubber = () => {
    const {t} = useTranslation();
    const {frameStart, frameEnd} = useSelector(selectScene);
    const frame = useLiveValue(playhead.frame) ?? frameStart;
    const disabled = useSelector((state) => !selectCanShoot(state) || selectIsRecording(state));
    const range = useMemo(() => ({min: frameStart, max: frameEnd}), [frameStart, frameEnd]);
    const scale = useMemo(() => linearScale(range, 1), [range]);

    return (
        <Dial label={t('shooting.frame')} kind="frame" range={range} scale={scale} format={String} value={frame} disabled={disabled} onChange={playhead.seek} />
    );
};
