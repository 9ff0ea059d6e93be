"""Under which file and scene name each of a scene's takes was journalled.

It is saved with the scene, so the takes are found again however the file was renamed or moved since.
"""

from __future__ import annotations

import json
from contextlib import suppress
from typing import Any

PROPERTY = "camera_remote_takes"


def load(scene: Any) -> dict[str, tuple[str, str]]:
    with suppress(ValueError, TypeError, AttributeError):
        stored = json.loads(scene.get(PROPERTY, "{}"))
        return {take_id: (str(path), str(name)) for take_id, (path, name) in stored.items()}
    return {}


def note(scene: Any, take_id: str, identity: tuple[str, str]) -> None:
    scene[PROPERTY] = json.dumps({**load(scene), take_id: identity})
