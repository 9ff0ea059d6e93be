"""Poses in the scene's world: metres, Z up, quaternions as (x, y, z, w)."""

from __future__ import annotations

import math
from collections.abc import Sequence
from typing import Any, NamedTuple

import numpy as np
from numpy.typing import NDArray

Floats = NDArray[np.float64]


class Pose(NamedTuple):
    position: tuple[float, ...]
    rotation: tuple[float, ...]

    @classmethod
    def from_row(cls, row: Sequence[float]) -> Pose:
        return cls(tuple(row[:3]), tuple(row[3:]))

    def row(self) -> tuple[float, ...]:
        return self.position + self.rotation

    def wire(self) -> dict[str, Any]:
        return {"position": list(self.position), "rotation": list(self.rotation)}

    def at_height(self, z: float) -> Pose:
        return Pose((*self.position[:2], z), self.rotation)

    def is_close(self, other: Pose) -> bool:
        """Equal but for the rounding of Blender's single-precision numbers."""
        turn = min(math.dist(self.rotation, other.rotation), math.dist(self.rotation, [-v for v in other.rotation]))
        return turn < 1e-5 and math.dist(self.position, other.position) < 1e-6 * (1 + math.hypot(*self.position))


def blend_poses(start: Floats, end: Floats, share: Floats) -> Floats:
    """Rows of poses, each `share` of the way: position linearly, rotation by slerp the short way round."""
    share = share[:, None]
    cosine = np.sum(start[:, 3:] * end[:, 3:], axis=1, keepdims=True)
    angle = np.maximum(np.arccos(np.minimum(np.abs(cosine), 1.0)), 1e-9)
    rotation = np.sin((1 - share) * angle) * start[:, 3:] + np.copysign(np.sin(share * angle), cosine) * end[:, 3:]
    rotation /= np.linalg.norm(rotation, axis=1, keepdims=True)
    return np.hstack([start[:, :3] + share * (end[:, :3] - start[:, :3]), rotation])


def depth_of(point: Sequence[Any], pose_row: Sequence[Any]) -> Any:
    """How far a point lies along the lens axis. Takes numbers, or columns of them."""
    px, py, pz, x, y, z, w = pose_row
    back = (2 * (x * z + w * y), 2 * (y * z - w * x), 1 - 2 * (x * x + y * y))
    return (px - point[0]) * back[0] + (py - point[1]) * back[1] + (pz - point[2]) * back[2]
