from uuid import UUID

from fastapi import APIRouter

from inkloom.accounts.dependencies import CurrentUser
from inkloom.accounts.models import IS_USER_ACTIVE
from inkloom.accounts.rate_limits import enforce_rate_limit
from inkloom.dependencies import AppResources, DatabaseSession
from inkloom.moderation import service
from inkloom.moderation.models import Block
from inkloom.moderation.schemas import ReportInput, ReportReceipt
from inkloom.pagination import DEFAULT_PAGE_SIZE, CursorParameter, LimitParameter
from inkloom.social.profiles import load_user_page
from inkloom.social.schemas import UserPage

router = APIRouter(tags=["moderation"])


@router.get("/users/me/blocks")
async def list_blocked_users(
    user: CurrentUser,
    session: DatabaseSession,
    cursor: CursorParameter = None,
    limit: LimitParameter = DEFAULT_PAGE_SIZE,
) -> UserPage:
    condition = (Block.blocker_id == user.id) & IS_USER_ACTIVE
    return await load_user_page(session, user.id, Block.blocked_id, condition, cursor, limit)


@router.post("/users/{user_id}/block", status_code=204)
async def block_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Hide the two users from each other and remove their follows in both directions."""
    await service.block_user(session, user.id, user_id)


@router.delete("/users/{user_id}/block", status_code=204)
async def unblock_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.unblock_user(session, user.id, user_id)


@router.post("/reports", status_code=201)
async def create_report(
    request: ReportInput, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> ReportReceipt:
    await enforce_rate_limit(session, resources.settings, "reports_per_user", str(user.id))
    return ReportReceipt(id=await service.create_report(session, user.id, request))
