import skia

from inkloom.errors import InvalidInputError
from inkloom.rendering.images import measure_image_layer
from inkloom.rendering.scene import Assets, SideScene
from inkloom.rendering.text import load_fonts, measure_text_layer

# In mock-up pixels. It absorbs the rounding of glyph positions and outlines.
BOUNDS_TOLERANCE = 0.5


def validate_layers(scene: SideScene, fonts: Assets) -> dict[str, tuple[float, float]]:
    """Return the unrotated ink width and height of each layer, by layer id.

    Raise `InvalidInputError` for an unknown glyph id or for ink outside the print area.
    """
    loaded_fonts = load_fonts(scene, fonts)
    allowed_bounds = skia.Rect(scene.print_area.w, scene.print_area.h)
    allowed_bounds.outset(BOUNDS_TOLERANCE, BOUNDS_TOLERANCE)
    sizes = {}
    for layer in scene.layers:
        ink_box = (
            measure_text_layer(layer, loaded_fonts)
            if layer.type == "text"
            else measure_image_layer(layer, scene.images[layer.image_id])
        )
        placement = skia.Matrix.Translate(layer.x, layer.y)
        placement.preRotate(layer.rotation)
        if not allowed_bounds.contains(placement.mapRect(ink_box)):
            raise InvalidInputError(
                "layer_outside_print_area",
                "Part of this design is outside the print area. Move it inside and save again.",
            )
        sizes[layer.id] = (ink_box.width(), ink_box.height())
    return sizes
