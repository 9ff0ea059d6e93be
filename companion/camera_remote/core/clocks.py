"""Phones stamp in milliseconds on their own clocks. The companion counts in seconds on its own."""

from __future__ import annotations

import math
import time
from collections import deque
from typing import NamedTuple

RECENT_SECONDS = 20.0
AGREEMENT_S = 2.0

# time.monotonic moves in steps of 16 ms on Windows.
now = time.perf_counter


class PhoneClock:
    """Relates a phone's clock to ours by the smallest recent `arrival - t`: the message that waited least.

    Each socket has one. If it agrees with that of the phone's socket before, the phone's clock ran on through the drop,
    and their stamps are on one timeline.
    """

    def __init__(self) -> None:
        self.newest_t = -math.inf
        self.timeline = object()
        self._candidates: deque[tuple[float, float]] = deque()
        self._earlier: tuple[object, float] | None = None

    @property
    def offset(self) -> float:
        return self._candidates[0][1] if self._candidates else 0.0

    def succeed(self, earlier: PhoneClock) -> None:
        self._earlier = (earlier.timeline, earlier.offset) if earlier._candidates else earlier._earlier

    def observe(self, t: float, arrival: float) -> None:
        offset = arrival - t / 1000
        self.newest_t = max(self.newest_t, t)
        while self._candidates and self._candidates[-1][1] >= offset:
            self._candidates.pop()
        self._candidates.append((t, offset))
        # Recent on the phone's clock: what waited for a frozen Blender must not push out what did not.
        while abs(t - self._candidates[0][0]) > RECENT_SECONDS * 1000:
            self._candidates.popleft()
        if self._earlier and abs(self.offset - self._earlier[1]) < AGREEMENT_S:
            self.timeline, self._earlier = self._earlier[0], None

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
        if self.clock and other.clock and self.clock.timeline is other.clock.timeline:
            return (self.t - other.t) / 1000
        return self.local() - other.local()
