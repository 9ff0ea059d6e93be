"""Checks for values from the network. Each returns the clean value or raises a Refusal that names the field."""

from __future__ import annotations

import math
import re
from collections.abc import Callable, Collection
from typing import Any

from . import limits
from .errors import Refusal
from .pose import Pose

Check = Callable[[str, Any], Any]


def invalid(field: str, expected: str, detail: str | None = None) -> Refusal:
    return Refusal("invalid", f"{field} must be {expected}", detail)


def number(low: float, high: float) -> Check:
    def check(field: str, value: Any) -> float:
        if type(value) not in (int, float):
            raise invalid(field, "a number")
        if not low <= value <= high:
            raise invalid(field, f"from {low:g} to {high:g}", "outOfRange")
        return float(value)

    return check


def integer(low: int, high: int) -> Check:
    in_range = number(low, high)

    def check(field: str, value: Any) -> int:
        if not in_range(field, value).is_integer():
            raise invalid(field, "a whole number")
        return int(value)

    return check


def text(longest: int, shortest: int = 1) -> Check:
    def check(field: str, value: Any) -> str:
        # JSON can carry half a surrogate pair, which nothing downstream can encode.
        if not isinstance(value, str) or not shortest <= len(value) <= longest or re.search("[\ud800-\udfff]", value):
            raise invalid(field, f"text of {shortest} to {longest} characters")
        return value

    return check


def flag(field: str, value: Any) -> bool:
    if not isinstance(value, bool):
        raise invalid(field, "true or false")
    return value


def one_of(words: Collection[str]) -> Check:
    def check(field: str, value: Any) -> str:
        if not isinstance(value, str) or value not in words:
            raise invalid(field, f"one of {', '.join(words)}")
        return value

    return check


def nullable(check: Check) -> Check:
    return lambda field, value: None if value is None else check(field, value)


def _numbers(field: str, value: Any, length: int, each: Check) -> tuple[float, ...]:
    if not isinstance(value, list) or len(value) != length:
        raise invalid(field, f"a list of {length} numbers")
    return tuple(each(field, item) for item in value)


stamp = number(-1e15, 1e15)
_coordinate = number(-limits.POSITION_M, limits.POSITION_M)
_component = number(-1e3, 1e3)


def pose(field: str, value: Any) -> Pose:
    if not isinstance(value, dict):
        raise invalid(field, "an object with position and rotation")
    rotation = _numbers("rotation", value.get("rotation"), 4, _component)
    length = math.hypot(*rotation)
    if length < 1e-3:
        raise invalid("rotation", "a unit quaternion")
    return Pose(_numbers("position", value.get("position"), 3, _coordinate), tuple(v / length for v in rotation))


def samples(field: str, value: Any) -> list[tuple[Pose, float | None]]:
    if not isinstance(value, list) or not 1 <= len(value) <= limits.SAMPLES_PER_MESSAGE:
        raise invalid(field, f"a list of 1 to {limits.SAMPLES_PER_MESSAGE} poses")
    return [(pose(field, item), nullable(stamp)("t", item.get("t"))) for item in value]
