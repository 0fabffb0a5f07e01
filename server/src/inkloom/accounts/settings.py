from datetime import timedelta

from pydantic import BaseModel, PositiveInt, SecretStr
from pydantic_settings import BaseSettings


class RateLimits(BaseModel):
    """Requests an hour. The limits per IP address allow for many phones behind one address."""

    sign_ins_per_email: PositiveInt = 30
    sign_ins_per_ip: PositiveInt = 1000
    sign_ups_per_ip: PositiveInt = 300
    resets_per_email: PositiveInt = 5
    resets_per_ip: PositiveInt = 300
    uploads_per_user: PositiveInt = 400
    saves_per_user: PositiveInt = 300
    reports_per_user: PositiveInt = 60
    orders_per_user: PositiveInt = 100
    payments_per_user: PositiveInt = 60


class AccountSettings(BaseSettings):
    session_lifetime: timedelta = timedelta(days=90)
    rate_limits: RateLimits = RateLimits()

    sign_in_redirect_urls: tuple[str, ...] = ("inkloom://sign-in",)

    google_issuer: str = "https://accounts.google.com"
    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None

    apple_issuer: str = "https://appleid.apple.com"
    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
