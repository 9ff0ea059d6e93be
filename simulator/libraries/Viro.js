import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {CameraFeed} from '../phone/CameraFeed';
import {effects, hardware, useHardware} from '../phone/Hardware';
import {sensor} from '../phone/Sensor';
import {toViroTransform} from '../Trace.mjs';

export const ViroTrackingStateConstants = {TRACKING_UNAVAILABLE: 1, TRACKING_LIMITED: 2, TRACKING_NORMAL: 3};
export const ViroARTrackingReasonConstants = {TRACKING_REASON_NONE: 1, TRACKING_REASON_EXCESSIVE_MOTION: 2, TRACKING_REASON_INSUFFICIENT_FEATURES: 3};

const STATE_AND_REASON = {unavailable: [1, 1], limited: [2, 1], tooFast: [2, 2], fewFeatures: [2, 3], normal: [3, 1]};

const ZERO = [0, 0, 0];

const INVALID_TRANSFORMS = {
    identity: ({position}) => toViroTransform({position, rotation: [0, 0, 0, 1]}),
    zeros: () => ({position: ZERO, rotation: ZERO, forward: ZERO, up: ZERO}),
};

export const isARSupportedOnDevice = async () => ({isARSupported: hardware.get().arSupported});

export const ViroARScene = (props) => {
    const tracking = useHardware('tracking');
    const latest = useRef(props);

    useEffect(() => {
        latest.current = props;
    });

    useEffect(() => {
        latest.current.onTrackingUpdated?.(...STATE_AND_REASON[tracking]);
    }, [tracking]);

    useEffect(() => {
        const unsubscribe = sensor.onFrame((pose) => {
            const {activity, invalidPose} = hardware.get();

            if (activity === 'active') {
                latest.current.onCameraTransformUpdate?.((INVALID_TRANSFORMS[invalidPose] ?? toViroTransform)(pose));
            }
        });

        effects.isTracking = true;

        return () => {
            effects.isTracking = false;
            unsubscribe();
        };
    }, []);

    return null;
};

export const ViroARSceneNavigator = ({initialScene, viroAppProps}) => {
    const {scene: Scene} = useRef(initialScene).current;
    const navigator = {viroAppProps};

    return (
        <View style={styles.navigator}>
            <CameraFeed />
            <Scene sceneNavigator={navigator} arSceneNavigator={navigator} />
        </View>
    );
};

const styles = StyleSheet.create({navigator: {flex: 1}});
