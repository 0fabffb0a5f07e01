"""Draws a garment, and the artwork on it, through the fabric shader."""

from io import BytesIO

import numpy as np
import skia
from numpy.typing import NDArray
from PIL import Image

from inkloom.rendering.pixels import (
    Pixels,
    convert_to_pillow,
    convert_to_skia,
    create_pixels,
    create_surface,
)
from inkloom.rendering.scene import MOCKUP_HEIGHT, MOCKUP_WIDTH, Assets, Garment, SideScene
from inkloom.rendering.shaders import create_shader, parse_color
from inkloom.rendering.side import render_side

MOCKUP_SIZE = (MOCKUP_WIDTH, MOCKUP_HEIGHT)
INK_OPACITY = 0.96
GREY_LEVELS = np.arange(256, dtype=np.uint8)
NO_HEATHER = np.full((1, 1), 128, np.uint8)
BILINEAR = Image.Resampling.BILINEAR

GreyMap = NDArray[np.uint8]


def decode_map(content: bytes) -> Image.Image:
    return Image.open(BytesIO(content)).getchannel(0)


def create_map_shader(values: GreyMap) -> skia.Shader:
    image = skia.Image.fromarray(values, skia.kGray_8_ColorType, skia.kOpaque_AlphaType)
    return image.makeShader()


def shade_fabric(
    garment: Garment, flat_color: skia.Shader, shade: GreyMap, heather: GreyMap
) -> Pixels:
    """Run the fabric shader over `shade` and `heather`, broadcast to one shape."""
    children = {
        "flatColor": flat_color,
        "shadeMap": create_map_shader(shade),
        "heatherMap": create_map_shader(heather),
    }
    height, width = np.broadcast_shapes(shade.shape, heather.shape)
    pixels = create_pixels(width, height)
    shader = create_shader(garment.fabric_shader_source, [], children)
    with create_surface(pixels) as canvas:
        canvas.drawPaint(skia.Paint(Shader=shader))
    return pixels


def render_cloth(garment: Garment, color_hex: str, shade: GreyMap, heather: GreyMap) -> Image.Image:
    """Shade each pair of map values once and look the pixels up, instead of shading them all."""
    dye = skia.Shaders.Color(skia.Color4f(*parse_color(color_hex)).toColor())
    lowest, highest = int(heather.min()), int(heather.max())
    heather_levels = GREY_LEVELS[lowest : highest + 1].reshape(-1, 1)
    table = shade_fabric(garment, dye, GREY_LEVELS.reshape(1, -1), heather_levels)
    indices = (heather - lowest).astype(np.uint16) * len(GREY_LEVELS) + shade
    return convert_to_pillow(table.reshape(-1, 4).take(indices, axis=0))


def tile_heather(tile: Image.Image) -> GreyMap:
    padding = ((0, MOCKUP_HEIGHT - tile.height), (0, MOCKUP_WIDTH - tile.width))
    return np.pad(np.asarray(tile), padding, "wrap")


def render_blank(garment: Garment, shade: GreyMap, assets: Assets) -> Image.Image:
    maps = garment.maps
    heather = tile_heather(decode_map(assets[maps.heather])) if garment.is_heather else NO_HEATHER
    cloth = render_cloth(garment, garment.color_hex, shade, heather)
    if garment.trim_hex:
        trim = render_cloth(garment, garment.trim_hex, shade, NO_HEATHER)
        cloth.paste(trim, mask=decode_map(assets[maps.trim]))
    black = Image.new("L", MOCKUP_SIZE)
    shadow = decode_map(assets[maps.shadow]).resize(MOCKUP_SIZE, BILINEAR)
    mockup = Image.merge("RGBa", (black, black, black, shadow))
    mockup.paste(cloth, mask=decode_map(assets[maps.alpha]))
    return mockup


def render_mockup(
    garment: Garment, scene: SideScene | None, assets: Assets, scale: float
) -> Image.Image:
    """Return the premultiplied mock-up at `scale`; without a `scene`, at the size of the maps."""
    shade = decode_map(assets[garment.maps.shade])
    mockup = render_blank(garment, np.asarray(shade), assets)
    if scene is None:
        return mockup

    artwork = convert_to_skia(render_side(scene, assets, scale))
    size = (artwork.width(), artwork.height())
    left, top = round(scene.print_area.x * scale), round(scene.print_area.y * scale)
    box = (left / scale, top / scale, (left + size[0]) / scale, (top + size[1]) / scale)
    area_shade = np.asarray(shade.resize(size, BILINEAR, box))
    printable = decode_map(assets[garment.maps.printable]).resize(size, BILINEAR, box)
    ink = Image.new("RGBa", size)
    ink.paste(
        convert_to_pillow(shade_fabric(garment, artwork.makeShader(), area_shade, NO_HEATHER)),
        mask=printable.point(lambda value: INK_OPACITY * value),
    )
    mockup = mockup.resize((round(MOCKUP_WIDTH * scale), round(MOCKUP_HEIGHT * scale)), BILINEAR)
    mockup.paste(ink, (left, top), mask=ink)
    return mockup
