import asyncio

import pytest

from inkloom.catalogue.models import StyleColor
from tests.fixtures.designs import create_text_layer
from tests.fixtures.orders import (
    AU_ADDRESS,
    US_ADDRESS,
    list_statuses,
    place_order,
    post_order,
    post_payment,
    reload_order,
)


async def list_order_ids(client):
    return [order["id"] for order in (await client.get("/orders")).json()["items"]]


async def test_new_order_awaits_payment(unpaid_order):
    assert list_statuses(unpaid_order) == [unpaid_order["status"]] == ["pending_payment"]


@pytest.mark.parametrize(
    ("overrides", "field_path"),
    [
        ({"quantity": 0}, "quantity"),
        ({"quantity": 21}, "quantity"),
        ({"size": "9XL"}, "size"),
        ({"shippingAddress": US_ADDRESS | {"postcode": None}}, "shippingAddress.postcode"),
    ],
)
async def test_invalid_choice_names_its_field(buyer_client, public_design, overrides, field_path):
    response = await post_order(buyer_client, public_design, **overrides)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field_path]


async def test_owner_can_order_a_private_design(owner_client, private_design):
    assert (await post_order(owner_client, private_design)).status_code == 201


async def test_private_design_of_another_user_cannot_be_ordered(buyer_client, private_design):
    assert (await post_order(buyer_client, private_design)).status_code == 404


async def test_deleted_design_cannot_be_ordered(owner_client, buyer_client, public_design):
    await owner_client.delete(f"/designs/{public_design['id']}")

    assert (await post_order(buyer_client, public_design)).status_code == 404


async def test_guest_cannot_order(guest_client, public_design):
    assert (await post_order(guest_client, public_design)).status_code == 401


async def test_design_edited_since_the_buyer_saw_it_is_refused(
    owner_client, buyer_client, public_design, design_input
):
    edit = design_input | {"front": {"layers": [create_text_layer()]}}
    await owner_client.put(f"/designs/{public_design['id']}", json=edit)

    response = await post_order(buyer_client, public_design)

    assert (response.status_code, response.json()["code"]) == (409, "design_changed")


async def test_withdrawn_colour_cannot_be_ordered(
    buyer_client, public_design, change_catalogue_row
):
    await change_catalogue_row(StyleColor, public_design["colorId"], active=False)

    assert (await post_order(buyer_client, public_design)).json()["code"] == "product_unavailable"


async def test_concurrent_requests_with_one_key_create_one_order(buyer_client, public_design):
    orders = await asyncio.gather(
        *(place_order(buyer_client, public_design, idempotency_key="key") for _ in range(5))
    )

    assert list({order["id"] for order in orders}) == await list_order_ids(buyer_client)
    assert len(await list_order_ids(buyer_client)) == 1


async def test_repeated_key_keeps_the_latest_choices(buyer_client, public_design):
    first = await place_order(buyer_client, public_design, idempotency_key="key")

    second = await place_order(buyer_client, public_design, idempotency_key="key", size="L")

    assert (second["id"], second["size"]) == (first["id"], "L")


async def test_key_of_another_design_is_refused(owner_client, public_design, private_design):
    await place_order(owner_client, public_design, idempotency_key="key")

    assert (await post_order(owner_client, private_design, "key")).status_code == 409


async def test_paid_order_cannot_be_changed(buyer_client, paid_order):
    response = await buyer_client.patch(f"/orders/{paid_order['id']}", json={"size": "L"})

    assert (response.status_code, response.json()["code"]) == (409, "order_not_editable")


async def test_order_is_not_found_for_another_user(owner_client, unpaid_order):
    path = f"/orders/{unpaid_order['id']}"
    responses = [
        await owner_client.get(path),
        await owner_client.patch(path, json={"quantity": 1}),
        await owner_client.post(f"{path}/cancel"),
        await owner_client.post(f"{path}/hide"),
        await post_payment(owner_client, unpaid_order),
        await owner_client.get(
            f"/designs/{unpaid_order['designId']}/checkout", params={"orderId": unpaid_order["id"]}
        ),
    ]

    assert {response.status_code for response in responses} == {404}
    assert await list_order_ids(owner_client) == []


async def test_orders_are_paged_newest_first(buyer_client, public_design):
    ids = [(await place_order(buyer_client, public_design))["id"] for _ in range(3)]

    first_page = (await buyer_client.get("/orders", params={"limit": 2})).json()
    last_page = (
        await buyer_client.get("/orders", params={"cursor": first_page["nextCursor"]})
    ).json()

    assert [order["id"] for order in first_page["items"] + last_page["items"]] == ids[::-1]
    assert last_page["nextCursor"] is None


async def test_checkout_offers_the_last_address(buyer_client, public_design, unpaid_order):
    order = await place_order(buyer_client, public_design, shippingAddress=AU_ADDRESS)

    checkout = (await buyer_client.get(f"/designs/{public_design['id']}/checkout")).json()

    assert checkout["lastAddress"] == order["shippingAddress"]


async def test_hidden_order_leaves_the_list_and_keeps_its_status(buyer_client, declined_order):
    await buyer_client.post(f"/orders/{declined_order['id']}/hide")

    assert await list_order_ids(buyer_client) == []
    assert (await reload_order(buyer_client, declined_order))["status"] == "payment_failed"


async def test_hidden_order_returns_to_the_list_when_it_is_paid(buyer_client, declined_order):
    await buyer_client.post(f"/orders/{declined_order['id']}/hide")

    await post_payment(buyer_client, declined_order)

    assert await list_order_ids(buyer_client) == [declined_order["id"]]


async def test_paid_order_cannot_be_hidden(buyer_client, paid_order):
    assert (await buyer_client.post(f"/orders/{paid_order['id']}/hide")).status_code == 409
