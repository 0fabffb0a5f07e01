async def test_account_data_is_not_stored_by_http_caches(owner_client):
    response = await owner_client.get("/orders")

    assert response.headers["Cache-Control"] == "no-store"


async def test_route_keeps_its_own_cache_policy(guest_client):
    response = await guest_client.get("/catalogue")

    assert response.headers["Cache-Control"] == "no-cache"
