import asyncio
import json
from secrets import token_urlsafe

import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from httpx2 import URL, AsyncClient
from sqlalchemy import update

from dev.openid_server import DEMO_IDENTITY, run_openid_server
from inkloom.accounts.models import SocialSignIn
from inkloom.accounts.social_sign_in import get_or_create_user_id

# The local provider uses deprecated Authlib interfaces.
pytestmark = pytest.mark.filterwarnings("ignore::DeprecationWarning")

CALLBACK_PATH = "/auth/social/callback"
CODE_VERIFIER = token_urlsafe()


@pytest.fixture(scope="module", autouse=True)
def openid_server(dev_options):
    with run_openid_server(dev_options.openid_port):
        yield


def post_start(client, **overrides):
    body = {
        "provider": "google",
        "codeChallenge": create_s256_code_challenge(CODE_VERIFIER),
        "redirectUrl": "inkloom://sign-in",
    }
    return client.post("/auth/social/start", json=body | overrides)


async def authorize_at_provider(client, provider="google", form=None):
    """Return the parameters that the provider sends to the callback."""
    authorization_url = (await post_start(client, provider=provider)).json()["authorizationUrl"]
    async with AsyncClient() as browser:
        response = await browser.post(authorization_url, data=form or {"sub": DEMO_IDENTITY.sub})
    return dict(URL(response.headers["location"]).params)


async def get_deep_link(client, callback_parameters):
    return URL((await client.get(CALLBACK_PATH, params=callback_parameters)).headers["location"])


def post_exchange(client, deep_link, code_verifier=CODE_VERIFIER):
    body = {"code": deep_link.params["code"], "codeVerifier": code_verifier}
    return client.post("/auth/social", json=body)


async def sign_in_with_google(client):
    deep_link = await get_deep_link(client, await authorize_at_provider(client))
    return (await post_exchange(client, deep_link)).json()["user"]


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
