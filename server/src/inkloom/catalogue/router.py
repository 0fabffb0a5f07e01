from fastapi import APIRouter

from inkloom.catalogue.schemas import Catalogue
from inkloom.errors import ServiceUnavailableError

router = APIRouter(tags=["catalogue"])


@router.get("/catalogue")
async def get_catalogue() -> Catalogue:
    raise ServiceUnavailableError("catalogue_empty", "The catalogue isn't ready yet.")
