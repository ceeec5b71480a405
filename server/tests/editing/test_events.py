"""Events and the spotlight."""

from datetime import UTC, datetime

import pytest

from tests.editing.kinds import EVENTS
from tests.factories import create_event


def fetch_spotlight_titles(client):
    return [event["title"] for event in EVENTS.fetch_published(client) if event["isSpotlight"]]


def test_new_spotlight_replaces_the_previous_one(editor_client):
    EVENTS.create(editor_client, "Previous", isSpotlight=True)

    EVENTS.create(editor_client, "New", isSpotlight=True)

    assert fetch_spotlight_titles(editor_client) == ["New"]


def test_editing_the_spotlight_event_keeps_it(editor_client):
    event = EVENTS.create(editor_client, isSpotlight=True)

    EVENTS.rename(editor_client, event, "Edited")

    assert fetch_spotlight_titles(editor_client) == ["Edited"]


def test_saving_a_past_spotlight_event_keeps_the_current_one(editor_client):
    EVENTS.create(editor_client, "Current", isSpotlight=True)

    EVENTS.create(
        editor_client, isSpotlight=True, start="2001-01-01T10:00Z", end="2001-01-01T11:00Z"
    )

    assert fetch_spotlight_titles(editor_client) == ["Current"]


def test_time_with_an_offset_is_published_in_utc(editor_client):
    EVENTS.create(editor_client, start="2127-07-03T09:00:00-04:00")

    assert EVENTS.fetch_published(editor_client)[0]["start"] == "2127-07-03T13:00:00.000Z"


@pytest.mark.parametrize(("status", "expected"), [("upcoming", ["Next"]), ("past", ["Last"])])
def test_list_filters_by_status(editor_client, status, expected):
    create_event(title="Next")
    create_event(title="Last", start=datetime(2001, 1, 1, tzinfo=UTC))

    assert EVENTS.list_labels(editor_client, status=status) == expected
