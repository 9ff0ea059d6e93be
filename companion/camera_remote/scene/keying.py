"""A take as a keyed camera of its own. The user's cameras and animation are never edited."""

from __future__ import annotations

from contextlib import suppress
from typing import Any

import bpy
import numpy as np

from ..core.motion import Keys
from ..core.pose import Floats
from ..core.takes import Take
from . import compat, context

TAKE_MARK = "camera_remote_take"
SOURCE_MARK = "camera_remote_source"
COLLECTION = "Takes"
LINEAR = 1

BODY = (
    "type",
    "ortho_scale",
    "sensor_fit",
    "sensor_width",
    "sensor_height",
    "shift_x",
    "shift_y",
    "clip_start",
    "clip_end",
)
IRIS = ("use_dof", "aperture_blades", "aperture_rotation", "aperture_ratio")


def settings_of(camera: Any) -> dict[str, Any]:
    return {name: getattr(camera.data.dof if name in IRIS else camera.data, name) for name in BODY + IRIS}


def _collection(scene: Any) -> Any:
    for collection in scene.collection.children:
        if collection.name.partition(".")[0] == COLLECTION and not collection.library:
            return collection
    collection = bpy.data.collections.new(COLLECTION)
    scene.collection.children.link(collection)
    return collection


def _key(owner: Any, frames: Floats, channels: dict[str, Floats]) -> None:
    owner.animation_data_create().action = bpy.data.actions.new(owner.name)
    for data_path, values in channels.items():
        for index, column in enumerate(values.reshape(len(frames), -1).T):
            curve = compat.new_fcurve(owner, data_path, index)
            curve.keyframe_points.add(len(frames))
            curve.keyframe_points.foreach_set("co", np.column_stack([frames, column]).astype(np.float32).ravel())
            curve.keyframe_points.foreach_set("interpolation", np.full(len(frames), LINEAR, dtype=np.int32))
            curve.update()


def build_camera(scene: Any, take: Take, keys: Keys) -> None:
    metres_per_unit = context.metres_per_unit(scene)
    data = bpy.data.cameras.new(take.name)
    for name in BODY + IRIS:
        with suppress(KeyError, TypeError, ValueError):  # A setting that the journal has lost keeps its default.
            setattr(data.dof if name in IRIS else data, name, take.source_settings[name])
    camera = bpy.data.objects.new(take.name, data)
    camera.rotation_mode = "QUATERNION"
    camera[TAKE_MARK] = take.id
    camera[SOURCE_MARK] = take.source_name

    transform = {"location": keys.poses[:, :3] / metres_per_unit, "rotation_quaternion": keys.poses[:, [6, 3, 4, 5]]}
    optics = {
        "lens": keys.optics["lensMm"],
        "dof.aperture_fstop": keys.optics["fStop"],
        "dof.focus_distance": keys.optics["focusDistanceM"] / metres_per_unit,
    }
    _key(camera, keys.frames, transform)
    _key(data, keys.frames, optics)
    _collection(scene).objects.link(camera)


def frame_range(camera: Any) -> tuple[int, int]:
    action = camera.animation_data and camera.animation_data.action
    first, last = action.frame_range if action else [context.scene().frame_current] * 2
    return round(first), round(last)


def make_render_camera(camera: Any) -> None:
    """Scene camera, frame range, and each marker that would hand a frame of that range to another camera."""
    scene = context.scene()
    first, last = (max(frame, 0) for frame in frame_range(camera))  # Blender renders no frame below 0.
    scene.camera = camera
    scene.frame_end = last
    scene.frame_start = first

    bound = sorted((marker for marker in scene.timeline_markers if marker.camera), key=lambda marker: int(marker.frame))
    # The last marker up to the first frame rules it; before any marker, the earliest does.
    ruling = [marker for marker in bound if marker.frame <= first][-1:] or bound[:1]
    for marker in bound:
        if marker.frame == ruling[0].frame or first < marker.frame <= last:
            marker.camera = camera
