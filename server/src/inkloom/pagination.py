"""Keyset paging. A cursor is the URL-safe Base64 of a model that holds the last row's sort key."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, TypeVar, TypeVarTuple
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, BaseModel, Field
from sqlalchemy import Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.errors import InvalidInputError

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

CursorT = TypeVar("CursorT", bound=BaseModel)
RowT = TypeVar("RowT")
ColumnsT = TypeVarTuple("ColumnsT")

CursorParameter = Annotated[str | None, Query(max_length=500)]
LimitParameter = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]


class TimeCursor(BaseModel):
    """The position in a list that is sorted by (time, id), descending."""

    time: AwareDatetime = Field(
        ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC)
    )
    id: UUID


def encode_cursor(cursor: BaseModel) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(cursor: str, cursor_type: type[CursorT]) -> CursorT:
    try:
        return cursor_type.model_validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", "Refresh the list and try again.") from error


def split_page(
    rows: Sequence[RowT], limit: int, get_cursor: Callable[[RowT], BaseModel]
) -> tuple[Sequence[RowT], str | None]:
    """Split the result of a query for `limit + 1` rows into a page and its next cursor."""
    next_cursor = encode_cursor(get_cursor(rows[limit - 1])) if len(rows) > limit else None
    return rows[:limit], next_cursor


async def load_page(
    session: AsyncSession,
    query: Select[*ColumnsT],
    sort_key: tuple[SQLColumnExpression[datetime], SQLColumnExpression[UUID]],
    cursor: str | None,
    limit: int,
) -> tuple[list[tuple[*ColumnsT]], str | None]:
    """Return the rows of `query` after `cursor`, by descending `sort_key`, and the next cursor."""
    if cursor:
        position = decode_cursor(cursor, TimeCursor)
        query = query.where(tuple_(*sort_key) < (position.time, position.id))
    query = query.order_by(*(column.desc() for column in sort_key)).limit(limit + 1)
    result = await session.execute(query.add_columns(*sort_key))
    rows, next_cursor = split_page(
        result.all(), limit, lambda row: TimeCursor(time=row[-2], id=row[-1])
    )
    return [row[:-2] for row in rows], next_cursor
