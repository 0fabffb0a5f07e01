"""Pushes order changes to the buyer. The client's first message is `{token}`.

The server sends `{type: "resync"}`, `{type: "order", orderId, status}` and `{type: "heartbeat"}`.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from inkloom.accounts.sessions import authenticate_token
from inkloom.dependencies import AppResources
from inkloom.errors import UnauthorizedError
from inkloom.orders.notifications import OrderListener
from inkloom.resources import Resources
from inkloom.schemas import RequestModel

UNAUTHORIZED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_SECONDS = 10
# JavaScript cannot observe protocol pings, so the app needs a message to detect a dead connection.
HEARTBEAT_INTERVAL_SECONDS = 25


class SocketCredentials(RequestModel):
    token: str


@asynccontextmanager
async def run_order_listener(app: FastAPI) -> AsyncIterator[None]:
    app.state.order_listener = OrderListener(app.state.resources.settings.database_url)
    task = asyncio.create_task(app.state.order_listener.receive_notifications())
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


router = APIRouter(lifespan=run_order_listener)


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message, with "" for a binary one."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def authenticate_buyer(resources: Resources, token: str) -> UUID:
    async with resources.begin_transaction() as session:
        return (await authenticate_token(session, resources.settings, token)).id


async def send_changes(websocket: WebSocket, resources: Resources, token: str) -> None:
    listener: OrderListener = websocket.app.state.order_listener
    with listener.subscribe_buyer(await authenticate_buyer(resources, token)) as queue:
        while True:
            message = {"type": "heartbeat"}
            with suppress(TimeoutError):
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    message = await queue.get()
            if message["type"] == "order":
                # The session may have been revoked since the socket was opened.
                await authenticate_buyer(resources, token)
            await websocket.send_json(message)


@router.websocket("/ws/orders")
async def stream_order_changes(websocket: WebSocket, resources: AppResources) -> None:
    await websocket.accept()
    close_code = None
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            credentials = SocketCredentials.model_validate_json(await receive_text(websocket))
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(send_changes(websocket, resources, credentials.token))
            while True:
                await receive_text(websocket)
    except* (UnauthorizedError, ValidationError):
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* (OSError, SQLAlchemyError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code:
        await websocket.close(close_code)
