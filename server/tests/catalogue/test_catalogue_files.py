import asyncio
from io import BytesIO

import pytest
from fontTools.ttLib import TTFont
from PIL import Image


@pytest.fixture
def pool_calls(resources, monkeypatch):
    """The number of checked-out database connections at each use of the process pool."""
    connection_counts = []
    run_function = resources.process_pool.run_function

    async def record_call(*arguments):
        connection_counts.append(resources.engine.pool.checkedout())
        return await run_function(*arguments)

    monkeypatch.setattr(resources.process_pool, "run_function", record_call)
    return connection_counts


@pytest.fixture
def get_recolored_mockup_url(execute_catalogue_sql, get_catalogue_entries):
    async def recolor_shirt(color_hex):
        color_id = "harbour-mill-classic-tee-white"
        await execute_catalogue_sql(
            f"UPDATE style_colors SET hex = '{color_hex}' WHERE id = '{color_id}'"
        )
        return (await get_catalogue_entries("styleColors"))[color_id]["frontThumbUrl"]

    return recolor_shirt


@pytest.mark.parametrize(
    ("collection", "field"),
    [
        ("styleColors", "backMockupUrl"),
        ("styleColors", "backThumbUrl"),
        ("stockPhotos", "url"),
        ("stockPhotos", "thumbUrl"),
        ("effects", "thumbUrl"),
        ("templates", "thumbUrl"),
    ],
)
async def test_image_url_serves_an_immutable_image(guest_client, collection, field):
    catalogue = (await guest_client.get("/catalogue")).json()

    response = await guest_client.get(catalogue[collection][0][field])

    image = Image.open(BytesIO(response.content))
    assert response.headers["Content-Type"] == image.get_format_mimetype()
    assert "immutable" in response.headers["Cache-Control"]


async def test_changed_color_gets_a_new_mockup_url(get_recolored_mockup_url):
    assert await get_recolored_mockup_url("#102030") != await get_recolored_mockup_url("#102031")


async def test_mockup_shows_the_color(guest_client, get_recolored_mockup_url):
    response = await guest_client.get(await get_recolored_mockup_url("#20A040"))

    image = Image.open(BytesIO(response.content))
    center_pixel = image.getpixel((image.width // 2, image.height // 2))
    assert center_pixel == pytest.approx((0x20, 0xA0, 0x40, 255), abs=30)


async def test_concurrent_requests_render_once(guest_client, get_recolored_mockup_url, pool_calls):
    url = await get_recolored_mockup_url("#A02040")

    responses = await asyncio.gather(*(guest_client.get(url) for _ in range(3)))

    assert [response.status_code for response in responses] == [200] * 3
    assert len(pool_calls) == 1


async def test_rendered_image_is_reused(guest_client, get_catalogue_entries, pool_calls):
    url = (await get_catalogue_entries("stockPhotos"))["titan"]["thumbUrl"]

    await guest_client.get(url)
    await guest_client.get(url)

    assert len(pool_calls) == 1


async def test_rendering_holds_no_database_connection(
    guest_client, resources, get_catalogue_entries, pool_calls
):
    url = (await get_catalogue_entries("stockPhotos"))["venice"]["thumbUrl"]
    idle_connection_count = resources.engine.pool.checkedout()

    await guest_client.get(url)

    assert pool_calls == [idle_connection_count]


async def test_woff2_font_is_served_as_truetype(guest_client, get_catalogue_entries):
    url = (await get_catalogue_entries("fallbackFonts"))["twemoji"]["fileUrl"]

    font = TTFont(BytesIO((await guest_client.get(url)).content))

    assert font.flavor is None
    assert "COLR" in font


async def test_font_is_compressed_only_for_clients_that_accept_it(
    guest_client, get_catalogue_entries
):
    url = (await get_catalogue_entries("fonts"))["anton"]["fileUrl"]

    plain = await guest_client.get(url, headers={"Accept-Encoding": "identity"})
    compressed = await guest_client.get(url, headers={"Accept-Encoding": "gzip"})

    assert compressed.content == plain.content
    assert compressed.num_bytes_downloaded < plain.num_bytes_downloaded


@pytest.mark.parametrize("directory", ["files", "rendered"])
@pytest.mark.parametrize(
    "file_name", ["0123456789abcdef.webp", "missing.ttf", "a.txt", "%00", "a" * 300]
)
async def test_unknown_file_is_not_found(guest_client, directory, file_name):
    response = await guest_client.get(f"/catalogue/{directory}/{file_name}")

    assert response.status_code == 404
