"""One-hour windows, counted in PostgreSQL so that they hold across API processes."""

from datetime import timedelta
from hashlib import sha256

from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.accounts.models import RateLimitWindow
from inkloom.errors import TooManyRequestsError
from inkloom.settings import Settings

IS_WINDOW_OVER = RateLimitWindow.starts_at < func.now() - timedelta(hours=1)


async def enforce_rate_limit(
    session: AsyncSession, settings: Settings, limit_name: str, subject: str
) -> None:
    """Count one request by `subject` against the `RateLimits` field `limit_name`.

    Call this before any write: it commits, so that a request that fails later still counts.
    """
    request_count = await session.scalar(
        insert(RateLimitWindow)
        .values(
            key=sha256(f"{limit_name}:{subject}".encode()).hexdigest(),
            starts_at=func.now(),
            request_count=1,
        )
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "starts_at": case((IS_WINDOW_OVER, func.now()), else_=RateLimitWindow.starts_at),
                "request_count": case((IS_WINDOW_OVER, 1), else_=RateLimitWindow.request_count + 1),
            },
        )
        .returning(RateLimitWindow.request_count)
    )
    await session.commit()
    if request_count > getattr(settings.rate_limits, limit_name):
        raise TooManyRequestsError("rate_limited", "Too many attempts. Try again in an hour.")
