from __future__ import annotations

from ..core.motion import NOT_FOLLOWING
from ..core.pose import Pose, depth_of
from ..scene.rays import Subject

Point = tuple[float, ...]


class FocusPoint:
    """What focus is worked out from: a subject that is followed, or else the camera's own focus object.

    Either is keyed as a point, so that its rack is exact at every frame however seldom the camera is written.
    """

    def __init__(self) -> None:
        self.subject: Subject | None = None
        self.is_following = False
        self.aim: Point | None = None  # Where the camera's own focus object is.
        self._point: Point | None = None
        self._stretch = 0

    def choose(self, subject: Subject | None, *, follow: bool) -> None:
        self.subject = subject
        self._stretch += 1
        if not self.locate():
            self.subject = None
        self.is_following = follow and self.subject is not None

    def locate(self) -> bool:
        """Returns whether the subject is still in the scene."""
        self._point = self.subject.locate() if self.subject else None
        return self._point is not None

    def distance_from(self, pose: Pose) -> float | None:
        return float(depth_of(self._point, pose.row())) if self._point else None

    def stretch_and_point(self) -> tuple[int, Point]:
        point = self._point if self.is_following else self.aim
        return (self._stretch, point) if point else (NOT_FOLLOWING, (0.0, 0.0, 0.0))
