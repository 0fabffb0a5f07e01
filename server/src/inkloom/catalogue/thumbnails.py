from functools import partial
from pathlib import PurePosixPath

from PIL import ImageOps

from inkloom.catalogue.render_jobs import RenderJob, get_rendered_key
from inkloom.media.images import decode_image, encode_image
from inkloom.rendering.outputs import render_effect_thumbnail
from inkloom.rendering.scene import Assets, EffectProgram

# A 3:4 tile of the library's three-column grid on a 3x screen.
PHOTO_THUMBNAIL_SIZE = (360, 480)


def render_photo_thumbnail(photo_key: str, assets: Assets) -> list[bytes]:
    thumbnail = ImageOps.fit(decode_image(assets[photo_key]), PHOTO_THUMBNAIL_SIZE)
    return [encode_image(thumbnail, "WEBP", quality=80, method=2)]


def create_photo_thumbnail_job(photo_key: str) -> RenderJob:
    return RenderJob(
        output_keys=[get_rendered_key(PHOTO_THUMBNAIL_SIZE, PurePosixPath(photo_key).stem)],
        asset_keys=[photo_key],
        render=partial(render_photo_thumbnail, photo_key),
    )


def render_effect_sample(
    program: EffectProgram, common_shader_source: str, photo_key: str, assets: Assets
) -> list[bytes]:
    return [render_effect_thumbnail(program, common_shader_source, assets[photo_key])]


def create_effect_thumbnail_job(
    program: EffectProgram, common_shader_source: str, photo_key: str
) -> RenderJob:
    return RenderJob(
        output_keys=[get_rendered_key([program, common_shader_source, photo_key])],
        asset_keys=[photo_key],
        render=partial(render_effect_sample, program, common_shader_source, photo_key),
    )
