"""Each import is one transaction, so an error leaves the catalogue as it was."""

from collections.abc import Sequence
from pathlib import Path

from inkloom.catalogue import models
from inkloom.catalogue.importing.effects import read_effect_tables
from inkloom.catalogue.importing.entries import TableChanges, synchronize_entries
from inkloom.catalogue.importing.file_store import FileStore
from inkloom.catalogue.importing.fonts import FontRow, prepare_font
from inkloom.catalogue.importing.garments import prepare_style, read_garment_tables
from inkloom.catalogue.importing.photos import MANIFEST_NAME, PhotoRow, synchronize_photos
from inkloom.catalogue.importing.rows import EntryRow, EntryValues
from inkloom.catalogue.importing.shipping import read_shipping_tables
from inkloom.catalogue.importing.tables import read_table
from inkloom.catalogue.importing.templates import prepare_template
from inkloom.catalogue.queries import list_entries, lock_catalogue
from inkloom.resources import Resources

STARTER_PACK_PATH = Path("photos/starter")
EXTENDED_PACK_PATH = Path("photos/extended")
EXTENDED_LIST_PATH = Path("photos/extended.csv")


def dump_rows(rows: Sequence[EntryRow]) -> list[EntryValues]:
    return [row.model_dump() for row in rows]


async def import_catalogue(resources: Resources, directory: Path) -> list[TableChanges]:
    garments = read_garment_tables(directory)
    zones, countries = read_shipping_tables(directory, garments.styles)
    shaders, effects, filters = read_effect_tables(directory)
    font_rows = read_table(directory / "fonts.csv", FontRow)
    photo_rows = read_table(directory / STARTER_PACK_PATH / MANIFEST_NAME, PhotoRow)

    async with resources.begin_transaction() as session:
        await lock_catalogue(session)
        files = await FileStore.from_storage(resources.storage)
        styles = [
            await prepare_style(files, directory / "mockups", style, garments.sizes)
            for style in garments.styles
        ]
        font_keys = {font.id: font.file_key for font in await list_entries(session, models.Font)}
        fonts = [await prepare_font(files, row, font_keys.get(row.id)) for row in font_rows]
        changes = [
            await synchronize_entries(session, models.Brand, dump_rows(garments.brands)),
            await synchronize_entries(session, models.Style, styles),
            await synchronize_entries(session, models.StyleColor, dump_rows(garments.colors)),
            await synchronize_entries(session, models.Font, fonts),
            await synchronize_entries(session, models.Shader, shaders),
            await synchronize_entries(session, models.Effect, dump_rows(effects)),
            await synchronize_entries(session, models.Filter, dump_rows(filters)),
            await synchronize_entries(session, models.ShippingZone, dump_rows(zones)),
            await synchronize_entries(session, models.ShippingCountry, dump_rows(countries)),
            await synchronize_photos(session, files, photo_rows),
        ]
        templates = [
            await prepare_template(session, resources.storage, path)
            for path in sorted((directory / "templates").glob("[!.]*.json"))
        ]
        return [*changes, await synchronize_entries(session, models.Template, templates)]


async def import_photo_pack(resources: Resources, directory: Path) -> TableChanges:
    rows = read_table(directory / MANIFEST_NAME, PhotoRow)
    async with resources.begin_transaction() as session:
        await lock_catalogue(session)
        files = await FileStore.from_storage(resources.storage)
        return await synchronize_photos(session, files, rows)
