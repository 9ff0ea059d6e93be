const DRAG_STEPS = 8;

/** A point on the page: a locator's centre, or the fractions `x` and `y` of its box. */
const pointOn = async (locator, {x = 0.5, y = 0.5} = {}) => {
    await locator.scrollIntoViewIfNeeded();
    await locator.evaluate(() => window.phoneTurned);

    const box = await locator.boundingBox();

    return {x: box.x + x * box.width, y: box.y + y * box.height};
};

/** Fingers that can be on the screen together, which Playwright's own `tap` cannot. */
export const createFingers = async (page) => {
    const session = await page.context().newCDPSession(page);
    let lastId = 0;

    const press = async (locator, at) => {
        const point = {...(await pointOn(locator, at)), id: ++lastId};
        const send = (type) => session.send('Input.dispatchTouchEvent', {type, touchPoints: [point]});

        await send('touchStart');

        return {
            moveBy: async (dx, dy) => {
                for (let step = 0; step < DRAG_STEPS; step++) {
                    point.x += dx / DRAG_STEPS;
                    point.y += dy / DRAG_STEPS;
                    await send('touchMove');
                }
            },
            release: () => send('touchEnd'),
        };
    };

    return {
        press,

        tap: async (locator, at) => (await press(locator, at)).release(),

        drag: async (locator, dx, dy, at) => {
            const finger = await press(locator, at);

            await finger.moveBy(dx, dy);
            await finger.release();
        },
    };
};
