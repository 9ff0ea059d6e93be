from __future__ import annotations

import math
from pathlib import Path

from ..core import clocks, limits
from ..core.clocks import Moment
from ..core.journal import MotionLog
from ..core.motion import LONGEST_BLEND_S
from ..core.takes import Take
from ..preview.video import Video
from .stage import Sample, Stage

FLUSH_S = 0.5
EARLY_STAMP_S = 1.0


class LiveTake:
    """A take from REC until its keys and files are done."""

    def __init__(self, take: Take, videos: list[Video], stage: Stage, rec: Moment, data_folder: Path) -> None:
        self.take = take
        self.videos = videos
        self.camera_ids = {stage.target.camera_id, *(video.recording.camera_id for video in videos)}
        self.rec = rec
        self.log = MotionLog(data_folder, take.id)
        self.stopped_at = math.inf
        self._started_at = self._flushed_at = clocks.now()

        for sample in stage.seeds(rec):
            self.hear(sample)
        # Samples from around the press, which arrived before the word of it did.
        for sample in stage.recent:
            if sample[1].clock is not None and sample[1].since(rec) > -LONGEST_BLEND_S:
                self.hear(sample)
        self.flush()

    @property
    def elapsed(self) -> float:
        return min(clocks.now(), self.stopped_at) - self._started_at

    def seconds_at(self, moment: Moment) -> float:
        """A stamp that cannot be true gives way to our clock: it would key no frame of the take, or hours of them."""
        seconds = moment.since(self.rec)
        is_credible = -EARLY_STAMP_S <= seconds <= self.elapsed + limits.STAMP_LEAD_SECONDS
        return min(max(seconds, 0.0) if is_credible else self.elapsed, limits.TAKE_SECONDS)

    def hear(self, sample: Sample) -> None:
        track, moment, stretch, values = sample
        self.log.add(track, moment.since(self.rec), stretch, *values)

    def is_flush_due(self, now: float) -> bool:
        return now - self._flushed_at >= FLUSH_S

    def flush(self) -> None:
        self._flushed_at = clocks.now()
        self.log.flush(self.seconds_at(Moment.ours(self._flushed_at)))

    def frames_due(self) -> int:
        return int(self.elapsed * self.take.fps) + 1

    def end(self, moment: Moment, reason: str | None) -> None:
        self.stopped_at = clocks.now()
        frames = self.frames_due()
        for video in self.videos:
            video.end(frames)
        self.take.phase, self.take.end_reason = "keying", reason
        self.take.duration_s, self.take.motion_seconds = frames / self.take.fps, self.seconds_at(moment)
        self.flush()
