"""The real server on loopback, with Tornado's clients on the server's own loop."""

import asyncio
import json

import pytest
from tornado.httpclient import AsyncHTTPClient
from tornado.websocket import websocket_connect

from camera_remote.core import limits
from camera_remote.net.server import Server

VIDEO = bytes(range(256)) * 10_000


class Host:
    def __init__(self, video):
        self.video = video

    def handle(self, _phone, request):
        if request.method == "reset":
            raise RuntimeError("a fault in one command")
        return {"method": request.method}

    def phone_dropped(self, _phone):
        pass

    def video_path(self, recording_id):
        return self.video if recording_id == "known" else None


@pytest.fixture
def server(tmp_path):
    (tmp_path / "take.mp4").write_bytes(VIDEO)
    started = Server(Host(tmp_path / "take.mp4"), 0, lan=False)
    yield started
    started.close()


class Client:
    def __init__(self, server):
        self._server = server
        self._socket = run(server, lambda: websocket_connect(f"ws://127.0.0.1:{server.pairing.port}/"))

    def send(self, frame):
        run(self._server, lambda: self._socket.write_message(frame))
        return self.read()

    def read(self):
        frame = run(self._server, self._socket.read_message)
        return json.loads(frame) if frame else self._socket.close_reason

    def call(self, method, **params):
        reply = self.send(json.dumps({"jsonrpc": "2.0", "id": 1, "method": method, "params": params}))
        return reply["error"]["data"]["reason"] if "error" in reply else "ok"

    def hello(self, **params):
        return self.call("hello", **{"token": self._server.pairing.code, "protocol": 1, "deviceId": "a", **params})


def run(server, start):
    async def started_on_the_loop():
        return await asyncio.wait_for(start(), 60)

    return server.loop.run_until_complete(started_on_the_loop())


def download(server, path, **headers):
    url = f"http://127.0.0.1:{server.pairing.port}/recordings/{path}"
    return run(server, lambda: AsyncHTTPClient().fetch(url, headers=headers, raise_error=False))


def test_nothing_is_answered_before_a_good_hello(server):
    client = Client(server)
    assert [client.call("ping"), client.hello(token="no"), client.hello(protocol=2)] == [
        "badToken",
        "badToken",
        "incompatible",
    ]
    assert [client.hello(deviceId=5), client.call("ping")] == ["invalid", "badToken"]
    assert [client.hello(), client.call("ping"), client.call("nothing")] == ["ok", "ok", "invalid"]


@pytest.mark.parametrize(
    ("frame", "code"),
    [
        ("{", -32700),
        pytest.param("[" * 200_000, -32700, id="endless nesting"),
        ("[]", -32600),
        ('{"method": "ping"}', -32600),
        ('{"jsonrpc": "2.0", "method": "ping", "id": {}}', -32600),
        ('{"jsonrpc": "2.0", "method": "ping", "params": {"t": [[[[[[[[1]]]]]]]]}}', -32600),
        ('{"jsonrpc": "2.0", "method": "ping", "params": [1]}', -32602),
    ],
)
def test_a_malformed_message_costs_only_itself(server, frame, code):
    client = Client(server)
    assert client.send(frame)["error"]["code"] == code
    assert client.hello() == "ok"


def test_a_fault_costs_only_its_command(server):
    client = Client(server)
    assert [client.hello(), client.call("reset"), client.call("ping")] == ["ok", "failed", "ok"]


def test_a_known_device_replaces_its_old_socket(server):
    old, new = Client(server), Client(server)
    assert [old.hello(), new.hello(), old.read(), new.call("ping")] == ["ok", "ok", "replaced", "ok"]


def test_a_socket_that_never_says_hello_is_closed(server, monkeypatch):
    monkeypatch.setattr(limits, "HELLO_SECONDS", 0.01)
    assert Client(server).read() == "noHello"


def test_a_flood_is_refused(server, monkeypatch):
    monkeypatch.setattr(limits, "MESSAGE_BURST", 2)
    monkeypatch.setattr(limits, "MESSAGES_PER_SECOND", 0)
    client = Client(server)
    assert [client.hello(), client.call("ping"), client.call("ping")] == ["ok", "ok", "rateLimited"]


def test_a_download_needs_the_code_and_a_known_id(server):
    bearer = f"Bearer {server.pairing.code}"
    assert [download(server, "known").code, download(server, "known", Authorization="Bearer no").code] == [401, 401]
    assert download(server, "..%2F..%2Ftake.mp4", Authorization=bearer).code == 404
    assert download(server, "known", Authorization=bearer).body == VIDEO

    part = download(server, "known", Authorization=bearer, Range="bytes=100-2000099")
    assert (part.code, part.body) == (206, VIDEO[100:2000100])


def test_a_busy_port_gives_way_to_the_next(server):
    second = Server(server.host, server.pairing.port, lan=False)
    second.close()
    assert second.pairing.port > server.pairing.port
