"""Tornado on a private event loop that Blender's timer steps. There is no thread."""

from __future__ import annotations

import asyncio
import errno
import socket
from pathlib import Path
from typing import Any, Protocol

from tornado.httpserver import HTTPServer
from tornado.iostream import IOStream
from tornado.netutil import bind_sockets
from tornado.web import Application

from ..core import clocks, limits
from ..core.errors import Refusal
from .addresses import LOOPBACK, is_local, own_hosts
from .downloads import Download
from .pairing import Pairing
from .phone import Phone
from .rpc import Request

DEFAULT_PORT = 8765
PORTS_TO_TRY = 20
STEP_S = 0.001
DOWNLOAD_SHARE = 0.25
SHORT_ABSENCE_S = 0.01
LONGEST_DOWNLOAD_STEP_S = 0.02


class Host(Protocol):
    """What the server serves."""

    def handle(self, phone: Phone, request: Request) -> dict[str, Any] | None: ...
    def phone_dropped(self, phone: Phone) -> None: ...
    def video_path(self, recording_id: str) -> Path | None: ...


class _LocalServer(HTTPServer):
    """Counts every stream itself: Tornado forgets one that became a WebSocket, and Windows can watch only 512."""

    def initialize(self, *arguments: Any, **options: Any) -> None:
        super().initialize(*arguments, **options)
        self.peers: dict[IOStream, str] = {}

    def handle_stream(self, stream: IOStream, address: tuple[Any, ...]) -> None:
        self.peers = {each: peer for each, peer in self.peers.items() if not each.closed()}
        if may_connect(address[0], list(self.peers.values())):
            self.peers[stream] = address[0]
            super().handle_stream(stream, address)
        else:
            stream.close()


def may_connect(peer: str, connected: list[str]) -> bool:
    has_room = len(connected) < limits.OPEN_CONNECTIONS and connected.count(peer) < limits.CONNECTIONS_PER_PEER
    return has_room and is_local(peer)


def _bind(address: str, port: int) -> list[socket.socket]:
    last = min(port + PORTS_TO_TRY, 65535)
    for candidate in range(port, last):
        try:
            return bind_sockets(candidate, address, socket.AF_INET)
        except OSError as error:
            if error.errno not in (errno.EADDRINUSE, errno.EACCES):
                raise
    return bind_sockets(last, address, socket.AF_INET)


class Server:
    def __init__(self, host: Host, port: int, *, lan: bool) -> None:
        self.host = host
        self.phones: dict[str, Phone] = {}
        self.downloaded_at = -1.0
        self.is_closing = False
        self.stepped_at = self.listening_since = self._owed_until = clocks.now()
        self._unpaired: list[Phone] = []
        self._known_peers: dict[str, str] = {}
        self._last_clocks: dict[str, clocks.PhoneClock] = {}

        hosts = own_hosts() if lan else [LOOPBACK]
        sockets = _bind("0.0.0.0" if lan else LOOPBACK, port)
        self.pairing = Pairing(hosts, sockets[0].getsockname()[1])
        # Windows' default loop lacks the socket readiness calls that Tornado needs.
        self.loop = asyncio.SelectorEventLoop()
        self._http = self.loop.run_until_complete(self._listen(sockets))

    @property
    def is_downloading(self) -> bool:
        return clocks.now() - self.downloaded_at < 0.5

    def step(self) -> None:
        """Reads and answers for a millisecond. After a slow draw, a download gets a share of that time first."""
        self.listening_since = clocks.now()
        absence = self.listening_since - self.stepped_at - SHORT_ABSENCE_S
        owed = min(absence * DOWNLOAD_SHARE, LONGEST_DOWNLOAD_STEP_S) if self.is_downloading else 0
        self._owed_until = self.listening_since + owed
        timer = self.loop.call_later(max(owed, STEP_S), self.loop.stop)
        try:
            self.loop.run_forever()
        finally:
            timer.cancel()
        self.flush()
        self.stepped_at = clocks.now()

    def end_step(self) -> None:
        """For a handler whose message should take effect now, and not when the step's time is up."""
        if not self.is_closing and clocks.now() > self._owed_until:
            self.loop.stop()

    def flush(self) -> None:
        """Sends what waits, without waiting."""
        self.listening_since = clocks.now()
        self.loop.stop()
        self.loop.run_forever()

    def close(self) -> None:
        self.is_closing = True
        self.loop.run_until_complete(self._shut_down())
        self.loop.close()

    def check_code(self, code: Any, peer: str, device_id: Any = None) -> None:
        """A download names no device, so there the peer's address stands in for it."""
        known = self._known_peers.values() if device_id is None else list(self._known_peers)
        self.pairing.check(code, peer, clocks.now(), was_paired=(peer if device_id is None else device_id) in known)

    def opened(self, phone: Phone) -> None:
        self._unpaired.append(phone)
        if len(self._unpaired) > limits.UNPAIRED_SOCKETS:
            self._unpaired.pop(0).dismiss("tooManyConnections")

    def pair(self, phone: Phone, device_id: str) -> None:
        if replaced := self.phones.get(device_id):
            replaced.dismiss("replaced")
            self.closed(replaced)
        elif len(self.phones) >= limits.PAIRED_PHONES:
            raise Refusal("rateLimited", f"At most {limits.PAIRED_PHONES} phones can be connected")
        self._unpaired.remove(phone)
        phone.device_id = device_id
        self.phones[device_id] = phone
        self._known_peers[device_id] = phone.request.remote_ip or ""
        if earlier := self._last_clocks.get(device_id):
            phone.clock.succeed(earlier)
        self._last_clocks[device_id] = phone.clock

    def closed(self, phone: Phone) -> None:
        if phone in self._unpaired:
            self._unpaired.remove(phone)
        elif self.phones.get(phone.device_id) is phone:
            del self.phones[phone.device_id]
            self.host.phone_dropped(phone)

    async def _listen(self, sockets: list[socket.socket]) -> _LocalServer:
        application = Application(
            [("/", Phone, {"server": self}), ("/recordings/([^/]+)", Download, {"server": self})],
            websocket_max_message_size=limits.MESSAGE_BYTES,
            log_function=lambda _handler: None,  # A logged URL could hold the code.
        )
        timeout = limits.HELLO_SECONDS
        http = _LocalServer(application, max_body_size=1024, idle_connection_timeout=timeout, body_timeout=timeout)
        http.add_sockets(sockets)
        return http

    async def _shut_down(self) -> None:
        self._http.stop()
        await asyncio.sleep(0.02)  # The last state push goes out.
        for phone in [*self._unpaired, *self.phones.values()]:
            phone.close(1001, "stopped")
        for stream in self._http.peers:
            stream.close()
        await self._http.close_all_connections()
        await asyncio.sleep(0.01)
        leftovers = asyncio.all_tasks() - {asyncio.current_task()}
        for task in leftovers:
            task.cancel()
        await asyncio.gather(*leftovers, return_exceptions=True)
