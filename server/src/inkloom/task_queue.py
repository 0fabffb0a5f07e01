"""Task registration and sending.

A task is `async def name(resources, *ids)`. It must be idempotent, and PostgreSQL must record
its pending work, because a message can be lost or delivered twice.
"""

import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import TypeVar

from celery import Celery
from celery.exceptions import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.settings import Settings

logger = logging.getLogger(__name__)

TaskFunction = Callable[..., Awaitable[None]]
TaskFunctionT = TypeVar("TaskFunctionT", bound=TaskFunction)
PendingTask = tuple[str, tuple[str, ...]]

BROKER_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class TaskDefinition:
    function: TaskFunction
    interval: timedelta | None


TASK_DEFINITIONS: dict[str, TaskDefinition] = {}


def register_task(interval: timedelta | None = None) -> Callable[[TaskFunctionT], TaskFunctionT]:
    """Register a task under its function name. Celery beat runs it every `interval`, if given."""

    def register_function(function: TaskFunctionT) -> TaskFunctionT:
        TASK_DEFINITIONS[function.__name__] = TaskDefinition(function, interval)
        return function

    return register_function


def enqueue_task(session: AsyncSession, task: TaskFunction, *arguments: str) -> None:
    """Send `task` after `session` commits."""
    session.info.setdefault("pending_tasks", []).append((task.__name__, arguments))


def pop_pending_tasks(session: AsyncSession) -> list[PendingTask]:
    pending_tasks: list[PendingTask] = session.info.pop("pending_tasks", [])
    return pending_tasks


def send_tasks(celery_app: Celery, pending_tasks: list[PendingTask]) -> None:
    try:
        for name, arguments in pending_tasks:
            celery_app.send_task(name, arguments)
    except OperationalError as error:
        logger.warning("Broker unreachable; a periodic task will requeue the work: %s", error)


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("inkloom", broker=settings.broker_url, set_as_current=False)
    celery_app.conf.update(
        broker_connection_timeout=BROKER_TIMEOUT_SECONDS,
        task_acks_late=True,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    if settings.broker_url.startswith("redis"):
        celery_app.conf.broker_transport_options = {
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS
        }
    return celery_app
