from datetime import timedelta

from sqlalchemy import ColumnElement, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.media.models import FileDeletion, Upload, UploadReference
from inkloom.resources import Resources
from inkloom.task_queue import enqueue_task, register_task

UNREFERENCED_UPLOAD_LIFETIME = timedelta(days=1)
UNCOMMITTED_FILE_LIFETIME = timedelta(hours=1)
DELETION_BATCH_SIZE = 200


@register_task(interval=timedelta(minutes=10))
async def delete_scheduled_files(resources: Resources) -> None:
    due_deletions = select(FileDeletion).where(FileDeletion.due_at <= func.now())
    batch = due_deletions.limit(DELETION_BATCH_SIZE).with_for_update(skip_locked=True)
    while True:
        async with resources.begin_transaction() as session:
            deletions = (await session.scalars(batch)).all()
            for deletion in deletions:
                await resources.storage.delete_prefix(deletion.prefix)
                await session.delete(deletion)
        if len(deletions) < DELETION_BATCH_SIZE:
            return


async def schedule_file_deletion(session: AsyncSession, prefixes: list[str]) -> None:
    """Delete the files under `prefixes` if and after `session` commits."""
    if prefixes:
        rows = [{"prefix": prefix} for prefix in prefixes]
        await session.execute(insert(FileDeletion).on_conflict_do_nothing(), rows)
        enqueue_task(session, delete_scheduled_files)


async def delete_files_unless_committed(session: AsyncSession, prefix: str) -> None:
    """Commit, and begin a transaction that keeps the files under `prefix` only if it commits."""
    due_at = func.now() + UNCOMMITTED_FILE_LIFETIME
    await session.execute(insert(FileDeletion).values(prefix=prefix, due_at=due_at))
    await session.commit()
    await session.execute(delete(FileDeletion).filter_by(prefix=prefix))


async def delete_unreferenced_uploads(session: AsyncSession, scope: ColumnElement[bool]) -> None:
    is_referenced = exists().where(UploadReference.upload_id == Upload.id)
    uploads = await session.scalars(delete(Upload).where(scope, ~is_referenced).returning(Upload))
    await schedule_file_deletion(session, [upload.storage_prefix for upload in uploads])


@register_task(interval=timedelta(hours=1))
async def delete_expired_uploads(resources: Resources) -> None:
    async with resources.begin_transaction() as session:
        await delete_unreferenced_uploads(
            session, Upload.created_at < func.now() - UNREFERENCED_UPLOAD_LIFETIME
        )
