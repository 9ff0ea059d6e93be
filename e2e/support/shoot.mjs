import assert from 'node:assert/strict';
import path from 'node:path';
import {after, afterEach, before} from 'node:test';
import {connectClient} from './client.mjs';
import {startCompanion} from './companion.mjs';

const SCENE_TOOLS = `
import numpy

def add_ball(name, location, colour=(0.8, 0.8, 0.8, 1), radius=0.5):
    with in_window():
        bpy.ops.mesh.primitive_uv_sphere_add(location=location, radius=radius)
    return painted(name, colour)

def add_card(name, location, colour=(0.8, 0.8, 0.8, 1), size=1):
    """A square that faces a camera looking along +Y."""
    with in_window():
        bpy.ops.mesh.primitive_plane_add(location=location, size=size, rotation=(math.pi / 2, 0, 0))
    return painted(name, colour)

def painted(name, colour):
    item = bpy.context.view_layer.objects.active
    item.name = name
    item.data.materials.append(bpy.data.materials.new(name))
    item.data.materials[0].diffuse_color = colour
    return item

def key_linearly(item, data_path, values):
    """A key on every frame between the two that are given, so that no interpolation setting matters."""
    (first, start), (last, end) = values.items()
    for frame in range(first, last + 1):
        setattr(item, data_path, (numpy.array(start) + numpy.subtract(end, start) * (frame - first) / (last - first)).tolist())
        item.keyframe_insert(data_path, frame=frame)
    bpy.context.scene.frame_set(bpy.context.scene.frame_current)

def keys_of(name):
    """What Blender evaluates for a keyed camera on each frame of its action."""
    scene, states = bpy.context.scene, []
    before = scene.frame_current
    first, last = map(round, bpy.data.objects[name].animation_data.action.frame_range)
    for frame in range(first, last + 1):
        scene.frame_set(frame)
        states.append({"frame": frame, "keyed": list(bpy.data.objects[name].rotation_quaternion), **camera_state(name)})
    scene.frame_set(before)
    return states
`;

/**
 * One Blender for all the tests of a file. `open(python)` gives each test a new file with nothing in it but the camera,
 * level at the origin and looking along +Y, and `join(role)` a phone that leaves when the test ends.
 */
export const shareBlender = (options) => {
    const phones = [];
    let files = 0;

    const blender = {
        open: async (source = 'None') => {
            await blender.evaluate('bpy.ops.wm.read_homefile()');
            await blender.evaluate(`
                bpy.data.batch_remove([bpy.data.objects['Cube'], bpy.data.objects['Light']])
                scene, camera = bpy.context.scene, bpy.data.objects['Camera']
                camera.location, camera.rotation_euler = (0, 0, 0), (math.pi / 2, 0, 0)
            `);
            await blender.evaluate(source);
            await blender.evaluate(`bpy.ops.wm.save_as_mainfile(filepath=${JSON.stringify(path.join(blender.scratch, `set${++files}.blend`))})`);
        },

        join: async (role, clientOptions) => {
            phones.push(await connectClient(blender, {role, ...clientOptions}));

            return phones.at(-1);
        },
    };

    before(async () => {
        Object.assign(blender, await startCompanion(options));
        await blender.evaluate(SCENE_TOOLS);
    });

    afterEach(async () => {
        for (const phone of phones.splice(0).filter(({socket}) => socket.readyState === socket.OPEN)) {
            await phone.leave();
        }

        assert.doesNotMatch(blender.output(), /Traceback/);
    });

    after(() => blender.stop());

    return blender;
};

export const assertRefused = (call, reason, detail) =>
    assert.rejects(call, (error) => {
        assert.deepEqual(error.data, {reason, ...(detail && {detail})}, error.message);

        return true;
    });
