from pydantic_settings import BaseSettings


class AppLinkSettings(BaseSettings):
    """Identifies the published apps in the association files."""

    app_url_scheme: str = "inkloom"
