from __future__ import annotations

from typing import Any

from .errors import Refusal

ROLES = ("director", "camera", "focus")
OPERATOR = ("director", "camera")
OPTICS = ("director", "focus")
AWAY_SECONDS = 75.0


class Roles:
    """Which phone holds which role. Director and the two-person crew exclude each other."""

    def __init__(self) -> None:
        self._role_of: dict[str, str] = {}
        self._away_since: dict[str, float] = {}

    def of(self, device: str) -> str | None:
        return self._role_of.get(device)

    def holder(self, *roles: str) -> str | None:
        return next((device for device, role in self._role_of.items() if role in roles), None)

    def presence(self, role: str) -> str | None:
        device = self.holder(role)
        if device is None:
            return None
        return "away" if device in self._away_since else "connected"

    def available(self, device: str) -> list[str]:
        others = {role for holder, role in self._role_of.items() if holder != device}
        if "director" in others:
            return []
        return [role for role in ROLES if role not in others and not (role == "director" and others)]

    def claim(self, device: str, role: str) -> None:
        if role not in self.available(device):
            raise Refusal("roleTaken", f"Another phone's role rules out {role}")
        self._role_of[device] = role

    def release(self, device: str) -> None:
        self._role_of.pop(device, None)
        self._away_since.pop(device, None)

    def mark_away(self, device: str, now: float) -> None:
        if device in self._role_of:
            self._away_since[device] = now

    def mark_back(self, device: str) -> None:
        self._away_since.pop(device, None)

    def overdue(self, now: float) -> list[str]:
        return [device for device, since in self._away_since.items() if now - since > AWAY_SECONDS]

    def wire(self, device: str) -> dict[str, Any]:
        return {"mine": self.of(device), "available": self.available(device), **{r: self.presence(r) for r in ROLES}}
