"""Runs inside Blender for blender.mjs: enables the add-on, starts it and prints the pairing text."""

import importlib
import json
import os
import runpy
import sys
import traceback

import addon_utils
import bpy

OPTIONS = json.loads(os.environ["CAMERA_REMOTE_BOOT"])
TAB = "Camera Remote"


def open_sidebar():
    """Yields whenever Blender has to redraw before the next step."""
    window = bpy.context.window_manager.windows[0]
    area = next((area for area in window.screen.areas if area.type == "VIEW_3D"), None)
    if area is None:
        return
    sidebar = next(region for region in area.regions if region.type == "UI")
    area.spaces.active.show_region_ui = True

    if hasattr(sidebar, "active_panel_category"):
        for _ in range(20):
            yield
            if not sidebar.is_property_readonly("active_panel_category"):
                sidebar.active_panel_category = TAB
                sidebar.tag_redraw()
                return
        return

    # Older versions cannot be told a tab, but keep the one that came first when the sidebar opened.
    # So the other tabs go to the back, and Item is hidden for a moment by having no active object.
    others = [
        panel
        for panel in bpy.types.Panel.__subclasses__()
        if panel.is_registered
        and (getattr(panel, "bl_space_type", ""), getattr(panel, "bl_region_type", "")) == ("VIEW_3D", "UI")
        and getattr(panel, "bl_category", "") != TAB
    ]
    others.sort(key=lambda panel: hasattr(panel, "bl_parent_id"))
    objects = window.view_layer.objects
    active, objects.active = objects.active, None
    for panel in reversed(others):
        bpy.utils.unregister_class(panel)
    for panel in others:
        bpy.utils.register_class(panel)
    sidebar.tag_redraw()
    yield
    yield
    objects.active = active


def boot():
    if OPTIONS["addonPath"]:
        sys.dont_write_bytecode = True
        sys.path.insert(0, OPTIONS["addonPath"])
    if addon_utils.enable(OPTIONS["addon"], persistent=True) is None:
        raise RuntimeError(f"The add-on {OPTIONS['addon']} could not be enabled")
    bpy.context.preferences.view.show_splash = False
    bpy.context.preferences.is_dirty = False
    for script in OPTIONS["scripts"]:
        runpy.run_path(script, run_name="__main__")
    yield

    if OPTIONS["showPanel"]:
        yield from open_sidebar()
    service = importlib.import_module(f"{OPTIONS['addon']}.ui.service").service
    if OPTIONS.get("folder"):
        service.settings.update(folder=OPTIONS["folder"])
    if OPTIONS.get("previewSize"):
        service.settings.update(preview_size=OPTIONS["previewSize"])
    service.start(port=OPTIONS["port"], lan=OPTIONS["lan"])
    yield
    print(f"\nREADY {service.companion.server.pairing.text}", flush=True)


def advance(steps=boot()):  # noqa: B008
    try:
        next(steps)
    except StopIteration:
        return None
    except Exception:
        traceback.print_exc()
        sys.stderr.flush()
        os._exit(1)
    return 0.05


advance()
bpy.app.timers.register(advance, first_interval=0.05, persistent=True)
