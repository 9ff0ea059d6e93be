from __future__ import annotations

from contextlib import suppress
from pathlib import Path
from typing import Any

import bpy

from ..core.errors import Refusal
from ..core.journal import MotionLog
from ..core.motion import Motion
from ..core.take_book import TakeBook
from ..core.takes import Take
from ..core.unsaved_scenes import UnsavedScenes
from ..scene import context, keying, take_origins
from .stage import Stage


def scene_identity() -> tuple[str, str]:
    return bpy.data.filepath and str(Path(bpy.data.filepath).resolve()), context.scene().name


def _time_of_file() -> float | None:
    with suppress(OSError):
        return Path(bpy.data.filepath).stat().st_mtime if bpy.data.filepath else None
    return None


class Library:
    """The open scene's takes, and their keyed cameras."""

    def __init__(self, stage: Stage, data_folder: Path) -> None:
        self.book = TakeBook(data_folder, *scene_identity())
        self._stage = stage
        self._file_time: float | None = None
        self._gather()

    def open_scene(self) -> None:
        self.book = TakeBook(self.book.folder, *scene_identity())
        self._gather()

    def follow_renames(self) -> None:
        if scene_identity() != self.book.identity:
            self.book.move_to(*scene_identity())
            if self.book.takes:
                self._unsaved_scenes.add(self.book.identity[1])

    def before_save(self) -> None:
        self._file_time = _time_of_file()

    def after_save(self) -> None:
        """A scene that is deleted from now on is deleted on purpose. Saving a copy leaves the file as it was."""
        if _time_of_file() != self._file_time:
            self._unsaved_scenes.discard(self._unsaved_scenes.names())

    def note_start(self, take: Take) -> None:
        """Leaves the trails by which a take is found after a crash: from the file, and from an auto-save of it."""
        self._unsaved_scenes.add(self.book.identity[1])
        take_origins.note(context.scene(), take.id, self.book.identity)

    def keyed_camera(self, take_id: str) -> Any:
        self.book.take(take_id)
        self._stage.scan()
        if take_id not in self._stage.cameras.keyed:
            raise Refusal("notFound", "That take's camera is not in the scene", "keyedCameraMissing")
        return context.scene().objects[self._stage.cameras.keyed[take_id]]

    def used_take_id(self) -> str | None:
        camera = context.scene().camera
        return camera.get(keying.TAKE_MARK) if camera else None

    def key(self, take: Take, motion: Motion, scene: Any) -> None:
        keys = motion.resample(take.motion_seconds, take.fps, take.frame_at_rec)
        take.gaps = keys.gaps
        keying.build_camera(scene, take, keys)
        take_origins.note(scene, take.id, self.book.identity)

    def rebuild(self, take_id: str) -> None:
        take = self.book.take(take_id)
        if take.phase in ("recording", "keying"):
            raise Refusal("busy", "That take is not finished", "recording" if take.phase == "recording" else "saving")
        self._stage.scan()
        if take_id in self._stage.cameras.keyed:
            return
        motion = MotionLog(self.book.folder, take_id).load().motion
        if not motion.is_seeded():
            raise Refusal("notFound", "The journal has no samples of that take")
        self.key(take, motion, context.scene())
        self.book.save(take)
        self._stage.scan()
        self._stage.push_undo("Rebuild Take")

    def use(self, take_id: str) -> int:
        """Returns how many of the take's frames lie below 0, where Blender's frame range cannot reach."""
        camera = self.keyed_camera(take_id)
        # The step before holds what the phone changed, so that one undo takes back this and nothing else.
        self._stage.push_undo("Camera Remote")
        keying.make_render_camera(camera)
        self._stage.push_undo("Use This Take")
        return max(-keying.frame_range(camera)[0], 0)

    @property
    def _unsaved_scenes(self) -> UnsavedScenes:
        return UnsavedScenes(self.book.folder, self.book.identity[0])

    def _gather(self) -> None:
        """Brings along the takes that this scene had under another name, or in a file of another name."""
        missing = {
            key: origin for key, origin in take_origins.load(context.scene()).items() if key not in self.book.takes
        }
        for origin in set(missing.values()):
            self.book.adopt(origin, lambda take: take.id in missing)
        self._gather_homeless()

    def _gather_homeless(self) -> None:
        """Takes of a scene that never reached the file under its name go to the first scene that is opened."""
        lost_scenes = self._unsaved_scenes.names().difference(bpy.data.scenes.keys())
        housed = {take_id for scene in bpy.data.scenes for take_id in take_origins.load(scene)}.union(self.book.takes)
        for name in sorted(lost_scenes):
            self.book.adopt((self.book.identity[0], name), lambda take: take.id not in housed)
        self._unsaved_scenes.discard(lost_scenes)
