import pytest
from PIL import Image

from inkloom.catalogue.importing.photo_files import create_photo_files
from inkloom.media.images import encode_image
from inkloom.rendering.images import decode_image

BLUE = (20, 40, 200)


def create_jpeg(size):
    return encode_image(Image.new("RGB", size, BLUE), "JPEG")


@pytest.mark.parametrize(
    ("min_width", "expected_width"), [(2000, 1001), (502, 1001), (500, 501), (250, 251), (1, 126)]
)
def test_jpeg_is_decoded_at_the_smallest_sufficient_size(min_width, expected_width):
    assert decode_image(create_jpeg((1001, 77)), min_width).width() == expected_width


@pytest.mark.parametrize("size", [(1, 1), (1, 4000), (4000, 1), (3, 5), (1001, 77)])
@pytest.mark.parametrize("min_width", [0.1, 1, 4000])
def test_reduced_jpeg_fills_its_image(size, min_width):
    pixels = decode_image(create_jpeg(size), min_width).toarray()

    assert pixels[-1, -1].tolist() == pytest.approx([*BLUE, 255], abs=3)


def test_library_jpeg_with_rare_subsampling_is_decodable():
    # In the frame header, the sampling factors of component 1 change from 2 x 2 to 3 x 1.
    content = create_jpeg((48, 48)).replace(b"\x03\x01\x22", b"\x03\x01\x31", 1)

    assert decode_image(create_photo_files(content).original.content).width() == 48
