"""Social sign-in: the app starts it, the provider calls back, and the app exchanges a code."""

import logging
from datetime import UTC, datetime, timedelta
from hashlib import sha256
from secrets import token_urlsafe
from typing import Any
from uuid import UUID, uuid4

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.accounts import openid
from inkloom.accounts.models import AppleAuthorization, Identity, SocialSignIn, User
from inkloom.accounts.schemas import (
    MAX_NAME_LENGTH,
    MIN_NAME_LENGTH,
    ProviderCallback,
    SocialExchangeRequest,
    SocialStartRequest,
)
from inkloom.database import acquire_advisory_lock
from inkloom.errors import InvalidInputError, ServiceUnavailableError, UnauthorizedError
from inkloom.schemas import MAX_RAW_TEXT_LENGTH, normalize_line
from inkloom.settings import Settings

logger = logging.getLogger(__name__)

BROWSER_TIMEOUT = timedelta(minutes=15)
APP_CODE_LIFETIME = timedelta(minutes=2)


def hash_app_code(app_code: str) -> str:
    return sha256(app_code.encode()).hexdigest()


async def start_sign_in(
    session: AsyncSession, settings: Settings, request: SocialStartRequest
) -> str:
    """Return the provider's authorization URL."""
    if (
        request.provider not in openid.list_providers(settings)
        or request.redirect_url not in settings.sign_in_redirect_urls
    ):
        raise InvalidInputError("provider_not_configured", "That way to sign in isn't available.")
    sign_in = SocialSignIn(
        state=token_urlsafe(),
        provider=request.provider,
        nonce=token_urlsafe(),
        code_verifier=token_urlsafe(),
        app_redirect_url=request.redirect_url,
        app_code_challenge=request.code_challenge,
        expires_at=datetime.now(UTC) + BROWSER_TIMEOUT,
    )
    session.add(sign_in)
    try:
        return await openid.create_authorization_url(settings, sign_in)
    except openid.PROVIDER_ERRORS as error:
        logger.warning("Discovery failed for provider %s: %r", request.provider, error)
        message = f"We can't reach {request.provider.title()}. Try again, or use your email."
        raise ServiceUnavailableError("provider_unreachable", message) from error


async def get_or_create_user_id(
    session: AsyncSession, issuer: str, claims: dict[str, Any], name: str
) -> UUID:
    await acquire_advisory_lock(session, f"identity:{issuer}:{claims['sub']}")
    if identity := await session.get(Identity, (issuer, claims["sub"])):
        return identity.user_id
    display_name = str(normalize_line(name[:MAX_RAW_TEXT_LENGTH]))[:MAX_NAME_LENGTH].strip()
    user = User(
        id=uuid4(),
        email=None if claims.get("email_verified") in (False, "false") else claims.get("email"),
        display_name=display_name if len(display_name) >= MIN_NAME_LENGTH else "New designer",
    )
    session.add(user)
    await session.flush()
    session.add(Identity(issuer=issuer, subject=claims["sub"], user_id=user.id))
    return user.id


async def finish_sign_in(
    session: AsyncSession, settings: Settings, callback: ProviderCallback
) -> str:
    """Return the URL that reopens the app, with a one-time `code` or an `error` in its query."""
    sign_in = await session.scalar(
        select(SocialSignIn)
        .filter_by(state=callback.state, user_id=None)
        .where(SocialSignIn.expires_at > func.now())
        .with_for_update()
    )
    if sign_in is None:
        return f"{settings.sign_in_redirect_urls[0]}?error=failed"
    if callback.code is None:
        return f"{sign_in.app_redirect_url}?error=cancelled"
    try:
        claims, refresh_token = await openid.exchange_provider_code(
            settings, sign_in, callback.code
        )
    except openid.PROVIDER_ERRORS as error:
        logger.warning("Code exchange failed for provider %s: %r", sign_in.provider, error)
        return f"{sign_in.app_redirect_url}?error=failed"
    issuer = openid.get_issuer(settings, sign_in.provider)
    name = callback.user.full_name if callback.user else claims.get("name", "")
    app_code = token_urlsafe()
    sign_in.user_id = await get_or_create_user_id(session, issuer, claims, name)
    if sign_in.provider == "apple" and refresh_token:
        await session.merge(
            AppleAuthorization(user_id=sign_in.user_id, refresh_token=refresh_token)
        )
    sign_in.app_code_hash = hash_app_code(app_code)
    sign_in.expires_at = datetime.now(UTC) + APP_CODE_LIFETIME
    return f"{sign_in.app_redirect_url}?code={app_code}"


async def exchange_app_code(session: AsyncSession, request: SocialExchangeRequest) -> User:
    user_id = await session.scalar(
        delete(SocialSignIn)
        .filter_by(
            app_code_hash=hash_app_code(request.code),
            app_code_challenge=create_s256_code_challenge(request.code_verifier),
        )
        .where(SocialSignIn.expires_at > func.now())
        .returning(SocialSignIn.user_id)
    )
    if user_id is None:
        raise UnauthorizedError("sign_in_expired", "That sign-in has expired. Start it again.")
    return await session.get_one(User, user_id)
