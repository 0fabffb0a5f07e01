import pytest

from inkloom.accounts.models import User
from inkloom.accounts.schemas import AccountUpdate
from inkloom.accounts.service import update_user
from inkloom.errors import UnauthorizedError


async def test_deletion_revokes_the_session(owner_client):
    await owner_client.delete("/users/me")

    assert (await owner_client.get("/users/me")).status_code == 401


async def test_deletion_removes_the_profile(owner_client, guest_client):
    await owner_client.delete("/users/me")

    assert (await guest_client.get(f"/users/{owner_client.user_id}")).status_code == 404


async def test_deletion_removes_the_designs(owner_client, guest_client, public_design):
    await owner_client.delete("/users/me")

    assert (await guest_client.get(f"/designs/{public_design['id']}")).status_code == 404


async def test_deletion_frees_the_email_address(guest_client, create_client):
    body = {"email": "ana@example.com", "password": "long enough", "displayName": "Ana"}
    token = (await guest_client.post("/auth/signup", json=body)).json()["token"]

    await (await create_client(token)).delete("/users/me")

    assert (await guest_client.post("/auth/signup", json=body)).status_code == 201


async def test_deletion_erases_the_upload_files(
    owner_client, upload_design, resources, run_queued_tasks
):
    upload_id = upload_design["front"]["layers"][0]["imageId"]

    await owner_client.delete("/users/me")
    await run_queued_tasks()

    assert await resources.storage.list_keys(f"uploads/{upload_id}") == []


async def test_deletion_keeps_the_upload_of_a_remix(
    owner_client, other_client, upload_design, run_queued_tasks
):
    remix = (await other_client.post(f"/designs/{upload_design['id']}/remix")).json()

    await owner_client.delete("/users/me")
    await run_queued_tasks()

    assert (await other_client.get(remix["front"]["layers"][0]["imageUrl"])).status_code == 200


async def test_profile_edit_authenticated_before_the_deletion_is_refused(resources, owner_client):
    async with resources.begin_transaction() as session:
        user = await session.get_one(User, owner_client.user_id)
        await owner_client.delete("/users/me")

        with pytest.raises(UnauthorizedError):
            await update_user(session, resources, user, AccountUpdate(display_name="Maya T"))
