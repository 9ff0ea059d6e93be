from __future__ import annotations

import uuid
from typing import Any, NamedTuple

import bpy

from ..core.errors import Refusal
from ..core.names import composed
from . import compat, context, shot
from .keying import SOURCE_MARK, TAKE_MARK


class _Known(NamedTuple):
    address: int
    key: tuple[str, str | None]


def _identify(camera: Any) -> _Known:
    return _Known(camera.as_pointer(), (camera.name, camera.library and camera.library.filepath))


class Cameras:
    """The scene's cameras under ids that last through renames and undo, with nothing written into the file."""

    def __init__(self) -> None:
        self.keyed: dict[str, str] = {}  # Take id → the name of its keyed camera.
        self._known: dict[str, _Known] = {}
        self._parents: set[int] = set()

    def ids(self) -> list[str]:
        return list(self._known)

    def has_children(self, camera_id: str | None) -> bool:
        return camera_id in self._known and self._known[camera_id].address in self._parents

    def scan(self) -> None:
        """Looks at every object, so it runs after edits and never at each tick."""
        objects = list(context.scene().objects)
        self._parents = {parent.as_pointer() for item in objects if (parent := item.parent)}
        cameras = [item for item in objects if item.type == "CAMERA"]
        by_name = sorted(
            cameras, key=lambda camera: str(camera.name), reverse=True
        )  # An original wins over its copies.
        self.keyed = {camera[TAKE_MARK]: camera.name for camera in by_name if TAKE_MARK in camera}

        present = [_identify(camera) for camera in cameras if TAKE_MARK not in camera]
        unclaimed = {known.key: known for known in present}
        found = {camera_id: unclaimed.pop(old.key, None) for camera_id, old in self._known.items()}
        renamed = {known.address: known for known in unclaimed.values()}
        for camera_id, old in self._known.items():
            found[camera_id] = found[camera_id] or renamed.pop(old.address, None)
        found.update({uuid.uuid4().hex: known for known in renamed.values()})
        self._known = {camera_id: known for camera_id, known in found.items() if known}

    def find(self, camera_id: str | None) -> Any:
        if camera_id not in self._known:
            return None
        camera = bpy.data.objects.get(self._known[camera_id].key)
        if camera is None or camera.type != "CAMERA":
            self.scan()
            return self.find(camera_id)
        return camera

    def find_all(self) -> dict[str, Any]:
        """In one pass: Blender finds an object by name by going through all of them."""
        by_key = {_identify(item).key: item for item in bpy.data.objects if item.type == "CAMERA"}
        found = {each: by_key.get(known.key) or self.find(each) for each, known in self._known.items()}
        return {camera_id: camera for camera_id, camera in found.items() if camera}

    def get(self, camera_id: str) -> Any:
        camera = self.find(camera_id)
        if camera is None:
            raise Refusal("notFound", "There is no such camera")
        return camera

    def editable(self, camera_id: str) -> Any:
        camera = self.get(camera_id)
        if camera.library or camera.override_library:
            raise Refusal("invalid", "That camera is linked from another file", "linkedCamera")
        return camera

    def default_id(self) -> str | None:
        """The scene's camera, or its source when that is a take."""
        active = context.scene().camera
        name = active and active.get(SOURCE_MARK, active.name)
        matches = [camera_id for camera_id, known in self._known.items() if known.key[0] == name]
        return next(iter(matches or self._known), None)

    def add(self, camera_id: str, name: str, start: shot.Shot) -> None:
        if camera_id in self._known:
            raise Refusal("invalid", "A camera has that id already")
        self._check_name(name, None)
        scene = context.scene()
        camera = bpy.data.objects.new(name, bpy.data.cameras.new(name))
        camera.data.clip_start /= context.metres_per_unit()
        camera.data.clip_end /= context.metres_per_unit()
        shot.write_pose(camera, start.pose)
        shot.write_optics(camera, start.optics, blur=False)
        scene.collection.objects.link(camera)
        scene.camera = scene.camera or camera
        self._known[camera_id] = _identify(camera)

    def rename(self, camera_id: str, name: str) -> None:
        camera = self.editable(camera_id)
        self._check_name(name, camera)
        camera.name = name
        self._known[camera_id] = _identify(camera)

    def delete(self, camera_id: str) -> None:
        camera = self.editable(camera_id)
        # Its children stay where they are, as they do when it is deleted at the desk.
        for child in camera.children:
            world = child.matrix_world.copy()
            child.parent = None
            child.matrix_world = world
        bpy.data.objects.remove(camera)
        del self._known[camera_id]

    def _check_name(self, name: str, camera: Any) -> None:
        if len(name.encode()) > compat.NAME_BYTES:
            raise Refusal("invalid", f"This Blender keeps at most {compat.NAME_BYTES} bytes of a name", "nameTooLong")
        if any(composed(item.name) == name and item != camera for item in bpy.data.objects):
            raise Refusal("nameTaken", "An object in this file has that name")
