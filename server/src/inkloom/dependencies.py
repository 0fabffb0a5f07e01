from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Header
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from inkloom.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def get_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.begin_transaction() as session:
        yield session


# The "function" scope commits before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[ -~]{1,200}$")]
