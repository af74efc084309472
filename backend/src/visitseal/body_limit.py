from fastapi import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from visitseal.errors import ApiError

MAX_BODY_BYTES = 1024 * 1024


class BodyTooLargeError(ApiError):
    status, code = 413, "body_too_large"


def set_body_limit(request: Request, max_bytes: int, error: ApiError) -> None:
    """Replace the default limit for `request`. Call it before the body is read."""
    request.scope["body_limit"] = (max_bytes, error)


class BodyLimitMiddleware:
    """Refuses an oversized body when it is first read, or as soon as it outgrows the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request = Request(scope)
        default_error = BodyTooLargeError(f"The request body exceeds {MAX_BODY_BYTES} bytes.")
        set_body_limit(request, MAX_BODY_BYTES, default_error)
        declared_bytes = int(request.headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            max_bytes, error = scope["body_limit"]
            if declared_bytes > max_bytes:
                raise error
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise error
            return message

        await self.app(scope, receive_within_limit, send)
