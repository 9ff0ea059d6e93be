import {beforeEach} from 'node:test';
import {poseError} from '../support/poses.mjs';
import {shareDesk} from '../support/screens/desk.mjs';
import {shareBrowser} from '../support/screens/operator.mjs';
import {until} from '../support/until.mjs';

export const metresApart = (a, b) => poseError(a, b).metres;

export const degreesApart = (a, b) => poseError(a, b).degrees;

/** Starts each test of a file on Blender's factory scene, changed by the Python in `build`. */
export const onFactoryScene = (build = '') => {
    const openDesk = shareDesk();
    const {launchApp, join} = shareBrowser();

    const blender = {
        launchApp,
        direct: (options, through = blender.desk) => join(through, 'director', options),
        evaluate: (source) => blender.desk.evaluate(source),
        camera: () => blender.evaluate('camera_state()'),
        cameraWhere: (condition) => until(() => blender.camera().then((state) => condition(state) && state)),
    };

    beforeEach(async () => {
        blender.desk = await openDesk(`bpy.ops.wm.read_homefile(load_ui=False)\n${build.replace(/^ +/gm, '')}`);
    });

    return blender;
};
