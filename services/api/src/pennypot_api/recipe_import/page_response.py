"""Checks a site's response and reads its body within the size limit."""

import zlib

import httpx

from pennypot_api.errors import ApiError, ImportErrorCode

MAX_PAGE_BYTES = 10 * 1024 * 1024
BLOCKING_STATUSES = (401, 402, 403, 406, 429, 451)
MISSING_PAGE_STATUSES = (404, 410)
PAGE_MEDIA_TYPES = ("", "text/html", "application/xhtml+xml", "text/plain")
GZIP_OR_ZLIB_WINDOW_BITS = zlib.MAX_WBITS | 32


def check_page_response(response: httpx.Response) -> None:
    """Raise ApiError unless the status and media type of `response` are those of a page."""
    reason = f"status {response.status_code}"
    if response.status_code in BLOCKING_STATUSES:
        raise ApiError(ImportErrorCode.BLOCKED_BY_SITE, reason)
    if response.status_code in MISSING_PAGE_STATUSES:
        raise ApiError(ImportErrorCode.PAGE_NOT_FOUND, reason)
    if not response.is_success:
        raise ApiError(ImportErrorCode.SITE_UNREACHABLE, reason)
    media_type = response.headers.get("Content-Type", "").partition(";")[0].partition(",")[0]
    if media_type.strip().lower() not in PAGE_MEDIA_TYPES:
        raise ApiError(ImportErrorCode.NO_RECIPE, "media type is not in PAGE_MEDIA_TYPES")


async def read_page_body(response: httpx.Response) -> bytes:
    """Return the decompressed body. httpx's own decoder puts no bound on a chunk's output."""
    content_encoding = response.headers.get("Content-Encoding", "").lower()
    if content_encoding not in ("", "identity", "gzip", "deflate"):
        raise ApiError(ImportErrorCode.SITE_UNREACHABLE, "unsupported Content-Encoding")
    is_compressed = content_encoding in ("gzip", "deflate")
    decompressor = zlib.decompressobj(GZIP_OR_ZLIB_WINDOW_BITS)

    body = bytearray()
    async for chunk in response.aiter_raw():
        if is_compressed:
            try:
                body += decompressor.decompress(chunk, max_length=MAX_PAGE_BYTES + 1 - len(body))
            except zlib.error as error:
                raise ApiError(ImportErrorCode.SITE_UNREACHABLE, "corrupt body") from error
        else:
            body += chunk
        if max(len(body), response.num_bytes_downloaded) > MAX_PAGE_BYTES:
            raise ApiError(ImportErrorCode.PAGE_TOO_LARGE)
    return bytes(body)
