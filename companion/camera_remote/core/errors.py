from __future__ import annotations

import logging
from collections.abc import Iterator
from contextlib import contextmanager

log = logging.getLogger("camera_remote")


class Refusal(Exception):  # noqa: N818  (an answer, not a fault)
    """A "no" for the phone. `reason` and `detail` are stable words that the app translates."""

    def __init__(self, reason: str, message: str, detail: str | None = None) -> None:
        super().__init__(message)
        self.reason = reason
        self.detail = detail

    def data(self) -> dict[str, str]:
        return {"reason": self.reason, "detail": self.detail} if self.detail else {"reason": self.reason}


class FaultGuard:
    """Keeps a fault in one step from costing the others. A fault that repeats at every tick is logged once."""

    def __init__(self) -> None:
        self._last: dict[str, str] = {}

    @contextmanager
    def __call__(self, step: str) -> Iterator[None]:
        try:
            yield
        except Exception as error:
            if self._last.get(step) != repr(error):
                self._last[step] = repr(error)
                log.exception("Camera Remote: %s failed", step)
