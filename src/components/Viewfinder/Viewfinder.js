import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {fitAspect} from '../../lib/Framing';
import {selectAspect} from '../../reducers/selectors';
import {Countdown} from './Countdown';
import {FocusSurface} from './FocusSurface';
import {FrameGuides} from './FrameGuides';
import {Horizon} from './Horizon';
import {Picture} from './Picture';
import {Tally} from './Tally';

// Everything here is drawn on the phone, over the picture, so none of it can reach a recording.
export const Viewfinder = () => {
    const aspect = useSelector(selectAspect);
    const [screen, setScreen] = useState(null);
    const frame = screen && fitAspect(screen, aspect);

    // A covered screen can report no size; the last one keeps the picture mounted.
    const measure = ({nativeEvent: {layout}}) => layout.width > 0 && setScreen(layout);

    return (
        <View style={StyleSheet.absoluteFill} onLayout={measure}>
            {frame && (
                <View style={[styles.frame, frame]}>
                    <Picture maxWidth={Math.round(frame.width)} />
                    <FrameGuides frame={frame} />
                    <Horizon />
                    <Tally />
                    <Countdown />
                    <FocusSurface frame={frame} />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {position: 'absolute', overflow: 'hidden'},
});
