import asyncio

import pytest
from httpx2 import TransportError
from redis import Redis

from dev.payment_gateway import DECLINED_CARD, TIMEOUT_CARD, UNRESPONSIVE_CARD
from tests.faults.polling import wait_for_print_file, wait_until
from tests.fixtures.designs import create_image_layer
from tests.fixtures.orders import (
    list_print_files,
    list_statuses,
    place_order,
    post_payment,
    receive_message,
    reload_order,
    set_statuses,
    subscribe_to_orders,
)

pytestmark = pytest.mark.faults


async def test_status_change_reaches_a_socket_on_another_api_process(
    deployment, buyer_client, unpaid_order
):
    async with subscribe_to_orders(deployment.apis[1].url, buyer_client.token) as websocket:
        await buyer_client.post(f"{deployment.apis[0].url}/orders/{unpaid_order['id']}/cancel")

        assert (await receive_message(websocket, "order"))["status"] == "cancelled"


async def test_socket_receives_changes_after_a_postgres_restart(
    deployment, resources, buyer_client, unpaid_order
):
    async with subscribe_to_orders(deployment.apis[1].url, buyer_client.token) as websocket:
        await asyncio.to_thread(deployment.postgres.process.restart)
        await receive_message(websocket, "resync")
        await set_statuses(resources, unpaid_order, "cancelled")

        assert (await receive_message(websocket, "order"))["status"] == "cancelled"


async def test_api_killed_between_charge_and_commit_charges_once(
    deployment, resources, gateway, buyer_client, unpaid_order
):
    buyer_client.base_url = deployment.apis[1].url
    payment = asyncio.create_task(post_payment(buyer_client, unpaid_order, UNRESPONSIVE_CARD))
    await wait_until(gateway.list_charged_amounts)

    deployment.apis[1].process.stop()

    with pytest.raises(TransportError):
        await payment
    await wait_for_print_file(resources, unpaid_order)
    buyer_client.base_url = deployment.apis[0].url
    retried_order = (await post_payment(buyer_client, unpaid_order)).json()
    assert list_statuses(retried_order) == ["pending_payment", "paid"]
    assert await gateway.list_charged_amounts() == [unpaid_order["total"]]


async def test_worker_killed_during_a_print_file_finishes_it_after_a_restart(
    deployment, resources, buyer_client, create_design
):
    slow_layers = [
        create_image_layer(id=f"image-{index}", z=index, rotation=index, scale=1.5)
        for index in range(20)
    ]
    order = await place_order(
        buyer_client, await create_design(buyer_client, back={"layers": slow_layers})
    )
    await post_payment(buyer_client, order)
    await wait_for_print_file(resources, order, "front.png")

    deployment.worker.stop()
    assert await list_print_files(resources, order) == ["front.png"]
    deployment.worker.start()

    await wait_for_print_file(resources, order, "back.png")
    assert await list_print_files(resources, order) == ["back.png", "front.png"]


async def test_print_file_is_made_after_redis_loses_its_task(
    deployment, resources, buyer_client, unpaid_order
):
    deployment.worker.stop()
    await post_payment(buyer_client, unpaid_order)
    with Redis.from_url(deployment.redis.url) as redis:
        assert redis.llen("celery") > 0
        redis.flushall()

    deployment.worker.start()

    await wait_for_print_file(resources, unpaid_order)
    assert (await reload_order(buyer_client, unpaid_order))["status"] == "paid"


async def test_order_paid_while_redis_is_down_is_printed(
    deployment, resources, buyer_client, unpaid_order
):
    deployment.redis.process.stop()

    response = await post_payment(buyer_client, unpaid_order)
    deployment.redis.process.start()

    assert response.json()["status"] == "paid"
    await wait_for_print_file(resources, unpaid_order)


async def test_process_logs_hold_no_card_number(deployment, buyer_client, declined_order):
    await post_payment(buyer_client, declined_order, TIMEOUT_CARD)
    deployment.postgres.process.stop()

    response = await post_payment(buyer_client, declined_order, TIMEOUT_CARD)

    logs = "".join(path.read_text() for path in deployment.data_directory.glob("*.log"))
    assert response.status_code == 503
    assert "is unresolved after TimeoutError" in logs
    assert DECLINED_CARD not in logs
    assert TIMEOUT_CARD not in logs
