"""Names that users type, and the file names made from them."""

from __future__ import annotations

import itertools
import re
import unicodedata
from collections.abc import Callable
from pathlib import Path
from typing import Any

from . import checks, limits
from .errors import Refusal

_FILLERS = "\u115f\u1160\u2800\u3164\uffa0"  # Hangul and Braille characters that show as nothing.
_any_text = checks.text(limits.MESSAGE_BYTES, 0)


def composed(name: str) -> str:
    return unicodedata.normalize("NFC", name)


def folded(name: str) -> str:
    """Equal for file names that macOS or Windows takes for the same, so a folder can be copied there whole."""
    return composed(name).casefold()


def file_names(folder: Path) -> set[str]:
    try:
        return {folded(path.name) for path in folder.iterdir()}
    except OSError:
        return set()


def clean_name(field: str, value: Any) -> str:
    name = composed(_any_text(field, value)).strip()
    if all(unicodedata.category(character) in ("Cf", "Zs", "Mn") or character in _FILLERS for character in name):
        raise Refusal("invalid", "The name is blank", "nameBlank")
    if len(name) > limits.NAME_LENGTH:
        raise Refusal("invalid", f"A name has at most {limits.NAME_LENGTH} characters", "nameTooLong")
    if any(unicodedata.category(character) in ("Cc", "Zl", "Zp") for character in name):
        raise Refusal("invalid", "A name cannot hold line breaks or control characters", "nameCharacters")
    return name


def _file_part(name: str, longest_bytes: int, fallback: str) -> str:
    """Letters, digits and dashes only: no system, and no part of Blender, reads anything into those."""
    plain = re.sub(r"[^\w-]+", "-", composed(name))
    return plain.encode()[:longest_bytes].decode(errors="ignore").strip("-") or fallback


def take_name(file_stem: str, camera_name: str, index: int, is_taken: Callable[[str], bool]) -> str:
    """Such as street_CamA_T003. It fits the 63 bytes of an object name, so a video and its keyed camera share it."""
    name = f"{_file_part(file_stem, 24, 'untitled')}_{_file_part(camera_name, 27, 'Camera')}_T{index:03d}"
    candidates = itertools.chain([name], (f"{name}_{number}" for number in itertools.count(2)))
    return next(candidate for candidate in candidates if not is_taken(candidate))
