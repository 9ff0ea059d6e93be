from __future__ import annotations

import math

import bpy

from . import context


def desk_is_playing() -> bool:
    return bool(context.window().screen.is_animation_playing)


def stop_desk() -> None:
    if desk_is_playing():
        with context.in_window():
            bpy.ops.screen.animation_cancel(restore_frame=False)


class Playback:
    """Plays the scene by the clock: a heavy scene skips frames, where Blender's own playback would slow down."""

    def __init__(self, started_at: float, once: tuple[int, int] | None = None) -> None:
        """Loops over the scene's range from the current frame, or runs `once` from one frame to another."""
        stop_desk()
        self._started_at = started_at
        self._first = once[0] if once else context.scene().frame_current
        self._last = once and once[1]
        self._fps = context.fps()
        self._steps = -1
        self.is_finished = False

    def advance(self, now: float) -> tuple[int, float] | None:
        """The frame that is newly due, if any, and the time at which it fell due."""
        steps = max(math.floor((now - self._started_at) * self._fps), 0)
        if steps == self._steps:
            return None
        self._steps = steps
        frame, scene = self._first + steps, context.scene()
        if self._last is not None:
            self.is_finished = frame > self._last
            frame = min(frame, self._last)
        elif frame > scene.frame_end >= self._first:
            frame = scene.frame_start + (frame - scene.frame_start) % (scene.frame_end - scene.frame_start + 1)
        return frame, self._started_at + steps / self._fps
