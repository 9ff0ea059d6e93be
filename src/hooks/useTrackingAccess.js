import {useEffect, useState} from 'react';
import {isTrackingSupported} from '../device/TrackingView';
import {useCameraPermission} from './useCameraPermission';

// 'unknown', 'unsupported', 'denied' or 'ready'. A phone that needs no tracking is asked for nothing.
export const useTrackingAccess = (isNeeded) => {
    const [isSupported, setIsSupported] = useState(null);
    const isGranted = useCameraPermission(isSupported === true);

    useEffect(() => {
        if (isNeeded) {
            isTrackingSupported().then(setIsSupported);
        }
    }, [isNeeded]);

    if (isSupported === false) {
        return 'unsupported';
    }

    if (isGranted === null) {
        return 'unknown';
    }

    return isGranted ? 'ready' : 'denied';
};
