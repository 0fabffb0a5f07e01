from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy import select, true

from inkloom.accounts.dependencies import CurrentUser, ViewerId
from inkloom.accounts.models import IS_USER_ACTIVE
from inkloom.accounts.rate_limits import enforce_rate_limit
from inkloom.dependencies import AppResources, DatabaseSession, IdempotencyKey
from inkloom.designs import service
from inkloom.designs.models import Design
from inkloom.designs.previews import PreviewName, get_preview_key
from inkloom.designs.queries import (
    IS_DESIGN_PUBLIC,
    get_own_design,
    select_visible_designs,
)
from inkloom.designs.schemas import (
    DesignDetail,
    DesignInput,
    DesignPage,
    Visibility,
    VisibilityInput,
)
from inkloom.designs.serializers import load_detail, serialize_summary
from inkloom.media.responses import create_file_not_found_error, create_image_response
from inkloom.media.signing import has_valid_signature
from inkloom.pagination import (
    DEFAULT_PAGE_SIZE,
    CursorParameter,
    LimitParameter,
    load_page,
)

router = APIRouter(prefix="/designs", tags=["designs"])


@router.get("")
async def list_designs(
    viewer_id: ViewerId,
    session: DatabaseSession,
    resources: AppResources,
    owner_id: Annotated[UUID | None, Query(alias="ownerId")] = None,
    remix_of_id: Annotated[UUID | None, Query(alias="remixOfId")] = None,
    visibility: Visibility | None = None,
    cursor: CursorParameter = None,
    limit: LimitParameter = DEFAULT_PAGE_SIZE,
) -> DesignPage:
    """List an owner's designs (by default the caller's), or the public remixes of a design."""
    query = select_visible_designs(viewer_id)
    if remix_of_id:
        query = query.where(Design.remix_of_id == remix_of_id, IS_DESIGN_PUBLIC)
    else:
        owner_id = owner_id or viewer_id
    if owner_id:
        query = query.where(Design.owner_id == owner_id)
    if visibility:
        query = query.where(Design.visibility == visibility)
    sort_key = (Design.published_at, Design.id)
    rows, next_cursor = await load_page(session, query, sort_key, cursor, limit)
    items = [serialize_summary(resources.settings, *row) for row in rows]
    return DesignPage(items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
async def create_design(
    request: DesignInput,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    idempotency_key: IdempotencyKey = None,
) -> DesignDetail:
    await enforce_rate_limit(session, resources.settings, "saves_per_user", str(user.id))
    design = await service.create_design(session, resources, user.id, request, idempotency_key)
    return await load_detail(session, resources.settings, user.id, design.id)


@router.get("/{design_id}")
async def get_design(
    design_id: UUID, viewer_id: ViewerId, session: DatabaseSession, resources: AppResources
) -> DesignDetail:
    return await load_detail(session, resources.settings, viewer_id, design_id)


@router.put("/{design_id}")
async def update_design(
    design_id: UUID,
    request: DesignInput,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
) -> DesignDetail:
    await enforce_rate_limit(session, resources.settings, "saves_per_user", str(user.id))
    await service.update_design(session, resources, user.id, design_id, request)
    return await load_detail(session, resources.settings, user.id, design_id)


@router.patch("/{design_id}")
async def update_design_visibility(
    design_id: UUID,
    request: VisibilityInput,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
) -> DesignDetail:
    design = await get_own_design(session, user.id, design_id, lock=True)
    service.set_visibility(design, request.visibility, request.allow_remix)
    return await load_detail(session, resources.settings, user.id, design_id)


@router.delete("/{design_id}", status_code=204)
async def delete_design(design_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await get_own_design(session, user.id, design_id)
    await service.delete_designs(session, Design.id == design_id)


@router.post("/{design_id}/remix", status_code=201)
async def remix_design(
    design_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    idempotency_key: IdempotencyKey = None,
) -> DesignDetail:
    await enforce_rate_limit(session, resources.settings, "saves_per_user", str(user.id))
    remix = await service.remix_design(session, resources, user.id, design_id, idempotency_key)
    return await load_detail(session, resources.settings, user.id, remix.id)


@router.get("/{design_id}/previews/{version}/{name}.webp", include_in_schema=False)
async def get_design_preview(
    design_id: UUID,
    version: str,
    name: PreviewName,
    request: Request,
    session: DatabaseSession,
    resources: AppResources,
) -> Response:
    is_allowed = true() if has_valid_signature(resources.settings, request) else IS_DESIGN_PUBLIC
    current_version = await session.scalar(
        select(Design.preview_version)
        .join(Design.owner)
        .where(Design.id == design_id, ~Design.deleted, IS_USER_ACTIVE, is_allowed)
    )
    if version != current_version:
        raise create_file_not_found_error()
    return await create_image_response(resources.storage, get_preview_key(version, name))
