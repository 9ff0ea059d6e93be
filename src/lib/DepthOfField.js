// The usual 0.03 mm circle of confusion on a 36 mm frame, in proportion on other sensors.
const CIRCLES_ACROSS_SENSOR = 1200;

// The thin-lens limits of acceptable sharpness.
export const depthOfField = ({sensorWidthMm, lensMm, fStop, focusDistanceM}) => {
    const circleMm = sensorWidthMm / CIRCLES_ACROSS_SENSOR;
    const beyondLensMm = Math.max(0, focusDistanceM * 1000 - lensMm);
    const spread = (fStop * circleMm * beyondLensMm) / (lensMm * lensMm);

    return {nearM: focusDistanceM / (1 + spread), farM: spread < 1 ? focusDistanceM / (1 - spread) : Infinity};
};
