"""A camera's pose and optics as plain numbers, and the view that they give."""

from __future__ import annotations

from typing import Any, NamedTuple

from ..core.pose import Pose, depth_of
from . import context, lens_override, overrides

PROJECTIONS = {"PERSP": "perspective", "ORTHO": "orthographic"}
DATA_PATHS = {"lensMm": "lens", "fStop": "dof.aperture_fstop", "focusDistanceM": lens_override.FOCUS}


class Shot(NamedTuple):
    pose: Pose
    optics: dict[str, float]


class View(NamedTuple):
    pose: Pose
    projection: Any
    clip_start: float


def read_shot(camera: Any, depsgraph: Any) -> Shot:
    evaluated = camera.evaluated_get(depsgraph)
    # A hidden camera is not evaluated, so its own numbers are used wherever they tell the whole story.
    plain = overrides.helper_of(camera) if overrides.is_rigged(camera) else camera
    pose = context.pose_of(plain.matrix_basis if plain else evaluated.matrix_world)

    dof = evaluated.data.dof
    focus = dof.focus_distance * context.metres_per_unit()
    if point := focus_point(evaluated):
        focus = abs(depth_of(point, pose.row()))
    optics = {"lensMm": evaluated.data.lens, "fStop": dof.aperture_fstop, "focusDistanceM": focus}
    return Shot(pose, {name: context.tidy(value) for name, value in optics.items()})


def stored_optic(camera: Any, channel: str) -> float:
    """What the camera's data holds, whatever a focus object says."""
    scale = context.metres_per_unit() if channel == "focusDistanceM" else 1
    return float(camera.data.path_resolve(DATA_PATHS[channel]) * scale)


def focus_point(evaluated: Any) -> tuple[float, ...] | None:
    """Where the camera's focus object is, if it has one."""
    dof = evaluated.data.dof
    if not dof.focus_object:
        return None
    matrix = dof.focus_object.matrix_world
    if bone := dof.focus_object.pose and dof.focus_object.pose.bones.get(dof.focus_subtarget):
        matrix = matrix @ bone.matrix
    return context.pose_of(matrix).position


def write_pose(camera: Any, pose: Pose, *, was_plain: bool = False) -> None:
    overrides.place(camera, context.matrix_of(pose), was_plain=was_plain)


def write_optics(camera: Any, optics: dict[str, float], *, blur: bool) -> None:
    """Channels that are left out keep following the camera's own keys and focus object."""
    values = {DATA_PATHS[channel]: value for channel, value in optics.items()}
    if lens_override.FOCUS in values:
        values[lens_override.FOCUS] /= context.metres_per_unit()
    lens_override.write(camera.data, {**values, "dof.use_dof": True} if blur else values)


def view_of(camera: Any, shot: Shot, depsgraph: Any) -> View:
    """The view of `shot`, which may be ahead of what has been written to the camera."""
    render = context.scene().render
    data = camera.evaluated_get(depsgraph).data
    projection = camera.calc_matrix_camera(
        depsgraph,
        x=render.resolution_x,
        y=render.resolution_y,
        scale_x=render.pixel_aspect_x,
        scale_y=render.pixel_aspect_y,
    )
    if data.type != "ORTHO":
        projection[0][0] *= shot.optics["lensMm"] / data.lens
        projection[1][1] *= shot.optics["lensMm"] / data.lens
    return View(shot.pose, projection, data.clip_start)


def describe_body(camera: Any) -> dict[str, Any]:
    data = camera.data
    width = data.sensor_height * context.aspect() if data.sensor_fit == "VERTICAL" else data.sensor_width
    return {"sensorWidthMm": context.tidy(width), "projection": PROJECTIONS.get(data.type, "panoramic")}
