from __future__ import annotations

import bpy

from ..core import clocks
from ..core.errors import Refusal
from ..core.roles import OPERATOR, OPTICS, Roles
from ..core.settings import Settings
from ..preview.viewfinder import Viewfinder
from ..scene import context, overrides, playback
from .feeds import Feeds
from .library import Library
from .movement import Movement
from .recorder import Recorder
from .stage import Stage
from .transport import Transport


class Studio:
    """The parts of a shoot, and the rules that span several of them."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.roles = Roles()
        self.stage = Stage()
        self.movement = Movement(self.stage)
        self.transport = Transport(self.stage)
        self.feeds = Feeds(self.stage)
        self.viewfinder = Viewfinder()
        self.library = Library(self.stage, settings.data_folder)
        self.recorder = Recorder(self.stage, self.library, self.feeds, settings)
        self._scene_address = context.scene().as_pointer()
        self.stage.open_scene()

    def claim(self, device: str, role: str | None) -> None:
        before = self.roles.of(device)
        if role is None:
            self.roles.release(device)
            self.viewfinder.watchers.pop(device, None)
        else:
            self.roles.claim(device, role)

        gave_up_pose, gave_up_optics = (before in group and role not in group for group in (OPERATOR, OPTICS))
        if gave_up_pose:
            self.movement.stop_robot()
            self.transport.end_review()
            self.library.book.phone_left(device)
        if gave_up_optics:
            self.stage.set_subject(None, clocks.Moment.ours(clocks.now()), follow=False)
        if gave_up_pose or gave_up_optics:
            self.stage.hand_back(pose=gave_up_pose, optics=gave_up_optics)
        if role in OPERATOR:
            self.stage.raise_epoch()

    def play(self, at: float) -> None:
        self.transport.play(at)
        self.recorder.note_play(at)
        self.transport.advance(clocks.now())  # It may have begun a slow draw ago, and the video's next frame is due.

    def reset(self) -> None:
        self.recorder.refuse_during_take()
        if self.library.book.is_saving():
            raise Refusal("busy", "A take is still being saved", "saving")
        self.movement.stop_robot()
        self.transport.stop()
        if self.recorder.current:
            self.stage.show_frame(self.recorder.current.start_frame)
        start = self.recorder.start_poses.get(self.stage.target_id or "")
        if start and not start.is_close(self.stage.target.shot.pose):
            self.stage.move([(start, clocks.Moment.ours(clocks.now()))])
        self.movement.is_paused = True
        self.stage.raise_epoch()

    def watch_desk(self) -> None:
        """Notices what was done at the desk since the last tick."""
        if context.scene().as_pointer() != self._scene_address:
            self._switch_scene()
        self.stage.catch_up()
        if playback.desk_is_playing() and self.transport.playback:
            self.transport.stop()  # Play at the desk is a toggle, also for playback that a phone started.
        elif playback.desk_is_playing() and self.recorder.running:
            self.play(clocks.now())  # The take's clock takes over, or the keys would not line up.

    def scan(self) -> None:
        self.stage.cameras.scan()
        ids = set(self.stage.cameras.ids())
        if self.recorder.running and not self.recorder.running.camera_ids <= ids:
            self.recorder.stop(reason="cameraDeleted")
        if self.stage.target_id not in ids:
            self.movement.stop_robot()
        if self.transport.review and self.transport.review.take_id not in self.stage.cameras.keyed:
            self.transport.stop()
        self.stage.scan()
        self.library.follow_renames()

    def shoot_viewfinder(self) -> None:
        if not self.viewfinder.watchers:
            return
        videos = self.recorder.running.videos if self.recorder.running else []
        shared_size = next((each.size for each in videos if each.recording.camera_id == self.stage.target_id), None)
        if review := self.transport.review:
            feed = self.feeds.of_keyed_camera(self.stage.cameras.keyed[review.take_id])
            self.viewfinder.shoot(feed, self.settings.preview_size, None)
        elif self.stage.driver:
            self.viewfinder.shoot(self.feeds.target, self.settings.preview_size, shared_size)

    def before_save(self) -> None:
        self.feeds.capture.release()
        self.stage.lift()
        self.library.before_save()

    def delays_auto_save(self) -> bool:
        """One that would hold the camera driven waits for STOP, which makes an undo step of its own."""
        return self.recorder.running is not None and self.stage.is_last_step_driven and not context.can_add_step()

    def before_auto_save(self) -> None:
        self.before_save()
        self.stage.clear_last_step()

    def after_save(self) -> None:
        self.stage.write()
        if context.scene().as_pointer() == self._scene_address:  # Else it is another scene, not a new name.
            self.library.follow_renames()
        self.library.after_save()

    def after_undo(self) -> None:
        self.stage.after_undo(keep_shot=self.recorder.running is not None)

    def before_load(self) -> None:
        self.feeds.capture.release()
        self.recorder.finish_now("fileOpened", None)

    def open_scene(self) -> None:
        self._scene_address = context.scene().as_pointer()
        self.movement.robot = self.movement.mesh_name = self.transport.playback = self.transport.review = None
        self.movement.is_off_mesh = False
        self.recorder.current = None
        overrides.restore_all()
        self.library.open_scene()
        self.stage.open_scene()
        self.recorder.mark_ready()

    def close(self) -> None:
        self.viewfinder.close()
        self.feeds.capture.release()
        self.recorder.finish_now("companionStopped", context.scene())
        self.transport.end_review()
        self.stage.hand_back(pose=True, optics=True)
        self.stage.lift()  # Even under a render: there is no later.
        self.stage.clear_last_step()

    def _switch_scene(self) -> None:
        name = self.library.book.identity[1]
        if context.scene().name == name:  # The same scene, which an undo moved in memory.
            self._scene_address = context.scene().as_pointer()
            return
        self.recorder.finish_now("sceneChanged", bpy.data.scenes.get(name))
        self.open_scene()
