import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.database import DatabaseUnreachableError
from inkloom.errors import ApiError
from inkloom.resources import Resources, open_resources
from inkloom.settings import Settings

ResultT = TypeVar("ResultT")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings(context: typer.Context) -> Settings:
    """Return the settings that the entry point passed as `context.obj`, or the environment's."""
    try:
        return context.find_object(Settings) or Settings()
    except ValidationError as error:
        exit_with_error(
            "\n".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        )


def run_command(
    context: typer.Context, command: Callable[[Resources], Awaitable[ResultT]]
) -> ResultT:
    """Run `command`. An `ApiError` or an unreachable database exits with one line."""
    settings = load_settings(context)

    async def run_with_resources() -> ResultT:
        async with open_resources(settings) as resources:
            try:
                await (await resources.engine.connect()).close()
            except (OSError, DBAPIError) as error:
                exit_with_error(str(DatabaseUnreachableError(settings.database_url, error)))
            return await command(resources)

    try:
        return asyncio.run(run_with_resources())
    except ApiError as error:
        exit_with_error(error.body.message)


def run_transaction(
    context: typer.Context, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    async def run_operation(resources: Resources) -> ResultT:
        async with resources.begin_transaction() as session:
            return await operation(session)

    return run_command(context, run_operation)
