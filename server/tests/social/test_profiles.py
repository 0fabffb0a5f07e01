import pytest

from tests.social.support import follow_users, get_json, insert_designs, suspend_user


@pytest.fixture
async def profile_url(resources, owner_client):
    await insert_designs(resources, owner_client, "Public 1", "Public 2")
    await insert_designs(resources, owner_client, "Private", visibility="private")
    await insert_designs(resources, owner_client, "Deleted", deleted=True)
    return f"/users/{owner_client.user_id}"


async def test_own_profile_counts_public_and_private_designs(owner_client, profile_url):
    profile = await get_json(owner_client, profile_url)

    assert (profile["publicDesignCount"], profile["privateDesignCount"]) == (2, 1)


async def test_private_design_count_is_hidden_from_others(other_client, profile_url):
    profile = await get_json(other_client, profile_url)

    assert (profile["publicDesignCount"], profile["privateDesignCount"]) == (2, None)


async def test_profile_omits_the_email_address(owner_client, guest_client, profile_url):
    assert owner_client.email not in str(await get_json(guest_client, profile_url))


async def test_follow_state_belongs_to_the_viewer(
    owner_client, other_client, guest_client, profile_url
):
    await follow_users(other_client, owner_client)

    assert (await get_json(other_client, profile_url))["following"] is True
    assert (await get_json(guest_client, profile_url))["following"] is False


@pytest.mark.parametrize("suffix", ["", "/followers", "/following"])
async def test_suspended_user_is_not_found(resources, owner_client, other_client, suffix):
    await suspend_user(resources, owner_client)

    assert (await other_client.get(f"/users/{owner_client.user_id}{suffix}")).status_code == 404
