"""Maps error codes to HTTP statuses, and renders every error as `{"error": code}`."""

from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from pennypot_api.errors import ApiError, CommonErrorCode, GenerationErrorCode, ImportErrorCode
from pennypot_api.schemas import ApiModel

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
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # `loc` and `type` name the field and the rule. The other keys can quote user input.
        detail = error.errors()[0]
        reason = f"{'.'.join(map(str, detail['loc']))} {detail['type']}"
        return render_error(request, ApiError(CommonErrorCode.INVALID_REQUEST, reason))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == 413:
            return render_error(request, ApiError(CommonErrorCode.REQUEST_TOO_LARGE))
        body = {"error": CommonErrorCode.INVALID_REQUEST}
        return JSONResponse(body, error.status_code, error.headers)
