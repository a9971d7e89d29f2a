"""Dependencies shared by the routes."""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from pennypot_api.services import Services


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]


def get_client_key(host: str) -> str:
    """Return the rate limit key for `host`. One IPv6 client controls a whole /64 network."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def enforce_client_rate_limit(request: Request, services: ServicesDependency) -> None:
    host = request.client.host if request.client else ""
    services.client_rate_limit.count_request(get_client_key(host))
