from dataclasses import replace

import pytest

from inkloom.dependencies import get_resources

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINT = ":".join(["AB"] * 32)


@pytest.fixture
def update_settings(app, resources, monkeypatch):
    def apply_values(**values):
        override = replace(resources, settings=resources.settings.model_copy(update=values))
        monkeypatch.setitem(app.dependency_overrides, get_resources, lambda: override)

    return apply_values


@pytest.fixture(autouse=True)
def published_apps(update_settings):
    update_settings(apple_team_id="ABCDE12345", android_certificate_fingerprints=(FINGERPRINT,))


async def test_ios_app_opens_design_links_only(guest_client):
    response = await guest_client.get(APPLE_PATH)

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.com.inkloom.app"], "components": [{"/": "/d/*"}]}
    ]


async def test_ios_app_may_use_saved_passwords(guest_client):
    response = await guest_client.get(APPLE_PATH)

    assert response.json()["webcredentials"] == {"apps": ["ABCDE12345.com.inkloom.app"]}


async def test_android_app_is_identified_by_package_and_certificate(guest_client):
    response = await guest_client.get(ANDROID_PATH)

    assert response.json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "com.inkloom.app",
                "sha256_cert_fingerprints": [FINGERPRINT],
            },
        }
    ]


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_file_is_served_as_json_without_a_redirect(guest_client, path):
    response = await guest_client.get(path)

    assert response.status_code == 200
    assert response.headers["content-type"] == "application/json"


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_file_is_not_found_without_its_setting(guest_client, update_settings, path):
    update_settings(apple_team_id=None, android_certificate_fingerprints=())

    response = await guest_client.get(path)

    assert response.status_code == 404
