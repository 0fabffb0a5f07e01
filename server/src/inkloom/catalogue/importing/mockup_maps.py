"""Reads the garment generator's output for one side of a style."""

from io import BytesIO
from pathlib import Path

from PIL import Image
from pydantic import BaseModel, FiniteFloat, PositiveFloat

from inkloom.catalogue.files import get_file_key
from inkloom.catalogue.importing.documents import parse_document
from inkloom.catalogue.importing.file_store import FileStore
from inkloom.catalogue.importing.problems import Location, read_source_file
from inkloom.catalogue.importing.rows import EntryRow
from inkloom.rendering.scene import GarmentMaps

SHARED_MAP_NAME = "heather"


class MapMetadata(BaseModel):
    pixels_per_cm: PositiveFloat
    origin_px: tuple[FiniteFloat, FiniteFloat]


def read_map_metadata(directory: Path, style: EntryRow) -> MapMetadata:
    path = directory / "metadata.json"
    return parse_document(path, read_source_file(path, style.location, "id"), MapMetadata)


async def store_map(files: FileStore, path: Path, style: EntryRow) -> str:
    content = read_source_file(path, style.location, "id")
    key = get_file_key(content, "webp")
    if key not in files:
        try:
            Image.open(BytesIO(content), formats=["WEBP"]).close()
        except OSError as error:
            raise Location(path).create_error(None, "not a complete WebP image") from error
        await files.write_file(key, content)
    return key


async def store_maps(files: FileStore, directory: Path, style: EntryRow) -> dict[str, str]:
    """Return the fields of a `GarmentMaps`."""
    keys = {}
    for name in GarmentMaps.model_fields:
        parent = directory.parent if name == SHARED_MAP_NAME else directory
        keys[name] = await store_map(files, parent / f"{name}.webp", style)
    return keys
