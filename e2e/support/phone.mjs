import {chromium} from 'playwright-core';
import {findBrowser} from '../../scripts/lib/programs.mjs';
import {serveSimulator} from '../../simulator/server/Serve.mjs';
import {createFingers} from './touch.mjs';

const TIMEOUT_MS = 90_000;
const SETTINGS = {version: 1, language: 'en', guideSeen: true};
const REMOTE_CALLS = ['read', 'set', 'getPose', 'setPose', 'walk', 'replay', 'loadTrace', 'stepTrace', 'playTrace', 'stopTrace', 'getFed'];

const insets = (top, sides, bottom) => ({top, right: sides, bottom, left: sides});

/** Options for `openPhone` that give it the screen of a common device. */
export const DEVICES = {
    small: {viewport: {width: 375, height: 667}, hardware: {safeArea: insets(20, 0, 0), landscapeSafeArea: insets(0, 0, 0)}},
    medium: {viewport: {width: 390, height: 844}, hardware: {safeArea: insets(47, 0, 34), landscapeSafeArea: insets(0, 47, 21)}},
    large: {viewport: {width: 440, height: 956}, hardware: {safeArea: insets(62, 0, 34), landscapeSafeArea: insets(0, 62, 21)}},
    tablet: {viewport: {width: 820, height: 1180}, hardware: {safeArea: insets(24, 0, 20)}},
};

export const launchBrowser = (options) => chromium.launch({executablePath: findBrowser(), ...options});

/** Options for a browser context in which the app finds `settings` stored: an object over the defaults, raw text, or null for none. */
export const storedSettings = (url, settings) => {
    const value = typeof settings === 'string' ? settings : JSON.stringify({...SETTINGS, ...settings});

    return {cookies: [], origins: [{origin: new URL(url).origin, localStorage: settings === null ? [] : [{name: 'settings', value}]}]};
};

/** The calls of `window.simulatedPhone` in a page or frame, from Node. */
export const remoteControl = (screen) =>
    Object.fromEntries(
        REMOTE_CALLS.map((name) => [name, (argument) => screen.evaluate(([method, value]) => window.simulatedPhone[method](value), [name, argument])]),
    );

// The phones that are open share one browser and server, which end with the last of them.
const bench = {phones: 0, started: null};

const joinBench = () => {
    bench.phones += 1;
    bench.started ??= serveSimulator().then(async (server) => {
        try {
            return {server, browser: await launchBrowser({args: ['--disable-gpu']})};
        } catch (error) {
            await server.close();
            throw error;
        }
    });

    return bench.started;
};

const leaveBench = async ({server, browser}) => {
    bench.phones -= 1;

    if (bench.phones === 0) {
        bench.started = null;
        await server.close();
        await browser.close();
    }
};

const followOrientation = (page, {width, height}) => {
    const [short, long] = [Math.min(width, height), Math.max(width, height)];
    const sizes = {portrait: {width: short, height: long}, landscape: {width: long, height: short}};
    let turning = Promise.resolve();

    // One turn at a time. A turn fails only when the page has closed.
    return page.exposeFunction('turnPhone', (lock) => {
        turning = turning.then(() => page.setViewportSize(sizes[lock] ?? {width, height})).catch(() => {});

        return turning;
    });
};

/**
 * Starts the app on a simulated phone of its own. `hardware` sets the conditions in simulator/phone/Hardware.js.
 * The phone turns when a screen locks its orientation, unless `turns` is false.
 */
export const openPhone = async ({
    viewport = DEVICES.medium.viewport,
    colorScheme = 'dark',
    deviceScaleFactor = 1,
    settings = {},
    hardware = {},
    turns = true,
} = {}) => {
    const joined = await joinBench();
    const {browser, server} = joined;
    const context = await browser.newContext({viewport, colorScheme, deviceScaleFactor, hasTouch: true, storageState: storedSettings(server.url, settings)});
    const page = await context.newPage();
    const errors = [];
    const consoleErrors = [];
    let closing = null;

    const close = () => (closing ??= context.close().then(() => leaveBench(joined)));

    page.setDefaultTimeout(TIMEOUT_MS);
    page.on('pageerror', (error) => errors.push(error));
    page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
    await page.addInitScript((initialHardware) => Object.assign(window, {initialHardware}), hardware);

    if (turns) {
        await followOrientation(page, viewport);
    }

    await page.goto(`${server.url}phone.html`);

    if (errors.length > 0) {
        await close();
        throw errors[0];
    }

    return {
        page,
        errors,
        consoleErrors,
        close,
        ...remoteControl(page),
        ...(await createFingers(page)),

        /** Waits until `condition` holds for what `read` gives. It runs in the page, so values from the test go in `argument`. */
        waitFor: (condition, argument) =>
            page.waitForFunction(`(${condition})(window.simulatedPhone.read(), ${JSON.stringify(argument)})`, null, {polling: 50}),
    };
};
