"""The one function that draws a side, for previews and for print files."""

import numpy as np
import skia
from numpy.typing import NDArray

from inkloom.rendering.images import create_layer_shader, draw_image_layer
from inkloom.rendering.layers import IMAGE_BASE_SIZE
from inkloom.rendering.scene import Assets, SideScene
from inkloom.rendering.text import draw_text_layer, load_fonts

# Rows of premultiplied RGBA.
Pixels = NDArray[np.uint8]


def create_surface(pixels: Pixels) -> skia.Surface:
    return skia.Surface(pixels, skia.kRGBA_8888_ColorType, skia.kPremul_AlphaType)


def create_image(pixels: Pixels) -> skia.Image:
    return skia.Image.fromarray(pixels, skia.kRGBA_8888_ColorType, skia.kPremul_AlphaType)


def render_side(
    scene: SideScene, assets: Assets, scale: float, *, for_print: bool = False
) -> Pixels:
    """Draw the print area at `scale` output pixels for each mock-up pixel.

    `for_print` selects the original images instead of their editor-size copies.
    """
    area = scene.print_area
    pixels = np.zeros((round(area.h * scale), round(area.w * scale), 4), np.uint8)
    surface = create_surface(pixels)
    canvas = surface.getCanvas()
    canvas.scale(scale, scale)
    fonts = load_fonts(scene, assets)
    for layer in sorted(scene.layers, key=lambda layer: layer.z):
        paint = skia.Paint(AntiAlias=True)
        if scene.filter_matrix:
            paint.setColorFilter(skia.ColorFilters.Matrix(scene.filter_matrix))
        with skia.AutoCanvasRestore(canvas):
            canvas.translate(layer.x, layer.y)
            canvas.rotate(layer.rotation)
            if layer.type == "text":
                draw_text_layer(canvas, paint, layer, fonts)
            else:
                resolution = IMAGE_BASE_SIZE * layer.scale * scale
                shader = create_layer_shader(layer, scene, assets, resolution, for_print)
                draw_image_layer(canvas, paint, layer, scene, shader)
    return pixels
