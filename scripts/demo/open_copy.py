"""Moves Blender on to a copy of the open file, so that no save can reach the original, and looks through the camera."""

import os

import bpy

bpy.context.preferences.filepaths.save_version = 0
bpy.ops.wm.save_as_mainfile(filepath=os.environ["CAMERA_REMOTE_COPY"], relative_remap=True)

for area in bpy.context.window_manager.windows[0].screen.areas:
    if area.type == "VIEW_3D":
        area.spaces.active.region_3d.view_perspective = "CAMERA"
