"""Writes PNG with ISA-L's deflate, which no PNG library for Python offers.

Their encoders take longer than drawing the print file does; see docs/rendering.md.
"""

import struct
from collections.abc import Iterator

import numpy as np
import skia
from isal import isal_zlib

from inkloom.rendering.pixels import Pixels, create_pixels, create_surface

SIGNATURE = b"\x89PNG\r\n\x1a\n"
BIT_DEPTH = 8
COLOR_TYPE_RGBA = 6
PERCEPTUAL_INTENT = b"\0"
UNIT_METER = 1
METERS_PER_INCH = 0.0254
UP_FILTER = 2
COMPRESSION_LEVEL = 2
# A strip stays in the processor's cache from unpremultiplying to compressing.
STRIP_ROW_COUNT = 32


def encode_chunk(chunk_type: bytes, data: bytes) -> bytes:
    checksum = isal_zlib.crc32(data, isal_zlib.crc32(chunk_type))
    return struct.pack(f">I4s{len(data)}sI", len(data), chunk_type, data, checksum)


def compress_rows(pixels: Pixels) -> Iterator[bytes]:
    height, width, _ = pixels.shape
    surface = create_surface(pixels)
    compressor = isal_zlib.compressobj(COMPRESSION_LEVEL)
    # Row 0 holds the last row of the previous strip, which the Up filter subtracts.
    rows = create_pixels(width, STRIP_ROW_COUNT + 1).reshape(STRIP_ROW_COUNT + 1, -1)
    scanlines = np.full((STRIP_ROW_COUNT, 1 + rows.shape[1]), UP_FILTER, np.uint8)
    strip_info = skia.ImageInfo.Make(
        width, STRIP_ROW_COUNT, skia.kRGBA_8888_ColorType, skia.kUnpremul_AlphaType
    )
    for top in range(0, height, STRIP_ROW_COUNT):
        rows[0] = rows[-1]
        surface.readPixels(strip_info, rows[1:], rows.shape[1], 0, top)
        np.subtract(rows[1:], rows[:-1], out=scanlines[:, 1:])
        yield compressor.compress(scanlines[: height - top].data)
    yield compressor.flush()


def encode_png(pixels: Pixels, dpi: float) -> bytes:
    """Return `pixels` as an sRGB PNG with straight alpha."""
    height, width, _ = pixels.shape
    density = round(dpi / METERS_PER_INCH)
    header = struct.pack(">IIBBxxx", width, height, BIT_DEPTH, COLOR_TYPE_RGBA)
    return b"".join(
        [
            SIGNATURE,
            encode_chunk(b"IHDR", header),
            encode_chunk(b"sRGB", PERCEPTUAL_INTENT),
            encode_chunk(b"pHYs", struct.pack(">IIB", density, density, UNIT_METER)),
            *(encode_chunk(b"IDAT", data) for data in compress_rows(pixels) if data),
            encode_chunk(b"IEND", b""),
        ]
    )
