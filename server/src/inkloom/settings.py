from datetime import timedelta
from pathlib import Path
from typing import Annotated, Any

from pydantic import AfterValidator, Field, ImportString, SecretStr, field_validator
from pydantic_settings import SettingsConfigDict

from inkloom.accounts.settings import AccountSettings
from inkloom.app_links.settings import AppLinkSettings
from inkloom.payments.settings import PaymentSettings

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 8
PLACEHOLDER_FRAGMENTS = ("changeme", "changethis", "example", "placeholder", "replace", "secret")


class Settings(AccountSettings, AppLinkSettings, PaymentSettings):
    """Process configuration, read from environment variables. `.env.example` lists them."""

    model_config = SettingsConfigDict(
        env_file=".env",
        env_ignore_empty=True,
        env_nested_delimiter="__",
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str = Field(pattern=r"^postgres(ql)?(\+asyncpg)?://")
    database_pool_size: int = Field(10, ge=1)
    secret_key: SecretStr
    public_url: Annotated[
        str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))
    ]
    cors_origins: tuple[str, ...] = ()

    broker_url: str

    media_storage_url: str = Field(default_factory=lambda: Path(".data/media").resolve().as_uri())
    signed_url_lifetime: timedelta = timedelta(hours=12)
    render_process_count: int = Field(2, ge=1)

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    payment_gateway: ImportString[Any] | None = None

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        letters = "".join(filter(str.isalpha, value.lower()))
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS
            or any(fragment in letters for fragment in PLACEHOLDER_FRAGMENTS)
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key
