from __future__ import annotations

from typing import Any

import bpy


def set_quietly(section: Any, name: str, value: object) -> None:
    """Blender saves preferences that count as changed, so a passing change must not count."""
    preferences = bpy.context.preferences
    was_dirty = preferences.is_dirty
    setattr(section, name, value)
    preferences.is_dirty = was_dirty
