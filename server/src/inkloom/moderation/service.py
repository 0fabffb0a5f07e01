"""What users can do about each other: block and report."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.accounts.models import IS_USER_ACTIVE
from inkloom.designs.queries import get_visible_design
from inkloom.errors import ForbiddenError
from inkloom.moderation.models import OPEN_REPORT_ROWS, Block, Report
from inkloom.moderation.schemas import ReportInput
from inkloom.social.locks import lock_user_pair
from inkloom.social.profiles import get_matching_user
from inkloom.social.service import write_follow


async def block_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocker_id == blocked_id:
        raise ForbiddenError("self_block", "You can't block yourself.")
    await lock_user_pair(session, blocker_id, blocked_id)
    await get_matching_user(session, blocked_id, IS_USER_ACTIVE)
    await session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    await write_follow(session, blocker_id, blocked_id, following=False)
    await write_follow(session, blocked_id, blocker_id, following=False)


async def unblock_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


async def create_report(session: AsyncSession, reporter_id: UUID, request: ReportInput) -> UUID:
    """A repeated report updates the reporter's open one. A user can be reported across a block."""
    if request.target_type == "design":
        design = await get_visible_design(session, reporter_id, request.target_id, with_sides=False)
        reported_user = design.owner
    else:
        reported_user = await get_matching_user(session, request.target_id, IS_USER_ACTIVE)
    if reported_user.id == reporter_id:
        raise ForbiddenError("self_report", "You can't report yourself or your own design.")
    result = await session.execute(
        insert(Report)
        .values(reporter_id=reporter_id, reported_user_id=reported_user.id, **dict(request))
        .on_conflict_do_update(
            index_elements=[Report.target_id, Report.reporter_id],
            index_where=OPEN_REPORT_ROWS,
            set_={"reason": request.reason, "details": request.details or Report.details},
        )
        .returning(Report.id)
    )
    return result.scalar_one()
