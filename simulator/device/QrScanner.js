import {useEffect, useEffectEvent} from 'react';
import {CameraFeed} from '../phone/CameraFeed';
import {effects, hardware, useHardware} from '../phone/Hardware';

const SCAN_INTERVAL_MS = 200;

export const QrScanner = ({onScan, onError}) => {
    const scannerFails = useHardware('scannerFails');
    const fail = useEffectEvent(() => onError?.(new Error('The simulated camera is unavailable.')));

    // A real scanner reports a code again and again for as long as it is in view.
    const scan = useEffectEvent(() => {
        const {qrText, camera} = hardware.get();

        if (qrText !== null && camera === 'granted') {
            onScan(qrText);
        }
    });

    useEffect(() => {
        if (scannerFails) {
            fail();

            return undefined;
        }

        const timer = setInterval(() => scan(), SCAN_INTERVAL_MS);

        effects.isScanning = true;

        return () => {
            effects.isScanning = false;
            clearInterval(timer);
        };
    }, [scannerFails]);

    return <CameraFeed />;
};
