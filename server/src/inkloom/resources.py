"""The connections that requests, tasks and CLI commands share."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from celery import Celery
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from inkloom.database import create_database_engine
from inkloom.media.storage import Storage
from inkloom.payments.gateway import PaymentGateway
from inkloom.process_pool import ProcessPool
from inkloom.settings import Settings
from inkloom.task_queue import create_celery_app, pop_pending_tasks, send_tasks


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: AsyncEngine
    storage: Storage
    process_pool: ProcessPool
    celery_app: Celery
    payment_gateway: PaymentGateway | None

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit on exit, then send the tasks that `enqueue_task` added to the session."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session:
            yield session
            await session.commit()
        if pending_tasks := pop_pending_tasks(session):
            await asyncio.to_thread(send_tasks, self.celery_app, pending_tasks)


@asynccontextmanager
async def open_resources(
    settings: Settings, payment_gateway: PaymentGateway | None = None, *, pooled: bool = False
) -> AsyncIterator[Resources]:
    """`pooled` adds the connection and process pools that an API process needs."""
    resources = Resources(
        settings=settings,
        engine=create_database_engine(
            settings.database_url, settings.database_pool_size if pooled else None
        ),
        storage=Storage(settings.media_storage_url),
        process_pool=ProcessPool(settings.render_process_count if pooled else 0),
        celery_app=create_celery_app(settings),
        payment_gateway=payment_gateway,
    )
    try:
        yield resources
    finally:
        resources.process_pool.close()
        resources.celery_app.close()
        await resources.engine.dispose()
