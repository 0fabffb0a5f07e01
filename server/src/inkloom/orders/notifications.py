"""Receives the `orders` trigger's notifications and distributes them by buyer."""

import asyncio
import json
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

import asyncpg
from sqlalchemy import make_url

from inkloom.database import CONNECT_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

CHANNEL = "order_changes"
PING_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1

Message = dict[str, str]

# Changes may have been missed, so the client must fetch its orders again.
RESYNC_MESSAGE = {"type": "resync"}


class OrderListener:
    def __init__(self, database_url: str) -> None:
        url = make_url(database_url).set(drivername="postgresql")
        self._dsn = url.render_as_string(hide_password=False)
        self._queues: defaultdict[str, set[asyncio.Queue[Message]]] = defaultdict(set)

    @contextmanager
    def subscribe_buyer(self, buyer_id: UUID) -> Iterator[asyncio.Queue[Message]]:
        queue: asyncio.Queue[Message] = asyncio.Queue()
        queue.put_nowait(RESYNC_MESSAGE)
        buyer_queues = self._queues[str(buyer_id)]
        buyer_queues.add(queue)
        try:
            yield queue
        finally:
            buyer_queues.remove(queue)
            if not buyer_queues:
                del self._queues[str(buyer_id)]

    async def receive_notifications(self) -> None:
        """Listen until cancelled, reconnecting after any failure."""
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("LISTEN %s failed: %r", CHANNEL, error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._dsn,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"application_name": CHANNEL},
        )
        try:
            disconnected = asyncio.Event()
            connection.add_termination_listener(lambda _: disconnected.set())
            await connection.add_listener(CHANNEL, self._forward_notification)
            for buyer_queues in self._queues.values():
                for queue in buyer_queues:
                    queue.put_nowait(RESYNC_MESSAGE)
            while not disconnected.is_set():
                await connection.execute("SELECT 1")
                with suppress(TimeoutError):
                    async with asyncio.timeout(PING_INTERVAL_SECONDS):
                        await disconnected.wait()
        finally:
            connection.terminate()

    def _forward_notification(
        self, connection: object, process_id: int, channel: str, payload: str
    ) -> None:
        change = json.loads(payload)
        for queue in self._queues.get(change.pop("buyerId"), ()):
            queue.put_nowait({"type": "order", **change})
