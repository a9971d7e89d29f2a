"""Downloads a page, connecting only to addresses that the guard has approved."""

import ssl
from collections.abc import Callable
from contextlib import aclosing
from dataclasses import dataclass

import httpx

from pennypot_api.errors import ApiError, ImportErrorCode
from pennypot_api.recipe_import.address_guard import AddressGuard
from pennypot_api.recipe_import.page_response import check_page_response, read_page_body
from pennypot_api.recipe_import.page_url import parse_page_url

MAX_REDIRECTS = 8
# Short enough to try a second address within the import deadline, which bounds all else.
CONNECT_TIMEOUT = httpx.Timeout(None, connect=4)
REQUEST_HEADERS = {
    "User-Agent": (
        "Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) "
        "Chrome/140.0.0.0 Mobile Safari/537.36 Pennypot/1.0"
    ),
    "Accept": "text/html,application/xhtml+xml;q=0.9,*/*;q=0.8",
    "Accept-Language": "en,*;q=0.5",
    "Accept-Encoding": "gzip",
}


@dataclass(frozen=True)
class Page:
    url: str
    body: bytes
    charset: str | None


def create_http_transport(ssl_context: ssl.SSLContext) -> httpx.AsyncBaseTransport:
    return httpx.AsyncHTTPTransport(verify=ssl_context)


class PageFetcher:
    """Uses a transport without a client, so no proxy, cookie or automatic redirect applies."""

    def __init__(
        self,
        address_guard: AddressGuard,
        ssl_context: ssl.SSLContext,
        create_transport: Callable[
            [ssl.SSLContext], httpx.AsyncBaseTransport
        ] = create_http_transport,
    ) -> None:
        self._address_guard = address_guard
        self._ssl_context = ssl_context
        self._create_transport = create_transport

    async def fetch_page(self, url: httpx.URL) -> Page:
        try:
            return await self._follow_redirects(url)
        except (httpx.HTTPError, ssl.SSLError) as error:
            raise ApiError(ImportErrorCode.SITE_UNREACHABLE, type(error).__name__) from error

    async def _follow_redirects(self, url: httpx.URL) -> Page:
        for _ in range(MAX_REDIRECTS + 1):
            # A new transport for each hop: its pool is keyed by IP address, so it would reuse a
            # connection whose certificate was verified for another host name.
            async with (
                self._create_transport(self._ssl_context) as transport,
                aclosing(await self._send_request(transport, url)) as response,
            ):
                if response.has_redirect_location:
                    url = parse_page_url(response.headers["Location"], base_url=url)
                    continue
                check_page_response(response)
                return Page(str(url), await read_page_body(response), response.charset_encoding)
        raise ApiError(ImportErrorCode.TOO_MANY_REDIRECTS)

    async def _send_request(
        self, transport: httpx.AsyncBaseTransport, url: httpx.URL
    ) -> httpx.Response:
        for address in await self._address_guard.resolve_allowed_addresses(url):
            # The URL carries the approved address, so no second lookup can return another one.
            request = httpx.Request(
                "GET",
                url.copy_with(host=str(address)),
                headers={"Host": url.netloc.decode("ascii"), **REQUEST_HEADERS},
                extensions={
                    "sni_hostname": url.raw_host.decode("ascii").rstrip("."),
                    "timeout": CONNECT_TIMEOUT.as_dict(),
                },
            )
            try:
                return await transport.handle_async_request(request)
            except (httpx.ConnectError, httpx.ConnectTimeout):
                continue
        raise ApiError(ImportErrorCode.SITE_UNREACHABLE, "connection failed for every address")
