from __future__ import annotations

import uuid
from collections.abc import Callable
from typing import Any

import bpy

from . import context

LOOK_S = 0.5


class IdleOperator:
    """A modal operator that passes every event on, and runs until `should_end` says so.

    Only an event can end it, and to unregister it before that crashes Blender 4.3. So it outlives the add-on by a
    moment, under a name of its own, which an add-on that is enabled again meanwhile does not replace.
    """

    def __init__(self, label: str, should_end: Callable[[], bool]) -> None:
        self._should_end = should_end
        self._name = f"idle_{uuid.uuid4().hex[:8]}"
        self._timer: Any = None  # Set while it runs.
        members = {
            "bl_idname": f"camera_remote.{self._name}",
            "bl_label": label,
            "bl_options": {"INTERNAL"},
            "invoke": lambda operator, _context, _event: self._begin(operator),
            "modal": lambda _operator, _context, event: self._hear(event),
            "cancel": lambda _operator, _context: self._end(),
        }
        self._class = type(f"CAMERA_REMOTE_OT_{self._name}", (bpy.types.Operator,), members)
        bpy.utils.register_class(self._class)

    def keep_running(self) -> None:
        if self._timer is None:
            with context.in_window():
                getattr(bpy.ops.camera_remote, self._name)("INVOKE_DEFAULT")

    def close(self) -> None:
        self._should_end = lambda: True
        bpy.app.timers.register(self._retire, persistent=True)

    def _begin(self, operator: Any) -> set[str]:
        self._timer = bpy.context.window_manager.event_timer_add(LOOK_S, window=bpy.context.window)
        bpy.context.window_manager.modal_handler_add(operator)
        return {"RUNNING_MODAL"}

    def _hear(self, event: Any) -> set[str]:
        if event.type == "TIMER" and self._should_end():
            self._end()
            return {"CANCELLED", "PASS_THROUGH"}
        return {"PASS_THROUGH"}

    def _end(self) -> None:
        timer, self._timer = self._timer, None
        bpy.context.window_manager.event_timer_remove(timer)

    def _retire(self) -> float | None:
        if self._timer:
            return LOOK_S
        bpy.utils.unregister_class(self._class)
        return None
