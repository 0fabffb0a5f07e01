import json
from http.server import BaseHTTPRequestHandler
from urllib.parse import parse_qsl

import pytest
from sqlalchemy import select

from inkloom.accounts.models import AppleAuthorization
from inkloom.accounts.tasks import revoke_apple_authorizations
from tests.fixtures.http_server import run_http_server
from tests.fixtures.social_sign_in import PROVIDER_MARKS, sign_in_with_provider

pytestmark = PROVIDER_MARKS


class RevocationHandler(BaseHTTPRequestHandler):
    """Apple's discovery and revocation endpoints. The local provider lacks the second."""

    def do_GET(self):
        self.send_response(200)
        self.end_headers()
        metadata = {"revocation_endpoint": f"http://{self.headers['Host']}/auth/revoke"}
        self.wfile.write(json.dumps(metadata).encode())

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.forms.append(dict(parse_qsl(body.decode())))
        self.send_response(self.server.status_code)
        self.end_headers()


async def list_stored_tokens(resources):
    async with resources.begin_transaction() as session:
        return list(await session.scalars(select(AppleAuthorization.refresh_token)))


@pytest.fixture
async def apple_client(guest_client, create_client):
    return await create_client((await sign_in_with_provider(guest_client, "apple"))["token"])


@pytest.fixture
def apple_server(apple_client, settings, monkeypatch):
    with run_http_server(RevocationHandler) as server:
        server.forms, server.status_code = [], 200
        monkeypatch.setattr(settings, "apple_issuer", f"http://127.0.0.1:{server.server_port}")
        yield server


async def test_deleting_an_account_revokes_its_token(
    resources, apple_client, apple_server, run_queued_tasks
):
    [expected_token] = await list_stored_tokens(resources)

    await apple_client.delete("/users/me")
    await run_queued_tasks()

    [form] = apple_server.forms
    assert form["token"] == expected_token
    assert set(form) == {"client_id", "client_secret", "token", "token_type_hint"}


async def test_failed_revocation_is_retried_until_it_succeeds(
    resources, apple_client, apple_server
):
    await apple_client.delete("/users/me")

    for status_code in (503, 200, 200):
        apple_server.status_code = status_code
        await revoke_apple_authorizations(resources)

    assert len(apple_server.forms) == 2


async def test_token_of_an_active_account_is_not_revoked(resources, apple_server):
    await revoke_apple_authorizations(resources)

    assert apple_server.forms == []


async def test_google_token_is_not_stored(resources, guest_client):
    await sign_in_with_provider(guest_client, "google")

    assert await list_stored_tokens(resources) == []
