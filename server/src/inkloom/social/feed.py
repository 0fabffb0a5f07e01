"""The feed: the designs of followed users, then all other public designs, each newest first."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.accounts.models import User
from inkloom.designs.schemas import DesignPage
from inkloom.designs.serializers import serialize_summary
from inkloom.pagination import TimeCursor, decode_cursor, split_page
from inkloom.settings import Settings
from inkloom.social.feed_query import build_feed_query


class FeedCursor(TimeCursor):
    is_followed: bool


FEED_START = FeedCursor(time=datetime(9000, 1, 1, tzinfo=UTC), id=UUID(int=0), is_followed=True)


async def load_feed_page(
    session: AsyncSession, settings: Settings, viewer: User | None, cursor: str | None, limit: int
) -> DesignPage:
    position = decode_cursor(cursor, FeedCursor) if cursor else FEED_START
    following_count = viewer.following_count if viewer else 0
    starts_with_followed = position.is_followed if cursor else following_count > 0
    result = await session.execute(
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
    items = [serialize_summary(settings, row, row.liked) for row in rows]
    return DesignPage(items=items, next_cursor=next_cursor)
