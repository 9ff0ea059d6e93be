"""Who gets time and pictures, and when."""

from __future__ import annotations

from collections import deque
from statistics import median

SCALES = (1.0, 0.75, 0.5, 0.35)


class DeskShare:
    """Splits Blender's one thread between the phone's pictures and the desk's viewport.

    Each change to the scene costs a redraw at the desk. Where that is cheap the desk follows every pose. Where it is
    not, changes are spaced out so that redraws take a fifth of the time, or a ninth during a take, where each one costs
    frames of the video.
    """

    CHEAP_S = 0.012
    WAIT_PER_REDRAW = 4
    LONGEST_WAIT_S = 1.0
    PATIENCE_IN_A_TAKE = 2

    def __init__(self) -> None:
        self.is_recording = False
        self._costs: deque[float] = deque([0.0], maxlen=3)
        self._left_at: float | None = None
        self._redrawn_at = 0.0

    @property
    def wait(self) -> float:
        cost = sorted(self._costs)[len(self._costs) // 2]
        wait = 0.0 if cost < self.CHEAP_S else min(cost * self.WAIT_PER_REDRAW, self.LONGEST_WAIT_S)
        return wait * self.PATIENCE_IN_A_TAKE if self.is_recording else wait

    def leave(self, now: float, *, changed_scene: bool) -> None:
        self._left_at = now if changed_scene else None

    def enter(self, now: float) -> None:
        if self._left_at is not None:
            self._costs.append(now - self._left_at)
            self._redrawn_at = now

    def is_due(self, now: float) -> bool:
        return now - self._redrawn_at >= self.wait


class PictureWindow:
    """One phone's unacknowledged pictures. A slow link gets smaller and rarer pictures, never later ones."""

    IN_FLIGHT = 2
    SLOW_S = 0.12
    QUICK_S = 0.04
    STREAK_TO_SHRINK = 3
    STREAK_TO_GROW = 30

    def __init__(self) -> None:
        self._sent: dict[int, float] = {}
        self._level = 0
        self._streak = 0

    @property
    def is_open(self) -> bool:
        return len(self._sent) < self.IN_FLIGHT

    @property
    def scale(self) -> float:
        return SCALES[self._level]

    def sent(self, sequence: int, now: float) -> None:
        self._sent[sequence] = now

    def acknowledge(self, sequence: int, unanswered_at: float) -> None:
        """`unanswered_at` is when we last looked and found no answer: time that Blender was busy is not the link's."""
        if sequence in self._sent:
            self._judge(unanswered_at - self._sent[sequence])
        self._sent = {later: at for later, at in self._sent.items() if later > sequence}

    def _judge(self, seconds: float) -> None:
        if seconds > self.SLOW_S:
            self._streak = min(self._streak, 0) - 1
        else:
            self._streak = max(self._streak, 0) + 1 if seconds < self.QUICK_S else 0
        if self._streak <= -self.STREAK_TO_SHRINK:
            self._level, self._streak = min(self._level + 1, len(SCALES) - 1), 0
        elif self._streak >= self.STREAK_TO_GROW:
            self._level, self._streak = max(self._level - 1, 0), 0


class DrawScale:
    """A scene that draws slowly gets smaller pictures, but only as far as that makes it faster."""

    SLOW_S = 0.1
    WORTHWHILE = 0.85
    DRAWS = 5

    def __init__(self) -> None:
        self._costs = [deque[float](maxlen=self.DRAWS) for _ in SCALES]
        self._level = 0

    @property
    def scale(self) -> float:
        return SCALES[self._level]

    def drew(self, seconds: float) -> None:
        self._costs[self._level].append(seconds)
        cost = self._cost(self._level)
        if cost is None:
            return
        if self._level > 0 and cost < self.SLOW_S / 2:  # The scene has become lighter.
            self._costs[self._level].clear()
            self._level -= 1
            self._costs[self._level].clear()
        elif self._level > 0 and not self._helps(self._level):
            self._level -= 1
        elif cost > self.SLOW_S and self._level + 1 < len(SCALES) and self._helps(self._level + 1):
            self._level += 1

    def _cost(self, level: int) -> float | None:
        return median(self._costs[level]) if len(self._costs[level]) == self.DRAWS else None

    def _helps(self, level: int) -> bool:
        """Whether that level is faster than the one above, or is yet to be tried."""
        larger, smaller = self._cost(level - 1), self._cost(level)
        return larger is None or smaller is None or smaller < larger * self.WORTHWHILE


class Allowance:
    """A token bucket."""

    def __init__(self, per_second: float, burst: float) -> None:
        self._per_second = per_second
        self._burst = self._left = burst
        self._at: float | None = None

    def has_room(self, now: float) -> bool:
        if self._at is not None:
            self._left = min(self._burst, self._left + (now - self._at) * self._per_second)
        self._at = now
        return self._left >= 1

    def spend(self, now: float) -> bool:
        if not self.has_room(now):
            return False
        self._left -= 1
        return True


def picture_size(aspect: float, long_side: float) -> tuple[int, int]:
    """Even on both sides, as H.264 needs."""
    width, height = (long_side, long_side / aspect) if aspect >= 1 else (long_side * aspect, long_side)
    return max(2 * round(width / 2), 4), max(2 * round(height / 2), 4)
