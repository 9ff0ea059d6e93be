from __future__ import annotations

import json
from contextlib import suppress
from pathlib import Path

from .checks import integer
from .errors import log
from .journal import DAMAGE

VERSION = 1
FOLDER_NAME = "Camera Remote"

_preview_size = integer(64, 3840)


class Settings:
    """The user's choices. They have a file of their own, so they last whether or not Blender saves its preferences."""

    def __init__(self, data_folder: Path) -> None:
        self.data_folder = data_folder
        self.folder = ""
        self.preview_size = 1280
        self._path = data_folder / "settings.json"
        with suppress(OSError, *DAMAGE):
            stored = json.loads(self._path.read_bytes())
            if stored["v"] == VERSION:
                with suppress(*DAMAGE):
                    self.preview_size = _preview_size("previewSize", stored["previewSize"])
                if Path(stored["folder"]).is_absolute() and "\0" not in stored["folder"]:
                    self.folder = stored["folder"]

    def update(self, *, folder: str | None = None, preview_size: int | None = None) -> None:
        self.folder = self.folder if folder is None else folder
        self.preview_size = preview_size or self.preview_size
        draft = self._path.with_suffix(".new")  # A full disk must not cost the settings that were there.
        try:
            self.data_folder.mkdir(parents=True, exist_ok=True)
            draft.write_text(json.dumps({"v": VERSION, "folder": self.folder, "previewSize": self.preview_size}))
            draft.replace(self._path)
        except OSError as error:
            log.warning("Camera Remote could not save its settings: %s", error)

    def video_folder(self, blend_path: str) -> Path:
        if self.folder:
            return Path(self.folder)
        return (Path(blend_path).parent if blend_path else Path.home()) / FOLDER_NAME
