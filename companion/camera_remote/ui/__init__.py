"""The sidebar panel, and what its buttons do."""

import bpy

from . import operators, panels, properties
from .service import service

CLASSES = (*properties.CLASSES, *operators.CLASSES, *panels.CLASSES)


def register() -> None:
    for each in CLASSES:
        bpy.utils.register_class(each)
    bpy.types.WindowManager.camera_remote = bpy.props.PointerProperty(type=properties.CameraRemoteProperties)
    service.enable()


def unregister() -> None:
    service.disable()
    del bpy.types.WindowManager.camera_remote
    for each in reversed(CLASSES):
        bpy.utils.unregister_class(each)
