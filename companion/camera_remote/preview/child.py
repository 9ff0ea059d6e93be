from __future__ import annotations

import json
import os
import shutil
import subprocess
import tempfile
from contextlib import suppress
from pathlib import Path
from typing import Any

import bpy

WORKERS = Path(__file__).with_name("workers")

# More threads gain a child little, and take the processor from the drawing. The video codec keeps its own.
FLAGS = ("--background", "--factory-startup", "-noaudio", "--threads", "1", "--python-exit-code", "1")
# Blender's allocator on Linux would return each frame's buffers to the system, which doubles the cost of the next.
KEEP_MEMORY = {"MALLOC_CONF": "dirty_decay_ms:-1,oversize_threshold:0"}


class Child:
    """A background Blender that runs one worker script. Pictures reach it as files, and orders as lines.

    It ends by itself when its input closes, so it finishes its file even when this Blender is killed.
    """

    def __init__(self, script: str, **options: Any) -> None:
        self.spool = Path(tempfile.mkdtemp(prefix="camera-remote-"))
        job = json.dumps({"spool": str(self.spool), **options})
        try:
            self._process = subprocess.Popen(
                [bpy.app.binary_path, *FLAGS, "--python", str(WORKERS / script)],
                stdin=subprocess.PIPE,
                stdout=subprocess.DEVNULL,
                bufsize=0,
                env={**os.environ, **KEEP_MEMORY, "CAMERA_REMOTE_JOB": job},
                # Out of reach of a signal to Blender's process group, and of its console on Windows.
                start_new_session=True,
                creationflags=getattr(subprocess, "CREATE_NO_WINDOW", 0),
            )
        except OSError:
            self.spool.rmdir()
            raise

    @property
    def exit_code(self) -> int | None:
        return self._process.poll()

    def order(self, *numbers: int) -> None:
        with suppress(OSError, ValueError):  # A dead child is noticed by its exit code.
            assert self._process.stdin
            self._process.stdin.write(f"{' '.join(map(str, numbers))}\n".encode())

    def end_input(self) -> None:
        with suppress(OSError):
            assert self._process.stdin
            self._process.stdin.close()

    def wait(self, seconds: float) -> None:
        with suppress(subprocess.TimeoutExpired):
            self._process.wait(seconds)

    def close(self, patience_s: float) -> None:
        self.end_input()
        self.wait(patience_s)
        self._process.kill()
        self._process.wait()
        shutil.rmtree(self.spool, ignore_errors=True)
