from __future__ import annotations

import hmac
import re
import secrets
import unicodedata
from collections import defaultdict
from typing import Any

from ..core import limits
from ..core.errors import Refusal
from ..core.pacing import Allowance

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 8
_LOOKALIKES = str.maketrans("OIL", "011")


class Pairing:
    """The code that opens the door, and the text of the QR that carries it."""

    def __init__(self, hosts: list[str], port: int) -> None:
        self.hosts = hosts
        self.port = port
        self.code = "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))
        tries = limits.WRONG_CODES_PER_MINUTE
        self._tries: defaultdict[str, Allowance] = defaultdict(lambda: Allowance(tries / 60, tries))

    @property
    def text(self) -> str:
        others = f"&alt={','.join(self.hosts[1:])}" if self.hosts[1:] else ""
        return f"ws://{self.hosts[0]}:{self.port}/?token={self.code}{others}"

    def check(self, offered: Any, peer: str, now: float, *, was_paired: bool) -> None:
        """A peer that keeps guessing must wait, even with the right code. A phone that paired before never does."""
        tries = self._tries[peer]
        if (was_paired or tries.has_room(now)) and self._matches(offered):
            return
        if tries.spend(now):
            raise Refusal("badToken", "That is not the code that Blender shows")
        raise Refusal("rateLimited", "Too many wrong codes; wait a minute")

    def _matches(self, offered: Any) -> bool:
        typed = unicodedata.normalize("NFKC", offered[:64]) if isinstance(offered, str) else ""
        plain = re.sub(r"[\s\-\u2010-\u2015]", "", typed).upper().translate(_LOOKALIKES)
        return hmac.compare_digest(plain.encode(errors="replace"), self.code.encode())
