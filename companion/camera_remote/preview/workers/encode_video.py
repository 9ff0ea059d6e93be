"""Writes an MP4 while the take runs. Each line "number count" shows number.tif for that many frames.

Blender renders one endless image strip. After each frame, a handler waits for the next picture and points the strip
at it.
"""

import json
import os
import runpy
import shutil
import signal
import sys
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path
from typing import Any

import bpy

LAST_FRAME = 1_000_000


def pictures(spool: Path) -> Iterator[Path]:
    shown: set[Path] = set()
    for line in sys.stdin:
        number, count = map(int, line.split())
        picture = spool / f"{number}.tif"
        for earlier in shown - {picture}:
            with suppress(PermissionError):  # On Windows a virus scanner may hold it for a moment.
                earlier.unlink(missing_ok=True)
                shown.remove(earlier)
        shown.add(picture)
        for _ in range(count):
            os.utime(spool)  # A sign of life.
            yield picture


def prepare(scene: Any, job: dict[str, Any], first: Path) -> Any:
    compat = runpy.run_path(str(Path(__file__).parents[2] / "scene" / "compat.py"))
    render = scene.render
    render.resolution_x, render.resolution_y = job["size"]
    render.resolution_percentage = 100
    render.fps, render.fps_base = job["fps"], job["base"]
    render.dither_intensity = 0
    render.use_file_extension = False
    render.filepath = compat["literal_path"](job["path"])
    compat["output_video"](render.image_settings)
    render.ffmpeg.format, render.ffmpeg.codec, render.ffmpeg.audio_codec = "MPEG4", "H264", "NONE"
    render.ffmpeg.constant_rate_factor, render.ffmpeg.ffmpeg_preset = "HIGH", "REALTIME"
    scene.view_settings.view_transform = "Standard"
    scene.frame_start, scene.frame_end = 1, LAST_FRAME

    editor = scene.sequence_editor_create()
    for setting in editor.bl_rna.properties.keys():  # noqa: SIM118
        if setting.startswith("use_cache_"):
            setattr(editor, setting, False)
    strip = compat["strips_of"](editor).new_image("Take", str(first), channel=1, frame_start=1)
    setattr(strip, compat["STRIP_LENGTH"], LAST_FRAME)
    strip.blend_type = "REPLACE"
    return strip


def encode(job: dict[str, Any], waiting: Iterator[Path]) -> None:
    first = next(waiting, None)
    if first is None:
        return
    scene = bpy.context.scene
    strip = prepare(scene, job, first)

    def show_next(*_arguments: Any) -> None:
        with suppress(StopIteration, OSError):  # The take is over, or somebody emptied the temporary folder.
            strip.elements[0].filename = next(waiting).name
            return
        scene.frame_current = LAST_FRAME  # Blender takes the animation as done, and closes the file.

    bpy.app.handlers.render_write.append(show_next)
    bpy.ops.render.render(animation=True)


def main() -> None:
    if hasattr(signal, "SIGPIPE"):
        signal.signal(signal.SIGPIPE, signal.SIG_IGN)
    # At a logout, the orders that have come are the last, and the file is still closed properly.
    signal.signal(signal.SIGTERM, lambda *_: os.set_blocking(sys.stdin.fileno(), False))
    job = json.loads(os.environ["CAMERA_REMOTE_JOB"])
    spool = Path(job["spool"])
    try:
        encode(job, pictures(spool))
    except (RuntimeError, OSError) as error:  # The companion judges by the file.
        print(f"Camera Remote could not write {job['path']}: {error}", file=sys.stderr)
    finally:
        shutil.rmtree(spool, ignore_errors=True)


if __name__ == "__main__":
    main()
