from __future__ import annotations

import errno
import os
import shutil
from contextlib import suppress
from pathlib import Path

from ..core import clocks, limits
from ..core.errors import Refusal
from ..core.takes import Recording
from ..scene import context
from .child import Child
from .feed import Feed, Frame

SPOOL_BYTES = 200_000_000
SPOOL_PICTURES = 120
ORDER_S = 0.4
NO_ROOM = (errno.ENOSPC, errno.EDQUOT)


def _is_nearly_full(folder: Path) -> bool:
    try:
        return shutil.disk_usage(folder).free < limits.FREE_DISK_BYTES
    except OSError:
        return False


def _reserve(path: Path) -> None:
    """Creates the file empty, so that no other is overwritten and a bad folder is known before the take."""
    # Blender would write to another path: it takes a backslash for a slash everywhere, and cuts a long path short.
    if "\\" in path.as_posix() or len(os.fsencode(path)) > limits.VIDEO_PATH_BYTES:
        raise Refusal("failed", f"{path.parent} has a backslash in a name, or is too long for Blender", "folderName")
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        if _is_nearly_full(path.parent):
            raise OSError(errno.ENOSPC, "The disk is nearly full")
        path.touch(exist_ok=False)
    except OSError as error:
        detail = "diskFull" if error.errno in NO_ROOM else "folderUnwritable"
        raise Refusal("failed", f"Cannot write to {path.parent}: {error.strerror}", detail) from None


class Video:
    """One recording on its way to the disk. It keeps to the clock: a frame that was not drawn in time repeats.

    Orders go out only with a picture, and only so many pictures may wait. So an encoder that is slow or stuck never
    fills its pipe, which holds 4 kB on Windows, and never blocks Blender.
    """

    def __init__(self, recording: Recording, feed: Feed, size: tuple[int, int]) -> None:
        self.recording = recording
        self.size = size
        self._feed = feed
        self._path = Path(recording.path)
        self._fps = context.fps()
        self._backlog = max(min(SPOOL_BYTES // (size[0] * size[1] * 4), SPOOL_PICTURES), 2)
        self._shown: Frame | None = None
        self._was_stale = False
        self._is_spool_full = False
        self._pictures = 0
        self._frames = 0
        self._unordered = 0
        self._progress: tuple[float, float] | None = None  # The encoder's last sign of life, and when we saw it.

        _reserve(self._path)
        render = context.scene().render
        try:
            self._child = Child("encode_video.py", path=recording.path, size=size, fps=render.fps, base=render.fps_base)
        except OSError as error:
            self._remove_if_empty()
            detail = "diskFull" if error.errno in NO_ROOM else None
            raise Refusal("failed", f"The encoder could not start: {error.strerror}", detail) from None

    @property
    def has_exited(self) -> bool:
        return self._child.exit_code is not None

    @property
    def is_out_of_room(self) -> bool:
        return self._is_spool_full or _is_nearly_full(self._path.parent)

    @property
    def has_lost_file(self) -> bool:
        """Whether the file or its folder was removed. A drive that merely fails to answer may yet come back."""
        try:
            self._path.stat()
        except OSError as error:
            return isinstance(error, FileNotFoundError)
        return False

    def advance(self, frames: int) -> None:
        """Brings the video up to that many frames."""
        due = frames - self._frames
        if due <= 0 or self.has_exited:
            return
        before = self._shown
        is_stale = self._was_stale = before is None or before.version != self._feed.version()
        # A still picture is sent again now and then, or a crash would lose all the time that it stood.
        is_wanted = is_stale or self._unordered + due > ORDER_S * self._fps
        is_backed_up = os.path.lexists(self._picture_path(self._pictures - self._backlog))
        frame = self._spool(due, is_stale=is_stale) if is_wanted and not is_backed_up else None
        if frame is None:
            self._repeat(due, missed=is_stale)
            return

        if before:
            self._repeat(due - 1, missed=is_stale)
            self._order()
        else:
            self.recording.repeated_frames += due - 1  # The first picture also stands for the time before it.
        self._shown, self._pictures = frame, self._pictures + 1
        self._repeat(frames - self._frames, missed=is_stale and frame is before)
        self._order()

    def end(self, frames: int) -> None:
        if self._shown:
            # A scene that changed up to the last draw is taken to have gone on changing during it.
            is_stale = self._was_stale or self._shown.version != self._feed.version()
            self._repeat(max(frames - self._frames, 0), missed=is_stale)
            self._order()
        self._child.end_input()

    def wait(self, seconds: float) -> None:
        self._child.wait(seconds)

    def is_hung(self) -> bool:
        """For after the end. An encoder may take as long as it needs, while it touches its spool at every frame."""
        touched_at = 0.0
        with suppress(OSError):
            touched_at = self._child.spool.stat().st_mtime
        if self._progress is None or self._progress[0] != touched_at:
            self._progress = touched_at, clocks.now()
        return clocks.now() - self._progress[1] > limits.HUNG_ENCODER_SECONDS

    def close(self, expected_s: float) -> None:
        """Ends the encoder, and settles the recording by what it left."""
        self._child.close(0)
        self.recording.settle(expected_s, self._likely_failure())
        self._remove_if_empty()

    def _likely_failure(self) -> str:
        if not os.access(self._path, os.W_OK):
            return "folderUnwritable"
        return "diskFull" if self.is_out_of_room else "encoderFailed"

    def _remove_if_empty(self) -> None:
        with suppress(OSError):
            if self._path.stat().st_size == 0:
                self._path.unlink()

    def _picture_path(self, number: int) -> Path:
        return self._child.spool / f"{number}.tif"

    def _spool(self, due: int, *, is_stale: bool) -> Frame | None:
        """Writes the next picture: the last one again without a camera or a 3D view, and none on a full disk."""
        frame, newest = self._shown, self._feed.newest
        if is_stale and frame and newest and newest is not frame and newest.picture.size == self.size and due == 1:
            frame = newest  # What the viewfinder drew since the last frame is new enough.
        elif is_stale:
            with suppress(Refusal):
                frame = self._feed.frame(self.size)
        try:
            if frame:
                frame.picture.write_tiff(self._picture_path(self._pictures + 1))
        except OSError as error:
            # Pictures that still wait will make room as the encoder reads them.
            self._is_spool_full = error.errno in NO_ROOM and not os.path.lexists(self._picture_path(self._pictures - 1))
            return None
        self._is_spool_full = False
        return frame

    def _repeat(self, count: int, *, missed: bool) -> None:
        self._frames += count
        self._unordered += count
        self.recording.repeated_frames += count * missed

    def _order(self) -> None:
        if self._unordered:
            self._child.order(self._pictures, self._unordered)
            self._unordered = 0
