async def test_update_changes_only_the_given_fields(owner_client):
    account = (await owner_client.patch("/users/me", json={"bio": "Sea swimmer"})).json()

    assert (account["displayName"], account["bio"]) == ("Maya Torres", "Sea swimmer")


async def test_pasted_text_is_stored_like_typed_text(owner_client):
    body = {"displayName": " Ine\u0300s\u00a0 Duval\n", "bio": "One\r\nTwo\x00 "}

    account = (await owner_client.patch("/users/me", json=body)).json()

    assert (account["displayName"], account["bio"]) == ("In\u00e8s Duval", "One\nTwo")


async def test_bio_over_160_characters_is_refused(owner_client):
    response = await owner_client.patch("/users/me", json={"bio": "x" * 161})

    assert list(response.json()["fieldErrors"]) == ["bio"]


async def test_avatar_is_visible_to_guests(owner_client, guest_client, upload_image):
    upload = await upload_image(owner_client)

    account = (await owner_client.patch("/users/me", json={"avatarId": upload["id"]})).json()

    assert (await guest_client.get(account["avatarUrl"])).status_code == 200


async def test_removed_avatar_is_no_longer_served(owner_client, upload_image):
    upload = await upload_image(owner_client)
    account = (await owner_client.patch("/users/me", json={"avatarId": upload["id"]})).json()

    await owner_client.patch("/users/me", json={"avatarId": None})

    assert (await owner_client.get(account["avatarUrl"])).status_code == 404


async def test_upload_of_another_user_cannot_be_an_avatar(owner_client, other_client, upload_image):
    upload = await upload_image(other_client)

    response = await owner_client.patch("/users/me", json={"avatarId": upload["id"]})

    assert response.json()["code"] == "unknown_image"
