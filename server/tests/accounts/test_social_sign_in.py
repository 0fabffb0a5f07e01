import asyncio
import json
from secrets import token_urlsafe

from httpx2 import URL
from sqlalchemy import update

from inkloom.accounts.models import SocialSignIn
from inkloom.accounts.social_sign_in import get_or_create_user_id
from tests.fixtures.social_sign_in import (
    CALLBACK_PATH,
    PROVIDER_MARKS,
    authorize_at_provider,
    get_deep_link,
    post_exchange,
    post_start,
    sign_in_with_provider,
)

pytestmark = PROVIDER_MARKS


async def sign_in_with_google(client):
    return (await sign_in_with_provider(client, "google"))["user"]


async def test_first_sign_in_takes_the_name_from_the_provider(guest_client):
    assert (await sign_in_with_google(guest_client))["displayName"] == "Sam Okafor"


async def test_second_sign_in_opens_the_same_account(guest_client):
    first_user = await sign_in_with_google(guest_client)

    assert (await sign_in_with_google(guest_client))["id"] == first_user["id"]


async def test_matching_email_does_not_join_an_existing_account(guest_client):
    body = {"email": "sam@example.com", "password": "long enough", "displayName": "Sam"}
    existing_user = (await guest_client.post("/auth/signup", json=body)).json()["user"]

    assert (await sign_in_with_google(guest_client))["id"] != existing_user["id"]


async def test_apple_form_post_supplies_the_name(guest_client):
    form = await authorize_at_provider(guest_client, "apple", {"sub": "apple-subject"})
    form["user"] = json.dumps({"name": {"firstName": "Inès", "lastName": "Duval"}})

    callback = await guest_client.post(CALLBACK_PATH, data=form)
    response = await post_exchange(guest_client, URL(callback.headers["location"]))

    assert response.json()["user"]["displayName"] == "Inès Duval"


async def test_authorization_url_has_state_nonce_and_pkce(guest_client):
    url = URL((await post_start(guest_client)).json()["authorizationUrl"])

    assert {"state", "nonce", "code_challenge"} <= set(url.params)


async def test_deep_link_carries_only_a_code(guest_client):
    deep_link = await get_deep_link(guest_client, await authorize_at_provider(guest_client))

    assert list(deep_link.params) == ["code"]


async def test_code_works_once(guest_client):
    deep_link = await get_deep_link(guest_client, await authorize_at_provider(guest_client))
    await post_exchange(guest_client, deep_link)

    assert (await post_exchange(guest_client, deep_link)).status_code == 401


async def test_code_needs_the_verifier_of_the_app_that_started(guest_client):
    deep_link = await get_deep_link(guest_client, await authorize_at_provider(guest_client))

    assert (await post_exchange(guest_client, deep_link, token_urlsafe())).status_code == 401


async def test_unknown_state_fails(guest_client):
    parameters = await authorize_at_provider(guest_client) | {"state": token_urlsafe()}

    assert (await get_deep_link(guest_client, parameters)).params["error"] == "failed"


async def test_id_token_with_another_nonce_fails(guest_client, resources):
    parameters = await authorize_at_provider(guest_client)
    async with resources.begin_transaction() as session:
        await session.execute(update(SocialSignIn).values(nonce="another"))

    assert (await get_deep_link(guest_client, parameters)).params["error"] == "failed"


async def test_refusal_at_the_provider_is_a_cancellation(guest_client):
    url = URL((await post_start(guest_client)).json()["authorizationUrl"])
    parameters = {"state": url.params["state"], "error": "access_denied"}

    assert (await get_deep_link(guest_client, parameters)).params["error"] == "cancelled"


async def test_unlisted_redirect_url_is_refused(guest_client):
    assert (await post_start(guest_client, redirectUrl="other://app")).status_code == 422


async def test_only_configured_providers_are_listed(guest_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_client_id", None)

    assert (await guest_client.get("/app-config")).json()["signInProviders"] == ["google"]


async def test_concurrent_first_sign_ins_create_one_account(resources):
    async def get_user_id():
        async with resources.begin_transaction() as session:
            return await get_or_create_user_id(session, "issuer", {"sub": "sam"}, "Sam")

    user_ids = await asyncio.gather(*(get_user_id() for _ in range(5)))

    assert len(set(user_ids)) == 1
