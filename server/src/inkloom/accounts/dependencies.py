from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from inkloom.accounts.models import User
from inkloom.accounts.sessions import authenticate_token
from inkloom.dependencies import AppResources, DatabaseSession
from inkloom.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_optional_user(
    credentials: BearerCredentials, session: DatabaseSession, resources: AppResources
) -> User | None:
    if credentials is None:
        return None
    return await authenticate_token(session, resources.settings, credentials.credentials)


OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def get_current_user(user: OptionalUser) -> User:
    if user is None:
        raise UnauthorizedError("sign_in_required", "Sign in to continue.")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_viewer_id(user: OptionalUser) -> UUID | None:
    return user.id if user else None


ViewerId = Annotated[UUID | None, Depends(get_viewer_id)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
