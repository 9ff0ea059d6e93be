"""For each line "number width height", turns number.tif into number.jpg of that size.

Going through an Image in the main Blender would redraw the user's viewport for every picture.
"""

import json
import os
import shutil
import sys
from pathlib import Path

import bpy

QUALITY = 75


def main() -> None:
    spool = Path(json.loads(os.environ["CAMERA_REMOTE_JOB"])["spool"])
    for line in sys.stdin:
        number, width, height = map(int, line.split())
        source, unfinished = spool / f"{number}.tif", spool / "unfinished.jpg"
        image = bpy.data.images.load(str(source))
        image.alpha_mode = "NONE"
        if tuple(image.size) != (width, height):
            image.scale(width, height)
        image.file_format = "JPEG"
        image.save(filepath=str(unfinished), quality=QUALITY)
        unfinished.replace(source.with_suffix(".jpg"))
        bpy.data.images.remove(image)
        source.unlink()
    shutil.rmtree(spool, ignore_errors=True)


if __name__ == "__main__":
    main()
