import {useEffect, useRef} from 'react';
import {drawRoom} from './Room';
import {sensor} from './Sensor';

/** Stands in for the picture of the phone's own camera. */
export const CameraFeed = () => {
    const canvasRef = useRef(null);

    useEffect(() => {
        const canvas = canvasRef.current;
        let drawnPose = null;
        let request = null;

        const draw = () => {
            if (sensor.getPose() !== drawnPose) {
                drawnPose = sensor.getPose();
                drawRoom(canvas, drawnPose);
            }

            request = requestAnimationFrame(draw);
        };

        const resizes = new ResizeObserver(() => {
            canvas.width = canvas.clientWidth * devicePixelRatio;
            canvas.height = canvas.clientHeight * devicePixelRatio;
            drawnPose = null;
        });

        resizes.observe(canvas);
        draw();

        return () => {
            resizes.disconnect();
            cancelAnimationFrame(request);
        };
    }, []);

    return <canvas ref={canvasRef} className="fill" />;
};
