"""Assembles the FastAPI application."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from importlib.metadata import version

from fastapi import APIRouter, FastAPI
from fastapi.responses import RedirectResponse
from pydantic.alias_generators import to_camel

from tamarack import admin, health
from tamarack.accounts.router import router as accounts_router
from tamarack.body_limits import BodyLimitMiddleware
from tamarack.content.broadcast import RevisionBroadcaster
from tamarack.content.reader import ContentReader
from tamarack.content.router import router as content_router
from tamarack.database import MAX_REQUEST_SESSIONS, create_async_read_engine
from tamarack.devices.router import router as devices_router
from tamarack.errors import ERROR_RESPONSES, register_error_handlers
from tamarack.exports.router import router as exports_router
from tamarack.imports.router import router as imports_router
from tamarack.media.router import router as media_router
from tamarack.push.router import router as push_router
from tamarack.security import CONSOLE_PREFIX, SecurityMiddleware
from tamarack.settings import get_settings

# Routes are matched in order, so the most frequent come first.
ROUTERS: list[APIRouter] = [
    content_router,
    health.router,
    devices_router,
    media_router,
    accounts_router,
    push_router,
    imports_router,
    exports_router,
    admin.router,
]


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    """Connects lazily, so the server also starts while the database is down."""
    engine = create_async_read_engine()
    broadcaster = RevisionBroadcaster(engine.url)
    app.state.async_read_engine = engine
    app.state.content_reader = ContentReader(engine)
    app.state.revision_broadcaster = broadcaster
    app.state.session_semaphore = asyncio.Semaphore(MAX_REQUEST_SESSIONS)
    listener = asyncio.create_task(broadcaster.listen_forever())
    yield
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener
    await engine.dispose()


def create_api() -> FastAPI:
    """Return the routes alone. This reads no settings, so it can generate `openapi.json`."""
    app = FastAPI(
        title="Tamarack",
        version=version("tamarack"),
        lifespan=manage_resources,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        # The interactive pages would load scripts from a CDN.
        docs=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


async def redirect_to_console() -> RedirectResponse:
    return RedirectResponse(f"{CONSOLE_PREFIX}/")


def create_app() -> FastAPI:
    """Return the whole server: the routes, their middleware, and the console if it is built."""
    console_directory = get_settings().console_directory
    app = create_api()
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(SecurityMiddleware)
    if (console_directory / "index.html").is_file():
        app.frontend(CONSOLE_PREFIX, directory=console_directory, fallback="index.html")
        app.add_api_route("/", redirect_to_console, include_in_schema=False)
    return app


def create_process_app() -> FastAPI:
    """Return `create_app()` for a process that serves it until it exits."""
    app = create_app()
    # Every full collection would otherwise scan all imported modules while requests wait.
    gc.freeze()
    return app
