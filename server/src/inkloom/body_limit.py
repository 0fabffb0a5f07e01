from fastapi import Request
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from inkloom.error_handler import handle_error
from inkloom.errors import ContentTooLargeError

MEBIBYTE = 1024 * 1024
MAX_UPLOAD_BYTES = 10 * MEBIBYTE
# The largest design has 40 layers of 2000 glyphs, at about 100 bytes a glyph.
MAX_JSON_BYTES = 9 * MEBIBYTE
MULTIPART_OVERHEAD_BYTES = 64 * 1024


def create_size_error(max_bytes: int) -> ContentTooLargeError:
    return ContentTooLargeError(
        "content_too_large", f"That's too large to send. The limit is {max_bytes // MEBIBYTE} MB."
    )


class BodyLimitMiddleware:
    """Limits the request body before it is parsed, and reports the excess as an `ErrorBody`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        request = Request(scope)
        is_upload = scope["path"] == "/media"
        max_bytes = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload else MAX_JSON_BYTES
        if int(request.headers.get("content-length", 0)) > max_bytes:
            response = await handle_error(request, create_size_error(max_bytes))
            return await response(scope, receive, send)
        # A chunked body declares no length, so its bytes are counted as they arrive.
        await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
