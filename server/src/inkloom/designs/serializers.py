from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.designs.models import Design
from inkloom.designs.queries import get_visible_design, select_visible_designs
from inkloom.designs.schemas import DesignDetail, DesignSummary
from inkloom.designs.stored_side import (
    STORED_SIDES,
    list_photo_credits,
    list_printed_sides,
    serialize_side,
)
from inkloom.media.signing import sign_url
from inkloom.settings import Settings
from inkloom.social.models import Like

# The feed passes rows that have the attributes of a `Design`.
DesignColumns = Design | Row[*tuple[Any, ...]]


def get_preview_url(settings: Settings, design: DesignColumns, name: str) -> str:
    path = f"/designs/{design.id}/previews/{design.preview_version}/{name}.webp"
    return path if design.visibility == "public" else sign_url(settings, path)


def get_summary_fields(settings: Settings, design: DesignColumns) -> dict[str, Any]:
    """Return the fields of a `DesignSummary` except `owner` and `liked`."""
    return {
        "id": design.id,
        "ownerId": design.owner_id,
        "title": design.title,
        "styleId": design.style_id,
        "colorId": design.color_id,
        "visibility": design.visibility,
        "allowRemix": design.allow_remix,
        "remixOfId": design.remix_of_id,
        "previewFrontUrl": get_preview_url(settings, design, "front"),
        "previewBackUrl": get_preview_url(settings, design, "back"),
        "coverSide": design.cover_side,
        "thumbUrl": get_preview_url(settings, design, f"{design.cover_side}-thumb"),
        "likeCount": design.like_count,
        "deleted": design.deleted,
        "createdAt": design.created_at,
        "updatedAt": design.updated_at,
    }


def serialize_summary(settings: Settings, design: Design, liked: bool) -> DesignSummary:
    return DesignSummary(**get_summary_fields(settings, design), owner=design.owner, liked=liked)


async def load_detail(
    session: AsyncSession, settings: Settings, viewer_id: UUID | None, design_id: UUID
) -> DesignDetail:
    design = await get_visible_design(session, viewer_id, design_id)
    liked = viewer_id is not None and await session.get(Like, (viewer_id, design.id)) is not None
    source_query = select_visible_designs(viewer_id).where(Design.id == design.remix_of_id)
    source = (await session.execute(source_query)).first() if design.remix_of_id else None
    sides = STORED_SIDES.validate_python(design.sides)
    is_owner = design.owner_id == viewer_id
    return DesignDetail(
        **dict(serialize_summary(settings, design, liked)),
        front=serialize_side(settings, sides["front"]) if is_owner else None,
        back=serialize_side(settings, sides["back"]) if is_owner else None,
        printed_sides=list_printed_sides(sides),
        photo_credits=list_photo_credits(sides),
        remix_source=serialize_summary(settings, *source) if source else None,
        share_url=f"{settings.public_url}/d/{design.id}" if design.visibility == "public" else None,
    )
