from fastapi import HTTPException, Request
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from inkloom.error_handler import handle_error
from inkloom.errors import ContentTooLargeError

KIBIBYTE = 1024
MEBIBYTE = 1024 * KIBIBYTE
MAX_UPLOAD_BYTES = 10 * MEBIBYTE
# The largest design has 10,000 glyphs, at about 100 bytes a glyph.
MAX_DESIGN_BYTES = 2 * MEBIBYTE
MAX_JSON_BYTES = 64 * KIBIBYTE
# Each one is garbage-collected, so a body of nested arrays takes longest to parse.
MAX_JSON_CONTAINER_COUNT = 50_000
UPLOAD_PATH = "/media"
MULTIPART_OVERHEAD_BYTES = 64 * KIBIBYTE


def create_size_error(max_bytes: int) -> ContentTooLargeError:
    limit = (
        f"{max_bytes // MEBIBYTE} MB" if max_bytes >= MEBIBYTE else f"{max_bytes // KIBIBYTE} KB"
    )
    return ContentTooLargeError(
        "content_too_large", f"That's too large to send. The limit is {limit}."
    )


def get_max_body_bytes(path: str) -> int:
    if path == UPLOAD_PATH:
        return MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
    return MAX_DESIGN_BYTES if path.startswith("/designs") else MAX_JSON_BYTES


def limit_json_containers(receive: Receive) -> Receive:
    container_count = 0

    async def receive_message() -> Message:
        nonlocal container_count
        message = await receive()
        chunk = message.get("body", b"")
        container_count += chunk.count(b"[") + chunk.count(b"{")
        if container_count > MAX_JSON_CONTAINER_COUNT:
            # FastAPI reports any other exception from `receive` as a parsing error.
            raise HTTPException(413, "That's too large to send.")
        return message

    return receive_message


class BodyLimitMiddleware:
    """Limits the request body before it is parsed, and reports the excess as an `ErrorBody`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        request = Request(scope)
        max_bytes = get_max_body_bytes(scope["path"])
        if int(request.headers.get("content-length", 0)) > max_bytes:
            response = await handle_error(request, create_size_error(max_bytes))
            return await response(scope, receive, send)
        if scope["path"] != UPLOAD_PATH:
            receive = limit_json_containers(receive)
        # A chunked body declares no length, so its bytes are counted as they arrive.
        await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
