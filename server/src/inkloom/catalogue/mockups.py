"""Mock-ups of garments, unprinted or with a template's artwork."""

from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.catalogue.models import FABRIC_SHADER_ID, Shader, Style, StyleColor
from inkloom.catalogue.render_jobs import RenderJob, get_rendered_key, run_render_job
from inkloom.rendering.layers import SideName
from inkloom.rendering.outputs import Preview, list_asset_keys, render_preview
from inkloom.rendering.scene import Assets, Garment, SideScene
from inkloom.resources import Resources


async def load_garment(
    session: AsyncSession, style: Style, color: StyleColor, side_name: SideName
) -> Garment:
    return Garment(
        maps=style.map_keys[side_name],
        color_hex=color.hex,
        trim_hex=color.trim_hex,
        is_heather=color.heather,
        fabric_shader_source=(await session.get_one(Shader, FABRIC_SHADER_ID)).source,
    )


def render_mockup_files(garment: Garment, scene: SideScene | None, assets: Assets) -> list[bytes]:
    preview = render_preview(garment, scene, assets)
    return [preview.full, preview.thumb]


def create_mockup_job(garment: Garment, scene: SideScene | None = None) -> RenderJob:
    """The job's outputs are the full-size mock-up and its thumbnail."""
    scene_keys = list_asset_keys(scene, for_print=False) if scene else set()
    inputs = [garment.model_dump(exclude={"color_hex", "trim_hex"}), scene]
    label = f"{garment.color_hex}{garment.trim_hex or ''}".replace("#", "").lower()
    return RenderJob(
        output_keys=[get_rendered_key(inputs, label), get_rendered_key(inputs, label, "thumb")],
        asset_keys={*garment.maps.model_dump().values(), *scene_keys},
        render=partial(render_mockup_files, garment, scene),
    )


async def get_blank_preview(resources: Resources, garment: Garment) -> Preview:
    job = create_mockup_job(garment)
    try:
        files = await resources.storage.read_files(job.output_keys)
    except FileNotFoundError:
        files = await run_render_job(resources, job)
    full_key, thumb_key = job.output_keys
    return Preview(full=files[full_key], thumb=files[thumb_key])
