from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from inkloom.dependencies import DatabaseSession
from inkloom.schemas import ResponseModel

router = APIRouter(tags=["operations"])


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    await session.execute(select(1))
    return Health()
