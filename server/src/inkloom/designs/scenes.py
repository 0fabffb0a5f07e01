"""Resolves the ids in a submitted side to catalogue rows and to uploads that the user may use."""

from collections.abc import Sequence
from contextlib import suppress
from typing import TypeVar
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.catalogue.models import (
    COMMON_SHADER_ID,
    CUTOUT_SHADER_ID,
    CatalogueEntry,
    Effect,
    Filter,
    Font,
    Shader,
    StockPhoto,
    Style,
)
from inkloom.catalogue.schemas import PhotoCredit
from inkloom.designs.models import Design
from inkloom.designs.stored_side import StoredSide
from inkloom.errors import InvalidInputError
from inkloom.media.models import Upload, UploadReference
from inkloom.rendering.layers import SideInput, SideName
from inkloom.rendering.scene import EffectProgram, ImageSource, SideScene

EntryT = TypeVar("EntryT", bound=CatalogueEntry)

ATTRIBUTION_LICENSE_PREFIX = "CC-BY"


async def load_entries(
    session: AsyncSession, model: type[EntryT], ids: set[str]
) -> Sequence[EntryT]:
    entries = (await session.scalars(select(model).where(model.id.in_(ids)))).all() if ids else []
    if missing_ids := ids - {entry.id for entry in entries}:
        noun = model.__name__.lower()
        raise InvalidInputError(
            f"unknown_{noun}", f"The {noun} “{min(missing_ids)}” isn't available. Choose another."
        )
    return entries


async def load_usable_uploads(
    session: AsyncSession, user_id: UUID | None, image_ids: set[str]
) -> Sequence[Upload]:
    """Load uploads that the user owns, or that a design of theirs received through a remix."""
    if not image_ids:
        return []
    upload_ids = []
    for image_id in image_ids:
        with suppress(ValueError):
            upload_ids.append(UUID(image_id))
    is_in_own_design = exists().where(
        UploadReference.upload_id == Upload.id,
        UploadReference.referrer_id == Design.id,
        Design.owner_id == user_id,
    )
    query = (
        select(Upload)
        .where(Upload.id.in_(upload_ids), (Upload.owner_id == user_id) | is_in_own_design)
        .order_by(Upload.id)
    )
    uploads = (await session.scalars(query)).all()
    if missing_ids := image_ids - {str(upload.id) for upload in uploads}:
        message = "A picture in this design is no longer available. Add it again."
        raise InvalidInputError("unknown_image", message, dict.fromkeys(missing_ids, message))
    return uploads


async def load_effect_program(session: AsyncSession, effect: Effect) -> EffectProgram:
    shader = await session.get_one(Shader, effect.shader_id) if effect.shader_id else None
    return EffectProgram(
        kind="shader" if shader else "colorMatrix",
        params=effect.params,
        shader_source=shader.source if shader else None,
        sample_size=shader.sample_size if shader else None,
    )


async def resolve_side(
    session: AsyncSession, user_id: UUID | None, style: Style, side_name: SideName, side: SideInput
) -> StoredSide:
    """Return the side with empty `layer_sizes`; measuring them needs the font files."""
    text_layers = [layer for layer in side.layers if layer.type == "text"]
    image_layers = [layer for layer in side.layers if layer.type == "image"]

    font_ids = {layer.font_id for layer in text_layers}
    font_ids.update(glyph.font_id for layer in text_layers for glyph in layer.glyphs)
    fonts = await load_entries(session, Font, font_ids)
    effect_ids = {layer.effect_id for layer in image_layers if layer.effect_id}
    effects = await load_entries(session, Effect, effect_ids)
    filters = await load_entries(session, Filter, {side.filter_id} if side.filter_id else set())

    image_ids = {layer.image_id for layer in image_layers}
    photo_query = select(StockPhoto).where(StockPhoto.id.in_(image_ids)).order_by(StockPhoto.id)
    photos = (await session.scalars(photo_query)).all() if image_ids else []
    uploads = await load_usable_uploads(
        session, user_id, image_ids - {photo.id for photo in photos}
    )
    images: list[StockPhoto | Upload] = [*photos, *uploads]

    return StoredSide(
        scene=SideScene(
            print_area=style.print_area[side_name],
            pixels_per_cm=style.pixels_per_cm,
            layers=side.layers,
            filter_matrix=filters[0].matrix if filters else None,
            common_shader_source=(await session.get_one(Shader, COMMON_SHADER_ID)).source,
            cutout_shader_source=(await session.get_one(Shader, CUTOUT_SHADER_ID)).source,
            effects={effect.id: await load_effect_program(session, effect) for effect in effects},
            images={
                str(image.id): ImageSource.model_validate(image, from_attributes=True)
                for image in images
            },
            font_keys={font.id: font.file_key for font in fonts},
        ),
        filter_id=side.filter_id,
        layer_sizes={},
        upload_ids=[upload.id for upload in uploads],
        photo_credits=[
            PhotoCredit.model_validate(photo)
            for photo in photos
            if photo.license.startswith(ATTRIBUTION_LICENSE_PREFIX)
        ],
    )
