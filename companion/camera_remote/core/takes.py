"""Takes and their recordings, as records."""

from __future__ import annotations

import os
from dataclasses import dataclass, field, fields
from pathlib import Path
from typing import Any, TypeVar

from . import checks, limits
from .mp4 import playable_seconds

PHONE_STATES = ("pending", "transferring", "saved", "failed", "tooLarge")
PHONE_AT_WORK = ("pending", "transferring")
SHORTFALL_S = 1.0


@dataclass
class Recording:
    id: str
    take_id: str
    camera_id: str
    camera_name: str
    path: str
    size_bytes: int = 0
    duration_s: float = 0.0
    repeated_frames: int = 0
    mac_state: str = "writing"
    phone_state: str = "pending"
    error_text: str | None = None
    saver: str | None = None  # The phone that is putting it into Photos.

    @property
    def is_saving(self) -> bool:
        return self.mac_state == "writing" or self.phone_state in PHONE_AT_WORK

    def settle(self, expected_s: float = 0.0, failure: str = "encoderFailed") -> None:
        """Judges the finished file by what is on the disk. `failure` explains one that is there but not whole."""
        path = Path(self.path)
        try:
            size, seconds = path.stat().st_size, playable_seconds(path)
        except (OSError, ValueError) as error:
            size, seconds = 0, None
            failure = "folderUnwritable" if isinstance(error, PermissionError) else "fileMissing"
        if seconds is None or seconds < expected_s - SHORTFALL_S:
            self.fail(failure)
            return
        if self.mac_state == "failed":
            self.fail_on_phone("noPhone")  # It came good after every phone had given it up.
        self.mac_state, self.duration_s, self.size_bytes = "saved", seconds, size
        if self.size_bytes > limits.PHONE_FILE_BYTES:
            self.phone_state, self.error_text, self.saver = "tooLarge", None, None

    def follow_move(self, old_folder: Path, new_folder: Path) -> None:
        if Path(self.path).is_relative_to(old_folder) and not os.path.lexists(self.path):
            moved = new_folder / Path(self.path).relative_to(old_folder)
            self.path = str(moved) if os.path.lexists(moved) else self.path

    def fail(self, error_text: str) -> None:
        self.mac_state = "failed"
        self.fail_on_phone(error_text)

    def fail_on_phone(self, error_text: str) -> None:
        self.phone_state, self.error_text, self.saver = "failed", error_text, None

    def wire(self) -> dict[str, Any]:
        return {
            "id": self.id,
            "takeId": self.take_id,
            "cameraId": self.camera_id,
            "cameraName": self.camera_name,
            "fileName": Path(self.path).name,
            "sizeBytes": self.size_bytes,
            "durationS": self.duration_s,
            "repeatedFrames": self.repeated_frames,
            "macState": self.mac_state,
            "phoneState": self.phone_state,
            "phoneProgress": 1 if self.phone_state == "saved" else 0,
            "errorText": self.error_text,
        }


@dataclass
class Take:
    id: str
    index: int
    name: str
    start_frame: int
    started_at: str
    fps: float = 24.0
    source_name: str = ""
    source_settings: dict[str, Any] = field(default_factory=dict)  # Sensor, shift and clipping, for the keyed camera.
    phase: str = "recording"  # Then "keying" and "ended"; "ready" stands for the time before the first REC.
    duration_s: float = 0.0  # On the companion's clock, as the videos are.
    motion_seconds: float = 0.0  # On the phone's clock, as the keys are.
    aligned_frame: float | None = None  # The frame that REC falls on when the first playback lines up with the scene.
    gaps: int = 0
    end_reason: str | None = None

    @property
    def frame_at_rec(self) -> float:
        return self.start_frame if self.aligned_frame is None else self.aligned_frame


Record = TypeVar("Record", Take, Recording)

_STORED_TYPES = {"str": (str,), "int": (int,), "float": (int, float), "dict[str, Any]": (dict,), "None": (type(None),)}
_FRAME = checks.number(-2 * limits.FRAME, 2 * limits.FRAME)
_STORED_RANGES = {
    "fps": checks.number(0.001, 100_000),
    "motion_seconds": checks.number(0, limits.TAKE_SECONDS),
    "start_frame": _FRAME,
    "aligned_frame": _FRAME,
}


def restore(kind: type[Record], stored: dict[str, Any]) -> Record:
    """A record from the journal. It raises on damage, which would otherwise surface in every state push."""
    known = {each.name: str(each.type) for each in fields(kind) if each.name in stored}
    for name, annotation in known.items():
        value = stored[name]
        if not any(type(value) in _STORED_TYPES[option] for option in annotation.split(" | ")):
            raise TypeError(f"{name} is no {annotation}")
        if isinstance(value, (int, float)):
            _STORED_RANGES.get(name, checks.number(0, 2**53))(name, value)
    return kind(**{name: stored[name] for name in known})
