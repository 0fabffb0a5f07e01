from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.database import acquire_advisory_lock
from inkloom.designs.content import DesignContent, prepare_content
from inkloom.designs.models import Design
from inkloom.designs.previews import copy_previews, get_preview_prefix, reserve_preview_version
from inkloom.designs.queries import get_own_design, get_visible_design
from inkloom.designs.schemas import DesignInput, Visibility
from inkloom.designs.stored_side import STORED_SIDES, list_printed_sides, list_upload_ids
from inkloom.errors import ConflictError, ForbiddenError
from inkloom.media.models import UploadReference
from inkloom.media.service import set_upload_references
from inkloom.media.tasks import schedule_file_deletion
from inkloom.resources import Resources


def set_visibility(design: Design, visibility: Visibility, allow_remix: bool) -> None:
    design.visibility = visibility
    design.allow_remix = allow_remix and visibility == "public"
    # Publishing again keeps the first time, so that toggling cannot move a design up the feed.
    if visibility == "public" and not design.was_published:
        design.was_published = True
        design.published_at = datetime.now(UTC)


async def set_content(session: AsyncSession, design: Design, content: DesignContent) -> None:
    design.sides = STORED_SIDES.dump_python(content.sides, mode="json")
    design.cover_side = list_printed_sides(content.sides)[0]
    design.preview_version = content.preview_version
    design.updated_at = datetime.now(UTC)
    await set_upload_references(session, design.id, list_upload_ids(content.sides))


async def apply_edit(
    session: AsyncSession, design: Design, request: DesignInput, content: DesignContent
) -> None:
    design.title = request.title
    set_visibility(design, request.visibility, request.allow_remix)
    is_content_unchanged = (
        design.color_id == request.color_id
        and STORED_SIDES.validate_python(design.sides) == content.sides
    )
    if is_content_unchanged:
        await schedule_file_deletion(session, [get_preview_prefix(content.preview_version)])
        return
    await schedule_file_deletion(session, [get_preview_prefix(design.preview_version)])
    design.style_id, design.color_id = request.style_id, request.color_id
    await set_content(session, design, content)


async def find_design_id(session: AsyncSession, user_id: UUID, idempotency_key: str) -> UUID | None:
    """Find the design that has `idempotency_key`, after any concurrent save with that key ends."""
    await acquire_advisory_lock(session, f"design:{user_id}:{idempotency_key}")
    return await session.scalar(
        select(Design.id).filter_by(owner_id=user_id, idempotency_key=idempotency_key)
    )


async def create_design(
    session: AsyncSession,
    resources: Resources,
    user_id: UUID,
    request: DesignInput,
    idempotency_key: str | None,
) -> Design:
    """A repeated `idempotency_key` updates its design, so edits between retries are kept."""
    content = await prepare_content(session, resources, user_id, request)
    if idempotency_key and (design_id := await find_design_id(session, user_id, idempotency_key)):
        design = await get_own_design(session, user_id, design_id, lock=True)
        await apply_edit(session, design, request, content)
        return design
    design = Design(
        id=uuid4(),
        owner_id=user_id,
        idempotency_key=idempotency_key,
        title=request.title,
        style_id=request.style_id,
        color_id=request.color_id,
    )
    set_visibility(design, request.visibility, request.allow_remix)
    await set_content(session, design, content)
    session.add(design)
    return design


async def update_design(
    session: AsyncSession,
    resources: Resources,
    user_id: UUID,
    design_id: UUID,
    request: DesignInput,
) -> None:
    saved = await get_own_design(session, user_id, design_id)
    content = await prepare_content(session, resources, user_id, request, saved)
    design = await get_own_design(session, user_id, design_id, lock=True)
    await apply_edit(session, design, request, content)


async def remix_design(
    session: AsyncSession,
    resources: Resources,
    user_id: UUID,
    source_id: UUID,
    idempotency_key: str | None,
) -> Design:
    """A repeated `idempotency_key` returns the copy that its first request made."""
    preview_version = await reserve_preview_version(session)
    if idempotency_key and (design_id := await find_design_id(session, user_id, idempotency_key)):
        design = await get_own_design(session, user_id, design_id)
        if design.remix_of_id != source_id:
            raise ConflictError("idempotency_key_reused", "Start this remix again.")
        return design
    source = await get_visible_design(session, user_id, source_id, lock=True)
    if not source.allow_remix:
        raise ForbiddenError("remix_not_allowed", "This design isn't open to remixing.")
    design = Design(
        id=uuid4(),
        owner_id=user_id,
        idempotency_key=idempotency_key,
        title=source.title,
        style_id=source.style_id,
        color_id=source.color_id,
        visibility="private",
        allow_remix=False,
        remix_of_id=source.id,
    )
    await copy_previews(resources.storage, source.preview_version, preview_version)
    content = DesignContent(STORED_SIDES.validate_python(source.sides), preview_version)
    await set_content(session, design, content)
    session.add(design)
    return design


async def delete_designs(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Mark the matching designs deleted and release their layers, uploads and previews."""
    preview_versions = await session.scalars(
        update(Design)
        .where(condition, ~Design.deleted)
        .values(deleted=True, sides={}, idempotency_key=None)
        .returning(Design.preview_version)
    )
    await schedule_file_deletion(session, list(map(get_preview_prefix, preview_versions)))
    await session.execute(
        delete(UploadReference).where(
            UploadReference.referrer_id.in_(select(Design.id).where(condition))
        )
    )
