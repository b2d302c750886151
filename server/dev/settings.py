"""Settings with defaults for a developer's machine."""

from pathlib import Path

from pydantic import PostgresDsn, RedisDsn, SecretStr

from pawlantern.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    database_url: PostgresDsn = PostgresDsn("postgresql://localhost:5432/pawlantern_dev")
    redis_url: RedisDsn = RedisDsn("redis://localhost:6379/0")
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    media_directory: Path = SERVER_DIRECTORY / "var" / "media"
    api_port: int = 8000
