import asyncio
from io import BytesIO
from pathlib import Path
from typing import Annotated

from fontTools.ttLib import TTFont, woff2
from pydantic import Field

from inkloom.catalogue.files import get_file_key
from inkloom.catalogue.importing.cells import SPACE_SEPARATED
from inkloom.catalogue.importing.file_store import FileStore
from inkloom.catalogue.importing.problems import read_source_file
from inkloom.catalogue.importing.rows import CategorizedRow, EntryValues

FALLBACK_CATEGORY = "fallback"
WOFF2_SIGNATURE = b"wOF2"


class FontRow(CategorizedRow):
    family: str
    scripts: Annotated[list[str], SPACE_SEPARATED] = Field(default_factory=list)
    license: str
    file: str
    designer: str = ""


def find_font_file(row: FontRow) -> Path:
    """Look beside fonts.csv, then in each `node_modules` above it or the working directory."""
    csv_path = row.location.path.resolve()
    parents = [*csv_path.parents, Path.cwd(), *Path.cwd().parents]
    for root in [csv_path.parent, *(parent / "node_modules" for parent in parents)]:
        if (root / row.file).is_file():
            return root / row.file
    reason = f"{row.file!r} is neither beside fonts.csv nor in node_modules; run `npm ci`"
    raise row.location.create_error("file", reason)


def decode_font(row: FontRow, content: bytes) -> bytes:
    """Return an uncompressed font, which both fontkit and Skia read."""
    try:
        if content.startswith(WOFF2_SIGNATURE):
            output = BytesIO()
            woff2.decompress(BytesIO(content), output)
            content = output.getvalue()
        font = TTFont(BytesIO(content), lazy=True)
        tables = font.reader.tables
        is_complete = all(table.offset + table.length <= len(content) for table in tables.values())
        if font.flavor is None and is_complete and "cmap" in tables:
            return content
    # fontTools reports damaged data through many unrelated exception types.
    except Exception as error:
        raise row.location.create_error("file", f"cannot read {row.file!r}: {error}") from error
    reason = f"{row.file!r} is not a complete TrueType, OpenType or WOFF2 font"
    raise row.location.create_error("file", reason)


async def prepare_font(files: FileStore, row: FontRow, previous_key: str | None) -> EntryValues:
    is_fallback = row.category.casefold() == FALLBACK_CATEGORY
    if is_fallback and not row.scripts:
        raise row.location.create_error("scripts", "a fallback font needs at least one script")
    content = read_source_file(find_font_file(row), row.location, "file")
    # The key is the digest of the source file, so it does not depend on fontTools' version.
    key = get_file_key(content, "ttf")
    if previous_key not in (None, key):
        raise row.location.create_error(
            "file",
            f"the file of {row.id!r} differs from the imported one, whose glyph ids saved designs "
            "hold; give the new file a new id",
        )
    if key not in files:
        await files.write_file(key, await asyncio.to_thread(decode_font, row, content))
    return row.model_dump(exclude={"file"}) | {"is_fallback": is_fallback, "file_key": key}
