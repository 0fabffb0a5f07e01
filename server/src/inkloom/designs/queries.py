"""Who may see which design."""

from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    exists,
    false,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, undefer

from inkloom.accounts.models import IS_USER_ACTIVE, User
from inkloom.designs.models import Design
from inkloom.errors import ForbiddenError, NotFoundError
from inkloom.moderation.models import Block
from inkloom.social.models import Like

# A bound parameter would keep a generic query plan from using the partial indexes.
IS_DESIGN_PUBLIC = (Design.visibility == literal_column("'public'")) & ~Design.deleted


def create_design_not_found_error() -> NotFoundError:
    return NotFoundError("design_not_found", "This design is no longer available.")


def is_user_visible(viewer_id: UUID | BindParameter[UUID] | None) -> ColumnElement[bool]:
    """Match active `User` rows that have no block with the viewer in either direction."""
    if viewer_id is None:
        return IS_USER_ACTIVE
    return (
        IS_USER_ACTIVE
        & ~exists().where(Block.blocker_id == viewer_id, Block.blocked_id == User.id)
        & ~exists().where(Block.blocked_id == viewer_id, Block.blocker_id == User.id)
    )


def select_visible_designs(viewer_id: UUID | None) -> Select[Design, bool]:
    """Select each design that the viewer may see, with its owner and whether they like it."""
    is_liked = exists().where(Like.user_id == viewer_id, Like.design_id == Design.id)
    is_own = (Design.owner_id == viewer_id) & ~Design.deleted if viewer_id else false()
    return (
        select(Design, is_liked if viewer_id else false())
        .join(Design.owner)
        .options(contains_eager(Design.owner))
        .where(IS_DESIGN_PUBLIC | is_own, is_user_visible(viewer_id))
    )


async def get_visible_design(
    session: AsyncSession,
    viewer_id: UUID | None,
    design_id: UUID,
    *,
    lock: bool = False,
    with_sides: bool = True,
) -> Design:
    """Load a design with its owner. `lock` defers edits until the transaction ends."""
    query = (
        select_visible_designs(viewer_id)
        .where(Design.id == design_id)
        .execution_options(populate_existing=True)
    )
    if with_sides:
        query = query.options(undefer(Design.sides))
    design: Design | None = await session.scalar(
        query.with_for_update(of=Design, key_share=True) if lock else query
    )
    if design is None:
        raise create_design_not_found_error()
    return design


async def get_own_design(
    session: AsyncSession, user_id: UUID, design_id: UUID, *, lock: bool = False
) -> Design:
    design = await get_visible_design(session, user_id, design_id, lock=lock)
    if design.owner_id != user_id:
        raise ForbiddenError("not_design_owner", "Only its designer can change this design.")
    return design
