"""The 3D view and the preference that drawing borrows, and their return."""

from __future__ import annotations

from collections.abc import Iterator
from typing import Any

import bpy

from ..core.errors import Refusal

LOOK = {
    ("shading", "type"): "SOLID",
    ("shading", "show_xray"): False,
    ("overlay", "show_overlays"): False,
}


def _areas() -> Iterator[tuple[Any, bool]]:
    showing = {window.screen for window in bpy.context.window_manager.windows}
    return ((area, screen in showing) for screen in bpy.data.screens for area in screen.areas)


def best_area() -> Any:
    """A 3D view of a workspace that is not showing, where the file has one: changing it disturbs nobody."""
    views = [(area, is_showing) for area, is_showing in _areas() if area.type == "VIEW_3D"]
    if not views:
        raise Refusal("failed", "Pictures need a 3D view in some workspace", "no3dView")

    def drawbacks(view: tuple[Any, bool]) -> tuple[bool, ...]:
        space = view[0].spaces.active
        return bool(space.local_view or space.use_local_collections), view[1], space.shading.type != "SOLID"

    return min(views, key=drawbacks)[0]


class BorrowedView:
    def __init__(self) -> None:
        self._address = 0
        self._own_look: dict[tuple[str, str], Any] = {}
        self._own_anti_aliasing: str | None = None

    def borrow(self) -> tuple[Any, Any]:
        """The space and its region. Found anew each time, because the user may close or show it at any moment."""
        area = best_area()
        space = area.spaces.active
        if space.as_pointer() != self._address:
            self.give_back()
            self._address = space.as_pointer()
        for (part, name), value in LOOK.items():
            if (own := getattr(getattr(space, part), name)) != value:
                self._own_look[part, name] = own
                setattr(getattr(space, part), name, value)

        # Anti-aliasing makes a draw up to seven times slower. It is left alone if Blender would save the change.
        preferences = bpy.context.preferences
        if preferences.is_dirty and preferences.use_preferences_save:
            self._restore_anti_aliasing()
        elif preferences.system.viewport_aa != "OFF":
            self._own_anti_aliasing = preferences.system.viewport_aa
            _set_anti_aliasing("OFF")
        return space, next(region for region in area.regions if region.type == "WINDOW")

    def give_back(self) -> None:
        if not self._address:
            return
        for area, _ in _areas():
            for space in area.spaces:
                if space.type == "VIEW_3D" and space.as_pointer() == self._address:
                    for (part, name), value in self._own_look.items():
                        setattr(getattr(space, part), name, value)
        self._address, self._own_look = 0, {}
        self._restore_anti_aliasing()

    def _restore_anti_aliasing(self) -> None:
        if self._own_anti_aliasing:
            _set_anti_aliasing(self._own_anti_aliasing)
            self._own_anti_aliasing = None


def _set_anti_aliasing(samples: str) -> None:
    preferences = bpy.context.preferences
    was_dirty = preferences.is_dirty
    preferences.system.viewport_aa = samples
    preferences.is_dirty = was_dirty
