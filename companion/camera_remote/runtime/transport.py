from __future__ import annotations

from typing import NamedTuple

from ..core import clocks
from ..core.clocks import Moment
from ..core.errors import Refusal
from ..scene import context, playback
from ..scene.playback import Playback
from .stage import Stage


class Review(NamedTuple):
    take_id: str
    frame_before: int


class Transport:
    """Play, Stop, seeking, and watching a take again."""

    def __init__(self, stage: Stage) -> None:
        self.playback: Playback | None = None
        self.review: Review | None = None
        self._stage = stage

    @property
    def is_playing(self) -> bool:
        return self.playback is not None or playback.desk_is_playing()

    def play(self, at: float) -> None:
        self.stop()
        self.playback = Playback(at)

    def start_review(self, take_id: str, frames: tuple[int, int]) -> None:
        self.stop()
        self.review = Review(take_id, context.scene().frame_current)
        self.playback = Playback(clocks.now(), once=frames)
        self.advance(clocks.now())

    def end_review(self) -> None:
        if self.review:
            self.stop()

    def stop(self) -> None:
        playback.stop_desk()
        review, self.review, self.playback = self.review, None, None
        if review:
            self._stage.show_frame(review.frame_before)

    def seek(self, frame: int) -> None:
        if context.is_rendering():
            raise Refusal("busy", "Blender is rendering")
        was_playing = self.is_playing and not self.review
        self.stop()
        self._stage.show_frame(frame)
        if was_playing:
            self.play(clocks.now())

    def advance(self, now: float) -> None:
        if self.playback and not context.is_rendering() and (due := self.playback.advance(now)):
            if self.playback.is_finished:
                self.stop()
            else:
                self._stage.show_frame(due[0], Moment.ours(due[1]))
