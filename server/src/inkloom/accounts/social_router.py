from typing import Annotated

from fastapi import APIRouter, Form, Query
from fastapi.responses import RedirectResponse

from inkloom.accounts.dependencies import ClientAddress
from inkloom.accounts.openid import CALLBACK_PATH
from inkloom.accounts.rate_limits import enforce_rate_limit
from inkloom.accounts.schemas import (
    ProviderCallback,
    SessionGrant,
    SocialExchangeRequest,
    SocialStart,
    SocialStartRequest,
)
from inkloom.accounts.sessions import create_session
from inkloom.accounts.social_sign_in import exchange_app_code, finish_sign_in, start_sign_in
from inkloom.dependencies import AppResources, DatabaseSession

router = APIRouter()


@router.post("/auth/social/start")
async def start_social_sign_in(
    request: SocialStartRequest,
    address: ClientAddress,
    session: DatabaseSession,
    resources: AppResources,
) -> SocialStart:
    await enforce_rate_limit(session, resources.settings, "sign_ins_per_ip", address)
    return SocialStart(authorization_url=await start_sign_in(session, resources.settings, request))


@router.get(CALLBACK_PATH, include_in_schema=False)
async def handle_query_callback(
    callback: Annotated[ProviderCallback, Query()],
    session: DatabaseSession,
    resources: AppResources,
) -> RedirectResponse:
    return RedirectResponse(await finish_sign_in(session, resources.settings, callback), 303)


@router.post(CALLBACK_PATH, include_in_schema=False)
async def handle_form_callback(
    callback: Annotated[ProviderCallback, Form()], session: DatabaseSession, resources: AppResources
) -> RedirectResponse:
    return await handle_query_callback(callback, session, resources)


@router.post("/auth/social")
async def exchange_social_code(
    request: SocialExchangeRequest, session: DatabaseSession, resources: AppResources
) -> SessionGrant:
    user = await exchange_app_code(session, request)
    return await create_session(session, resources.settings, user)
