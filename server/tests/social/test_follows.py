from uuid import uuid4

from tests.social.support import (
    follow_users,
    get_json,
    list_all_items,
    list_user_names,
    suspend_user,
)


async def test_repeated_follow_counts_once(owner_client, other_client):
    await follow_users(other_client, owner_client)

    response = await other_client.post(f"/users/{owner_client.user_id}/follow")

    assert response.json() == {"following": True, "followerCount": 1}
    assert (await get_json(other_client, "/users/me"))["followingCount"] == 1


async def test_repeated_unfollow_counts_once(owner_client, other_client):
    await follow_users(other_client, owner_client)

    responses = [
        await other_client.delete(f"/users/{owner_client.user_id}/follow") for _ in range(2)
    ]

    assert [response.json()["followerCount"] for response in responses] == [0, 0]
    assert (await get_json(other_client, "/users/me"))["followingCount"] == 0


async def test_follow_self_is_rejected(owner_client):
    response = await owner_client.post(f"/users/{owner_client.user_id}/follow")

    assert response.status_code == 403
    assert response.json()["code"] == "self_follow"


async def test_follow_unknown_user_is_not_found(owner_client):
    assert (await owner_client.post(f"/users/{uuid4()}/follow")).status_code == 404


async def test_followers_are_paged_newest_first(create_user_client, owner_client, guest_client):
    for name in ("Ana", "Ben", "Cai"):
        await follow_users(await create_user_client(name), owner_client)

    names = await list_user_names(guest_client, f"/users/{owner_client.user_id}/followers", limit=2)

    assert names == ["Cai", "Ben", "Ana"]


async def test_followees_are_paged_newest_first(create_user_client, owner_client, guest_client):
    for name in ("Ana", "Ben", "Cai"):
        await follow_users(owner_client, await create_user_client(name))

    names = await list_user_names(guest_client, f"/users/{owner_client.user_id}/following", limit=2)

    assert names == ["Cai", "Ben", "Ana"]


async def test_list_marks_users_whom_the_viewer_follows(
    create_user_client, owner_client, other_client
):
    followed_client = await create_user_client()
    await follow_users(owner_client, followed_client, await create_user_client())
    await follow_users(other_client, followed_client)

    users = await list_all_items(other_client, f"/users/{owner_client.user_id}/following")

    assert [user["following"] for user in users] == [False, True]


async def test_list_omits_suspended_users(resources, owner_client, other_client):
    await follow_users(other_client, owner_client)
    await suspend_user(resources, other_client)

    assert await list_user_names(owner_client, f"/users/{owner_client.user_id}/followers") == []
