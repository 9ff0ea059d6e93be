from typing import Any

import bpy

from .service import service

SIZES = (640, 1280, 1920)


def _get_size(_owner: Any) -> int:
    return min(SIZES, key=lambda size: abs(size - service.settings.preview_size))


def _set_size(_owner: Any, size: int) -> None:
    service.settings.update(preview_size=size)


class CameraRemoteProperties(bpy.types.PropertyGroup):
    """A face for the settings file. Nothing is stored in the .blend."""

    preview_size: bpy.props.EnumProperty(  # type: ignore[valid-type]
        name="Preview Size",
        description="The long side of the preview videos, in pixels",
        items=[(str(size), str(size), f"{size} pixels on the long side", size) for size in SIZES],
        get=_get_size,
        set=_set_size,
    )


CLASSES = (CameraRemoteProperties,)
