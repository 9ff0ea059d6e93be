"""Gives Blender's auto-save the warning that an ordinary save has.

No handler runs before an auto-save, but it waits for as long as any modal operator runs. So one that does nothing
holds it back, and steps aside for a moment when an auto-save is due.
"""

from __future__ import annotations

import os
from collections.abc import Callable
from contextlib import ExitStack
from pathlib import Path
from typing import Any, ClassVar

import bpy

from ..core import clocks
from . import context
from .preferences import set_quietly

LOOK_S = 0.5
OPEN_S = 0.02  # An auto-save that was held back tries again every 10 ms.
RETRY_INTERVALS = 1 / 8  # Blender keeps its own count, which a save or another modal operator can put off.


class CAMERA_REMOTE_OT_hold_auto_save(bpy.types.Operator):
    bl_idname = "camera_remote.hold_auto_save"
    bl_label = "Hold Auto-Save"
    bl_options = {"INTERNAL"}  # noqa: RUF012

    should_end: ClassVar[Callable[[], bool]]
    timer: ClassVar[Any] = None  # Set while the operator runs.

    @classmethod
    def unregister(cls) -> None:
        if cls.timer:
            bpy.context.window_manager.event_timer_remove(cls.timer)
            cls.timer = None

    def invoke(self, context: Any, _event: Any) -> set[str]:
        Hold.timer = context.window_manager.event_timer_add(LOOK_S, window=context.window)
        context.window_manager.modal_handler_add(self)
        return {"RUNNING_MODAL"}

    def modal(self, _context: Any, event: Any) -> set[str]:
        if event.type == "TIMER" and Hold.should_end():
            Hold.unregister()
            return {"CANCELLED", "PASS_THROUGH"}
        return {"PASS_THROUGH"}

    def cancel(self, _context: Any) -> None:
        Hold.unregister()


Hold = CAMERA_REMOTE_OT_hold_auto_save


def _last_written() -> float:
    files = Path(bpy.app.tempdir).parent.glob(f"*{os.getpid()}_autosave.blend")
    return max((file.stat().st_mtime for file in files), default=0)


class AutoSave:
    """Calls `before` and `after` around each moment in which Blender may auto-save."""

    def __init__(self, before: Callable[[], None], after: Callable[[], None]) -> None:
        self._before, self._after = before, after
        self._opening: ExitStack | None = None
        self._has_skipped = False
        self.wait()

    def wait(self, intervals: float = 1) -> None:
        self._waiting_since, self._intervals = clocks.now(), intervals

    def hold(self) -> None:
        Hold.should_end = self._open_if_due
        if Hold.timer is None:
            with context.in_window():
                bpy.ops.camera_remote.hold_auto_save("INVOKE_DEFAULT")

    def skips_tick(self) -> bool:
        """The scene stays as `before` left it until Blender's main loop has been all the way round."""
        self._has_skipped = self._opening is not None and not self._has_skipped
        if not self._has_skipped:
            self._shut()
        return self._has_skipped

    def close(self) -> None:
        Hold.should_end = lambda: True
        self._shut()

    def _open_if_due(self) -> bool:
        paths, editing = bpy.context.preferences.filepaths, bpy.context.preferences.edit
        is_due = clocks.now() - self._waiting_since > paths.auto_save_time * 60 * self._intervals
        if not (is_due and paths.use_auto_save_temporary_files) or context.is_rendering():
            return False
        self.wait(RETRY_INTERVALS)
        self._opening = ExitStack()
        self._opening.callback(self._note_outcome, _last_written())
        self._opening.callback(self._after)
        self._before()
        # With Global Undo on, Blender would write its last undo step, or put the file off until Edit Mode ends.
        self._opening.callback(set_quietly, editing, "use_global_undo", editing.use_global_undo)
        set_quietly(editing, "use_global_undo", False)
        return True

    def _shut(self) -> None:
        opening, self._opening = self._opening, None
        if opening:
            opening.close()

    def _note_outcome(self, written_before: float) -> None:
        if _last_written() != written_before:
            self.wait()
