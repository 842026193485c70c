"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import TypeVar

from pydantic import EmailStr, Field, HttpUrl, PostgresDsn, RedisDsn, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: PostgresDsn
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: RedisDsn
    # Prefix of every Redis key and channel, so that deployments can share one Redis server.
    redis_namespace: str = "stoopsweep"
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    contact_email: EmailStr
    media_directory: Path
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None


SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
