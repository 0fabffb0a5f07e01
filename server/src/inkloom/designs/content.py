"""Validates the sides of a submitted design and renders its previews."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.catalogue.mockups import get_blank_preview, load_garment
from inkloom.catalogue.models import Style, StyleColor
from inkloom.designs.models import Design
from inkloom.designs.previews import read_preview, reserve_preview_version, write_preview
from inkloom.designs.scenes import load_entries, resolve_side
from inkloom.designs.schemas import DesignInput
from inkloom.designs.stored_side import StoredSide, StoredSides
from inkloom.errors import InvalidInputError
from inkloom.rendering.bounds import validate_layers
from inkloom.rendering.layers import SideName
from inkloom.rendering.outputs import Preview, list_asset_keys, render_preview
from inkloom.rendering.scene import Assets, Garment, SideScene
from inkloom.resources import Resources

# Designs are parsed on the event loop. Forty layers of 200 letters have 8000 glyphs.
MAX_DESIGN_GLYPH_COUNT = 10_000


@dataclass(frozen=True)
class DesignContent:
    sides: StoredSides
    preview_version: str


def validate_and_render_scene(
    garment: Garment, scene: SideScene, assets: Assets
) -> tuple[dict[str, tuple[float, float]], Preview]:
    return validate_layers(scene, assets), render_preview(garment, scene, assets)


async def prepare_side(
    resources: Resources, garment: Garment, name: SideName, side: StoredSide, saved: Design | None
) -> Preview:
    """Set `side.layer_sizes` and return the preview, both from `saved` if it has an equal side."""
    if not side.scene.layers:
        return await get_blank_preview(resources, garment)
    if saved and (saved_side := StoredSide.model_validate(saved.sides[name])).scene == side.scene:
        side.layer_sizes = saved_side.layer_sizes
        # A concurrent edit may have deleted the files.
        with suppress(FileNotFoundError):
            return await read_preview(resources.storage, saved.preview_version, name)
    assets = await resources.storage.read_files(
        [*garment.maps.model_dump().values(), *list_asset_keys(side.scene, for_print=False)]
    )
    side.layer_sizes, preview = await resources.process_pool.run_function(
        validate_and_render_scene, garment, side.scene, assets
    )
    return preview


def validate_design_input(request: DesignInput) -> None:
    layers = request.front.layers + request.back.layers
    if not layers:
        raise InvalidInputError("design_empty", "Add some text or a photo before saving.")
    if sum(len(layer.glyphs) for layer in layers if layer.type == "text") > MAX_DESIGN_GLYPH_COUNT:
        raise InvalidInputError(
            "too_many_glyphs", "That's too much text or too many emoji for one shirt. Remove some."
        )
    for side in request.sides.values():
        if len({layer.id for layer in side.layers}) < len(side.layers):
            raise InvalidInputError("duplicate_layer", "Two layers on one side have the same id.")


async def prepare_content(
    session: AsyncSession,
    resources: Resources,
    user_id: UUID,
    request: DesignInput,
    saved: Design | None = None,
) -> DesignContent:
    """Call this before any write: it ends the transaction to free the connection for rendering.

    `saved` is the design that `request` edits.
    """
    validate_design_input(request)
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

    reusable = saved if saved and saved.color_id == color.id else None
    previews = await asyncio.gather(
        *(prepare_side(resources, garments[name], name, sides[name], reusable) for name in sides)
    )
    version = await reserve_preview_version(session)
    for name, preview in zip(sides, previews, strict=True):
        await write_preview(resources.storage, version, name, preview)
    return DesignContent(sides, version)
