"""Files that a request wrote before its transaction failed."""

from uuid import UUID

import pytest
from sqlalchemy import update

from inkloom.designs import service
from inkloom.designs.previews import get_preview_prefix
from inkloom.designs.schemas import DesignInput
from inkloom.media.models import FileDeletion
from inkloom.media.tasks import UNCOMMITTED_FILE_LIFETIME, delete_scheduled_files


@pytest.fixture
async def uncommitted_prefix(resources, owner_client, design_input):
    request = DesignInput.model_validate(design_input)
    async with resources.begin_transaction() as session:
        owner_id = UUID(owner_client.user_id)
        design = await service.create_design(session, resources, owner_id, request, None)
        prefix = get_preview_prefix(design.preview_version)
        await session.rollback()
    return prefix


async def run_cleanup_after_lifetime(resources):
    async with resources.begin_transaction() as session:
        due_at = FileDeletion.due_at - UNCOMMITTED_FILE_LIFETIME
        await session.execute(update(FileDeletion).values(due_at=due_at))
    await delete_scheduled_files(resources)


async def test_files_of_a_failed_save_are_deleted(resources, uncommitted_prefix):
    await run_cleanup_after_lifetime(resources)

    assert await resources.storage.list_keys(uncommitted_prefix) == []


async def test_recent_uncommitted_files_are_kept(resources, uncommitted_prefix):
    await delete_scheduled_files(resources)

    assert len(await resources.storage.list_keys(uncommitted_prefix)) == 4


async def test_files_of_a_committed_save_are_kept(resources, owner_client, upload_design):
    await run_cleanup_after_lifetime(resources)

    for url in (upload_design["thumbUrl"], upload_design["front"]["layers"][0]["imageUrl"]):
        assert (await owner_client.get(url)).status_code == 200
