from __future__ import annotations

from collections.abc import Callable
from typing import Any

import bpy

from ..core.errors import FaultGuard


class Handlers:
    """Blender's application handlers, by name. They outlast file loads, and a fault in one is only logged."""

    def __init__(self, **callbacks: Callable[[], object]) -> None:
        self._guard = FaultGuard()
        self._handlers = {event: self._wrap(event, callback) for event, callback in callbacks.items()}

    def add(self) -> None:
        for event, handler in self._handlers.items():
            getattr(bpy.app.handlers, event).append(handler)

    def remove(self) -> None:
        for event, handler in self._handlers.items():
            if handler in getattr(bpy.app.handlers, event):
                getattr(bpy.app.handlers, event).remove(handler)

    def _wrap(self, event: str, callback: Callable[[], object]) -> Any:
        @bpy.app.handlers.persistent
        def handler(*_arguments: Any) -> None:
            with self._guard(event):
                callback()

        return handler
