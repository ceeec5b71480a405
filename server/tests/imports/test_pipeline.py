import pytest
from sqlalchemy import func, select

from tamarack.content.revisions import CONTENT_LOCK_KEY, get_latest_revision
from tamarack.database import open_transaction
from tamarack.history.models import HistoryEntry
from tamarack.imports.errors import FileError
from tamarack.regions.models import Region
from tamarack.trails.models import Trail
from tests.factories import create_alert_group, create_region, create_trail
from tests.imports.files import build_geojson, build_line
from tests.imports.support import get_counts, get_only_record, import_content, list_records

ONE_BAD_ROW = "id,name\n1,Lakes\n2,"


def get_revision_time():
    with open_transaction() as session:
        return get_latest_revision(session.connection()).time


def call_before_saving(action, times=1):
    """Return a progress callback that calls `action` between planning and locking."""
    remaining = [action] * times

    def report_progress(stage, fraction):
        if (stage, fraction) == ("saving", 0) and remaining:
            remaining.pop()()

    return report_progress


def test_rejected_row_stops_the_import():
    import_content("regions", ONE_BAD_ROW)

    assert list_records(Region) == []


def test_skipping_imports_the_valid_rows():
    import_content("regions", ONE_BAD_ROW, skip_rejected=True)

    assert get_only_record(Region).name == "Lakes"


def test_unchanged_import_logs_no_revision():
    import_content("regions", "name\nLakes")
    revision_time = get_revision_time()

    import_content("regions", "name\nLakes")

    assert get_revision_time() == revision_time


def test_import_is_recorded_in_the_history():
    import_content("regions", "name\nLakes")

    with open_transaction() as session:
        entry = session.scalars(select(HistoryEntry)).one()
    assert (entry.author_name, entry.record_label) == ("Command line", "Lakes")


def test_update_increments_the_version_so_that_open_forms_conflict():
    region = create_region(name="Lakes")

    import_content("regions", "id,name\n4,Lakes")

    assert get_only_record(Region).version == region.version + 1


def test_update_records_the_previous_value():
    import_content("regions", "id,name\n4,Lakes")

    import_content("regions", "id,name\n4,Ponds")

    with open_transaction() as session:
        entry = session.scalars(select(HistoryEntry).where(HistoryEntry.action == "updated")).one()
    assert entry.changes == [{"field": "name", "previous": "Lakes", "current": "Ponds"}]


def test_imported_trail_reaches_visitors(client, park):
    import_content("trails", build_geojson(build_line(name="Gorge")))

    trails = client.get(f"/properties/{park.id}/map").json()["trails"]
    assert [trail["name"] for trail in trails] == ["Gorge"]


def test_content_lock_is_free_until_the_rows_are_staged(park):
    is_free_by_stage = {}

    def try_lock(stage, fraction):
        with open_transaction() as session:
            is_free = session.scalar(select(func.pg_try_advisory_xact_lock(CONTENT_LOCK_KEY)))
        is_free_by_stage[stage] = is_free and is_free_by_stage.get(stage, True)

    import_content("trails", build_geojson(build_line()), try_lock)

    assert is_free_by_stage == dict.fromkeys(["reading", "checking", "matching", "saving"], True)


def test_trail_created_during_planning_is_not_duplicated(park):
    interfere = call_before_saving(lambda: create_trail(property_id=park.id))

    import_content("trails", build_geojson(build_line(name="Gorge Trail")), interfere)

    assert len(list_records(Trail)) == 1


def test_alerts_posted_during_planning_do_not_stop_the_import(park):
    interfere = call_before_saving(lambda: create_alert_group(property_ids=[park.id]), times=9)

    report = import_content("trails", build_geojson(build_line()), interfere)

    assert get_counts(report) == {"created": 1}


def test_constant_editing_stops_the_import():
    with pytest.raises(FileError, match="nothing was imported"):
        import_content("regions", "name\nLakes", call_before_saving(create_region, times=9))
