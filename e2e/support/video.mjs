import {execFileSync} from 'node:child_process';

const run = (command, args, input) => execFileSync(command, ['-v', 'error', ...args], {input, maxBuffer: 1 << 30});

/** What ffprobe finds in a file, given by path or as a Buffer. */
export const probeVideo = (source) => {
    const isPath = typeof source === 'string';
    const {streams, format} = JSON.parse(
        run('ffprobe', ['-count_packets', '-show_streams', '-show_format', '-of', 'json', isPath ? source : '-'], isPath ? undefined : source),
    );
    const video = streams.find((stream) => stream.codec_type === 'video');
    const [frames, seconds] = video.r_frame_rate.split('/').map(Number);

    return {
        codec: video.codec_name,
        width: video.width,
        height: video.height,
        fps: frames / seconds,
        frameCount: Number(video.nb_read_packets),
        durationS: Number(format.duration),
        hasAudio: streams.some((stream) => stream.codec_type === 'audio'),
    };
};

/** How many of a video's frames differ from the one before, as ffmpeg sees it. */
export const countFreshFrames = (file) =>
    String(run('ffmpeg', ['-i', file, '-vf', 'mpdecimate', '-fps_mode', 'vfr', '-f', 'framecrc', '-'])).match(/^0,/gm).length;

/** One frame of a video or image, given by path or as a Buffer. `at(x, y)` is the [r, g, b] at 0–1 from the top left. */
export const readFrame = (source, index = 0) => {
    const isPath = typeof source === 'string';
    const {width, height} = probeVideo(source);
    const output = ['-vf', `select=eq(n\\,${index})`, '-frames:v', '1', '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-'];
    const rgb = run('ffmpeg', ['-i', isPath ? source : '-', ...output], isPath ? undefined : source);

    const at = (x, y) => {
        const offset = 3 * (Math.floor(y * height) * width + Math.floor(x * width));

        return [...rgb.subarray(offset, offset + 3)];
    };

    return {width, height, rgb, at};
};

/** A PNG of what an X display shows. */
export const grabScreen = (display) =>
    run('ffmpeg', ['-f', 'x11grab', '-draw_mouse', '0', '-i', display, '-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe', '-']);
