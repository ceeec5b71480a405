"""Runs the very commands that docs/operations.md gives."""

import os
import re
import secrets
import subprocess
from pathlib import Path

import pytest
from sqlalchemy import NullPool, create_engine, text

from tamarack.database import get_database_url, get_engine
from tests import factories
from tests.faults.support import Phone, create_credentials, register_device

OPERATIONS_PATH = Path(__file__).parents[3] / "docs" / "operations.md"


def run_documented_commands(heading, **variables):
    """Run the first shell block after `heading`."""
    pattern = rf"^### {heading}\n.*?^```sh\n(.*?)^```"
    commands = re.search(pattern, OPERATIONS_PATH.read_text(), re.DOTALL | re.MULTILINE)[1]
    subprocess.run(["sh", "-euc", commands], env=os.environ | variables, check=True)


def read_database(url):
    """Return every row of every table, and the position of every sequence."""
    engine = create_engine(url.set(drivername="postgresql+psycopg"), poolclass=NullPool)
    with engine.connect() as connection:
        tables = connection.scalars(text("SELECT relname FROM pg_stat_user_tables")).all()
        rows = {
            table: sorted(connection.scalars(text(f"SELECT row::text FROM {table} AS row")))
            for table in tables
        }
        sequences = connection.execute(text("SELECT sequencename, last_value FROM pg_sequences"))
        return rows, dict(sequences.all())


def read_files(directory):
    return {path.name: path.read_bytes() for path in Path(directory).iterdir() if path.is_file()}


@pytest.fixture
def trail(editor_client):
    """A trail, and a record of every other kind."""
    image = editor_client.post("/admin/images", files={"file": factories.build_image_file()}).json()
    park = factories.create_property(
        name="Lac Sainte-Thérèse", hero_image_id=image["id"], hero_image_alt="A lake"
    )
    factories.create_amenity()
    factories.create_shop_category()
    factories.create_map_feature(property_id=park.id)
    factories.create_must_see(property_id=park.id)
    factories.create_event(property_id=park.id)
    factories.create_alert_group(property_ids=[park.id])
    create_credentials()
    register_device(editor_client, f"apns.{'0a' * 32}", [park.id]).raise_for_status()
    return factories.create_trail(property_id=park.id)


@pytest.fixture
def backup_directory(trail, tmp_path):
    directory = str(tmp_path / "nightly backup")
    run_documented_commands("Back up", BACKUP_DIRECTORY=directory)
    return directory


@pytest.fixture
def empty_database_url(maintenance_engine):
    name = f"tamarack_test_{secrets.token_hex(6)}"
    with maintenance_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        # Rows are compared as text, in which instants depend on the zone.
        connection.execute(text(f"ALTER DATABASE {name} SET timezone = 'America/Chicago'"))
        yield get_database_url().set(drivername="postgresql", database=name)
        connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def restore_in_place(backup_directory):
    run_documented_commands("Restore", BACKUP_DIRECTORY=backup_directory)
    # Statements that open connections have prepared refer to the dropped types.
    get_engine().dispose()


def test_restore_on_a_new_machine_gives_the_same_rows_and_files(
    backup_directory, empty_database_url, tmp_path
):
    run_documented_commands(
        "Restore",
        BACKUP_DIRECTORY=backup_directory,
        DATABASE_URL=empty_database_url.render_as_string(hide_password=False),
        MEDIA_DIRECTORY=str(tmp_path / "media"),
    )

    assert read_database(empty_database_url) == read_database(get_database_url())
    assert read_files(tmp_path / "media") == read_files(os.environ["MEDIA_DIRECTORY"]) != {}


def test_restore_in_place_undoes_later_changes(backup_directory, trail):
    expected = read_database(get_database_url())
    factories.delete_record(trail)
    factories.create_event()

    restore_in_place(backup_directory)

    assert read_database(get_database_url()) == expected


def test_phone_that_synced_after_the_backup_converges(
    backup_directory, trail, client, start_server
):
    expected = Phone().sync_content(client)
    factories.update_record(trail, name="Renamed after the backup")
    factories.create_map_feature()
    phone = Phone().sync_content(client)
    assert phone != expected

    restore_in_place(backup_directory)

    with start_server().create_client() as restarted_client:
        assert phone.sync_content(restarted_client) == expected
