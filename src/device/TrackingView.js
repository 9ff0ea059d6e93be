import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {isARSupportedOnDevice, ViroARScene, ViroARSceneNavigator, ViroARTrackingReasonConstants, ViroTrackingStateConstants} from '@reactvision/react-viro';
import {poseFromAr} from '../lib/ArSample';
import {createSampleClock} from '../lib/SampleClock';

const SUPPORT_RETRIES = 15;
const SUPPORT_RETRY_MS = 200;

const statusOf = (state, reason) => {
    if (state === ViroTrackingStateConstants.TRACKING_NORMAL) {
        return 'normal';
    }

    if (reason === ViroARTrackingReasonConstants.TRACKING_REASON_EXCESSIVE_MOTION) {
        return 'tooFast';
    }

    if (reason === ViroARTrackingReasonConstants.TRACKING_REASON_INSUFFICIENT_FEATURES) {
        return 'fewFeatures';
    }

    return state === ViroTrackingStateConstants.TRACKING_LIMITED ? 'limited' : 'unavailable';
};

const TrackingScene = ({sceneNavigator}) => {
    const [stamp] = useState(createSampleClock);
    const {onSample, onStatus} = sceneNavigator.viroAppProps;

    const passOnSample = (transform) => {
        const t = stamp(performance.now());
        const pose = poseFromAr(transform);

        onSample(pose && {t, ...pose});
    };

    return <ViroARScene onCameraTransformUpdate={passOnSample} onTrackingUpdated={(state, reason) => onStatus(statusOf(state, reason))} />;
};

const SCENE = {scene: TrackingScene};

// Poses come from Viro's render loop, so the parent must keep this view mounted at a real size.
// The default provider is a hosted anchor service, and the render effects only cost battery in an empty scene.
export const TrackingView = ({onSample, onStatus}) => (
    <View style={StyleSheet.absoluteFill} pointerEvents="none">
        <ViroARSceneNavigator
            initialScene={SCENE}
            viroAppProps={{onSample, onStatus}}
            provider="none"
            worldAlignment="Gravity"
            hdrEnabled={false}
            pbrEnabled={false}
            bloomEnabled={false}
            shadowsEnabled={false}
        />
    </View>
);

export const isTrackingSupported = async () => {
    for (let retry = 0; retry < SUPPORT_RETRIES; retry++) {
        try {
            return (await isARSupportedOnDevice()).isARSupported;
        } catch (error) {
            // Android says no by rejecting, and TRANSIENT while ARCore is still finding out.
            if (error.message !== 'TRANSIENT') {
                return false;
            }

            await new Promise((resolve) => setTimeout(resolve, SUPPORT_RETRY_MS));
        }
    }

    return false;
};
