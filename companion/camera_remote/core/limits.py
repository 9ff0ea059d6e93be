"""Every stated limit, in one place. docs/protocol.md lists them."""

from __future__ import annotations

from typing import Any

RANGES = {
    "lensMm": (8.0, 300.0),
    "fStop": (0.7, 32.0),
    "focusDistanceM": (0.05, 1000.0),
    "segmentSeconds": (0.2, 120.0),
    "heightAboveM": (0.05, 100.0),
}
OPTICS = ("lensMm", "fStop", "focusDistanceM")

NAME_LENGTH = 40
SAMPLES_PER_MESSAGE = 1024
POSITION_M = 1e7
FRAME = 1_048_574
ROBOT_POSES = 1000
RECORDED_CAMERAS = 16
TAKE_SECONDS = 2 * 3600
TAKE_SAMPLES = 5_000_000
STAMP_LEAD_SECONDS = 300
HUNG_ENCODER_SECONDS = 60
PHONE_FILE_BYTES = 4_294_967_296
VIDEO_PATH_BYTES = 900
FREE_DISK_BYTES = 200_000_000

MESSAGE_BYTES = 512 * 1024
NESTING = 8
MESSAGES_PER_SECOND = 1000
MESSAGE_BURST = 5000
UNSENT_BYTES = 16 * 1024 * 1024
PAIRED_PHONES = 16
UNPAIRED_SOCKETS = 16
OPEN_CONNECTIONS = 128
CONNECTIONS_PER_PEER = 64
HELLO_SECONDS = 10
WRONG_CODES_PER_MINUTE = 10


def for_phones() -> dict[str, Any]:
    ranges = {name: {"min": low, "max": high} for name, (low, high) in RANGES.items()}
    return {**ranges, "nameLength": NAME_LENGTH, "samplesPerMessage": SAMPLES_PER_MESSAGE}
