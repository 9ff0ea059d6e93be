import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectShooting} from '../../reducers/selectors';
import {layout, MONITOR, sized} from '../../Theme';
import {Label} from '../Label/Label';

export const Countdown = () => {
    const {countdown} = useSelector(selectShooting);

    return (
        countdown && (
            <View style={[StyleSheet.absoluteFill, layout.centred]}>
                <View style={[layout.centred, styles.disc]}>
                    <Label role="timer" aria-live="assertive" type="countdown">
                        {countdown}
                    </Label>
                </View>
            </View>
        )
    );
};

const styles = StyleSheet.create({
    disc: {width: sized(130), height: sized(130), borderRadius: sized(65), backgroundColor: MONITOR.veil},
});
