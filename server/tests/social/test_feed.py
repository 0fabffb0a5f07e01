from datetime import UTC, datetime, timedelta
from random import Random

import pytest
from sqlalchemy import event

from tests.social.support import (
    follow_users,
    get_json,
    insert_designs,
    list_all_items,
    list_feed_titles,
    suspend_user,
)

PUBLICATION_TIME = datetime(2026, 1, 1, tzinfo=UTC)


async def test_empty_feed_has_no_cursor(guest_client):
    assert await get_json(guest_client, "/feed") == {"items": [], "nextCursor": None}


async def test_guest_gets_newest_designs_first(resources, owner_client, guest_client):
    await insert_designs(resources, owner_client, "First", "Second", "Third")

    assert await list_feed_titles(guest_client, limit=2) == ["Third", "Second", "First"]


@pytest.mark.parametrize("limit", [1, 2, 3, 20])
async def test_followed_designs_precede_newer_ones(resources, owner_client, other_client, limit):
    await insert_designs(resources, owner_client, "Followed 1", "Followed 2")
    await insert_designs(resources, other_client, "Own 1", "Own 2")
    await follow_users(other_client, owner_client)

    titles = await list_feed_titles(other_client, limit=limit)

    assert titles == ["Followed 2", "Followed 1", "Own 2", "Own 1"]


@pytest.mark.parametrize(("followee_count", "limit"), [(1, 3), (5, 2), (10, 1), (10, 4), (12, 50)])
async def test_pages_equal_a_full_sort(resources, create_user_client, followee_count, limit):
    random = Random(followee_count)
    viewer, *designers = [await create_user_client() for _ in range(13)]
    followees = designers[:followee_count]
    await follow_users(viewer, *followees)
    sort_keys = []
    for designer in random.choices(designers, k=40):
        time = PUBLICATION_TIME + timedelta(seconds=random.randrange(15))
        [design_id] = await insert_designs(resources, designer, "Design", published_at=time)
        sort_keys.append((designer in followees, time, design_id))

    designs = await list_all_items(viewer, "/feed", limit=limit)

    assert [design["id"] for design in designs] == [key[2] for key in sorted(sort_keys)[::-1]]


async def test_publish_and_unfollow_between_pages_lose_no_design(
    resources, owner_client, other_client
):
    titles = [f"Design {index}" for index in range(45)]
    await insert_designs(resources, owner_client, *titles, published_at=PUBLICATION_TIME)
    await follow_users(other_client, owner_client)

    first_page = await get_json(other_client, "/feed")
    await insert_designs(resources, owner_client, "New")
    second_page = await get_json(other_client, "/feed", cursor=first_page["nextCursor"])
    await other_client.delete(f"/users/{owner_client.user_id}/follow")
    later_titles = await list_feed_titles(other_client, cursor=second_page["nextCursor"])

    earlier_titles = {design["title"] for design in first_page["items"] + second_page["items"]}
    assert len(earlier_titles) == 40
    assert earlier_titles | set(later_titles) == {*titles, "New"}


@pytest.mark.parametrize("overrides", [{"visibility": "private"}, {"deleted": True}])
async def test_hidden_design_is_in_no_feed(
    resources, owner_client, other_client, guest_client, overrides
):
    await insert_designs(resources, owner_client, "Hidden", **overrides)
    await follow_users(other_client, owner_client)

    for client in (owner_client, other_client, guest_client):
        assert await list_feed_titles(client) == []


async def test_suspended_followees_do_not_displace_active_ones(
    resources, create_user_client, owner_client, other_client
):
    await insert_designs(resources, owner_client, "Active")
    await follow_users(other_client, owner_client)
    for _ in range(3):
        designer = await create_user_client()
        await insert_designs(resources, designer, "Suspended")
        await follow_users(other_client, designer)
        await suspend_user(resources, designer)

    assert await list_feed_titles(other_client, limit=1) == ["Active"]


async def test_feed_marks_the_viewers_likes(resources, owner_client, other_client):
    liked_id, _ = await insert_designs(resources, owner_client, "Liked", "Not liked")
    await other_client.post(f"/designs/{liked_id}/like")

    designs = await list_all_items(other_client, "/feed")

    assert [(design["liked"], design["likeCount"]) for design in designs] == [(False, 0), (True, 1)]


async def test_feed_item_equals_the_item_in_the_owners_list(
    resources, owner_client, guest_client, upload_image
):
    await owner_client.patch(
        "/users/me", json={"avatarId": (await upload_image(owner_client))["id"]}
    )
    await insert_designs(resources, owner_client, "Design")

    [design] = await list_all_items(guest_client, "/feed")

    assert design["owner"]["avatarUrl"] is not None
    assert [design] == await list_all_items(guest_client, "/designs", ownerId=owner_client.user_id)


async def test_design_printed_only_on_the_back_shows_its_back(
    owner_client, guest_client, create_design, design_input
):
    await create_design(owner_client, front={"layers": []}, back=design_input["front"])

    [design] = await list_all_items(guest_client, "/feed")

    assert design["thumbUrl"].endswith("/back-thumb.webp")


@pytest.mark.parametrize("limit", [1, 15, 100])
async def test_page_takes_one_statement_after_authentication(
    resources, owner_client, other_client, limit
):
    await insert_designs(resources, owner_client, *["Followed"] * 10)
    await insert_designs(resources, other_client, *["Own"] * 10)
    await follow_users(other_client, owner_client)
    executions = []

    def record_execution(*arguments):
        executions.append(arguments)

    event.listen(resources.engine.sync_engine, "before_cursor_execute", record_execution)
    await get_json(other_client, "/feed", limit=limit)
    event.remove(resources.engine.sync_engine, "before_cursor_execute", record_execution)

    assert len(executions) == 2


@pytest.mark.parametrize("parameters", [{"cursor": "not a cursor"}, {"limit": 0}, {"limit": 101}])
async def test_invalid_paging_parameter_is_rejected(guest_client, parameters):
    assert (await guest_client.get("/feed", params=parameters)).status_code == 422
