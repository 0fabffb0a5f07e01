import asyncio

import pytest

from tests.fixtures.designs import create_image_layer, create_text_layer


def post_with_key(client, body):
    return client.post("/designs", json=body, headers={"Idempotency-Key": "draft-1"})


async def list_own_titles(client):
    return [design["title"] for design in (await client.get("/designs")).json()["items"]]


async def test_design_is_private_by_default(owner_client, design_input):
    del design_input["visibility"]

    design = (await owner_client.post("/designs", json=design_input)).json()

    assert (design["visibility"], design["shareUrl"]) == ("private", None)


async def test_concurrent_saves_with_one_key_make_one_design(owner_client, design_input):
    await asyncio.gather(*(post_with_key(owner_client, design_input) for _ in range(3)))

    assert await list_own_titles(owner_client) == ["River Club"]


async def test_retry_with_the_same_key_keeps_later_edits(owner_client, design_input):
    await post_with_key(owner_client, design_input)

    await post_with_key(owner_client, design_input | {"title": "Renamed"})

    assert await list_own_titles(owner_client) == ["Renamed"]


async def test_idempotency_key_is_scoped_to_its_user(owner_client, other_client, design_input):
    first = await post_with_key(owner_client, design_input)
    second = await post_with_key(other_client, design_input)

    assert first.json()["id"] != second.json()["id"]


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"front": {"layers": []}}, "design_empty"),
        ({"title": "   "}, "invalid_request"),
        ({"title": "x" * 61}, "invalid_request"),
        ({"styleId": "missing"}, "unknown_style"),
        ({"colorId": "missing"}, "unknown_color"),
        ({"back": {"filterId": "missing", "layers": []}}, "unknown_filter"),
        ({"back": {"layers": [create_text_layer(text="  ")]}}, "invalid_request"),
        ({"back": {"layers": [create_text_layer(fontSize=202)]}}, "invalid_request"),
        ({"back": {"layers": [create_text_layer(fontId="missing")]}}, "unknown_font"),
        ({"back": {"layers": [create_image_layer(effectId="missing")]}}, "unknown_effect"),
        ({"back": {"layers": [create_image_layer(imageId="missing")]}}, "unknown_image"),
        ({"back": {"layers": [create_text_layer()] * 2}}, "duplicate_layer"),
        (
            {"back": {"layers": [create_text_layer(id=f"t{n}") for n in range(21)]}},
            "invalid_request",
        ),
    ],
)
async def test_invalid_design_is_refused(owner_client, design_input, overrides, expected_code):
    response = await owner_client.post("/designs", json=design_input | overrides)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_layer_outside_the_print_area_is_refused(owner_client, design_input):
    design_input["front"]["layers"] = [create_image_layer(x=0)]

    assert (await owner_client.post("/designs", json=design_input)).status_code == 422


async def test_upload_of_another_user_is_refused(
    owner_client, other_client, design_input, upload_image
):
    upload = await upload_image(other_client)
    design_input["front"]["layers"] = [create_image_layer(imageId=upload["id"])]

    response = await owner_client.post("/designs", json=design_input)

    assert response.json()["code"] == "unknown_image"


async def test_design_printed_only_on_the_back_shows_its_back(owner_client, create_design):
    back = {"layers": [create_text_layer()]}

    design = await create_design(owner_client, front={"layers": []}, back=back)

    assert design["thumbUrl"].endswith("back-thumb.webp")


async def test_cc_by_photo_is_credited(owner_client, create_design):
    back = {"layers": [create_image_layer(imageId="two-curious-dogs")]}

    design = await create_design(owner_client, back=back)

    assert [credit["author"] for credit in design["photoCredits"]] == ["Aitzol Berasategi"]


async def test_edit_replaces_the_preview(owner_client, public_design):
    body = public_design | {"front": {"layers": [create_text_layer()]}}

    edited = (await owner_client.put(f"/designs/{public_design['id']}", json=body)).json()

    assert (await owner_client.get(edited["previewFrontUrl"])).status_code == 200
    assert (await owner_client.get(public_design["previewFrontUrl"])).status_code == 404


async def test_saving_the_returned_design_changes_nothing(owner_client, public_design):
    response = await owner_client.put(f"/designs/{public_design['id']}", json=public_design)

    assert response.json() == public_design


async def test_list_pages_through_every_design_once(owner_client, create_design):
    for title in "ABC":
        await create_design(owner_client, title=title)

    first = (await owner_client.get("/designs?limit=2")).json()
    second = (await owner_client.get(f"/designs?limit=2&cursor={first['nextCursor']}")).json()

    assert [item["title"] for item in first["items"] + second["items"]] == ["C", "B", "A"]
    assert second["nextCursor"] is None


async def test_publishing_again_does_not_move_a_design_up(owner_client, create_design):
    older = await create_design(owner_client, title="Older")
    await create_design(owner_client, title="Newer")

    for visibility in ("private", "public"):
        await owner_client.patch(f"/designs/{older['id']}", json={"visibility": visibility})

    assert await list_own_titles(owner_client) == ["Newer", "Older"]
