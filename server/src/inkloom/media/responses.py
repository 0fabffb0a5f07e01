from fastapi import Response

from inkloom.errors import NotFoundError
from inkloom.media.storage import Storage

# `private` keeps the file out of shared caches, which would serve it after its revocation.
REVOCABLE_CACHE_CONTROL = "private, max-age=3600"


def create_file_not_found_error() -> NotFoundError:
    return NotFoundError("file_not_found", "This picture is no longer available.")


async def create_image_response(storage: Storage, key: str) -> Response:
    """Serve a WebP file that a user owns."""
    try:
        content = await storage.read_file(key)
    except FileNotFoundError as error:
        raise create_file_not_found_error() from error
    return Response(
        content, media_type="image/webp", headers={"Cache-Control": REVOCABLE_CACHE_CONTROL}
    )
