"""Error codes, their HTTP statuses, and the handlers that render `{"error": code}`."""

from enum import StrEnum
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from pennypot_api.schemas import ApiModel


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

# The app opens its paywall on 401 and 403, so only a rejected purchase may map to them.
STATUS_BY_ERROR_CODE: dict[str, int] = {
    CommonErrorCode.INVALID_REQUEST: 400,
    ImportErrorCode.INVALID_URL: 400,
    GenerationErrorCode.PURCHASE_REQUIRED: 401,
    GenerationErrorCode.PURCHASE_INVALID: 401,
    GenerationErrorCode.PURCHASE_INACTIVE: 403,
    CommonErrorCode.REQUEST_TOO_LARGE: 413,
    ImportErrorCode.NO_RECIPE: 422,
    ImportErrorCode.BLOCKED_BY_SITE: 422,
    ImportErrorCode.PAGE_NOT_FOUND: 422,
    ImportErrorCode.PAGE_TOO_LARGE: 422,
    ImportErrorCode.TOO_MANY_REDIRECTS: 422,
    ImportErrorCode.SITE_UNREACHABLE: 422,
    GenerationErrorCode.INVALID_OUTPUT: 422,
    CommonErrorCode.RATE_LIMITED: 429,
    GenerationErrorCode.DAILY_LIMIT_REACHED: 429,
    CommonErrorCode.INTERNAL_ERROR: 500,
    CommonErrorCode.SERVER_BUSY: 503,
    GenerationErrorCode.UNAVAILABLE: 503,
    ImportErrorCode.TIMEOUT: 504,
    GenerationErrorCode.TIMEOUT: 504,
}


class ApiError(Exception):
    """Ends a request with `code`. `reason` is logged, so it must hold no user data."""

    def __init__(
        self, code: ErrorCode, reason: str | None = None, *, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(code)
        self.code = code
        self.reason = reason
        self.retry_after_seconds = retry_after_seconds


def describe_error_responses(
    model: type[ApiModel], codes: type[ImportErrorCode] | type[GenerationErrorCode]
) -> dict[int | str, dict[str, Any]]:
    """Return a route's OpenAPI `responses`: one entry for each status that `codes` map to."""
    codes_by_status: dict[int, list[str]] = {}
    for code in codes:
        codes_by_status.setdefault(STATUS_BY_ERROR_CODE[code], []).append(code)
    return {
        status: {"model": model, "description": ", ".join(status_codes)}
        for status, status_codes in sorted(codes_by_status.items())
    }


def render_error(request: Request, error: ApiError) -> JSONResponse:
    """Build the response for `error`, and leave `error` on the request for the request log."""
    request.state.error = error
    response = JSONResponse({"error": error.code}, STATUS_BY_ERROR_CODE[error.code])
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if response.status_code == 401:
        response.headers["WWW-Authenticate"] = "Apple, Google"
    return response


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return render_error(request, error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, _: RequestValidationError) -> JSONResponse:
        return render_error(request, ApiError(CommonErrorCode.INVALID_REQUEST))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == 413:
            return render_error(request, ApiError(CommonErrorCode.REQUEST_TOO_LARGE))
        body = {"error": CommonErrorCode.INVALID_REQUEST}
        return JSONResponse(body, error.status_code, error.headers)
