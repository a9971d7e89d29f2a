"""Serves the sample pages, and lets the fetcher reach them and no other private address."""

from pathlib import Path

import anyio
import httpx
from fastapi import APIRouter
from fastapi.responses import Response

from pennypot_api.recipe_import.address_guard import AddressGuard, IpAddress

PAGES_PATH = "/dev/pages"
SAMPLE_PAGES = {
    path.stem: path.read_bytes()
    for path in sorted(Path(__file__).with_name("pages").glob("*.html"))
}
# Longer than the import deadline.
SLOW_PAGE_DELAY_SECONDS = 10

router = APIRouter(prefix=PAGES_PATH)


@router.get("/blocked")
async def get_blocked_page() -> Response:
    return Response(status_code=403)


@router.get("/slow")
async def get_slow_page() -> Response:
    await anyio.sleep(SLOW_PAGE_DELAY_SECONDS)
    return Response(status_code=504)


@router.get("/{name}")
async def get_sample_page(name: str) -> Response:
    if name not in SAMPLE_PAGES:
        return Response(status_code=404)
    # No charset parameter, as on many real sites: the page's own declaration decides.
    return Response(SAMPLE_PAGES[name], headers={"Content-Type": "text/html"})


class SampleSiteAddressGuard(AddressGuard):
    def __init__(self, site_address: IpAddress, site_port: int) -> None:
        super().__init__()
        self._site_address = site_address
        self._site_port = site_port

    async def resolve_allowed_addresses(self, url: httpx.URL) -> list[IpAddress]:
        is_sample_page = (
            url.raw_host.decode() in ("localhost", "127.0.0.1", str(self._site_address))
            and url.port == self._site_port
            and url.path.startswith(f"{PAGES_PATH}/")
        )
        if is_sample_page:
            return [self._site_address]
        return await super().resolve_allowed_addresses(url)
