from __future__ import annotations

from pathlib import Path
from typing import Any

import bpy

from ..core.errors import Refusal
from ..core.journal import MotionLog
from ..core.motion import Motion
from ..core.take_book import TakeBook
from ..core.takes import Take
from ..scene import context, keying, take_origins
from .stage import Stage


def scene_identity() -> tuple[str, str]:
    return bpy.data.filepath and str(Path(bpy.data.filepath).resolve()), context.scene().name


class Library:
    """The open scene's takes, and their keyed cameras."""

    def __init__(self, stage: Stage, data_folder: Path) -> None:
        self.book = TakeBook(data_folder, *scene_identity())
        self._stage = stage
        self._gather()

    def open_scene(self) -> None:
        self.book = TakeBook(self.book.folder, *scene_identity())
        self._gather()

    def follow_renames(self) -> None:
        if scene_identity() != self.book.identity:
            self.book.move_to(*scene_identity())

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

    def _gather(self) -> None:
        """Brings along the takes that this scene had under another name, or in a file of another name."""
        missing = {
            key: origin for key, origin in take_origins.load(context.scene()).items() if key not in self.book.takes
        }
        for origin in set(missing.values()):
            earlier = TakeBook(self.book.folder, *origin)
            for take in earlier.takes.values():
                if take.id in missing:
                    self.book.save(take, *earlier.recordings_of(take))
