from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.accounts.models import User
from inkloom.accounts.passwords import hash_password, verify_password
from inkloom.accounts.schemas import AccountUpdate, SignInRequest, SignUpRequest
from inkloom.errors import ConflictError, InvalidInputError, UnauthorizedError
from inkloom.media.images import create_avatar
from inkloom.media.models import Upload
from inkloom.media.service import set_upload_references
from inkloom.resources import Resources
from inkloom.social.locks import lock_relations_shared


def is_password_account(email: str) -> ColumnElement[bool]:
    return (User.email == email) & User.password_hash.is_not(None)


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


async def authenticate_password(session: AsyncSession, request: SignInRequest) -> User:
    is_account = is_password_account(request.email)
    password_hash = await session.scalar(select(User.password_hash).where(is_account))
    # Hashing is slow, so the connection goes back to the pool first.
    await session.commit()
    # The lock makes a concurrent password reset wait for the new session and revoke it.
    unchanged_user = (
        select(User)
        .where(is_account, User.password_hash == password_hash)
        .with_for_update(read=True)
    )
    is_valid = await verify_password(request.password, password_hash)
    user = await session.scalar(unchanged_user) if is_valid else None
    if user is None:
        raise UnauthorizedError("invalid_credentials", "That email or password isn't right.")
    return user


async def set_avatar(
    session: AsyncSession, resources: Resources, user: User, upload_id: UUID | None
) -> None:
    if upload_id:
        upload = await session.get(Upload, upload_id)
        if upload is None or upload.owner_id != user.id:
            raise InvalidInputError("unknown_image", "That picture isn't available. Add it again.")
        editor_copy = await resources.storage.read_file(upload.editor_key)
        avatar = await resources.process_pool.run_function(create_avatar, editor_copy)
        await resources.storage.write_file(upload.avatar_key, avatar)
    user.avatar_id = upload_id
    await set_upload_references(session, user.id, [upload_id] if upload_id else [])


async def update_user(
    session: AsyncSession, resources: Resources, user: User, update: AccountUpdate
) -> None:
    # Otherwise an edit could restore the name of an account that is deleted concurrently.
    await lock_relations_shared(session, user.id)
    if "avatar_id" in update.model_fields_set:
        await set_avatar(session, resources, user, update.avatar_id)
    if update.display_name is not None:
        user.display_name = update.display_name
    if update.bio is not None:
        user.bio = update.bio
