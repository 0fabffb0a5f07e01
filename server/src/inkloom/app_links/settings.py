import re
from typing import Annotated

from pydantic import HttpUrl, field_validator
from pydantic_settings import BaseSettings, NoDecode


class AppLinkSettings(BaseSettings):
    """Identifies the published apps in the association files, together with `apple_team_id`."""

    app_id: str = "com.inkloom.app"
    # The page behind a design's link offers these to people who do not have the app.
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None
    android_certificate_fingerprints: Annotated[tuple[str, ...], NoDecode] = ()

    @field_validator("android_certificate_fingerprints", mode="before")
    @classmethod
    def parse_fingerprints(cls, value: str | tuple[str, ...]) -> tuple[str, ...]:
        fingerprints = value.replace(",", " ").split() if isinstance(value, str) else value
        return tuple(map(normalize_fingerprint, fingerprints))


def normalize_fingerprint(fingerprint: str) -> str:
    """Return a SHA-256 digest in the only form that Android accepts: `AB:CD:...`."""
    digits = fingerprint.replace(":", "")
    if not re.fullmatch(r"[0-9A-Fa-f]{64}", digits):
        raise ValueError(
            "ANDROID_CERTIFICATE_FINGERPRINTS must be SHA-256 digests of 64 hexadecimal digits, "
            f"got {fingerprint!r}"
        )
    return bytes.fromhex(digits).hex(":").upper()
