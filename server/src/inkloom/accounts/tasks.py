import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select

from inkloom.accounts.models import (
    AppleAuthorization,
    PasswordReset,
    RateLimitWindow,
    SocialSignIn,
    User,
    UserSession,
)
from inkloom.accounts.openid import PROVIDER_ERRORS, revoke_apple_token
from inkloom.accounts.password_reset import (
    CODE_LIFETIME_MINUTES,
    generate_reset_code,
    hash_reset_code,
)
from inkloom.accounts.rate_limits import IS_WINDOW_OVER
from inkloom.mail import send_mail
from inkloom.resources import Resources
from inkloom.task_queue import enqueue_task, register_task

logger = logging.getLogger(__name__)

IS_RESET_UNSENT = PasswordReset.code_hash.is_(None) & (PasswordReset.expires_at > func.now())

RESET_MAIL_BODY = """\
Enter this code in the Inkloom app to choose a new password:

{code}

It works once, within {minutes} minutes.

If you didn't ask for it, ignore this email. Your password hasn't changed.
"""


@register_task()
async def send_reset_code(resources: Resources, user_id: str) -> None:
    async with resources.begin_transaction() as session:
        reset = await session.scalar(
            select(PasswordReset)
            .where(PasswordReset.user_id == UUID(user_id), IS_RESET_UNSENT)
            .with_for_update()
        )
        email = await session.scalar(select(User.email).filter_by(id=UUID(user_id)))
        if reset and email:
            code = generate_reset_code()
            reset.code_hash = hash_reset_code(resources.settings, reset.user_id, code)
            body = RESET_MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
            await send_mail(resources.settings, email, "Your Inkloom code", body)


@register_task(interval=timedelta(minutes=1))
async def requeue_reset_codes(resources: Resources) -> None:
    async with resources.begin_transaction() as session:
        for user_id in await session.scalars(select(PasswordReset.user_id).where(IS_RESET_UNSENT)):
            enqueue_task(session, send_reset_code, str(user_id))


@register_task(interval=timedelta(hours=1))
async def revoke_apple_authorizations(resources: Resources) -> None:
    """Revoke the tokens of deleted accounts. A failed one stays for the next run."""
    query = select(AppleAuthorization).join(User).where(User.deleted_at.is_not(None))
    async with resources.begin_transaction() as session:
        for authorization in await session.scalars(
            query.with_for_update(of=AppleAuthorization, skip_locked=True)
        ):
            try:
                await revoke_apple_token(resources.settings, authorization.refresh_token)
            except PROVIDER_ERRORS as error:
                logger.warning("Revocation failed for user %s: %r", authorization.user_id, error)
            else:
                await session.delete(authorization)


@register_task(interval=timedelta(hours=1))
async def delete_expired_account_rows(resources: Resources) -> None:
    async with resources.begin_transaction() as session:
        for model in (UserSession, PasswordReset, SocialSignIn):
            await session.execute(delete(model).where(model.expires_at < func.now()))
        await session.execute(delete(RateLimitWindow).where(IS_WINDOW_OVER))
