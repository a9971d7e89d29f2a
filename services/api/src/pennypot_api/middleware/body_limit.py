"""Limits the request body. FastAPI's `max_body_size` answers in plain text, not with a code."""

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_REQUEST_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > MAX_REQUEST_BODY_BYTES:
                # FastAPI converts any other exception type raised here into a 400.
                raise HTTPException(413)
            return message

        await self._app(scope, receive_within_limit, send)
