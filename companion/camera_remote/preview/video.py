from __future__ import annotations

import errno
import shutil
from pathlib import Path

from ..core import limits
from ..core.errors import Refusal
from ..core.takes import Recording
from ..scene import context
from .child import Child
from .feed import Feed, Frame

SPOOL_BYTES = 200_000_000
SPOOL_PICTURES = 120
REPEATS_PER_ORDER = 12
PATIENCE_S = 30.0


def is_nearly_full(folder: Path) -> bool:
    try:
        return shutil.disk_usage(folder).free < limits.FREE_DISK_BYTES
    except OSError:
        return False


def reserve(path: Path) -> None:
    """Creates the file empty, so that no other is overwritten and a bad folder is known before the take."""
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        if is_nearly_full(path.parent):
            raise OSError(errno.ENOSPC, "The disk is nearly full")
        path.touch(exist_ok=False)
    except OSError as error:
        detail = "diskFull" if error.errno == errno.ENOSPC else "folderUnwritable"
        raise Refusal("failed", f"Cannot write to {path.parent}: {error.strerror}", detail) from None


class Video:
    """One recording on its way to the disk. It keeps to the clock: a frame that was not drawn in time repeats."""

    def __init__(self, recording: Recording, feed: Feed, size: tuple[int, int]) -> None:
        self.recording = recording
        self.size = size
        self._feed = feed
        self._path = Path(recording.path)
        render = context.scene().render
        rate = {"fps": render.fps, "fps_base": render.fps_base}
        self._child = Child("encode_video.py", path=recording.path, size=size, **rate)
        self._backlog = max(min(SPOOL_BYTES // (size[0] * size[1] * 4), SPOOL_PICTURES), 2)
        self._shown: Frame | None = None
        self._pictures = 0
        self._frames = 0
        self._unordered = 0

    @property
    def has_exited(self) -> bool:
        return self._child.exit_code is not None

    def advance(self, frames: int) -> None:
        """Brings the video up to that many frames."""
        due = frames - self._frames
        if due <= 0 or self.has_exited:
            return
        is_stale = self._shown is None or self._shown.version != self._feed.version()
        is_backed_up = (self._child.spool / f"{self._pictures - self._backlog}.tif").exists()
        if not is_stale or is_backed_up:
            self._repeat(due, missed=is_stale)
            return

        # What the viewfinder drew since the last frame is new enough.
        frame = self._feed.newest
        if frame is None or frame is self._shown or frame.picture.size != self.size or self._shown is None or due > 1:
            frame = self._feed.frame(self.size)
        frame.picture.write_tiff(self._child.spool / f"{self._pictures + 1}.tif")
        if self._shown:
            self._repeat(due - 1, missed=True)
        self._order()
        self._shown, self._pictures = frame, self._pictures + 1
        self._repeat(frames - self._frames, missed=False)
        self._order()

    def end(self, frames: int) -> None:
        if self._shown:
            self._repeat(max(frames - self._frames, 0), missed=self._shown.version != self._feed.version())
            self._order()
        self._child.end_input()

    def close(self) -> None:
        """Waits for the encoder, and settles the recording by what it left."""
        self._child.close(PATIENCE_S)
        self.recording.settle("encoderFailed" if self._child.exit_code else None)
        if self.recording.mac_state == "failed":
            if not self._path.exists():
                self.recording.error_text = "folderUnwritable"
            elif is_nearly_full(self._path.parent):
                self.recording.error_text = "diskFull"

    def _repeat(self, count: int, *, missed: bool) -> None:
        self._frames += count
        self._unordered += count
        self.recording.repeated_frames += count * missed
        if self._unordered >= REPEATS_PER_ORDER:
            self._order()

    def _order(self) -> None:
        if self._unordered:
            self._child.order(self._pictures, self._unordered)
            self._unordered = 0
