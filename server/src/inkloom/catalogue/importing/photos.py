"""Imports a photo pack: a directory of images with a manifest. Its name identifies the pack."""

import asyncio
import os
import re
from pathlib import Path, PureWindowsPath
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.catalogue.files import compute_digest
from inkloom.catalogue.importing.entries import TableChanges, synchronize_entries
from inkloom.catalogue.importing.file_store import FileStore
from inkloom.catalogue.importing.photo_files import create_photo_files, read_pixel_count
from inkloom.catalogue.importing.problems import raise_problems
from inkloom.catalogue.importing.rows import CategorizedRow, EntryValues
from inkloom.catalogue.models import StockPhoto
from inkloom.catalogue.queries import list_entries
from inkloom.errors import InvalidInputError

MANIFEST_NAME = "manifest.csv"
# Pillow releases the GIL while it decodes, resizes and encodes.
THREAD_COUNT = min(4, os.cpu_count() or 1)


def split_tags(text: str) -> list[str]:
    return [tag.strip() for tag in re.split("[;,]", text) if tag.strip()]


def normalize_relative_path(text: str) -> str:
    path = PureWindowsPath(text)
    if path.anchor or ".." in path.parts:
        raise ValueError("expected a path inside the pack's directory")
    return path.as_posix()


def normalize_license(text: str) -> str:
    """Spell `cc by 4.0` as `CC-BY-4.0`: designs show a credit for licences with that prefix."""
    is_creative_commons = re.match(r"cc[\W_]?(by|0)", text, re.IGNORECASE)
    return re.sub(r"[^A-Z0-9.]+|(?<=CC)(?=BY)", "-", text.upper()) if is_creative_commons else text


class PhotoRow(CategorizedRow):
    file: Annotated[str, AfterValidator(normalize_relative_path)]
    title: str
    tags: Annotated[list[str], BeforeValidator(split_tags)] = Field(default_factory=list)
    author: str
    license: Annotated[str, AfterValidator(normalize_license)]
    source: str = ""


async def prepare_photo(
    files: FileStore, directory: Path, row: PhotoRow, stored: StockPhoto | None
) -> EntryValues | None:
    """Return None if another pack supplies this id with at least as many pixels."""
    content = await asyncio.to_thread((directory / row.file).read_bytes)
    is_from_other_pack = stored and stored.active and stored.pack != directory.name
    if stored and is_from_other_pack and read_pixel_count(content) <= stored.width * stored.height:
        return None
    digest = compute_digest(content)
    values = row.model_dump(exclude={"file"}) | {"pack": directory.name, "source_digest": digest}
    is_in_storage = stored and stored.original_key in files and stored.editor_key in files
    if stored and stored.source_digest == digest and is_in_storage:
        return values
    photo_files = await asyncio.to_thread(create_photo_files, content)
    return values | {
        "original_key": await files.add_content(*photo_files.original),
        "editor_key": await files.add_content(*photo_files.editor_copy),
        "width": photo_files.width,
        "height": photo_files.height,
    }


async def synchronize_photos(
    session: AsyncSession, files: FileStore, manifest: list[PhotoRow]
) -> TableChanges:
    directory = manifest[0].location.path.parent.resolve()
    rows = [row for row in manifest if row.active]
    stored_photos = {photo.id: photo for photo in await list_entries(session, StockPhoto)}
    semaphore = asyncio.Semaphore(THREAD_COUNT)
    problems: dict[int, str] = {}

    async def prepare_row(index: int, row: PhotoRow) -> EntryValues | None:
        try:
            async with semaphore:
                values = await prepare_photo(files, directory, row, stored_photos.get(row.id))
        except (OSError, InvalidInputError) as error:
            cause = error.strerror or error if isinstance(error, OSError) else error.body.message
            problems[index] = row.location.describe_problem("file", f"{row.file!r}: {cause}")
            return None
        return values and values | {"position": index}

    results = await asyncio.gather(*(prepare_row(index, row) for index, row in enumerate(rows)))
    raise_problems(problems[index] for index in sorted(problems))
    photos = [values for values in results if values]
    changes = await synchronize_entries(
        session, StockPhoto, photos, scope=StockPhoto.pack == directory.name
    )
    changes.unchanged_count += len(rows) - len(photos)
    return changes
