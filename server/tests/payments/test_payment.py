import asyncio
from dataclasses import replace

import pytest

from dev.payment_gateway import DECLINED_CARD
from inkloom.catalogue.models import Style
from inkloom.dependencies import get_resources
from tests.fixtures.designs import STYLE_ID
from tests.fixtures.orders import AU_ADDRESS, list_statuses, place_order, post_payment, reload_order


async def test_accepted_card_is_charged_the_total(gateway, paid_order):
    assert paid_order["status"] == "paid"
    assert await gateway.list_charged_amounts() == [paid_order["total"]]


async def test_card_is_accepted_as_it_is_printed(buyer_client, unpaid_order):
    response = await post_payment(buyer_client, unpaid_order, "4242 4242-4242 4242 ", expiryYear=99)

    assert response.json()["status"] == "paid"


async def test_expired_card_is_refused(buyer_client, unpaid_order):
    response = await post_payment(buyer_client, unpaid_order, expiryYear=2020)

    assert response.json()["fieldErrors"] == {"card": "This card has expired."}


async def test_decline_fails_the_payment(buyer_client, unpaid_order):
    response = await post_payment(buyer_client, unpaid_order, DECLINED_CARD)

    assert (response.status_code, response.json()["code"]) == (402, "card_declined")
    assert (await reload_order(buyer_client, unpaid_order))["status"] == "payment_failed"


async def test_retry_passes_through_pending_payment(buyer_client, declined_order):
    order = (await post_payment(buyer_client, declined_order)).json()

    assert list_statuses(order) == ["pending_payment", "payment_failed", "pending_payment", "paid"]


async def test_repeated_key_repeats_the_decline(gateway, buyer_client, unpaid_order):
    await post_payment(buyer_client, unpaid_order, DECLINED_CARD, "key")

    response = await post_payment(buyer_client, unpaid_order, idempotency_key="key")

    assert response.status_code == 402
    assert await gateway.list_charged_amounts() == []


@pytest.mark.parametrize("keys", ["aaaaa", "abcde", [None] * 5])
async def test_five_concurrent_payments_charge_once(gateway, buyer_client, unpaid_order, keys):
    responses = await asyncio.gather(
        *(post_payment(buyer_client, unpaid_order, idempotency_key=key) for key in keys)
    )

    assert {response.status_code for response in responses} == {200}
    assert await gateway.list_charged_amounts() == [unpaid_order["total"]]
    assert list_statuses(await reload_order(buyer_client, unpaid_order)) == [
        "pending_payment",
        "paid",
    ]


async def test_retry_after_a_change_charges_the_new_total(gateway, buyer_client, public_design):
    order = await place_order(buyer_client, public_design, quantity=1)
    await post_payment(buyer_client, order, DECLINED_CARD)
    quote_input = {"designId": public_design["id"], "quantity": 3, "countryCode": "AU"}
    expected_total = (await buyer_client.post("/orders/quote", json=quote_input)).json()["total"]

    changes = {"quantity": 3, "shippingAddress": AU_ADDRESS}
    changed_order = (await buyer_client.patch(f"/orders/{order['id']}", json=changes)).json()
    await post_payment(buyer_client, changed_order)

    assert changed_order["total"] == expected_total > 3 * order["unitPrice"]
    assert await gateway.list_charged_amounts() == [expected_total]


async def test_total_that_the_buyer_has_not_seen_is_not_charged(
    gateway, buyer_client, unpaid_order
):
    await buyer_client.patch(f"/orders/{unpaid_order['id']}", json={"quantity": 3})

    response = await post_payment(buyer_client, unpaid_order)

    assert (response.status_code, response.json()["code"]) == (409, "total_changed")
    assert await gateway.list_charged_amounts() == []


async def test_price_rise_does_not_change_the_charge(
    gateway, buyer_client, unpaid_order, change_catalogue_row
):
    await change_catalogue_row(Style, STYLE_ID, base_price=9900)

    await post_payment(buyer_client, unpaid_order)

    assert await gateway.list_charged_amounts() == [unpaid_order["total"]]


async def test_design_made_private_cannot_be_paid_for(
    gateway, owner_client, buyer_client, unpaid_order
):
    await owner_client.patch(f"/designs/{unpaid_order['designId']}", json={"visibility": "private"})

    assert (await post_payment(buyer_client, unpaid_order)).status_code == 404
    assert await gateway.list_charged_amounts() == []


async def test_designer_can_pay_after_deleting_the_design(owner_client, private_design):
    order = await place_order(owner_client, private_design)
    await owner_client.delete(f"/designs/{private_design['id']}")

    assert (await post_payment(owner_client, order)).json()["status"] == "paid"


async def test_designer_cannot_pay_after_the_operator_removes_the_design(
    owner_client, public_design, run_cli
):
    order = await place_order(owner_client, public_design)
    await run_cli("moderation", "remove-design", public_design["id"])

    assert (await post_payment(owner_client, order)).json()["code"] == "design_not_found"


async def test_payments_are_unavailable_without_a_gateway(
    app, resources, monkeypatch, buyer_client, unpaid_order
):
    monkeypatch.setitem(
        app.dependency_overrides, get_resources, lambda: replace(resources, payment_gateway=None)
    )

    checkout = (await buyer_client.get(f"/designs/{unpaid_order['designId']}/checkout")).json()

    assert checkout["paymentsAvailable"] is False
    assert (await post_payment(buyer_client, unpaid_order)).status_code == 503


async def test_withdrawn_size_cannot_be_paid_for(buyer_client, unpaid_order, change_catalogue_row):
    size_chart = [{"size": "S", "chestCm": 46, "lengthCm": 70}]
    await change_catalogue_row(Style, STYLE_ID, size_chart=size_chart)

    assert (await post_payment(buyer_client, unpaid_order)).json()["code"] == "unknown_size"
