"""One handler for each call of the protocol. `core.calls` has already checked the role and the params."""

# ruff: noqa: A002  (the protocol names a param `id`)

from __future__ import annotations

from collections.abc import Callable
from typing import Any

from ..core import clocks, limits
from ..core.clocks import Moment
from ..core.errors import Refusal
from ..core.pose import Pose, depth_of
from ..core.robot import RobotPose
from ..net.phone import Phone
from ..preview.viewfinder import Watcher
from ..preview.viewport import best_area
from ..scene import context, keying, rays, robot_poses
from ..scene.shot import Shot, view_of
from .state import describe_cameras, describe_take
from .studio import Studio

Result = dict[str, Any]

# Where the first camera of an empty scene stands: at eye level, looking along +Y at the origin.
FIRST_SHOT = Shot(Pose((0, -6, 1.6), (0.5**0.5, 0, 0, 0.5**0.5)), {"lensMm": 35, "fStop": 2.8, "focusDistanceM": 6})


class Commands:
    """The calls of one phone, at one moment of arrival."""

    def __init__(self, studio: Studio, phone: Phone, listened_at: float, pick_folder: Callable[[], None]) -> None:
        self._studio = studio
        self._stage = studio.stage
        self._recorder = studio.recorder
        self._phone = phone
        self._arrival = clocks.now()
        self._listened_at = listened_at
        self._pick_folder = pick_folder

    def ping(self, t: float | None = None) -> None:
        self._moment(t)

    def role_claim(self, role: str | None) -> None:
        self._studio.claim(self._phone.device_id, role)

    def camera_list(self) -> Result:
        return {"cameras": describe_cameras(self._stage)}

    def camera_add(self, id: str, name: str) -> None:
        self._stage.cameras.add(id, name, self._stage.driver.shot if self._stage.driver else FIRST_SHOT)
        self._edited("Add Camera")

    def camera_rename(self, id: str, name: str) -> None:
        self._refuse_if_in_take(id)
        self._stage.cameras.rename(id, name)
        self._edited("Rename Camera")

    def camera_delete(self, id: str) -> None:
        self._refuse_if_in_take(id)
        self._studio.movement.refuse_during_run()
        self._stage.cameras.delete(id)
        self._edited("Delete Camera")

    def camera_set_target(self, id: str) -> None:
        self._stage.cameras.get(id)
        self._recorder.refuse_during_take()
        self._studio.movement.refuse_during_run()
        if id != self._stage.target_id:
            self._stage.set_target(id)

    def camera_set_record(self, id: str, record: bool) -> None:
        self._stage.cameras.get(id)
        self._recorder.refuse_during_take()
        chosen = self._stage.record_ids | {id} if record else self._stage.record_ids - {id}
        if len(chosen) > limits.RECORDED_CAMERAS:
            raise Refusal("invalid", f"At most {limits.RECORDED_CAMERAS} cameras record at once", "tooManyRecording")
        self._stage.record_ids = chosen

    def pose(self, camera_id: str, epoch: int, samples: list[tuple[Pose, float | None]]) -> None:
        self._studio.movement.receive(camera_id, epoch, [(pose, self._moment(t)) for pose, t in samples])

    def lens(self, lens_mm: float, **stream: Any) -> None:
        self._adjust("lensMm", lens_mm, **stream)

    def aperture(self, f_stop: float, **stream: Any) -> None:
        self._adjust("fStop", f_stop, **stream)

    def focus(self, focus_distance_m: float, **stream: Any) -> None:
        self._adjust("focusDistanceM", focus_distance_m, **stream)

    def focus_pick(self, **tap: Any) -> Result:
        return self._pick(**tap)[1]

    def subject_set(self, follow: bool, **tap: Any) -> Result:
        subject, result = self._pick(**tap)
        self._stage.set_subject(subject, self._moment(), follow=follow)
        return result

    def subject_follow(self, follow: bool) -> None:
        if follow and self._stage.focus.subject is None:
            raise Refusal("notFound", "There is no subject to follow", "nothingThere")
        self._stage.set_subject(self._stage.focus.subject, self._moment(), follow=follow)

    def subject_clear(self) -> None:
        self._stage.set_subject(None, self._moment(), follow=False)

    def mode_set(self, mode: str) -> None:
        self._studio.movement.set_mode(mode)

    def pause(self, paused: bool) -> None:
        self._studio.movement.is_paused = paused

    def robot_capture(self, id: str, **fields: Any) -> None:
        poses = self._robot_poses()
        if any(stored.id == id for stored in poses):
            return
        if len(poses) >= limits.ROBOT_POSES:
            raise Refusal("invalid", f"A camera keeps at most {limits.ROBOT_POSES} poses", "outOfRange")
        self._store_robot_poses([*poses, RobotPose(id, pose=self._stage.target.shot.pose, **fields)])

    def robot_update(self, id: str, **fields: Any) -> None:
        self._store_robot_poses([each._replace(**fields) if each.id == id else each for each in self._robot_poses(id)])

    def robot_delete(self, id: str) -> None:
        self._store_robot_poses([stored for stored in self._robot_poses(id) if stored.id != id])

    def robot_run(self) -> None:
        self._studio.transport.end_review()
        self._studio.movement.run_robot()

    def robot_stop(self) -> None:
        self._studio.movement.stop_robot()

    def terrain_meshes(self) -> Result:
        return {"meshes": rays.mesh_names()}

    def terrain_select(self, mesh_name: str | None, height_above_m: float) -> None:
        if mesh_name is not None and mesh_name not in rays.mesh_names():
            raise Refusal("notFound", "There is no such mesh")
        self._studio.movement.select_ground(mesh_name, height_above_m)

    def rec_start(self, id: str | None = None, t: float | None = None, play: bool = False) -> Result:
        rec, transport = self._moment(t), self._studio.transport
        take = self._studio.library.book.takes.get(id or "")
        if take is None:
            self._recorder.check_ready()
            transport.end_review()
            take = self._recorder.start(id, rec)
            if play or transport.is_playing:
                self._studio.play(rec.local())
        return {"take": describe_take(self._studio, take)}

    def rec_stop(self, take_id: str | None = None, t: float | None = None, auto_save: bool = False) -> Result:
        take = self._studio.library.book.take(take_id) if take_id else self._recorder.current
        if take and take.phase == "recording":
            self._recorder.stop(self._moment(t), saver=self._phone.device_id if auto_save else None)
        return {"take": take and describe_take(self._studio, take)}

    def recording_report(self, id: str, phone_state: str, error_text: str | None = None) -> None:
        self._studio.library.book.report(self._phone.device_id, id, phone_state, error_text)

    def take_use(self, id: str) -> None:
        self._recorder.refuse_during_take()
        self._studio.library.use(id)

    def take_rebuild(self, id: str) -> None:
        self._studio.library.rebuild(id)

    def take_review(self, id: str | None) -> None:
        if id is None:
            self._studio.transport.end_review()
            return
        self._recorder.refuse_during_take()
        self._studio.transport.start_review(id, keying.frame_range(self._studio.library.keyed_camera(id)))

    def scene_seek(self, frame: int) -> None:
        self._recorder.refuse_during_take()
        self._studio.transport.seek(frame)

    def play(self) -> None:
        if self._studio.transport.review or not self._studio.transport.playback:
            self._studio.play(self._arrival)

    def stop(self) -> None:
        self._studio.transport.stop()

    def reset(self) -> None:
        self._studio.reset()

    def folder_get(self) -> Result:
        return {"path": str(self._recorder.folder())}

    def folder_pick(self) -> None:
        self._recorder.refuse_during_take()
        self._pick_folder()

    def viewfinder_start(self, max_width: float = 640) -> None:
        best_area()
        self._studio.viewfinder.watchers[self._phone.device_id] = Watcher(
            self._phone.send, self._phone.clock, max_width
        )

    def viewfinder_stop(self) -> None:
        self._studio.viewfinder.watchers.pop(self._phone.device_id, None)

    def viewfinder_ack(self, sequence: int) -> None:
        if watcher := self._studio.viewfinder.watchers.get(self._phone.device_id):
            watcher.window.acknowledge(sequence, self._listened_at)

    def _moment(self, t: float | None = None) -> Moment:
        return self._phone.clock.moment(t, self._arrival)

    def _edited(self, undo_message: str) -> None:
        self._studio.scan()
        self._stage.push_undo(undo_message)

    def _refuse_if_in_take(self, camera_id: str) -> None:
        if self._recorder.running and camera_id in self._recorder.running.camera_ids:
            self._recorder.refuse_during_take()

    def _adjust(self, channel: str, value: float, t: float | None = None, camera_id: str | None = None) -> None:
        if camera_id not in (None, self._stage.target.camera_id):
            return
        moment = self._moment(t)
        if channel == "focusDistanceM" and self._stage.focus.is_following:
            self._stage.set_subject(self._stage.focus.subject, moment, follow=False)
        self._stage.adjust(channel, value, moment)

    def _pick(self, x: float, y: float, sequence: int | None = None) -> tuple[rays.Subject, Result]:
        """The ray goes through the picture that was tapped; the distance is from where the camera is now."""
        shot = self._stage.target.shot
        view = self._studio.viewfinder.views.get(sequence or 0)
        subject = rays.pick(view or view_of(self._stage.camera(), shot, context.depsgraph()), x, y)
        low, high = limits.RANGES["focusDistanceM"]
        distance = min(max(depth_of(subject.point, shot.pose.row()), low), high)
        return subject, {"focusDistanceM": context.tidy(distance), "objectName": subject.name}

    def _robot_poses(self, including: str | None = None) -> list[RobotPose]:
        self._studio.movement.refuse_during_run()
        poses = robot_poses.load(self._stage.cameras.editable(self._stage.target.camera_id))
        if including and all(stored.id != including for stored in poses):
            raise Refusal("notFound", "There is no such pose")
        return poses

    def _store_robot_poses(self, poses: list[RobotPose]) -> None:
        robot_poses.store(self._stage.camera(), poses)
        self._stage.push_undo("Edit Robot Poses")
