"""Where Blender's versions differ. The worker scripts load this too, so it imports nothing from the add-on."""

from __future__ import annotations

from typing import Any

import bpy

NAME_BYTES = 255 if bpy.app.version >= (5, 0) else 63
AUTO_SAVES_UNDO_STEP = bpy.app.version < (4, 1)
PUTS_OFF_AUTO_SAVES = (4, 1) <= bpy.app.version < (5, 3)
STRIP_LENGTH = "duration" if bpy.app.version >= (5, 2) else "frame_final_duration"


def declines_auto_save(*, is_editing: bool) -> bool:
    """Some versions would put an auto-save off until Edit Mode ends, and then write it whatever holds it back."""
    puts_off = PUTS_OFF_AUTO_SAVES and is_editing and bpy.context.preferences.edit.use_global_undo
    return bool(puts_off or (bpy.app.version >= (5, 0) and not bpy.data.is_dirty))


def new_fcurve(owner: Any, data_path: str, index: int) -> Any:
    action = owner.animation_data.action
    if bpy.app.version >= (4, 4):
        return action.fcurve_ensure_for_datablock(owner, data_path, index=index)
    return action.fcurves.new(data_path, index=index)


def fcurves_of(action: Any) -> Any:
    if bpy.app.version < (4, 4):
        return action.fcurves
    bags = (bag for layer in action.layers for strip in layer.strips for bag in strip.channelbags)
    return [curve for bag in bags for curve in bag.fcurves]


def strips_of(editor: Any) -> Any:
    return editor.strips if bpy.app.version >= (4, 4) else editor.sequences


def literal_path(path: str) -> str:
    """Newer versions read braces in an output path as placeholders."""
    return path.replace("{", "{{").replace("}", "}}") if bpy.app.version >= (4, 5) else path


def output_video(image_settings: Any) -> None:
    if bpy.app.version >= (5, 0):
        image_settings.media_type = "VIDEO"
    image_settings.file_format = "FFMPEG"
