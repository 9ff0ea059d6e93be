from __future__ import annotations

from collections.abc import Iterable
from pathlib import Path

from .journal import Journal


class UnsavedScenes:
    """The scenes of one .blend that got takes since it was last saved. A crash can leave the file without them."""

    def __init__(self, folder: Path, blend_path: str) -> None:
        self._journal = Journal(folder / "unsaved", blend_path)

    def names(self) -> set[str]:
        newest = {entry["scene"]: entry.get("unsaved") for entry in self._journal.read() if _names_a_scene(entry)}
        return {name for name, is_unsaved in newest.items() if is_unsaved}

    def add(self, name: str) -> None:
        if name not in self.names():
            self._journal.append([{"scene": name, "unsaved": True}])

    def discard(self, names: Iterable[str]) -> None:
        if entries := [{"scene": name, "unsaved": False} for name in names]:
            self._journal.append(entries)


def _names_a_scene(entry: dict[str, object]) -> bool:
    return isinstance(entry.get("scene"), str)
