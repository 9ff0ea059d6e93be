"""The real server on loopback, with Tornado's clients on the server's own loop."""

import asyncio
import json

import pytest
from tornado.httpclient import AsyncHTTPClient, HTTPClientError
from tornado.websocket import WebSocketError, websocket_connect

from camera_remote.core import limits
from camera_remote.net import phone
from camera_remote.net.server import Server, may_connect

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

    def send_unread(self, *frames):
        """In one packet, masked with zeros, and without giving the server a turn."""
        packet = b"".join(bytes([0x81, 0x80 | len(frame), 0, 0, 0, 0]) + frame.encode() for frame in frames)
        self._socket.protocol.stream.socket.sendall(packet)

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


def test_a_message_over_the_size_limit_closes_the_socket(server, monkeypatch):
    monkeypatch.setattr(limits, "MESSAGE_BYTES", 1000)
    small = Server(server.host, 0, lan=False)
    assert Client(small).send(" " * 1001) == "message too big"
    small.close()


def test_sockets_that_say_nothing_make_room_for_a_phone(server):
    silent = [Client(server) for _ in range(limits.UNPAIRED_SOCKETS)]
    assert [Client(server).hello(), silent[0].read()] == ["ok", "tooManyConnections"]


def test_a_phone_too_many_is_refused_but_a_known_one_comes_back(server):
    assert {Client(server).hello(deviceId=str(number)) for number in range(limits.PAIRED_PHONES)} == {"ok"}
    assert [Client(server).hello(), Client(server).hello(deviceId="0")] == ["rateLimited", "ok"]


def test_a_phone_that_answers_no_pings_is_dropped(server, monkeypatch):
    monkeypatch.setattr(phone, "PING_SECONDS", 0.05)
    monkeypatch.setattr(phone.Phone, "on_pong", lambda *_: None)
    assert Client(server).read() == "silent"


def test_a_phone_that_reads_nothing_is_dropped(server):
    client = Client(server)
    client.hello()
    server.phones["a"].send(bytes(limits.UNSENT_BYTES + 1))
    assert [client.read(), server.phones] == ["tooSlow", {}]


def test_open_sockets_count_against_the_connections(server, monkeypatch):
    monkeypatch.setattr(limits, "CONNECTIONS_PER_PEER", 1)
    client = Client(server)
    with pytest.raises((OSError, HTTPClientError, WebSocketError)):
        Client(server)
    assert client.hello() == "ok"


def test_only_local_peers_connect_and_none_takes_all_the_room():
    crowd = ["192.168.1.9"] * limits.CONNECTIONS_PER_PEER
    assert [may_connect(peer, crowd) for peer in ("192.168.1.8", "192.168.1.9", "203.0.113.4")] == [True, False, False]
    assert not may_connect("192.168.1.8", ["10.0.0.1"] * limits.OPEN_CONNECTIONS)


def test_a_backlog_is_read_in_one_go_but_a_flood_gives_way(server, monkeypatch):
    client, turns = Client(server), []
    client.hello()
    monkeypatch.setattr(server.host, "handle", lambda *_: turns.append(server.listening_since))

    def turns_taken(seconds):
        monkeypatch.setattr(phone, "LONGEST_READ_S", seconds)
        turns.clear()
        client.send_unread(*['{"jsonrpc": "2.0", "method": "ping"}'] * 20)
        while len(turns) < 20:
            server.flush()
        return len(set(turns))

    assert (turns_taken(60), turns_taken(0)) == (1, 20)
