from datetime import timedelta

import pytest
from sqlalchemy import update

from inkloom.accounts.models import RateLimitWindow
from inkloom.accounts.rate_limits import enforce_rate_limit
from inkloom.errors import TooManyRequestsError
from inkloom.resources import open_resources

BODY = {"email": "ana@example.com", "password": "long enough", "displayName": "Ana"}


@pytest.fixture
def set_limit(settings, monkeypatch):
    return lambda name, count: monkeypatch.setattr(settings.rate_limits, name, count)


@pytest.mark.parametrize(
    ("limit_name", "path"),
    [
        ("sign_ins_per_email", "/auth/signin"),
        ("sign_ins_per_ip", "/auth/signin"),
        ("sign_ups_per_ip", "/auth/signup"),
        ("resets_per_email", "/auth/reset"),
        ("resets_per_ip", "/auth/reset"),
        ("saves_per_user", "/designs"),
    ],
)
async def test_request_over_the_limit_is_refused(
    owner_client, design_input, set_limit, limit_name, path
):
    set_limit(limit_name, 1)

    responses = [await owner_client.post(path, json=BODY | design_input) for _ in range(2)]

    assert [response.status_code == 429 for response in responses] == [False, True]


async def test_upload_over_the_limit_is_refused(owner_client, upload_image, set_limit):
    set_limit("uploads_per_user", 1)
    await upload_image(owner_client)

    assert (await owner_client.post("/media", files={"file": b""})).status_code == 429


async def test_limit_is_counted_for_each_user(owner_client, other_client, upload_image, set_limit):
    set_limit("uploads_per_user", 1)
    await upload_image(owner_client)

    assert (await upload_image(other_client))["width"] == 120


async def test_count_is_shared_with_another_api_instance(guest_client, settings, set_limit):
    set_limit("resets_per_email", 1)
    await guest_client.post("/auth/reset", json=BODY)

    async with open_resources(settings) as resources, resources.begin_transaction() as session:
        with pytest.raises(TooManyRequestsError):
            await enforce_rate_limit(session, settings, "resets_per_email", BODY["email"])


async def test_count_restarts_after_an_hour(guest_client, resources, set_limit):
    set_limit("resets_per_email", 1)
    await guest_client.post("/auth/reset", json=BODY)
    async with resources.begin_transaction() as session:
        earlier = RateLimitWindow.starts_at - timedelta(hours=1)
        await session.execute(update(RateLimitWindow).values(starts_at=earlier))

    assert (await guest_client.post("/auth/reset", json=BODY)).status_code == 204
