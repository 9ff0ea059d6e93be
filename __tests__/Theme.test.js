import {MONITOR, PALETTES} from '../src/Theme';

const SURFACES = ['page', 'surface', 'raised'];

const TEXT_TONES = ['text', 'muted', 'accent', 'good', 'caution', 'danger'];

const channelsOf = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

// WCAG 2's relative luminance and contrast ratio.
const luminance = (channels) => {
    const [red, green, blue] = channels.map((byte) => byte / 255).map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));

    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (...colours) => {
    const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);

    return (lighter + 0.05) / (darker + 0.05);
};

describe.each(Object.values(PALETTES))('the $scheme palette', (palette) => {
    const pairs = [...SURFACES.flatMap((surface) => TEXT_TONES.map((tone) => [tone, surface])), ['onHighlight', 'highlight']];

    test.each(pairs)('%s is readable on %s', (tone, surface) => {
        expect(contrast(channelsOf(palette[tone]), channelsOf(palette[surface]))).toBeGreaterThanOrEqual(4.5);
    });
});

test.each(TEXT_TONES)('%s is readable on the monitor over a white picture', (tone) => {
    const [red, green, blue, alpha] = MONITOR.plate.match(/[\d.]+/g).map(Number);
    const plate = [red, green, blue].map((byte) => byte * alpha + 255 * (1 - alpha));

    expect(contrast(channelsOf(PALETTES.dark[tone]), plate)).toBeGreaterThanOrEqual(4.5);
});
