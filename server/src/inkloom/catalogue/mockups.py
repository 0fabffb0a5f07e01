"""Mock-ups of unprinted garments, rendered on first use and cached in storage."""

from hashlib import sha256

from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.catalogue.files import DIGEST_LENGTH
from inkloom.catalogue.models import Shader, Style, StyleColor
from inkloom.rendering.layers import SideName
from inkloom.rendering.outputs import Preview, render_preview
from inkloom.rendering.scene import Garment
from inkloom.resources import Resources


async def load_garment(
    session: AsyncSession, style: Style, color: StyleColor, side_name: SideName
) -> Garment:
    return Garment(
        maps=style.map_keys[side_name],
        color_hex=color.hex,
        trim_hex=color.trim_hex,
        is_heather=color.heather,
        fabric_shader_source=(await session.get_one(Shader, "fabric")).source,
    )


async def get_blank_preview(resources: Resources, garment: Garment) -> Preview:
    digest = sha256(garment.model_dump_json().encode()).hexdigest()[:DIGEST_LENGTH]
    full_key, thumb_key = (f"catalogue/mockups/{digest}{end}" for end in (".webp", "-thumb.webp"))
    try:
        files = await resources.storage.read_files([full_key, thumb_key])
        return Preview(full=files[full_key], thumb=files[thumb_key])
    except FileNotFoundError:
        assets = await resources.storage.read_files(garment.maps.model_dump().values())
    preview = await resources.process_pool.run_function(render_preview, garment, None, assets)
    await resources.storage.write_file(full_key, preview.full)
    await resources.storage.write_file(thumb_key, preview.thumb)
    return preview
