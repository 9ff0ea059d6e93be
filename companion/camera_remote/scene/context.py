"""Blender's context as a timer needs it. Nothing here is kept, because undo and file loads kill references."""

from __future__ import annotations

from typing import Any

import bpy
import mathutils

from ..core.pose import Pose

Matrix = Any


def window() -> Any:
    return bpy.context.window_manager.windows[0]


def has_window() -> bool:
    return bool(bpy.context.window_manager.windows)


def scene() -> Any:
    return window().scene


def in_window() -> Any:
    return bpy.context.temp_override(window=window())


def depsgraph() -> Any:
    """Evaluates whatever changed; next to free when nothing did."""
    layer = window().view_layer
    layer.update()
    return layer.depsgraph


def is_rendering() -> bool:
    """A render reads the scene from another thread, so changing the scene meanwhile can crash Blender."""
    return bool(bpy.app.is_job_running("RENDER"))


def is_editing() -> bool:
    active = window().view_layer.objects.active
    return active is not None and active.mode not in ("OBJECT", "POSE")


def push_undo(message: str) -> None:
    """In Edit Mode and the like a step would hold only that mode's data. Leaving the mode makes a whole one."""
    if not is_editing():
        with in_window():
            bpy.ops.ed.undo_push(message=message)


def can_add_step() -> bool:
    """Whether an undo step would hold the whole file, and cost nothing that can be redone."""
    with in_window():
        return not (is_editing() or bpy.ops.ed.redo.poll())


def metres_per_unit(of_scene: Any = None) -> float:
    units = (of_scene or scene()).unit_settings
    return 1.0 if units.system == "NONE" else tidy(units.scale_length)


def fps() -> float:
    render = scene().render
    return float(render.fps / tidy(render.fps_base))


def aspect() -> float:
    render = scene().render
    return float(render.resolution_x * render.pixel_aspect_x / (render.resolution_y * render.pixel_aspect_y))


def tidy(value: float) -> float:
    """2.8 for the 2.799999952 that single precision makes of it."""
    return float(f"{value:.6g}")


def pose_of(matrix: Matrix) -> Pose:
    scale = metres_per_unit()
    position, rotation, _ = matrix.decompose()
    w, x, y, z = rotation.normalized()
    return Pose(tuple(value * scale for value in position), (x, y, z, w))


def matrix_of(pose: Pose) -> Matrix:
    x, y, z, w = pose.rotation
    return mathutils.Matrix.LocRotScale(
        mathutils.Vector(pose.position) / metres_per_unit(), mathutils.Quaternion((w, x, y, z)), None
    )
