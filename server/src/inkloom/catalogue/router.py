import asyncio
import gzip
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Request, Response

from inkloom.catalogue.cache import CatalogueCache
from inkloom.catalogue.files import FILE_PREFIX
from inkloom.catalogue.render_jobs import RENDERED_PREFIX
from inkloom.catalogue.schemas import Catalogue
from inkloom.dependencies import AppResources
from inkloom.media.responses import create_file_not_found_error
from inkloom.media.storage import Storage

IMMUTABLE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}
VARY_HEADERS = {"Vary": "Accept-Encoding"}
GZIP_HEADERS = {"Content-Encoding": "gzip", **VARY_HEADERS}
MEDIA_TYPES = {"jpg": "image/jpeg", "png": "image/png", "ttf": "font/ttf", "webp": "image/webp"}
FILE_NAME_PATTERN = re.compile(rf"[0-9a-z-]{{1,40}}\.({'|'.join(MEDIA_TYPES)})")


@asynccontextmanager
async def attach_cache(app: FastAPI) -> AsyncIterator[None]:
    app.state.catalogue_cache = CatalogueCache()
    yield


router = APIRouter(tags=["catalogue"], lifespan=attach_cache)


def get_cache(request: Request) -> CatalogueCache:
    cache: CatalogueCache = request.app.state.catalogue_cache
    return cache


def accepts_gzip(request: Request) -> bool:
    return "gzip" in request.headers.get("Accept-Encoding", "")


def get_media_type(file_name: str) -> str:
    match = FILE_NAME_PATTERN.fullmatch(file_name)
    if match is None:
        raise create_file_not_found_error()
    return MEDIA_TYPES[match[1]]


async def read_compressed_file(storage: Storage, key: str) -> bytes:
    try:
        return await storage.read_file(f"{key}.gz")
    except FileNotFoundError:
        content = await asyncio.to_thread(gzip.compress, await storage.read_file(key), 6)
    await storage.write_file(f"{key}.gz", content)
    return content


@router.get("/catalogue", response_model=Catalogue, responses={304: {"description": "Unchanged"}})
async def get_catalogue(request: Request, resources: AppResources) -> Response:
    snapshot = await get_cache(request).get_snapshot(resources)
    # The validator is weak because both content encodings share it.
    headers = {"ETag": f"W/{snapshot.etag}", "Cache-Control": "no-cache", **VARY_HEADERS}
    if snapshot.etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    if accepts_gzip(request):
        headers |= GZIP_HEADERS
        return Response(snapshot.gzip_body, headers=headers, media_type="application/json")
    return Response(snapshot.body, headers=headers, media_type="application/json")


@router.get(f"/{FILE_PREFIX}/{{file_name}}", include_in_schema=False)
async def get_imported_file(file_name: str, request: Request, resources: AppResources) -> Response:
    media_type = get_media_type(file_name)
    key = f"{FILE_PREFIX}/{file_name}"
    try:
        if media_type == MEDIA_TYPES["ttf"] and accepts_gzip(request):
            content = await read_compressed_file(resources.storage, key)
            headers = IMMUTABLE_HEADERS | GZIP_HEADERS
        else:
            content = await resources.storage.read_file(key)
            headers = IMMUTABLE_HEADERS
    except FileNotFoundError as error:
        raise create_file_not_found_error() from error
    return Response(content, headers=headers, media_type=media_type)


@router.get(f"/{RENDERED_PREFIX}/{{file_name}}", include_in_schema=False)
async def get_rendered_image(file_name: str, request: Request, resources: AppResources) -> Response:
    media_type = get_media_type(file_name)
    key = f"{RENDERED_PREFIX}/{file_name}"
    try:
        content: bytes | None = await resources.storage.read_file(key)
    except FileNotFoundError:
        content = await get_cache(request).render_image(resources, key)
    if content is None:
        raise create_file_not_found_error()
    return Response(content, headers=IMMUTABLE_HEADERS, media_type=media_type)
