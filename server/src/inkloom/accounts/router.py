from fastapi import APIRouter

from inkloom.accounts.dependencies import CurrentUser
from inkloom.accounts.schemas import Account, SessionGrant, SignUpRequest
from inkloom.accounts.service import create_user
from inkloom.accounts.sessions import create_session
from inkloom.dependencies import AppResources, DatabaseSession

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", status_code=201)
async def sign_up(
    request: SignUpRequest, session: DatabaseSession, resources: AppResources
) -> SessionGrant:
    return await create_session(session, resources.settings, await create_user(session, request))


@router.get("/users/me")
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)
