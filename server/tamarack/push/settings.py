"""Push settings. The API and the worker take the same ones; only the worker reads the keys."""

from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, AnyHttpUrl, Field, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from tamarack.devices.tokens import Platform


def normalize_origin(origin: str) -> str:
    url = AnyHttpUrl(origin)
    if url.path != "/" or url.query or url.fragment or url.username:
        raise ValueError("must be an origin with no path, such as https://push.example.org")
    if url.scheme != "https" and url.host not in ("localhost", "127.0.0.1", "[::1]"):
        raise ValueError("must use https://, unless the host is this machine")
    return str(url).removesuffix("/")


Origin = Annotated[str, AfterValidator(normalize_origin)]


class PushSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    apns_key_file: Path | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_topic: str = "app.tamarack.guide"
    apns_url: Origin = "https://api.push.apple.com"

    vapid_key_file: Path | None = None
    vapid_subject: str = Field("", pattern=r"^$|^(mailto:|https://)\S+$")
    web_push_allowed_origins: Annotated[tuple[Origin, ...], NoDecode] = (
        "https://fcm.googleapis.com",
    )

    push_timeout_seconds: float = Field(10, gt=0, le=60)

    @field_validator("web_push_allowed_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: object) -> object:
        return origins.split(",") if isinstance(origins, str) else origins

    @field_validator("apns_key_id", "apns_team_id", "vapid_subject")
    @classmethod
    def require_with_key_file(cls, value: str, info: ValidationInfo) -> str:
        key_field = "vapid_key_file" if info.field_name == "vapid_subject" else "apns_key_file"
        if bool(value) != bool(info.data.get(key_field)):
            raise ValueError(f"must be set together with {key_field.upper()}")
        return value

    @property
    def configured_platforms(self) -> list[Platform]:
        key_files = {Platform.APNS: self.apns_key_file, Platform.WEB_PUSH: self.vapid_key_file}
        return [platform for platform, key_file in key_files.items() if key_file]


@cache
def get_push_settings() -> PushSettings:
    return PushSettings()
