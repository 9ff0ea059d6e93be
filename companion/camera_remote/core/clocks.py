"""Phones stamp in milliseconds on their own clocks. The companion counts in seconds on its own."""

from __future__ import annotations

import math
import time
from collections import deque
from typing import NamedTuple

RECENT_SECONDS = 20.0

# time.monotonic moves in steps of 16 ms on Windows.
now = time.perf_counter


class PhoneClock:
    """Relates a phone's clock to ours by the smallest recent `arrival - t`: the message that waited least."""

    def __init__(self) -> None:
        self._candidates: deque[tuple[float, float]] = deque()
        self.newest_t = -math.inf

    @property
    def offset(self) -> float:
        return self._candidates[0][1] if self._candidates else 0.0

    def observe(self, t: float, arrival: float) -> None:
        offset = arrival - t / 1000
        self.newest_t = max(self.newest_t, t)
        while self._candidates and self._candidates[-1][1] >= offset:
            self._candidates.pop()
        self._candidates.append((arrival, offset))
        while self._candidates[0][0] < arrival - RECENT_SECONDS:
            self._candidates.popleft()

    def moment(self, t: float | None, arrival: float) -> Moment:
        if t is None:
            return Moment.ours(arrival)
        self.observe(t, arrival)
        return Moment(t, self)


class Moment(NamedTuple):
    """A time on a phone's clock, or on ours. Between two moments of one phone, the network plays no part."""

    t: float
    clock: PhoneClock | None

    @classmethod
    def ours(cls, seconds: float) -> Moment:
        return cls(seconds * 1000, None)

    def local(self) -> float:
        return self.t / 1000 + (self.clock.offset if self.clock else 0.0)

    def since(self, other: Moment) -> float:
        return (self.t - other.t) / 1000 if self.clock is other.clock else self.local() - other.local()
