import pytest

from camera_remote.core.errors import Refusal
from camera_remote.net.addresses import is_local, rank_hosts
from camera_remote.net.pairing import Pairing


def answer(pairing, code, peer="192.168.1.9", now=0.0, was_paired=False):
    try:
        pairing.check(code, peer, now, was_paired=was_paired)
    except Refusal as refusal:
        return refusal.reason
    return "ok"


@pytest.fixture
def pairing():
    made = Pairing(["192.168.1.5", "10.8.0.2", "172.17.0.1"], 8765)
    made.code = "AB10CD23"
    return made


def test_local_addresses_are_the_apps(vectors):
    cases = vectors("addresses")
    assert [address for address in cases["local"] + cases["public"] if is_local(address)] == cases["local"]


@pytest.mark.parametrize(
    ("real", "others"),
    [
        ("wlp3s0", ["docker0", "tun0", "virbr0"]),
        ("enp3s0", ["cscotun0", "CloudflareWARP", "incusbr0", "docker0"]),
        ("Intel(R) Ethernet Connection I219-V", ["Mullvad Tunnel", "SonicWall NetExtender Adapter"]),
        ("en0", ["utun4", "bridge100", "vmnet8"]),
        ("Realtek PCIe GbE Family Controller", ["Hyper-V Virtual Ethernet Adapter", "TAP-Windows Adapter V9"]),
    ],
)
def test_the_real_network_leads(real, others):
    adapters = [("lo", "127.0.0.1"), ("eth9", "203.0.113.4")]
    adapters += [(name, f"192.168.{index}.2") for index, name in enumerate(others)]
    hosts = rank_hosts([*adapters, (real, "10.0.0.7")])
    assert (hosts[0], len(hosts)) == ("10.0.0.7", len(others) + 1)


def test_a_network_on_a_virtual_switch_leads_the_virtual_machines():
    machines = [(f"VMware Virtual Ethernet Adapter for VMnet{index}", f"192.168.{index}.1") for index in range(8)]
    assert rank_hosts([*machines, ("Hyper-V Virtual Ethernet Adapter #2", "10.0.0.7")])[0] == "10.0.0.7"


def test_the_qr_text(pairing):
    assert pairing.text == "ws://192.168.1.5:8765/?token=AB10CD23&alt=10.8.0.2,172.17.0.1"


@pytest.mark.parametrize("typed", ["ab10-cd23", " AB10 CD23 ", "ABlO–CD23", "ＡＢ１０ＣＤ２３"])
def test_the_code_counts_as_people_type_it(pairing, typed):
    assert answer(pairing, typed) == "ok"


@pytest.mark.parametrize("typed", ["AB10CD24", "", None, 5, ["AB10CD23"], "\ud800"])
def test_anything_else_is_a_wrong_code(pairing, typed):
    assert answer(pairing, typed) == "badToken"


def test_guessing_is_limited_without_locking_out_others(pairing):
    assert [answer(pairing, "wrong") for _ in range(11)] == ["badToken"] * 10 + ["rateLimited"]
    assert answer(pairing, pairing.code) == "rateLimited"
    assert answer(pairing, pairing.code, was_paired=True) == "ok"
    assert answer(pairing, pairing.code, peer="192.168.1.10") == "ok"
    assert answer(pairing, pairing.code, now=60) == "ok"
