from __future__ import annotations

from collections import deque
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any

from ..core import clocks, limits
from ..core.clocks import Moment
from ..core.errors import Refusal
from ..core.pose import Pose
from ..scene import compat, context, overrides
from ..scene.cameras import Cameras
from ..scene.driver import Driver
from ..scene.rays import Subject
from ..scene.shot import Shot, read_shot
from .focus_point import FocusPoint

Sample = tuple[str, Moment, int, tuple[float, ...]]  # Track, moment, stretch, values.
RECENT_SAMPLES = 256


class Stage:
    """The scene as the phones hold it: the control target, what happens to it, and the epoch.

    Every change to the target passes through here and goes out as a sample, whether a phone, the robot, animation or
    the desk made it.
    """

    def __init__(self) -> None:
        self.cameras = Cameras()
        self.driver: Driver | None = None
        self.record_ids: set[str] = set()
        self.focus = FocusPoint()
        self.epoch = 0
        self.stretch = 0
        self.scene_version = 0
        self.shot_version = 0
        self.changed_at = 0.0
        self.posed_at: Moment | None = None
        self.frame = 0
        self.was_edited = False  # At the desk, since the cameras were last scanned.
        self.needs_redraw = False
        self.recent: deque[Sample] = deque(maxlen=RECENT_SAMPLES)
        self.listeners: list[Callable[[Sample], None]] = []
        self._camera_count = 0
        self._was_overridden = False
        self._is_step_ours = False  # Whether the last undo step is known to have the rig as the user made it.
        self._is_lift_due = False
        self._is_unseen = False
        self._is_writing = False

    @property
    def target_id(self) -> str | None:
        return self.driver.camera_id if self.driver else None

    @property
    def target(self) -> Driver:
        if self.driver is None:
            raise Refusal("noTarget", "The scene has no camera", "noCamera")
        return self.driver

    @property
    def is_last_step_driven(self) -> bool:
        """Older Blenders auto-save the last undo step, which may have caught the camera overridden."""
        camera = self.cameras.find(self.target_id)
        is_lent = self._was_overridden or (camera and overrides.is_lent(camera))
        return bool(compat.AUTO_SAVES_UNDO_STEP and is_lent and not self._is_step_ours)

    def camera(self) -> Any:
        return self.cameras.get(self.target.camera_id)

    def shots(self) -> Iterator[tuple[str, Any, Shot]]:
        """Each camera's id, object and shot."""
        depsgraph = context.depsgraph()
        for camera_id, camera in self.cameras.find_all().items():
            yield camera_id, camera, self.target.shot if camera_id == self.target_id else read_shot(camera, depsgraph)

    def open_scene(self) -> None:
        self.cameras, self.driver, self.focus = Cameras(), None, FocusPoint()
        self.frame = context.scene().frame_current
        self.scene_version += 1
        self.scan()
        self.raise_epoch()

    def scan(self) -> None:
        self.was_edited = False
        self.cameras.scan()
        ids = self.cameras.ids()
        self.record_ids.intersection_update(ids)
        has_more, self._camera_count = len(ids) > self._camera_count, len(ids)
        if has_more and self.target_id in ids:
            self.hand_back(pose=False, optics=False)  # A duplicate of the target has a copy of its override.
        if self.target_id not in ids and (ids or self.driver):
            self.set_target(self.cameras.default_id())
            if self.target_id and not self.record_ids:
                self.record_ids.add(self.target_id)

    def set_target(self, camera_id: str | None) -> None:
        self.hand_back(pose=True, optics=True)
        self.driver = Driver(camera_id, self.cameras.get(camera_id)) if camera_id else None
        self.focus.is_following = False
        self._follow_aim(Moment.ours(clocks.now()))
        self.raise_epoch()

    def raise_epoch(self) -> None:
        self.epoch += 1
        self.cut()
        self.posed_at = None
        self._touch()

    def cut(self) -> None:
        """What comes next does not blend with what came before."""
        self.stretch += 1
        self.recent.clear()

    def move(self, samples: list[tuple[Pose, Moment]]) -> None:
        for pose, moment in samples:
            self._emit("pose", moment, pose.row())
        pose, self.posed_at = samples[-1]
        self.target.move(pose)
        self._refocus()
        self._touch()

    def adjust(self, channel: str, value: float, moment: Moment) -> None:
        self.target.adjust(channel, value)
        self._emit(channel, moment, (value,))
        if self.focus.aim and channel == "focusDistanceM":
            self._follow_aim(moment)
        self._touch(shows=channel == "lensMm")

    def subject_distance(self) -> float | None:
        return self.focus.distance_from(self.driver.shot.pose) if self.driver else None

    def set_subject(self, subject: Subject | None, moment: Moment, *, follow: bool) -> None:
        if self.focus.is_following and self.driver:
            self._emit("focusDistanceM", moment, (self.driver.shot.optics["focusDistanceM"],))
        self.focus.choose(subject, follow=follow)
        self._refocus()
        self._follow_aim(moment)
        self._send(self._subject_sample(moment))

    def seeds(self, moment: Moment) -> list[Sample]:
        """Every track's value now."""
        shot = self.target.shot
        optics: list[Sample] = [(channel, moment, 0, (value,)) for channel, value in shot.optics.items()]
        return [("pose", moment, self.stretch, shot.pose.row()), *optics, self._subject_sample(moment)]

    def scene_changed(self, *, edited: bool) -> None:
        """For Blender's handlers, so it evaluates nothing. The camera's own keys never show over the phone's optics."""
        if self._is_writing:
            return
        self._is_unseen = True
        self.was_edited |= edited
        self._is_step_ours &= not edited
        may_write = self.driver and self.driver.holds_optics and not context.is_rendering()
        if may_write and (camera := self.cameras.find(self.target_id)):
            self.target.overrule_keys(camera)

    def catch_up(self, moment: Moment | None = None, *, is_ours: bool = False) -> None:
        """Takes on what the desk or animation changed. A move at the desk raises the epoch; animation never does."""
        if self._is_lift_due and not context.is_rendering():
            self.hand_back(pose=False, optics=False)
        if not self._is_unseen:
            return
        self._is_unseen = False
        self.scene_version += 1
        moment = moment or Moment.ours(clocks.now())
        before, self.frame = self.frame, context.scene().frame_current
        if camera := self.cameras.find(self.target_id):
            changed = self.target.observe(camera)
            is_animation = is_ours or (self.frame != before and overrides.is_rigged(camera))
            if "pose" in changed and not is_animation:
                self.raise_epoch()
            self._emit_channels(changed, moment)
            self._follow_aim(moment)
        if self.focus.subject:
            self._follow_subject(moment)
        self._touch(shows=False)

    def show_frame(self, frame: int, moment: Moment | None = None) -> None:
        if frame != context.scene().frame_current and not context.is_rendering():
            self.write()
            context.scene().frame_set(frame)
            self.needs_redraw = self._is_unseen = True
            self.catch_up(moment, is_ours=True)
            self.write()  # The camera's own keys may have overwritten the phone's optics.

    def write(self) -> None:
        """Brings the camera object up to the shot."""
        if not (self.driver and self.driver.is_ahead) or context.is_rendering():
            return
        context.depsgraph()  # An edit that waits there must not pass for ours.
        self.catch_up()
        if camera := self.cameras.find(self.target_id):
            with self._writing():
                self._emit_channels(self.driver.write(camera), Moment.ours(clocks.now()))

    def lift(self) -> None:
        """Leaves the rig as the user made it until the next write, for a save or an undo step."""
        self.write()
        with self._writing():
            is_lifted = overrides.restore_all()
            self._was_overridden |= is_lifted
            if is_lifted and self.driver:
                self.driver.write_again()
                context.depsgraph()

    def hand_back(self, *, pose: bool, optics: bool) -> None:
        self._is_lift_due = context.is_rendering()
        self.write()
        if self.driver:
            self.driver.forget(pose=pose, optics=optics)
        if not self._is_lift_due:
            self.lift()
            self.write()
            self._is_unseen = True
            self.catch_up(is_ours=True)

    def push_undo(self, message: str) -> None:
        if not context.is_rendering():
            self.lift()
        context.push_undo(message)
        self.write()

    def clear_last_step(self) -> None:
        """For after a lift."""
        if self.is_last_step_driven and context.can_add_step():
            with self._writing():
                context.push_undo("Camera Remote")
            self._is_step_ours = True

    def after_undo(self, *, keep_shot: bool) -> None:
        with self._writing():
            overrides.restore_all()
        self.cameras.scan()
        if self.driver and keep_shot:
            self.driver.write_again()
            if camera := self.cameras.find(self.target_id):
                with self._writing():
                    self.driver.write(camera)
        elif camera := self.cameras.find(self.target_id):
            self.driver = Driver(self.target.camera_id, camera)
        self.scene_changed(edited=True)
        self.raise_epoch()

    @contextmanager
    def _writing(self) -> Iterator[None]:
        self._is_writing = self.needs_redraw = True
        try:
            yield
        finally:
            self._is_writing = False

    def _follow_subject(self, moment: Moment) -> None:
        if not self.focus.locate():
            self.set_subject(None, moment, follow=False)
        elif self.focus.is_following:
            self._send(self._subject_sample(moment))
            self._refocus()

    def _follow_aim(self, moment: Moment) -> None:
        camera = self.cameras.find(self.target_id)
        before, self.focus.aim = self.focus.aim, camera and self.target.aim(camera)
        if before or self.focus.aim:
            self._send(self._subject_sample(moment))

    def _subject_sample(self, moment: Moment) -> Sample:
        return "subject", moment, *self.focus.stretch_and_point()

    def _refocus(self) -> None:
        # No sample: the keys work focus out from the subject's track, which is exact at every frame.
        if self.focus.is_following and (distance := self.subject_distance()) is not None:
            low, high = limits.RANGES["focusDistanceM"]
            self.target.adjust("focusDistanceM", context.tidy(min(max(distance, low), high)))

    def _emit_channels(self, channels: list[str], moment: Moment) -> None:
        shot = self.target.shot
        for channel in channels:
            self._emit(channel, moment, shot.pose.row() if channel == "pose" else (shot.optics[channel],))

    def _emit(self, track: str, moment: Moment, values: tuple[float, ...]) -> None:
        self._send((track, moment, self.stretch if track == "pose" else 0, values))

    def _send(self, sample: Sample) -> None:
        self.recent.append(sample)
        for listener in self.listeners:
            listener(sample)

    def _touch(self, *, shows: bool = True) -> None:
        self.shot_version += shows
        self.changed_at = clocks.now()
