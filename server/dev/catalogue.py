from dev.settings import DevOptions
from inkloom.resources import Resources


async def import_repository_catalogue(resources: Resources) -> None:
    """Import `catalogue/`."""


async def import_extended_photos(resources: Resources, options: DevOptions) -> None:
    """Import the pack that `STOCK_PHOTO_DIRECTORY` names, or else the downloaded one."""
