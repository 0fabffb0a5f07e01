"""The four preview files of a design: each side at full and at thumbnail size."""

import asyncio
from secrets import token_hex
from typing import Literal, get_args

from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.media.storage import Storage
from inkloom.media.tasks import delete_files_unless_committed
from inkloom.rendering.outputs import Preview

PreviewName = Literal["front", "back", "front-thumb", "back-thumb"]


def get_preview_prefix(version: str) -> str:
    return f"previews/{version}"


def get_preview_key(version: str, name: str) -> str:
    return f"{get_preview_prefix(version)}/{name}.webp"


async def reserve_preview_version(session: AsyncSession) -> str:
    """Return a new version. Call this before any write or lock: it commits."""
    version = token_hex(8)
    await delete_files_unless_committed(session, get_preview_prefix(version))
    return version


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


async def copy_previews(storage: Storage, source_version: str, version: str) -> None:
    """Copy the files of `source_version` for a remix or an order."""

    async def copy_file(name: str) -> None:
        content = await storage.read_file(get_preview_key(source_version, name))
        await storage.write_file(get_preview_key(version, name), content)

    await asyncio.gather(*map(copy_file, get_args(PreviewName)))
