from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import URL, DateTime, MetaData, NullPool, Text, func, make_url, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

CONNECT_TIMEOUT_SECONDS = 5

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(server_default=func.now())]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
    }


def create_database_engine(database_url: str | URL, pool_size: int | None = None) -> AsyncEngine:
    """Create an engine. Without `pool_size` it opens one connection for each transaction."""
    pool_options: dict[str, Any] = (
        {"pool_size": pool_size, "pool_pre_ping": True} if pool_size else {"poolclass": NullPool}
    )
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS},
        hide_parameters=True,
        **pool_options,
    )


async def acquire_advisory_lock(session: AsyncSession, name: str, *, shared: bool = False) -> None:
    """Wait for the lock `name`, and hold it until the transaction ends."""
    lock_function = func.pg_advisory_xact_lock_shared if shared else func.pg_advisory_xact_lock
    await session.execute(select(lock_function(func.hashtextextended(name, 0))))


class DatabaseUnreachableError(Exception):
    def __init__(self, database_url: str, cause: BaseException) -> None:
        address = make_url(database_url).render_as_string(hide_password=True)
        reason = str(getattr(cause, "orig", cause)).partition("\n")[0] or type(cause).__name__
        super().__init__(f"Cannot connect to PostgreSQL at {address} (DATABASE_URL): {reason}")
