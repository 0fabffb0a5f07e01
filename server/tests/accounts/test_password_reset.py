import re

import pytest
from sqlalchemy import func, select, update

from inkloom.accounts.models import PasswordReset
from inkloom.accounts.password_reset import MAX_ATTEMPT_COUNT
from inkloom.accounts.tasks import requeue_reset_codes

EMAIL = "ana@example.com"
NEW_PASSWORD = "a new password"


@pytest.fixture(autouse=True)
async def old_token(guest_client):
    body = {"email": "Ana@Example.com ", "password": "old password", "displayName": "Ana"}
    return (await guest_client.post("/auth/signup", json=body)).json()["token"]


@pytest.fixture
def request_code(guest_client, run_queued_tasks, read_sent_mail):
    async def receive_code():
        await guest_client.post("/auth/reset", json={"email": EMAIL})
        await run_queued_tasks()
        return re.search(r"\d{8}", read_sent_mail()[-1]["body"])[0]

    return receive_code


def post_confirmation(client, code):
    body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset/confirm", json=body)


async def test_mailed_code_sets_the_new_password(guest_client, request_code):
    await post_confirmation(guest_client, await request_code())

    body = {"email": EMAIL, "password": NEW_PASSWORD}
    assert (await guest_client.post("/auth/signin", json=body)).status_code == 200


async def test_code_is_accepted_with_spaces(guest_client, request_code):
    code = await request_code()

    assert (await post_confirmation(guest_client, f" {code[:4]} {code[4:]}")).status_code == 200


async def test_reset_revokes_existing_sessions(
    guest_client, create_client, old_token, request_code
):
    await post_confirmation(guest_client, await request_code())

    old_client = await create_client(old_token)
    assert (await old_client.get("/users/me")).status_code == 401


async def test_code_works_once(guest_client, request_code):
    code = await request_code()
    await post_confirmation(guest_client, code)

    assert (await post_confirmation(guest_client, code)).status_code == 422


async def test_new_code_replaces_the_earlier_one(guest_client, request_code):
    earlier_code = await request_code()
    await request_code()

    assert (await post_confirmation(guest_client, earlier_code)).status_code == 422


async def test_expired_code_is_refused(guest_client, resources, request_code):
    code = await request_code()
    async with resources.begin_transaction() as session:
        await session.execute(update(PasswordReset).values(expires_at=func.now()))

    assert (await post_confirmation(guest_client, code)).status_code == 422


async def test_code_is_refused_after_too_many_attempts(guest_client, request_code):
    code = await request_code()
    for _ in range(MAX_ATTEMPT_COUNT):
        await post_confirmation(guest_client, "1")

    assert (await post_confirmation(guest_client, code)).status_code == 422


async def test_code_is_stored_hashed(resources, request_code):
    code = await request_code()

    async with resources.begin_transaction() as session:
        assert code not in await session.scalar(select(PasswordReset.code_hash))


async def test_unknown_address_gets_the_same_response(guest_client):
    known = await guest_client.post("/auth/reset", json={"email": EMAIL})
    unknown = await guest_client.post("/auth/reset", json={"email": "nobody@example.com"})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_code_is_sent_after_the_broker_loses_its_task(
    guest_client, resources, run_queued_tasks, read_sent_mail
):
    await guest_client.post("/auth/reset", json={"email": EMAIL})
    resources.celery_app.control.purge()

    await requeue_reset_codes(resources)
    await run_queued_tasks()

    assert [mail["to"] for mail in read_sent_mail()] == [EMAIL]
