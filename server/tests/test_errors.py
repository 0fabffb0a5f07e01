from httpx2 import ASGITransport, AsyncClient

from dev.processes import find_free_port
from inkloom.app import create_app
from inkloom.body_limit import MAX_DESIGN_BYTES, MAX_JSON_CONTAINER_COUNT

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_health_is_200_when_the_database_answers(guest_client):
    assert (await guest_client.get("/health")).status_code == 200


async def test_health_is_503_when_the_database_is_unreachable(settings):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/inkloom"
    app = create_app(settings.model_copy(update={"database_url": database_url}), None)

    async with (
        app.router.lifespan_context(app),
        AsyncClient(transport=ASGITransport(app)) as client,
    ):
        assert (await client.get("http://testserver/health")).status_code == 503


async def test_unknown_route_gets_an_error_body(guest_client):
    assert (await guest_client.get("/missing")).json()["code"] == "not_found"


async def test_validation_error_does_not_echo_the_input(guest_client):
    response = await guest_client.post("/auth/signup", json={"password": "hunter2"})

    assert "hunter2" not in response.text


async def test_malformed_cursor_is_refused(guest_client):
    assert (await guest_client.get("/designs?cursor=é")).json()["code"] == "invalid_cursor"


async def test_oversized_json_is_refused(owner_client):
    content = bytes(MAX_DESIGN_BYTES + 1)

    response = await owner_client.post("/designs", content=content, headers=JSON_HEADERS)

    assert response.json()["code"] == "content_too_large"


async def test_oversized_body_without_a_length_is_refused(owner_client):
    async def generate_chunks():
        for _ in range(3):
            yield bytes(MAX_DESIGN_BYTES // 2)

    response = await owner_client.post("/designs", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


async def test_body_of_very_many_arrays_is_refused(owner_client):
    response = await owner_client.post("/designs", json=[[]] * MAX_JSON_CONTAINER_COUNT)

    assert response.status_code == 413


async def test_very_long_text_is_refused_before_it_is_normalized(owner_client):
    response = await owner_client.patch("/users/me", json={"bio": "\u0301\u0323" * 10_000})

    assert response.json()["fieldErrors"] == {"bio": "That text is too long."}
