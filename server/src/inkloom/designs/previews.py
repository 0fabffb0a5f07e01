"""The four preview files of a design: each side at full and at thumbnail size."""

import asyncio
from secrets import token_hex
from typing import Literal, get_args

from inkloom.media.storage import Storage
from inkloom.rendering.outputs import Preview

PreviewName = Literal["front", "back", "front-thumb", "back-thumb"]


def create_preview_version() -> str:
    return token_hex(8)


def get_preview_prefix(version: str) -> str:
    return f"previews/{version}"


def get_preview_key(version: str, name: str) -> str:
    return f"{get_preview_prefix(version)}/{name}.webp"


async def read_preview(storage: Storage, version: str, side_name: str) -> Preview:
    full, thumb = await asyncio.gather(
        storage.read_file(get_preview_key(version, side_name)),
        storage.read_file(get_preview_key(version, f"{side_name}-thumb")),
    )
    return Preview(full=full, thumb=thumb)


async def write_preview(storage: Storage, version: str, side_name: str, preview: Preview) -> None:
    await asyncio.gather(
        storage.write_file(get_preview_key(version, side_name), preview.full),
        storage.write_file(get_preview_key(version, f"{side_name}-thumb"), preview.thumb),
    )


async def copy_previews(storage: Storage, source_version: str) -> str:
    """Copy the files of `source_version` for a remix or an order, and return the new version."""
    version = create_preview_version()

    async def copy_file(name: str) -> None:
        content = await storage.read_file(get_preview_key(source_version, name))
        await storage.write_file(get_preview_key(version, name), content)

    await asyncio.gather(*map(copy_file, get_args(PreviewName)))
    return version
