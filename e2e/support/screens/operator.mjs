import assert from 'node:assert/strict';
import {after, afterEach, before} from 'node:test';
import {openPhone} from '../phone.mjs';
import {operate} from '../steps.mjs';
import {until} from '../until.mjs';

const FULL_PUSH = 80;

const addSteps = (phone, language) => {
    const {page} = phone;
    const app = operate(phone, language);
    const {t} = app;

    const control = (role) => (key, values) => page.getByRole(role, {name: t(key, values), exact: true});
    const [radio, checkbox, slider, field] = ['radio', 'checkbox', 'slider', 'textbox'].map(control);
    const badge = page.getByTestId('badge');

    const sees = (key, values) => app.text(key, values).first().waitFor();
    const badgeSays = (pattern) => page.getByRole('button', {name: pattern}).and(badge).waitFor();

    const answerDialog = async (text, submitKey) => {
        await page.getByRole('dialog').getByRole('textbox').fill(text);
        await app.press(submitKey);
    };

    return {
        ...app,
        phone,
        page,
        radio,
        checkbox,
        slider,
        field,
        sees,
        badgeSays,
        answerDialog,

        /** Waits until the badge counts at least that many seconds of a running take, and gives its count. */
        rollsFor: (seconds) =>
            until(async () => {
                const [, mm, ss] = /Recording, (\d\d):(\d\d)/.exec(await badge.getAttribute('aria-label')) ?? [];
                const shown = mm * 60 + Number(ss);

                return shown >= seconds && shown;
            }),

        savedPhotos: async (count) => {
            await phone.waitFor(({savedPhotos}, wanted) => savedPhotos.length >= wanted, count);

            return (await phone.read()).savedPhotos;
        },

        /** Starts the app again under Playwright's clock, which runs until it is paused. That clock cannot clear a timer from before it. */
        useClock: async () => {
            await page.clock.install();
            await page.reload();
        },

        // The moment has to lie ahead however slow the machine is. The link counts pings, so the leap does not break it.
        pauseClock: async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20000),

        chooseMode: async (mode) => {
            await app.valueButton('modes.title').tap();
            await radio(`modes.names.${mode}`).tap();
        },

        typeIntoRow: async (text, key, values) => {
            await page.getByRole('button', {name: `${t(key, values)}: `}).tap();
            await answerDialog(text, 'typed.set');
        },

        /** Holds a stick at its rim, towards `x` (right) and `y` (up), until `isFarEnough`. */
        push: async (stick, {x = 0, y = 0}, isFarEnough) => {
            await enabled(slider(`sticks.${stick}`));

            const finger = await phone.press(slider(`sticks.${stick}`));

            await finger.moveBy(x * FULL_PUSH, -y * FULL_PUSH);
            await until(isFarEnough);
            await finger.release();
        },
    };
};

/** Waits until a control is there and can be used. */
export const enabled = (control) => control.and(control.page().locator(':not([aria-disabled="true"])')).waitFor();

/** Waits until a control is there and greyed out. */
export const disabled = (control) => control.and(control.page().locator('[aria-disabled="true"]')).waitFor();

export const assertAbsent = async (...controls) => {
    for (const control of controls) {
        assert.equal(await control.count(), 0, `${control} is on the screen`);
    }
};

/** One browser for all tests of a file. A test's phones are closed after it, and an exception in any of them fails it. */
export const shareBrowser = () => {
    const phones = [];
    let keeper;

    // The browser lasts as long as one phone is open.
    before(async () => {
        keeper = openPhone();
        await (await keeper).page.goto('about:blank');
    });

    // When another hook has failed, this one runs while the browser is still opening.
    after(async () => (await keeper)?.close());

    afterEach(async (test) => {
        const used = phones.splice(0);

        await Promise.all(used.map((phone) => phone.close()));
        assert.deepEqual(
            used.flatMap(({errors}) => errors),
            [],
        );
    });

    const launchApp = async (options) => {
        const phone = await openPhone(options);

        phones.push(phone);

        return addSteps(phone, options?.settings?.language);
    };

    /** A phone on the Shooting screen, in that role. */
    const join = async (companion, role = 'director', options = {}) => {
        const app = await launchApp(options);

        await app.connect(companion);
        await app.chooseRole(role);

        return app;
    };

    return {launchApp, join};
};
