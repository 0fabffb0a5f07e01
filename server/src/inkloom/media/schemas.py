from uuid import UUID

from inkloom.schemas import ResponseModel


class Media(ResponseModel):
    id: UUID
    url: str
    width: int
    height: int
