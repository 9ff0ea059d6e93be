from __future__ import annotations

from collections.abc import Callable
from typing import Any, NamedTuple

from ..core.clocks import Moment
from ..core.picture import Picture
from ..scene.shot import View
from .capture import Capture


class Frame(NamedTuple):
    picture: Picture
    view: View
    version: Any  # Equal versions give equal pictures.
    posed_at: Moment | None


class Feed:
    """One camera's newest picture, shared by its video and the viewfinder so that one draw serves both."""

    def __init__(
        self, capture: Capture, version: Callable[[], Any], look: Callable[[], tuple[View, Moment | None]]
    ) -> None:
        self.version = version
        self.newest: Frame | None = None
        self._capture = capture
        self._look = look

    def frame(self, size: tuple[int, int]) -> Frame:
        if self.newest is None or self.newest.version != self.version() or self.newest.picture.size != size:
            view, posed_at = self._look()
            self.newest = Frame(self._capture.draw(view, size), view, self.version(), posed_at)
        return self.newest
