from __future__ import annotations

import struct
from pathlib import Path
from typing import BinaryIO


def _seek_box(file: BinaryIO, wanted: bytes) -> int:
    """Moves into the next box of that type, and returns where the box ends."""
    while True:
        start = file.tell()
        size, kind = struct.unpack(">I4s", file.read(8))
        if size == 1:
            (size,) = struct.unpack(">Q", file.read(8))
        if size < 8:
            raise ValueError("The box was never closed")
        if kind == wanted:
            return int(start + size)
        file.seek(start + size)


def playable_seconds(path: Path) -> float | None:
    """An MP4's length, or None when it lacks the whole index that an encoder writes last."""
    try:
        with path.open("rb") as file:
            if _seek_box(file, b"moov") > path.stat().st_size:
                return None
            _seek_box(file, b"mvhd")
            layout = struct.Struct(">19xIQ" if file.read(1) == b"\x01" else ">11xII")
            units_per_second, length = layout.unpack(file.read(layout.size))
            return float(length / units_per_second) or None
    except (OSError, ValueError, ZeroDivisionError, struct.error):
        return None
