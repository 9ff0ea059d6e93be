import {useImperativeHandle, useRef} from 'react';
import {effects} from '../phone/Hardware';

export const PictureView = ({ref}) => {
    const canvasRef = useRef(null);

    useImperativeHandle(ref, () => {
        const canvas = canvasRef.current;

        return {
            show: async (jpeg) => {
                const bitmap = await createImageBitmap(new Blob([jpeg], {type: 'image/jpeg'}));

                canvas.width = bitmap.width;
                canvas.height = bitmap.height;
                canvas.getContext('bitmaprenderer').transferFromImageBitmap(bitmap);
                effects.picturesShown += 1;
            },
        };
    }, []);

    return <canvas ref={canvasRef} className="fill" data-testid="picture" />;
};
