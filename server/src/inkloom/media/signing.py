"""Expiring URLs for files that only some users may see."""

import hmac
import time

from starlette.requests import Request

from inkloom.settings import Settings

# Rounding the expiry up keeps a URL, and so the client's cache entry, stable for an hour.
EXPIRY_STEP_SECONDS = 3600


def compute_signature(settings: Settings, path: str, expires: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"url:{path}:{expires}".encode(), "sha256").hexdigest()[:32]


def sign_url(settings: Settings, path: str) -> str:
    deadline = int(time.time() + settings.signed_url_lifetime.total_seconds())
    expires = str(deadline - deadline % EXPIRY_STEP_SECONDS + EXPIRY_STEP_SECONDS)
    return f"{path}?expires={expires}&signature={compute_signature(settings, path, expires)}"


def has_valid_signature(settings: Settings, request: Request) -> bool:
    expires = request.query_params.get("expires", "")
    signature = request.query_params.get("signature", "")
    expected = compute_signature(settings, request.url.path, expires)
    return hmac.compare_digest(signature.encode(), expected.encode()) and int(expires) > time.time()
