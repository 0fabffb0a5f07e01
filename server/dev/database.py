"""Creates, migrates and drops the databases of development and tests."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from secrets import token_hex

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.settings import SERVER_DIRECTORY
from inkloom.database import DatabaseUnreachableError, create_database_engine


def create_maintenance_engine(database_url: str) -> AsyncEngine:
    engine = create_database_engine(make_url(database_url).set(database="postgres"))
    return engine.execution_options(isolation_level="AUTOCOMMIT")


def quote_database_name(engine: AsyncEngine, database_url: str) -> str:
    return engine.dialect.identifier_preparer.quote(make_url(database_url).database or "")


async def create_database_if_missing(database_url: str) -> None:
    engine = create_maintenance_engine(database_url)
    query = text("SELECT 1 FROM pg_database WHERE datname = :name")
    try:
        async with engine.connect() as connection:
            if not await connection.scalar(query, {"name": make_url(database_url).database}):
                name = quote_database_name(engine, database_url)
                await connection.execute(
                    text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
                )
    except (OSError, DBAPIError) as error:
        raise DatabaseUnreachableError(database_url, error) from error


async def drop_database(database_url: str) -> None:
    engine = create_maintenance_engine(database_url)
    async with engine.connect() as connection:
        name = quote_database_name(engine, database_url)
        await connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def get_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    asyncio.run(create_database_if_missing(database_url))
    command.upgrade(get_alembic_config(database_url), "head")


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new migrated database on the PostgreSQL server of `server_url`."""
    database_url = replace_database_name(server_url, f"inkloom_test_{token_hex(4)}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        asyncio.run(drop_database(database_url))
