"""Installs and enables the zip named after `--` with the operators behind Preferences > Add-ons > Install."""

import sys

import bpy

if bpy.app.version >= (4, 2):
    bpy.ops.extensions.package_install_files(filepath=sys.argv[-1], repo="user_default", enable_on_install=True)
else:
    bpy.ops.preferences.addon_install(filepath=sys.argv[-1])
    bpy.ops.preferences.addon_enable(module="camera_remote")

bpy.ops.wm.save_userpref()

(module,) = (addon.module for addon in bpy.context.preferences.addons if addon.module.endswith("camera_remote"))
print(f"INSTALLED {module}")
