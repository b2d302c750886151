"""Configuration, read from environment variables."""

import hmac
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import Field, HttpUrl, PostgresDsn, RedisDsn, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    redis_url: RedisDsn
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    media_directory: Path
    google_client_ids: list[str] = []
    language_model_url: HttpUrl | None = None
    language_model_name: str | None = None
    language_model_api_key: SecretStr | None = None
    language_model_has_vision: bool = False

    @property
    def job_queue_name(self) -> str:
        """Named after the database, so that deployments can share a Redis server."""
        return f"jobs:{(self.database_url.path or '').lstrip('/')}"

    def compute_signature(self, text: str) -> str:
        """Return the HMAC of `text` under the secret key."""
        key = self.secret_key.get_secret_value().encode()
        return hmac.new(key, text.encode(), "sha256").hexdigest()

    @model_validator(mode="after")
    def check_language_model(self) -> Self:
        if (self.language_model_url is None) != (self.language_model_name is None):
            raise ValueError("LANGUAGE_MODEL_URL and LANGUAGE_MODEL_NAME must be set together")
        return self


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", env_ignore_empty=True, hide_input_in_errors=True
    )

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str
