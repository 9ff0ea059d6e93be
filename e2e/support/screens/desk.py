"""What somebody at the computer does and sees. desk.mjs loads these names into the probe."""

import bpy
from mathutils import Vector

from camera_remote.ui.service import service


def _in_window():
    return bpy.context.temp_override(window=bpy.context.window_manager.windows[0])


def open_file(path=None):
    """Stops the companion, and opens that file or an empty one."""
    service.stop()
    with _in_window():
        if path:
            bpy.ops.wm.open_mainfile(filepath=path, load_ui=False, use_scripts=False)
        else:
            bpy.ops.wm.read_homefile(load_ui=False, use_empty=True)


def save_file(path):
    with _in_window():
        bpy.ops.wm.save_as_mainfile(filepath=path)


def start_companion(folder, port=0):
    service.settings.update(folder=folder)
    service.start(port=port, lan=False)
    return service.companion.server.pairing.text


def _add(name, data):
    item = bpy.data.objects.new(name, data)
    bpy.context.scene.collection.objects.link(item)
    return item


def add_camera(name):
    """Level, at eye height, and looking along +Y at the origin."""
    camera = _add(name, bpy.data.cameras.new(name))
    camera.location = (0, -6, 1.6)
    camera.rotation_mode = "QUATERNION"
    camera.rotation_quaternion = (0.5**0.5, 0.5**0.5, 0, 0)
    bpy.context.scene.camera = bpy.context.scene.camera or camera


def add_ramp(name, near, far):
    """A strip along Y between two edges, each given as (y, z)."""
    mesh = bpy.data.meshes.new(name)
    mesh.from_pydata([(-5, *near), (5, *near), (5, *far), (-5, *far)], [], [(0, 1, 2, 3)])
    _add(name, mesh)


def camera_names():
    return sorted(item.name for item in bpy.context.scene.objects if item.type == "CAMERA")


def surface_at(name, x, y):
    """The height of a mesh's top, with its modifiers."""
    mesh = bpy.data.objects[name].evaluated_get(bpy.context.evaluated_depsgraph_get())
    to_local = mesh.matrix_world.inverted()
    is_hit, point, *_ = mesh.ray_cast(to_local @ Vector((x, y, 100)), to_local.to_3x3() @ Vector((0, 0, -1)))
    return (mesh.matrix_world @ point).z if is_hit else None


def keys_of(name):
    """A keyed camera at each frame of its keys, as Blender plays it. None while there is no such camera."""
    scene, camera = bpy.context.scene, bpy.data.objects.get(name)
    if camera is None:
        return None
    first, last = map(round, camera.animation_data.action.frame_range)
    before, keys = scene.frame_current, []
    for frame in range(first, last + 1):
        scene.frame_set(frame)
        keys.append(
            {
                "seconds": (frame - first) / scene.render.fps,
                "position": list(camera.matrix_world.translation),
                "focusDistanceM": camera.data.dof.focus_distance,
            }
        )
    scene.frame_set(before)
    return keys
