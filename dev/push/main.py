"""Serves the fake gateways: `python -m dev.push.main --port PORT --key-directory DIRECTORY`."""

import asyncio
import signal
from pathlib import Path
from typing import Annotated, cast

import typer
from hypercorn import Config
from hypercorn.asyncio import serve
from hypercorn.typing import Framework

from dev.push.crypto import encode_public_key
from dev.push.gateway import create_gateway
from dev.push.keys import APNS_KEY_NAME, VAPID_KEY_NAME
from tamarack.push.keys import load_key_file


def serve_gateway(
    port: Annotated[int, typer.Option()],
    key_directory: Annotated[Path, typer.Option()],
    tls_file: Annotated[str | None, typer.Option(help="A PEM key and its certificate.")] = None,
) -> None:
    scheme = "https" if tls_file else "http"
    app = create_gateway(
        origin=f"{scheme}://127.0.0.1:{port}",
        apns_public_key=encode_public_key(load_key_file(key_directory / APNS_KEY_NAME)),
        vapid_public_key=encode_public_key(load_key_file(key_directory / VAPID_KEY_NAME)),
    )
    # Hypercorn serves HTTP/1.1 and HTTP/2 on one port, with or without TLS.
    config = Config.from_mapping(
        bind=f"127.0.0.1:{port}",
        certfile=tls_file,
        keyfile=tls_file,
        backlog=1024,
        loglevel="WARNING",
        keep_alive_timeout=600,
        keep_alive_max_requests=10**9,
    )
    # There is no state to save, so a signal ends the process without waiting for connections.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    asyncio.run(serve(cast(Framework, app), config, shutdown_trigger=asyncio.Event().wait))


if __name__ == "__main__":
    typer.run(serve_gateway)
