"""Writes rows directly, so that tests of lists and counters render no previews."""

from datetime import UTC, datetime

from sqlalchemy import select, text

from inkloom.catalogue.models import StyleColor
from inkloom.designs.models import Design
from inkloom.moderation import operations

WRONG_COUNTERS_QUERY = text("""
    SELECT id FROM users
    WHERE follower_count <> (SELECT count(*) FROM follows WHERE followee_id = users.id)
       OR following_count <> (SELECT count(*) FROM follows WHERE follower_id = users.id)
    UNION ALL
    SELECT id FROM designs
    WHERE like_count <> (SELECT count(*) FROM likes WHERE design_id = designs.id)
""")


async def insert_designs(resources, owner_client, *titles, **overrides):
    """Insert public designs, each newer than the previous one, and return their ids."""
    async with resources.begin_transaction() as session:
        color = await session.scalar(select(StyleColor).limit(1))
        values = {
            "owner_id": owner_client.user_id,
            "style_id": color.style_id,
            "color_id": color.id,
            "visibility": "public",
            "allow_remix": False,
            "sides": {},
            "cover_side": "front",
            "preview_version": "1",
        }
        designs = [
            Design(**values | {"title": title, "published_at": datetime.now(UTC)} | overrides)
            for title in titles
        ]
        session.add_all(designs)
    return [str(design.id) for design in designs]


async def list_wrong_counters(resources):
    async with resources.begin_transaction() as session:
        return list(await session.scalars(WRONG_COUNTERS_QUERY))


async def suspend_user(resources, client):
    async with resources.begin_transaction() as session:
        await operations.suspend_user(session, client.user_id)


async def get_json(client, url, **parameters):
    response = await client.get(url, params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


async def list_all_items(client, url, **parameters):
    page = await get_json(client, url, **parameters)
    if page["nextCursor"] is None:
        return page["items"]
    next_parameters = parameters | {"cursor": page["nextCursor"]}
    return page["items"] + await list_all_items(client, url, **next_parameters)


async def list_feed_titles(client, **parameters):
    return [design["title"] for design in await list_all_items(client, "/feed", **parameters)]


async def list_user_names(client, url, **parameters):
    return [user["displayName"] for user in await list_all_items(client, url, **parameters)]


async def follow_users(client, *followee_clients):
    for followee_client in followee_clients:
        (await client.post(f"/users/{followee_client.user_id}/follow")).raise_for_status()
