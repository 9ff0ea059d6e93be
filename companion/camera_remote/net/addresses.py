"""Which addresses count as local, and which of the computer's own a phone most likely reaches."""

from __future__ import annotations

import ipaddress
import re
from collections.abc import Iterable

import ifaddr

LOOPBACK = "127.0.0.1"
MOST_IN_QR = 6

_LOCAL = [
    ipaddress.ip_network(network)
    for network in (
        *("192.168.0.0/16", "10.0.0.0/8", "172.16.0.0/12", "169.254.0.0/16", "127.0.0.0/8"),
        *("fc00::/7", "fe80::/10", "::1/128"),
    )
]
_VIRTUAL = re.compile(
    r"^(docker|br-|bridge|veth|virbr|vmnet|vnic|vbox|lx[cd]|cni|podman|u?tun|tap|wg|ppp|ipsec|zt|feth|awdl|llw)"
    r"|virtual|vmware|hyper-v|wsl|vpn|wireguard|wintun|tailscale|zerotier|nordlynx|anyconnect|parallels|bluetooth"
    r"|tunnel|loopback",
    re.IGNORECASE,
)
# VPNs have names without number, so one that is not known ranks behind a name that hardware has.
_WIRED = re.compile(r"^(en|eth|bond)|ethernet|gbe|gigabit", re.IGNORECASE)
_WIRELESS = re.compile(r"^(wl|en0$)|wi-?fi|wireless|802\.11", re.IGNORECASE)


def is_local(address: str) -> bool:
    try:
        ip = ipaddress.ip_address(address.partition("%")[0])
    except ValueError:
        return False
    ip = getattr(ip, "ipv4_mapped", None) or ip
    return any(ip in network for network in _LOCAL)


def rank_hosts(adapters: Iterable[tuple[str, str]]) -> list[str]:
    """From (adapter name, IPv4 address) pairs: real networks first, then VPNs, containers and virtual machines."""

    def doubt(adapter: tuple[str, str]) -> tuple[bool, ...]:
        name, address = adapter
        is_gateway = address.endswith(".1")  # As a computer is to its own virtual machines.
        is_virtual, is_unassigned = bool(_VIRTUAL.search(name)), address.startswith("169.254.")
        return is_virtual, is_unassigned, not _WIRELESS.search(name), is_gateway, not _WIRED.search(name)

    usable = [(name, address) for name, address in adapters if is_local(address) and not address.startswith("127.")]
    return list(dict.fromkeys(address for _, address in sorted(usable, key=doubt)))[:MOST_IN_QR] or [LOOPBACK]


def own_hosts() -> list[str]:
    adapters = ifaddr.get_adapters()
    return rank_hosts((each.nice_name, ip.ip) for each in adapters for ip in each.ips if isinstance(ip.ip, str))
