"""Append-only files of JSON lines that outlive a crash. docs/journal.md describes them."""

from __future__ import annotations

import hashlib
import json
import math
import os
from collections.abc import Iterable, Iterator
from contextlib import suppress
from pathlib import Path
from typing import Any

from . import limits
from .checks import number
from .errors import Refusal, log
from .motion import Motion
from .names import composed

VERSION = 1

# What reading a damaged entry can raise.
DAMAGE = (KeyError, TypeError, ValueError, AttributeError, OverflowError, RecursionError, Refusal)

_seconds = number(0, limits.TAKE_SECONDS)


class Journal:
    def __init__(self, folder: Path, *identity: str) -> None:
        # A digest, so that no name or id from outside chooses a path. macOS spells one path in both Unicode forms.
        digest = hashlib.sha256(json.dumps([composed(part) for part in identity]).encode()).hexdigest()
        self.path = folder / f"{digest[:24]}.jsonl"
        self._unwritten = bytearray()

    @property
    def is_behind(self) -> bool:
        return bool(self._unwritten)

    def append(self, entries: Iterable[dict[str, Any]]) -> None:
        """What the disk refuses goes out with the next entries. Meanwhile the take goes on in memory."""
        was_behind = self.is_behind
        for entry in entries:
            self._unwritten += json.dumps({"v": VERSION, **entry}, separators=(",", ":")).encode() + b"\n"
        try:
            self.path.parent.mkdir(parents=True, exist_ok=True)
            with self.path.open("ab+", buffering=0) as file:
                file.seek(max(file.seek(0, os.SEEK_END) - 1, 0))
                if file.read(1) not in (b"", b"\n"):
                    file.write(b"\n")
                written = file.write(self._unwritten)
            del self._unwritten[: self._unwritten.rfind(b"\n", 0, written) + 1]
        except OSError as error:
            if not was_behind:
                log.warning("Camera Remote could not write its journal: %s", error)

    def read(self) -> Iterator[dict[str, Any]]:
        """Skips torn lines, and those of another version."""
        with suppress(OSError), self.path.open("rb") as file:
            for line in file:
                with suppress(*DAMAGE):
                    entry = json.loads(line)
                    if entry["v"] == VERSION:
                        yield entry


class MotionLog:
    """A take's samples: in memory for keying, and on disk from each flush."""

    def __init__(self, folder: Path, take_id: str) -> None:
        self.motion = Motion()
        self.seconds = 0.0
        self.samples = 0
        self._journal = Journal(folder / "motion", take_id)
        self._unflushed: dict[str, list[tuple[float, ...]]] = {}

    @property
    def is_behind(self) -> bool:
        return self._journal.is_behind

    def exists(self) -> bool:
        return os.path.lexists(self._journal.path)

    def add(self, track: str, *row: float) -> None:
        self.motion.add(track, row)
        self.samples += 1
        self._unflushed.setdefault(track, []).append(row)

    def flush(self, seconds: float) -> None:
        self._journal.append([{"seconds": seconds, "tracks": self._unflushed}])
        self._unflushed = {}

    def load(self) -> MotionLog:
        for entry in self._journal.read():
            with suppress(*DAMAGE):
                self.seconds = _seconds("seconds", entry["seconds"])
                for track, rows in entry["tracks"].items():
                    for row in rows:
                        if all(map(math.isfinite, row)) and (track != "pose" or any(row[-4:])):
                            self.motion.add(track, row)
        return self
