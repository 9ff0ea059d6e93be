"""Takes and their recordings, as records."""

from __future__ import annotations

from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

from . import limits
from .mp4 import playable_seconds

PHONE_STATES = ("pending", "transferring", "saved", "failed", "tooLarge")
PHONE_AT_WORK = ("pending", "transferring")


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

    def settle(self, failure: str | None = None) -> None:
        """Judges the finished file by what is on the disk."""
        path = Path(self.path)
        seconds = playable_seconds(path)
        if failure or seconds is None:
            self.mac_state = "failed"
            self.fail_on_phone(failure or ("encoderFailed" if path.exists() else "fileMissing"))
            return
        self.mac_state, self.duration_s, self.size_bytes = "saved", seconds, path.stat().st_size
        if self.size_bytes > limits.PHONE_FILE_BYTES:
            self.phone_state, self.error_text, self.saver = "tooLarge", None, None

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
