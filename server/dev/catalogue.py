from dev.settings import CATALOGUE_DIRECTORY, REPOSITORY_DIRECTORY, DevOptions
from inkloom.catalogue.importing.photos import MANIFEST_NAME
from inkloom.catalogue.importing.service import (
    EXTENDED_PACK_PATH,
    import_catalogue,
    import_photo_pack,
)
from inkloom.resources import Resources


async def import_repository_catalogue(resources: Resources) -> None:
    await import_catalogue(resources, CATALOGUE_DIRECTORY)


async def import_extended_photos(resources: Resources, options: DevOptions) -> None:
    """Import the pack that `STOCK_PHOTO_DIRECTORY` names, or else the downloaded one."""
    directory = CATALOGUE_DIRECTORY / EXTENDED_PACK_PATH
    if options.stock_photo_directory:
        directory = REPOSITORY_DIRECTORY / options.stock_photo_directory
    elif not (directory / MANIFEST_NAME).exists():
        return
    changes = await import_photo_pack(resources, directory)
    if changed_count := changes.added_count + changes.updated_count:
        print(f"Imported {changed_count} photos from {directory}")
