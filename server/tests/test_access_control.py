"""What a guest, another user and the owner get from every route."""

import re
from uuid import uuid4

import pytest

ADDRESS = {
    "name": "Ana",
    "line1": "1 High Street",
    "city": "Sleaford",
    "postcode": "NG34 8TU",
    "countryCode": "GB",
}
CARD = {"number": "4242424242424242", "expiryMonth": 12, "expiryYear": 2040, "cvc": "123"}
STATES = ("public", "private", "deleted")

# For each state of the design: the status for (a guest, another user, the owner).
VIEWING = ((200, 200, 200), (404, 404, 200), (404, 404, 404))
PUBLIC_ONLY = ((200, 200, 200), (404, 404, 404), (404, 404, 404))
ORDERING = ((401, 200, 200), (401, 404, 200), (401, 404, 404))
EDITING = ((401, 403, 200), (401, 404, 200), (401, 404, 404))
DESIGN_ROUTES = {
    "GET /designs/{design_id}": VIEWING,
    "PUT /designs/{design_id}": EDITING,
    "PATCH /designs/{design_id}": EDITING,
    "DELETE /designs/{design_id}": ((401, 403, 204), (401, 404, 204), (401, 404, 404)),
    "POST /designs/{design_id}/remix": ((401, 201, 201), (401, 404, 403), (401, 404, 404)),
    "POST /designs/{design_id}/like": ((401, 200, 403), (401, 404, 403), (401, 404, 404)),
    "DELETE /designs/{design_id}/like": ORDERING,
    "GET /designs/{design_id}/checkout": ORDERING,
    "POST /orders/quote": ORDERING,
    "POST /orders": ((401, 201, 201), (401, 404, 201), (401, 404, 404)),
    "POST /reports": ((401, 201, 403), (401, 404, 403), (401, 404, 404)),
    "GET /d/{design_id}": PUBLIC_ONLY,
    "GET /d/{design_id}/preview.jpg": PUBLIC_ONLY,
    # The media URLs that were given out while the design was public.
    "GET {previewFrontUrl}": PUBLIC_ONLY,
    "GET {previewBackUrl}": PUBLIC_ONLY,
    "GET {thumbUrl}": PUBLIC_ONLY,
}
GUEST_ROUTES = {
    "GET /app-config",
    "GET /catalogue",
    "GET /countries/{country_code}/address-rules",
    "GET /designs",
    "GET /designs/{design_id}",
    "GET /feed",
    "GET /health",
    "GET /users/{user_id}",
    "GET /users/{user_id}/followers",
    "GET /users/{user_id}/following",
}


@pytest.fixture
def clients(guest_client, other_client, owner_client):
    return guest_client, other_client, owner_client


@pytest.fixture
async def design(state, owner_client, upload_design):
    if state == "private":
        await owner_client.patch(f"/designs/{upload_design['id']}", json={"visibility": state})
    if state == "deleted":
        await owner_client.delete(f"/designs/{upload_design['id']}")
    return upload_design


@pytest.fixture
def api_routes(app):
    paths = app.openapi()["paths"]
    return {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}


def create_body(design):
    """Return a body that is valid for every route; each ignores the fields of the others."""
    return design | {
        "designId": design["id"],
        "expectedDesignUpdatedAt": design["updatedAt"],
        "size": "M",
        "quantity": 1,
        "countryCode": "GB",
        "shippingAddress": ADDRESS,
        "card": CARD,
        "expectedTotal": 1,
        "targetType": "design",
        "targetId": design["id"],
        "reason": "spam",
    }


async def get_status(client, route, body=None):
    return (await client.request(*route.split(), json=body)).status_code


@pytest.mark.parametrize("state", STATES)
@pytest.mark.parametrize("route", DESIGN_ROUTES)
async def test_design_route_status(clients, design, route, state):
    request = route.format(design_id=design["id"], **design)

    statuses = [await get_status(client, request, create_body(design)) for client in clients]

    assert tuple(statuses) == DESIGN_ROUTES[route][STATES.index(state)]


@pytest.mark.parametrize(
    ("path", "state", "expected_counts"),
    [
        ("/feed", "public", [1, 1, 1]),
        ("/feed", "private", [0, 0, 0]),
        ("/feed", "deleted", [0, 0, 0]),
        ("/designs?ownerId={ownerId}", "public", [1, 1, 1]),
        ("/designs?ownerId={ownerId}", "private", [0, 0, 1]),
        ("/designs?ownerId={ownerId}", "deleted", [0, 0, 0]),
        ("/designs?ownerId={ownerId}&visibility=private", "private", [0, 0, 1]),
        ("/designs?visibility=private", "private", [0, 0, 1]),
    ],
)
async def test_list_holds_only_visible_designs(clients, design, path, expected_counts):
    pages = [(await client.get(path.format(**design))).json() for client in clients]

    assert [len(page["items"]) for page in pages] == expected_counts


async def test_only_the_owner_receives_the_upload(clients, upload_design):
    upload_id = upload_design["front"]["layers"][0]["imageId"]

    responses = [await client.get(f"/designs/{upload_design['id']}") for client in clients]

    assert [upload_id in response.text for response in responses] == [False, False, True]


async def test_every_order_route_is_404_for_another_user(
    api_routes, other_client, owner_client, public_design
):
    body = create_body(public_design)
    order_id = (await other_client.post("/orders", json=body)).json()["id"]
    routes = [route.format(order_id=order_id) for route in api_routes if "{order_id}" in route]

    assert {await get_status(owner_client, route, body) for route in routes} == {404}


async def test_every_other_route_needs_a_session(api_routes, guest_client):
    open_routes = {
        route
        for route in api_routes
        if await get_status(guest_client, re.sub(r"{\w+}", str(uuid4()), route)) != 401
    }

    assert {route for route in open_routes if " /auth/" not in route} == GUEST_ROUTES


def test_table_covers_every_design_route(api_routes):
    assert {route for route in api_routes if "{design_id}" in route} <= set(DESIGN_ROUTES)
