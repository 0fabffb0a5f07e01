from uuid import UUID

from fastapi import APIRouter

from inkloom.accounts.dependencies import BearerCredentials, CurrentUser, ViewerId
from inkloom.dependencies import AppResources, DatabaseSession
from inkloom.designs.queries import is_user_visible
from inkloom.designs.schemas import DesignPage
from inkloom.pagination import DEFAULT_PAGE_SIZE, CursorParameter, LimitParameter
from inkloom.social import share_page
from inkloom.social.feed import load_feed_page
from inkloom.social.models import Follow
from inkloom.social.profiles import get_matching_user, load_profile, load_user_page
from inkloom.social.schemas import FollowState, LikeState, Profile, UserPage
from inkloom.social.service import set_follow, set_like

router = APIRouter(tags=["social"])
router.include_router(share_page.router)


@router.get("/feed")
async def get_feed(
    credentials: BearerCredentials,
    resources: AppResources,
    cursor: CursorParameter = None,
    limit: LimitParameter = DEFAULT_PAGE_SIZE,
) -> DesignPage:
    """List public designs: those of followed users first, then the others, each newest first.

    An unfollow between two pages moves designs to the second part, so clients skip repeated ids.
    """
    token = credentials.credentials if credentials else None
    # This route only reads, and is the busiest, so it avoids the cost of an ORM session.
    async with resources.engine.connect() as connection:
        return await load_feed_page(connection, resources.settings, token, cursor, limit)


@router.post("/designs/{design_id}/like")
async def like_design(design_id: UUID, user: CurrentUser, session: DatabaseSession) -> LikeState:
    return await set_like(session, user.id, design_id, liked=True)


@router.delete("/designs/{design_id}/like")
async def unlike_design(design_id: UUID, user: CurrentUser, session: DatabaseSession) -> LikeState:
    return await set_like(session, user.id, design_id, liked=False)


@router.get("/users/{user_id}")
async def get_profile(user_id: UUID, viewer_id: ViewerId, session: DatabaseSession) -> Profile:
    return await load_profile(session, viewer_id, user_id)


@router.post("/users/{user_id}/follow")
async def follow_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> FollowState:
    return await set_follow(session, user.id, user_id, following=True)


@router.delete("/users/{user_id}/follow")
async def unfollow_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> FollowState:
    return await set_follow(session, user.id, user_id, following=False)


@router.get("/users/{user_id}/followers")
async def list_followers(
    user_id: UUID,
    viewer_id: ViewerId,
    session: DatabaseSession,
    cursor: CursorParameter = None,
    limit: LimitParameter = DEFAULT_PAGE_SIZE,
) -> UserPage:
    await get_matching_user(session, user_id, is_user_visible(viewer_id))
    condition = (Follow.followee_id == user_id) & is_user_visible(viewer_id)
    return await load_user_page(session, viewer_id, Follow.follower_id, condition, cursor, limit)


@router.get("/users/{user_id}/following")
async def list_following(
    user_id: UUID,
    viewer_id: ViewerId,
    session: DatabaseSession,
    cursor: CursorParameter = None,
    limit: LimitParameter = DEFAULT_PAGE_SIZE,
) -> UserPage:
    await get_matching_user(session, user_id, is_user_visible(viewer_id))
    condition = (Follow.follower_id == user_id) & is_user_visible(viewer_id)
    return await load_user_page(session, viewer_id, Follow.followee_id, condition, cursor, limit)
