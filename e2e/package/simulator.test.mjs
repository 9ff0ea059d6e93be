import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {serveSimulator} from '../../simulator/server/Serve.mjs';
import {toViroTransform} from '../../simulator/Trace.mjs';
import {launchBrowser, remoteControl, storedSettings} from '../support/phone.mjs';
import {startStandIn} from '../support/stand-in.mjs';
import {operate} from '../support/steps.mjs';
import {until} from '../support/until.mjs';

let server;
let browser;

before(async () => {
    server = await serveSimulator();
    browser = await launchBrowser();
});

after(() => Promise.all([browser?.close(), server?.close()]));

const openDesk = async (context) => {
    const page = await browser.newPage({hasTouch: true, storageState: storedSettings(server.url, {})});

    context.after(() => page.close());
    page.setDefaultTimeout(90000);
    await page.goto(server.url);

    const screen = page.mainFrame().childFrames()[0];
    const phone = {page: screen, ...remoteControl(screen)};

    return {page, phone, app: operate(phone)};
};

test('keys walk the phone unless they are typed into the app, and a drag beside it aims it', async (context) => {
    const {page, phone, app} = await openDesk(context);
    const host = phone.page.getByRole('textbox', {name: app.t('connect.host')});

    await host.pressSequentially('wde', {delay: 60});
    assert.equal(await host.inputValue(), 'wde');
    assert.deepEqual((await phone.getPose()).position, [0, 0, 0]);

    await page.mouse.move(20, 100);
    await page.mouse.down();
    await page.mouse.move(620, 100);
    await page.mouse.up();
    await until(async () => toViroTransform(await phone.getPose()).forward[0] > 0.9999);

    await page.keyboard.down('w');
    await until(async () => (await phone.getPose()).position[0] > 0.2);
});

test('a chosen trace is replayed, and a bad one is explained', async (context) => {
    const {page, phone} = await openDesk(context);
    const choose = (text) => page.locator('#trace').setInputFiles({name: 'walk.txt', mimeType: 'text/plain', buffer: Buffer.from(text)});

    await choose('1 2 3');
    await page.getByText('Line 1 of the trace has 3 values').waitFor();

    await choose('0 0 0 0 1 0 0 0\n50000000 0 0 0 1 0.1 0.2 0.3');
    await until(async () => (await phone.getFed()).length === 2);
    assert.deepEqual((await phone.getPose()).position, [0.1, 0.2, 0.3]);
});

test('the READY line connects the app, and Shooting turns the phone', async (context) => {
    const {page, phone, app} = await openDesk(context);
    const companion = await startStandIn();

    context.after(companion.stop);
    await page.locator('#qr').fill(`READY ws://${companion.host}:${companion.port}/?token=${companion.token}`);
    await app.chooseRole('director');
    await app.start();

    assert.ok(await phone.page.evaluate(() => innerWidth > innerHeight));
});
