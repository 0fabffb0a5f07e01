from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.catalogue.models import StockPhoto, Style, Template
from inkloom.catalogue.queries import AVAILABLE_COLORS, list_entries
from inkloom.designs.scenes import resolve_side
from inkloom.designs.stored_side import StoredSides
from inkloom.rendering.layers import SIDE_NAMES, SideInput


class TemplateSide(SideInput):
    """The content of the `front` and `back` columns."""

    # The unrotated width and height of each layer, by layer id, as measured by the import.
    layer_sizes: dict[str, tuple[float, float]]


def list_photo_ids(template: Template) -> set[str]:
    layers = template.front["layers"] + template.back["layers"]
    return {layer["imageId"] for layer in layers if layer["type"] == "image"}


async def list_available_templates(session: AsyncSession) -> list[Template]:
    """Return the active templates whose shirt and photos are still offered."""
    color_ids = {color.id for color in await session.scalars(AVAILABLE_COLORS)}
    photo_ids = set(await session.scalars(select(StockPhoto.id).where(StockPhoto.active)))
    return [
        template
        for template in await list_entries(session, Template)
        if template.active
        and template.color_id in color_ids
        and list_photo_ids(template) <= photo_ids
    ]


async def resolve_template(session: AsyncSession, template: Template, style: Style) -> StoredSides:
    sides: StoredSides = {}
    for side_name in SIDE_NAMES:
        side = TemplateSide.model_validate(getattr(template, side_name))
        sides[side_name] = await resolve_side(session, None, style, side_name, side)
        sides[side_name].layer_sizes = side.layer_sizes
    return sides
