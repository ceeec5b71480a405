import pytest
from alembic import command

from tamarack.database import get_engine
from tamarack.migrate import get_alembic_config, migrate_database


def test_migrations_match_the_models():
    # Raises if autogenerate would write a migration.
    assert command.check(get_alembic_config()) is None


def test_migrating_a_current_database_logs_no_revision(client):
    revision = client.get("/content").json()["revision"]

    migrate_database()

    assert client.get("/content").json()["revision"] == revision


def test_migration_makes_phones_fetch_every_collection(client):
    before = client.get("/content").json()
    command.downgrade(get_alembic_config(), "-1")

    migrate_database()

    assert (
        client.get("/content", params={"since": before["revision"]}).json().keys() == before.keys()
    )


@pytest.fixture
def unmigrated_database():
    command.downgrade(get_alembic_config(), "base")
    # Pooled connections hold prepared statements for the dropped types.
    get_engine().dispose()
    yield
    migrate_database()


@pytest.mark.usefixtures("unmigrated_database")
def test_server_is_not_ready_before_the_first_migration(client):
    assert client.get("/ready").status_code == 503


@pytest.mark.usefixtures("unmigrated_database")
def test_reverted_migrations_can_be_reapplied(client):
    migrate_database()

    assert client.get("/content").status_code == 200
