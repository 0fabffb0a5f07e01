"""Normalises an image file: upright, sRGB, at most 4000 px, with alpha and without metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from inkloom.errors import InvalidInputError

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "AVIF", "GIF")
MAX_PIXEL_COUNT = 64_000_000
MAX_LONG_SIDE = 4000
EDITOR_LONG_SIDE = 1280
AVATAR_SIZE = 320
SRGB_PROFILE = ImageCms.createProfile("sRGB")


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


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Return RGB, or RGBA if any pixel is translucent, with empty `info`."""
    icc_profile = image.info.get("icc_profile")
    if image.mode.startswith("I"):
        # `convert` clips 16-bit grey values instead of scaling them.
        image = image.point(lambda value: value / 257).convert("L")
    alpha = image.convert("RGBA").getchannel("A") if image.has_transparency_data else None
    image.info.pop("transparency", None)
    if image.mode not in ("RGB", "L", "CMYK"):
        image = image.convert("L" if image.mode in ("LA", "1") else "RGB")
    if icc_profile:
        image = apply_icc_profile(image, icc_profile)
    image = image.convert("RGB")
    if alpha and alpha.getextrema() != (255, 255):
        image.putalpha(alpha)
    image.info.clear()
    return image


def apply_icc_profile(image: Image.Image, icc_profile: bytes) -> Image.Image:
    try:
        profile = ImageCms.ImageCmsProfile(BytesIO(icc_profile))
        return ImageCms.profileToProfile(image, profile, SRGB_PROFILE, outputMode="RGB") or image
    except (ImageCms.PyCMSError, OSError):
        # Viewers treat an image with an unusable profile as sRGB, so the user saw it that way.
        return image


def fit_size(size: tuple[int, int], long_side: int) -> tuple[int, int]:
    ratio = min(1, long_side / max(size))
    return max(1, round(size[0] * ratio)), max(1, round(size[1] * ratio))


def downscale_image(image: Image.Image, long_side: int) -> Image.Image:
    size = fit_size(image.size, long_side)
    return image if size == image.size else image.resize(size, reducing_gap=2)


def encode_image(image: Image.Image, image_format: str, **options: int) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def ingest_image(content: bytes) -> IngestedImage:
    decoded = decode_image(content)
    image = downscale_image(convert_to_srgb(decoded), MAX_LONG_SIDE)
    is_lossless = image.mode == "RGBA" or decoded.format in ("PNG", "GIF")
    return IngestedImage(
        original=(
            encode_image(image, "PNG", compress_level=1)
            if is_lossless
            else encode_image(image, "JPEG", quality=95, subsampling=0)
        ),
        original_extension="png" if is_lossless else "jpg",
        editor_copy=encode_image(
            downscale_image(image, EDITOR_LONG_SIDE), "WEBP", quality=90, method=1
        ),
        width=image.width,
        height=image.height,
    )


def create_avatar(editor_copy: bytes) -> bytes:
    image = ImageOps.fit(Image.open(BytesIO(editor_copy)), (AVATAR_SIZE, AVATAR_SIZE))
    return encode_image(image, "WEBP", quality=85)
