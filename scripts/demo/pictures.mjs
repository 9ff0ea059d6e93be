import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {FACTORY_ANTI_ALIASING, startCompanion} from '../../e2e/support/companion.mjs';
import {DEVICES, openPhone} from '../../e2e/support/phone.mjs';
import {operate} from '../../e2e/support/steps.mjs';
import {grabScreen} from '../../e2e/support/video.mjs';
import {ROOT} from '../lib/programs.mjs';
import {buildSet, WALKER_IN_FRAME} from './shoot.mjs';

const IMAGES = path.join(ROOT, 'docs', 'images');

const SETTLE_MS = 2000;

const sideBySide = (files, output) =>
    execFileSync('ffmpeg', ['-v', 'error', '-y', ...files.flatMap((file) => ['-i', file]), '-filter_complex', `hstack=${files.length}`, output]);

const pictureScreens = async (companion, phone, scratch) => {
    const app = operate(phone);
    const screens = [];

    const capture = async (file) => {
        await phone.page.waitForTimeout(SETTLE_MS);
        await phone.page.screenshot({path: file});
    };

    const addScreen = () => {
        screens.push(path.join(scratch, `${screens.length}.png`));

        return capture(screens.at(-1));
    };

    await app.connect(companion);
    await addScreen();
    await app.chooseRole('director');
    await app.start();
    await app.setOptics({fStop: 1.4});
    await app.openScale('optics.focusDistanceM');
    await phone.waitFor(({picturesShown}) => picturesShown > 0);
    await phone.tap(phone.page.getByTestId('picture'), WALKER_IN_FRAME);
    await app.record(() => phone.walk({right: 0.6, panDeg: -3, tiltDeg: -4, seconds: 4}));
    await app.record(async () => {
        await phone.walk({forward: 0.3, seconds: 3});
        await capture(path.join(IMAGES, 'shooting.png'));
    });
    await phone.waitFor(({savedPhotos}) => savedPhotos.length === 2);

    for (const screen of ['takes.title', 'settings.title']) {
        await app.open(screen);
        await addScreen();
        await app.backToShooting();
    }

    sideBySide(screens, path.join(IMAGES, 'screens.png'));
    writeFileSync(path.join(IMAGES, 'blender.png'), grabScreen(companion.display));
};

/** Takes the manual's pictures from the running product. The code that they show ends with this Blender. */
export const takePictures = async () => {
    const scratch = mkdtempSync(path.join(tmpdir(), 'camera-remote-'));
    const scene = buildSet(path.join(scratch, 'windmill.blend'));
    const companion = await startCompanion({
        antiAliasing: FACTORY_ANTI_ALIASING,
        scene,
        folder: path.join(scratch, 'Videos'),
        showPanel: true,
        windowSize: [1280, 900],
        previewSize: 640,
    });
    const phone = await openPhone({...DEVICES.medium, deviceScaleFactor: 1.5});

    try {
        mkdirSync(IMAGES, {recursive: true});
        await pictureScreens(companion, phone, scratch);
        console.log(`The pictures are in ${IMAGES}`);
    } finally {
        await phone.close();
        await companion.stop();
        rmSync(scratch, {recursive: true});
    }
};
