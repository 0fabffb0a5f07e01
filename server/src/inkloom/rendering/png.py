"""Writes PNG with ISA-L's deflate, which no PNG library for Python offers.

Their encoders take longer than drawing the print file does; see docs/rendering.md.
"""

import struct
from collections.abc import Iterator

import numpy as np
from isal import isal_zlib

from inkloom.rendering.pixels import Pixels

SIGNATURE = b"\x89PNG\r\n\x1a\n"
BIT_DEPTH = 8
COLOR_TYPE_RGBA = 6
PERCEPTUAL_INTENT = b"\0"
UNIT_METER = 1
METERS_PER_INCH = 0.0254
UP_FILTER = 2
COMPRESSION_LEVEL = 2
# A strip stays in the processor's cache from filtering to compressing.
STRIP_ROW_COUNT = 32


def encode_chunk(chunk_type: bytes, data: bytes) -> bytes:
    checksum = isal_zlib.crc32(data, isal_zlib.crc32(chunk_type))
    return struct.pack(f">I4s{len(data)}sI", len(data), chunk_type, data, checksum)


def compress_rows(pixels: Pixels) -> Iterator[bytes]:
    rows = pixels.reshape(len(pixels), -1)
    compressor = isal_zlib.compressobj(COMPRESSION_LEVEL)
    scanlines = np.full((STRIP_ROW_COUNT, 1 + rows.shape[1]), UP_FILTER, np.uint8)
    for top in range(0, len(rows), STRIP_ROW_COUNT):
        strip = rows[top : top + STRIP_ROW_COUNT]
        np.subtract(strip[0], rows[top - 1] if top else 0, out=scanlines[0, 1:])
        np.subtract(strip[1:], strip[:-1], out=scanlines[1 : len(strip), 1:])
        yield compressor.compress(scanlines[: len(strip)].data)
    yield compressor.flush()


def encode_png(pixels: Pixels, dpi: float) -> bytes:
    """Return `pixels` as an sRGB PNG."""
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
