"""Gives Blender's auto-save the warning that an ordinary save has.

No handler runs before an auto-save, but it waits for as long as any modal operator runs. So one that does nothing
holds it back, and steps aside for a moment when an auto-save is due.
"""

from __future__ import annotations

import os
from collections.abc import Callable
from pathlib import Path

import bpy

from ..core import clocks
from ..core.errors import FaultGuard
from . import compat, context
from .idle_operator import IdleOperator

OPEN_S = 0.02  # An auto-save that was held back tries again every 10 ms.
RETRY_INTERVALS = 1 / 8  # Blender keeps its own count, which a save or another modal operator can put off.


def _last_written() -> float:
    files = Path(bpy.app.tempdir).parent.glob(f"*{os.getpid()}_autosave.blend")
    return max((file.stat().st_mtime for file in files), default=0)


def _write_if_put_off() -> None:
    """One that fell due during an edit is written at the next change of mode, even to the same mode."""
    if not compat.PUTS_OFF_AUTO_SAVES:
        return
    for item in context.scene().objects:
        with bpy.context.temp_override(window=context.window(), active_object=item):
            if bpy.ops.object.mode_set.poll():
                bpy.ops.object.mode_set(mode=item.mode)
                return


class AutoSave:
    """Calls `before` and `after` around each moment in which Blender may auto-save."""

    def __init__(self, must_wait: Callable[[], bool], before: Callable[[], None], after: Callable[[], None]) -> None:
        self._must_wait, self._before, self._after = must_wait, before, after
        self._guard = FaultGuard()
        self._written_before: float | None = None  # Set while the way is open.
        self._has_skipped = False
        self._operator: IdleOperator | None = None
        self.wait()

    def wait(self, intervals: float = 1) -> None:
        self._waiting_since, self._intervals = clocks.now(), intervals

    def begin(self) -> None:
        """For before a phone first has the camera."""
        if self._operator is None:
            self._operator = IdleOperator("Hold Auto-Save", self._open_if_due)
            self._catch_up()

    def hold(self) -> None:
        if self._operator:
            self._operator.keep_running()

    def skips_tick(self) -> bool:
        """The scene stays as `before` left it until Blender's main loop has been all the way round."""
        if self._written_before is None:
            return False
        self._has_skipped = not self._has_skipped
        if not self._has_skipped:
            written_before, self._written_before = self._written_before, None
            self._catch_up()
            self._after()
            if _last_written() != written_before:
                self.wait()
        return self._has_skipped

    def close(self) -> None:
        if self._operator:
            self._operator.close()

    def _catch_up(self) -> None:
        if not context.is_rendering():
            with self._guard("an auto-save that was put off"):
                _write_if_put_off()

    def _open_if_due(self) -> bool:
        paths = bpy.context.preferences.filepaths
        is_due = clocks.now() - self._waiting_since > paths.auto_save_time * 60 * self._intervals
        if not (is_due and paths.use_auto_save_temporary_files):
            return False
        if context.is_rendering() or compat.declines_auto_save(is_editing=context.is_editing()) or self._must_wait():
            return False
        self.wait(RETRY_INTERVALS)
        self._written_before = _last_written()
        with self._guard("preparing an auto-save"):  # The auto-save matters more.
            self._before()
        return True
