import asyncio

import pytest

from dev.payment_gateway import ACCEPTED_CARD, UNREACHABLE_CARD, UNRESPONSIVE_CARD
from inkloom.payments.gateway import Card, Charge
from tests.fixtures.orders import execute_sql, post_payment, reload_order


async def backdate_attempts(resources):
    await execute_sql(
        resources, "UPDATE payment_attempts SET created_at = now() - interval '1 hour'"
    )


@pytest.fixture
async def expired_order(resources, buyer_client, unpaid_order, run_periodic_tasks):
    """An order whose attempt was still unknown to the gateway after an hour."""
    await post_payment(buyer_client, unpaid_order, UNREACHABLE_CARD)
    await backdate_attempts(resources)
    await run_periodic_tasks()
    return await reload_order(buyer_client, unpaid_order)


async def test_unresponsive_gateway_leaves_the_order_pending(
    settings, monkeypatch, buyer_client, unpaid_order
):
    monkeypatch.setattr(settings, "payment_timeout_seconds", 0.05)

    order = (await post_payment(buyer_client, unpaid_order, UNRESPONSIVE_CARD)).json()

    assert (order["status"], order["paymentPending"]) == ("pending_payment", True)


async def test_timed_out_charge_resolves_without_the_buyer(
    buyer_client, unresolved_order, run_periodic_tasks
):
    await run_periodic_tasks()

    assert (await reload_order(buyer_client, unresolved_order))["status"] == "paid"


async def test_retry_after_a_timeout_charges_once(gateway, buyer_client, unresolved_order):
    response = await post_payment(buyer_client, unresolved_order, idempotency_key="retry")

    assert response.json()["status"] == "paid"
    assert await gateway.list_charged_amounts() == [unresolved_order["total"]]


async def test_quantity_cannot_change_during_the_gateway_call(
    gateway, monkeypatch, buyer_client, unpaid_order
):
    charge_card = gateway.charge_card
    responses = []

    async def change_order_and_charge(*arguments):
        responses.append(
            await buyer_client.patch(f"/orders/{unpaid_order['id']}", json={"quantity": 20})
        )
        return await charge_card(*arguments)

    monkeypatch.setattr(gateway, "charge_card", change_order_and_charge)

    order = (await post_payment(buyer_client, unpaid_order)).json()

    assert responses[0].json()["code"] == "payment_pending"
    assert (order["status"], order["quantity"]) == ("paid", 2)


async def test_payment_concurrent_with_a_change_never_charges_short(
    gateway, buyer_client, unpaid_order
):
    await asyncio.gather(
        post_payment(buyer_client, unpaid_order),
        buyer_client.patch(f"/orders/{unpaid_order['id']}", json={"quantity": 20}),
    )

    order = await reload_order(buyer_client, unpaid_order)
    assert (order["status"], order["quantity"], await gateway.list_charged_amounts()) in [
        ("paid", 2, [unpaid_order["total"]]),
        ("pending_payment", 20, []),
    ]


async def test_recent_attempt_that_the_gateway_lacks_stays_pending(
    buyer_client, unpaid_order, run_periodic_tasks
):
    await post_payment(buyer_client, unpaid_order, UNREACHABLE_CARD)

    await run_periodic_tasks()

    assert (await reload_order(buyer_client, unpaid_order))["paymentPending"] is True


async def test_old_attempt_that_the_gateway_lacks_fails(expired_order):
    assert (expired_order["status"], expired_order["paymentPending"]) == ("payment_failed", False)


async def test_processing_charge_never_expires(
    resources, gateway, monkeypatch, buyer_client, unresolved_order, run_periodic_tasks
):
    async def get_processing_charge(idempotency_key):
        return Charge("processing", "reference")

    monkeypatch.setattr(gateway, "get_charge", get_processing_charge)
    await backdate_attempts(resources)

    await run_periodic_tasks()

    assert (await reload_order(buyer_client, unresolved_order))["paymentPending"] is True


async def test_charge_that_arrives_after_its_attempt_expired_is_refunded_once(
    resources, gateway, expired_order, run_periodic_tasks
):
    attempt_id = (await execute_sql(resources, "SELECT id FROM payment_attempts")).scalar_one()
    card = Card(ACCEPTED_CARD, 8, 2099, "123")
    await gateway.charge_card(card, expired_order["total"], "USD", str(attempt_id))

    await run_periodic_tasks()
    await run_periodic_tasks()

    assert await gateway.list_refunded_amounts() == [expired_order["total"]]
