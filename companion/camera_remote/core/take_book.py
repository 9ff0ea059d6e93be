from __future__ import annotations

from collections.abc import Callable
from contextlib import suppress
from dataclasses import asdict
from pathlib import Path
from typing import Any

from . import clocks, limits
from .errors import Refusal
from .journal import DAMAGE, Journal, MotionLog
from .takes import PHONE_AT_WORK, Recording, Take, restore

LATE_LOOK_S = 1.0


class TakeBook:
    """The takes of one scene of one .blend. Every change is journalled, and noted for the next state push."""

    def __init__(self, folder: Path, blend_path: str, scene_name: str) -> None:
        self.folder = folder
        self.identity = (blend_path, scene_name)
        self.takes: dict[str, Take] = {}
        self.recordings: dict[str, Recording] = {}
        self.changed: set[str] = set()
        self._recordings_of: dict[str, dict[str, Recording]] = {}
        self._journal = Journal(folder / "takes", *self.identity)
        self._unfinished: list[Recording] = []
        self._opened_at = self._looked_at = clocks.now()
        self._load()
        self._inherited = set(self.takes)

    def next_index(self) -> int:
        return max((take.index for take in self.takes.values()), default=0) + 1

    def take(self, take_id: str) -> Take:
        if take_id not in self.takes:
            raise Refusal("notFound", "There is no such take")
        return self.takes[take_id]

    def recordings_of(self, take: Take) -> list[Recording]:
        return list(self._recordings_of.get(take.id, {}).values())

    def state_of(self, take: Take) -> str:
        if take.phase in ("ready", "recording"):
            return take.phase
        is_saving = take.phase == "keying" or any(recording.is_saving for recording in self.recordings_of(take))
        return "saving" if is_saving else "done"

    def is_saving(self) -> bool:
        return any(self.state_of(take) == "saving" for take in self.takes.values())

    def save(self, *records: Take | Recording) -> None:
        entries = []
        for record in records:
            self._keep(record)
            if isinstance(record, Recording):
                entries.append({"recording": {**asdict(record), "saver": None}})
            elif record.phase != "ready":
                entries.append({"take": asdict(record)})
        if entries:
            self._journal.append(entries)

    def report(self, device: str, recording_id: str, phone_state: str, error_text: str | None) -> None:
        """A phone's word on saving a recording to Photos."""
        recording = self.recordings.get(recording_id)
        if recording is None:
            raise Refusal("notFound", "There is no such recording")
        if self.takes[recording.take_id].phase == "recording":
            raise Refusal("busy", "The take is still running", "recording")
        if recording.saver not in (None, device):
            raise Refusal("busy", "Another phone is saving this recording", "otherPhone")
        if recording.mac_state == "failed":
            return
        recording.phone_state = phone_state
        recording.error_text = error_text if phone_state == "failed" else None
        recording.saver = device if phone_state in PHONE_AT_WORK else None
        self.save(recording)

    def phone_left(self, device: str) -> None:
        abandoned = [recording for recording in self.recordings.values() if recording.saver == device]
        for recording in abandoned:
            recording.fail_on_phone("phoneLeft")
        self.save(*abandoned)

    def look_for_late_videos(self, now: float) -> None:
        """An encoder outlives its Blender, and may still have been at work when the journal was read."""
        if now - self._looked_at < LATE_LOOK_S or self._looked_at - self._opened_at > limits.HUNG_ENCODER_SECONDS:
            return
        self._looked_at = now
        for recording in self._unfinished:
            recording.settle()
        self.save(*(each for each in self._unfinished if each.mac_state == "saved"))
        self._unfinished = [each for each in self._unfinished if each.mac_state != "saved"]

    def move_to(self, blend_path: str, scene_name: str) -> None:
        """Follows a Save As or a renamed scene. Takes of earlier unsaved files have nothing to do with this one."""
        strangers = set() if self.identity[0] or not blend_path else self._inherited
        takes = [take for take in self.takes.values() if take.id not in strangers]
        self.identity = (blend_path, scene_name)
        self._journal = Journal(self.folder / "takes", *self.identity)
        self.save(*takes, *(recording for take in takes for recording in self.recordings_of(take)))

    def adopt(self, origin: tuple[str, str], is_wanted: Callable[[Take], bool]) -> None:
        """Copies takes from another file's or scene's book. Videos that moved along with the file are followed."""
        earlier = TakeBook(self.folder, *origin)
        for take in filter(is_wanted, earlier.takes.values()):
            for recording in earlier.recordings_of(take):
                recording.follow_move(Path(origin[0]).parent, Path(self.identity[0]).parent)
            self.save(take, *earlier.recordings_of(take))

    def _keep(self, record: Take | Recording) -> None:
        if isinstance(record, Take):
            self.takes[record.id] = record
            self.changed.add(record.id)
        elif record.take_id in self.takes:
            self.recordings[record.id] = self._recordings_of.setdefault(record.take_id, {})[record.id] = record
            self.changed.add(record.take_id)

    def _load(self) -> None:
        entry: dict[str, Any]
        for entry in self._journal.read():
            with suppress(*DAMAGE):
                self._keep(restore(Take, entry["take"]) if "take" in entry else restore(Recording, entry["recording"]))

        # What Blender left unfinished when it died.
        for take in self.takes.values():
            if take.phase == "recording":
                take.duration_s = take.motion_seconds = MotionLog(self.folder, take.id).load().seconds
                take.end_reason = "interrupted"
            take.phase = "ended"
        for recording in self.recordings.values():
            if recording.mac_state == "writing":
                recording.settle()
                if recording.mac_state == "failed":
                    self._unfinished.append(recording)
            if recording.phone_state in PHONE_AT_WORK:
                recording.fail_on_phone("phoneLeft")
