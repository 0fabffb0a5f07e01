"""Draws a garment, and the artwork on it, through the fabric shader."""

import numpy as np
import skia

from inkloom.rendering.images import decode_image
from inkloom.rendering.scene import MOCKUP_HEIGHT, MOCKUP_WIDTH, Assets, Garment, SideScene
from inkloom.rendering.shaders import (
    LINEAR_SAMPLING,
    create_shader,
    parse_color,
)
from inkloom.rendering.side import Pixels, create_image, create_surface, render_side

NEAREST_SAMPLING = skia.SamplingOptions()
NO_ARTWORK = skia.Shaders.Color(skia.ColorTRANSPARENT)


def create_fabric_paint(
    garment: Garment,
    maps: dict[str, skia.Image],
    sampling: skia.SamplingOptions,
    artwork: skia.Shader,
) -> skia.Paint:
    children = {"artwork": artwork}
    for name, image in maps.items():
        tile_mode = skia.TileMode.kRepeat if name == "heather" else skia.TileMode.kClamp
        scale = 1 if name == "heather" else MOCKUP_WIDTH / image.width()
        children[f"{name}Map"] = image.makeShader(
            tile_mode, tile_mode, sampling, skia.Matrix.Scale(scale, scale)
        )
    uniforms = [
        *parse_color(garment.color_hex),
        *parse_color(garment.trim_hex or garment.color_hex),
        garment.trim_hex is not None,
        garment.is_heather,
    ]
    paint = skia.Paint(BlendMode=skia.BlendMode.kSrc)
    paint.setShader(create_shader(garment.fabric_shader_source, uniforms, children))
    return paint


def render_mockup(
    garment: Garment, scene: SideScene | None, assets: Assets, artwork_scale: float
) -> Pixels:
    """Return the mock-up at `artwork_scale`, or at the size of the maps if `scene` is None."""
    maps = {name: decode_image(assets[key]) for name, key in garment.maps}
    blank = np.empty((MOCKUP_HEIGHT, MOCKUP_WIDTH, 4), np.uint8)
    with create_surface(blank) as canvas:
        canvas.drawPaint(create_fabric_paint(garment, maps, NEAREST_SAMPLING, NO_ARTWORK))
    if scene is None:
        return blank

    # The maps have no further detail, so only the print area is shaded again at the larger scale.
    width, height = round(MOCKUP_WIDTH * artwork_scale), round(MOCKUP_HEIGHT * artwork_scale)
    artwork = create_image(render_side(scene, assets, artwork_scale))
    area = scene.print_area
    placement = skia.Matrix.Scale(1 / artwork_scale, 1 / artwork_scale)
    placement.preTranslate(round(area.x * artwork_scale), round(area.y * artwork_scale))
    artwork_shader = artwork.makeShader(NEAREST_SAMPLING, placement)
    pixels = np.zeros((height, width, 4), np.uint8)
    with create_surface(pixels) as canvas:
        canvas.scale(artwork_scale, artwork_scale)
        canvas.drawImage(create_image(blank), 0, 0, LINEAR_SAMPLING)
        canvas.drawRect(
            placement.mapRect(skia.Rect(artwork.bounds())),
            create_fabric_paint(garment, maps, LINEAR_SAMPLING, artwork_shader),
        )
    return pixels
