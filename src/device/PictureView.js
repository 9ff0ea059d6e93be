import {useImperativeHandle, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {Images, NativeNitroImage} from 'react-native-nitro-image';
import {callback} from 'react-native-nitro-modules';

const createScreen = () => {
    let hybridRef;
    let shown;

    const nativeView = new Promise((resolve) => {
        hybridRef = callback(resolve);
    });

    const show = async (jpeg) => {
        // The size is a required field that the decoders don't read.
        const picture = await Images.loadFromEncodedImageDataAsync({buffer: jpeg, imageFormat: 'jpg', width: 0, height: 0});

        (await nativeView).image = picture;

        // On Android this recycles a bitmap that a busy UI thread may still draw, which is a crash; there the collector frees it.
        if (Platform.OS === 'ios') {
            shown?.dispose();
        }

        shown = picture;
    };

    return {hybridRef, show};
};

export const PictureView = ({ref}) => {
    const [{hybridRef, show}] = useState(createScreen);

    useImperativeHandle(ref, () => ({show}), [show]);

    return <NativeNitroImage style={StyleSheet.absoluteFill} resizeMode="contain" hybridRef={hybridRef} />;
};
