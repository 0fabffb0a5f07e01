import re
from html import unescape
from io import BytesIO

import pytest
from PIL import Image

from tests.social.support import suspend_user


async def get_open_graph_tags(client, design):
    page = await client.get(design["shareUrl"])
    tags = re.findall(r'<meta property="og:([^"]+)" content="([^"]*)"', page.text)
    return {name: unescape(content) for name, content in tags}


async def test_page_has_open_graph_tags(guest_client, public_design):
    tags = await get_open_graph_tags(guest_client, public_design)

    assert tags["title"] == "River Club"
    assert tags["url"] == public_design["shareUrl"]
    assert "Maya Torres" in tags["description"]


async def test_page_links_to_the_design_in_the_app(guest_client, public_design):
    page = await guest_client.get(public_design["shareUrl"])

    assert f'href="inkloom://d/{public_design["id"]}"' in page.text


async def test_page_offers_only_the_configured_app_stores(
    resources, guest_client, public_design, monkeypatch
):
    monkeypatch.setattr(resources.settings, "app_store_url", "https://store.example/inkloom")

    page = await guest_client.get(public_design["shareUrl"])

    assert 'href="https://store.example/inkloom"' in page.text
    assert "Google Play" not in page.text


async def test_open_graph_image_is_a_small_jpeg_of_the_design(guest_client, upload_design):
    tags = await get_open_graph_tags(guest_client, upload_design)

    response = await guest_client.get(tags["image"])

    image = Image.open(BytesIO(response.content))
    red, green, blue = image.getpixel((600, 315))
    assert (image.format, image.size) == ("JPEG", (1200, 630))
    assert len(response.content) < 300_000
    assert red + 50 < min(green, blue), "the teal photo is in the centre"


async def test_open_graph_image_follows_an_edit(
    owner_client, guest_client, upload_design, design_input
):
    old_url = (await get_open_graph_tags(guest_client, upload_design))["image"]
    old_image = await guest_client.get(old_url)

    await owner_client.put(f"/designs/{upload_design['id']}", json=design_input)

    new_url = (await get_open_graph_tags(guest_client, upload_design))["image"]
    assert new_url != old_url
    assert (await guest_client.get(new_url)).content != old_image.content


@pytest.mark.parametrize("change", ["private", "deleted", "suspended"])
async def test_page_and_image_are_revoked_with_the_design(
    resources, owner_client, guest_client, public_design, change
):
    image_url = (await get_open_graph_tags(guest_client, public_design))["image"]
    assert (await guest_client.get(image_url)).status_code == 200
    design_url = f"/designs/{public_design['id']}"

    await {
        "private": lambda: owner_client.patch(design_url, json={"visibility": "private"}),
        "deleted": lambda: owner_client.delete(design_url),
        "suspended": lambda: suspend_user(resources, owner_client),
    }[change]()

    page = await guest_client.get(public_design["shareUrl"])
    assert page.status_code == 404
    assert "River Club" not in page.text
    assert (await guest_client.get(image_url)).status_code == 404


async def test_truncated_link_gets_the_unavailable_page(guest_client):
    page = await guest_client.get("/d/3f2a9c")

    assert page.status_code == 404
    assert "This design isn't available" in page.text


async def test_markup_in_a_title_or_name_stays_text(
    create_user_client, guest_client, create_design
):
    title = 'Fish & "<b>chips</b>"'
    design = await create_design(await create_user_client("<b>Ana</b>"), title=title)

    assert "<b>" not in (await guest_client.get(design["shareUrl"])).text
    assert (await get_open_graph_tags(guest_client, design))["title"] == title
