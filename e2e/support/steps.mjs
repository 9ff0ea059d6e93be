import {readFile} from 'node:fs/promises';
import {createInstance} from 'i18next';

// The app's files are modules in a package that does not declare it, which Node warns about when it imports them by path.
const loadTexts = async (language) => {
    const source = await readFile(new URL(`../../src/locales/${language}.js`, import.meta.url));
    const texts = await import(`data:text/javascript;base64,${source.toString('base64')}`);

    return [language, {translation: texts[language]}];
};

const i18n = createInstance();

await i18n.init({resources: Object.fromEntries(await Promise.all(['en', 'ko'].map(loadTexts))), interpolation: {escapeValue: false}});

const literally = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** What an operator does on the app's screens, by the names that a screen reader gives the controls. Keys are those of src/locales. */
export const operate = (phone, language = 'en') => {
    const {page} = phone;
    const t = i18n.getFixedT(language);

    const button = (key, values) => page.getByRole('button', {name: t(key, values), exact: true});
    const text = (key, values) => page.getByText(t(key, values), {exact: true}).filter({visible: true});

    // A screen can turn the phone, which moves every control.
    const turned = () => page.evaluate(() => window.phoneTurned);

    const press = async (key, values) => {
        await button(key, values).waitFor();
        await turned();
        await button(key, values).tap();
    };

    /** A button that reads out a value after its name, such as "Lens: 35 mm". */
    const valueButton = (key) => page.getByRole('button', {name: new RegExp(`^${literally(t(key))}: `)});

    const isShooting = () => button('menu.title').waitFor().then(turned);
    const isOn = (titleKey) =>
        page
            .getByRole('heading', {name: t(titleKey), exact: true})
            .first()
            .waitFor()
            .then(turned);

    const openScale = async (key) => {
        if ((await valueButton(key).getAttribute('aria-expanded')) !== 'true') {
            await valueButton(key).tap();
        }
    };

    const typeValue = async (key, value) => {
        await openScale(key);
        await press('typed.open', {name: t(key)});
        await page.getByRole('textbox').fill(String(value));
        await press('typed.set');
        await page.getByRole('textbox').waitFor({state: 'hidden'});
    };

    const startRecording = async () => {
        await press('transport.rec');
        await button('transport.stopTake').waitFor();
    };

    const stopRecording = async () => {
        await press('transport.stopTake');
        await button('transport.rec').waitFor();
    };

    return {
        t,
        button,
        text,
        press,
        valueButton,
        openScale,
        typeValue,
        startRecording,
        stopRecording,

        connect: async ({host, port, token, qrText = `ws://${host}:${port}/?token=${token}`}) => {
            await phone.set({qrText});
            await button('roles.names.director').waitFor();
            await phone.set({qrText: null});
        },

        chooseRole: async (role) => {
            await press(`roles.names.${role}`);
            await isShooting();
        },

        /** Leaves the pause that DOP opens in. */
        start: async ({matchPhone = true} = {}) => {
            await press(matchPhone ? 'prompts.matchPhone' : 'prompts.keepFraming');
            await button('transport.pause').waitFor();
        },

        /** Types any of `lensMm`, `fStop` and `focusDistanceM`. */
        setOptics: async (values) => {
            for (const [channel, value] of Object.entries(values)) {
                await typeValue(`optics.${channel}`, value);
            }
        },

        /** REC, then `shoot`, then STOP. */
        record: async (shoot) => {
            await startRecording();
            await shoot();
            await stopRecording();
        },

        /** Opens a screen of the menu by its title, such as 'takes.title'. */
        open: async (titleKey) => {
            await press('menu.title');
            await press(titleKey);
            await isOn(titleKey);
        },

        /** Returns to Shooting from a screen of the menu. */
        backToShooting: async () => {
            await press('common.back');
            await isOn('menu.title');
            await press('common.back');
            await isShooting();
        },
    };
};
