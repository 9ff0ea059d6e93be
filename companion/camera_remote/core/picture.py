from __future__ import annotations

import struct
from pathlib import Path
from typing import Any, NamedTuple

_SHORT, _LONG = 3, 4
_PIXELS_AT = 256


class Picture(NamedTuple):
    size: tuple[int, int]
    rows: Any  # RGBA bytes as a contiguous array, top row first.

    def thinned_towards(self, width: int) -> Picture:
        """Every second or third pixel, where that leaves enough. It is far cheaper than scaling in the encoder."""
        step = self.size[0] // width
        if step < 2:
            return self
        pixels = self.rows.view("uint32")[::step, ::step].copy()
        return Picture((pixels.shape[1], pixels.shape[0]), pixels.view("uint8"))

    def write_tiff(self, path: Path) -> None:
        """Uncompressed TIFF is the format that costs least to write here and to read in a child Blender."""
        width, height = self.size
        tags = [
            (256, _LONG, 1, width),
            (257, _LONG, 1, height),
            (258, _SHORT, 4, _PIXELS_AT - 8),  # Where the bits per channel are
            (259, _SHORT, 1, 1),  # No compression
            (262, _SHORT, 1, 2),  # RGB
            (273, _LONG, 1, _PIXELS_AT),
            (277, _SHORT, 1, 4),  # Channels
            (278, _LONG, 1, height),  # All rows in one strip
            (279, _LONG, 1, width * height * 4),
            (338, _SHORT, 1, 2),  # The fourth channel is straight alpha
        ]
        header = struct.pack("<2sHIH", b"II", 42, 8, len(tags)) + b"".join(struct.pack("<HHII", *tag) for tag in tags)
        with path.open("wb") as file:
            file.write(header.ljust(_PIXELS_AT - 8, b"\0") + struct.pack("<4H", 8, 8, 8, 8))
            file.write(self.rows)
