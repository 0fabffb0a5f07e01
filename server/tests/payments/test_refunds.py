import asyncio
from unittest.mock import AsyncMock

from inkloom.payments.tasks import reconcile_attempt
from tests.fixtures.orders import (
    execute_sql,
    list_statuses,
    post_payment,
    reload_order,
    set_statuses,
)


async def post_cancellation(client, order):
    return await client.post(f"/orders/{order['id']}/cancel")


async def test_cancelling_an_unpaid_order_refunds_nothing(
    gateway, buyer_client, unpaid_order, run_queued_tasks
):
    response = await post_cancellation(buyer_client, unpaid_order)
    await run_queued_tasks()

    assert response.json()["status"] == "cancelled"
    assert await gateway.list_refunded_amounts() == []


async def test_repeated_cancellation_requests_one_refund(
    gateway, monkeypatch, buyer_client, paid_order, run_periodic_tasks
):
    monkeypatch.setattr(gateway, "refund_charge", AsyncMock(wraps=gateway.refund_charge))

    await asyncio.gather(*(post_cancellation(buyer_client, paid_order) for _ in range(3)))
    await run_periodic_tasks()

    assert gateway.refund_charge.await_count == 1
    assert await gateway.list_refunded_amounts() == [paid_order["total"]]


async def test_cancellation_by_sql_is_refunded(resources, gateway, paid_order, run_periodic_tasks):
    resources.celery_app.control.purge()
    await set_statuses(resources, paid_order, "cancelled")

    await run_periodic_tasks()

    assert await gateway.list_refunded_amounts() == [paid_order["total"]]


async def test_failed_refund_is_retried(
    gateway, monkeypatch, buyer_client, paid_order, run_periodic_tasks
):
    await post_cancellation(buyer_client, paid_order)
    with monkeypatch.context() as outage:
        outage.setattr(gateway, "refund_charge", AsyncMock(side_effect=ConnectionError))
        await run_periodic_tasks()
    assert (await reload_order(buyer_client, paid_order))["refundedAt"] is None

    await run_periodic_tasks()

    assert (await reload_order(buyer_client, paid_order))["refundedAt"] is not None
    assert await gateway.list_refunded_amounts() == [paid_order["total"]]


async def test_order_in_production_cannot_be_cancelled(resources, buyer_client, paid_order):
    await set_statuses(resources, paid_order, "in_production")

    assert (await post_cancellation(buyer_client, paid_order)).status_code == 409


async def test_declined_order_cannot_be_cancelled(buyer_client, declined_order):
    assert (await post_cancellation(buyer_client, declined_order)).status_code == 409


async def test_cancelled_order_cannot_be_paid(gateway, buyer_client, unpaid_order):
    await post_cancellation(buyer_client, unpaid_order)

    assert (await post_payment(buyer_client, unpaid_order)).status_code == 409
    assert await gateway.list_charged_amounts() == []


async def test_order_cancelled_during_the_gateway_call_is_refunded(
    gateway, monkeypatch, buyer_client, unpaid_order, run_queued_tasks
):
    charge_card = gateway.charge_card

    async def cancel_order_and_charge(*arguments):
        await post_cancellation(buyer_client, unpaid_order)
        await run_queued_tasks()
        return await charge_card(*arguments)

    monkeypatch.setattr(gateway, "charge_card", cancel_order_and_charge)

    order = (await post_payment(buyer_client, unpaid_order)).json()
    await run_queued_tasks()

    assert list_statuses(order) == ["pending_payment", "cancelled"]
    assert await gateway.list_refunded_amounts() == [unpaid_order["total"]]


async def test_payment_concurrent_with_cancellation_keeps_no_money(
    gateway, buyer_client, unpaid_order, run_queued_tasks
):
    await asyncio.gather(
        post_payment(buyer_client, unpaid_order), post_cancellation(buyer_client, unpaid_order)
    )
    await run_queued_tasks()

    assert (await reload_order(buyer_client, unpaid_order))["status"] == "cancelled"
    assert await gateway.list_refunded_amounts() == await gateway.list_charged_amounts()


async def test_duplicate_confirmation_concurrent_with_cancellation_is_refunded_once(
    resources, gateway, buyer_client, unresolved_order, run_queued_tasks
):
    attempt_id = (await execute_sql(resources, "SELECT id FROM payment_attempts")).scalar_one()

    await asyncio.gather(
        reconcile_attempt(resources, str(attempt_id)),
        post_cancellation(buyer_client, unresolved_order),
        reconcile_attempt(resources, str(attempt_id)),
    )
    await run_queued_tasks()

    assert list_statuses(await reload_order(buyer_client, unresolved_order)) in [
        ["pending_payment", "paid", "cancelled"],
        ["pending_payment", "cancelled"],
    ]
    assert await gateway.list_refunded_amounts() == [unresolved_order["total"]]
