import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DEVICES} from '../support/phone.mjs';
import {onFactoryScene} from './shoot.mjs';

const blender = onFactoryScene('bpy.context.scene.camera.name = "Steadicam on the north platform"');

const MENU_SCREENS = ['cameras', 'takes', 'robot', 'terrain', 'folder', 'settings', 'help'];

// Runs in the page: what is unnamed, too small for a thumb, off the screen, on top of another control, or cut short.
const findFaults = () => {
    const root = document.querySelector('[aria-modal="true"]') ?? document.body;
    const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
    const scrolls = (element) => element && (/auto|scroll/.test(getComputedStyle(element).overflow) || scrolls(element.parentElement));
    const controls = [...root.querySelectorAll('input, [role="button"], [role="switch"], [role="radio"], [role="checkbox"], [role="slider"]')].filter(isShown);
    const fixed = controls.filter((control) => !scrolls(control));
    const nameOf = (element) => element.ariaLabel ?? element.textContent;
    const boxOf = (element) => element.getBoundingClientRect();

    const overlap = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 && Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
    const isOffScreen = ({left, top, right, bottom}) => left < 0 || top < 0 || right > innerWidth + 1 || bottom > innerHeight + 1;

    // A user's own names may be shortened; ours may not.
    const texts = [...root.querySelectorAll('[dir="auto"]')].filter((text) => isShown(text) && !text.textContent.includes('Steadicam'));

    return [
        ...controls.filter((control) => !control.ariaLabel).map((control) => `unnamed: ${nameOf(control)}`),
        ...controls.filter((control) => Math.min(boxOf(control).width, boxOf(control).height) < 43.9).map((control) => `small: ${nameOf(control)}`),
        ...fixed.filter((control) => isOffScreen(boxOf(control))).map((control) => `off screen: ${nameOf(control)}`),
        ...fixed.flatMap((a, index) => fixed.slice(index + 1).flatMap((b) => (overlap(boxOf(a), boxOf(b)) ? `overlap: ${nameOf(a)} / ${nameOf(b)}` : []))),
        ...texts.filter((text) => text.scrollWidth > text.clientWidth + 1).map((text) => `cut short: ${text.textContent}`),
        ...texts.filter((text) => /^[a-z]+(\.\w+){1,}$/.test(text.textContent)).map((text) => `untranslated: ${text.textContent}`),
    ];
};

const CASES = [
    {device: 'small', language: 'en', resolution: [1920, 1080]},
    {device: 'small', language: 'ko', resolution: [1080, 1920]},
    {device: 'large', language: 'ko', resolution: [1920, 1080]},
    {device: 'tablet', language: 'en', resolution: [1080, 1920]},
];

for (const {device, language, resolution} of CASES) {
    test(`every control is named, large enough and clear of the others: ${device}, ${language}, a ${resolution.join('×')} scene`, async () => {
        await blender.evaluate(`bpy.context.scene.render.resolution_x, bpy.context.scene.render.resolution_y = ${resolution}`);

        const app = await blender.launchApp({...DEVICES[device], settings: {language, sticksInDop: true}});
        const {phone, page} = app;
        const faults = {};

        const inspect = async (name) => {
            const found = await page.evaluate(findFaults);

            Object.assign(faults, found.length > 0 && {[name]: found});
        };

        await app.button('connect.connect').waitFor();
        await inspect('connect');
        await app.connect(blender.desk);
        await inspect('roles');
        await app.chooseRole('director');
        await app.button('prompts.matchPhone').waitFor();
        await inspect('paused');
        await app.start();
        await app.record(() => inspect('recording'));
        await phone.waitFor(({savedPhotos}) => savedPhotos.length === 1);
        await app.press('transport.pause');

        for (const scale of ['optics.lensMm', 'optics.fStop', 'shooting.frame', 'optics.focusDistanceM']) {
            await app.openScale(scale);
            await inspect(scale);
        }

        await app.press('tools.guides');
        await app.button('common.done').waitFor();
        await inspect('guides');
        await app.press('common.done');

        for (const screen of MENU_SCREENS) {
            await app.open(`${screen}.title`);
            await inspect(screen);
            await app.backToShooting();
        }

        assert.deepEqual(faults, {});
    });
}
