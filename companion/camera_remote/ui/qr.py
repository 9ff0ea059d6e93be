from __future__ import annotations

import bpy.utils.previews
import numpy as np
import segno

SIZE = 256
QUIET_MODULES = 3


class QrIcon:
    """The pairing text as an icon, made in memory so that the code reaches no file."""

    def __init__(self, text: str) -> None:
        modules = np.array(segno.make_qr(text, error="l").matrix)
        scale = SIZE // (len(modules) + 2 * QUIET_MODULES)
        dark = np.kron(modules, np.ones((scale, scale)))
        margin = SIZE - len(dark)
        pixels = np.ones((SIZE, SIZE, 4), dtype=np.float32)
        pixels[..., :3] -= np.pad(dark, (margin // 2, margin - margin // 2))[::-1, :, None]

        self._previews = bpy.utils.previews.new()
        preview = self._previews.new("qr")
        preview.image_size = (SIZE, SIZE)
        preview.image_pixels_float.foreach_set(pixels.ravel())
        self.id = int(preview.icon_id)

    def remove(self) -> None:
        bpy.utils.previews.remove(self._previews)
