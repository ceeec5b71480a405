"""The console's start page."""

from datetime import UTC, date, datetime

import pytest

from tests.factories import create_alert_group, create_event, create_must_see, create_property

FEE = {"label": "Car", "amountCents": 0, "unit": "per_vehicle"}


@pytest.fixture
def fetch_overview(editor_client):
    return lambda: editor_client.get("/admin/overview").json()


def get_titles(page):
    return [item["title"] for item in page["items"]]


def test_active_alerts_start_with_closures(fetch_overview):
    create_alert_group(title="Closure", severity="closure")
    create_alert_group(title="Info", severity="info")
    create_alert_group(title="Ended", expires_at=datetime(2001, 1, 1, tzinfo=UTC))

    assert get_titles(fetch_overview()["activeAlerts"]) == ["Closure", "Info"]


def test_spotlight_is_the_earliest_that_has_not_ended(fetch_overview):
    for year in (2001, 2128, 2127):
        create_event(title=str(year), is_spotlight=True, start=datetime(year, 1, 1, tzinfo=UTC))

    assert fetch_overview()["spotlightEvent"]["title"] == "2127"


def test_must_sees_expire_by_the_operators_date(fetch_overview, time_machine):
    # Still June 30 in New York.
    time_machine.move_to(datetime(2027, 7, 1, 2, tzinfo=UTC))
    for day in (date(2027, 6, 29), date(2027, 6, 30), date(2027, 7, 14), date(2027, 7, 15)):
        create_must_see(title=f"{day:%m-%d}", active_to=day)

    overview = fetch_overview()

    assert get_titles(overview["expiringMustSees"]) == ["06-30", "07-14"]
    assert overview["activeMustSeeCount"] == 3


def test_incomplete_properties_say_what_they_lack(fetch_overview):
    create_property(fees=[FEE])

    overview = fetch_overview()

    assert overview["incompleteProperties"]["items"][0]["missing"] == ["hours", "image"]
    assert [overview[f"missing{name}Count"] for name in ("Hours", "Fees", "Image")] == [1, 0, 1]


def test_config_has_no_tile_address_by_default(editor_client):
    assert editor_client.get("/admin/config").json() == {
        "timeZone": "America/New_York",
        "tileUrl": None,
        "tileAttribution": None,
    }
