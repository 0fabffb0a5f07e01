import pytest

from tests.social.support import (
    follow_users,
    get_json,
    insert_designs,
    list_feed_titles,
    list_user_names,
)


async def block_user(client, blocked_client):
    assert (await client.post(f"/users/{blocked_client.user_id}/block")).status_code == 204


@pytest.fixture
async def blocked_client(resources, owner_client, other_client):
    """A user whom `owner_client` has blocked. Each of them has one design."""
    await insert_designs(resources, owner_client, "By blocker")
    await insert_designs(resources, other_client, "By blocked")
    await block_user(owner_client, other_client)
    return other_client


async def test_block_removes_follows_in_both_directions(owner_client, other_client):
    await follow_users(owner_client, other_client)
    await follow_users(other_client, owner_client)

    await block_user(owner_client, other_client)

    for client in (owner_client, other_client):
        account = await get_json(client, "/users/me")
        assert (account["followerCount"], account["followingCount"]) == (0, 0)


async def test_block_hides_designs_in_both_feeds(owner_client, blocked_client):
    assert await list_feed_titles(owner_client) == ["By blocker"]
    assert await list_feed_titles(blocked_client) == ["By blocked"]


async def test_block_prevents_follows_in_both_directions(owner_client, blocked_client):
    assert (await blocked_client.post(f"/users/{owner_client.user_id}/follow")).status_code == 404
    assert (await owner_client.post(f"/users/{blocked_client.user_id}/follow")).status_code == 404


async def test_blocked_user_cannot_like(resources, owner_client, blocked_client):
    [design_id] = await insert_designs(resources, owner_client, "Design")

    assert (await blocked_client.post(f"/designs/{design_id}/like")).status_code == 404


async def test_blocked_user_does_not_find_the_blocker(owner_client, blocked_client):
    assert (await blocked_client.get(f"/users/{owner_client.user_id}")).status_code == 404


async def test_blocker_sees_the_profile_as_blocked(owner_client, blocked_client):
    profile = await get_json(owner_client, f"/users/{blocked_client.user_id}")

    assert (profile["blocked"], profile["publicDesignCount"]) == (True, 0)


async def test_block_hides_a_user_in_follower_lists(
    create_user_client, owner_client, blocked_client
):
    designer = await create_user_client()
    await follow_users(blocked_client, designer)

    assert await list_user_names(owner_client, f"/users/{designer.user_id}/followers") == []


async def test_repeated_block_is_listed_once(owner_client, blocked_client):
    await block_user(owner_client, blocked_client)

    assert await list_user_names(owner_client, "/users/me/blocks") == ["Theo Marsh"]


async def test_blocked_list_does_not_reveal_blockers(blocked_client):
    assert await list_user_names(blocked_client, "/users/me/blocks") == []


async def test_unblock_shows_designs_again(owner_client, blocked_client):
    await owner_client.delete(f"/users/{blocked_client.user_id}/block")

    assert await list_feed_titles(owner_client) == ["By blocked", "By blocker"]


async def test_unblock_keeps_the_other_users_block(owner_client, blocked_client):
    await block_user(blocked_client, owner_client)

    await blocked_client.delete(f"/users/{owner_client.user_id}/block")

    assert await list_feed_titles(blocked_client) == ["By blocked"]


async def test_block_self_is_rejected(owner_client):
    response = await owner_client.post(f"/users/{owner_client.user_id}/block")

    assert (response.status_code, response.json()["code"]) == (403, "self_block")
