from dataclasses import dataclass

from inkloom.rendering.scene import Assets, Garment, SideScene


@dataclass(frozen=True)
class Preview:
    """The whole mock-up as WebP with a transparent background, at two sizes."""

    full: bytes
    thumb: bytes


def list_asset_keys(scene: SideScene, *, for_print: bool) -> set[str]:
    images = scene.images.values()
    image_keys = (image.original_key if for_print else image.editor_key for image in images)
    return {*scene.font_keys.values(), *image_keys}


def render_preview(garment: Garment, scene: SideScene | None, assets: Assets) -> Preview:
    raise NotImplementedError


def render_print_file(scene: SideScene, assets: Assets) -> bytes:
    raise NotImplementedError
