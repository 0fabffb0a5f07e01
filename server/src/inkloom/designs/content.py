"""Validates the sides of a submitted design and renders its previews."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.catalogue.mockups import get_blank_preview, load_garment
from inkloom.catalogue.models import Style, StyleColor
from inkloom.designs.previews import create_preview_version, get_preview_key
from inkloom.designs.scenes import load_entries, resolve_side
from inkloom.designs.schemas import DesignInput
from inkloom.designs.stored_side import StoredSide, StoredSides
from inkloom.errors import InvalidInputError
from inkloom.rendering.bounds import validate_layers
from inkloom.rendering.outputs import Preview, list_asset_keys, render_preview
from inkloom.rendering.scene import Garment
from inkloom.resources import Resources


@dataclass(frozen=True)
class DesignContent:
    sides: StoredSides
    preview_version: str


async def validate_and_render_side(
    resources: Resources, garment: Garment, side: StoredSide
) -> Preview:
    """Set `side.layer_sizes` and return the preview."""
    if not side.scene.layers:
        return await get_blank_preview(resources, garment)
    assets = await resources.storage.read_files(
        [*garment.maps.model_dump().values(), *list_asset_keys(side.scene, for_print=False)]
    )
    fonts = {key: assets[key] for key in side.scene.font_keys.values()}
    side.layer_sizes = await resources.process_pool.run_function(validate_layers, side.scene, fonts)
    return await resources.process_pool.run_function(render_preview, garment, side.scene, assets)


async def prepare_content(
    session: AsyncSession, resources: Resources, user_id: UUID, request: DesignInput
) -> DesignContent:
    """Call this before any write: it ends the transaction to free the connection for rendering."""
    if not (request.front.layers or request.back.layers):
        raise InvalidInputError("design_empty", "Add some text or a photo before saving.")
    for side in request.sides.values():
        if len({layer.id for layer in side.layers}) < len(side.layers):
            raise InvalidInputError("duplicate_layer", "Two layers on one side have the same id.")
    [style] = await load_entries(session, Style, {request.style_id})
    color = await session.get(StyleColor, request.color_id)
    if color is None or color.style_id != style.id:
        raise InvalidInputError("unknown_color", "This shirt doesn't come in that colour.")
    sides = {
        name: await resolve_side(session, user_id, style, name, side)
        for name, side in request.sides.items()
    }
    garments = {name: await load_garment(session, style, color, name) for name in sides}
    await session.commit()

    previews = await asyncio.gather(
        *(validate_and_render_side(resources, garments[name], sides[name]) for name in sides)
    )
    version = create_preview_version()
    for name, preview in zip(sides, previews, strict=True):
        await resources.storage.write_file(get_preview_key(version, name), preview.full)
        await resources.storage.write_file(get_preview_key(version, f"{name}-thumb"), preview.thumb)
    return DesignContent(sides, version)
