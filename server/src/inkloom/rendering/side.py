"""The one function that draws a side, for previews and for print files."""

import skia

from inkloom.rendering.images import create_layer_shader, draw_image_layer
from inkloom.rendering.layers import IMAGE_BASE_SIZE
from inkloom.rendering.pixels import Pixels, create_pixels, create_surface
from inkloom.rendering.scene import Assets, SideScene
from inkloom.rendering.text import draw_text_layer, load_fonts


def render_side(
    scene: SideScene, assets: Assets, scale: float, *, for_print: bool = False
) -> Pixels:
    """Draw the print area at `scale` output pixels for each mock-up pixel.

    `for_print` selects the original images instead of their editor-size copies.
    """
    area = scene.print_area
    pixels = create_pixels(round(area.w * scale), round(area.h * scale))
    surface = create_surface(pixels)
    canvas = surface.getCanvas()
    canvas.scale(scale, scale)
    fonts = load_fonts(scene, assets)
    side_filter = skia.ColorFilters.Matrix(scene.filter_matrix) if scene.filter_matrix else None
    for layer in sorted(scene.layers, key=lambda layer: layer.z):
        with skia.AutoCanvasRestore(canvas):
            canvas.translate(layer.x, layer.y)
            canvas.rotate(layer.rotation)
            if layer.type == "text":
                draw_text_layer(canvas, layer, fonts, side_filter)
            else:
                resolution = IMAGE_BASE_SIZE * layer.scale * scale
                shader = create_layer_shader(layer, scene, assets, resolution, for_print)
                draw_image_layer(canvas, layer, scene, shader, side_filter)
    return pixels
