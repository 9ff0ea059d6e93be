import {mat4, vec3} from 'gl-matrix';

const FLOOR = -1.5;
const CEILING = 1.2;
const HALF_WIDTH = 6;
const NEAR = 0.1;

const MARKS = Array.from({length: 2 * HALF_WIDTH + 1}, (_, index) => index - HALF_WIDTH);

// Each line also runs the other way across the room.
const bothWays = (lines) => [...lines, ...lines.map((line) => line.map(([x, y, z]) => [z, y, x]))];
const across = (y, z) => [-HALF_WIDTH, HALF_WIDTH].map((x) => [x, y, z]);
const post = (x, z) => [FLOOR, CEILING].map((y) => [x, y, z]);

const STROKES = [
    {color: '#586e75', lines: bothWays(MARKS.map((z) => across(FLOOR, z)))},
    {
        color: '#93a1a1',
        lines: bothWays(
            [-HALF_WIDTH, HALF_WIDTH].flatMap((z) => [across(FLOOR, z), across(CEILING, z), ...MARKS.filter((x) => x % 3 === 0).map((x) => post(x, z))]),
        ),
    },
];

const clipToFront = (line) => {
    const [far, near] = line.sort((a, b) => a[2] - b[2]);

    if (far[2] > -NEAR) {
        return [];
    }

    return [far, near[2] > -NEAR ? vec3.lerp([], far, near, (-NEAR - far[2]) / (near[2] - far[2])) : near];
};

/** Draws a bare room as the phone's own camera would see it from `pose`. */
export const drawRoom = (canvas, {position, rotation}) => {
    const context = canvas.getContext('2d');
    const view = mat4.invert([], mat4.fromRotationTranslation([], rotation, position));
    const {width, height} = canvas;
    const focalLength = 0.6 * Math.max(width, height);

    context.fillStyle = '#20292c';
    context.fillRect(0, 0, width, height);

    for (const {color, lines} of STROKES) {
        context.strokeStyle = color;
        context.beginPath();

        for (const line of lines) {
            clipToFront(line.map((point) => vec3.transformMat4([], point, view))).forEach(([x, y, z], end) => {
                context[end === 0 ? 'moveTo' : 'lineTo'](width / 2 - (focalLength * x) / z, height / 2 + (focalLength * y) / z);
            });
        }

        context.stroke();
    }
};
