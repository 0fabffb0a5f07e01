from collections.abc import Sequence
from math import ceil

from PIL import Image, ImageDraw

from inkloom.catalogue.importing.garments import ColorRow
from inkloom.rendering.mockup import render_mockup
from inkloom.rendering.scene import MOCKUP_HEIGHT, MOCKUP_WIDTH, Garment, GarmentMaps
from tools.mockups.print_areas import StyleSide

MAX_COLUMN_COUNT = 8
REDUCTION_FACTOR = 3
TILE_WIDTH = MOCKUP_WIDTH // REDUCTION_FACTOR
TILE_HEIGHT = MOCKUP_HEIGHT // REDUCTION_FACTOR
BACKGROUND_COLOR = "#F2EFEC"
OUTLINE_COLOR = "#FF00AA"


def render_tile(side: StyleSide, color: ColorRow, fabric_shader_source: str) -> Image.Image:
    paths = [*side.map_directory.glob("*.webp"), side.map_directory.parent / "heather.webp"]
    assets = {path.stem: path.read_bytes() for path in paths}
    garment = Garment(
        maps=GarmentMaps.model_validate({name: name for name in assets}),
        color_hex=color.hex,
        trim_hex=color.trim_hex,
        is_heather=color.heather,
        fabric_shader_source=fabric_shader_source,
    )
    tile = render_mockup(garment, None, assets, scale=1).convert("RGBA")
    draw = ImageDraw.Draw(tile)
    draw.rectangle(side.get_print_box(), outline=OUTLINE_COLOR, width=4)
    label_position = (MOCKUP_WIDTH / 2, MOCKUP_HEIGHT)
    draw.text(label_position, side.map_directory.name, "black", anchor="md", font_size=54)
    return tile.reduce(REDUCTION_FACTOR)


def render_contact_sheet(sides: Sequence[StyleSide], fabric_shader_source: str) -> Image.Image:
    """Draw each side with its print area outlined, cycling through the style's colours."""
    column_count = min(len(sides), MAX_COLUMN_COUNT)
    size = (column_count * TILE_WIDTH, ceil(len(sides) / column_count) * TILE_HEIGHT)
    sheet = Image.new("RGB", size, BACKGROUND_COLOR)
    for index, side in enumerate(sides):
        row, column = divmod(index, column_count)
        tile = render_tile(side, side.colors[index % len(side.colors)], fabric_shader_source)
        sheet.paste(tile, (column * TILE_WIDTH, row * TILE_HEIGHT), mask=tile)
    return sheet
