"""The tick: step the network, move the scene on, draw for whoever needs a picture, and tell the phones."""

from __future__ import annotations

import signal
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from typing import Any

import bpy

from .. import VERSION
from ..core import calls, clocks, limits
from ..core.errors import FaultGuard, Refusal
from ..core.pacing import DeskShare
from ..core.roles import OPERATOR
from ..core.settings import Settings
from ..net.phone import Phone
from ..net.rpc import Request
from ..net.server import Server
from ..scene import auto_save, context
from ..scene.events import Handlers
from .commands import Commands
from .publisher import Publisher
from .studio import Studio

BUSY_INTERVAL_S = 0.001
IDLE_INTERVAL_S = 0.03
IDLE_AFTER_S = 1.0
REST_S = 0.15
SCAN_S = 0.25
JPEG_WAIT_S = 0.04
POSE_WAIT_S = 0.04

OPTICS_CALLS = ("lens", "aperture", "focus")
QUIET_CALLS = ("ping", "viewfinder.ack")


class Companion:
    def __init__(
        self, settings: Settings, port: int, *, lan: bool, pick_folder: Callable[[], None], redraw: Callable[[], None]
    ) -> None:
        if hasattr(signal, "SIGPIPE"):  # Else a write to a closed socket ends some Blenders without a word.
            signal.signal(signal.SIGPIPE, signal.SIG_IGN)
        self.studio = studio = Studio(settings)
        self.publisher = Publisher(studio, redraw)
        self.server = Server(self, port, lan=lan)
        self._pick_folder = pick_folder
        self._guard = FaultGuard()
        self._desk = DeskShare()
        self._auto_save = auto_save.AutoSave(studio.delays_auto_save, studio.before_auto_save, studio.stage.write)
        self._scanned_at = self._pose_heard_at = self._pose_used_at = 0.0
        self._handlers = Handlers(
            depsgraph_update_post=lambda: studio.stage.scene_changed(edited=True),
            frame_change_post=lambda: studio.stage.scene_changed(edited=False),
            undo_post=studio.after_undo,
            redo_post=studio.after_undo,
            save_pre=studio.before_save,
            save_post=self._after_save,
            load_pre=studio.before_load,
            load_post=self._after_load,
        )
        self._handlers.add()
        self._timer = self._tick  # Blender tells timers apart by identity, and each lookup binds a method anew.
        bpy.app.timers.register(self._timer, persistent=True)

    def close(self) -> None:
        if bpy.app.timers.is_registered(self._timer):
            bpy.app.timers.unregister(self._timer)
        self._handlers.remove()
        with self._guard("stopping"):
            self._auto_save.close()
            self.studio.close()
            self.publisher.publish()
        self.server.close()

    def handle(self, phone: Phone, request: Request) -> dict[str, Any] | None:
        studio, method = self.studio, request.method
        params = calls.check_call(method, request.params, studio.roles.of(phone.device_id))
        if method == "hello":
            return self._greet(phone, params.get("role"))

        # Streams stay cheap. A call sees the desk's last edits, and its effects are out before its result.
        is_stream = method in QUIET_CALLS or (request.id is None and method in ("pose", *OPTICS_CALLS))
        if not is_stream and studio.stage.was_edited:
            studio.scan()
        commands = Commands(studio, phone, self.server.stepped_at, self._pick_folder)
        result: dict[str, Any] | None = getattr(commands, calls.snake_case(method))(**params)
        if method == "pose":
            self._pose_heard_at = clocks.now()
            self.server.end_step()
        if method in OPTICS_CALLS and not studio.stage.focus.is_following:
            self.publisher.knows_optics(phone)
        if not is_stream:
            studio.stage.write()
            self.publisher.publish()
        return result

    def phone_dropped(self, phone: Phone) -> None:
        self.studio.roles.mark_away(phone.device_id, clocks.now())
        self.studio.viewfinder.watchers.pop(phone.device_id, None)
        self.publisher.forget(phone)
        with self._guard("reporting a dropped phone"):
            self.publisher.publish()

    def video_path(self, recording_id: str) -> Path | None:
        recording = self.studio.library.book.recordings.get(recording_id)
        return Path(recording.path) if recording and recording.mac_state == "saved" else None

    def free_role(self, device: str) -> None:
        self.studio.claim(device, None)
        self.publisher.publish()

    def _greet(self, phone: Phone, role: str | None) -> dict[str, Any]:
        studio, device = self.studio, phone.device_id
        self._auto_save.begin()
        studio.scan()
        held = studio.roles.of(device)
        studio.roles.mark_back(device)
        if held is None and (studio.recorder.current is None or studio.roles.holder(*OPERATOR) is None):
            studio.recorder.mark_ready()
        if wanted := role if role in studio.roles.available(device) else held:
            studio.claim(device, wanted)
        return {
            "companionVersion": VERSION,
            "protocol": calls.PROTOCOL,
            "capabilities": calls.CAPABILITIES,
            "limits": limits.for_phones(),
            "state": self.publisher.welcome(phone),
        }

    def _after_save(self) -> None:
        self.studio.after_save()
        self.publisher.publish()

    def _after_load(self) -> None:
        self._auto_save.wait()  # Blender counts anew in each file.
        self.studio.open_scene()

    def _tick(self) -> float:
        with self._guard("an auto-save"):
            if self._auto_save.skips_tick():
                return auto_save.OPEN_S
        studio, started_at = self.studio, clocks.now()
        self._desk.enter(started_at)
        self._desk.is_recording = studio.recorder.running is not None
        # Ctrl-C in Blender's terminal lands here, and a timer that raises is gone for good.
        with suppress(KeyboardInterrupt), self._guard("the tick"):
            if studio.feeds.capture.begin_tick() and context.has_window():
                self._pass(started_at)
                while self._should_stay(started_at):
                    self._pass(started_at)
                studio.feeds.capture.end_tick()
                self._auto_save.hold()
        self._desk.leave(clocks.now(), changed_scene=studio.stage.needs_redraw)
        studio.stage.needs_redraw = False

        is_active = clocks.now() - studio.stage.changed_at < IDLE_AFTER_S or studio.viewfinder.is_encoding
        is_working = studio.recorder.running or studio.transport.playback or self.server.is_downloading
        return BUSY_INTERVAL_S if is_active or is_working else IDLE_INTERVAL_S

    def _pass(self, tick_started_at: float) -> None:
        studio, guard = self.studio, self._guard
        with guard("watching the desk"):
            self._watch_desk()
        self.server.step()
        if self._pose_heard_at > self._pose_used_at:
            self._pose_used_at = clocks.now()
        with guard("moving the scene on"):
            studio.movement.advance(clocks.now())
            studio.transport.advance(clocks.now())
            if self._should_write():
                studio.stage.write()
        # A missing 3D view is the phone's to hear of when it asks; the picture returns with the view.
        with guard("the viewfinder"), suppress(Refusal):
            studio.viewfinder.deliver()
            self.server.flush()
            if studio.viewfinder.ordered_at < tick_started_at or not self._is_desks_turn():
                studio.shoot_viewfinder()
        with guard("recording"):
            focus_puller = self.server.phones.get(studio.roles.holder("focus") or "")
            # A slow draw for the video alone would hold up the picture that is on its way, and could serve the next.
            is_in_the_way = studio.feeds.capture.last_draw_s > JPEG_WAIT_S and self._is_picture_near
            if not is_in_the_way or studio.viewfinder.ordered_at > self.server.stepped_at:
                studio.recorder.advance(clocks.now(), focus_puller.clock if focus_puller else None)
            studio.feeds.capture.release_unused(clocks.now(), is_watched=self._is_drawing)
        with guard("publishing"):
            self.publisher.advance(clocks.now())
        self.server.flush()

    def _watch_desk(self) -> None:
        studio, now = self.studio, clocks.now()
        studio.watch_desk()
        if studio.stage.was_edited and now - self._scanned_at > SCAN_S:
            studio.scan()
            self.publisher.publish()
            self._scanned_at = clocks.now()
        for device in studio.roles.overdue(now):
            self.free_role(device)

    @property
    def _is_drawing(self) -> bool:
        return bool(self.studio.viewfinder.watchers or self.studio.recorder.running)

    @property
    def _is_picture_near(self) -> bool:
        viewfinder = self.studio.viewfinder
        return viewfinder.is_encoding and clocks.now() - viewfinder.ordered_at < JPEG_WAIT_S

    def _should_write(self) -> bool:
        """Writing to the camera redraws the desk's viewport, so while pictures are wanted it waits its turn."""
        stage = self.studio.stage
        if not self._is_drawing or stage.cameras.has_children(stage.target_id):  # What rides on it is in the picture.
            return True
        return self.server.stepped_at - stage.changed_at > REST_S or self._desk.is_due(clocks.now())

    def _is_desks_turn(self) -> bool:
        """Whether a slow redraw is due. It then waits for one picture at most."""
        return self.studio.stage.needs_redraw and self._desk.wait > 0 and self._desk.is_due(clocks.now())

    def _should_stay(self, started_at: float) -> bool:
        """Whether to go round again before Blender gets its thread back."""
        now, studio = clocks.now(), self.studio
        if self._is_desks_turn():
            return self._is_picture_near
        if studio.stage.needs_redraw and self._desk.wait:  # While the scene goes on changing, that redraw can wait.
            return self._is_drawing and (bool(studio.transport.playback) or now - studio.stage.changed_at < REST_S)
        if studio.viewfinder.ordered_at > started_at:
            return False  # Blender's turn and the encoder's overlap.
        # Blender sleeps 5 ms between ticks. That is best spent just after a pose, so a tick waits for the next one.
        is_pose_near = self._pose_used_at < started_at and now - self._pose_heard_at < POSE_WAIT_S
        return self._is_picture_near or (is_pose_near and now - started_at < POSE_WAIT_S)
