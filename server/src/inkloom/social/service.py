"""Likes and follows. Each write changes a row and its counters in one transaction."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, union, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from inkloom.accounts.models import User
from inkloom.designs.models import Design
from inkloom.designs.queries import get_visible_design, is_user_visible
from inkloom.errors import ForbiddenError
from inkloom.moderation.models import Block
from inkloom.social.locks import (
    lock_relations_exclusive,
    lock_relations_shared,
    lock_rows,
    lock_user_pair,
)
from inkloom.social.models import Follow, Like
from inkloom.social.profiles import get_matching_user
from inkloom.social.schemas import FollowState, LikeState


async def add_to_counter(
    session: AsyncSession,
    counter: InstrumentedAttribute[int],
    delta: int,
    condition: ColumnElement[bool],
) -> None:
    await session.execute(
        update(counter.class_)
        .where(condition)
        .values({counter: counter + delta})
        .execution_options(synchronize_session=False)
    )


async def set_row_presence(
    session: AsyncSession, model: type[Like | Follow], is_present: bool, **key: UUID
) -> int:
    """Insert or delete the row that has `key`, and return the change in the row count."""
    statement = (
        insert(model).values(key).on_conflict_do_nothing()
        if is_present
        else delete(model).filter_by(**key)
    )
    if await session.scalar(statement.returning(model.created_at)) is None:
        return 0
    return 1 if is_present else -1


async def set_like(session: AsyncSession, user_id: UUID, design_id: UUID, liked: bool) -> LikeState:
    await lock_relations_shared(session, user_id)
    design = await get_visible_design(session, user_id, design_id, lock=True, with_sides=False)
    if liked and design.owner_id == user_id:
        raise ForbiddenError("own_design_like", "You can't like your own design.")
    design.like_count += await set_row_presence(
        session, Like, liked, user_id=user_id, design_id=design_id
    )
    return LikeState(liked=liked, like_count=design.like_count)


async def write_follow(
    session: AsyncSession, follower_id: UUID, followee_id: UUID, following: bool
) -> int:
    """Return the change in the follower count. The caller must hold `lock_user_pair`."""
    delta = await set_row_presence(
        session, Follow, following, follower_id=follower_id, followee_id=followee_id
    )
    if delta:
        await add_to_counter(session, User.following_count, delta, User.id == follower_id)
        await add_to_counter(session, User.follower_count, delta, User.id == followee_id)
    return delta


async def set_follow(
    session: AsyncSession, follower_id: UUID, followee_id: UUID, following: bool
) -> FollowState:
    if following and follower_id == followee_id:
        raise ForbiddenError("self_follow", "You can't follow yourself.")
    await lock_user_pair(session, follower_id, followee_id)
    followee = await get_matching_user(session, followee_id, is_user_visible(follower_id))
    delta = await write_follow(session, follower_id, followee_id, following)
    return FollowState(following=following, follower_count=followee.follower_count + delta)


async def delete_user_relations(session: AsyncSession, user_id: UUID) -> None:
    """Delete the likes, follows and blocks of `user_id` in both directions.

    Call this before any other write to `users` or `designs` in the transaction: it locks the
    user's own row and designs together with the related ones, in the order of `locks`.
    """
    followee_ids = select(Follow.followee_id).where(Follow.follower_id == user_id)
    follower_ids = select(Follow.follower_id).where(Follow.followee_id == user_id)
    own_user_id = select(User.id).where(User.id == user_id)
    liked_design_ids = select(Like.design_id).where(Like.user_id == user_id)
    own_design_ids = select(Design.id).where(Design.owner_id == user_id)

    await lock_relations_exclusive(session, user_id)
    await lock_rows(session, User, User.id.in_(union(own_user_id, followee_ids, follower_ids)))
    await lock_rows(session, Design, Design.id.in_(union(own_design_ids, liked_design_ids)))

    await add_to_counter(session, User.follower_count, -1, User.id.in_(followee_ids))
    await add_to_counter(session, User.following_count, -1, User.id.in_(follower_ids))
    await add_to_counter(session, Design.like_count, -1, Design.id.in_(liked_design_ids))
    for statement in (
        update(User).where(User.id == user_id).values(follower_count=0, following_count=0),
        update(Design).where(Design.owner_id == user_id).values(like_count=0),
        delete(Like).where(Like.user_id == user_id),
        delete(Like).where(Like.design_id.in_(own_design_ids)),
        delete(Follow).where((Follow.follower_id == user_id) | (Follow.followee_id == user_id)),
        delete(Block).where((Block.blocker_id == user_id) | (Block.blocked_id == user_id)),
    ):
        await session.execute(statement.execution_options(synchronize_session=False))
