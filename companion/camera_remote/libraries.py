"""Makes the bundled pure-Python libraries importable."""

import sys
from pathlib import Path


def add_to_path() -> None:
    # Blender installs an extension's wheels itself, and forbids it to touch the path.
    if __name__.startswith("bl_ext."):
        return

    wheels = sorted(str(wheel) for wheel in Path(__file__).with_name("wheels").glob("*.whl"))
    sys.path[:0] = [wheel for wheel in wheels if wheel not in sys.path]
