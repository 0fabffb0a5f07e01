"""Session tokens. A token is a JWT that names a `UserSession` row; deleting the row revokes it."""

import time
from datetime import UTC, datetime
from functools import cache, lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from inkloom.accounts.models import IS_USER_ACTIVE, User, UserSession
from inkloom.accounts.schemas import Account, SessionGrant
from inkloom.errors import ForbiddenError, UnauthorizedError
from inkloom.settings import Settings

JWT_ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 10_000
# Built once, because every signed-in request runs it.
SESSION_USER_QUERY = (
    select(User).join(UserSession).where(UserSession.id == bindparam("session_id"), IS_USER_ACTIVE)
)


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), JWT_ALGORITHM)


def create_session_error() -> UnauthorizedError:
    return UnauthorizedError("session_expired", "Your session has ended. Sign in again.")


async def create_session(session: AsyncSession, settings: Settings, user: User) -> SessionGrant:
    if user.suspended_at:
        raise ForbiddenError("account_suspended", "This account is suspended. Contact us for help.")
    session_id = uuid4()
    expires_at = datetime.now(UTC) + settings.session_lifetime
    session.add(UserSession(id=session_id, user_id=user.id, expires_at=expires_at))
    claims = {"sub": str(user.id), "jti": str(session_id), "exp": expires_at}
    token = jwt.encode(claims, load_signing_key(settings.secret_key), JWT_ALGORITHM)
    return SessionGrant(token=token, user=Account.model_validate(user))


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(secret_key: SecretStr, token: str) -> tuple[UUID, float]:
    """Return the session id and the expiry timestamp. A cached result may have expired since."""
    try:
        claims = jwt.decode(token, load_signing_key(secret_key), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise create_session_error() from error
    return UUID(claims["jti"]), claims["exp"]


def decode_session_id(settings: Settings, token: str) -> UUID:
    session_id, expiry_timestamp = verify_token(settings.secret_key, token)
    if expiry_timestamp <= time.time():
        raise create_session_error()
    return session_id


async def load_user_row(
    executor: AsyncSession | AsyncConnection, settings: Settings, token: str
) -> Row[User]:
    """From a session the row holds a `User`; from a connection, that user's columns."""
    session_id = decode_session_id(settings, token)
    row = (await executor.execute(SESSION_USER_QUERY, {"session_id": session_id})).first()
    if row is None:
        raise create_session_error()
    return row


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> User:
    [user] = await load_user_row(session, settings, token)
    return user
