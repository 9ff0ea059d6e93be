"""Takes a rigged camera over without editing its rig, and hands it back.

All that is needed to hand it back is kept in the file itself, so `restore_all` also mends what an undo step or
Blender's file of the last session caught halfway.
"""

from __future__ import annotations

from typing import Any

import bpy

from . import lens_override

OVERRIDE = "Camera Remote Override"
HELPER_MARK = "camera_remote_helper"
PRESENCE = "camera_remote_presence"
PINS = ("LIMIT_ROTATION", "LIMIT_SCALE", "LIMIT_LOCATION")


def register() -> None:
    """A property that is 1 on every object and stored on none. Without the add-on, a driver reads 0 from it."""
    setattr(bpy.types.Object, PRESENCE, bpy.props.FloatProperty(default=1, options={"HIDDEN"}))


def unregister() -> None:
    delattr(bpy.types.Object, PRESENCE)


def is_rigged(camera: Any) -> bool:
    """Whether anything but its own location and rotation decides where the camera is."""
    return has_mount(camera) or bool(camera.constraints) or lens_override.is_animated(camera)


def has_mount(camera: Any) -> bool:
    """Whether it is rigged by more than its own keys and our override."""
    has_deltas = (
        any(camera.delta_location) or any(camera.delta_rotation_euler) or camera.delta_rotation_quaternion.w < 1
    )
    is_odd = has_deltas or min(*camera.scale, *camera.delta_scale) <= 0 or camera.rotation_mode == "AXIS_ANGLE"
    return bool(camera.parent or is_odd or any(not each.name.startswith(OVERRIDE) for each in camera.constraints))


def helper_of(camera: Any) -> Any:
    constraint = camera.constraints.get(OVERRIDE)
    return constraint and constraint.target


def is_overridden(camera: Any) -> bool:
    """Whether the override is there, and has the last word."""
    is_last = camera.constraints.keys()[-1:] == [OVERRIDE]
    return bool((is_last and helper_of(camera)) or f"{OVERRIDE} {PINS[0]}" in camera.constraints)


def is_lent(camera: Any) -> bool:
    return bool(helper_of(camera) or lens_override.LOAN in camera.data)


def place(camera: Any, matrix: Any, *, was_plain: bool = False) -> None:
    """Puts the camera exactly there in the world.

    One that `was_plain` until it was keyed at the desk keeps getting values of its own, for the next key to record.
    """
    if not is_rigged(camera) or (was_plain and not has_mount(camera)):
        _move(camera, matrix)
    if is_rigged(camera) and camera.library:
        _pin(camera, matrix)
    elif is_rigged(camera):
        _move(helper_of(camera) or _add_helper(camera), matrix)
        if not is_overridden(camera):
            camera.constraints.move(camera.constraints.find(OVERRIDE), len(camera.constraints) - 1)


def restore_all() -> bool:
    """Returns whether there was anything to restore. Looks at every object, so it is not for each tick."""
    found = lens_override.restore_all()
    helpers = []
    for item in bpy.data.objects:
        if item.type == "CAMERA":
            for constraint in [each for each in item.constraints if each.name.startswith(OVERRIDE)]:
                _remove(item, constraint)
                found = True
        elif item.type == "EMPTY" and HELPER_MARK in item:
            helpers.append(item)
    if helpers:
        bpy.data.batch_remove(helpers)
    return found or bool(helpers)


def _move(item: Any, matrix: Any) -> None:
    item.location = matrix.translation
    if item.rotation_mode == "QUATERNION":
        item.rotation_quaternion = matrix.to_quaternion()
    else:
        item.rotation_euler = matrix.to_euler(item.rotation_mode, item.rotation_euler)


def _constraint(camera: Any, kind: str, name: str) -> Any:
    if name not in camera.constraints:
        camera.constraints.new(kind).name = name
    return camera.constraints[name]


def _add_helper(camera: Any) -> Any:
    helper = bpy.data.objects.new(OVERRIDE, None)  # In no collection, it is not seen.
    helper[HELPER_MARK] = True
    helper.rotation_mode = "QUATERNION"
    constraint = _constraint(camera, "COPY_TRANSFORMS", OVERRIDE)
    constraint.target = helper

    # No handler runs before Blender keeps the last session. This makes the constraint inert without the add-on.
    constraint.driver_remove("influence")
    driver = constraint.driver_add("influence").driver
    driver.type = "SUM"
    source = driver.variables.new().targets[0]
    source.id, source.data_path = helper, PRESENCE
    return helper


def _pin(camera: Any, matrix: Any) -> None:
    """A linked camera may not point at a local helper, so limits with no play hold it. Blender never saves them."""
    for kind, values in zip(PINS, (matrix.to_euler("XYZ"), (1, 1, 1), matrix.translation), strict=True):
        limit = _constraint(camera, kind, f"{OVERRIDE} {kind}")
        if kind == "LIMIT_ROTATION":
            limit.euler_order = "XYZ"
        for axis, value in zip("xyz", values, strict=True):
            for bound in ("min", "max"):
                setattr(limit, f"use_limit_{axis}" if kind == "LIMIT_ROTATION" else f"use_{bound}_{axis}", True)
                setattr(limit, f"{bound}_{axis}", value)


def _remove(camera: Any, constraint: Any) -> None:
    if constraint.driver_remove("influence") and not lens_override.is_animated(camera):
        camera.animation_data_clear()
    camera.constraints.remove(constraint)
