from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shiftmark.errors import BodyTooLargeError

BYTES_PER_MB = 1024 * 1024
DEFAULT_LIMIT_MB = 2
LIMIT_MB_BY_PATH = {"/files": 20, "/imports/staff": 5, "/imports/staff/preview": 5}
# Room for the multipart headers and fields around a file of exactly the limit.
ENVELOPE_BYTES = 4096


class BodyLimitMiddleware:
    """Refuses a body past its limit before it is buffered, in the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit_mb = LIMIT_MB_BY_PATH.get(scope["path"], DEFAULT_LIMIT_MB)
        limit_bytes = limit_mb * BYTES_PER_MB
        if scope["path"] in LIMIT_MB_BY_PATH:
            limit_bytes += ENVELOPE_BYTES
        received_bytes = 0

        def validate_size(size_bytes: int) -> None:
            if size_bytes > limit_bytes:
                raise BodyTooLargeError(limit_mb=limit_mb)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            validate_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            validate_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
