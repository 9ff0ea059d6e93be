"""Lets a test run Python in the Blender under test. Never part of the add-on.

A test drops NAME.py into the probe folder and gets NAME.json back, with the value of the last expression.
"""

import ast
import json
import math
import os
import traceback
from pathlib import Path

import bpy
import mathutils

FOLDER = Path(os.environ["CAMERA_REMOTE_PROBE"])


def in_window():
    """A context for operators that need a window, such as undo."""
    return bpy.context.temp_override(window=bpy.context.window_manager.windows[0])


def camera_state(name=None):
    """What Blender itself evaluates for a camera (the scene's by default), in Blender units."""
    camera = bpy.data.objects[name] if name else bpy.context.scene.camera
    evaluated = camera.evaluated_get(bpy.context.evaluated_depsgraph_get())
    position, (w, x, y, z), _ = evaluated.matrix_world.decompose()
    return {
        "position": position,
        "rotation": [x, y, z, w],
        "lensMm": evaluated.data.lens,
        "fStop": evaluated.data.dof.aperture_fstop,
        "focusDistanceM": evaluated.data.dof.focus_distance,
        "useDof": evaluated.data.dof.use_dof,
    }


drawn_pickers = []
bpy.types.SpaceFileBrowser.draw_handler_add(
    lambda: drawn_pickers.append((bpy.context.window, bpy.context.area)), (), "WINDOW", "POST_PIXEL"
)


def choose_in_picker(folder):
    """Confirms a folder in the file browser. False until that is on the screen: any sooner would crash Blender."""
    if not drawn_pickers:
        return False
    window, area = drawn_pickers[-1]
    area.spaces.active.params.directory = folder.encode()
    with bpy.context.temp_override(window=window, area=area):
        bpy.ops.file.execute()
    drawn_pickers.clear()
    return True


NAMESPACE = {
    "bpy": bpy,
    "math": math,
    "mathutils": mathutils,
    "in_window": in_window,
    "camera_state": camera_state,
    "choose_in_picker": choose_in_picker,
}


def run(source):
    module = ast.parse(source)
    last = module.body.pop().value if isinstance(module.body[-1], ast.Expr) else ast.Constant(None)
    exec(compile(module, "<test>", "exec"), NAMESPACE)
    return eval(compile(ast.fix_missing_locations(ast.Expression(last)), "<test>", "eval"), NAMESPACE)


def plain(value):
    return repr(value) if isinstance(value, bpy.types.bpy_struct) else list(value)


def serve():
    for request in sorted(FOLDER.glob("*.py")):
        source = request.read_text(encoding="utf-8")
        request.unlink()
        try:
            answer = json.dumps({"value": run(source)}, default=plain)
        except Exception:
            answer = json.dumps({"error": traceback.format_exc()})
        request.with_suffix(".part").write_text(answer, encoding="utf-8")
        request.with_suffix(".part").rename(request.with_suffix(".json"))
    return 0.02


bpy.app.timers.register(serve, persistent=True)
