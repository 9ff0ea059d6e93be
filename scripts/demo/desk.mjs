import {launchBrowser, remoteControl, storedSettings} from '../../e2e/support/phone.mjs';
import {operate} from '../../e2e/support/steps.mjs';
import {serveSimulator} from '../../simulator/server/Serve.mjs';

/** Puts the page's window on the right half of the screen, and returns the size of the other half. */
const takeRightHalf = async (page) => {
    const [width, height] = await page.evaluate(() => [Math.floor(screen.availWidth / 2), screen.availHeight]);
    const session = await page.context().newCDPSession(page);
    const {windowId} = await session.send('Browser.getWindowForTarget');

    await session.send('Browser.setWindowBounds', {windowId, bounds: {left: width, top: 0, width, height}});

    return [width, height];
};

/** Opens Blender and the simulator side by side, connected, and leaves them to the user. */
export const runDemo = async ({startBlender, folder, samples}) => {
    console.log('Starting Blender and the simulator…');

    const server = await serveSimulator();
    const browser = await launchBrowser({headless: false});
    const page = await browser.newPage({viewport: null, colorScheme: null, hasTouch: true, storageState: storedSettings(server.url, {})});
    const companion = await startBlender({headless: false, windowSize: await takeRightHalf(page)});

    await page.goto(server.url);
    await page.bringToFront();

    const screen = page.mainFrame().childFrames()[0];
    const phone = {page: screen, ...remoteControl(screen)};
    const app = operate(phone);

    await app.connect(companion);
    await app.chooseRole('director');

    if (samples) {
        await phone.loadTrace(samples);
        await app.start();

        // The user may close the window before the trace ends.
        phone.playTrace().catch(() => {});
    }

    console.log(`Connected. ${samples ? 'The phone is replaying the trace' : 'Click Match phone, then walk with W, A, S and D'}.`);
    console.log(`Videos and a copy of the scene are in ${folder}\nQuit Blender to end the demo.`);

    // Closing the browser leaves Blender open, since it may hold takes that are not saved yet.
    await companion.exited;
    await Promise.all([companion.stop(), browser.close(), server.close()]);
};
