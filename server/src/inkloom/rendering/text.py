"""Draws the glyph outlines that the app positioned. The server never shapes text."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from itertools import groupby

import skia

from inkloom.errors import InvalidInputError
from inkloom.rendering.layers import Glyph, TextLayerInput
from inkloom.rendering.scene import Assets, SideScene
from inkloom.rendering.shaders import parse_color

OUTLINE_EM_SIZE = 1000
# One wide stroke leaves a hole around a small dot, so an outline is drawn in steps of this many em.
MAX_STROKE_STEP = 0.05
# In mock-up pixels, for one layer. Stacked glyphs beyond it take minutes to draw.
MAX_CONTOUR_LENGTH = 1_000_000
# The default manager scans the system's fonts, which no design uses.
FONT_MANAGER = skia.FontMgr.New_Custom_Empty()

Fonts = Mapping[str, skia.Font]


@dataclass(frozen=True)
class GlyphRun:
    """Consecutive glyphs of one colour as one path, so that joined letters show no seam."""

    color_hex: str
    path: skia.Path


def load_fonts(scene: SideScene, assets: Assets) -> Fonts:
    return {
        font_id: skia.Font(
            FONT_MANAGER.makeFromData(skia.Data.MakeWithCopy(assets[key])), OUTLINE_EM_SIZE
        )
        for font_id, key in scene.font_keys.items()
    }


def add_glyph(path: skia.Path, glyph: Glyph, font: skia.Font, font_size: float) -> None:
    if glyph.glyph_id >= font.getTypeface().countGlyphs():
        raise InvalidInputError(
            "unknown_glyph", "Some text can't be drawn in its font. Edit the text and save again."
        )
    if outline := font.getPath(glyph.glyph_id):
        matrix = skia.Matrix.Translate(glyph.x, glyph.y)
        matrix.preRotate(glyph.rotation)
        matrix.preScale(font_size / OUTLINE_EM_SIZE, font_size / OUTLINE_EM_SIZE)
        path.addPath(outline, matrix)


def create_glyph_runs(layer: TextLayerInput, fonts: Fonts) -> list[GlyphRun]:
    runs = []
    for color_hex, glyphs in groupby(layer.glyphs, lambda glyph: glyph.color_hex):
        path = skia.Path()
        for glyph in glyphs:
            add_glyph(path, glyph, fonts[glyph.font_id], layer.font_size)
        runs.append(GlyphRun(color_hex or layer.color_hex, path))
    return runs


def measure_contours(path: skia.Path) -> float:
    measure = skia.PathMeasure(path, False)
    length: float = measure.getLength()
    while measure.nextContour():
        length += measure.getLength()
    return length


def measure_text_layer(layer: TextLayerInput, fonts: Fonts) -> skia.Rect:
    """Return the unrotated ink box, outline included, relative to the layer's centre."""
    runs = create_glyph_runs(layer, fonts)
    if sum(measure_contours(run.path) for run in runs) > MAX_CONTOUR_LENGTH:
        raise InvalidInputError(
            "text_too_complex", "Some text is too detailed to print. Shorten it."
        )
    ink_box = skia.Rect.MakeEmpty()
    for run in runs:
        ink_box.join(run.path.computeTightBounds())
    if ink_box.isEmpty():
        raise InvalidInputError("text_empty", "A text layer has nothing to print. Delete it.")
    outline_extent = layer.outline_width * layer.font_size
    return ink_box.makeOutset(outline_extent, outline_extent)


def draw_text_layer(
    canvas: skia.Canvas, layer: TextLayerInput, fonts: Fonts, side_filter: skia.ColorFilter | None
) -> None:
    runs = create_glyph_runs(layer, fonts)
    step_count = math.ceil(layer.outline_width / MAX_STROKE_STEP)
    for step in range(1, step_count + 1):
        outline_paint = skia.Paint(
            AntiAlias=True,
            Color4f=skia.Color4f(*parse_color(layer.outline_color_hex)),
            ColorFilter=side_filter,
            Style=skia.Paint.kStroke_Style,
            StrokeJoin=skia.Paint.kRound_Join,
            StrokeWidth=2 * layer.outline_width * layer.font_size * step / step_count,
        )
        for run in runs:
            canvas.drawPath(run.path, outline_paint)
    for run in runs:
        color = skia.Color4f(*parse_color(run.color_hex))
        canvas.drawPath(
            run.path, skia.Paint(AntiAlias=True, Color4f=color, ColorFilter=side_filter)
        )
