from io import BytesIO

import numpy as np
import pytest
from PIL import Image

from inkloom.rendering.png import STRIP_ROW_COUNT, encode_png


def decode_png(content):
    return np.asarray(Image.open(BytesIO(content)))


@pytest.mark.parametrize("height", [1, STRIP_ROW_COUNT, 2 * STRIP_ROW_COUNT + 5])
def test_pixels_survive_a_round_trip(height):
    pixels = np.random.default_rng(0).integers(0, 256, (height, 7, 4), np.uint8)

    assert np.array_equal(decode_png(encode_png(pixels, 300)), pixels)


def test_chunk_checksums_are_valid():
    content = encode_png(np.zeros((3, 3, 4), np.uint8), 300)

    assert Image.open(BytesIO(content)).verify() is None
