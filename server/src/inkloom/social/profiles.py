"""Profiles and lists of users."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, aliased

from inkloom.accounts.models import IS_USER_ACTIVE, User
from inkloom.accounts.schemas import PublicUser
from inkloom.designs.models import Design
from inkloom.designs.queries import is_user_visible
from inkloom.errors import NotFoundError
from inkloom.moderation.models import Block
from inkloom.pagination import load_page
from inkloom.social.models import Follow
from inkloom.social.schemas import ListedUser, Profile, UserPage


async def get_matching_user(
    session: AsyncSession, user_id: UUID, condition: ColumnElement[bool]
) -> User:
    user = await session.scalar(select(User).where(User.id == user_id, condition))
    if user is None:
        raise NotFoundError("user_not_found", "This profile is no longer available.")
    return user


async def count_designs_by_visibility(session: AsyncSession, owner_id: UUID) -> dict[str, int]:
    rows = await session.execute(
        select(Design.visibility, func.count())
        .where(Design.owner_id == owner_id, ~Design.deleted)
        .group_by(Design.visibility)
    )
    return dict(rows.all())


async def load_profile(session: AsyncSession, viewer_id: UUID | None, user_id: UUID) -> Profile:
    """A profile that the viewer has blocked stays visible to them, so that they can unblock it."""
    blocked = viewer_id is not None and await session.get(Block, (viewer_id, user_id)) is not None
    user = await get_matching_user(
        session, user_id, IS_USER_ACTIVE if blocked else is_user_visible(viewer_id)
    )
    follow = await session.get(Follow, (viewer_id, user_id)) if viewer_id else None
    design_counts = {} if blocked else await count_designs_by_visibility(session, user_id)
    return Profile(
        **dict(PublicUser.model_validate(user)),
        following=follow is not None,
        blocked=blocked,
        public_design_count=design_counts.get("public", 0),
        private_design_count=design_counts.get("private", 0) if user_id == viewer_id else None,
    )


async def load_user_page(
    session: AsyncSession,
    viewer_id: UUID | None,
    listed_id_column: InstrumentedAttribute[UUID],
    condition: ColumnElement[bool],
    cursor: str | None,
    limit: int,
) -> UserPage:
    """List the users in `listed_id_column` of the matching follows or blocks, newest first."""
    relation = listed_id_column.parent.class_
    viewer_follow = aliased(Follow)
    is_followed = exists().where(
        viewer_follow.follower_id == viewer_id, viewer_follow.followee_id == User.id
    )
    query = select(User, is_followed).join(relation, listed_id_column == User.id).where(condition)
    sort_key = (relation.created_at, listed_id_column)
    rows, next_cursor = await load_page(session, query, sort_key, cursor, limit)
    items = [
        ListedUser(**dict(PublicUser.model_validate(user)), following=following)
        for user, following in rows
    ]
    return UserPage(items=items, next_cursor=next_cursor)
