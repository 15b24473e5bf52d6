from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shiftmark.errors import BodyTooLargeError, ValidationFailedError

BYTES_PER_MB = 1024 * 1024
DEFAULT_LIMIT_MB = 2
LIMIT_MB_BY_PATH = {"/files": 20, "/imports/staff": 5, "/imports/staff/preview": 5}
# Room for the multipart headers and fields around a file of exactly the limit.
ENVELOPE_BYTES = 4096
# A parsed JSON value takes up to 30 times its bytes. A patrol with a full track has about 43,000.
MAX_JSON_VALUE_COUNT = 100_000


def estimate_json_value_count(chunk: bytes) -> int:
    """Every nested value follows one of these characters. Those inside strings count too."""
    return chunk.count(b",") + chunk.count(b"[") + chunk.count(b"{")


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
        is_upload = scope["path"] in LIMIT_MB_BY_PATH
        if is_upload:
            limit_bytes += ENVELOPE_BYTES
        received_bytes = value_count = 0

        def validate_size(size_bytes: int) -> None:
            if size_bytes > limit_bytes:
                raise BodyTooLargeError(limit_mb=limit_mb)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes, value_count
            validate_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            chunk = message.get("body", b"")
            received_bytes += len(chunk)
            validate_size(received_bytes)
            if not is_upload:
                value_count += estimate_json_value_count(chunk)
            if value_count > MAX_JSON_VALUE_COUNT:
                detail = f"The body exceeds limit_values={MAX_JSON_VALUE_COUNT}"
                raise ValidationFailedError(field="", detail=detail)
            return message

        await self.app(scope, receive_within_limit, send)
