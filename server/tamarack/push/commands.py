import asyncio
import sys
from contextlib import suppress
from pathlib import Path

import typer

from tamarack.push.keys import KeyFileError, create_key_file, format_public_key, load_key_file
from tamarack.push.settings import get_push_settings
from tamarack.settings import get_settings

commands = typer.Typer()


@commands.command("worker")
def start_worker() -> None:
    """Send queued push notifications and prune old data, until stopped."""
    # Only this command needs the HTTP clients, which are slow to import.
    from tamarack.push.worker import check_database, run_worker

    # Pruning needs MEDIA_DIRECTORY, so a missing variable is reported now.
    get_settings()
    settings = get_push_settings()
    check_database()
    try:
        asyncio.run(run_worker(settings))
    except KeyFileError as error:
        sys.exit(str(error))


@commands.command("create-vapid-key")
def create_vapid_key(file: Path) -> None:
    """Create the private key FILE unless it exists, and print the app's VAPID_PUBLIC_KEY."""
    try:
        with suppress(FileExistsError):
            create_key_file(file)
        typer.echo(f"VAPID_PUBLIC_KEY={format_public_key(load_key_file(file))}")
    except (KeyFileError, OSError) as error:
        sys.exit(str(error))
