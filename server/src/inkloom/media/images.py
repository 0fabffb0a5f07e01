"""Normalises an image file: upright, sRGB, at most 4000 px, with alpha and without metadata."""

import zlib
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from itertools import chain, product
from typing import TypeGuard

from PIL import ExifTags, Image, ImageChops, ImageCms, ImageOps, UnidentifiedImageError
from PIL.JpegImagePlugin import JpegImageFile, get_sampling
from pillow_heif import register_heif_opener

from inkloom.errors import InvalidInputError

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "AVIF", "GIF")
MAX_PIXEL_COUNT = 64_000_000
# The memory that resampling needs grows with a side's length, whatever the pixel count.
MAX_SOURCE_LONG_SIDE = 65_000
MAX_LONG_SIDE = 4000
EDITOR_LONG_SIDE = 1280
AVATAR_SIZE = 320
UNKNOWN_SUBSAMPLING = -1
SRGB_PROFILE = ImageCms.createProfile("sRGB")
# Every combination of 16 levels of each channel.
COLOR_GRID = Image.frombytes("RGB", (64, 64), bytes(chain(*product(range(0, 256, 17), repeat=3))))


@dataclass(frozen=True)
class IngestedImage:
    original: bytes
    original_extension: str
    editor_copy: bytes
    width: int
    height: int


def create_pixel_count_error() -> InvalidInputError:
    return InvalidInputError(
        "image_too_large",
        f"That picture has too many pixels. The limit is {MAX_PIXEL_COUNT // 10**6} megapixels.",
    )


def decode_image(content: bytes) -> Image.Image:
    """Decode by content, downscaled to `MAX_LONG_SIDE` where the decoder can do so."""
    if not content:
        raise InvalidInputError("image_empty", "That file is empty. Choose another picture.")
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise create_pixel_count_error()
        if max(image.size) > MAX_SOURCE_LONG_SIDE:
            message = f"That picture is too long. The limit is {MAX_SOURCE_LONG_SIDE:,} pixels."
            raise InvalidInputError("image_too_large", message)
        image.draft(None, fit_size(image.size, MAX_LONG_SIDE))
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise create_pixel_count_error() from error
    except UnidentifiedImageError as error:
        raise InvalidInputError(
            "image_unsupported", "That file isn't a picture. Use a JPEG, PNG, HEIC or WebP."
        ) from error
    except (OSError, SyntaxError, ValueError, EOFError) as error:
        raise InvalidInputError(
            "image_damaged", "That picture is damaged or incomplete. Choose another one."
        ) from error
    return image


def expand_pixels(image: Image.Image) -> Image.Image:
    """Return 8-bit L, LA, RGB, RGBA or CMYK, with no palette and no transparent colour key."""
    if image.mode == "CMYK":
        return image
    if image.mode.startswith("I"):
        # `convert` clips 16-bit grey values instead of scaling them.
        image = image.point(lambda value: value / 257).convert("L")
    color_mode = "L" if image.mode in ("1", "L", "LA") else "RGB"
    mode = f"{color_mode}A" if image.has_transparency_data else color_mode
    return image if image.mode == mode else image.convert(mode)


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Return expanded pixels as RGB, or as RGBA if any is translucent, with empty `info`."""
    if transform := create_srgb_transform(image):
        image = apply_color_transform(image, transform)
    is_translucent = "A" in image.mode and image.getchannel("A").getextrema() != (255, 255)
    image = image.convert("RGBA" if is_translucent else "RGB")
    image.info.clear()
    return image


def is_identity_transform(transform: ImageCms.ImageCmsTransform) -> bool:
    return max(ImageChops.difference(COLOR_GRID, transform.apply(COLOR_GRID)).tobytes()) <= 1


def create_srgb_transform(image: Image.Image) -> ImageCms.ImageCmsTransform | None:
    """Return None if the colours of `image` need no conversion."""
    if not (icc_profile := image.info.get("icc_profile")):
        return None
    color_mode = image.mode.removesuffix("A")
    try:
        transform = ImageCms.buildTransform(BytesIO(icc_profile), SRGB_PROFILE, color_mode, "RGB")
    except ImageCms.PyCMSError:
        # Viewers treat an image with an unusable profile as sRGB, so the user saw it that way.
        return None
    return None if color_mode == "RGB" and is_identity_transform(transform) else transform


def apply_color_transform(image: Image.Image, transform: ImageCms.ImageCmsTransform) -> Image.Image:
    converted_image = transform.apply(image.convert(image.mode.removesuffix("A")))
    if "A" in image.mode:
        converted_image.putalpha(image.getchannel("A"))
    return converted_image


def fit_size(size: tuple[int, int], long_side: int) -> tuple[int, int]:
    ratio = min(1, long_side / max(size))
    return max(1, round(size[0] * ratio)), max(1, round(size[1] * ratio))


def downscale_image(image: Image.Image, long_side: int) -> Image.Image:
    size = fit_size(image.size, long_side)
    return image if size == image.size else image.resize(size, reducing_gap=2)


def encode_image(image: Image.Image, image_format: str, **options: object) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def normalize_image(image: Image.Image) -> Image.Image:
    return convert_to_srgb(downscale_image(expand_pixels(image), MAX_LONG_SIDE))


def is_common_jpeg(image: Image.Image) -> TypeGuard[JpegImageFile]:
    """Return whether `image` is a colour JPEG file with 4:4:4, 4:2:2 or 4:2:0 subsampling."""
    return isinstance(image, JpegImageFile) and get_sampling(image) != UNKNOWN_SUBSAMPLING


def has_normalized_pixels(source: Image.Image) -> bool:
    return (
        max(source.size) <= MAX_LONG_SIDE
        and source.getexif().get(ExifTags.Base.Orientation, 1) == 1
        and create_srgb_transform(source) is None
    )


def encode_original(image: Image.Image, source_content: bytes, is_lossless: bool) -> bytes:
    if is_lossless:
        return encode_image(image, "PNG", compress_level=1, compress_type=zlib.Z_RLE)
    source = Image.open(BytesIO(source_content), formats=ACCEPTED_FORMATS)
    if is_common_jpeg(source) and has_normalized_pixels(source):
        # Unchanged pixels lose the least, in the smallest file, with the source's quantization.
        tables = [table for _, table in sorted(source.quantization.items())]
        return encode_image(image, "JPEG", qtables=tables, subsampling=get_sampling(source))
    return encode_image(image, "JPEG", quality=95, subsampling=0)


def ingest_image(content: bytes) -> IngestedImage:
    decoded = decode_image(content)
    image = normalize_image(decoded)
    is_lossless = image.mode == "RGBA" or decoded.format in ("PNG", "GIF")
    # Pillow releases the GIL. `save` stores its options on the image, so each thread has its own.
    with ThreadPoolExecutor(1) as executor:
        original = executor.submit(encode_original, image, content, is_lossless)
        editor_image = downscale_image(image, EDITOR_LONG_SIDE).copy()
        editor_copy = encode_image(editor_image, "WEBP", quality=90, method=1)
    return IngestedImage(
        original=original.result(),
        original_extension="png" if is_lossless else "jpg",
        editor_copy=editor_copy,
        width=image.width,
        height=image.height,
    )


def create_avatar(editor_copy: bytes) -> bytes:
    image = ImageOps.fit(Image.open(BytesIO(editor_copy)), (AVATAR_SIZE, AVATAR_SIZE))
    return encode_image(image, "WEBP", quality=85)
