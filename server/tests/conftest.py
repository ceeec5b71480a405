"""Fixtures for every test. Tests commit for real, in a database private to this process."""

import os
import secrets
import threading

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, text

from tamarack.accounts.dependencies import get_current_user
from tamarack.app import create_app
from tamarack.content.collections import Collection
from tamarack.content.revisions import begin_revision, log_revision
from tamarack.database import Base, get_database_url, get_engine
from tamarack.migrate import migrate_database
from tamarack.settings import get_settings
from tests.database_proxy import DatabaseProxy
from tests.factories import EDITOR


@pytest.fixture(scope="session")
def maintenance_engine():
    """An autocommit engine for creating and dropping databases on DATABASE_URL's server."""
    os.environ.setdefault("DATABASE_URL", "postgresql:///postgres")
    engine = create_engine(
        get_database_url().set(database="postgres"), isolation_level="AUTOCOMMIT"
    )
    yield engine
    engine.dispose()


@pytest.fixture(scope="session", autouse=True)
def test_environment(maintenance_engine, tmp_path_factory):
    """Sets the environment variables, which subprocesses inherit, and migrates the database."""
    name = f"tamarack_test_{secrets.token_hex(6)}"
    url = maintenance_engine.url.set(drivername="postgresql", database=name)
    with maintenance_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        # The server must not depend on the database being set to UTC.
        connection.execute(text(f"ALTER DATABASE {name} SET timezone = 'America/Chicago'"))
    try:
        with pytest.MonkeyPatch.context() as environment:
            environment.setenv("DATABASE_URL", url.render_as_string(hide_password=False))
            environment.setenv("SECRET_KEY", secrets.token_hex(32))
            environment.setenv("TIME_ZONE", "America/New_York")
            environment.setenv("MEDIA_DIRECTORY", str(tmp_path_factory.mktemp("media")))
            environment.setenv("CONSOLE_DIRECTORY", str(tmp_path_factory.mktemp("no_console")))
            # Tests must never reach a developer's real mail server.
            environment.delenv("SMTP_HOST", raising=False)
            migrate_database()
            yield
            get_engine().dispose()
    finally:
        with maintenance_engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@pytest.fixture(autouse=True)
def reset_state():
    """Leaves the next test empty tables, a revision log of one row, and unread settings."""
    yield
    get_settings.cache_clear()
    with get_engine().begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
        log_revision(connection, begin_revision(connection), Collection)


@pytest.fixture(scope="session")
def app():
    return create_app()


@pytest.fixture(scope="session")
def signed_in_app():
    app = create_app()
    app.dependency_overrides[get_current_user] = lambda: EDITOR
    return app


@pytest.fixture
def client(app):
    """An anonymous client. It uses HTTPS, so it keeps a Secure cookie after signing in."""
    with TestClient(app, base_url="https://testserver") as client:
        yield client


@pytest.fixture
def editor_client(signed_in_app):
    """A client whose `CurrentUser` is `EDITOR`, which has no row in the database."""
    with TestClient(signed_in_app, base_url="https://testserver") as client:
        yield client


@pytest.fixture
def database_proxy():
    """A loopback proxy to the test database. Give its `database_url` to a subprocess."""
    with get_engine().connect() as connection:
        info = connection.connection.driver_connection.info
        proxy = DatabaseProxy(info.host, info.port)
    with proxy:
        threading.Thread(target=proxy.serve_forever, daemon=True).start()
        yield proxy
        proxy.shutdown()
