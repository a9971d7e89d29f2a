"""The error codes of the API, and the exception that carries one."""

from enum import StrEnum


class CommonErrorCode(StrEnum):
    """Codes that are raised outside a route's own logic."""

    INVALID_REQUEST = "invalid_request"
    REQUEST_TOO_LARGE = "request_too_large"
    RATE_LIMITED = "rate_limited"
    SERVER_BUSY = "server_busy"
    INTERNAL_ERROR = "internal_error"


class ImportErrorCode(StrEnum):
    INVALID_URL = "invalid_url"
    NO_RECIPE = "no_recipe"
    BLOCKED_BY_SITE = "blocked_by_site"
    PAGE_NOT_FOUND = "page_not_found"
    PAGE_TOO_LARGE = "page_too_large"
    TOO_MANY_REDIRECTS = "too_many_redirects"
    SITE_UNREACHABLE = "site_unreachable"
    TIMEOUT = "timeout"
    INVALID_REQUEST = CommonErrorCode.INVALID_REQUEST
    REQUEST_TOO_LARGE = CommonErrorCode.REQUEST_TOO_LARGE
    RATE_LIMITED = CommonErrorCode.RATE_LIMITED
    SERVER_BUSY = CommonErrorCode.SERVER_BUSY
    INTERNAL_ERROR = CommonErrorCode.INTERNAL_ERROR


class GenerationErrorCode(StrEnum):
    PURCHASE_REQUIRED = "purchase_required"
    PURCHASE_INVALID = "purchase_invalid"
    PURCHASE_INACTIVE = "purchase_inactive"
    DAILY_LIMIT_REACHED = "daily_limit_reached"
    INVALID_OUTPUT = "invalid_output"
    UNAVAILABLE = "unavailable"
    TIMEOUT = "timeout"
    INVALID_REQUEST = CommonErrorCode.INVALID_REQUEST
    REQUEST_TOO_LARGE = CommonErrorCode.REQUEST_TOO_LARGE
    RATE_LIMITED = CommonErrorCode.RATE_LIMITED
    SERVER_BUSY = CommonErrorCode.SERVER_BUSY
    INTERNAL_ERROR = CommonErrorCode.INTERNAL_ERROR


ErrorCode = CommonErrorCode | ImportErrorCode | GenerationErrorCode


class ApiError(Exception):
    """Ends a request with `code`. `reason` is logged, so it must hold no user data."""

    def __init__(
        self, code: ErrorCode, reason: str | None = None, *, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(code)
        self.code = code
        self.reason = reason
        self.retry_after_seconds = retry_after_seconds
