"""What the operator can do about a report."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Row, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.accounts.models import User, UserSession
from inkloom.designs.models import Design
from inkloom.designs.service import delete_designs
from inkloom.errors import NotFoundError
from inkloom.moderation.models import Report

IS_REPORT_OPEN = Report.resolved_at.is_(None)


async def list_reports(
    session: AsyncSession, is_resolved: bool, limit: int
) -> Sequence[Row[Report, User, Design]]:
    """List open reports oldest first, or resolved ones newest first. A design can be None."""
    result = await session.execute(
        select(Report, User, Design)
        .join(User, User.id == Report.reported_user_id)
        .outerjoin(Design, Design.id == Report.target_id)
        .where(~IS_REPORT_OPEN if is_resolved else IS_REPORT_OPEN)
        .order_by(Report.resolved_at.desc() if is_resolved else Report.created_at)
        .limit(limit)
    )
    return result.all()


async def resolve_reports(
    session: AsyncSession, condition: ColumnElement[bool], resolution: str
) -> int:
    """Resolve the matching open reports and return their count."""
    report_ids = await session.scalars(
        update(Report)
        .where(condition, IS_REPORT_OPEN)
        .values(resolved_at=func.now(), resolution=resolution)
        .returning(Report.id)
    )
    return len(report_ids.all())


async def resolve_report(session: AsyncSession, report_id: UUID, resolution: str) -> None:
    if not await resolve_reports(session, Report.id == report_id, resolution):
        raise NotFoundError("report_not_found", f"No open report has the id {report_id}")


async def remove_design(session: AsyncSession, design_id: UUID) -> int:
    """Delete a design, and return the count of reports that this resolves."""
    design = await session.get(Design, design_id)
    if design is None:
        raise NotFoundError("design_not_found", f"No design has the id {design_id}")
    design.is_removed = True
    await delete_designs(session, Design.id == design_id)
    return await resolve_reports(session, Report.target_id == design_id, "Design removed")


async def get_account(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None or user.deleted_at:
        raise NotFoundError("user_not_found", f"No user has the id {user_id}")
    return user


async def suspend_user(session: AsyncSession, user_id: UUID) -> int:
    """Hide and sign out a user, and return the count of reports that this resolves."""
    user = await get_account(session, user_id)
    user.suspended_at = user.suspended_at or datetime.now(UTC)
    await session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    return await resolve_reports(session, Report.reported_user_id == user_id, "User suspended")


async def reinstate_user(session: AsyncSession, user_id: UUID) -> None:
    user = await get_account(session, user_id)
    user.suspended_at = None
