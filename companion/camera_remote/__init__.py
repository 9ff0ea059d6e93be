"""Camera Remote: a phone as a hand-held camera for the scene."""

from . import libraries

bl_info = {
    "name": "Camera Remote",
    "description": "Use a phone as a hand-held camera for the scene",
    "version": (0, 1, 0),
    "blender": (3, 4, 0),
    "location": "3D Viewport > Sidebar > Camera Remote",
    "category": "Camera",
}

# Read here, because Blender takes bl_info away from an extension once it is imported.
VERSION = "{}.{}.{}".format(*bl_info["version"])


def register() -> None:
    libraries.prepare()
    # Imported late, so that core and net load without Blender, and the libraries from the add-on's own copies.
    from . import ui

    ui.register()


def unregister() -> None:
    from . import ui

    ui.unregister()
