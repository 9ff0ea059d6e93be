from __future__ import annotations

import bpy


def _could_be_saved() -> bool:
    preferences = bpy.context.preferences
    areas = (area for window in bpy.context.window_manager.windows for area in window.screen.areas)
    is_open = any(area.type == "PREFERENCES" for area in areas)
    return is_open or (preferences.is_dirty and preferences.use_preferences_save)


def _set(samples: str) -> None:
    preferences = bpy.context.preferences
    was_dirty = preferences.is_dirty
    preferences.system.viewport_aa = samples
    preferences.is_dirty = was_dirty


class AntiAliasing:
    """The user's viewport anti-aliasing makes a draw up to seven times slower, so it is off while phones watch.

    It is a preference, so it is back as soon as Blender might save it.
    """

    def __init__(self) -> None:
        self._own: str | None = None

    def suspend(self) -> None:
        samples = bpy.context.preferences.system.viewport_aa
        if samples != "OFF" and not _could_be_saved():
            self._own = samples
            _set("OFF")

    def restore_if_exposed(self) -> None:
        if self._own and _could_be_saved():
            self.restore()

    def restore(self) -> None:
        if self._own:
            _set(self._own)
            self._own = None
