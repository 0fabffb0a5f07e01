from datetime import UTC, datetime

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.accounts.models import Identity, PasswordReset, SocialSignIn, User, UserSession
from inkloom.accounts.tasks import revoke_apple_authorizations
from inkloom.designs.models import Design
from inkloom.designs.service import delete_designs
from inkloom.media.models import Upload
from inkloom.media.service import set_upload_references
from inkloom.media.tasks import delete_unreferenced_uploads
from inkloom.social.service import delete_user_relations
from inkloom.task_queue import enqueue_task


async def delete_user(session: AsyncSession, user: User) -> None:
    """Remove the account's content. Orders, and the uploads of orders and remixes, remain."""
    await delete_user_relations(session, user.id)
    user.deleted_at = datetime.now(UTC)
    user.email = user.password_hash = user.avatar_id = None
    user.display_name, user.bio = "Deleted account", ""
    for model in (UserSession, PasswordReset, Identity, SocialSignIn):
        await session.execute(delete(model).filter_by(user_id=user.id))
    enqueue_task(session, revoke_apple_authorizations)
    await delete_designs(session, Design.owner_id == user.id)
    await session.execute(update(Design).filter_by(owner_id=user.id).values(title=""))
    await set_upload_references(session, user.id, [])
    await delete_unreferenced_uploads(session, Upload.owner_id == user.id)
