import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.accounts.models import PasswordReset, User, UserSession
from inkloom.accounts.passwords import hash_password
from inkloom.accounts.schemas import ResetConfirmation
from inkloom.accounts.service import is_password_account
from inkloom.errors import InvalidInputError
from inkloom.settings import Settings

CODE_DIGIT_COUNT = 8
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5


def generate_reset_code() -> str:
    return f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"


def hash_reset_code(settings: Settings, user_id: UUID, code: str) -> str:
    """The hash is keyed, because a plain hash of a short code is easy to reverse."""
    digits = "".join(str(int(character)) for character in code if character.isdecimal())
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"reset:{user_id}:{digits}".encode(), "sha256").hexdigest()


async def start_reset(session: AsyncSession, email: str) -> UUID | None:
    """Replace any earlier reset of the account, and return its id if it exists."""
    user_id = await session.scalar(select(User.id).where(is_password_account(email)))
    if user_id:
        expires_at = func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
        values = {"code_hash": None, "attempt_count": 0, "expires_at": expires_at}
        await session.execute(
            insert(PasswordReset)
            .values(user_id=user_id, **values)
            .on_conflict_do_update(index_elements=["user_id"], set_=values)
        )
    return user_id


async def confirm_reset(
    session: AsyncSession, settings: Settings, request: ResetConfirmation
) -> User:
    """Set the new password and revoke every session."""
    user_id = select(User.id).where(is_password_account(request.email)).scalar_subquery()
    reset = await session.scalar(
        update(PasswordReset)
        .where(
            PasswordReset.user_id == user_id,
            PasswordReset.attempt_count < MAX_ATTEMPT_COUNT,
            PasswordReset.expires_at > func.now(),
        )
        .values(attempt_count=PasswordReset.attempt_count + 1)
        .returning(PasswordReset)
    )
    if reset is None or not hmac.compare_digest(
        reset.code_hash or "", hash_reset_code(settings, reset.user_id, request.code)
    ):
        # The error rolls the transaction back, and the attempt must still count.
        await session.commit()
        message = "That code is wrong or has expired. Check it or ask for a new one."
        raise InvalidInputError("invalid_reset_code", message, {"code": message})
    await session.delete(reset)
    user = await session.get_one(User, reset.user_id)
    user.password_hash = await hash_password(request.password)
    await session.execute(delete(UserSession).filter_by(user_id=user.id))
    return user
