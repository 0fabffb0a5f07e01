"""The files that the server makes from a scene."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image

from inkloom.rendering.layers import IMAGE_BASE_SIZE, ImageLayerInput
from inkloom.rendering.mockup import render_mockup
from inkloom.rendering.pixels import convert_to_pillow
from inkloom.rendering.png import encode_png
from inkloom.rendering.scene import (
    Assets,
    EffectProgram,
    Garment,
    ImageSource,
    Rectangle,
    SideScene,
)
from inkloom.rendering.side import render_side

PRINT_DPI = 300
CM_PER_INCH = 2.54
PREVIEW_SCALE = 1.5
THUMB_WIDTH = 600
# Lossless alpha triples the encoding time.
WEBP_ALPHA_QUALITY = 85
EFFECT_THUMBNAIL_AREA = Rectangle(x=0, y=0, w=160, h=200)


@dataclass(frozen=True)
class Preview:
    """The whole mock-up as WebP with a transparent background, at two sizes."""

    full: bytes
    thumb: bytes


def list_asset_keys(scene: SideScene, *, for_print: bool) -> set[str]:
    keys = set(scene.font_keys.values())
    for layer in scene.layers:
        if layer.type == "image":
            source = scene.images[layer.image_id]
            keys.add(source.get_key(for_print=for_print))
            if (effect := scene.get_effect(layer)) and effect.sample_size:
                keys.add(source.editor_key)
    return keys


def encode_webp(image: Image.Image, **options: int) -> bytes:
    output = BytesIO()
    image.convert("RGBA").save(output, "WEBP", alpha_quality=WEBP_ALPHA_QUALITY, **options)
    return output.getvalue()


def render_preview(garment: Garment, scene: SideScene | None, assets: Assets) -> Preview:
    mockup = render_mockup(garment, scene, assets, PREVIEW_SCALE)
    return Preview(
        full=encode_webp(mockup, quality=88, method=1),
        thumb=encode_webp(mockup.reduce(mockup.width // THUMB_WIDTH), quality=80, method=2),
    )


def render_print_file(scene: SideScene, assets: Assets) -> bytes:
    """Return the print area as a transparent sRGB PNG at `PRINT_DPI`."""
    scale = PRINT_DPI / CM_PER_INCH / scene.pixels_per_cm
    return encode_png(render_side(scene, assets, scale, for_print=True), PRINT_DPI)


def render_effect_thumbnail(
    effect: EffectProgram, common_shader_source: str, photo: bytes
) -> bytes:
    """Return a WebP of the centre of the encoded `photo` with `effect`."""
    area = EFFECT_THUMBNAIL_AREA
    width, height = Image.open(BytesIO(photo)).size
    cover_scale = max(area.w / width, area.h / height)
    crop_w, crop_h = min(1, area.w / cover_scale / width), min(1, area.h / cover_scale / height)
    layer = ImageLayerInput(
        id="photo",
        type="image",
        x=area.w / 2,
        y=area.h / 2,
        rotation=0,
        z=0,
        scale=area.h / IMAGE_BASE_SIZE,
        image_id="photo",
        source_kind="stock",
        effect_id="effect",
        crop={"x": (1 - crop_w) / 2, "y": (1 - crop_h) / 2, "w": crop_w, "h": crop_h},
    )
    source = ImageSource(original_key="photo", editor_key="photo", width=width, height=height)
    scene = SideScene(
        print_area=area,
        pixels_per_cm=1,
        layers=[layer],
        filter_matrix=None,
        common_shader_source=common_shader_source,
        cutout_shader_source="",
        effects={"effect": effect},
        images={"photo": source},
        font_keys={},
    )
    return encode_webp(convert_to_pillow(render_side(scene, {"photo": photo}, 1)), quality=80)
