"""The files with which iOS and Android verify that the app may open this host's links."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from inkloom.dependencies import AppResources
from inkloom.errors import NotFoundError

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_app_site_association(resources: AppResources) -> JSONResponse:
    settings = resources.settings
    if not settings.apple_team_id:
        raise NotFoundError("app_not_associated", "No iOS app is linked to this site.")
    app_ids = [f"{settings.apple_team_id}.{settings.app_id}"]
    return JSONResponse(
        {
            "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/d/*"}]}]},
            # Lets Password AutoFill suggest and save the account's password.
            "webcredentials": {"apps": app_ids},
        }
    )


@router.get("/assetlinks.json")
async def get_asset_links(resources: AppResources) -> JSONResponse:
    settings = resources.settings
    if not settings.android_certificate_fingerprints:
        raise NotFoundError("app_not_associated", "No Android app is linked to this site.")
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.app_id,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    return JSONResponse([statement])
