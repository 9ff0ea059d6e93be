from __future__ import annotations

from collections.abc import Callable
from typing import Any

import bpy

from ..core.clocks import Moment
from ..preview.capture import Capture
from ..preview.feed import Feed
from ..scene import context
from ..scene.shot import View, read_shot, view_of
from .stage import Stage


class Feeds:
    """The pictures of the control target, of another camera, and of a take's keyed camera."""

    def __init__(self, stage: Stage) -> None:
        self.capture = Capture()
        self.target = Feed(self.capture, lambda: (stage.scene_version, stage.shot_version), self._through_target)
        self._stage = stage

    def of_camera(self, camera_id: str) -> Feed:
        if camera_id == self._stage.target_id:
            return self.target
        return self._as_evaluated(camera_id, lambda: self._stage.cameras.get(camera_id))

    def of_keyed_camera(self, name: str) -> Feed:
        return self._as_evaluated(name, lambda: bpy.data.objects[name])

    def _through_target(self) -> tuple[View, Moment | None]:
        return view_of(self._stage.camera(), self._stage.target.shot, context.depsgraph()), self._stage.posed_at

    def _as_evaluated(self, label: str, find: Callable[[], Any]) -> Feed:
        def look() -> tuple[View, None]:
            camera, depsgraph = find(), context.depsgraph()
            return view_of(camera, read_shot(camera, depsgraph), depsgraph), None

        return Feed(self.capture, lambda: (self._stage.scene_version, label), look)
