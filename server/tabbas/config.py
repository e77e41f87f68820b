"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from urllib.parse import urlsplit

from cryptography.fernet import Fernet
from flask import current_app
from pydantic import Field, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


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

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, value: SecretStr) -> SecretStr:
        message = "expected postgresql://USER:PASSWORD@HOST/DATABASE"
        try:
            url = make_url(value.get_secret_value())
        except (ArgumentError, ValueError):
            raise ValueError(message) from None
        if not url.drivername.startswith("postgres") or not url.database:
            raise ValueError(message)
        return value

    @field_validator("redis_url")
    @classmethod
    def check_redis_url(cls, value: SecretStr) -> SecretStr:
        if not value.get_secret_value().startswith(("redis://", "rediss://")):
            raise ValueError("expected a redis:// or rediss:// URL")
        return value

    @field_validator("encryption_keys")
    @classmethod
    def check_encryption_keys(cls, value: SecretStr) -> SecretStr:
        for key_number, key in enumerate(value.get_secret_value().split(","), start=1):
            try:
                Fernet(key.strip())
            except ValueError:
                raise ValueError(
                    f"key {key_number} is malformed; expected one from `flask keys generate`"
                ) from None
        return value

    @field_validator("partner_base_url")
    @classmethod
    def check_partner_url(cls, value: str | None) -> str | None:
        if value is None:
            return None
        url = urlsplit(value)
        allowed_schemes = {"https", "http"} if url.hostname in LOOPBACK_HOSTS else {"https"}
        if not url.hostname or url.scheme not in allowed_schemes:
            raise ValueError("expected an HTTPS URL, or an HTTP URL on a loopback address")
        return value

    @field_validator("partner_app_id", "partner_api_key")
    @classmethod
    def check_partner_credential(cls, value: object, info: ValidationInfo) -> object:
        if info.data.get("partner_base_url") and value is None:
            raise ValueError("required when PARTNER_BASE_URL is set")
        return value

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
        lines = [
            f"{str(item['loc'][0]).upper()}: {item['msg'].removeprefix('Value error, ')}"
            for item in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid configuration:", *lines])) from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
