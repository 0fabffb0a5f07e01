"""Input at and past each limit, sent to an API whose processes have a memory cap."""

import asyncio
from math import isqrt

import pytest
from httpx2 import URL
from PIL import Image

from benchmarks.scaling.inputs import (
    JSON_HEADERS,
    create_dense_design_input,
    create_design_input,
    create_malformed_designs,
    create_plain_image,
    create_text_layer,
)
from inkloom.body_limit import MAX_DESIGN_BYTES, MAX_JSON_BYTES, MAX_UPLOAD_BYTES, MEBIBYTE
from inkloom.designs.content import MAX_DESIGN_GLYPH_COUNT
from inkloom.media.images import MAX_LONG_SIDE, MAX_PIXEL_COUNT, MAX_SOURCE_LONG_SIDE
from inkloom.pagination import MAX_PAGE_SIZE
from inkloom.rendering.layers import MAX_GLYPH_COUNT
from tests.fixtures.designs import encode_image

pytestmark = pytest.mark.faults

MEMORY_CAP_BYTES = 1536 * MEBIBYTE
MAX_SQUARE_SIDE = isqrt(MAX_PIXEL_COUNT)


@pytest.fixture(scope="module", autouse=True)
def memory_cap(session_deployment):
    """Cap the first API process. Each of its rendering processes inherits the cap."""
    process = session_deployment.apis[0].process
    command = process.command
    process.command = ["prlimit", f"--data={MEMORY_CAP_BYTES}", *command]
    process.restart()
    yield
    process.command = command
    process.stop()


def post_file(client, content):
    return client.post("/media", files={"file": ("photo", content)})


@pytest.mark.parametrize("path", ["/auth/signin", "/designs", "/media"])
async def test_declared_oversized_body_is_refused_before_it_is_sent(deployment, path):
    url = URL(deployment.apis[0].url)
    reader, writer = await asyncio.open_connection(url.host, url.port)

    headers = f"Host: {url.host}\r\nContent-Length: {2 * MEMORY_CAP_BYTES}"
    writer.write(f"POST {path} HTTP/1.1\r\n{headers}\r\n\r\n".encode())
    status_line = await asyncio.wait_for(reader.readline(), timeout=60)
    writer.close()

    assert status_line.startswith(b"HTTP/1.1 413")


@pytest.mark.parametrize(
    ("path", "max_bytes"), [("/auth/signin", MAX_JSON_BYTES), ("/designs", MAX_DESIGN_BYTES)]
)
async def test_chunked_body_past_the_limit_is_refused(owner_client, path, max_bytes):
    async def generate_chunks():
        yield bytes(max_bytes + 1)

    response = await owner_client.post(path, content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


async def test_file_past_the_size_limit_is_refused(owner_client):
    response = await post_file(owner_client, bytes(MAX_UPLOAD_BYTES + 1))

    assert response.json()["code"] == "content_too_large"


@pytest.mark.parametrize(
    "size", [(MAX_SQUARE_SIDE + 1, MAX_SQUARE_SIDE), (MAX_SOURCE_LONG_SIDE + 1, 1)]
)
async def test_image_past_the_pixel_limits_is_refused(owner_client, size):
    response = await post_file(owner_client, encode_image(Image.new("1", size)))

    assert response.json()["code"] == "image_too_large"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_image_at_the_pixel_limit_is_accepted(owner_client, image_format):
    response = await post_file(owner_client, create_plain_image(MAX_SQUARE_SIDE, image_format))

    assert response.raise_for_status().json()["width"] == MAX_LONG_SIDE


async def test_layer_past_the_glyph_limit_is_refused(owner_client):
    design = create_design_input([create_text_layer(glyph_count=MAX_GLYPH_COUNT + 1)])

    response = await owner_client.post("/designs", json=design)

    assert list(response.json()["fieldErrors"]) == ["front.layers.0.text.glyphs"]


async def test_design_past_the_glyph_limit_is_refused(owner_client):
    design = create_dense_design_input(MAX_DESIGN_GLYPH_COUNT + 40)

    response = await owner_client.post("/designs", json=design)

    assert response.json()["code"] == "too_many_glyphs"


async def test_design_at_the_glyph_limit_is_accepted(owner_client):
    design = create_dense_design_input(MAX_DESIGN_GLYPH_COUNT)

    assert (await owner_client.post("/designs", json=design)).status_code == 201


async def test_concurrent_malformed_designs_at_the_size_limit_are_refused(owner_client):
    bodies = list(create_malformed_designs(MAX_DESIGN_BYTES).values()) * 4

    responses = await asyncio.gather(
        *(owner_client.post("/designs", content=body, headers=JSON_HEADERS) for body in bodies)
    )

    assert {response.status_code for response in responses} == {400, 413, 422}


@pytest.mark.parametrize(
    "path",
    [
        "/feed",
        "/designs",
        "/orders",
        "/users/me/blocks",
        "/users/{user_id}/followers",
        "/users/{user_id}/following",
    ],
)
async def test_page_size_past_the_limit_is_refused(owner_client, path):
    url = path.format(user_id=owner_client.user_id)

    response = await owner_client.get(url, params={"limit": MAX_PAGE_SIZE + 1})

    assert list(response.json()["fieldErrors"]) == ["limit"]
