"""Parses and normalizes the address of a page."""

import re

import httpx

from pennypot_api.errors import ApiError, ImportErrorCode

MAX_URL_LENGTH = 4096
HOST_NAME_OR_ADDRESS = re.compile(r"[\w.:-]+")
TRACKING_PARAMETER = re.compile(rb"(utm_\w+|fbclid|gclid|igshid|mc_cid|mc_eid)=")


def parse_page_url(text: str, base_url: httpx.URL | None = None) -> httpx.URL:
    """Return `text` as an http(s) URL without its fragment and tracking parameters.

    A relative `text` is resolved against `base_url`. Links to one page that were shared in
    different ways give the same URL, and therefore the same cache entry.
    """
    if len(text) > MAX_URL_LENGTH:
        raise ApiError(ImportErrorCode.INVALID_URL, "length exceeds MAX_URL_LENGTH")
    try:
        url = base_url.join(text.strip()) if base_url else httpx.URL(text.strip())
        has_valid_host = HOST_NAME_OR_ADDRESS.fullmatch(url.raw_host.decode("ascii"))
        if url.scheme not in ("http", "https") or not has_valid_host or url.userinfo:
            raise ApiError(ImportErrorCode.INVALID_URL, "unsupported scheme or authority")
        parameters = [part for part in url.query.split(b"&") if not TRACKING_PARAMETER.match(part)]
        return url.copy_with(query=b"&".join(parameters) or None, fragment=None)
    except (httpx.InvalidURL, ValueError) as error:
        raise ApiError(ImportErrorCode.INVALID_URL, "malformed URL") from error
