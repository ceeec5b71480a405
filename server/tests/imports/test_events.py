from datetime import UTC, date, datetime, time, timedelta

import pytest

from tamarack.events.models import Event
from tests.factories import create_event, create_property, update_record
from tests.imports.files import build_workbook
from tests.imports.support import (
    get_counts,
    get_only_record,
    get_only_rejection,
    import_content,
    list_records,
)

pytestmark = pytest.mark.usefixtures("park")

# 2:30 PM in New York, on daylight saving time.
START = datetime(2027, 5, 14, 18, 30, tzinfo=UTC)


def import_events(headers, *rows, **options):
    lines = [f"Title;Park;{headers}", *(f"Owl Walk;Cedar Falls;{row}" for row in rows)]
    return import_content("events", "\n".join(lines), **options)


@pytest.mark.parametrize(
    "text",
    [
        "2027-05-14 14:30",
        "2027-05-14T18:30:00Z",
        "2027-05-14T14:30-04:00",
        "2027-05-14 11:30:00-07:00",
        "2027/05/14 14:30",
        "5/14/2027 2:30 PM",
        "5/14/27 2:30pm EDT",
        "14.05.2027 14:30",
        "Friday, May 14, 2027 at 2:30 p.m.",
        "14-May-27 14:30",
        "14 May 2027 14:30 GMT-4",
        "20270514T183000Z",
        "2027/05/14 18:30:00+00",
        "46521.604167",
        "1810319400000",
    ],
)
def test_date_spelling(text):
    import_events("Start", text)

    assert get_only_record(Event).start == START


def test_workbook_date_and_time_cells():
    rows = [
        ["Event", "Park", "Date", "Time"],
        ["Owls", "Cedar Falls", date(2027, 5, 14), time(14, 30)],
    ]

    import_content("events", build_workbook(Events=rows))

    assert get_only_record(Event).start == START


@pytest.mark.parametrize(
    ("headers", "row", "expected_hours"),
    [
        ("Date;Start Time;End Time", "2027-05-14;2:30 PM;4:30 PM", 2),
        ("Date;Time", "2027-05-14;2:30 - 4:30 pm", 2),
        ("Date;Time", "2027-05-14;11-1 pm", 2),
        ("Date;Time", "2027-05-14;10:00-11:00", 1),
        ("Date;Time", "2027-05-14;10 am to noon", 2),
        ("Date;Time", "2027-05-14;10-12 noon", 2),
        ("Date;Time", "2027-05-14;1:00-3:00p", 2),
        ("Date;Start;End", "2027-05-14;2:30 PM;4:30 PM", 2),
        ("Start;End", "2027-05-14 22:00;1:00 AM", 3),
        ("Start;End", "2027-05-14;2027-05-15", 48 - 1 / 60),
        ("Date;Time", "2027-05-14;All day", 24 - 1 / 60),
    ],
)
def test_duration(headers, row, expected_hours):
    import_events(headers, row)

    event = get_only_record(Event)
    assert event.end - event.start == timedelta(hours=expected_hours)


def test_workbook_end_at_midnight_is_no_whole_day():
    start = datetime.combine(date(2027, 5, 14), time(22))
    rows = [
        ["Event", "Park", "Start", "End"],
        ["Owls", "Cedar Falls", start, start + timedelta(hours=2)],
    ]

    import_content("events", build_workbook(Events=rows))

    assert get_only_record(Event).end == datetime(2027, 5, 15, 4, tzinfo=UTC)


def test_time_is_local_to_the_property():
    create_property(name="Dune", time_zone="America/Los_Angeles")

    import_events("Start", "2027-05-14 11:30", property="Dune")

    assert get_only_record(Event).start == START


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("03/04/2027", "month first or day first"),
        ("May 14", "needs a day, a month and a year"),
        ("May 2027", "needs a day, a month and a year"),
        ("2027-02-30", "isn’t a valid date"),
        ("2027-13-05", "isn’t a valid date"),
        ("2027-05-14 14:30 PST", "isn’t a valid date or time in America/New_York"),
        ("2027-03-14 02:30", "clocks change"),
        ("2027-05-14 10:00-11:00", "is a range"),
        ("May 14-16, 2027", "more than one date or time"),
        ("14-16 May 2027", "more than one date or time"),
        ("May 14 and 21, 2027", "more than one date or time"),
        ("May 14, 2027 10-2pm", "more than one date or time"),
        ("5/14/2027 10am, 2pm", "more than one date or time"),
        ("5/14/2027 - 5/16/2027", "more than one date or time"),
        ("May 14-16", "needs a day, a month and a year"),
        ("May 14 and 21", "needs a day, a month and a year"),
        ("5/14-16", "needs a day, a month and a year"),
        ("Monday, May 14, 2027", "is a Friday"),
        ("May 14, 2027 2:00", "Add AM or PM"),
        ("", "missing"),
    ],
)
def test_unclear_date_names_the_row_column_and_cause(text, expected):
    rejection = get_only_rejection(import_events("Start", text))

    assert (rejection.location, rejection.header) == ("Row 2", "Start")
    assert expected in rejection.message


def test_another_row_settles_the_date_order():
    import_events("Start", "03/04/2027", "25/04/2027")

    assert {event.start.month for event in list_records(Event)} == {4}


def test_chosen_date_order_settles_it():
    import_events("Start", "03/04/2027", date_order="month-first")

    assert get_only_record(Event).start.month == 3


def test_day_first_does_not_affect_iso_dates():
    import_events("Start", "2027-03-04", date_order="day-first")

    assert get_only_record(Event).start.month == 3


def test_end_before_start_is_rejected():
    report = import_events("Start;End", "2027-05-14 14:00;2027-05-14 13:00")

    assert get_only_rejection(report).header == "End"


def test_ambiguous_property_name_is_rejected():
    create_property(lat=44)

    assert "could be" in get_only_rejection(import_events("Start", "2027-05-14")).message


def test_changed_time_updates_the_event_and_keeps_its_duration():
    import_events("Start", "2027-05-14 14:30")
    update_record(get_only_record(Event), end=START + timedelta(hours=2))

    import_events("Start", "2027-05-14 15:30")

    assert get_only_record(Event).end == START + timedelta(hours=3)


def test_same_title_on_another_day_is_another_event():
    import_events("Start", "2027-05-14")

    assert get_counts(import_events("Start", "2027-05-15")) == {"created": 1}


def test_imported_spotlight_replaces_the_current_one(park):
    create_event(property_id=park.id, title="Regatta", is_spotlight=True)

    import_events("Start;Spotlight", "2127-05-14;yes")

    assert [event.title for event in list_records(Event) if event.is_spotlight] == ["Owl Walk"]


@pytest.mark.parametrize("text", ["10am and 2pm", "10:00 11:00", "10, 2pm"])
def test_several_times_in_one_cell_are_rejected(text):
    report = import_events("Date;Time", f"2027-05-14;{text}")

    assert get_only_rejection(report).header == "Time"


@pytest.mark.parametrize("text", ["1:00-3:00", "7:00"])
def test_time_that_may_be_morning_or_afternoon_is_rejected(text):
    report = import_events("Date;Time", f"2027-05-14;{text}")

    assert "Add AM or PM" in get_only_rejection(report).message


def test_another_row_settles_the_24_hour_clock():
    import_events("Start", "2027-05-14 7:00", "2027-05-15 19:00")

    assert min(event.start for event in list_records(Event)).hour == 11


def test_date_without_a_time_keeps_the_times_that_staff_entered():
    import_events("Start", "2027-05-14")
    update_record(get_only_record(Event), start=START, end=START + timedelta(hours=2))

    assert get_counts(import_events("Start", "2027-05-14")) == {"unchanged": 1}


def test_all_day_replaces_the_times():
    import_events("Date;Time", "2027-05-14;2:30-4:30 PM")

    import_events("Date;Time", "2027-05-14;All day")

    event = get_only_record(Event)
    assert event.end - event.start == timedelta(hours=23, minutes=59)


def test_all_day_event_that_gets_a_time_does_not_last_into_the_next_day():
    import_events("Start", "2027-05-14")

    import_events("Start", "2027-05-14 14:30")

    assert get_only_record(Event).end == START
