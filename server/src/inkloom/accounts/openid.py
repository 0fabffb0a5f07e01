"""The OpenID Connect client for Google and Apple.

It uses only those Authlib methods that need no session cookie, which Apple's callback omits.
"""

from datetime import UTC, datetime, timedelta
from typing import Any

import jwt
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.httpx_client import AsyncOAuth2Client
from authlib.integrations.starlette_client import OAuth, StarletteOAuth2App
from httpx2 import HTTPError
from joserfc.errors import JoseError

from inkloom.accounts.models import SocialSignIn
from inkloom.accounts.schemas import ProviderName
from inkloom.settings import Settings

CALLBACK_PATH = "/auth/social/callback"
PROVIDER_TIMEOUT_SECONDS = 10
APPLE_SECRET_LIFETIME = timedelta(minutes=5)
PROVIDER_ERRORS = (AuthlibBaseError, HTTPError, JoseError, ValueError)


def list_providers(settings: Settings) -> list[ProviderName]:
    credentials: dict[ProviderName, list[object]] = {
        "apple": [
            settings.apple_client_id,
            settings.apple_team_id,
            settings.apple_key_id,
            settings.apple_private_key,
        ],
        "google": [settings.google_client_id, settings.google_client_secret],
    }
    return [provider for provider, values in credentials.items() if all(values)]


def get_issuer(settings: Settings, provider: str) -> str:
    return settings.apple_issuer if provider == "apple" else settings.google_issuer


def get_client_options(settings: Settings, provider: str) -> dict[str, Any]:
    if provider == "google" and settings.google_client_secret:
        return {
            "client_id": settings.google_client_id,
            "client_secret": settings.google_client_secret.get_secret_value(),
            "authorize_params": {"scope": "openid email profile", "prompt": "select_account"},
        }
    if provider == "apple" and settings.apple_private_key:
        now = datetime.now(UTC)
        claims = {
            "iss": settings.apple_team_id,
            "sub": settings.apple_client_id,
            "aud": settings.apple_issuer,
            "iat": now,
            "exp": now + APPLE_SECRET_LIFETIME,
        }
        key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
        return {
            "client_id": settings.apple_client_id,
            "client_secret": jwt.encode(claims, key, "ES256", {"kid": settings.apple_key_id}),
            "authorize_params": {"scope": "openid email name", "response_mode": "form_post"},
        }
    raise ValueError(f"provider {provider!r} is not configured")


def create_client(settings: Settings, provider: str) -> StarletteOAuth2App:
    client: StarletteOAuth2App = OAuth().register(
        provider,
        server_metadata_url=f"{get_issuer(settings, provider)}/.well-known/openid-configuration",
        client_kwargs={
            "code_challenge_method": "S256",
            "token_endpoint_auth_method": "client_secret_post",
            "timeout": PROVIDER_TIMEOUT_SECONDS,
        },
        **get_client_options(settings, provider),
    )
    return client


async def create_authorization_url(settings: Settings, sign_in: SocialSignIn) -> str:
    authorization = await create_client(settings, sign_in.provider).create_authorization_url(
        settings.public_url + CALLBACK_PATH,
        state=sign_in.state,
        nonce=sign_in.nonce,
        code_verifier=sign_in.code_verifier,
    )
    return str(authorization["url"])


async def exchange_provider_code(
    settings: Settings, sign_in: SocialSignIn, code: str
) -> tuple[dict[str, Any], str | None]:
    """Return the claims of the validated ID token, and any refresh token."""
    client = create_client(settings, sign_in.provider)
    token = await client.fetch_access_token(
        settings.public_url + CALLBACK_PATH, code=code, code_verifier=sign_in.code_verifier
    )
    claims = await client.parse_id_token(token, sign_in.nonce)
    if claims is None:
        raise ValueError(f"the token response of provider {sign_in.provider!r} has no id_token")
    return dict(claims), token.get("refresh_token")


async def revoke_apple_token(settings: Settings, refresh_token: str) -> None:
    provider = create_client(settings, "apple")
    metadata = await provider.load_server_metadata()
    if "revocation_endpoint" not in metadata:
        return
    async with AsyncOAuth2Client(
        provider.client_id,
        provider.client_secret,
        revocation_endpoint_auth_method="client_secret_post",
        timeout=PROVIDER_TIMEOUT_SECONDS,
    ) as client:
        response = await client.revoke_token(
            metadata["revocation_endpoint"], refresh_token, "refresh_token"
        )
    response.raise_for_status()
