from __future__ import annotations

import math
import uuid
from collections.abc import Callable
from contextlib import ExitStack
from datetime import datetime, timezone
from pathlib import Path
from typing import Any

import bpy

from ..core import clocks, limits
from ..core.clocks import Moment, PhoneClock
from ..core.errors import FaultGuard, Refusal
from ..core.journal import MotionLog
from ..core.names import file_names, folded, take_name
from ..core.pacing import picture_size
from ..core.pose import Pose
from ..core.settings import Settings
from ..core.takes import Recording, Take
from ..preview.video import Video
from ..preview.viewport import best_area
from ..scene import context, keying
from .feeds import Feeds
from .library import Library
from .live_take import LiveTake
from .stage import Stage

LATE_SAMPLES_S = 2.0
ENCODER_PATIENCE_S = 30.0


def _timestamp() -> str:
    return datetime.now(timezone.utc).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class Recorder:
    """REC and STOP, and all that follows STOP until a take's keys and files are done."""

    def __init__(self, stage: Stage, library: Library, feeds: Feeds, settings: Settings) -> None:
        self.running: LiveTake | None = None
        self.finishing: list[LiveTake] = []
        self.current: Take | None = None  # What Reset returns to.
        self.start_poses: dict[str, Pose] = {}
        self._stage = stage
        self._library = library
        self._feeds = feeds
        self._settings = settings
        self._guard = FaultGuard()

    @property
    def is_unprotected(self) -> bool:
        """Whether a crash would now cost the running take its motion."""
        return self.running is not None and self.running.log.is_behind

    def folder(self) -> Path:
        return self._settings.video_folder(bpy.data.filepath)

    def refuse_during_take(self) -> None:
        if self.running:
            raise Refusal("busy", "A take is running", "recording")

    def mark_ready(self) -> None:
        """Until the first REC, Reset returns to the moment of connecting."""
        if self.current is None or self.current.phase == "ready":
            self._make_current(Take("ready", 0, "", context.scene().frame_current, _timestamp(), phase="ready"))

    def check_ready(self) -> None:
        self.refuse_during_take()
        self._stage.scan()
        self._stage.camera()
        if not self._stage.record_ids:
            raise Refusal("noTarget", "No camera is set to record", "noRecordTarget")
        best_area()

    def start(self, take_id: str | None, rec: Moment) -> Take:
        stage, book = self._stage, self._library.book
        if take_id and MotionLog(book.folder, take_id).exists():
            raise Refusal("invalid", "A take of another scene has that id")
        stage.write()
        take = Take(take_id or uuid.uuid4().hex, book.next_index(), "", context.scene().frame_current, _timestamp())
        take.fps, take.source_name = context.fps(), stage.camera().name
        take.source_settings = keying.settings_of(stage.camera())
        take.name = self._name(take, take.source_name)

        self.running = LiveTake(take, self._open_videos(take), stage, rec, book.folder)
        stage.listeners.append(self.running.hear)
        self._make_current(take)
        book.save(*(video.recording for video in self.running.videos))
        self._library.note_start(take)
        self._draw(self.running)
        return take

    def note_play(self, at: float) -> None:
        """Lines the keys up with the take's first stretch of playback."""
        if self.running and (take := self.running.take).aligned_frame is None:
            take.aligned_frame = context.scene().frame_current - self.running.seconds_at(Moment.ours(at)) * take.fps
            self._library.book.save(take)

    def stop(self, moment: Moment | None = None, *, reason: str | None = None, saver: str | None = None) -> None:
        live, self.running = self.running, None
        if live is None:
            return
        live.end(moment or Moment.ours(clocks.now()), reason)
        self.finishing.append(live)
        recordings = self._library.book.recordings_of(live.take)
        for recording in recordings:
            if recording.mac_state != "failed":
                recording.saver = saver
                if saver is None:
                    recording.fail_on_phone("noPhone")
        self._note_blur(live)
        self._library.book.save(live.take, *recordings)

    def advance(self, now: float, focus_clock: PhoneClock | None) -> None:
        if live := self.running:
            self._draw(live)
            self._settle_videos(live, lambda video: video.has_exited)
            if live.is_flush_due(now):
                live.flush()
                self._note_blur(live)
                self._report_lost_files(live)
                if live.elapsed > limits.TAKE_SECONDS or live.log.samples > limits.TAKE_SAMPLES:
                    self.stop(reason="tooLong")
                elif any(video.is_out_of_room for video in live.videos):
                    self.stop(reason="diskFull")

        self._library.book.look_for_late_videos(now)
        for live in list(self.finishing):
            waited = now - live.stopped_at
            heard_until = Moment(focus_clock.newest_t, focus_clock).since(live.rec) if focus_clock else None
            if heard_until is None or heard_until > live.take.motion_seconds or waited > LATE_SAMPLES_S:
                self._key(live, context.scene())
            self._settle_videos(live, lambda video: video.has_exited or video.is_hung())
            if live.take.phase == "ended" and not live.videos:
                self.finishing.remove(live)

    def finish_now(self, reason: str, scene: Any) -> None:
        """Ends and saves everything before returning. Without a scene to key into, the journal has the motion.

        An encoder that is far behind is left to finish by itself; its file is judged when the journal is next read.
        """
        self.stop(reason=reason)
        deadline = clocks.now() + ENCODER_PATIENCE_S
        while self.finishing:
            live = self.finishing.pop()
            self._key(live, scene)
            for video in live.videos:
                video.wait(max(deadline - clocks.now(), 0))
            self._settle_videos(live, lambda video: video.has_exited)

    def _make_current(self, take: Take) -> None:
        self.current = take
        self.start_poses = {camera_id: shot.pose for camera_id, _, shot in self._stage.shots()}
        self._library.book.save(take)

    def _name(self, take: Take, camera_name: str) -> str:
        files = file_names(self.folder())

        def is_taken(name: str) -> bool:
            return name in bpy.data.objects or folded(f"{name}.mp4") in files

        return take_name(Path(bpy.data.filepath).stem, camera_name, take.index, is_taken)

    def _open_videos(self, take: Take) -> list[Video]:
        """All of them or none. The target comes first, so that its video gets the take's own name."""
        stage = self._stage
        size = picture_size(context.aspect(), self._settings.preview_size)
        videos = []
        with ExitStack() as undo:
            for camera_id in sorted(stage.record_ids, key=lambda each: (each != stage.target_id, each)):
                camera_name = stage.cameras.get(camera_id).name
                path = self.folder() / f"{self._name(take, camera_name)}.mp4"
                recording = Recording(uuid.uuid4().hex, take.id, camera_id, camera_name, str(path))
                videos.append(Video(recording, self._feeds.of_camera(camera_id), size))
                undo.callback(videos[-1].close, 0)
            undo.pop_all()
        return videos

    def _draw(self, live: LiveTake) -> None:
        for video in live.videos:
            with self._guard("drawing a video frame"):
                video.advance(live.frames_due())

    def _note_blur(self, live: LiveTake) -> None:
        """The first pull of aperture or focus turns depth of field on, also for a camera rebuilt after a crash."""
        stage, settings = self._stage, live.take.source_settings
        with self._guard("reading the take's camera"):
            camera = stage.cameras.find(stage.target_id) if stage.target_id in live.camera_ids else None
            if camera and (blurs := camera.data.dof.use_dof or stage.target.blurs) != settings["use_dof"]:
                settings["use_dof"] = blurs
                self._library.book.save(live.take)

    def _report_lost_files(self, live: LiveTake) -> None:
        """Their encoders go on: a folder that was only moved still gets its video."""
        for video in live.videos:
            if video.recording.mac_state == "writing" and video.has_lost_file:
                video.recording.fail("fileMissing")
                self._library.book.save(video.recording)

    def _settle_videos(self, live: LiveTake, is_over: Callable[[Video], bool]) -> None:
        for video in [video for video in live.videos if is_over(video)]:
            live.videos.remove(video)
            # An encoder that ends before the take does has not written all of it.
            video.close(math.inf if live is self.running else live.take.duration_s)
            self._library.book.save(video.recording)

    def _key(self, live: LiveTake, scene: Any) -> None:
        if live.take.phase != "keying":
            return
        live.take.phase = "ended"
        self._stage.listeners.remove(live.hear)
        live.flush()
        if scene is not None:
            with self._guard("keying a take"):
                self._library.key(live.take, live.log.motion, scene)
                if scene == context.scene():
                    self._stage.scan()
                    self._stage.push_undo("Record Take")
        self._library.book.save(live.take)
