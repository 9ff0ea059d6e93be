"""The state that phones mirror, in the protocol's shapes."""

from __future__ import annotations

from collections.abc import Iterable
from typing import Any

from ..core.takes import Take
from ..scene import context, robot_poses
from ..scene.shot import describe_body
from .stage import Stage
from .studio import Studio


def describe_cameras(stage: Stage) -> list[dict[str, Any]]:
    described = []
    for camera_id, camera, shot in stage.shots():
        targets = {"isControlTarget": camera_id == stage.target_id, "isRecordTarget": camera_id in stage.record_ids}
        view = {**shot.optics, "pose": shot.pose.wire(), "epoch": stage.epoch, **describe_body(camera)}
        described.append({"id": camera_id, "name": camera.name, **targets, **view})
    return described


def describe_take(studio: Studio, take: Take) -> dict[str, Any]:
    running = studio.recorder.running
    return {
        "id": take.id,
        "index": take.index,
        "name": take.name,
        "startFrame": take.start_frame,
        "startedAt": take.started_at,
        "state": studio.library.book.state_of(take),
        "durationS": running.elapsed if running and running.take is take else take.duration_s,
        "keyedCamera": studio.stage.cameras.keyed.get(take.id),
        "isUsed": take.id == studio.library.used_take_id(),
        "gaps": take.gaps,
        "endReason": take.end_reason,
    }


def describe_lists(studio: Studio, takes: Iterable[Take]) -> dict[str, list[dict[str, Any]]]:
    ordered = sorted(takes, key=lambda take: take.index)
    return {
        "takes": [describe_take(studio, take) for take in ordered],
        "recordings": [each.wire() for take in ordered for each in studio.library.book.recordings_of(take)],
    }


def describe_sections(studio: Studio) -> dict[str, Any]:
    """All but `roles`, which differs from phone to phone, and the two lists."""
    stage, movement, review, scene = studio.stage, studio.movement, studio.transport.review, context.scene()
    target, subject = stage.cameras.find(stage.target_id), stage.focus.subject
    poses = robot_poses.load(target) if target else []
    return {
        "cameras": describe_cameras(stage),
        "control": {
            "mode": movement.mode,
            "paused": movement.is_paused,
            "subject": subject and {"objectName": subject.name, "follow": stage.focus.is_following},
        },
        "robot": {
            "running": movement.robot is not None,
            "poses": [{**pose.wire(), "cameraId": stage.target_id, "order": order} for order, pose in enumerate(poses)],
        },
        "terrain": {"meshName": movement.mesh_name, "heightAboveM": movement.height_above_m},
        "scene": {
            "name": scene.name,
            "frame": scene.frame_current,
            "frameStart": scene.frame_start,
            "frameEnd": scene.frame_end,
            "fps": context.fps(),
            "aspect": context.aspect(),
            "playing": studio.transport.is_playing,
            "reviewTakeId": review and review.take_id,
        },
        "folder": {"path": str(studio.recorder.folder())},
        "badge": describe_badge(studio),
    }


def describe_badge(studio: Studio) -> str | None:
    if studio.recorder.is_unprotected:
        return "noJournal"
    return "offMesh" if studio.movement.is_off_mesh else None


def describe_readout(stage: Stage) -> dict[str, Any]:
    return {
        "cameraId": stage.target_id,
        "epoch": stage.epoch,
        "pose": stage.target.shot.pose.wire(),
        "frame": stage.frame,
        "subjectDistanceM": stage.subject_distance(),
    }
