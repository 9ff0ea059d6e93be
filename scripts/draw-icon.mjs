// Draws the app's icon and launch mark into both native projects. Needs ImageMagick.
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

const GROUND = '#05232b';

// Android's adaptive icon is a 108-unit square, of which a launcher may show no more than the central circle of 66.
const CANVAS = 108;
const IOS_ICON_SPAN = 72;
const LAUNCH_POINTS = 240;

// ImageMagick flattens curves before it scales them, so the shapes are worked out at their final size.
const shapesAt = (centre, unit) => {
    const point = (x, y) => `${centre + x * unit},${centre + y * unit}`;
    const halfTurnTo = (x) => `A${Math.abs(x) * unit},${Math.abs(x) * unit} 0 0 0 ${point(x, 0)}`;
    const circle = (radius) => `M${point(-radius, 0)} ${halfTurnTo(radius)} ${halfTurnTo(-radius)} Z`;
    const bracket = (x, y) =>
        `M${point(23 * x, 10 * y)} L${point(23 * x, 15.5 * y)} Q${point(23 * x, 19.5 * y)} ${point(19 * x, 19.5 * y)} L${point(13.5 * x, 19.5 * y)}`;

    return [
        {path: [bracket(-1, -1), bracket(1, -1), bracket(1, 1), bracket(-1, 1)].join(' '), stroke: '#eee8d5', width: 3.5 * unit},
        {path: circle(11.5), stroke: '#268bd2', width: 2 * unit},
        {path: circle(7.5), fill: '#dc322f'},
    ];
};

const inProject = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

const writeVector = (file) => {
    const paths = shapesAt(CANVAS / 2, 1).map(({path, fill, stroke, width}) => {
        const paint = fill ? `android:fillColor="${fill}"` : `android:strokeColor="${stroke}" android:strokeWidth="${width}" android:strokeLineCap="round"`;

        return `    <path ${paint} android:pathData="${path}" />`;
    });
    const size = `android:width="${CANVAS}dp" android:height="${CANVAS}dp" android:viewportWidth="${CANVAS}" android:viewportHeight="${CANVAS}"`;
    const lines = [
        '<!-- Written by scripts/draw-icon.mjs -->',
        `<vector xmlns:android="http://schemas.android.com/apk/res/android" ${size}>`,
        ...paths,
        '</vector>',
    ];

    writeFileSync(inProject(file), `${lines.join('\n')}\n`);
};

// PNG24 has no alpha channel, which the App Store refuses in an icon.
const writePng = (file, {pixels, span, background, format}) => {
    const shapes = shapesAt(pixels, (2 * pixels) / span).map(
        ({path, fill = 'none', stroke = 'none', width = 0}) => `fill '${fill}' stroke '${stroke}' stroke-width ${width} path '${path}'`,
    );
    const drawing = `stroke-linecap round stroke-linejoin round ${shapes.join(' ')}`;

    execFileSync('convert', [
        '-size',
        `${2 * pixels}x${2 * pixels}`,
        `xc:${background}`,
        '-draw',
        drawing,
        '-resize',
        '50%',
        '-strip',
        `${format}:${inProject(file)}`,
    ]);
};

writeVector('android/app/src/main/res/drawable/mark.xml');
writePng('ios/CameraRemote/Images.xcassets/AppIcon.appiconset/icon.png', {pixels: 1024, span: IOS_ICON_SPAN, background: GROUND, format: 'PNG24'});

for (const scale of [2, 3]) {
    writePng(`ios/CameraRemote/Images.xcassets/LaunchMark.imageset/mark@${scale}x.png`, {
        pixels: LAUNCH_POINTS * scale,
        span: CANVAS,
        background: 'none',
        format: 'PNG32',
    });
}
