import pytest

from tamarack.alerts.models import AlertGroup
from tamarack.trails.geometry import build_segment
from tamarack.trails.models import Trail
from tests.factories import create_alert_group, create_property, create_trail, update_record
from tests.imports.files import (
    DETACHED_LINE,
    EAST_LINE,
    NORTH_LINE,
    build_geojson,
    build_line,
    build_zip,
)
from tests.imports.support import (
    get_counts,
    get_only_record,
    get_only_rejection,
    import_content,
    list_records,
)

pytestmark = pytest.mark.usefixtures("park")


def import_lines(*features, **options):
    return import_content("trails", build_geojson(*features), **options)


def test_rows_with_one_name_become_one_trail():
    import_lines(build_line(EAST_LINE, name="Gorge"), build_line(NORTH_LINE, name="GORGE "))

    assert get_only_record(Trail).length_m == pytest.approx(826 + 1112, abs=1)


def test_one_name_in_two_properties_makes_two_trails():
    create_property(name="Elm", lat=42.055)

    import_lines(build_line(EAST_LINE, name="Blue"), build_line(DETACHED_LINE, name="Blue"))

    assert len({trail.property_id for trail in list_records(Trail)}) == 2


def test_unnamed_lines_are_grouped_where_they_connect():
    import_lines(
        build_line(EAST_LINE, name="none"),
        build_line(DETACHED_LINE, name=" "),
        build_line(NORTH_LINE, name="Unnamed"),
    )

    trails = sorted((trail.segment_count, trail.name) for trail in list_records(Trail))
    assert trails == [(1, "Unnamed trail"), (2, "Unnamed trail")]


@pytest.mark.parametrize("name", ["Saint Mary's", "ST. MARYS STATE PARK", "St Marys SP"])
def test_property_column_tolerates_suffixes_and_punctuation(name):
    expected = create_property(name="St. Mary’s State Park Preserve", lat=42.3)

    import_lines(build_line(Facility=name))

    assert get_only_record(Trail).property_id == expected.id


def test_equal_property_names_are_settled_by_distance():
    create_property(name="Long Point", lat=44)
    expected = create_property(name="Long Point", lat=42.1)

    import_lines(build_line(Park="Long Point"))

    assert get_only_record(Trail).property_id == expected.id


def test_similar_property_name_nearby_wins_over_the_nearest():
    expected = create_property(name="Alma Brewster Reed", lat=42.05)

    import_lines(build_line(Park="Alma B. Reed"))

    assert get_only_record(Trail).property_id == expected.id


def test_unknown_property_with_none_nearby_is_rejected():
    report = import_lines(build_line(DETACHED_LINE, Park="Quartz Ledge"))

    assert "no property “Quartz Ledge”" in get_only_rejection(report).message


def test_chosen_property_overrides_the_column():
    expected = create_property(name="Elm", lat=42.3)

    import_lines(build_line(Park="Cedar Falls"), property="elm")

    assert get_only_record(Trail).property_id == expected.id


def test_unknown_chosen_property_suggests_a_name():
    report = import_lines(build_line(), property="Ceder Falls")

    assert "Did you mean “Cedar Falls State Park”?" in report.problem


def test_preview_shows_the_nearest_property():
    assert import_lines(build_line()).records[0].parent_name == "Cedar Falls State Park"


def test_line_far_from_every_property_is_rejected():
    report = import_lines(build_line([[-119, 37], [-119, 37.1]]))

    assert get_only_rejection(report).option == "property"


@pytest.mark.parametrize("text", [None, "3", "Easy to moderate", "not difficult"])
def test_difficulty_is_never_invented(text):
    import_lines(build_line(difficulty=text))

    assert get_only_record(Trail).difficulty is None


def test_trail_takes_its_hardest_rating():
    import_lines(*(build_line(name="Gorge", difficulty=text) for text in ("Easy", "Strenuous")))

    assert get_only_record(Trail).difficulty == "hard"


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["Y", "yes"], True),
        (["Y", "N"], False),
        (["Y", ""], None),
        (["Unknown"], None),
        (["Y/N"], None),
        (["Not accessible"], False),
    ],
)
def test_trail_is_accessible_only_if_every_row_says_so(texts, expected):
    import_lines(*(build_line(name="Gorge", ADA=text) for text in texts))

    assert get_only_record(Trail).accessible is expected


def test_numeric_codes_are_no_accessibility():
    import_lines(build_line(name="A", ADA="1"), build_line(name="B", ADA="2"))

    assert [trail.accessible for trail in list_records(Trail)] == [None, None]


def test_surfaces_are_listed_longest_first_without_codes():
    lines = [(EAST_LINE, "Asphalt"), (NORTH_LINE, "Gravel"), (DETACHED_LINE, "2")]

    import_lines(*(build_line(line, name="Gorge", surface=text) for line, text in lines))

    assert get_only_record(Trail).surface == "Gravel, Asphalt"


def test_importing_again_in_another_order_changes_nothing():
    features = [build_line(EAST_LINE), build_line(NORTH_LINE), build_line(DETACHED_LINE)]
    import_lines(*features)

    assert get_counts(import_lines(*reversed(features))) == {"unchanged": 2}


def test_new_geometry_keeps_the_id_and_its_alert(park):
    trail = create_trail(property_id=park.id)
    create_alert_group(property_ids=[park.id], trail_id=trail.id)

    import_lines(build_line(NORTH_LINE, name="Gorge Trail"))

    assert get_only_record(Trail).segments[0]["coordinates"] == NORTH_LINE
    assert get_only_record(AlertGroup).trail_id == trail.id


def test_new_geometry_keeps_what_staff_entered(park):
    segments = [build_segment("a", "Stone steps", EAST_LINE)]
    create_trail(property_id=park.id, name="Gorge", difficulty="hard", segments=segments)

    import_lines(build_line(EAST_LINE, name="Gorge"), build_line(NORTH_LINE, name="Gorge"))

    trail = get_only_record(Trail)
    assert (trail.difficulty, [s["name"] for s in trail.segments]) == ("hard", ["Stone steps", ""])


def test_unnamed_line_keeps_the_name_that_staff_gave_it():
    import_lines(build_line())
    update_record(get_only_record(Trail), name="Fern Spur")

    assert get_counts(import_lines(build_line())) == {"unchanged": 1}


def test_unnamed_trail_that_grew_is_updated():
    import_lines(build_line(EAST_LINE))

    assert get_counts(import_lines(build_line(EAST_LINE), build_line(NORTH_LINE))) == {"updated": 1}


def test_other_unnamed_line_replaces_nothing():
    import_lines(build_line(EAST_LINE))

    assert get_counts(import_lines(build_line(NORTH_LINE))) == {"created": 1}


def test_new_nearer_property_causes_no_duplicate():
    import_lines(build_line(name="Gorge"))
    create_property(name="Elm", lng=-73.99)

    assert get_counts(import_lines(build_line(name="Gorge"))) == {"unchanged": 1}


@pytest.mark.parametrize("name", ["Gorge", None])
def test_skipped_row_removes_no_segment(name):
    import_lines(build_line(EAST_LINE, name=name), build_line(NORTH_LINE, name=name))
    broken = build_line(name=name) | {"geometry": None}

    import_lines(build_line(EAST_LINE, name=name), broken, skip_rejected=True)

    assert get_only_record(Trail).segment_count == 2


def test_headers_cut_to_ten_characters_are_recognized():
    import_lines(build_line(TRAIL_DIFF="Moderate", SURFACE_TY="Rock"))

    trail = get_only_record(Trail)
    assert (trail.difficulty, trail.surface) == ("moderate", "Rock")


def test_layers_may_name_one_field_differently():
    layers = {
        "a.geojson": build_geojson(build_line(EAST_LINE, TRAIL_NAME="Gorge")),
        "b.geojson": build_geojson(build_line(DETACHED_LINE, Name="Rim")),
    }

    import_content("trails", build_zip(layers))

    assert [trail.name for trail in list_records(Trail)] == ["Gorge", "Rim"]


def test_download_that_arcgis_cut_short_is_reported():
    content = build_geojson(build_line(), properties={"exceededTransferLimit": True})

    assert any("incomplete" in note for note in import_content("trails", content).notes)


def test_later_edition_of_a_file_updates_a_trail_that_was_renamed_and_extended():
    others = [build_line(DETACHED_LINE, name=name) for name in ("Fern", "Moss")]
    import_lines(*others, build_line(NORTH_LINE, name="Gorge"))

    report = import_lines(
        *others, *(build_line(line, name="Rim") for line in (NORTH_LINE, EAST_LINE))
    )

    assert get_counts(report) == {"unchanged": 2, "updated": 1}


def test_unrelated_trail_that_shares_a_line_replaces_nothing():
    import_lines(build_line(NORTH_LINE, name="Gorge"))

    report = import_lines(*(build_line(line, name="Rim") for line in (NORTH_LINE, EAST_LINE)))

    assert get_counts(report) == {"created": 1}
