from pathlib import Path
from typing import Any

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic_settings import BaseSettings, DotEnvSettingsSource, EnvSettingsSource

from inkloom.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent
CATALOGUE_DIRECTORY = REPOSITORY_DIRECTORY / "catalogue"
BROKER_FILE_NAME = "broker.sqlite"


class DevOptions(BaseSettings):
    """Environment variables that only the development entry point reads."""

    dev_host: str = "127.0.0.1"
    api_port: int = 8000
    preview_port: int = 5173
    smtp_port: int = 8025
    openid_port: int = 9400
    # Outside the repository, because every clone shares the database that refers to its files.
    data_directory: Path = Path.home() / ".inkloom-dev"
    stock_photo_directory: Path | None = None


def get_openid_defaults(port: int) -> dict[str, str]:
    issuer = f"http://localhost:{port}"
    private_key = ec.generate_private_key(ec.SECP256R1())
    pem = private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return {
        "google_issuer": issuer,
        "google_client_id": "inkloom-google",
        "google_client_secret": "development",
        "apple_issuer": issuer,
        "apple_client_id": "inkloom-apple",
        "apple_team_id": "DEVTEAM000",
        "apple_key_id": "DEVKEY0000",
        "apple_private_key": pem.decode(),
    }


def create_dev_settings(options: DevOptions) -> Settings:
    """Return settings for one machine. The environment and `.env` override each of them."""
    preview_origins = [
        f"http://{host}:{options.preview_port}" for host in ("localhost", "127.0.0.1")
    ]
    defaults: dict[str, Any] = {
        **get_openid_defaults(options.openid_port),
        "database_url": "postgresql://localhost:5432/inkloom_dev",
        "secret_key": "inkloom-development-key-0123456789",
        "public_url": f"http://{options.dev_host}:{options.api_port}",
        "cors_origins": preview_origins,
        "sign_in_redirect_urls": [
            "inkloom://sign-in",
            *(f"{origin}/sign-in.html" for origin in preview_origins),
        ],
        "broker_url": f"sqla+sqlite:///{options.data_directory.resolve() / BROKER_FILE_NAME}",
        "media_storage_url": (options.data_directory / "media").resolve().as_uri(),
        "smtp_host": "127.0.0.1",
        "smtp_port": options.smtp_port,
        "mail_sender": "Inkloom <hello@inkloom.example>",
    }
    values = defaults | DotEnvSettingsSource(Settings)() | EnvSettingsSource(Settings)()
    return Settings(**values)
