import {useSelector} from 'react-redux';
import {depthOfField} from '../lib/DepthOfField';
import {selectControlTarget} from '../reducers/selectors';
import {optics} from '../shoot/Shoot';
import {useLiveValue} from './useLiveValue';

const READ_EVERY_MS = 100;

// The sharp zone for these optics and where the subject stands, or null for a camera that the lens formula does not describe.
export const useDepthOfField = (values) => {
    const camera = useSelector(selectControlTarget);
    const subjectM = useLiveValue(optics.subjectDistanceM, READ_EVERY_MS);

    if (camera?.projection !== 'perspective') {
        return null;
    }

    const {nearM, farM} = depthOfField({sensorWidthMm: camera.sensorWidthMm, ...values});

    return {nearM, farM, subjectM, isSubjectSharp: subjectM >= nearM && subjectM <= farM};
};
