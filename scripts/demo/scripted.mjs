import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {DEVICES, openPhone} from '../../e2e/support/phone.mjs';
import {operate} from '../../e2e/support/steps.mjs';
import {handheldWalk} from '../../simulator/Motion.mjs';
import {WALKER_IN_FRAME} from './shoot.mjs';

const shootTake = async ({phone, companion, folder, samples: trace, isOwnSet}) => {
    const samples = trace ?? handheldWalk();
    const app = operate(phone);
    const screenshot = (name) => phone.page.screenshot({path: path.join(folder, 'screenshots', `${name}.png`)});

    await app.text('connect.scanNote').waitFor();
    await screenshot('1-connect');
    await app.connect(companion);
    await screenshot('2-role');
    await phone.loadTrace(samples);
    await app.chooseRole('director');
    await app.start();

    // A recorded walk was not aimed at this scene, so it gets a wide lens.
    await app.setOptics({lensMm: trace ? 14 : 28, fStop: 2, focusDistanceM: 6});
    await phone.waitFor(({picturesShown}) => picturesShown > 0);

    if (isOwnSet && !trace) {
        await phone.tap(phone.page.getByTestId('picture'), WALKER_IN_FRAME);
        await app.text('optics.subjectSharp', {name: 'Walker'}).waitFor();
        await phone.page.getByRole('switch', {name: app.t('optics.followFocus')}).tap();
    }

    await screenshot('3-ready');
    console.log(`Shooting a take of ${Math.round(samples.at(-1).t / 1000)} s…`);

    await app.record(() => Promise.all([phone.playTrace(), sleep(samples.at(-1).t / 2).then(() => screenshot('4-recording'))]));
    await app.press('transport.stopScene');
    await phone.waitFor(({savedPhotos}) => savedPhotos.length > 0);
    await app.open('takes.title');
    await phone.page.getByRole('button', {name: app.t('takes.use')}).tap();
    await app.text('takes.inUse').waitFor();
    await screenshot('5-takes');

    return (await phone.read()).savedPhotos.map(({fileName}) => path.join(folder, fileName));
};

/** Shoots one take through the app's screens, with nothing shown. */
export const runDemo = async ({startBlender, blend, ...shoot}) => {
    console.log('Starting Blender and the simulator…');

    // Without a display Blender draws in software, where a small window and preview give by far the most frames.
    const companion = await startBlender({headless: true, previewSize: 640, showPanel: false});
    const phone = await openPhone({...DEVICES.medium, deviceScaleFactor: 2, settings: {playWithRec: true}});

    try {
        const videos = await shootTake({phone, companion, ...shoot});
        const screenshots = path.join(shoot.folder, 'screenshots');

        await companion.evaluate('with in_window(): bpy.ops.wm.save_mainfile()');
        console.log([...videos.map((video) => `Video:        ${video}`), `Scene:        ${blend}`, `Screenshots:  ${screenshots}`].join('\n'));
    } finally {
        await phone.close();
        await companion.stop();
    }
};
