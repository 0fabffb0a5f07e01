import asyncio
from importlib import import_module

from alembic import context
from pydantic_settings import BaseSettings
from sqlalchemy import Connection

from inkloom.database import Base, create_database_engine
from inkloom.settings import Settings

MODEL_DOMAINS = (
    "accounts",
    "catalogue",
    "designs",
    "media",
    "moderation",
    "orders",
    "payments",
    "social",
)


class MigrationSettings(BaseSettings):
    """Migrations need only the database's address."""

    model_config = Settings.model_config

    database_url: str


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata)
    context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    async with create_database_engine(database_url).begin() as connection:
        await connection.run_sync(run_migrations)


for domain in MODEL_DOMAINS:
    import_module(f"inkloom.{domain}.models")
asyncio.run(
    connect_and_migrate(
        context.config.attributes.get("database_url") or MigrationSettings().database_url
    )
)
