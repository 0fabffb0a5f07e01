"""Prepares the two stored files of a library photo, re-encoding only where that is necessary."""

from dataclasses import dataclass
from io import BytesIO
from typing import NamedTuple

from PIL import Image

from inkloom.media.images import (
    ACCEPTED_FORMATS,
    EDITOR_LONG_SIDE,
    MAX_LONG_SIDE,
    decode_image,
    downscale_image,
    encode_image,
    fit_size,
    is_common_jpeg,
    normalize_image,
)

EXTENSIONS = {"JPEG": "jpg", "PNG": "png", "WEBP": "webp"}
# Keys of `Image.info` that describe the encoding and hold no colour profile or metadata.
STRUCTURAL_INFO_PREFIXES = (
    "background",
    "dpi",
    "duration",
    "jfif",
    "loop",
    "progress",
    "timestamp",
)


class EncodedImage(NamedTuple):
    content: bytes
    extension: str


@dataclass(frozen=True)
class PhotoFiles:
    original: EncodedImage
    editor_copy: EncodedImage
    width: int
    height: int


def is_normalized(content: bytes) -> bool:
    """Return whether the file is already upright sRGB of a permitted size, without metadata."""
    image = Image.open(BytesIO(content))
    return (
        # The renderer's JPEG decoder rejects some of the other subsamplings.
        (is_common_jpeg(image) or image.format == "WEBP")
        and image.mode in ("RGB", "RGBA")
        and max(image.size) <= MAX_LONG_SIDE
        and not getattr(image, "is_animated", False)
        and all(str(key).startswith(STRUCTURAL_INFO_PREFIXES) for key in image.info)
    )


def encode_photo(image: Image.Image, quality: int) -> EncodedImage:
    image_format = "PNG" if image.mode == "RGBA" else "JPEG"
    return EncodedImage(
        encode_image(image, image_format, quality=quality), EXTENSIONS[image_format]
    )


def create_photo_files(content: bytes) -> PhotoFiles:
    image = decode_image(content)
    if is_normalized(content):
        original = EncodedImage(content, EXTENSIONS[str(image.format)])
    else:
        image = normalize_image(image)
        original = encode_photo(image, quality=95)
    editor_image = downscale_image(image, EDITOR_LONG_SIDE)
    editor_copy = original if editor_image is image else encode_photo(editor_image, quality=90)
    return PhotoFiles(original, editor_copy, image.width, image.height)


def read_pixel_count(content: bytes) -> int:
    """Return the pixel count that the stored original would have, from the file's header."""
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    except (OSError, Image.DecompressionBombError):
        # This raises the error that names the cause.
        image = decode_image(content)
    width, height = fit_size(image.size, MAX_LONG_SIDE)
    return width * height
