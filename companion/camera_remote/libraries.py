"""Makes the bundled pure-Python libraries importable."""

import importlib
import sys
from pathlib import Path


def prepare() -> None:
    # Blender installs an extension's wheels itself, and forbids it to touch the path.
    if not __name__.startswith("bl_ext."):
        wheels = sorted(str(wheel) for wheel in Path(__file__).with_name("wheels").glob("*.whl"))
        sys.path[:0] = [wheel for wheel in wheels if wheel not in sys.path]

    # Tornado imports multiprocessing, which keeps the running `__main__` under this name. When a script enables
    # the add-on, Blender 3.4 frees that module afterwards, and would crash on it when quitting.
    if "multiprocessing" not in sys.modules:
        importlib.import_module("multiprocessing")
        del sys.modules["__mp_main__"]
