from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.accounts.models import User
from inkloom.accounts.passwords import hash_password
from inkloom.accounts.schemas import SignUpRequest
from inkloom.errors import ConflictError


async def create_user(session: AsyncSession, request: SignUpRequest) -> User:
    password_hash = await hash_password(request.password)
    user = await session.scalar(
        insert(User)
        .values(email=request.email, password_hash=password_hash, display_name=request.display_name)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        message = "There's already an account with this email. Sign in instead."
        raise ConflictError("email_taken", message, {"email": message})
    return user
