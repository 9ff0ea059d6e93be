"""Rays into the scene: what a tap hit, and how high the ground is."""

from __future__ import annotations

from typing import Any

import bpy
from mathutils import Vector

from ..core.errors import Refusal
from . import context
from .shot import View

SEE_THROUGH = ("WIRE", "BOUNDS")
MOST_SURFACES = 16


class Subject:
    """A point of an object. On a mesh it rides on its face, so it stays with a character that walks by its bones."""

    def __init__(self, item: Any, point: Vector, face: int) -> None:
        self.name = str(item.name)
        self.point = tuple(point * context.metres_per_unit())  # Where it was picked.
        self._face = face
        self._offset = item.matrix_world.inverted_safe() @ point - self._anchor(item)

    def locate(self) -> tuple[float, ...] | None:
        item = bpy.data.objects.get(self.name)
        if item is None:
            return None
        item = item.evaluated_get(context.depsgraph())
        return tuple(item.matrix_world @ (self._anchor(item) + self._offset) * context.metres_per_unit())

    def _anchor(self, item: Any) -> Vector:
        if item.type == "MESH" and 0 <= self._face < len(item.data.polygons):
            return item.data.polygons[self._face].center.copy()
        return Vector()


def pick(view: View, x: float, y: float) -> Subject:
    """What the picture shows at x, y (0–1 from its top left)."""
    p, across, up = view.projection, 2 * x - 1, 1 - 2 * y
    if p[3][3]:  # Orthographic
        direction = Vector((0, 0, -1))
        origin = Vector(((across - p[0][3]) / p[0][0], (up - p[1][3]) / p[1][1], -view.clip_start))
    else:
        direction = Vector(((across + p[0][2]) / p[0][0], (up + p[1][2]) / p[1][1], -1))
        origin = direction * view.clip_start
    matrix = context.matrix_of(view.pose)
    origin, direction = matrix @ origin, (matrix.to_3x3() @ direction).normalized()

    depsgraph = context.depsgraph()
    for _ in range(MOST_SURFACES):
        is_hit, point, _normal, face, item, hit_matrix = context.scene().ray_cast(depsgraph, origin, direction)
        if not is_hit:
            break
        if item.original.display_type not in SEE_THROUGH:
            item = item.original.evaluated_get(depsgraph)
            is_instance = hit_matrix != item.matrix_world
            return Subject(item, point, -1 if is_instance else face)
        origin = point + direction * 1e-4 * (1 + point.length)
    raise Refusal("notFound", "Nothing is there to focus on", "nothingThere")


def mesh_names() -> list[str]:
    return sorted(item.name for item in context.scene().objects if item.type == "MESH")


class Ground:
    """One mesh with its modifiers. Good for one batch of samples."""

    def __init__(self, mesh_name: str) -> None:
        self._depsgraph = context.depsgraph()
        self._item = bpy.data.objects.get(mesh_name)
        self._scale = context.metres_per_unit()

    def height_below(self, position: tuple[float, ...]) -> float | None:
        if self._item is None:
            return None
        to_world = self._item.evaluated_get(self._depsgraph).matrix_world
        to_local = to_world.inverted_safe()
        origin, down = to_local @ (Vector(position) / self._scale), to_local.to_3x3() @ Vector((0, 0, -1))
        try:
            is_hit, point, _normal, _face = self._item.ray_cast(origin, down, depsgraph=self._depsgraph)
        except RuntimeError:  # A mesh that is disabled in viewports has no surface.
            return None
        return float((to_world @ point).z * self._scale) if is_hit else None
