"""Logs one line for each request and turns an unhandled exception into `internal_error`."""

import time
import traceback

import structlog
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pennypot_api.error_responses import render_error
from pennypot_api.errors import ApiError, CommonErrorCode

logger = structlog.get_logger()


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request = Request(scope)
        request.state.error = None
        started_at = time.perf_counter()
        status: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        except Exception as exception:
            # Not re-raised: the ASGI server would log the message, which can quote user input.
            logger.error(
                "unhandled_exception",
                exception_type=type(exception).__name__,
                stack=traceback.format_tb(exception.__traceback__),
            )
            if status is None:
                response = render_error(request, ApiError(CommonErrorCode.INTERNAL_ERROR))
                await response(scope, receive, send_and_record_status)

        error: ApiError | None = request.state.error
        logger.info(
            "request",
            # The route's template, since the requested path is client input.
            route=getattr(scope.get("route"), "path", None),
            status=status,
            duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
            **({"error": error.code, "reason": error.reason} if error else {}),
        )
