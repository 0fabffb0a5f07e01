"""Pixel buffers that Skia draws into and that NumPy and Pillow read."""

import numpy as np
import skia
from numpy.typing import NDArray
from PIL import Image

# Rows of RGBA with straight alpha, as PNG stores them. Skia draws it as fast as premultiplied.
Pixels = NDArray[np.uint8]


def create_pixels(width: int, height: int) -> Pixels:
    return np.zeros((height, width, 4), np.uint8)


def create_surface(pixels: Pixels) -> skia.Surface:
    return skia.Surface(pixels, skia.kRGBA_8888_ColorType, skia.kUnpremul_AlphaType)


def convert_to_skia(pixels: Pixels) -> skia.Image:
    return skia.Image.fromarray(pixels, skia.kRGBA_8888_ColorType, skia.kUnpremul_AlphaType)


def convert_to_pillow(pixels: Pixels) -> Image.Image:
    """Return a premultiplied image, which Pillow resizes and pastes without converting."""
    return Image.fromarray(pixels).convert("RGBa")
