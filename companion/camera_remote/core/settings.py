from __future__ import annotations

import json
from contextlib import suppress
from pathlib import Path

from .errors import log

FOLDER_NAME = "Camera Remote"


class Settings:
    """The user's choices. They have a file of their own, so they last whether or not Blender saves its preferences."""

    def __init__(self, data_folder: Path) -> None:
        self.data_folder = data_folder
        self.folder = ""
        self.preview_size = 1280
        self._path = data_folder / "settings.json"
        with suppress(OSError, ValueError, KeyError, TypeError, OverflowError):
            stored = json.loads(self._path.read_text(encoding="utf-8"))
            self.preview_size = min(max(int(stored["previewSize"]), 64), 3840)
            self.folder = stored["folder"] if isinstance(stored["folder"], str) else ""

    def update(self, *, folder: str | None = None, preview_size: int | None = None) -> None:
        self.folder = self.folder if folder is None else folder
        self.preview_size = preview_size or self.preview_size
        try:
            self.data_folder.mkdir(parents=True, exist_ok=True)
            self._path.write_text(json.dumps({"folder": self.folder, "previewSize": self.preview_size}), "utf-8")
        except OSError as error:
            log.warning("Camera Remote could not save its settings: %s", error)

    def video_folder(self, blend_path: str) -> Path:
        if self.folder:
            return Path(self.folder)
        return (Path(blend_path).parent if blend_path else Path.home()) / FOLDER_NAME
