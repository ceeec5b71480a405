"""Settings from the environment. Mail and push have their own settings classes."""

from functools import cache
from pathlib import Path
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from tamarack.schemas import OptionalWebUrl

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    # Debian lists these two system files as zones, and no phone knows them.
    if name not in get_time_zone_names() or name in ("localtime", "Factory"):
        raise ValueError("Choose a time zone by its standard name, such as America/Chicago.")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]


class DatabaseSettings(BaseSettings):
    """All that `tamarack migrate` needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: str) -> str:
        if not url.startswith(("postgresql://", "postgres://", "postgresql+psycopg://")):
            raise ValueError("must start with postgresql://")
        return url


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    time_zone: TimeZoneName
    media_directory: Path
    console_directory: Path = Path(__file__).parents[2] / "editor" / "dist"
    console_tile_url: OptionalWebUrl = None
    console_tile_attribution: str | None = None


@cache
def get_settings() -> Settings:
    return Settings()
