"""The `tamarack` command."""

import logging.config
import sys
from typing import Annotated

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from tamarack.accounts.commands import commands as accounts_commands
from tamarack.exports.commands import commands as exports_commands
from tamarack.imports.commands import commands as imports_commands
from tamarack.logs import LOG_CONFIG
from tamarack.mail.settings import get_mail_settings
from tamarack.push.commands import commands as push_commands
from tamarack.push.settings import get_push_settings
from tamarack.settings import get_settings

app = typer.Typer(
    help="Run and administer the Tamarack server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
for commands in (push_commands, accounts_commands, imports_commands, exports_commands):
    app.add_typer(commands)


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL up to date."""
    # Alembic and uvicorn are slow to import, and each serves one command.
    from tamarack.migrate import migrate_database

    migrate_database()
    typer.echo("The database is up to date.")


@app.command("serve")
def run_server(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 1,
) -> None:
    """Serve the API and the console."""
    import uvicorn

    # Report invalid settings once, before any worker process starts.
    get_settings()
    get_mail_settings()
    get_push_settings()
    uvicorn.run(
        "tamarack.app:create_process_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=LOG_CONFIG,
        # An access log would hold visitors' addresses and push tokens.
        access_log=False,
        server_header=False,
        # Clients send nothing, and compression costs memory for every connection.
        ws_max_size=1024,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=10,
    )


def describe_settings_error(error: ValidationError) -> str:
    lines = [
        f"  {'_'.join(str(part) for part in item['loc']).upper()}: {item['msg']}"
        for item in error.errors()
    ]
    return "\n".join(["Environment variables are missing or invalid:", *lines])


def main() -> None:
    """Run a command, reporting setup problems without a traceback."""
    logging.config.dictConfig(LOG_CONFIG)
    try:
        app()
    except ValidationError as error:
        if not error.title.endswith("Settings"):
            raise
        sys.exit(describe_settings_error(error))
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        sys.exit("The database at DATABASE_URL lacks tables. Run `tamarack migrate` first.")
