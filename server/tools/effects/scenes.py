"""Builds scenes straight from the catalogue's files, for contact sheets, tests and benchmarks."""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any

from dev.settings import CATALOGUE_DIRECTORY
from inkloom.catalogue.importing.effects import read_effect_tables
from inkloom.catalogue.importing.fonts import FontRow, decode_font, find_font_file
from inkloom.catalogue.importing.tables import read_table
from inkloom.media.images import IngestedImage, ingest_image
from inkloom.rendering.layers import IMAGE_BASE_SIZE, SideInput
from inkloom.rendering.scene import EffectProgram, ImageSource, Rectangle, SideScene

# An adult tee: 12 x 16 in.
PIXELS_PER_CM = 14.4
PRINT_AREA = Rectangle(x=380.544, y=340, w=30.48 * PIXELS_PER_CM, h=40.64 * PIXELS_PER_CM)

SHADER_ROWS, EFFECT_ROWS, FILTER_ROWS = read_effect_tables(CATALOGUE_DIRECTORY)
SHADERS = {row["id"]: row for row in SHADER_ROWS}
FILTERS = {row.id: row.matrix for row in FILTER_ROWS}
EFFECTS = {
    row.id: EffectProgram(
        kind=row.kind,
        params=row.params,
        shader_source=SHADERS[row.shader_id]["source"] if row.shader_id else None,
        sample_size=SHADERS[row.shader_id]["sample_size"] if row.shader_id else None,
    )
    for row in EFFECT_ROWS
}
FONT_ROWS = {row.id: row for row in read_table(CATALOGUE_DIRECTORY / "fonts.csv", FontRow)}

LayerFields = dict[str, Any]


@cache
def load_font_file(font_id: str) -> bytes:
    row = FONT_ROWS[font_id]
    return decode_font(row, find_font_file(row).read_bytes())


def read_starter_photo(photo_id: str) -> bytes:
    return (CATALOGUE_DIRECTORY / "photos" / "starter" / f"{photo_id}.webp").read_bytes()


@cache
def ingest_starter_photo(photo_id: str) -> IngestedImage:
    return ingest_image(read_starter_photo(photo_id))


def create_photo_layer(**overrides: object) -> LayerFields:
    """Return a layer of the image "photo", centred, with its long side as wide as the area."""
    return {
        "id": "photo",
        "type": "image",
        "x": PRINT_AREA.w / 2,
        "y": PRINT_AREA.h / 2,
        "rotation": 0,
        "z": 0,
        "scale": PRINT_AREA.w / IMAGE_BASE_SIZE,
        "image_id": "photo",
        "source_kind": "album",
    } | overrides


def build_scene(
    layers: Sequence[LayerFields],
    images: Mapping[str, IngestedImage],
    filter_id: str | None = None,
    print_area: Rectangle = PRINT_AREA,
) -> tuple[SideScene, dict[str, bytes]]:
    """Return a scene and its assets. `images` are keyed by the layers' image ids."""
    side = SideInput(layers=layers)
    font_ids = {
        glyph.font_id for layer in side.layers if layer.type == "text" for glyph in layer.glyphs
    }
    assets = {font_id: load_font_file(font_id) for font_id in font_ids}
    sources = {}
    for image_id, image in images.items():
        editor_key = f"{image_id}/editor"
        assets |= {image_id: image.original, editor_key: image.editor_copy}
        sources[image_id] = ImageSource(
            original_key=image_id, editor_key=editor_key, width=image.width, height=image.height
        )
    scene = SideScene(
        print_area=print_area,
        pixels_per_cm=PIXELS_PER_CM,
        layers=side.layers,
        filter_matrix=FILTERS[filter_id] if filter_id else None,
        common_shader_source=SHADERS["common"]["source"],
        cutout_shader_source=SHADERS["cutout"]["source"],
        effects=EFFECTS,
        images=sources,
        font_keys={font_id: font_id for font_id in font_ids},
    )
    return scene, assets


def build_effect_scene(
    photo: IngestedImage, effect_id: str | None, filter_id: str | None = None
) -> tuple[SideScene, dict[str, bytes]]:
    """Return a square scene, as wide as the print area, filled by the centre of `photo`."""
    short_side = min(photo.width, photo.height)
    crop_w, crop_h = short_side / photo.width, short_side / photo.height
    crop = {"x": (1 - crop_w) / 2, "y": (1 - crop_h) / 2, "w": crop_w, "h": crop_h}
    layer = create_photo_layer(y=PRINT_AREA.w / 2, crop=crop, effect_id=effect_id)
    area = PRINT_AREA.model_copy(update={"h": PRINT_AREA.w})
    return build_scene([layer], {"photo": photo}, filter_id, area)
