import asyncio
from importlib import import_module

from celery import Celery

from inkloom.payments.gateway import PaymentGateway
from inkloom.resources import open_resources
from inkloom.settings import Settings
from inkloom.task_queue import TASK_DEFINITIONS, TaskFunction, create_celery_app

TASK_DOMAINS = ("accounts", "media", "orders", "payments")


def create_worker(settings: Settings, payment_gateway: PaymentGateway | None) -> Celery:
    """Create the Celery application with every task and the beat schedule."""
    celery_app = create_celery_app(settings)

    def add_task(name: str, function: TaskFunction) -> None:
        async def run_with_resources(*arguments: str) -> None:
            async with open_resources(settings, payment_gateway) as resources:
                await function(resources, *arguments)

        @celery_app.task(name=name, shared=False)
        def run_task(*arguments: str) -> None:
            asyncio.run(run_with_resources(*arguments))

    for domain in TASK_DOMAINS:
        import_module(f"inkloom.{domain}.tasks")
    for name, definition in TASK_DEFINITIONS.items():
        add_task(name, definition.function)
    celery_app.conf.beat_schedule = {
        name: {"task": name, "schedule": definition.interval}
        for name, definition in TASK_DEFINITIONS.items()
        if definition.interval
    }
    return celery_app
