"""A camera's robot poses, kept on it as a custom property so that they are saved with the file."""

from __future__ import annotations

import json
from contextlib import suppress
from typing import Any

from ..core import checks
from ..core.calls import check_call
from ..core.errors import Refusal
from ..core.robot import RobotPose

PROPERTY = "camera_remote_robot"


def load(camera: Any) -> list[RobotPose]:
    """The file may have been edited, so its poses pass the same checks as a phone's."""
    poses = []
    with suppress(ValueError, TypeError, AttributeError, Refusal):
        for stored in json.loads(camera.get(PROPERTY, "[]")):
            pose = checks.pose("pose", stored.get("pose"))
            poses.append(RobotPose(pose=pose, **check_call("robot.capture", stored, "director")))
    return poses


def store(camera: Any, poses: list[RobotPose]) -> None:
    camera[PROPERTY] = json.dumps([pose.wire() for pose in poses])
