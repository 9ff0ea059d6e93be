from __future__ import annotations

from typing import Any

import bpy
import gpu
import numpy as np

from ..core import clocks
from ..core.picture import Picture
from ..scene import context
from ..scene.shot import View
from .anti_aliasing import AntiAliasing
from .viewport import BorrowedView

IDLE_S = 2.0


class Capture:
    """Draws the scene off screen. It works only from a timer; from a draw handler it crashes Blender."""

    def __init__(self) -> None:
        self.last_draw_s = 0.0
        self._view = BorrowedView()
        self._anti_aliasing = AntiAliasing()
        self._buffer: Any = None
        self._drawn_at = 0.0
        self._windows: set[int] = set()

    def begin_tick(self) -> bool:
        """False when a window has just closed. Until Blender redraws another, there is no GPU context to draw in."""
        windows = bpy.context.window_manager.windows
        before, self._windows = self._windows, {window.as_pointer() for window in windows}
        if before <= self._windows:
            return True
        for area in (area for window in windows for area in window.screen.areas):
            area.tag_redraw()
        return False

    def end_tick(self) -> None:
        """A buffer must not outlive the window in whose context it drew, and only the last window is sure to stay."""
        if len(self._windows) > 1:
            self._free()

    def draw(self, view: View, size: tuple[int, int]) -> Picture:
        started_at = clocks.now()
        space, region = self._view.borrow()
        self._anti_aliasing.suspend()
        if self._buffer is None or (self._buffer.width, self._buffer.height) != size:
            self._free()
            self._buffer = gpu.types.GPUOffScreen(*size)
        window = context.window()
        to_camera = context.matrix_of(view.pose).inverted()
        self._buffer.draw_view3d(
            window.scene, window.view_layer, space, region, to_camera, view.projection, do_color_management=True
        )
        pixels = self._buffer.texture_color.read()
        pixels.dimensions = size[0] * size[1] * 4  # Unflattened, 3.4 hands it over scrambled.
        self._drawn_at = clocks.now()
        self.last_draw_s = self._drawn_at - started_at
        return Picture(size, np.frombuffer(pixels, np.uint8).reshape(size[1], -1)[::-1].copy())

    def release_unused(self, now: float, *, is_watched: bool) -> None:
        """Anti-aliasing stays off through a pause: turning it on again costs a burst of redraws at the desk."""
        self._anti_aliasing.restore_if_exposed()
        if now - self._drawn_at > IDLE_S:
            self._view.give_back()
            if not is_watched:
                self.release()

    def release(self) -> None:
        self._view.give_back()
        self._anti_aliasing.restore()
        self._free()

    def _free(self) -> None:
        if self._buffer is not None:
            self._buffer.free()
            self._buffer = None
