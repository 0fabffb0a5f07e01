import pytest
from sqlalchemy.exc import NoResultFound

from dev.demo_content import import_content, import_demo_content
from dev.demo_definitions import DemoContent, DemoDesign, DemoUser, read_demo_content

PASSWORD = "demo-password"
ORIGINAL = DemoDesign(owner="ana", template_id="off-duty", liked_by=["ben"])
REMIX = DemoDesign(owner="ben", template_id="off-duty", title="On Leave", is_remix=True)


def create_content(*designs):
    users = {
        "ana": DemoUser(display_name="Ana", bio="Hello", avatar_photo="titan.webp"),
        "ben": DemoUser(display_name="Ben", follows=["ana"]),
    }
    return DemoContent(password=PASSWORD, users=users, designs=designs)


async def sign_in(client, key):
    credentials = {"email": f"{key}@example.com", "password": PASSWORD}
    return (await client.post("/auth/signin", json=credentials)).json()


async def list_feed(client):
    return (await client.get("/feed")).json()["items"]


async def test_repository_content_fills_the_feed_in_file_order(resources, guest_client):
    content = read_demo_content()
    expected_cards = [
        (content.users[design.owner].display_name, len(design.liked_by))
        for design in content.designs
        if design.visibility == "public"
    ]

    await import_demo_content(resources)

    feed = await list_feed(guest_client)
    assert [(card["owner"]["displayName"], card["likeCount"]) for card in feed] == expected_cards


async def test_demo_user_signs_in_to_a_complete_profile(resources, guest_client):
    await import_content(resources, create_content())

    user = (await sign_in(guest_client, "ana"))["user"]

    assert (user["bio"], user["followerCount"]) == ("Hello", 1)
    assert (await guest_client.get(user["avatarUrl"])).status_code == 200


async def test_repeated_import_does_not_restore_a_deleted_design(
    resources, guest_client, create_client
):
    await import_content(resources, create_content(ORIGINAL))
    [design] = await list_feed(guest_client)
    owner_client = await create_client((await sign_in(guest_client, "ana"))["token"])
    await owner_client.delete(f"/designs/{design['id']}")

    await import_content(resources, create_content(ORIGINAL))

    assert await list_feed(guest_client) == []


async def test_interrupted_import_resumes_without_duplicates(resources, guest_client):
    failing_design = DemoDesign(owner="ben", template_id="missing")
    with pytest.raises(NoResultFound):
        await import_content(resources, create_content(REMIX, failing_design, ORIGINAL))

    await import_content(resources, create_content(REMIX, ORIGINAL))

    cards = [(card["title"], card["likeCount"]) for card in await list_feed(guest_client)]
    assert cards == [("On Leave", 0), ("Off Duty", 1)]


async def test_remix_refers_to_the_design_with_its_template(resources, guest_client):
    await import_content(resources, create_content(REMIX, ORIGINAL))

    remix, original = await list_feed(guest_client)

    assert remix["remixOfId"] == original["id"]
