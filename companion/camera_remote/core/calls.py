"""The protocol's calls: who may make each, and what it takes. Handlers get only what passed here."""

from __future__ import annotations

import re
from collections.abc import Mapping
from functools import cache
from types import MappingProxyType
from typing import Any, NamedTuple

from . import limits
from .checks import Check, flag, integer, nullable, number, one_of, samples, stamp, text
from .errors import Refusal
from .names import clean_name
from .robot import CURVES
from .roles import OPERATOR, OPTICS, ROLES
from .takes import PHONE_STATES

PROTOCOL = 1
CAPABILITIES = ("reset", "playback", "autoSave", "viewfinder", "keyedTakes")
MODES = ("dop", "joystick", "robot", "terrain")


class Call(NamedTuple):
    roles: tuple[str, ...] | None  # None: any paired phone, with or without a role
    required: Mapping[str, Check] = MappingProxyType({})
    optional: Mapping[str, Check] = MappingProxyType({})


def _ranged(name: str) -> dict[str, Check]:
    return {name: number(*limits.RANGES[name])}


_ID = {"id": text(128)}
_NAME: dict[str, Check] = {"name": clean_name}
_T = {"t": stamp}
_COUNTER = integer(0, 2**32 - 1)
_POINT = {"x": number(0, 1), "y": number(0, 1)}
_SEGMENT = {**_ranged("segmentSeconds"), "curve": one_of(CURVES)}
_STREAMED = {**_T, "cameraId": text(128)}

CALLS = {
    "hello": Call(None, {"deviceId": text(128)}, {"role": one_of(ROLES)}),
    "ping": Call(None, {}, _T),
    "role.claim": Call(None, {"role": nullable(one_of(ROLES))}),
    "camera.list": Call(None),
    "camera.add": Call(OPERATOR, {**_ID, **_NAME}),
    "camera.rename": Call(OPERATOR, {**_ID, **_NAME}),
    "camera.delete": Call(OPERATOR, _ID),
    "camera.setTarget": Call(OPERATOR, _ID),
    "camera.setRecord": Call(OPERATOR, {**_ID, "record": flag}),
    "pose": Call(OPERATOR, {"cameraId": text(128), "epoch": _COUNTER, "samples": samples}),
    "lens": Call(OPTICS, _ranged("lensMm"), _STREAMED),
    "aperture": Call(OPTICS, _ranged("fStop"), _STREAMED),
    "focus": Call(OPTICS, _ranged("focusDistanceM"), _STREAMED),
    "focus.pick": Call(OPTICS, _POINT, {"sequence": _COUNTER}),
    "subject.set": Call(OPTICS, {**_POINT, "follow": flag}, {"sequence": _COUNTER}),
    "subject.follow": Call(OPTICS, {"follow": flag}),
    "subject.clear": Call(OPTICS),
    "mode.set": Call(OPERATOR, {"mode": one_of(MODES)}),
    "pause": Call(OPERATOR, {"paused": flag}),
    "robot.capture": Call(OPERATOR, {**_ID, **_NAME, **_SEGMENT}),
    "robot.update": Call(OPERATOR, _ID, {**_NAME, **_SEGMENT}),
    "robot.delete": Call(OPERATOR, _ID),
    "robot.run": Call(OPERATOR),
    "robot.stop": Call(OPERATOR),
    "terrain.meshes": Call(OPERATOR),
    "terrain.select": Call(OPERATOR, {"meshName": nullable(text(256)), **_ranged("heightAboveM")}),
    "rec.start": Call(OPERATOR, {}, {**_ID, **_T, "play": flag}),
    "rec.stop": Call(OPERATOR, {}, {"takeId": text(128), **_T, "autoSave": flag}),
    "recording.report": Call(OPERATOR, {**_ID, "phoneState": one_of(PHONE_STATES)}, {"errorText": text(500, 0)}),
    "take.use": Call(OPERATOR, _ID),
    "take.rebuild": Call(OPERATOR, _ID),
    "take.review": Call(OPERATOR, {"id": nullable(text(128))}),
    "scene.seek": Call(OPERATOR, {"frame": integer(-limits.FRAME, limits.FRAME)}),
    "play": Call(OPERATOR),
    "stop": Call(OPERATOR),
    "reset": Call(OPERATOR),
    "folder.get": Call(None),
    "folder.pick": Call(OPERATOR),
    "viewfinder.start": Call(ROLES, {}, {"maxWidth": number(16, 16384)}),
    "viewfinder.stop": Call(None),
    "viewfinder.ack": Call(None, {"sequence": _COUNTER}),
}


@cache
def snake_case(name: str) -> str:
    return re.sub("[A-Z]", lambda capital: f"_{capital[0].lower()}", name).replace(".", "_")


def check_call(method: str, params: dict[str, Any], role: str | None) -> dict[str, Any]:
    """The call's clean params under their Python names. Unknown params are left out, as are optional nulls."""
    call = CALLS[method]
    if call.roles is not None and role not in call.roles:
        raise Refusal("wrongRole", f"{method} is for the role {' or '.join(call.roles)}")
    if missing := [field for field in call.required if field not in params]:
        raise Refusal("invalid", f"{method} needs {', '.join(missing)}")
    given = {field: check for field, check in call.optional.items() if params.get(field) is not None}
    return {snake_case(field): check(field, params[field]) for field, check in {**call.required, **given}.items()}
