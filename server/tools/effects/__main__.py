import math
from pathlib import Path
from typing import Annotated

import typer
from PIL import Image, ImageDraw

from inkloom.rendering.pixels import convert_to_pillow
from inkloom.rendering.side import render_side
from tools.effects.scenes import EFFECT_ROWS, PRINT_AREA, build_effect_scene, ingest_starter_photo

SHEET_WIDTH = 2000
GAP = 6
LABEL_HEIGHT = 18
# Both black and white ink show on it.
SHIRT_COLOR = "#8C9096"


def draw_contact_sheet(
    output_path: Path,
    selectors: Annotated[
        list[str] | None, typer.Argument(help="Effect ids, shader ids or categories.")
    ] = None,
    photo_id: str = "colosseum",
    tile_size: int = 194,
) -> None:
    """Draw the selected effects, or all of them, on a starter photo."""
    effects = [
        row
        for row in EFFECT_ROWS
        if not selectors or {row.id, row.shader_id, row.category} & set(selectors)
    ]
    if not effects:
        raise typer.BadParameter(f"no effect matches {selectors}")
    cell_width, cell_height = tile_size + GAP, tile_size + LABEL_HEIGHT
    column_count = max(1, SHEET_WIDTH // cell_width)
    row_count = math.ceil(len(effects) / column_count)
    sheet = Image.new("RGB", (column_count * cell_width, row_count * cell_height), SHIRT_COLOR)
    for index, effect in enumerate(effects):
        scene, assets = build_effect_scene(ingest_starter_photo(photo_id), effect.id)
        tile = convert_to_pillow(render_side(scene, assets, tile_size / PRINT_AREA.w))
        left, top = index % column_count * cell_width, index // column_count * cell_height
        sheet.paste(tile, (left, top), mask=tile)
        ImageDraw.Draw(sheet).text((left, top + tile_size), effect.id, "black", font_size=14)
    sheet.save(output_path)


if __name__ == "__main__":
    typer.run(draw_contact_sheet)
