import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useDepthOfField} from '../../hooks/useDepthOfField';
import {formatDistance} from '../../lib/OpticsScales';
import {selectSubject} from '../../reducers/selectors';
import {layout, SPACE} from '../../Theme';
import {Label} from '../Label/Label';

// The solid preview has no blur, so this says what the render will show sharp.
export const Sharpness = ({values}) => {
    const {t} = useTranslation();
    const depth = useDepthOfField(values);
    const subject = useSelector(selectSubject);

    return (
        depth && (
            <View style={[layout.plate, layout.row, layout.untouchable, styles.sharpness]}>
                <Label type="caption">{t('optics.sharp', {near: formatDistance(depth.nearM), far: formatDistance(depth.farM)})}</Label>
                {subject && depth.subjectM !== null && (
                    <Label type="caption" tone={depth.isSubjectSharp ? 'good' : 'caution'} numberOfLines={1} style={layout.shrink}>
                        {t(depth.isSubjectSharp ? 'optics.subjectSharp' : 'optics.subjectSoft', {name: subject.objectName})}
                    </Label>
                )}
            </View>
        )
    );
};

const styles = StyleSheet.create({
    sharpness: {alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: SPACE.small, paddingVertical: 2},
});
