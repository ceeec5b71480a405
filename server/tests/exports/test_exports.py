import csv
from datetime import UTC, datetime

import pytest
from typer.testing import CliRunner

from tamarack.cli import app
from tamarack.events.models import Event
from tamarack.map_features.models import MapFeature
from tamarack.properties.models import Property
from tamarack.regions.models import Region
from tamarack.trails.geometry import build_segment
from tamarack.trails.models import Trail
from tests.factories import (
    create_amenity,
    create_event,
    create_map_feature,
    create_property,
    create_region,
    create_trail,
    delete_record,
)
from tests.imports.files import DETACHED_LINE, EAST_LINE, NORTH_LINE
from tests.imports.support import get_counts, import_content, list_records

MODELS = {
    "regions": Region,
    "properties": Property,
    "trails": Trail,
    "map-features": MapFeature,
    "events": Event,
}
AWKWARD_TEXT = '=SUM(A1); "Côte", l’été\n\n- second line'


@pytest.fixture
def export_file(tmp_path):
    def export(kind, suffix):
        path = tmp_path / f"export.{suffix}"
        assert CliRunner().invoke(app, ["export", str(path), "--kind", kind]).exit_code == 0
        return path

    return export


@pytest.fixture
def content():
    """Two records of each kind, with equal names where the kind allows that."""
    bounds = {"n": 43.5, "s": 41.0, "e": -73.0, "w": -75.25}
    regions = [create_region(name="@Lakes", custom_bounds=bounds), create_region(name="12")]
    park = create_property(
        region_id=regions[0].id,
        type="golf_course",
        lat=42.123456789,
        time_zone="America/Chicago",
        summary=AWKWARD_TEXT,
        phone="+1 555 0100",
        website_url="https://example.org/a?b=c",
        fees=[{"label": "Entry", "amountCents": 800, "unit": "per_vehicle"}],
        know_before_you_go=["No dogs; no drones"],
        amenity_ids=[create_amenity(name="Food, drinks").id, create_amenity(name="Docks").id],
    )
    create_property(region_id=regions[1].id)
    for trail_id, lines in {"a": [EAST_LINE, DETACHED_LINE], "b": [NORTH_LINE]}.items():
        segments = [build_segment(f"{trail_id}-{i}", f"-{i}", line) for i, line in enumerate(lines)]
        values = {"difficulty": "hard", "surface": "Gravel, rock", "accessible": False}
        create_trail(id=trail_id, property_id=park.id, segments=segments, **values)
    create_map_feature(property_id=park.id, description=AWKWARD_TEXT, accessible=True)
    create_map_feature(property_id=park.id, name="'=Quoted", kind="other")
    # The local time 01:30 occurs twice on this day.
    for hour in (6, 7):
        start = datetime(2027, 11, 7, hour, 30, 15, 250_000, tzinfo=UTC)
        create_event(property_id=park.id, start=start, description=AWKWARD_TEXT)


def get_values(model):
    return {record.id: record.get_history_values() for record in list_records(model)}


@pytest.mark.parametrize("suffix", ["csv", "geojson"])
@pytest.mark.parametrize("kind", MODELS)
@pytest.mark.usefixtures("content")
def test_export_imports_back_unchanged(export_file, kind, suffix):
    report = import_content(kind, export_file(kind, suffix).read_bytes())

    assert get_counts(report) == {"unchanged": 2}


@pytest.mark.parametrize("suffix", ["csv", "geojson"])
@pytest.mark.parametrize("kind", ["properties", "trails", "map-features", "events"])
@pytest.mark.usefixtures("content")
def test_export_restores_deleted_records(export_file, kind, suffix):
    expected = get_values(MODELS[kind])
    path = export_file(kind, suffix)
    for record in list_records(MODELS[kind]):
        delete_record(record)

    import_content(kind, path.read_bytes())

    assert get_values(MODELS[kind]) == expected


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@A1"])
def test_cell_that_starts_like_a_formula_stays_text(export_file, name):
    create_region(name=name)

    with export_file("regions", "csv").open(encoding="utf-8-sig") as file:
        assert next(csv.DictReader(file))["Name"] == f"'{name}"


def test_existing_file_is_not_overwritten(tmp_path):
    path = tmp_path / "parks.csv"
    path.write_text("original")

    result = CliRunner().invoke(app, ["export", str(path), "--kind", "regions"])

    assert (result.exit_code, path.read_text()) == (2, "original")


def test_console_downloads_an_export(editor_client):
    create_property()

    response = editor_client.get("/admin/exports/properties", params={"format": "geojson"})

    assert "tamarack-properties.geojson" in response.headers["Content-Disposition"]
    assert response.json()["features"][0]["geometry"]["coordinates"] == [-74, 42]
