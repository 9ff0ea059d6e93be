import {memo} from 'react';
import {View} from 'react-native';
import {useStyles} from '../../hooks/useTheme';
import {spacedApart} from '../../lib/SliderScales';
import {layout, MONITOR, themedStyles} from '../../Theme';
import {Label} from '../Label/Label';

export const TRACK_Y = 16;

const NUMERAL_WIDTH = 40;

const NO_PINS = [];

const Engraving = memo(({scale, length, numerals = scale.detents}) => {
    const styles = useStyles(themed);

    const x = (value) => scale.toPosition(value) * length;

    return (
        <>
            {scale.detents.map((value) => (
                <View key={value} style={[styles.tick, {left: x(value)}]} />
            ))}
            {spacedApart(numerals, x, NUMERAL_WIDTH * 0.75).map((value) => (
                <Label key={value} type="caption" tone="muted" style={[styles.numeral, {left: x(value)}]}>
                    {value}
                </Label>
            ))}
        </>
    );
});

// Engraved like a lens barrel. `band` shades a range of values, and `pins` are {value, tone} to point at.
export const SliderTrack = ({scale, length, numerals, band, pins = NO_PINS}) => {
    const styles = useStyles(themed);

    const x = (value) => scale.toPosition(value) * length;

    return (
        <View style={[layout.fill, layout.untouchable]} aria-hidden>
            {band && <View style={[styles.band, {left: x(band.from), width: Math.max(x(band.to) - x(band.from), 1)}]} />}
            <View style={styles.line} />
            <Engraving scale={scale} length={length} numerals={numerals} />
            {pins.map(({text, value, tone}) => (
                <Label key={text} type="caption" tone={tone} style={[styles.pin, {left: x(value)}]}>
                    {text}
                </Label>
            ))}
        </View>
    );
};

const themed = themedStyles((palette) => {
    const centredOnValue = {position: 'absolute', width: NUMERAL_WIDTH, marginLeft: -NUMERAL_WIDTH / 2, textAlign: 'center'};

    return {
        line: {position: 'absolute', left: 0, right: 0, top: TRACK_Y - 1, height: 2, backgroundColor: palette.rule},
        band: {position: 'absolute', top: TRACK_Y - 8, height: 16, borderRadius: 2, backgroundColor: MONITOR.sharp},
        tick: {position: 'absolute', top: TRACK_Y, width: 1, height: 8, backgroundColor: palette.muted},
        numeral: {...centredOnValue, top: TRACK_Y + 12},
        pin: {...centredOnValue, top: 0},
    };
});
