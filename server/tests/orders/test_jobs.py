import asyncio
import socket
from dataclasses import replace
from io import BytesIO

import pytest
from PIL import Image

from inkloom.orders.tasks import process_order_events, requeue_order_events
from tests.fixtures.orders import execute_sql, list_print_files, read_print_file, set_statuses


@pytest.fixture
def resources_without_smtp(resources):
    """Resources whose SMTP port is bound but refuses connections."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        settings = resources.settings.model_copy(
            update={"smtp_port": closed_socket.getsockname()[1]}
        )
        yield replace(resources, settings=settings)


async def test_payment_produces_a_print_file_for_each_printed_side(
    resources, paid_order, run_queued_tasks
):
    await run_queued_tasks()

    assert await list_print_files(resources, paid_order) == ["front.png"]
    assert Image.open(BytesIO(await read_print_file(resources, paid_order))).size == (3600, 4800)


async def test_concurrent_workers_send_one_receipt(
    resources, buyer_client, paid_order, read_sent_mail
):
    await asyncio.gather(*(process_order_events(resources, paid_order["id"]) for _ in range(3)))

    [mail] = read_sent_mail()
    assert mail["to"] == buyer_client.email
    assert mail["subject"] == f"Your Inkloom order {paid_order['number']} is confirmed"
    assert f"Total paid: ${paid_order['total'] / 100:.2f}" in mail["body"]


async def test_shipping_by_sql_mails_the_tracking_number(
    resources, paid_order, run_periodic_tasks, read_sent_mail
):
    resources.celery_app.control.purge()
    await set_statuses(resources, paid_order, "in_production")
    await execute_sql(resources, "UPDATE orders SET status = 'shipped', tracking_number = 'IL48'")

    await run_periodic_tasks()

    assert "Tracking number: IL48" in read_sent_mail()[-1]["body"]


async def test_cancelling_an_unpaid_order_sends_no_mail(
    buyer_client, unpaid_order, run_queued_tasks, read_sent_mail
):
    (await buyer_client.post(f"/orders/{unpaid_order['id']}/cancel")).raise_for_status()

    await run_queued_tasks()

    assert read_sent_mail() == []


async def test_mail_failure_does_not_block_the_print_file(resources_without_smtp, paid_order):
    await process_order_events(resources_without_smtp, paid_order["id"])

    assert await list_print_files(resources_without_smtp, paid_order) == ["front.png"]


async def test_failed_mail_is_sent_later(
    resources, resources_without_smtp, paid_order, run_periodic_tasks, read_sent_mail
):
    resources.celery_app.control.purge()
    await process_order_events(resources_without_smtp, paid_order["id"])

    await run_periodic_tasks()

    assert len(read_sent_mail()) == 1


async def test_old_event_is_not_requeued_on_every_tick(resources, paid_order):
    await execute_sql(resources, "UPDATE order_events SET created_at = now() - interval '1 hour'")
    resources.celery_app.control.purge()

    await requeue_order_events(resources)
    await requeue_order_events(resources)

    assert resources.celery_app.control.purge() == 1
