import asyncio
import socket

import pytest
import uvicorn
from websockets.exceptions import ConnectionClosed

from tests.fixtures.orders import (
    connect_order_socket,
    execute_sql,
    place_order,
    receive_message,
    set_statuses,
    subscribe_to_orders,
)


@pytest.fixture(scope="module")
async def api_url(session_app):
    server = uvicorn.Server(uvicorn.Config(session_app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


async def get_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        await receive_message(websocket, "order")
    return websocket.close_code


async def test_sql_update_reaches_the_buyer(api_url, resources, buyer_client, paid_order):
    async with subscribe_to_orders(api_url, buyer_client.token) as websocket:
        await set_statuses(resources, paid_order, "in_production")

        message = await receive_message(websocket, "order")

    assert message == {"type": "order", "orderId": paid_order["id"], "status": "in_production"}


async def test_update_does_not_reach_another_user(
    api_url, resources, owner_client, public_design, unpaid_order
):
    own_order = await place_order(owner_client, public_design)
    async with subscribe_to_orders(api_url, owner_client.token) as websocket:
        await set_statuses(resources, unpaid_order, "cancelled")
        await set_statuses(resources, own_order, "cancelled")

        assert (await receive_message(websocket, "order"))["orderId"] == own_order["id"]


@pytest.mark.parametrize("first_message", ['{"token": "invalid"}', "{}", "text", b"\x00"])
async def test_invalid_first_message_closes_with_4401(api_url, first_message):
    async with connect_order_socket(api_url) as websocket:
        await websocket.send(first_message)

        assert await get_close_code(websocket) == 4401


async def test_revoked_session_receives_no_update(api_url, resources, buyer_client, unpaid_order):
    async with subscribe_to_orders(api_url, buyer_client.token) as websocket:
        await buyer_client.post("/auth/signout")
        await set_statuses(resources, unpaid_order, "cancelled")

        assert await get_close_code(websocket) == 4401


async def test_updates_resume_after_the_listener_is_disconnected(
    api_url, resources, buyer_client, unpaid_order
):
    async with subscribe_to_orders(api_url, buyer_client.token) as websocket:
        await execute_sql(
            resources,
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = 'order_changes'",
        )
        await receive_message(websocket, "resync")
        await set_statuses(resources, unpaid_order, "cancelled")

        assert (await receive_message(websocket, "order"))["status"] == "cancelled"
