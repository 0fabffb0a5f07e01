from email.utils import parseaddr

from fastapi import APIRouter
from sqlalchemy import delete

from inkloom.accounts import social_router
from inkloom.accounts.deletion import delete_user
from inkloom.accounts.dependencies import BearerCredentials, ClientAddress, CurrentUser
from inkloom.accounts.models import UserSession
from inkloom.accounts.openid import list_providers
from inkloom.accounts.password_reset import confirm_reset, start_reset
from inkloom.accounts.rate_limits import enforce_rate_limit
from inkloom.accounts.schemas import (
    Account,
    AccountUpdate,
    AppConfig,
    ResetConfirmation,
    ResetRequest,
    SessionGrant,
    SignInRequest,
    SignUpRequest,
)
from inkloom.accounts.service import authenticate_password, create_user, update_user
from inkloom.accounts.sessions import create_session, decode_session_id
from inkloom.accounts.tasks import send_reset_code
from inkloom.dependencies import AppResources, DatabaseSession
from inkloom.task_queue import enqueue_task

router = APIRouter(tags=["accounts"])
router.include_router(social_router.router)


@router.get("/app-config")
async def get_app_config(resources: AppResources) -> AppConfig:
    _, address = parseaddr(resources.settings.mail_sender)
    return AppConfig(sign_in_providers=list_providers(resources.settings), contact_email=address)


@router.post("/auth/signup", status_code=201)
async def sign_up(
    request: SignUpRequest,
    address: ClientAddress,
    session: DatabaseSession,
    resources: AppResources,
) -> SessionGrant:
    await enforce_rate_limit(session, resources.settings, "sign_ups_per_ip", address)
    return await create_session(session, resources.settings, await create_user(session, request))


@router.post("/auth/signin")
async def sign_in(
    request: SignInRequest,
    address: ClientAddress,
    session: DatabaseSession,
    resources: AppResources,
) -> SessionGrant:
    await enforce_rate_limit(session, resources.settings, "sign_ins_per_ip", address)
    await enforce_rate_limit(session, resources.settings, "sign_ins_per_email", request.email)
    user = await authenticate_password(session, request)
    return await create_session(session, resources.settings, user)


@router.post("/auth/signout", status_code=204)
async def sign_out(
    credentials: BearerCredentials, session: DatabaseSession, resources: AppResources
) -> None:
    if credentials:
        session_id = decode_session_id(resources.settings, credentials.credentials)
        await session.execute(delete(UserSession).filter_by(id=session_id))


@router.post("/auth/reset", status_code=204)
async def request_password_reset(
    request: ResetRequest, address: ClientAddress, session: DatabaseSession, resources: AppResources
) -> None:
    """The response is the same whether or not the address has an account."""
    await enforce_rate_limit(session, resources.settings, "resets_per_ip", address)
    await enforce_rate_limit(session, resources.settings, "resets_per_email", request.email)
    if user_id := await start_reset(session, request.email):
        enqueue_task(session, send_reset_code, str(user_id))


@router.post("/auth/reset/confirm")
async def confirm_password_reset(
    request: ResetConfirmation, session: DatabaseSession, resources: AppResources
) -> SessionGrant:
    user = await confirm_reset(session, resources.settings, request)
    return await create_session(session, resources.settings, user)


@router.get("/users/me")
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.patch("/users/me")
async def update_account(
    request: AccountUpdate, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> Account:
    await update_user(session, resources, user, request)
    return Account.model_validate(user)


@router.delete("/users/me", status_code=204)
async def delete_account(user: CurrentUser, session: DatabaseSession) -> None:
    await delete_user(session, user)
