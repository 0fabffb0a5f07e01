from uuid import uuid4

import pytest
from sqlalchemy import select

from inkloom.moderation.models import Report
from tests.social.support import insert_designs


async def list_reports(resources):
    async with resources.begin_transaction() as session:
        return list(await session.scalars(select(Report)))


@pytest.fixture
def user_report(owner_client):
    return {"targetType": "user", "targetId": owner_client.user_id, "reason": "spam"}


async def report_design(client, design_id):
    body = {"targetType": "design", "targetId": design_id, "reason": "copyright"}
    return await client.post("/reports", json=body)


async def test_design_report_names_the_owner(resources, owner_client, other_client):
    [design_id] = await insert_designs(resources, owner_client, "Design")

    response = await report_design(other_client, design_id)

    [report] = await list_reports(resources)
    assert response.status_code == 201
    assert str(report.reported_user_id) == owner_client.user_id


async def test_repeated_report_updates_the_open_one(resources, other_client, user_report):
    await other_client.post("/reports", json=user_report | {"details": "See the bio"})
    await other_client.post("/reports", json=user_report | {"reason": "hate"})

    [report] = await list_reports(resources)
    assert (report.reason, report.details) == ("hate", "See the bio")


async def test_user_can_be_reported_after_blocking(owner_client, other_client, user_report):
    await other_client.post(f"/users/{owner_client.user_id}/block")

    assert (await other_client.post("/reports", json=user_report)).status_code == 201


async def test_private_design_cannot_be_reported(resources, owner_client, other_client):
    [design_id] = await insert_designs(resources, owner_client, "Design", visibility="private")

    assert (await report_design(other_client, design_id)).status_code == 404


async def test_unknown_user_cannot_be_reported(other_client, user_report):
    response = await other_client.post("/reports", json=user_report | {"targetId": str(uuid4())})

    assert response.status_code == 404


async def test_report_self_is_rejected(owner_client, user_report):
    response = await owner_client.post("/reports", json=user_report)

    assert (response.status_code, response.json()["code"]) == (403, "self_report")


@pytest.mark.parametrize(("field", "value"), [("reason", "boring"), ("details", "x" * 501)])
async def test_invalid_field_is_named(other_client, user_report, field, value):
    response = await other_client.post("/reports", json=user_report | {field: value})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_reports_are_rate_limited(resources, other_client, user_report, monkeypatch):
    monkeypatch.setattr(resources.settings.rate_limits, "reports_per_user", 1)
    await other_client.post("/reports", json=user_report)

    assert (await other_client.post("/reports", json=user_report)).status_code == 429
