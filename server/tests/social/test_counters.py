import asyncio
from itertools import permutations
from random import Random
from uuid import UUID

import pytest
from sqlalchemy import func, select

from inkloom.errors import UnauthorizedError
from inkloom.moderation.models import Block
from inkloom.social.models import Follow, Like
from inkloom.social.service import set_like
from tests.social.support import follow_users, insert_designs, list_wrong_counters


async def count_rows(resources, model):
    async with resources.begin_transaction() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def send_concurrently(requests):
    """Send each (client, method, url) at once, and return the distinct status codes."""
    responses = await asyncio.gather(*(client.request(*request) for client, *request in requests))
    return {response.status_code for response in responses}


@pytest.fixture
async def designers(resources, create_user_client):
    """Clients that each have the `follow_url`, `block_url` and `like_url` that others call."""
    clients = [await create_user_client() for _ in range(4)]
    for client in clients:
        [design_id] = await insert_designs(resources, client, "Design")
        client.like_url = f"/designs/{design_id}/like"
        client.follow_url = f"/users/{client.user_id}/follow"
        client.block_url = f"/users/{client.user_id}/block"
    return clients


def list_mutual_requests(designers):
    return [
        (actor, "POST", url)
        for actor, target in permutations(designers, 2)
        for url in (target.follow_url, target.like_url)
    ]


@pytest.mark.parametrize(("url_name", "model"), [("follow_url", Follow), ("like_url", Like)])
async def test_ten_concurrent_requests_change_one_row(resources, designers, url_name, model):
    url = getattr(designers[1], url_name)

    for method, expected_row_count in (("POST", 1), ("DELETE", 0)):
        assert await send_concurrently([(designers[0], method, url)] * 10) == {200}
        assert await count_rows(resources, model) == expected_row_count
        assert await list_wrong_counters(resources) == []


async def test_concurrent_mutual_follows_and_likes_all_count(resources, designers):
    assert await send_concurrently(list_mutual_requests(designers)) == {200}

    assert [await count_rows(resources, model) for model in (Follow, Like)] == [12, 12]
    assert await list_wrong_counters(resources) == []


async def test_account_deletion_removes_relations_in_both_directions(resources, designers):
    deleted, friend, blocked, blocker = designers
    await send_concurrently(list_mutual_requests([deleted, friend]))
    await deleted.post(blocked.block_url)
    await blocker.post(deleted.block_url)
    await follow_users(blocker, friend)

    assert (await deleted.delete("/users/me")).status_code == 204

    assert [await count_rows(resources, model) for model in (Follow, Like, Block)] == [1, 0, 0]
    assert await list_wrong_counters(resources) == []


async def test_related_accounts_can_be_deleted_concurrently(resources, designers):
    await send_concurrently(list_mutual_requests(designers))

    assert await send_concurrently((client, "DELETE", "/users/me") for client in designers) == {204}
    assert await list_wrong_counters(resources) == []


@pytest.mark.parametrize("seed", range(3))
async def test_no_relation_outlives_a_concurrent_account_deletion(resources, designers, seed):
    requests = list_mutual_requests(designers)
    requests += [(client, "DELETE", "/users/me") for client in designers[1:]]
    Random(seed).shuffle(requests)

    assert await send_concurrently(requests) <= {200, 204, 401, 404}

    assert [await count_rows(resources, model) for model in (Follow, Like)] == [0, 0]
    assert await list_wrong_counters(resources) == []


async def test_no_follow_outlives_a_concurrent_block(resources, designers):
    requests = [
        request
        for actor, target in permutations(designers, 2)
        for request in ((actor, "POST", target.follow_url), (target, "POST", actor.block_url))
    ]

    assert await send_concurrently(requests) <= {200, 204, 404}

    assert await count_rows(resources, Follow) == 0
    assert await list_wrong_counters(resources) == []


async def test_request_authenticated_before_account_deletion_is_refused(
    resources, owner_client, other_client
):
    [design_id] = await insert_designs(resources, owner_client, "Design")
    await other_client.delete("/users/me")

    with pytest.raises(UnauthorizedError):
        async with resources.begin_transaction() as session:
            await set_like(session, UUID(other_client.user_id), UUID(design_id), liked=True)
