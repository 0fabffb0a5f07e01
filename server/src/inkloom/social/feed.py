"""The feed: the designs of followed users, then all other public designs, each newest first."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncConnection

from inkloom.accounts.sessions import load_user_row
from inkloom.designs.schemas import DesignPage
from inkloom.designs.serializers import get_summary_fields
from inkloom.pagination import TimeCursor, decode_cursor, split_page
from inkloom.settings import Settings
from inkloom.social.feed_query import build_feed_query


class FeedCursor(TimeCursor):
    is_followed: bool


FEED_START = FeedCursor(time=datetime(9000, 1, 1, tzinfo=UTC), id=UUID(int=0), is_followed=True)


def serialize_row(settings: Settings, row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    owner = {"id": row.owner_id, "displayName": row.display_name, "avatarUrl": row.avatar_url}
    return get_summary_fields(settings, row) | {"owner": owner, "liked": row.liked}


async def load_feed_page(
    connection: AsyncConnection,
    settings: Settings,
    token: str | None,
    cursor: str | None,
    limit: int,
) -> DesignPage:
    viewer = None if token is None else await load_user_row(connection, settings, token)
    position = decode_cursor(cursor, FeedCursor) if cursor else FEED_START
    following_count = viewer.following_count if viewer else 0
    starts_with_followed = position.is_followed if cursor else following_count > 0
    result = await connection.execute(
        build_feed_query(limit + 1, starts_with_followed),
        {
            "viewer_id": viewer.id if viewer else None,
            "following_count": following_count,
            "cursor_time": position.time,
            "cursor_id": position.id,
        },
    )
    rows, next_cursor = split_page(
        result.all(),
        limit,
        lambda row: FeedCursor(time=row.published_at, id=row.id, is_followed=row.is_followed),
    )
    return DesignPage(items=[serialize_row(settings, row) for row in rows], next_cursor=next_cursor)
