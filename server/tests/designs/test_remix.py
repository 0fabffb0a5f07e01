import asyncio

RETRY_HEADERS = {"Idempotency-Key": "remix-1"}


async def create_remix(client, design, headers=None):
    return (await client.post(f"/designs/{design['id']}/remix", headers=headers)).json()


async def test_remix_is_a_private_copy_that_names_its_source(other_client, public_design):
    remix = await create_remix(other_client, public_design)

    assert (remix["ownerId"], remix["visibility"]) == (other_client.user_id, "private")
    assert (remix["remixOfId"], remix["front"]) == (public_design["id"], public_design["front"])


async def test_repeated_idempotency_key_makes_one_remix(other_client, public_design):
    first, second = await asyncio.gather(
        *(create_remix(other_client, public_design, RETRY_HEADERS) for _ in range(2))
    )

    assert first["id"] == second["id"]


async def test_idempotency_key_of_another_source_is_refused(
    other_client, public_design, upload_design
):
    await create_remix(other_client, public_design, RETRY_HEADERS)

    error = await create_remix(other_client, upload_design, RETRY_HEADERS)

    assert error["code"] == "idempotency_key_reused"


async def test_remix_needs_the_permission_of_the_designer(
    owner_client, other_client, create_design
):
    design = await create_design(owner_client, allowRemix=False)

    assert (await create_remix(other_client, design))["code"] == "remix_not_allowed"


async def test_remix_saves_with_its_upload_after_the_source_is_deleted(
    owner_client, other_client, upload_design, run_queued_tasks
):
    remix = await create_remix(other_client, upload_design)
    await owner_client.delete(f"/designs/{upload_design['id']}")
    await run_queued_tasks()

    assert (await other_client.put(f"/designs/{remix['id']}", json=remix)).status_code == 200


async def test_remix_keeps_its_preview_after_the_source_is_deleted(
    owner_client, other_client, public_design, run_queued_tasks
):
    remix = await create_remix(other_client, public_design)
    await owner_client.delete(f"/designs/{public_design['id']}")
    await run_queued_tasks()

    assert (await other_client.get(remix["previewFrontUrl"])).status_code == 200


async def test_source_that_became_private_is_not_revealed(
    owner_client, other_client, public_design
):
    remix = await create_remix(other_client, public_design)

    await owner_client.patch(f"/designs/{public_design['id']}", json={"visibility": "private"})

    assert remix["remixSource"]["id"] == public_design["id"]
    assert (await other_client.get(f"/designs/{remix['id']}")).json()["remixSource"] is None


async def test_only_public_remixes_are_listed_with_their_source(other_client, public_design):
    public_remix = await create_remix(other_client, public_design)
    await other_client.patch(f"/designs/{public_remix['id']}", json={"visibility": "public"})
    await create_remix(other_client, public_design)

    response = await other_client.get("/designs", params={"remixOfId": public_design["id"]})

    assert [design["id"] for design in response.json()["items"]] == [public_remix["id"]]
