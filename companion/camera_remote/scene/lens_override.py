"""Writes optics to a camera's own data, so that edits at the desk meanwhile are never lost.

Where keys, drivers, a focus object or another camera also have a say in that data, the values are only on loan. What
they replaced is noted on the data itself, so `restore_all` also mends what an undo step or the last session caught.
"""

from __future__ import annotations

from typing import Any

import bpy

from . import compat

LOAN = "camera_remote_loan"
FOCUS = "dof.focus_distance"


def is_animated(block: Any) -> bool:
    animation = block.animation_data
    return bool(animation and (animation.action or animation.drivers or animation.nla_tracks))


def is_keyed(data: Any, path: str) -> bool:
    animation = data.animation_data
    players = [animation, *_strips_in(animation.nla_tracks)]
    curves = (curve for player in players if player.action for curve in compat.fcurves_of(player.action))
    return bool(_driver(data, path)) or any(curve.data_path == path for curve in curves)


def write(data: Any, values: dict[str, float]) -> None:
    """`values` are by data path."""
    is_shared = data.users - data.use_fake_user > 1
    if LOAN not in data and (data.library or data.dof.focus_object or is_shared or is_animated(data)):
        data[LOAN] = {"own": {}, "written": {}, "muted": {}}
    loan = data.get(LOAN)
    if loan and FOCUS in values and data.dof.focus_object:
        loan["focus_object"] = data.dof.focus_object
        data.dof.focus_object = None

    for path, value in values.items():
        if loan and not _is_ours(data, path):
            loan["own"][path] = data.path_resolve(path)  # Newer than any noted: the keys or the desk set it.
        if loan and (driver := _driver(data, path)) and not driver.mute:
            driver.mute = loan["muted"][path] = True
        _set(data, path, value)
        if loan:
            loan["written"][path] = data.path_resolve(path)


def restore_all() -> bool:
    """Returns whether there was anything to restore."""
    lent = [data for data in bpy.data.cameras if LOAN in data]
    for data in lent:
        loan = data[LOAN]
        for path, value in loan["own"].items():
            if _is_ours(data, path):
                _set(data, path, value)
        for path in loan["muted"]:
            if driver := _driver(data, path):
                driver.mute = False
        if (aim := loan.get("focus_object")) and aim.users > 1:  # Else it was deleted, and only the loan kept it.
            data.dof.focus_object = data.dof.focus_object or aim
        del data[LOAN]
    return bool(lent)


def _strips_in(holders: Any) -> list[Any]:
    """Of NLA tracks, and of the meta strips on them."""
    return [each for holder in holders for each in (*holder.strips, *_strips_in(holder.strips))]


def _is_ours(data: Any, path: str) -> bool:
    return bool(data[LOAN]["written"].get(path) == data.path_resolve(path))


def _driver(data: Any, path: str) -> Any:
    return data.animation_data and data.animation_data.drivers.find(path)


def _set(data: Any, path: str, value: float) -> None:
    part, _, name = path.rpartition(".")
    setattr(data.dof if part else data, name, value)
