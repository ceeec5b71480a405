from functools import cache
from typing import Literal

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from tamarack.schemas import OptionalWebUrl


class MailSettings(BaseSettings):
    """Mail is off unless SMTP_HOST, MAIL_FROM and CONSOLE_URL are all set."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    smtp_host: str = ""
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = ""
    # Links never use a request's Host header, which the caller controls.
    console_url: OptionalWebUrl = None

    @property
    def is_configured(self) -> bool:
        return bool(self.smtp_host and self.mail_from and self.console_url)


@cache
def get_mail_settings() -> MailSettings:
    return MailSettings()
