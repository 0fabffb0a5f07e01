"""Draws an image layer: crop, flip, cut-out, effect, shape."""

import math

import simplejpeg
import skia

from inkloom.rendering.layers import IMAGE_BASE_SIZE, ImageLayerInput
from inkloom.rendering.scene import Assets, ImageSource, SideScene
from inkloom.rendering.shaders import (
    LINEAR_SAMPLING,
    create_image_shader,
    create_shader,
    parse_color,
)
from inkloom.rendering.shapes import create_shape_path

# A negative `cutoutTolerance` disables the cut-out.
NO_CUTOUT_UNIFORMS = [0.0, 0.0, 0.0, -1.0]
JPEG_SCALES = (1 / 2, 1 / 4, 1 / 8)


def get_frame_size(layer: ImageLayerInput, source: ImageSource) -> tuple[float, float]:
    """Return the size of the crop in frame units, in which its long side is 1."""
    width, height = layer.crop.w * source.width, layer.crop.h * source.height
    return width / max(width, height), height / max(width, height)


def measure_image_layer(layer: ImageLayerInput, source: ImageSource) -> skia.Rect:
    """Return the unrotated frame relative to the layer's centre."""
    width, height = (side * IMAGE_BASE_SIZE * layer.scale for side in get_frame_size(layer, source))
    return skia.Rect.MakeXYWH(-width / 2, -height / 2, width, height)


def get_min_width(layer: ImageLayerInput, source: ImageSource, resolution: float) -> float:
    """Return the image width at which the crop has `resolution` pixels to the frame unit."""
    frame_width, _ = get_frame_size(layer, source)
    return resolution * frame_width / layer.crop.w


def decode_jpeg(content: bytes, min_width: float) -> skia.Bitmap:
    """Decode at a reduced size of at least `min_width`. Skia's own decoder is slower."""
    height, width, *_ = simplejpeg.decode_jpeg_header(content, strict=False)
    scale = min((scale for scale in JPEG_SCALES if scale * width >= min_width), default=1)
    width, height = math.ceil(scale * width), math.ceil(scale * height)
    bitmap = skia.Bitmap()
    bitmap.allocPixels(
        skia.ImageInfo.Make(width, height, skia.kRGBA_8888_ColorType, skia.kOpaque_AlphaType)
    )
    simplejpeg.decode_jpeg(
        content, "RGBA", min_width=width, min_height=height, buffer=bitmap, strict=False
    )
    return bitmap


def decode_with_skia(content: bytes) -> skia.Bitmap:
    """`Image.MakeFromEncoded` gives BGRA, which Skia rounds differently from the app's RGBA."""
    codec = skia.Codec.MakeFromData(skia.Data.MakeWithoutCopy(content))
    info = codec.getInfo()
    bitmap = skia.Bitmap()
    bitmap.allocPixels(info if info.isOpaque() else info.makeAlphaType(skia.kPremul_AlphaType))
    if (result := codec.getPixels(bitmap.pixmap())) != skia.Codec.kSuccess:
        raise ValueError(f"cannot decode an image of {len(content)} bytes: {result.name}")
    return bitmap


def decode_image(content: bytes, min_width: float = math.inf) -> skia.Image:
    """Decode `content` at its full size, or at a smaller one that is at least `min_width` wide."""
    is_jpeg = simplejpeg.is_jpeg(content)
    bitmap = decode_jpeg(content, min_width) if is_jpeg else decode_with_skia(content)
    bitmap.setImmutable()
    return skia.Image.MakeFromBitmap(bitmap)


def reduce_image(image: skia.Image, min_width: float) -> skia.Image:
    """Halve `image` while it stays at least `min_width` wide.

    This replaces mipmaps, which Skia ignores in a child shader on the CPU but not on a GPU.
    """
    while image.width() > 1 and math.ceil(image.width() / 2) >= round(min_width):
        width, height = math.ceil(image.width() / 2), math.ceil(image.height() / 2)
        # In the decoder's colour type Skia takes the same code path, and rounding, as in the app.
        surface = skia.Surface(width, height, image.colorType())
        surface.getCanvas().drawImageRect(image, skia.Rect(width, height), LINEAR_SAMPLING)
        image = surface.makeImageSnapshot()
    return image


def create_frame_shader(
    image: skia.Image, layer: ImageLayerInput, source: ImageSource, resolution: float
) -> skia.Shader:
    """Map the flipped crop to frame units, with about `resolution` pixels to the unit."""
    width, height = get_frame_size(layer, source)
    crop = layer.crop
    image = reduce_image(image, get_min_width(layer, source, resolution))
    matrix = skia.Matrix()
    matrix.setScale(-1 if layer.flip_x else 1, -1 if layer.flip_y else 1, width / 2, height / 2)
    matrix.preScale(width / crop.w, height / crop.h)
    matrix.preTranslate(-crop.x, -crop.y)
    matrix.preScale(1 / image.width(), 1 / image.height())
    return create_image_shader(image, matrix)


def create_layer_shader(
    layer: ImageLayerInput, scene: SideScene, assets: Assets, resolution: float, for_print: bool
) -> skia.Shader:
    source = scene.images[layer.image_id]
    effect = scene.get_effect(layer)
    content = assets[source.get_key(for_print=for_print)]
    image = decode_image(content, get_min_width(layer, source, resolution))
    image_shader = reduced_shader = create_frame_shader(image, layer, source, resolution)
    if effect and effect.shader_source:
        shader_source, params = effect.shader_source, effect.params
    elif layer.cutout:
        shader_source, params = scene.cutout_shader_source, []
    else:
        return image_shader

    if effect and effect.sample_size:
        editor_image = decode_image(assets[source.editor_key]) if for_print else image
        reduced_shader = create_frame_shader(editor_image, layer, source, effect.sample_size)
    cutout_uniforms = (
        [*parse_color(layer.cutout.color_hex), layer.cutout.tolerance]
        if layer.cutout
        else NO_CUTOUT_UNIFORMS
    )
    return create_shader(
        scene.common_shader_source + shader_source,
        [*get_frame_size(layer, source), 1 / resolution, *cutout_uniforms, *params],
        {"image": image_shader, "reducedImage": reduced_shader},
    )


def draw_image_layer(
    canvas: skia.Canvas,
    layer: ImageLayerInput,
    scene: SideScene,
    shader: skia.Shader,
    side_filter: skia.ColorFilter | None,
) -> None:
    """Fill the layer's shape with `shader`, which is in frame units."""
    color_filter = side_filter
    effect = scene.get_effect(layer)
    if effect and effect.kind == "colorMatrix":
        effect_filter = skia.ColorFilters.Matrix(effect.params)
        color_filter = side_filter.makeComposed(effect_filter) if side_filter else effect_filter
    long_side = IMAGE_BASE_SIZE * layer.scale
    # `Paint.setShader` would copy the shader by encoding its images as PNG.
    paint = skia.Paint(
        AntiAlias=True,
        Shader=shader.makeWithLocalMatrix(skia.Matrix.Scale(long_side, long_side)),
        ColorFilter=color_filter,
    )
    frame = measure_image_layer(layer, scene.images[layer.image_id])
    canvas.translate(frame.left(), frame.top())
    canvas.drawPath(create_shape_path(layer.shape, frame.width(), frame.height()), paint)
