import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsRecording} from '../../reducers/selectors';
import {MONITOR} from '../../Theme';

export const Tally = () => useSelector(selectIsRecording) && <View style={[StyleSheet.absoluteFill, styles.tally]} />;

const styles = StyleSheet.create({
    tally: {borderWidth: 3, borderColor: MONITOR.record},
});
