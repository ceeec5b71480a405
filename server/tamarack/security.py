"""Security and caching headers for each area of the server, and CORS for the public one."""

from urllib.parse import urlsplit

from starlette.datastructures import MutableHeaders
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tamarack.settings import get_settings

ADMIN_PREFIX = "/admin"
CONSOLE_PREFIX = "/console"
# The names of these files contain a hash of their content.
CONSOLE_ASSET_PREFIX = f"{CONSOLE_PREFIX}/assets/"
IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable"

API_HEADERS = {
    "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
    "x-content-type-options": "nosniff",
}
STAFF_HEADERS = API_HEADERS | {
    "referrer-policy": "strict-origin",
    "strict-transport-security": "max-age=31536000",
    "cross-origin-opener-policy": "same-origin",
    "x-frame-options": "DENY",
}


def build_console_policy(tile_url: str | None) -> str:
    image_sources = "'self' data: blob:"
    if tile_url:
        parts = urlsplit(tile_url)
        # "{s}" is Leaflet's placeholder for a subdomain.
        image_sources += f" {parts.scheme}://{parts.netloc.replace('{s}', '*')}"
    directives = [
        "default-src 'self'",
        f"img-src {image_sources}",
        # Mantine writes its theme into <style> elements.
        "style-src 'self' 'unsafe-inline'",
        "font-src 'self' data:",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
    return "; ".join(directives)


class DefaultHeadersMiddleware:
    """Adds each of `headers` that the response does not set itself."""

    def __init__(self, app: ASGIApp, headers: dict[str, str]) -> None:
        self.app = app
        self.headers = {name.encode(): value.encode() for name, value in headers.items()}

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                existing = dict(message["headers"])
                missing = [item for item in self.headers.items() if item[0] not in existing]
                message["headers"] = [*message["headers"], *missing]
            await send(message)

        await self.app(scope, receive, send_with_headers)


class ImmutableAssetMiddleware:
    """Lets browsers keep the console's assets. A 404 during an upgrade must not be kept."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_cache_control(message: Message) -> None:
            is_found = message.get("status") in (200, 304)
            if is_found and scope["path"].startswith(CONSOLE_ASSET_PREFIX):
                MutableHeaders(scope=message)["cache-control"] = IMMUTABLE_CACHE_CONTROL
            await send(message)

        await self.app(scope, receive, send_with_cache_control)


class SecurityMiddleware:
    """Applies the policy of the area that a path belongs to: admin, console or public."""

    def __init__(self, app: ASGIApp) -> None:
        console_policy = build_console_policy(get_settings().console_tile_url)
        self.admin_app = DefaultHeadersMiddleware(
            app, STAFF_HEADERS | {"cache-control": "no-store"}
        )
        self.console_app = DefaultHeadersMiddleware(
            GZipMiddleware(ImmutableAssetMiddleware(app)),
            STAFF_HEADERS
            | {"content-security-policy": console_policy, "cache-control": "no-cache"},
        )
        self.public_app = CORSMiddleware(
            DefaultHeadersMiddleware(app, API_HEADERS),
            allow_origins=["*"],
            allow_methods=["GET", "PUT"],
            allow_headers=["*"],
            expose_headers=["ETag"],
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        path = scope.get("path", "")
        if path.startswith(ADMIN_PREFIX):
            await self.admin_app(scope, receive, send)
        elif path.startswith(CONSOLE_PREFIX):
            await self.console_app(scope, receive, send)
        else:
            await self.public_app(scope, receive, send)
