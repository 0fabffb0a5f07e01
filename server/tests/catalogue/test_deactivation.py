from tests.fixtures.designs import STYLE_ID, create_image_layer, create_text_layer
from tests.fixtures.orders import post_order, reload_order

DEACTIVATE_STYLE = f"UPDATE styles SET active = false WHERE id = '{STYLE_ID}'"


async def test_deactivated_brand_deactivates_its_styles(
    execute_catalogue_sql, get_catalogue_entries
):
    await execute_catalogue_sql("UPDATE brands SET active = false WHERE id = 'harbour-mill'")

    assert (await get_catalogue_entries("styles"))[STYLE_ID]["active"] is False


async def test_templates_on_a_deactivated_style_are_not_offered(
    execute_catalogue_sql, get_catalogue_entries
):
    template = next(iter((await get_catalogue_entries("templates")).values()))

    await execute_catalogue_sql(
        f"UPDATE styles SET active = false WHERE id = '{template['styleId']}'"
    )

    assert template["id"] not in await get_catalogue_entries("templates")


async def test_templates_with_a_deactivated_photo_are_not_offered(
    execute_catalogue_sql, get_catalogue_entries
):
    await execute_catalogue_sql("UPDATE stock_photos SET active = false")

    templates = (await get_catalogue_entries("templates")).values()

    assert {layer["type"] for item in templates for layer in item["front"]["layers"]} == {"text"}


async def test_catalogue_without_a_shirt_is_unavailable(guest_client, execute_catalogue_sql):
    await execute_catalogue_sql("UPDATE styles SET active = false")

    response = await guest_client.get("/catalogue")

    assert (response.status_code, response.json()["code"]) == (503, "catalogue_empty")


async def test_design_with_deactivated_entries_can_be_saved_again(
    owner_client, create_design, execute_catalogue_sql
):
    layers = [create_image_layer(effectId="punch"), create_text_layer()]
    design = await create_design(owner_client, front={"filterId": "mono", "layers": layers})
    for table_name in ("styles", "style_colors", "fonts", "effects", "filters", "stock_photos"):
        await execute_catalogue_sql(f"UPDATE {table_name} SET active = false")

    stored_design = (await owner_client.get(f"/designs/{design['id']}")).json()
    response = await owner_client.put(f"/designs/{design['id']}", json=stored_design)

    assert response.status_code == 200


async def test_deactivated_photo_is_still_served_to_its_designs(
    guest_client, public_design, execute_catalogue_sql
):
    await execute_catalogue_sql("UPDATE stock_photos SET active = false")

    response = await guest_client.get(public_design["front"]["layers"][0]["imageUrl"])

    assert response.status_code == 200


async def test_deactivated_style_takes_no_new_order(
    buyer_client, public_design, execute_catalogue_sql
):
    await execute_catalogue_sql(DEACTIVATE_STYLE)

    response = await post_order(buyer_client, public_design)

    assert response.json()["code"] == "product_unavailable"


async def test_design_on_a_deactivated_style_still_displays(
    guest_client, public_design, execute_catalogue_sql
):
    await execute_catalogue_sql(DEACTIVATE_STYLE)

    design = (await guest_client.get(f"/designs/{public_design['id']}")).json()

    assert (await guest_client.get(design["previewFrontUrl"])).status_code == 200


async def test_order_of_a_deactivated_style_still_displays(
    buyer_client, unpaid_order, execute_catalogue_sql
):
    await execute_catalogue_sql(DEACTIVATE_STYLE)

    snapshot = (await reload_order(buyer_client, unpaid_order))["designSnapshot"]

    assert (await buyer_client.get(snapshot["previewFrontUrl"])).status_code == 200
