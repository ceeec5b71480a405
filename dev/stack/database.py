"""Creates and drops the database at DATABASE_URL, for development and the browser tests."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

import typer
from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.exc import OperationalError, ProgrammingError

from dev.accounts.loader import load_test_logins
from dev.sample.loader import load_sample
from tamarack.database import CONNECT_ARGUMENTS, get_database_url, get_engine
from tamarack.migrate import migrate_database

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@contextmanager
def report_connection_errors() -> Iterator[None]:
    try:
        yield
    except (OperationalError, ProgrammingError) as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL at {get_database_url().set(drivername='postgresql')}\n"
            f"  {cause}\n"
            "Start PostgreSQL, or set DATABASE_URL to a server and a role that can create "
            "databases. `npm run dev:fake` needs no database."
        )


def execute_on_server(statement: str) -> None:
    """Run `statement`, with `{name}` replaced by the database's name, from another database."""
    url = get_database_url()
    engine = create_engine(
        url.set(database="postgres"),
        connect_args=CONNECT_ARGUMENTS,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    with engine.connect() as connection:
        connection.execute(text(statement.format(name=name)))


def create_database_if_missing() -> None:
    try:
        get_engine().connect().close()
    except OperationalError:
        # libpq reports no error code while connecting. Any other cause fails again here.
        execute_on_server("CREATE DATABASE {name}")


@app.command("setup")
def set_up_database(sample: bool = False) -> None:
    """Create and migrate the database. With --sample, also load the sample and test logins."""
    with report_connection_errors():
        create_database_if_missing()
    migrate_database()
    if sample:
        load_test_logins()
        load_sample()


@app.command("drop")
def drop_database() -> None:
    with report_connection_errors():
        execute_on_server("DROP DATABASE IF EXISTS {name} WITH (FORCE)")


if __name__ == "__main__":
    app()
