import {StyleSheet} from 'react-native';
import {Camera, useObjectOutput} from 'react-native-vision-camera';

// A new array would rebuild the camera's output at each render.
const TYPES = ['qr'];

export const QrScanner = ({onScan, onError}) => {
    const output = useObjectOutput({
        types: TYPES,
        onObjectsScanned: (codes) => codes.forEach(({value}) => value && onScan(value)),
    });

    return <Camera style={StyleSheet.absoluteFill} device="back" isActive outputs={[output]} onError={onError} />;
};
