"""Which hours rules and exceptions a property accepts."""

import pytest

from tests.editing.kinds import PROPERTIES, get_field_errors

EVERY_DAY = [0, 1, 2, 3, 4, 5, 6]
WINTER = ("11-01", "03-31")
SUMMER = ("04-01", "10-31")


def build_rule(opens, closes, days=EVERY_DAY, season=(None, None)):
    return {
        "daysOfWeek": days,
        "open": opens,
        "close": closes,
        "seasonStart": season[0],
        "seasonEnd": season[1],
        "closedNote": None,
    }


def build_exception(start_date, end_date, opens=None, closes=None):
    return {
        "startDate": start_date,
        "endDate": end_date,
        "open": opens,
        "close": closes,
        "note": "",
    }


def test_overlap_message_names_both_rules(editor_client):
    hours = [build_rule("08:00", "20:00"), build_rule("09:00", "16:00", season=WINTER)]

    assert get_field_errors(PROPERTIES.post(editor_client, hours=hours)) == {
        "hours": "Rule 1 (all year, 08:00–20:00) and rule 2 (Nov 1 to Mar 31, 09:00–16:00) "
        "overlap. Give them different seasons, days or times."
    }


OVERLAPPING_RULES = {
    "sun times": [build_rule("sunrise", "sunset"), build_rule("09:00", "16:00", season=WINTER)],
    "one shared day of season": [
        build_rule("08:00", "20:00", season=("03-31", "10-31")),
        build_rule("09:00", "16:00", season=WINTER),
    ],
    "one shared weekday": [
        build_rule("08:00", "20:00", [1, 2]),
        build_rule("09:00", "16:00", [2, 3]),
    ],
    "Saturday night into Sunday": [
        build_rule("20:00", "02:00", [6]),
        build_rule("01:00", "05:00", [0]),
    ],
    "Sunday after Saturday night": [
        build_rule("01:00", "05:00", [0]),
        build_rule("20:00", "02:00", [6]),
    ],
    "duplicate": [build_rule("17:00", "sunset"), build_rule("17:00", "sunset")],
}
DISJOINT_RULES = {
    "seasons": [
        build_rule("08:00", "20:00", season=SUMMER),
        build_rule("09:00", "16:00", season=WINTER),
    ],
    "weekdays": [build_rule("08:00", "20:00", [0, 6]), build_rule("09:00", "16:00", [1, 2])],
    "lunch break": [build_rule("09:00", "12:00"), build_rule("13:00", "16:00")],
    "back to back": [build_rule("00:00", "12:00"), build_rule("12:00", "24:00")],
    "day and night": [build_rule("sunrise", "sunset"), build_rule("sunset", "sunrise")],
    "evening until sunset": [build_rule("17:00", "sunset"), build_rule("09:00", "12:00")],
    "leap day": [build_rule("09:00", "16:00", season=("12-01", "02-29"))],
}


@pytest.mark.parametrize("name", OVERLAPPING_RULES)
def test_overlapping_rules_are_refused(editor_client, name):
    response = PROPERTIES.post(editor_client, hours=OVERLAPPING_RULES[name])

    assert "overlap" in get_field_errors(response)["hours"]


@pytest.mark.parametrize("name", DISJOINT_RULES)
def test_disjoint_rules_are_published(editor_client, name):
    PROPERTIES.create(editor_client, hours=DISJOINT_RULES[name])

    assert PROPERTIES.fetch_published(editor_client)[0]["hours"] == DISJOINT_RULES[name]


@pytest.mark.parametrize(
    ("rule", "expected_field"),
    [
        (build_rule("8am", "20:00"), "open"),
        (build_rule("24:00", "06:00"), "open"),
        (build_rule("08:00", "24:30"), "close"),
        (build_rule("08:00", "08:00"), "close"),
        (build_rule("08:00", "20:00", days=[]), "daysOfWeek"),
        (build_rule("08:00", "20:00", season=("02-30", "10-31")), "seasonStart"),
        (build_rule("08:00", "20:00", season=("W01-1", "10-31")), "seasonStart"),
        (build_rule("08:00", "20:00", season=("04-01", None)), "seasonEnd"),
    ],
)
def test_invalid_rule_is_refused_on_its_field(editor_client, rule, expected_field):
    response = PROPERTIES.post(editor_client, hours=[rule])

    assert set(get_field_errors(response)) == {f"hours.0.{expected_field}"}


def test_exceptions_are_published(editor_client):
    exceptions = [
        build_exception("2027-05-03", "2027-05-09"),
        build_exception("2027-05-10", "2027-05-10", "12:00", "sunset"),
    ]

    PROPERTIES.create(editor_client, hoursExceptions=exceptions)

    assert PROPERTIES.fetch_published(editor_client)[0]["hoursExceptions"] == exceptions


@pytest.mark.parametrize(
    ("exceptions", "expected_field"),
    [
        ([build_exception("2027-05-09", "2027-05-03")], "hoursExceptions.0.endDate"),
        ([build_exception("2027-05-03", "2027-05-03", opens="09:00")], "hoursExceptions.0.close"),
        (
            [
                build_exception("2027-05-03", "2027-05-09"),
                build_exception("2027-05-09", "2027-05-10"),
            ],
            "hoursExceptions",
        ),
    ],
)
def test_invalid_exceptions_are_refused(editor_client, exceptions, expected_field):
    response = PROPERTIES.post(editor_client, hoursExceptions=exceptions)

    assert set(get_field_errors(response)) == {expected_field}
