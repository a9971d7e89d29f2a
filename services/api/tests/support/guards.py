from dev.settings import LOOPBACK_ADDRESS
from pennypot_api.recipe_import.address_guard import AddressGuard


class StubSiteAddressGuard(AddressGuard):
    """Allows the stub site. Every other host resolves to loopback, which the real guard refuses."""

    def __init__(self, site_port):
        super().__init__(self._resolve_to_loopback)
        self._site_port = site_port

    async def _resolve_to_loopback(self, _host):
        return [LOOPBACK_ADDRESS]

    async def resolve_allowed_addresses(self, url):
        if url.port == self._site_port:
            return [LOOPBACK_ADDRESS]
        return await super().resolve_allowed_addresses(url)
