"""What a take's camera did, as time-stamped samples, and its resampling to one key a frame."""

from __future__ import annotations

import math
from array import array
from collections.abc import Sequence
from typing import Any, NamedTuple

import numpy as np

from . import limits
from .pose import Floats, blend_poses, depth_of

LONGEST_BLEND_S = 0.25
WIDTHS = {"pose": 7, "subject": 3, **dict.fromkeys(limits.OPTICS, 1)}
NOT_FOLLOWING = -1


class Keys(NamedTuple):
    frames: Floats
    poses: Floats
    optics: dict[str, Floats]
    gaps: int


class Motion:
    """Each track's rows are [seconds since REC, stretch, values…]. Values blend only within one stretch.

    A track's first row is its seed, the value at REC. The `subject` track is the point that focus follows.
    """

    def __init__(self) -> None:
        self._tracks = {name: array("d") for name in WIDTHS}

    def add(self, track: str, row: Sequence[float]) -> None:
        if len(row) != WIDTHS[track] + 2:
            raise ValueError(f"Not a row of {track}")
        self._tracks[track].extend(array("d", row))

    def is_seeded(self) -> bool:
        return all(self._tracks.values())

    def resample(self, seconds: float, fps: float, frame_at_rec: float) -> Keys:
        """A key on every whole frame of the take. `frame_at_rec` has a fraction when Play came after REC."""
        first = math.ceil(frame_at_rec - 1e-6)
        frames = np.arange(first, max(math.floor(frame_at_rec + seconds * fps + 1e-6), first) + 1, dtype=np.float64)
        times = (frames - frame_at_rec) / fps

        poses = blend_poses(*self._around("pose", times)[1:])
        flips = np.sum(poses[1:, 3:] * poses[:-1, 3:], axis=1) < 0
        poses[1:, 3:] *= np.cumprod(np.where(flips, -1.0, 1.0))[:, None]

        optics = {name: self._linear(name, times)[1][:, 0] for name in limits.OPTICS}
        stretches, points = self._linear("subject", times)
        followed = np.clip(depth_of(list(points.T), list(poses.T)), *limits.RANGES["focusDistanceM"])
        optics["focusDistanceM"] = np.where(stretches == NOT_FOLLOWING, optics["focusDistanceM"], followed)

        stamps = np.sort(self._rows("pose")[1:, 0])
        gaps = np.count_nonzero((np.diff(stamps) > LONGEST_BLEND_S) & (stamps[:-1] < seconds))
        return Keys(frames, poses, optics, int(gaps))

    def _rows(self, track: str) -> Floats:
        return np.array(self._tracks[track]).reshape(-1, WIDTHS[track] + 2)

    def _linear(self, track: str, times: Floats) -> tuple[Floats, Floats]:
        stretches, before, after, share = self._around(track, times)
        return stretches, before + share[:, None] * (after - before)

    def _around(self, track: str, times: Floats) -> tuple[Any, Floats, Floats, Floats]:
        """For each time: its stretch, the samples on either side, and how far between them it lies."""
        rows = self._rows(track)
        if np.any(rows[1:, 0] <= 0):
            rows = rows[1:]  # Samples from around REC say more than the seed does.
        rows = rows[np.argsort(rows[:, 0], kind="stable")]
        later = np.searchsorted(rows[:, 0], times + 1e-7, side="right")
        before, after = rows[np.maximum(later - 1, 0)], rows[np.minimum(later, len(rows) - 1)]
        span = after[:, 0] - before[:, 0]
        blends = (span > 0) & (span <= LONGEST_BLEND_S + 1e-7) & (before[:, 1] == after[:, 1])
        share = np.where(blends, (times - before[:, 0]) / np.where(blends, span, 1.0), 0.0)
        return before[:, 1], before[:, 2:], after[:, 2:], np.clip(share, 0.0, 1.0)
