import {StyleSheet} from 'react-native';
import {moderateScale} from 'react-native-size-matters';

export const PALETTES = {
    dark: {
        scheme: 'dark',
        page: '#05232b',
        surface: '#002b36',
        raised: '#073642',
        rule: '#2aa198',
        text: '#eee8d5',
        muted: '#a3b1b1',
        highlight: '#268bd2',
        onHighlight: '#00171d',
        accent: '#6cb6ea',
        good: '#5fcfc4',
        caution: '#f0c04a',
        danger: '#ff9088',
    },
    light: {
        scheme: 'light',
        page: '#fdf6e3',
        surface: '#eee8d5',
        raised: '#f7f0dc',
        rule: '#657b83',
        text: '#073642',
        muted: '#4a5f66',
        highlight: '#cb4b16',
        onHighlight: '#ffffff',
        accent: '#a8380b',
        good: '#12665f',
        caution: '#755800',
        danger: '#b3201d',
    },
};

// Drawn over the picture, whatever the theme. The plate is dense enough to keep text readable on white.
export const MONITOR = {
    ground: '#000a0d',
    plate: 'rgba(0, 23, 29, 0.85)',
    veil: 'rgba(0, 23, 29, 0.55)',
    guide: 'rgba(253, 246, 227, 0.8)',
    guideEdge: 'rgba(0, 23, 29, 0.25)',
    sharp: 'rgba(95, 207, 196, 0.4)',
    record: '#dc322f',
};

// Sizes grow gently on larger screens and never shrink on smaller ones.
export const sized = (points) => Math.max(points, Math.round(moderateScale(points, 0.15)));

export const TOUCH = sized(44);

export const RADIUS = 10;

export const HAIRLINE = 0.5;

export const SPACE = {tight: 4, small: 8, medium: 12, large: 16, wide: 24};

export const CONTENT_WIDTH = 680;

const REGULAR = 'Pretendard-Regular';

const BOLD = 'Pretendard-SemiBold';

const face = (fontFamily, points, leading = 1.35) => ({fontFamily, fontSize: sized(points), lineHeight: Math.round(sized(points) * leading)});

export const TYPE = StyleSheet.create({
    display: face(BOLD, 24, 1.25),
    title: face(BOLD, 18),
    strong: face(BOLD, 15),
    body: face(REGULAR, 15, 1.45),
    note: face(REGULAR, 13, 1.4),
    readout: {...face(BOLD, 13, 1.25), fontVariant: ['tabular-nums']},
    caption: face(REGULAR, 11, 1.25),
    countdown: face(BOLD, 96, 1.1),
});

export const layout = StyleSheet.create({
    fill: {flex: 1},
    shrink: {flexShrink: 1, minWidth: 0},
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.small},
    wrap: {flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: SPACE.small},
    column: {width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.large},
    centred: {alignItems: 'center', justifyContent: 'center'},
    centredText: {textAlign: 'center'},
    plate: {backgroundColor: MONITOR.plate, borderRadius: RADIUS},
    passThrough: {pointerEvents: 'box-none'},
    untouchable: {pointerEvents: 'none'},
    pressed: {opacity: 0.6},
    disabled: {opacity: 0.4},
});

// Builds a component's styles once for each palette.
export const themedStyles = (build) => ({
    dark: StyleSheet.create(build(PALETTES.dark)),
    light: StyleSheet.create(build(PALETTES.light)),
});
