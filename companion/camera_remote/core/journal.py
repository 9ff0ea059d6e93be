"""Append-only files of JSON lines that outlive a crash. docs/journal.md describes them."""

from __future__ import annotations

import hashlib
import json
import os
from collections.abc import Iterable, Iterator
from contextlib import suppress
from pathlib import Path
from typing import Any

from .errors import log
from .motion import Motion

VERSION = 1


class Journal:
    def __init__(self, folder: Path, *identity: str) -> None:
        # A digest, so that no name or id from outside chooses a path.
        self.path = folder / f"{hashlib.sha256(json.dumps(identity).encode()).hexdigest()[:24]}.jsonl"

    def append(self, entries: Iterable[dict[str, Any]]) -> None:
        """A disk that refuses is logged and no more: the take goes on in memory."""
        lines = "".join(json.dumps({"v": VERSION, **entry}, separators=(",", ":")) + "\n" for entry in entries)
        try:
            self.path.parent.mkdir(parents=True, exist_ok=True)
            with self.path.open("ab+") as file:
                file.seek(max(file.seek(0, os.SEEK_END) - 1, 0))
                is_torn = file.read(1) not in (b"", b"\n")
                file.write(b"\n" * is_torn + lines.encode())
        except OSError as error:
            log.warning("Camera Remote could not write its journal: %s", error)

    def read(self) -> Iterator[dict[str, Any]]:
        """Skips torn lines, and those of another version."""
        with suppress(OSError), self.path.open("rb") as file:
            for line in file:
                with suppress(ValueError):
                    entry = json.loads(line)
                    if isinstance(entry, dict) and entry.get("v") == VERSION:
                        yield entry


class MotionLog:
    """A take's samples: in memory for keying, and on disk from each flush."""

    def __init__(self, folder: Path, take_id: str) -> None:
        self.motion = Motion()
        self.seconds = 0.0
        self._journal = Journal(folder / "motion", take_id)
        self._unflushed: dict[str, list[tuple[float, ...]]] = {}

    def add(self, track: str, *row: float) -> None:
        self.motion.add(track, row)
        self._unflushed.setdefault(track, []).append(row)

    def flush(self, seconds: float) -> None:
        self._journal.append([{"seconds": seconds, "tracks": self._unflushed}])
        self._unflushed = {}

    def load(self) -> MotionLog:
        for entry in self._journal.read():
            with suppress(KeyError, TypeError, ValueError, AttributeError):
                self.seconds = float(entry["seconds"])
                for track, rows in entry["tracks"].items():
                    for row in rows:
                        self.motion.add(track, row)
        return self
