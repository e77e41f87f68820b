"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from flask import current_app
from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    redis_url: SecretStr
    media_directory: Path

    jwt_secret_key: SecretStr = Field(min_length=32)
    # Comma-separated Fernet keys. The first one encrypts; all of them decrypt.
    encryption_keys: SecretStr
    hmac_key: SecretStr = Field(min_length=32)

    operator_name: str
    operator_contact: str

    partner_base_url: str | None = None
    partner_app_id: str | None = None
    partner_api_key: SecretStr | None = None

    mail_server: str | None = None
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str | None = None
    operations_email: str | None = None

    trusted_proxy_count: int = Field(default=0, ge=0)

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url.get_secret_value()).set(drivername="postgresql+psycopg")

    @property
    def redis_key_prefix(self) -> str:
        """Separates deployments that share one Redis server."""
        return f"{self.sqlalchemy_url.database}:"


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid configuration:", *lines])) from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
