"""The login cookie, and its protection from cross-site request forgery."""

from functools import cache

from fastapi import HTTPException, Request, Response
from fastapi.security import APIKeyCookie
from pydantic_settings import BaseSettings, SettingsConfigDict

from tamarack.accounts.logins import LOGIN_LIFETIME
from tamarack.security import ADMIN_PREFIX

COOKIE_NAME = "tamarack_login"
SAFE_METHODS = ("GET", "HEAD", "OPTIONS")

login_cookie = APIKeyCookie(name=COOKIE_NAME, scheme_name="loginCookie", auto_error=False)


class CookieSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    # False only for development over plain HTTP.
    secure_cookie: bool = True


@cache
def get_cookie_settings() -> CookieSettings:
    return CookieSettings()


def set_login_cookie(response: Response, token: str | None) -> None:
    """A `token` of None deletes the cookie."""
    response.set_cookie(
        COOKIE_NAME,
        token or "",
        max_age=int(LOGIN_LIFETIME.total_seconds()) if token else 0,
        path=ADMIN_PREFIX,
        secure=get_cookie_settings().secure_cookie,
        httponly=True,
        samesite="strict",
    )


def is_cross_origin(request: Request) -> bool:
    """A request with neither header does not come from a browser."""
    if fetch_site := request.headers.get("sec-fetch-site"):
        return fetch_site not in ("same-origin", "none")
    if origin := request.headers.get("origin"):
        return origin.partition("://")[2] != request.headers.get("host")
    return False


async def reject_cross_origin_write(request: Request) -> None:
    """SameSite alone would trust every other subdomain of the operator's site."""
    if request.method not in SAFE_METHODS and is_cross_origin(request):
        raise HTTPException(403, "Changes can be made only from the staff console.")
