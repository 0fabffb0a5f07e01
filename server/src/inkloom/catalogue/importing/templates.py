from pathlib import Path

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.catalogue.importing.documents import parse_document
from inkloom.catalogue.importing.problems import Location, read_source_file
from inkloom.catalogue.importing.rows import EntryValues
from inkloom.catalogue.models import Style, StyleColor
from inkloom.catalogue.templates import TemplateSide
from inkloom.designs.scenes import resolve_side
from inkloom.errors import InvalidInputError
from inkloom.media.storage import Storage
from inkloom.rendering.bounds import validate_layers
from inkloom.rendering.layers import SIDE_NAMES, SideInput, SideName
from inkloom.schemas import Identifier, RequestModel


class TemplateFile(RequestModel):
    id: Identifier
    position: int = Field(ge=0, le=1_000_000)
    title: str = Field(min_length=1, max_length=60)
    category: str = Field(min_length=1)
    style_id: Identifier
    color_id: Identifier
    front: SideInput
    back: SideInput


async def measure_side(
    session: AsyncSession, storage: Storage, style: Style, side_name: SideName, side: SideInput
) -> TemplateSide:
    """Apply the checks that a saved design passes."""
    if not side.layers:
        return TemplateSide(layers=[], layer_sizes={})
    scene = (await resolve_side(session, None, style, side_name, side)).scene
    fonts = await storage.read_files(scene.font_keys.values())
    return TemplateSide(**dict(side), layer_sizes=validate_layers(scene, fonts))


async def prepare_template(session: AsyncSession, storage: Storage, path: Path) -> EntryValues:
    """Call this after every other table is stored: a template refers to their rows."""
    location = Location(path)
    template = parse_document(path, read_source_file(path), TemplateFile)
    if template.id != path.stem:
        raise location.create_error("id", f"expected the file's name, got {template.id!r}")
    if not (template.front.layers or template.back.layers):
        raise location.create_error("front.layers", "a template needs at least one layer")
    style = await session.get(Style, template.style_id)
    if style is None:
        raise location.create_error("styleId", f"{template.style_id!r} is not in styles.csv")
    color = await session.get(StyleColor, template.color_id)
    if color is None or color.style_id != style.id:
        reason = f"{template.color_id!r} is not a colour of {style.id!r}"
        raise location.create_error("colorId", reason)

    values: EntryValues = dict(template) | {"active": True}
    for side_name in SIDE_NAMES:
        try:
            side = await measure_side(session, storage, style, side_name, values[side_name])
        except InvalidInputError as error:
            raise location.create_error(side_name, error.body.message) from error
        if len(side.layer_sizes) < len(side.layers):
            raise location.create_error(f"{side_name}.layers", "two layers have the same id")
        values[side_name] = side.model_dump(mode="json")
    return values
