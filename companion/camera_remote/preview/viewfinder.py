from __future__ import annotations

import itertools
import struct
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any

from ..core import clocks
from ..core.pacing import DrawScale, PictureWindow, picture_size
from ..scene import context
from ..scene.shot import View
from .child import Child
from .feed import Feed, Frame

REMEMBERED_VIEWS = 128
RESTART_AFTER_S = 2.0
HUNG_AFTER_S = 30.0
SHARPEN_AFTER_S = 0.3
SMALLEST_DRAW = 320


@dataclass
class Watcher:
    send: Callable[[bytes], None]
    clock: clocks.PhoneClock
    max_width: float
    window: PictureWindow = field(default_factory=PictureWindow)
    version: Any = None  # Of the last picture that it got.
    shrunk_at: float | None = None  # When that picture was sent, if it was smaller than the phone asked for.

    def wants_sharper(self, version: Any, now: float) -> bool:
        """A camera that has come to rest gets one picture at full size."""
        return self.version == version and self.shrunk_at is not None and now - self.shrunk_at > SHARPEN_AFTER_S


class Viewfinder:
    """Sends each watching phone the newest picture as soon as it has room for one."""

    def __init__(self) -> None:
        self.watchers: dict[str, Watcher] = {}
        self.views: dict[int, View] = {}  # What recent pictures showed, for taps on them.
        self.ordered_at = 0.0
        self._sequences = itertools.count(1)
        self._jobs: dict[int, tuple[Frame, list[Watcher]]] = {}
        self._encoder: Child | None = None
        self._draws = DrawScale()

    @property
    def is_encoding(self) -> bool:
        return bool(self._jobs)

    def shoot(self, feed: Feed, long_side: int, recording_size: tuple[int, int] | None) -> None:
        """Draws if somebody needs a picture. A video of the same camera sets the size, to share the draw."""
        version, now = feed.version(), clocks.now()
        with_room = [each for each in self.watchers.values() if each.window.is_open]
        ready = [each for each in with_room if each.version != version or each.wants_sharper(version, now)]
        if self._jobs or not ready:
            return
        aspect = context.aspect()
        by_size: dict[tuple[int, int], list[Watcher]] = {}
        for watcher in ready:
            full = wanted = min(watcher.max_width / min(aspect, 1), long_side)
            if watcher.version != version:
                drawable = full if recording_size else max(full * self._draws.scale, SMALLEST_DRAW)
                wanted = min(full * watcher.window.scale, drawable)
            watcher.shrunk_at = now if wanted < full else None
            by_size.setdefault(picture_size(aspect, wanted), []).append(watcher)

        self._encoder = self._encoder or Child("encode_jpeg.py")
        before, started_at = feed.newest, clocks.now()
        frame = feed.frame(recording_size or max(by_size))
        if not recording_size and before and before.version != frame.version:
            self._draws.drew(clocks.now() - started_at)
        for size, watchers in by_size.items():
            sequence = next(self._sequences)
            frame.picture.thinned_towards(size[0]).write_tiff(self._encoder.spool / f"{sequence}.tif")
            self._encoder.order(sequence, *size)
            self._jobs[sequence] = frame, watchers
        self.ordered_at = clocks.now()

    def deliver(self) -> None:
        if self._encoder is None or not self._jobs:
            return
        for sequence, (frame, watchers) in list(self._jobs.items()):
            path = self._encoder.spool / f"{sequence}.jpg"
            if not path.exists():
                break
            jpeg = path.read_bytes()
            path.unlink()
            del self._jobs[sequence]
            self.views[sequence] = frame.view
            self.views.pop(sequence - REMEMBERED_VIEWS, None)
            for watcher in watchers:
                t = frame.posed_at.t if frame.posed_at and frame.posed_at.clock is watcher.clock else 0.0
                watcher.send(struct.pack("<Id", sequence, t) + jpeg)
                watcher.window.sent(sequence, clocks.now())
                watcher.version = frame.version
                watcher.shrunk_at = watcher.shrunk_at and clocks.now()
        patience = HUNG_AFTER_S if self._encoder.exit_code is None else RESTART_AFTER_S
        if clocks.now() - self.ordered_at > patience and self._jobs:
            self.close()  # The next picture starts a new encoder.

    def close(self) -> None:
        self._jobs.clear()
        if self._encoder:
            self._encoder.close(0)
            self._encoder = None
