"""The Open Graph image. It is an opaque JPEG, because several messengers do not show WebP."""

from io import BytesIO

from PIL import Image, ImageOps

from inkloom.designs.previews import get_preview_key, get_preview_prefix
from inkloom.media.images import encode_image
from inkloom.resources import Resources

LINK_IMAGE_SIZE = (1200, 630)
SHIRT_BOX_SIZE = (620, 590)
BACKGROUND_COLOR = "#F2EFEC"
JPEG_QUALITY = 88


def render_link_image(preview: bytes) -> bytes:
    """Centre the shirt, so that it is still whole when a messenger crops the image to a square."""
    mockup = Image.open(BytesIO(preview)).convert("RGBA")
    shirt = ImageOps.contain(mockup.crop(mockup.getbbox()), SHIRT_BOX_SIZE)
    image = Image.new("RGB", LINK_IMAGE_SIZE, BACKGROUND_COLOR)
    offset = ((image.width - shirt.width) // 2, (image.height - shirt.height) // 2)
    image.paste(shirt, offset, mask=shirt)
    return encode_image(image, "JPEG", quality=JPEG_QUALITY, subsampling=0)


async def load_link_image(resources: Resources, preview_version: str, side_name: str) -> bytes:
    """Render the image on first use. It is stored with the previews, and so deleted with them."""
    key = f"{get_preview_prefix(preview_version)}/link.jpg"
    try:
        return await resources.storage.read_file(key)
    except FileNotFoundError:
        preview = await resources.storage.read_file(get_preview_key(preview_version, side_name))
        image = await resources.process_pool.run_function(render_link_image, preview)
        await resources.storage.write_file(key, image)
        return image
