"""The 3D view that drawing borrows, and its return."""

from __future__ import annotations

import json
from collections.abc import Iterator
from contextlib import suppress
from typing import Any

import bpy

from ..core.errors import Refusal

OWN_LOOK = "camera_remote_own_look"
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


def mend_views() -> None:
    """Blender keeps the last session with no warning, so it can catch a view borrowed. Its screen has its own look."""
    for screen in bpy.data.screens:
        with suppress(ValueError, TypeError, LookupError, AttributeError):  # The file may have been edited.
            index, look = json.loads(screen.pop(OWN_LOOK))
            for part, name, value in look:
                if (part, name) in LOOK:
                    setattr(getattr(screen.areas[index].spaces.active, part), name, value)


class BorrowedView:
    def __init__(self) -> None:
        self._address = 0
        self._own_look: dict[tuple[str, str], Any] = {}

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
                look = [[*setting, own] for setting, own in self._own_look.items()]
                area.id_data[OWN_LOOK] = json.dumps([list(area.id_data.areas).index(area), look])
        return space, next(region for region in area.regions if region.type == "WINDOW")

    def give_back(self) -> None:
        if not self._address:
            return
        for area, _ in _areas():
            for space in area.spaces:
                if space.type == "VIEW_3D" and space.as_pointer() == self._address:
                    for (part, name), value in self._own_look.items():
                        setattr(getattr(space, part), name, value)
        for screen in bpy.data.screens:
            screen.pop(OWN_LOOK, None)
        self._address, self._own_look = 0, {}
