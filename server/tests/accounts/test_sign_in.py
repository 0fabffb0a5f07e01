import asyncio
import time
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlalchemy import func, select, update

from inkloom.accounts.models import User
from inkloom.accounts.sessions import load_signing_key

CREDENTIALS = {"email": "ana@example.com", "password": "correct horse"}


def post_sign_up(client, **overrides):
    return client.post("/auth/signup", json=CREDENTIALS | {"displayName": "Ana"} | overrides)


def post_sign_in(client, **overrides):
    return client.post("/auth/signin", json=CREDENTIALS | overrides)


async def test_sign_up_returns_a_working_token(guest_client, create_client):
    client = await create_client((await post_sign_up(guest_client)).json()["token"])

    assert (await client.get("/users/me")).json()["displayName"] == "Ana"


async def test_sign_in_ignores_email_case_and_spaces(guest_client):
    created = await post_sign_up(guest_client, email="Ana@Example.com ")

    response = await post_sign_in(guest_client)

    assert response.json()["user"]["id"] == created.json()["user"]["id"]


async def test_sign_up_rejects_a_taken_email_in_another_case(guest_client):
    await post_sign_up(guest_client, email="Ana@Example.com ")

    response = await post_sign_up(guest_client)

    assert response.status_code == 409
    assert "email" in response.json()["fieldErrors"]


async def test_concurrent_sign_ups_create_one_account(guest_client):
    responses = await asyncio.gather(post_sign_up(guest_client), post_sign_up(guest_client))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [("email", "ana"), ("password", "short"), ("displayName", " A "), ("displayName", "A" * 41)],
)
async def test_sign_up_names_the_invalid_field(guest_client, field, value):
    response = await post_sign_up(guest_client, **{field: value})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_wrong_password_and_unknown_email_get_the_same_response(guest_client):
    await post_sign_up(guest_client)

    wrong_password = await post_sign_in(guest_client, password="wrong horse")
    unknown_email = await post_sign_in(guest_client, email="nobody@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


async def test_password_is_compared_beyond_72_bytes(guest_client):
    await post_sign_up(guest_client, password="x" * 80 + "a")

    assert (await post_sign_in(guest_client, password="x" * 80 + "b")).status_code == 401


async def test_password_matches_in_another_unicode_form(guest_client):
    await post_sign_up(guest_client, password="caf\u00e9 au lait")

    assert (await post_sign_in(guest_client, password="cafe\u0301 au lait")).status_code == 200


async def test_password_is_stored_as_a_bcrypt_hash(guest_client, resources):
    await post_sign_up(guest_client)

    async with resources.begin_transaction() as session:
        assert (await session.scalar(select(User.password_hash))).startswith("$bcrypt-sha256$")


async def test_suspended_user_cannot_sign_in(guest_client, resources):
    await post_sign_up(guest_client)
    async with resources.begin_transaction() as session:
        await session.execute(update(User).values(suspended_at=func.now()))

    assert (await post_sign_in(guest_client)).json()["code"] == "account_suspended"


async def test_sign_out_revokes_the_token(owner_client):
    await owner_client.post("/auth/signout")

    assert (await owner_client.get("/users/me")).json()["code"] == "session_expired"


async def test_sign_out_keeps_the_session_of_another_phone(guest_client, create_client):
    first_phone = await create_client((await post_sign_up(guest_client)).json()["token"])
    second_phone = await create_client((await post_sign_in(guest_client)).json()["token"])

    await first_phone.post("/auth/signout")

    assert (await second_phone.get("/users/me")).status_code == 200


async def test_token_that_was_accepted_is_refused_after_it_expires(
    owner_client, settings, monkeypatch
):
    await owner_client.get("/users/me")
    expiry_timestamp = time.time() + settings.session_lifetime.total_seconds()

    monkeypatch.setattr(time, "time", lambda: expiry_timestamp)

    assert (await owner_client.get("/users/me")).status_code == 401


async def test_expired_token_is_refused(owner_client, create_client, settings):
    key = load_signing_key(settings.secret_key)
    claims = jwt.decode(owner_client.token, key, ["HS256"])
    claims["exp"] = datetime.now(UTC) - timedelta(seconds=1)
    client = await create_client(jwt.encode(claims, key))

    assert (await client.get("/users/me")).status_code == 401
