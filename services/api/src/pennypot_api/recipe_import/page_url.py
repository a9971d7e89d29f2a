"""Parses and normalizes the address of a page."""

import re

import httpx

from pennypot_api.errors import ApiError, ImportErrorCode

MAX_URL_LENGTH = 4096
HOST_NAME_OR_ADDRESS = re.compile(r"[\w.:-]+")
# Zero-width spaces, direction marks and the byte order mark, which messengers put around links.
INVISIBLE_CHARACTER = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")
TRACKING_PARAMETER = re.compile(
    rb"(utm_\w+|fbclid|gclid|msclkid|srsltid|igsh|igshid|mibextid|epik|mc_cid|mc_eid)=",
    re.IGNORECASE,
)
# A link copied from these sites leads to a notice, and names the page in its q, u or url parameter.
LINK_WRAPPER = re.compile(
    r"https?://(?:(?:www\.)?google\.[a-z.]{2,6}/url|(?:www\.|m\.)?youtube\.com/redirect"
    r"|lm?\.(?:facebook|messenger)\.com/l\.php|l\.instagram\.com/?)\?"
)
LINK_WRAPPER_PARAMETERS = ("url", "u", "q")


def parse_page_url(text: str, base_url: httpx.URL | None = None) -> httpx.URL:
    """Return `text` as an http(s) URL without its wrapper, fragment and tracking parameters.

    A relative `text` is resolved against `base_url`. Links to one page that were shared in
    different ways give the same URL, and therefore the same cache entry.
    """
    if len(text) > MAX_URL_LENGTH:
        raise ApiError(ImportErrorCode.INVALID_URL, "length exceeds MAX_URL_LENGTH")
    text = INVISIBLE_CHARACTER.sub("", text).strip()
    try:
        url = _unwrap_link(base_url.join(text) if base_url else httpx.URL(text))
        has_valid_host = HOST_NAME_OR_ADDRESS.fullmatch(url.raw_host.decode("ascii"))
        if url.scheme not in ("http", "https") or not has_valid_host or url.userinfo:
            raise ApiError(ImportErrorCode.INVALID_URL, "unsupported scheme or authority")
        parameters = [part for part in url.query.split(b"&") if not TRACKING_PARAMETER.match(part)]
        return url.copy_with(query=b"&".join(parameters) or None, fragment=None)
    except (httpx.InvalidURL, ValueError) as error:
        raise ApiError(ImportErrorCode.INVALID_URL, "malformed URL") from error


def _unwrap_link(url: httpx.URL) -> httpx.URL:
    if LINK_WRAPPER.match(str(url)):
        for name in LINK_WRAPPER_PARAMETERS:
            if (target := url.params.get(name, "")).startswith(("http://", "https://")):
                return _unwrap_link(httpx.URL(target))
    return url
