"""Keeps the fetcher away from every address that is not on the public internet."""

import math
import socket
from collections.abc import Awaitable, Callable
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

import anyio.to_thread
import httpx

from pennypot_api.errors import ApiError, ImportErrorCode

IpAddress = IPv4Address | IPv6Address
Resolver = Callable[[bytes], Awaitable[list[IpAddress]]]

ALLOWED_PORTS = (80, 443)
# Leaves out the IPv4-mapped, NAT64 and site-local ranges, which can lead to private hosts.
IPV6_GLOBAL_UNICAST = ip_network("2000::/3")
# Not public, although `is_global` is true for them in some or all Python versions.
DENIED_NETWORKS = (
    ip_network("168.63.129.16/32"),  # Azure platform services
    ip_network("192.0.0.0/24"),  # IETF protocol assignments
    ip_network("192.88.99.0/24"),  # 6to4 relays
    ip_network("2002::/16"),  # 6to4, which embeds any IPv4 address
)


def is_public_address(address: IpAddress) -> bool:
    if address.version == 6 and address not in IPV6_GLOBAL_UNICAST:
        return False
    is_denied = any(address in network for network in DENIED_NETWORKS)
    return address.is_global and not address.is_multicast and not is_denied


async def resolve_host(host: bytes) -> list[IpAddress]:
    # A separate limiter, so that slow name servers cannot occupy the shared thread pool. The
    # limit on concurrent fetches bounds the number of lookups.
    records = await anyio.to_thread.run_sync(
        lambda: socket.getaddrinfo(host, None, type=socket.SOCK_STREAM),
        abandon_on_cancel=True,
        limiter=anyio.CapacityLimiter(math.inf),
    )
    return [ip_address(socket_address[0]) for *_, socket_address in records]


class AddressGuard:
    def __init__(self, resolver: Resolver = resolve_host) -> None:
        self._resolver = resolver

    async def resolve_allowed_addresses(self, url: httpx.URL) -> list[IpAddress]:
        """Return the addresses to connect to for `url`, IPv4 first, if all of them are public."""
        if url.port is not None and url.port not in ALLOWED_PORTS:
            raise ApiError(ImportErrorCode.INVALID_URL, "port is not in ALLOWED_PORTS")
        try:
            addresses = await self._resolver(url.raw_host)
        except OSError as error:
            raise ApiError(ImportErrorCode.SITE_UNREACHABLE, "name resolution failed") from error
        if not all(is_public_address(address) for address in addresses):
            raise ApiError(ImportErrorCode.INVALID_URL, "address is not public")
        return sorted(addresses, key=lambda address: address.version)
