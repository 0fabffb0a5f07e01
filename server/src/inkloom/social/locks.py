"""The locks that keep counters equal to their rows.

Every transaction takes them in one order, so none can deadlock: the relation locks of users,
then `users` rows, then `designs` rows, each by ascending id.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.accounts.models import IS_USER_ACTIVE, User
from inkloom.accounts.sessions import create_session_error
from inkloom.database import acquire_advisory_lock
from inkloom.designs.models import Design


def get_relation_lock_name(user_id: UUID) -> str:
    return f"relations:{user_id}"


async def lock_relations_shared(session: AsyncSession, actor_id: UUID, *other_ids: UUID) -> None:
    """Defer the deletion of these accounts, and fail if that of `actor_id` has just committed."""
    for user_id in sorted({actor_id, *other_ids}):
        await acquire_advisory_lock(session, get_relation_lock_name(user_id), shared=True)
    if not await session.scalar(select(User.id).where(User.id == actor_id, IS_USER_ACTIVE)):
        raise create_session_error()


async def lock_relations_exclusive(session: AsyncSession, user_id: UUID) -> None:
    """Defer every other change to the likes, follows and blocks of `user_id`."""
    await acquire_advisory_lock(session, get_relation_lock_name(user_id))


async def lock_rows(
    session: AsyncSession, model: type[User | Design], condition: ColumnElement[bool]
) -> None:
    await session.execute(
        select(model.id).where(condition).order_by(model.id).with_for_update(key_share=True)
    )


async def lock_user_pair(session: AsyncSession, actor_id: UUID, target_id: UUID) -> None:
    """Serialize the follows and blocks between two users."""
    await lock_relations_shared(session, actor_id, target_id)
    await lock_rows(session, User, User.id.in_([actor_id, target_id]))
