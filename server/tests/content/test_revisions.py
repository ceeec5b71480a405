"""A phone that follows revisions ends up with the server's content, whatever happens meanwhile."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from random import Random

import pytest
from sqlalchemy import event, text

from tamarack.amenities.models import Amenity
from tamarack.content.writer import write_content
from tamarack.database import Base, get_engine, open_transaction
from tamarack.history.recording import COMMAND_LINE
from tests.factories import (
    create_amenity,
    create_property,
    create_shop_category,
    create_trail,
    delete_record,
    update_record,
)


class Phone:
    """Syncs as the app does: it replaces each collection that it receives."""

    def __init__(self, client):
        self.client = client
        self.content = client.get("/content").json()

    def sync(self):
        response = self.client.get("/content", params={"since": self.content["revision"]})
        self.content |= response.json()

    def get_names(self, collection):
        return [record["name"] for record in self.content[collection]]


def write_randomly(seed):
    """Create, rename and delete records. Return the names that must remain, by collection."""
    random = Random(seed)
    names_by_record = {}
    for step in range(25):
        name = f"{seed}-{step}"
        action = random.choice(["create", "create", "rename", "delete"])
        if action == "create" or not names_by_record:
            create = random.choice([create_amenity, create_shop_category, create_trail])
            names_by_record[create(name=name)] = name
        elif action == "rename":
            record = random.choice(list(names_by_record))
            update_record(record, name=name)
            names_by_record[record] = name
        else:
            record = random.choice(list(names_by_record))
            delete_record(record)
            del names_by_record[record]
    return {(record.collection, name) for record, name in names_by_record.items()}


def test_phone_converges_while_writers_run_concurrently(client):
    phone = Phone(client)

    with ThreadPoolExecutor() as executor:
        writers = [executor.submit(write_randomly, seed) for seed in range(4)]
        while not all(writer.done() for writer in writers):
            phone.sync()
    phone.sync()

    expected = set().union(*(writer.result() for writer in writers))
    collections = ("amenities", "shopCategories", "trails")
    assert {(item, name) for item in collections for name in phone.get_names(item)} == expected


def wait_until_blocked_or_done(write):
    blocked_count = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event = 'advisory'"
    )
    with get_engine().connect() as connection:
        while not write.done() and not connection.scalar(blocked_count):
            connection.rollback()


def test_write_that_commits_late_is_not_lost(client):
    phone = Phone(client)

    with ThreadPoolExecutor() as executor, open_transaction() as session:
        with write_content(session, COMMAND_LINE) as writer:
            writer.create(Amenity(name="Slow", icon="other"))
        wait_until_blocked_or_done(executor.submit(create_shop_category, name="Fast"))
        phone.sync()
    phone.sync()

    assert (phone.get_names("amenities"), phone.get_names("shopCategories")) == (["Slow"], ["Fast"])


def test_write_between_the_revision_check_and_the_snapshot_is_included(client):
    phone = Phone(client)
    create_amenity(name="First")

    def write_before_snapshot(*_):
        create_shop_category(name="Second")

    event.listen(get_engine(), "set_connection_execution_options", write_before_snapshot, once=True)
    phone.sync()

    assert (phone.get_names("amenities"), phone.get_names("shopCategories")) == (
        ["First"],
        ["Second"],
    )


def test_rolled_back_write_logs_no_revision(client):
    revision = Phone(client).content["revision"]

    with open_transaction() as session:
        with write_content(session, COMMAND_LINE) as writer:
            writer.create(Amenity(name="Discarded", icon="other"))
        session.rollback()

    assert Phone(client).content["revision"] == revision


def test_revisions_increase_when_the_clock_goes_backward(client, time_machine):
    time_machine.move_to(datetime(2150, 1, 1, tzinfo=UTC), tick=False)
    create_amenity()
    time_machine.move_to(datetime(2149, 1, 1, tzinfo=UTC), tick=False)

    create_amenity()

    assert Phone(client).content["revision"] == "2150-01-01T00:00:00.001Z"


def test_revisions_increase_in_the_repeated_hour_of_daylight_saving_time(client, time_machine):
    # The second 01:30 in Chicago, the test database's zone.
    time_machine.move_to(datetime(2150, 11, 1, 7, 30, tzinfo=UTC), tick=False)
    create_amenity()

    create_amenity()

    assert Phone(client).content["revision"] == "2150-11-01T07:30:00.001Z"


def dump_database():
    with get_engine().connect() as connection:
        return {
            table: connection.execute(table.select()).mappings().all()
            for table in Base.metadata.sorted_tables
        }


def restore_database(rows_by_table):
    with get_engine().begin() as connection:
        for table in reversed(rows_by_table):
            connection.execute(table.delete())
        for table, rows in rows_by_table.items():
            if rows:
                connection.execute(table.insert(), rows)


@pytest.fixture
def phone_ahead_of_restored_database(client):
    park = create_property(name="Kept")
    backup = dump_database()
    update_record(park, name="Lost")
    create_trail(property_id=park.id)
    phone = Phone(client)
    restore_database(backup)
    return phone


def test_phone_returns_to_a_restored_database(phone_ahead_of_restored_database):
    phone = phone_ahead_of_restored_database

    phone.sync()

    assert (phone.get_names("properties"), phone.get_names("trails")) == (["Kept"], [])


def test_restore_is_noticed_after_newer_writes(phone_ahead_of_restored_database):
    phone = phone_ahead_of_restored_database
    create_amenity(name="Newer")

    phone.sync()

    assert (phone.get_names("properties"), phone.get_names("amenities")) == (["Kept"], ["Newer"])
