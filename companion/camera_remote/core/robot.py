from __future__ import annotations

from collections.abc import Callable, Sequence
from typing import Any, NamedTuple

import numpy as np

from .errors import Refusal
from .pose import Pose, blend_poses

CURVES: dict[str, Callable[[float], float]] = {
    "linear": lambda x: x,
    "easeIn": lambda x: x * x,
    "easeOut": lambda x: 1 - (1 - x) ** 2,
    "easeInOut": lambda x: x * x * (3 - 2 * x),
}
SAMPLES_PER_SECOND = 240


class RobotPose(NamedTuple):
    """A stored pose, with the seconds and the curve of the move to it."""

    id: str
    name: str
    pose: Pose
    segment_seconds: float
    curve: str

    def wire(self) -> dict[str, Any]:
        segment = {"segmentSeconds": self.segment_seconds, "curve": self.curve}
        return {"id": self.id, "name": self.name, "pose": self.pose.wire(), **segment}


class RobotRun:
    """One pass through the poses. It is sampled on a grid of its own, so a slow tick never shows in the keys."""

    def __init__(self, poses: Sequence[RobotPose], started_at: float) -> None:
        if len(poses) < 2:
            raise Refusal("invalid", "A run needs at least two poses", "needsTwoPoses")
        self._poses = poses
        self._rows = np.array([stored.pose.row() for stored in poses])
        self._arrivals = np.cumsum([0.0] + [stored.segment_seconds for stored in poses[1:]])
        self._started_at = started_at
        self._sampled = 0
        self.is_finished = False

    def advance(self, now: float) -> list[tuple[Pose, float]]:
        """The poses passed since the last call, each with its time."""
        due = int((now - self._started_at) * SAMPLES_PER_SECOND) + 1
        if due <= self._sampled:
            return []
        times = np.unique(np.minimum(np.arange(self._sampled, due) / SAMPLES_PER_SECOND, self._arrivals[-1]))
        self._sampled = due
        self.is_finished = bool(times[-1] >= self._arrivals[-1])

        ends = np.maximum(np.searchsorted(self._arrivals, times), 1)
        shares = (times - self._arrivals[ends - 1]) / (self._arrivals[ends] - self._arrivals[ends - 1])
        eased = np.array([CURVES[self._poses[end].curve](share) for end, share in zip(ends, shares, strict=True)])
        rows = blend_poses(self._rows[ends - 1], self._rows[ends], eased).tolist()
        return [(Pose.from_row(row), self._started_at + t) for row, t in zip(rows, times.tolist(), strict=True)]
