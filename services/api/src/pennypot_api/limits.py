"""In-memory rate and concurrency limits. Each worker process counts separately."""

import math
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from cachetools import TTLCache

from pennypot_api.errors import ApiError, CommonErrorCode, ErrorCode

MAX_TRACKED_KEYS = 100_000


@dataclass(slots=True)
class _Window:
    ends_at: float
    request_count: int = 0


class RateLimit:
    """Allows `max_requests` for each key in a window that starts with the key's first request."""

    def __init__(
        self,
        max_requests: int,
        window_seconds: float,
        error_code: ErrorCode = CommonErrorCode.RATE_LIMITED,
        clock: Callable[[], float] = time.monotonic,
    ) -> None:
        self._max_requests = max_requests
        self._window_seconds = window_seconds
        self._error_code = error_code
        self._clock = clock
        self._windows: TTLCache[str, _Window] = TTLCache(MAX_TRACKED_KEYS, window_seconds, clock)

    def count_request(self, key: str) -> None:
        """Count one request for `key`, or raise ApiError if its window is full."""
        now = self._clock()
        window = self._windows.setdefault(key, _Window(ends_at=now + self._window_seconds))
        if window.request_count >= self._max_requests:
            raise ApiError(self._error_code, retry_after_seconds=math.ceil(window.ends_at - now))
        window.request_count += 1

    def refund_request(self, key: str) -> None:
        """Undo one `count_request` for `key`."""
        if window := self._windows.get(key):
            window.request_count -= 1


class ConcurrencyLimit:
    """Rejects work beyond `max_concurrency` at once. A queue would only turn it into timeouts."""

    def __init__(self, max_concurrency: int) -> None:
        self._free_slot_count = max_concurrency

    @contextmanager
    def acquire_slot(self) -> Iterator[None]:
        if self._free_slot_count == 0:
            raise ApiError(CommonErrorCode.SERVER_BUSY, retry_after_seconds=1)
        self._free_slot_count -= 1
        try:
            yield
        finally:
            self._free_slot_count += 1
