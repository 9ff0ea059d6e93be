import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startCompanion} from '../support/companion.mjs';
import {openPhone} from '../support/phone.mjs';
import {watchRenders} from '../support/renders.mjs';
import {operate} from '../support/steps.mjs';
import {until} from '../support/until.mjs';

// These keep a pace of their own, five times a second at most. `Picture` veils a picture that has gone stale.
const READOUTS = ['PoseReadouts', 'Readouts', 'Picture'];

test('poses and pictures cause no Redux action, and render nothing but the readouts', async (t) => {
    const [companion, phone] = await Promise.all([startCompanion(), openPhone()]);

    t.after(() => Promise.all([phone.close(), companion.stop()]));

    const app = operate(phone);
    const takeTally = await watchRenders(phone);

    await app.connect(companion);
    await app.chooseRole('director');
    await phone.waitFor(({isTracking, picturesShown}) => isTracking && picturesShown > 0);
    await app.start();
    assert.ok((await takeTally()).actions > 0, 'the store is being watched');

    // Blender reports where the camera settled after any stall, which is an action. So one stretch in several must be quiet.
    const stretch = async () => {
        const {picturesShown} = await phone.read();

        await takeTally();
        await phone.walk({right: 0.5, panDeg: 5, seconds: 1});

        const {actions, renders} = await takeTally();
        const hasPictures = (await phone.read()).picturesShown > picturesShown;

        t.diagnostic(JSON.stringify({actions, renders}));

        return hasPictures && actions === 0 && renders.PoseReadouts > 0 && Object.keys(renders).every((name) => READOUTS.includes(name));
    };

    await until(stretch);
});
