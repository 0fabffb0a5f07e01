"""Reads brands, styles, sizes and colours."""

from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

from pydantic import Field

from inkloom.catalogue.importing.cells import (
    LOWER_CASE,
    Centimetres,
    Currency,
    Number,
    WholeNumber,
)
from inkloom.catalogue.importing.file_store import FileStore
from inkloom.catalogue.importing.mockup_maps import MapMetadata, read_map_metadata, store_maps
from inkloom.catalogue.importing.problems import raise_problems
from inkloom.catalogue.importing.rows import (
    EntryRow,
    EntryValues,
    Row,
    find_duplicates,
    find_unknown_references,
)
from inkloom.catalogue.importing.tables import read_table
from inkloom.catalogue.models import Style
from inkloom.catalogue.schemas import Gender, SizeMeasurement
from inkloom.rendering.layers import SIDE_NAMES, SideName
from inkloom.rendering.scene import MOCKUP_HEIGHT, MOCKUP_WIDTH, Rectangle
from inkloom.schemas import HexColor, Identifier


class BrandRow(EntryRow):
    name: str
    description: str = ""


class StyleRow(EntryRow):
    brand_id: Identifier
    name: str
    description: str = ""
    gender: Annotated[Gender, LOWER_CASE]
    base_price: WholeNumber = Field(gt=0)
    currency: Currency
    front_print_width_cm: Centimetres
    front_print_height_cm: Centimetres
    front_print_top_cm: Number
    back_print_width_cm: Centimetres
    back_print_height_cm: Centimetres
    back_print_top_cm: Number


class SizeRow(Row):
    style_id: Identifier
    size: str = Field(max_length=10)
    chest_cm: Centimetres
    length_cm: Centimetres


class ColorRow(EntryRow):
    style_id: Identifier
    name: str
    hex: HexColor
    trim_hex: HexColor | None = None
    heather: bool = False


@dataclass(frozen=True)
class GarmentTables:
    brands: list[BrandRow]
    styles: list[StyleRow]
    sizes: list[SizeRow]
    colors: list[ColorRow]


def find_styles_without_rows(
    styles: list[StyleRow], rows: list[SizeRow] | list[ColorRow]
) -> list[str]:
    style_ids = {row.style_id for row in rows}
    file_name = rows[0].location.path.name
    return [
        style.location.describe_problem("id", f"{style.id!r} has no row in {file_name}")
        for style in styles
        if style.active and style.id not in style_ids
    ]


def read_garment_tables(directory: Path) -> GarmentTables:
    brands = read_table(directory / "brands.csv", BrandRow)
    styles = read_table(directory / "styles.csv", StyleRow)
    sizes = read_table(directory / "sizes.csv", SizeRow)
    colors = read_table(directory / "colors.csv", ColorRow)
    raise_problems(
        [
            *find_unknown_references(styles, "brand_id", brands),
            *find_unknown_references([*sizes, *colors], "style_id", styles),
            *find_duplicates(sizes, "style_id", "size"),
            *find_styles_without_rows(styles, sizes),
            *find_styles_without_rows(styles, colors),
        ]
    )
    active_brand_ids = {brand.id for brand in brands if brand.active}
    active_style_ids = {row.id for row in styles if row.active and row.brand_id in active_brand_ids}
    if not any(color.active and color.style_id in active_style_ids for color in colors):
        reason = "at least one style must be active, with an active brand and colour"
        raise styles[0].location.create_error("active", reason)
    return GarmentTables(brands, styles, sizes, colors)


def compute_print_area(style: StyleRow, side_name: SideName, metadata: MapMetadata) -> Rectangle:
    fields = [f"{side_name}_print_{name}_cm" for name in ("width", "top", "height")]
    width, top, height = (getattr(style, field) * metadata.pixels_per_cm for field in fields)
    x, y = metadata.origin_px[0] - width / 2, metadata.origin_px[1] + top
    checks = (0 <= x <= MOCKUP_WIDTH - width, 0 <= y < MOCKUP_HEIGHT, y + height <= MOCKUP_HEIGHT)
    for field, is_inside in zip(fields, checks, strict=True):
        if not is_inside:
            reason = f"{getattr(style, field):g} puts the print area outside the mock-up"
            raise style.location.create_error(field, reason)
    return Rectangle(x=x, y=y, w=width, h=height)


async def prepare_style(
    files: FileStore, mockup_directory: Path, style: StyleRow, sizes: list[SizeRow]
) -> EntryValues:
    directories = {name: mockup_directory / f"{style.id}-{name}" for name in SIDE_NAMES}
    metadata = {name: read_map_metadata(path, style) for name, path in directories.items()}
    pixels_per_cm = metadata["front"].pixels_per_cm
    if metadata["back"].pixels_per_cm != pixels_per_cm:
        reason = f"pixels_per_cm in {directories['back']} must be the front's, {pixels_per_cm}"
        raise style.location.create_error("id", reason)
    return style.model_dump(include=set(Style.__table__.c.keys())) | {
        "size_chart": [
            SizeMeasurement.model_validate(size).model_dump()
            for size in sizes
            if size.style_id == style.id
        ],
        "pixels_per_cm": pixels_per_cm,
        "print_top_cm": {"front": style.front_print_top_cm, "back": style.back_print_top_cm},
        "print_area": {
            name: compute_print_area(style, name, metadata[name]).model_dump()
            for name in SIDE_NAMES
        },
        "map_keys": {
            name: await store_maps(files, path, style) for name, path in directories.items()
        },
    }
