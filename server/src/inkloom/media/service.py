from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.media.images import ingest_image
from inkloom.media.models import Upload, UploadReference
from inkloom.media.signing import sign_url
from inkloom.media.tasks import delete_files_unless_committed
from inkloom.resources import Resources
from inkloom.settings import Settings


async def create_upload(
    session: AsyncSession, resources: Resources, owner_id: UUID, content: bytes
) -> Upload:
    image = await resources.process_pool.run_function(ingest_image, content)
    upload = Upload(id=uuid4(), owner_id=owner_id, width=image.width, height=image.height)
    await delete_files_unless_committed(session, upload.storage_prefix)
    await resources.storage.write_file(upload.original_key, image.original)
    await resources.storage.write_file(upload.editor_key, image.editor_copy)
    session.add(upload)
    return upload


def get_upload_url(settings: Settings, upload_id: UUID | str) -> str:
    return sign_url(settings, f"/media/{upload_id}.webp")


async def set_upload_references(
    session: AsyncSession, referrer_id: UUID, upload_ids: Iterable[UUID]
) -> None:
    """Replace the set of uploads that the design, order or user `referrer_id` needs."""
    await session.execute(delete(UploadReference).filter_by(referrer_id=referrer_id))
    rows = [{"referrer_id": referrer_id, "upload_id": upload_id} for upload_id in set(upload_ids)]
    if rows:
        await session.execute(insert(UploadReference), rows)
