import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useDepthOfField} from '../../hooks/useDepthOfField';
import {OPTICS_SCALES} from '../../lib/OpticsScales';
import {selectLimits, selectShooting} from '../../reducers/selectors';
import {optics} from '../../shoot/Shoot';
import {CHANNELS} from './Channels';
import {Dial} from './Dial';

const useFocusEngraving = (values) => {
    const depth = useDepthOfField(values);
    const {focusMarks} = useSelector(selectShooting);
    const marks = Object.entries(focusMarks).map(([text, value]) => ({text, value, tone: 'text'}));
    const subject = {text: '▼', value: depth?.subjectM, tone: depth?.isSubjectSharp ? 'good' : 'caution'};

    return {band: depth && {from: depth.nearM, to: depth.farM}, pins: [...marks, subject].filter(({value}) => value > 0)};
};

export const OpticsDial = ({channel, values, disabled}) => {
    const {t} = useTranslation();
    const range = useSelector(selectLimits)[channel];
    const scale = useMemo(() => OPTICS_SCALES[channel](range), [channel, range]);
    const focusEngraving = useFocusEngraving(values);

    return (
        <Dial
            label={t(`optics.${channel}`)}
            range={range}
            scale={scale}
            value={values[channel]}
            disabled={disabled}
            onChange={(value) => optics.set(channel, value)}
            {...CHANNELS[channel]}
            {...(channel === 'focusDistanceM' && focusEngraving)}
        />
    );
};
