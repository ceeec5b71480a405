"""Request body limits. Starlette's own middleware cannot name the limit in its response."""

from collections.abc import Callable
from typing import TypeVar

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
DEFAULT_LIMIT_MEGABYTES = 1
# Room for boundaries and form fields, so that a file of exactly the limit passes.
MULTIPART_OVERHEAD_BYTES = 64 * 1024

Endpoint = TypeVar("Endpoint")

limit_megabytes_by_endpoint: dict[object, int] = {}


def limit_body(*, megabytes: int) -> Callable[[Endpoint], Endpoint]:
    """Replace the default limit for the decorated route function."""

    def register_limit(endpoint: Endpoint) -> Endpoint:
        limit_megabytes_by_endpoint[endpoint] = megabytes
        return endpoint

    return register_limit


def check_body_size(scope: Scope, received_bytes: int) -> None:
    headers = Headers(scope=scope)
    megabytes = limit_megabytes_by_endpoint.get(scope.get("endpoint"), DEFAULT_LIMIT_MEGABYTES)
    max_bytes = megabytes * MEGABYTE
    if headers.get("content-type", "").startswith("multipart/"):
        max_bytes += MULTIPART_OVERHEAD_BYTES
    if max(received_bytes, int(headers.get("content-length", 0))) > max_bytes:
        raise HTTPException(413, f"This is too large to send. The limit is {megabytes} MB.")


class BodyLimitMiddleware:
    """Checks the size as the route reads the body, when `scope["endpoint"]` is known."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            if message["type"] == "http.request":
                received_bytes += len(message.get("body", b""))
                check_body_size(scope, received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
