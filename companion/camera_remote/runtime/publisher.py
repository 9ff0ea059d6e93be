from __future__ import annotations

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any

from ..core import clocks
from ..net.phone import Phone
from . import state
from .studio import Studio

SETTLE_S = 0.3
READOUT_S = 0.1
OPTICS_S = 1 / 30
BACKLOG_BYTES = 256 * 1024


@dataclass
class _Mirror:
    """What one phone has been told."""

    phone: Phone
    sections: dict[str, Any]
    streams: dict[str, Any] = field(default_factory=dict)


class Publisher:
    """Tells phones what changed. A tick compares a few plain values, and reads the scene only if they differ."""

    def __init__(self, studio: Studio, on_change: Callable[[], None]) -> None:
        self._studio = studio
        self._on_change = on_change
        self._mirrors: dict[str, _Mirror] = {}
        self._book = studio.library.book
        self._records: dict[str, dict[str, Any]] = {"takes": {}, "recordings": {}}
        self._keyed: set[tuple[str | None, str | None]] = set()
        self._signs: tuple[Any, ...] = ()
        self._desk_view: tuple[Any, ...] = ()
        self._published_at = 0.0
        self._streamed_at = {"optics": 0.0, "readout": 0.0}

    def welcome(self, phone: Phone) -> dict[str, Any]:
        self.publish()
        sections = {**state.describe_sections(self._studio), "roles": self._studio.roles.wire(phone.device_id)}
        self._mirrors[phone.device_id] = _Mirror(phone, sections)
        self.knows_optics(phone)
        return {**sections, **state.describe_lists(self._studio, self._book.takes.values())}

    def forget(self, phone: Phone) -> None:
        self._mirrors.pop(phone.device_id, None)

    def knows_optics(self, phone: Phone) -> None:
        """The phone that made a change gets no echo of it."""
        if self._studio.stage.driver:
            self._mirrors[phone.device_id].streams["optics"] = self._optics()

    def advance(self, now: float) -> None:
        stage = self._studio.stage
        has_settled = self._published_at < stage.changed_at < now - SETTLE_S
        if has_settled or self._studio.library.book.changed or self._signs != self._read_signs():
            self.publish()
        if stage.driver and self._mirrors:
            self._stream("optics", OPTICS_S, now, self._optics)
            self._stream("readout", READOUT_S, now, lambda: state.describe_readout(stage))

    def publish(self) -> None:
        studio = self._studio
        self._signs, self._published_at = self._read_signs(), clocks.now()
        if self._book is not studio.library.book:
            self._close_book()
        lists = self._changed_lists()
        sections = state.describe_sections(studio) if self._mirrors else {}
        for device, mirror in self._mirrors.items():
            current = {**sections, "roles": studio.roles.wire(device)}
            changed = {name: value for name, value in current.items() if value != mirror.sections[name]}
            mirror.sections = current
            if changed or lists:
                mirror.phone.notify("state", {**changed, **lists})

        desk_view = (studio.roles.wire(""), len(self._mirrors))
        if lists or desk_view != self._desk_view:
            self._desk_view = desk_view
            self._on_change()

    def _close_book(self) -> None:
        """A take that ended with its scene or file gives its reason before the lists are replaced."""
        takes = [take for take in self._book.takes.values() if take.id in self._book.changed]
        for mirror in self._mirrors.values() if takes else ():
            mirror.phone.notify("state", {"takes": [state.describe_take(self._studio, take) for take in takes]})

    def _read_signs(self) -> tuple[Any, ...]:
        studio, stage = self._studio, self._studio.stage
        modes = (studio.movement.robot, stage.focus.subject, stage.focus.is_following, studio.transport.is_playing)
        return stage.epoch, studio.settings.folder, state.describe_badge(studio), *modes

    def _changed_lists(self) -> dict[str, Any]:
        studio, book = self._studio, self._studio.library.book
        keyed = {*studio.stage.cameras.keyed.items(), (studio.library.used_take_id(), None)}
        touched = book.changed | {take_id for take_id, _ in keyed ^ self._keyed}
        self._keyed, book.changed = keyed, set()
        lists = state.describe_lists(studio, [book.takes[take_id] for take_id in touched if take_id in book.takes])

        is_new_book, self._book = book is not self._book, book
        if is_new_book:
            self._records = {name: {} for name in lists}
        changed: dict[str, Any] = {}
        for name, records in lists.items():
            if fresh := [record for record in records if self._records[name].get(record["id"]) != record]:
                self._records[name].update((record["id"], record) for record in fresh)
                changed[name] = fresh
        return {**lists, "replaceLists": True} if is_new_book else changed

    def _optics(self) -> dict[str, Any]:
        return {"cameraId": self._studio.stage.target_id, **self._studio.stage.target.shot.optics}

    def _stream(self, method: str, interval: float, now: float, describe: Callable[[], dict[str, Any]]) -> None:
        if now - self._streamed_at[method] < interval:
            return
        self._streamed_at[method] = now
        params = describe()
        for mirror in self._mirrors.values():
            if mirror.streams.get(method) != params and mirror.phone.unsent_bytes < BACKLOG_BYTES:
                mirror.streams[method] = params
                mirror.phone.notify(method, params)
