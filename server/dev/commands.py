"""The operator CLI and the local processes, with the development stand-ins passed in."""

import asyncio
import json
import os
from functools import partial
from types import FrameType
from typing import Annotated

import typer
import uvicorn
from alembic import command

from dev.catalogue import import_extended_photos, import_repository_catalogue
from dev.database import (
    create_temporary_database,
    drop_database,
    get_alembic_config,
    prepare_database,
)
from dev.demo_content import import_demo_content, is_demo_content_imported
from dev.openid_server import run_openid_server
from dev.payment_gateway import FakePaymentGateway
from dev.settings import BROKER_FILE_NAME, SERVER_DIRECTORY, DevOptions, create_dev_settings
from dev.smtp_server import run_smtp_server
from inkloom.app import create_app
from inkloom.cli.main import app
from inkloom.cli.runner import run_command
from inkloom.database import DatabaseUnreachableError
from inkloom.resources import Resources
from inkloom.task_queue import create_celery_app
from inkloom.worker import create_worker

SHUTDOWN_TIMEOUT_SECONDS = 2

options = DevOptions()
options.data_directory.mkdir(parents=True, exist_ok=True)
settings = create_dev_settings(options)
payment_gateway = FakePaymentGateway(options.data_directory)


class GracefulServer(uvicorn.Server):
    """Ctrl-C arrives from the terminal and from `concurrently`; the second must not force exit."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        self.should_exit = True


async def import_initial_content(resources: Resources) -> None:
    if not await is_demo_content_imported(resources):
        await import_repository_catalogue(resources)
        await import_demo_content(resources)


@app.command("prepare")
def prepare_content(
    context: typer.Context,
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
) -> None:
    """Create and migrate the database, and fill a new one with the catalogue and demo content."""
    if reset:
        asyncio.run(drop_database(settings.database_url))
    prepare_database(settings.database_url)
    # The SQLite transport keeps delivered messages. Periodic tasks requeue any pending work.
    if settings.broker_url.endswith(BROKER_FILE_NAME):
        create_celery_app(settings).control.purge()
    run_command(context, import_initial_content)


@app.command("update-catalogue")
def update_catalogue(context: typer.Context) -> None:
    """Import the repository's catalogue, and the extended photo pack if there is one."""
    run_command(context, import_repository_catalogue)
    run_command(context, partial(import_extended_photos, options=options))


@app.command("api")
def run_api(
    context: typer.Context,
    prepare: Annotated[bool, typer.Option(help="Run `prepare` first.")] = False,
) -> None:
    """Run the API with local SMTP and OpenID servers."""
    if prepare:
        typer.echo("Preparing the database. The preview opens when the API is ready.")
        prepare_content(context)
    with (
        run_smtp_server(options.smtp_port, options.data_directory / "mail.jsonl"),
        run_openid_server(options.openid_port),
    ):
        config = uvicorn.Config(
            create_app(settings, payment_gateway),
            host=options.dev_host,
            port=options.api_port,
            log_level="warning",
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        GracefulServer(config).run()


@app.command("worker")
def run_worker() -> None:
    """Run the Celery worker with beat."""
    schedule_path = options.data_directory / "beat-schedule"
    create_worker(settings, payment_gateway).worker_main(
        ["--quiet", "worker", "--pool=solo", "--beat", f"--schedule={schedule_path}"]
    )


@app.command("check-migrations")
def check_migrations() -> None:
    """Run `alembic check` on a temporary database."""
    with create_temporary_database(settings.database_url) as database_url:
        command.check(get_alembic_config(database_url))


@app.command("export-openapi")
def export_openapi() -> None:
    """Write openapi.json."""
    document = json.dumps(create_app(settings, None).openapi(), indent=2)
    (SERVER_DIRECTORY / "openapi.json").write_text(document + "\n")


def run_cli() -> None:
    # npm sets INIT_CWD to the directory that relative path arguments refer to.
    os.chdir(os.environ.get("INIT_CWD", "."))
    try:
        app(obj=settings)
    except DatabaseUnreachableError as error:
        raise SystemExit(str(error)) from None
