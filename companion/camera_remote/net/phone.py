from __future__ import annotations

import asyncio
from collections.abc import Awaitable
from contextlib import suppress
from typing import TYPE_CHECKING, Any

from tornado.websocket import WebSocketClosedError, WebSocketHandler

from ..core import clocks, limits
from ..core.calls import CALLS, PROTOCOL, check_call
from ..core.errors import Refusal, log
from ..core.pacing import Allowance
from . import rpc

if TYPE_CHECKING:
    from .server import Server

POLICY_VIOLATION = 1008
PING_SECONDS = 5
MISSED_PINGS = 3
LONGEST_READ_S = 0.25


class Phone(WebSocketHandler):
    """One socket. It answers nothing but `hello` until that has brought the right code."""

    def initialize(self, server: Server) -> None:
        self.device_id = ""
        self.clock = clocks.PhoneClock()
        self.unsent_bytes = 0
        self._server = server
        self._allowance = Allowance(limits.MESSAGES_PER_SECOND, limits.MESSAGE_BURST)
        self._missed_pings = 0
        self._is_dismissed = False

    def check_origin(self, origin: str) -> bool:
        return True  # The code is the guard; the simulator and React Native send origins of their own.

    def log_exception(self, kind: Any, error: Any, trace: Any) -> None:
        # Tornado's own report would quote the URL, which may hold the code.
        log.error("Camera Remote: a socket failed", exc_info=(kind, error, trace))

    def open(self, *args: str, **kwargs: str) -> None:
        self.set_nodelay(True)
        self._server.opened(self)
        self._server.loop.call_later(limits.HELLO_SECONDS, self._require_hello)
        self._server.loop.call_later(PING_SECONDS, self._check_alive)

    def on_close(self) -> None:
        self._is_dismissed = True
        self._server.closed(self)

    def on_pong(self, data: bytes) -> None:
        self._missed_pings = 0

    def on_message(self, message: str | bytes) -> Awaitable[None] | None:
        """Tornado reads on for as long as messages wait, unless it is given something to await.

        So after a stall a phone's backlog is read in one go, but no flood keeps Blender's thread.
        """
        self._missed_pings = 0
        if not (self._is_dismissed or self._server.is_closing):
            self._receive(message)
        has_time = clocks.now() - self._server.listening_since < LONGEST_READ_S
        return None if has_time and self.device_id and not self._is_dismissed else asyncio.sleep(0)

    def notify(self, method: str, params: dict[str, Any]) -> None:
        self.send(rpc.notification(method, params))

    def send(self, frame: str | bytes) -> None:
        """Never waits, and may be called while the server's loop is not running."""
        self.unsent_bytes += len(frame)
        if self.unsent_bytes > limits.UNSENT_BYTES:
            self.dismiss("tooSlow")
        else:
            self._server.loop.call_soon(self._write, frame)

    def dismiss(self, reason: str) -> None:
        if not self._is_dismissed:
            self._is_dismissed = True
            self._server.loop.call_soon(self.close, POLICY_VIOLATION, reason)
            self._server.loop.call_soon(self._server.closed, self)

    def _receive(self, message: str | bytes) -> None:
        if not self._allowance.spend(clocks.now()):
            self.send(rpc.error(None, Refusal("rateLimited", "Too many messages")))
            self.dismiss("rateLimited")
            return
        try:
            request = rpc.parse(message)
        except rpc.Malformed as malformed:
            self.send(rpc.error(malformed.request_id, malformed))
            return
        try:
            value = self._answer(request)
            if request.id is not None:
                self.send(rpc.result(request, value or {}))
        except Refusal as refusal:
            self.send(rpc.refusal_of(request, refusal))
        except Exception as fault:
            log.exception("Camera Remote: %s failed", request.method)
            self.send(rpc.refusal_of(request, Refusal("failed", f"Blender could not do that: {fault}")))

    def _answer(self, request: rpc.Request) -> dict[str, Any] | None:
        if request.method == "hello":
            self._pair(request.params)
        elif not self.device_id:
            raise Refusal("badToken", "hello must come first")
        elif request.method not in CALLS:
            raise rpc.Malformed(rpc.METHOD_NOT_FOUND, "There is no such method")
        return self._server.host.handle(self, request)

    def _pair(self, params: dict[str, Any]) -> None:
        if self.device_id:
            raise Refusal("invalid", "This socket has already said hello")
        self._server.check_code(params.get("token"), self.request.remote_ip or "", params.get("deviceId") or "")
        if params.get("protocol") != PROTOCOL or params["protocol"] is True:
            raise Refusal("incompatible", f"This companion speaks protocol {PROTOCOL}")
        self._server.pair(self, check_call("hello", params, None)["device_id"])

    def _write(self, frame: str | bytes) -> None:
        def written(outcome: asyncio.Future[None]) -> None:
            self.unsent_bytes -= len(frame)
            if not outcome.cancelled():
                outcome.exception()  # A closed socket is reported through on_close.

        with suppress(WebSocketClosedError):
            self.write_message(frame, binary=isinstance(frame, bytes)).add_done_callback(written)

    def _require_hello(self) -> None:
        if not self.device_id:
            self.dismiss("noHello")

    def _check_alive(self) -> None:
        """Counts pings and not seconds, so that a frozen Blender does not blame the phone."""
        self._missed_pings += 1
        if self._missed_pings > MISSED_PINGS:
            self.dismiss("silent")
        if not self._is_dismissed:
            self._server.loop.call_later(PING_SECONDS, self._check_alive)
            with suppress(WebSocketClosedError, OSError):
                self.ping()
