import struct
import zlib
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageChops, ImageCms, ImageOps, ImageStat

from inkloom.errors import InvalidInputError
from inkloom.media.images import ingest_image
from tests.fixtures.designs import encode_image

NOISE = Image.effect_noise((64, 64), 20).convert("RGB")
CORNER_COLORS = [(255, 0, 0), (0, 255, 0), (0, 0, 255), (255, 255, 0)]
CORNER_ORIGINS = [(0, 0), (30, 0), (0, 20), (30, 20)]
# How a camera that writes each orientation tag has transformed the upright picture.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}
DISPLAY_P3_COLORANTS = {
    b"rXYZ": (0.5151, 0.2412, -0.0011),
    b"gXYZ": (0.2920, 0.6922, 0.0419),
    b"bXYZ": (0.1571, 0.0666, 0.7841),
}


def ingest_and_open(content):
    return Image.open(BytesIO(ingest_image(content).original))


def encode_with_orientation(image, orientation, **options):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_image(image, "JPEG", exif=exif, **options)


def create_display_p3_profile():
    """Display P3 is sRGB with other colorants."""
    profile = bytearray(ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes())
    for signature, xyz in DISPLAY_P3_COLORANTS.items():
        [offset] = struct.unpack_from(">I", profile, profile.index(signature) + 4)
        struct.pack_into(">3i", profile, offset + 8, *(round(value * 65536) for value in xyz))
    return bytes(profile)


def create_png_declaring(size):
    png = encode_image(Image.new("1", (1, 1)))
    header = b"IHDR" + struct.pack(">2I", size, size) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


@pytest.mark.parametrize("orientation", range(1, 9))
def test_exif_orientation_is_applied_and_removed(orientation):
    stored = Image.new("RGB", (60, 40))
    for color, origin in zip(CORNER_COLORS, CORNER_ORIGINS, strict=True):
        stored.paste(Image.new("RGB", (30, 20), color), origin)
    if orientation in STORED_TRANSPOSITIONS:
        stored = stored.transpose(STORED_TRANSPOSITIONS[orientation])

    image = ingest_and_open(encode_with_orientation(stored, orientation))

    assert image.size == (60, 40)
    assert not image.getexif()
    for color, (x, y) in zip(CORNER_COLORS, CORNER_ORIGINS, strict=True):
        assert image.getpixel((x + 15, y + 10)) == pytest.approx(color, abs=12)


def test_portrait_camera_photo_is_3000_by_4000():
    image = ingest_image(encode_with_orientation(Image.new("RGB", (4032, 3024)), 6))

    assert (image.width, image.height) == (3000, 4000)


def test_upright_jpeg_is_stored_almost_unchanged():
    content = encode_image(NOISE, "JPEG", quality=80)

    difference = ImageChops.difference(ingest_and_open(content), Image.open(BytesIO(content)))

    assert max(ImageStat.Stat(difference).mean) < 0.1


def test_upright_jpeg_keeps_its_file_size():
    content = encode_image(NOISE, "JPEG", quality=80)

    assert len(ingest_image(content).original) == pytest.approx(len(content), rel=0.02)


def test_rotated_jpeg_is_not_compressed_again_at_its_own_low_quality():
    content = encode_with_orientation(NOISE.crop((0, 0, 60, 60)), 3, quality=30)
    expected = ImageOps.exif_transpose(Image.open(BytesIO(content)))

    difference = ImageChops.difference(ingest_and_open(content), expected)

    assert max(ImageStat.Stat(difference).mean) < 2


def test_downscaled_png_keeps_its_transparency():
    image = ingest_and_open(encode_image(Image.new("RGBA", (4100, 100), (255, 0, 0, 0))))

    assert (image.width, image.getpixel((10, 10))[3]) == (4000, 0)


def test_palette_png_keeps_its_transparency():
    image = ingest_and_open(encode_image(Image.new("P", (10, 10), 0), transparency=0))

    assert image.getpixel((5, 5))[3] == 0


def test_display_p3_is_converted_to_srgb():
    patch = Image.new("RGB", (16, 16), (200, 80, 60))

    image = ingest_and_open(encode_image(patch, icc_profile=create_display_p3_profile()))

    assert image.getpixel((8, 8)) == pytest.approx((216, 69, 50), abs=2)
    assert "icc_profile" not in image.info


def test_display_p3_conversion_keeps_transparency():
    patch = Image.new("RGBA", (16, 16), (200, 80, 60, 128))

    image = ingest_and_open(encode_image(patch, icc_profile=create_display_p3_profile()))

    assert image.getpixel((8, 8)) == pytest.approx((216, 69, 50, 128), abs=2)


def test_unusable_profile_is_treated_as_srgb():
    patch = Image.new("RGB", (16, 16), (200, 80, 60))

    image = ingest_and_open(encode_image(patch, icc_profile=b"not a profile"))

    assert image.getpixel((8, 8)) == (200, 80, 60)


@pytest.mark.parametrize(("mode", "color"), [("1", 0), ("L", 7), ("RGB", (1, 2, 3))])
def test_transparent_color_key_becomes_alpha(mode, color):
    image = ingest_and_open(encode_image(Image.new(mode, (4100, 10), color), transparency=color))

    assert image.getpixel((5, 5))[3] == 0


def test_16_bit_grey_is_scaled_and_not_clipped():
    image = ingest_and_open(encode_image(Image.new("I;16", (8, 8), 32896)))

    assert image.getpixel((4, 4)) == (128, 128, 128)


def test_cmyk_jpeg_becomes_rgb():
    image = ingest_and_open(encode_image(Image.new("CMYK", (8, 8), (0, 255, 255, 0)), "JPEG"))

    assert image.getpixel((4, 4)) == pytest.approx((255, 0, 0), abs=3)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "image_empty", id="empty"),
        pytest.param(b"%PDF-1.7\n%%EOF", "image_unsupported", id="pdf"),
        pytest.param(
            encode_image(Image.effect_noise((200, 200), 50), "JPEG")[:3000],
            "image_damaged",
            id="truncated",
        ),
        pytest.param(create_png_declaring(9000), "image_too_large", id="81-megapixel"),
        pytest.param(create_png_declaring(30_000), "image_too_large", id="900-megapixel"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(content, expected_code):
    with pytest.raises(InvalidInputError) as error:
        ingest_image(content)

    assert error.value.body.code == expected_code
