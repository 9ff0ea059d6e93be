import {StyleSheet} from 'react-native';
import {Camera} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

// A new array would rebuild the camera's output at each render.
const FORMATS = ['qr-code'];

export const QrScanner = ({onScan, onError}) => {
    const output = useBarcodeScannerOutput({
        barcodeFormats: FORMATS,
        onBarcodeScanned: (codes) => codes.forEach(({rawValue}) => rawValue && onScan(rawValue)),
        onError,
    });

    // The default preview is a SurfaceView, which ignores its parent's rounded corners.
    return <Camera style={StyleSheet.absoluteFill} device="back" implementationMode="compatible" isActive outputs={[output]} onError={onError} />;
};
