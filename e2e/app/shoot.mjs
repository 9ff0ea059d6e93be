import assert from 'node:assert/strict';
import {after, before} from 'node:test';
import {startCompanion} from '../support/companion.mjs';
import {openPhone} from '../support/phone.mjs';
import {operate} from '../support/steps.mjs';
import {until} from '../support/until.mjs';

export const metresApart = (a, b) => Math.hypot(...a.position.map((value, axis) => value - b.position[axis]));

// From the chord between the quaternions, which stays exact for tiny angles where a dot product does not.
export const degreesApart = (a, b) => {
    const chord = (sign) => Math.hypot(...a.rotation.map((value, index) => value + sign * b.rotation[index]));

    return (4 * Math.asin(Math.min(chord(1), chord(-1)) / 2) * 180) / Math.PI;
};

export const isSamePose = (a, b) => metresApart(a, b) < 0.001 && degreesApart(a, b) < 0.01;

/** One Blender for a file of tests. `direct` gives a test a phone that holds Director, after running `reset` in Blender. */
export const shareBlender = ({reset = 'None', ...options} = {}) => {
    let companion;

    before(async () => (companion = await startCompanion(options)));
    after(() => companion.stop());

    const evaluate = (source) => companion.evaluate(source);
    const camera = () => evaluate('camera_state()');

    const freeRoles = () =>
        evaluate(`
            from camera_remote.ui.service import service
            for role in ("director", "camera", "focus"):
                if device := service.companion.studio.roles.holder(role):
                    service.companion.free_role(device)
        `);

    const join = async (t, phoneOptions = {}) => {
        const phone = await openPhone(phoneOptions);

        t.after(async () => {
            await phone.close();
            await freeRoles();
            assert.deepEqual(phone.errors, []);
        });

        return {phone, page: phone.page, app: operate(phone, phoneOptions.settings?.language)};
    };

    return {
        evaluate,
        camera,
        join,
        companion: () => companion,

        cameraWhere: (condition) => until(() => camera().then((state) => condition(state) && state)),

        direct: async (t, phoneOptions) => {
            await evaluate(reset);

            const crew = await join(t, phoneOptions);

            await crew.app.connect(companion);
            await crew.app.chooseRole('director');

            return crew;
        },
    };
};
