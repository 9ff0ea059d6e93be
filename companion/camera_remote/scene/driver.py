from __future__ import annotations

from math import isclose
from typing import Any

from ..core.pose import Pose
from . import context, lens_override, overrides
from .shot import DATA_PATHS, Shot, focus_point, read_shot, stored_optic, write_optics, write_pose


class Driver:
    """The control target. `shot` is the truth and pictures are drawn from it; the camera object follows at `write`."""

    def __init__(self, camera_id: str, camera: Any) -> None:
        self.camera_id = camera_id
        self.shot = self._seen = read_shot(camera, context.depsgraph())
        self._was_plain: bool | None = None  # When the phone began to move it.
        self._driven: set[str] = set()
        self._unwritten: set[str] = set()
        self._lost: set[str] = set()  # Until they are written again, the rig's own values are no edit at the desk.

    @property
    def is_ahead(self) -> bool:
        return bool(self._unwritten)

    @property
    def holds_optics(self) -> bool:
        return bool(self._driven - self._lost - {"pose"})

    @property
    def blurs(self) -> bool:
        """Setting aperture or focus turns depth of field on."""
        return bool(self._driven & {"fStop", "focusDistanceM"})

    def move(self, pose: Pose) -> None:
        self.shot = self.shot._replace(pose=pose)
        self._mark("pose")

    def adjust(self, channel: str, value: float) -> None:
        self.shot = self.shot._replace(optics={**self.shot.optics, channel: value})
        self._mark(channel)

    def write_again(self) -> None:
        """For when the camera has lost what it was given: to a save's clean-up, or to an undo."""
        self._unwritten |= self._driven
        self._lost = set(self._driven)

    def forget(self, *, pose: bool, optics: bool) -> None:
        self._driven = {name for name in self._driven if not (pose if name == "pose" else optics)}
        self._unwritten &= self._driven
        self._lost &= self._driven
        if pose:
            self._was_plain = None

    def write(self, camera: Any) -> list[str]:
        """Returns the optics that changed as a result, such as the distance to a focus object."""
        written, self._unwritten, self._lost = self._unwritten, set(), set()
        if "pose" in written:
            if self._was_plain is None:
                self._was_plain = not overrides.is_rigged(camera)
            write_pose(camera, self.shot.pose, was_plain=self._was_plain)
        self._write_optics(camera, written)
        # A new override makes Blender evaluate the camera's keys again, over what was just written.
        written |= self._outranked(camera)
        self._write_optics(camera, self._unwritten)
        self._unwritten.clear()
        return self._adopt(read_shot(camera, context.depsgraph()), written)

    def observe(self, camera: Any) -> list[str]:
        """Takes on what the desk or animation did to the camera, and returns the channels that changed."""
        ours = self._lost | self._outranked(camera)
        if "pose" in self._driven and overrides.is_rigged(camera) and not overrides.is_overridden(camera):
            self._unwritten.add("pose")  # Rigged and not overridden: the phone's pose still rules.
            ours.add("pose")
        elif self._has_slipped_to_keys(camera):
            self._unwritten.add("pose")
        return self._adopt(read_shot(camera, context.depsgraph()), ours)

    def overrule_keys(self, camera: Any) -> None:
        """Puts the phone's optics back where the camera's own keys have just overwritten them."""
        self._write_optics(camera, {name for name in self._keyed(camera) - self._lost if self._differs(camera, name)})

    def aim(self, camera: Any) -> tuple[float, ...] | None:
        """The point in the scene that the camera's own focus object keeps sharp, until the phone pulls focus."""
        target = camera.data.dof.focus_object
        if not target or target.parent == camera or "focusDistanceM" in self._driven:
            return None
        return focus_point(camera.evaluated_get(context.depsgraph()))

    def _has_slipped_to_keys(self, camera: Any) -> bool:
        """A new frame gives a camera that was keyed meanwhile its keyed values, which the next key would record."""
        is_keyed = self._was_plain and overrides.is_overridden(camera) and not overrides.has_mount(camera)
        return bool(is_keyed and not context.pose_of(camera.matrix_basis).is_close(self.shot.pose))

    def _outranked(self, camera: Any) -> set[str]:
        """The phone's optics that the camera's own keys have just overwritten. They are due to be written again."""
        if keyed := self._keyed(camera):
            context.depsgraph()
            self._unwritten |= {name for name in keyed if self._differs(camera, name)}
        return keyed

    def _keyed(self, camera: Any) -> set[str]:
        if not lens_override.is_animated(camera.data):
            return set()
        return {name for name in self._driven - {"pose"} if lens_override.is_keyed(camera.data, DATA_PATHS[name])}

    def _differs(self, camera: Any, channel: str) -> bool:
        return not isclose(stored_optic(camera, channel), self.shot.optics[channel], rel_tol=1e-6)

    def _write_optics(self, camera: Any, channels: set[str]) -> None:
        if optics := {name: value for name, value in self.shot.optics.items() if name in channels}:
            write_optics(camera, optics, blur=self.blurs)

    def _mark(self, channel: str) -> None:
        self._driven.add(channel)
        self._unwritten.add(channel)

    def _adopt(self, seen: Shot, ours: set[str]) -> list[str]:
        before, self._seen = self._seen, seen
        optics = {name: value for name, value in seen.optics.items() if value != before.optics[name]}
        optics = {name: value for name, value in optics.items() if name not in ours}
        has_moved = "pose" not in ours and not seen.pose.is_close(before.pose)
        self.shot = Shot(seen.pose if has_moved else self.shot.pose, {**self.shot.optics, **optics})
        changed = [*optics, *["pose"] * has_moved]
        self._unwritten.difference_update(changed)
        return changed
