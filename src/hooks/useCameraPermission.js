import {useEffect, useState} from 'react';
import {onActivityChange} from '../device/AppActivity';
import {hasCamera, requestCamera} from '../device/Permissions';

// Null until the user has answered. Asks once, and looks again after a visit to the system's settings.
export const useCameraPermission = (isNeeded = true) => {
    const [isGranted, setIsGranted] = useState(null);

    useEffect(() => {
        if (!isNeeded) {
            return undefined;
        }

        requestCamera().then(setIsGranted);

        return onActivityChange((activity) => activity === 'active' && hasCamera().then(setIsGranted));
    }, [isNeeded]);

    return isGranted;
};
