"""Takes a rigged camera over without editing its rig, and hands it back.

All that is needed to hand it back is kept in the file itself, so `restore_all` also mends what an undo step or an
auto-save caught halfway.
"""

from __future__ import annotations

from typing import Any

import bpy

OVERRIDE = "Camera Remote Override"
HELPER_MARK = "camera_remote_helper"
OWN_DATA = "camera_remote_own_data"


def _is_animated(block: Any) -> bool:
    animation = block.animation_data
    return bool(animation and (animation.action or animation.drivers or animation.nla_tracks))


def is_rigged(camera: Any) -> bool:
    """Whether anything but its own location and rotation decides where the camera is."""
    has_deltas = (
        any(camera.delta_location) or any(camera.delta_rotation_euler) or camera.delta_rotation_quaternion.w < 1
    )
    is_odd = has_deltas or min(*camera.scale, *camera.delta_scale) <= 0 or camera.rotation_mode == "AXIS_ANGLE"
    return bool(camera.parent or camera.constraints or is_odd or _is_animated(camera))


def helper_of(camera: Any) -> Any:
    constraint = camera.constraints.get(OVERRIDE)
    return constraint and constraint.target


def movable(camera: Any) -> Any:
    """The object whose location and rotation put the camera exactly there in the world.

    None for a rigged camera that is linked from another file, which may not point at a local helper. The viewfinder
    and the take follow the phone all the same.
    """
    if not is_rigged(camera):
        return camera
    if helper := helper_of(camera):
        return helper
    if camera.library:
        return None
    # In no collection, the helper is neither seen nor saved.
    helper = bpy.data.objects.new(OVERRIDE, None)
    helper[HELPER_MARK] = True
    helper.rotation_mode = "QUATERNION"
    constraint = camera.constraints.get(OVERRIDE) or camera.constraints.new("COPY_TRANSFORMS")
    constraint.name = OVERRIDE
    constraint.target = helper
    return helper


def adjustable(camera: Any) -> Any:
    """Camera data whose lens and focus are what is written to it: the camera's own, or a plain stand-in."""
    own = camera.data
    if own.library or own.dof.focus_object or _is_animated(own):
        stand_in = own.copy()
        stand_in.animation_data_clear()
        stand_in.dof.focus_object = None
        stand_in[OWN_DATA] = own
        camera.data = stand_in
    return camera.data


def restore_all() -> bool:
    """Returns whether there was anything to restore. Looks at every object, so it is not for each tick."""
    leftovers = {data for data in bpy.data.cameras if data.get(OWN_DATA)}
    found = False
    for item in bpy.data.objects:
        if item.type == "CAMERA":
            if constraint := item.constraints.get(OVERRIDE):
                item.constraints.remove(constraint)
                found = True
            if item.data in leftovers:
                item.data = item.data[OWN_DATA]
        elif item.type == "EMPTY" and HELPER_MARK in item:
            leftovers.add(item)
    if leftovers:
        bpy.data.batch_remove(leftovers)
    return found or bool(leftovers)
