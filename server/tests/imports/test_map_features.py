import pytest

from tamarack.map_features.models import MapFeature
from tests.factories import update_record
from tests.imports.files import build_geojson, build_kml, build_point
from tests.imports.support import get_counts, get_only_record, import_content

pytestmark = pytest.mark.usefixtures("park")

# About 330 m north of the default point.
NEARBY = (-74, 42.003)


def import_points(*features, **options):
    return import_content("map-features", build_geojson(*features), **options)


@pytest.mark.parametrize(
    ("properties", "expected"),
    [
        ({"TYPE": "Picnic Table/Area"}, "picnic"),
        ({"TYPE": "Vault toilets"}, "restroom"),
        ({"TYPE": "Gate", "name": "North Beach"}, "other"),
        ({"name": "Beach Road Parking"}, "parking"),
        ({"Symbol": "Flag, Blue", "name": "North Parking"}, "parking"),
        ({"name": "Beach Road Gate"}, "other"),
    ],
)
def test_kind(properties, expected):
    import_points(build_point(**properties))

    assert get_only_record(MapFeature).kind == expected


def test_unnamed_point_is_named_after_its_type():
    import_points(build_point(TYPE="ROAD_GATE"))

    assert get_only_record(MapFeature).name == "Road gate"


def test_accessibility_is_never_invented():
    import_points(build_point(name="Lot", accessible="partly"))

    assert get_only_record(MapFeature).accessible is None


def test_rows_with_a_value_that_the_editor_left_out_are_reported():
    features = [build_point(type="Label"), build_point(NEARBY, type="Parking")]

    report = import_points(*features, values={"kind": {"Label": "skip"}})

    assert get_only_record(MapFeature).kind == "parking"
    assert "Left out as you chose (1 row): “Label”." in report.notes


def test_repeated_names_and_ids_import_again_unchanged():
    features = [build_point(Id=0, Name="Alder"), build_point(NEARBY, Id=0, Name="Alder")]
    import_points(*features)

    assert get_counts(import_points(*reversed(features))) == {"unchanged": 2}


def test_named_feature_that_moved_is_updated():
    import_points(build_point(name="Alder Overlook"))

    assert get_counts(import_points(build_point(NEARBY, name="Alder Overlook"))) == {"updated": 1}


def test_another_restroom_nearby_is_a_new_one():
    import_points(build_point(name="Restroom"))

    assert get_counts(import_points(build_point(NEARBY, name="Restroom"))) == {"created": 1}


@pytest.mark.parametrize("source", ["Building", "Trailhead"])
def test_importing_again_keeps_what_staff_entered(source):
    import_points(build_point(type=source))
    update_record(get_only_record(MapFeature), name="Bathhouse", kind="restroom", accessible=True)

    assert get_counts(import_points(build_point(type=source))) == {"unchanged": 1}


def import_placemark(html, **extended_data):
    items = (
        f'<Data name="{key}"><value>{text}</value></Data>' for key, text in extended_data.items()
    )
    placemark = (
        f"<Placemark><name>North Lot</name><description><![CDATA[{html}]]></description>"
        f"<ExtendedData>{''.join(items)}</ExtendedData>"
        "<Point><coordinates>-74,42,0</coordinates></Point></Placemark>"
    )
    import_content("map-features", build_kml(placemark))


def test_my_maps_description_loses_the_repeated_columns():
    import_placemark("description: 40 spaces<br>Owner: DNR", description="40 spaces", Owner="DNR")

    assert get_only_record(MapFeature).description == "40 spaces"


def test_my_maps_description_of_columns_alone_is_empty():
    import_placemark("Owner: DNR<br>Notes: ", Owner="DNR", Notes="")

    assert get_only_record(MapFeature).description == ""


def test_blank_extended_data_keeps_the_placemark_name():
    import_placemark("", Name="")

    assert get_only_record(MapFeature).name == "North Lot"


@pytest.mark.parametrize(
    ("name", "lat"),
    [("Alder Overlook", 42.02), ("Birch Overlook", 42.00001)],
    ids=["moved 2 km", "renamed and moved 1 m"],
)
def test_later_edition_of_a_file_updates_a_changed_feature(name, lat):
    others = [build_point(NEARBY, name=name) for name in ("Gate", "Well")]
    import_points(*others, build_point(name="Alder Overlook"))

    report = import_points(*others, build_point((-74, lat), name=name))

    assert get_counts(report) == {"unchanged": 2, "updated": 1}
