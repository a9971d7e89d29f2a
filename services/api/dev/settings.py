"""The production settings with defaults that need no configuration."""

from ipaddress import ip_address

from pydantic import Field, IPvAnyAddress, PositiveInt

from pennypot_api.config import Settings
from pennypot_api.recipe_import.address_guard import IpAddress

LOOPBACK_ADDRESS = ip_address("127.0.0.1")
# High enough that an end-to-end suite never reaches it.
DEV_REQUEST_LIMIT = 1_000_000


class DevSettings(Settings):
    api_host: IPvAnyAddress = LOOPBACK_ADDRESS
    api_port: PositiveInt = 8000

    # With no host or user, this reaches the server that psql reaches without arguments.
    database_url: str = Field(default="postgresql:///pennypot_dev", repr=False)
    client_requests_per_minute: PositiveInt = DEV_REQUEST_LIMIT
    import_cache_ttl_seconds: PositiveInt = 60
    ai_purchase_requests_per_minute: PositiveInt = DEV_REQUEST_LIMIT
    ai_purchase_requests_per_day: PositiveInt = DEV_REQUEST_LIMIT
    ai_daily_request_cap: PositiveInt = DEV_REQUEST_LIMIT

    @property
    def own_address(self) -> IpAddress:
        """The address at which the server can connect to itself."""
        return LOOPBACK_ADDRESS if self.api_host.is_unspecified else self.api_host
