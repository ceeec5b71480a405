import pytest

from tamarack.amenities.models import Amenity
from tamarack.properties.models import Property
from tamarack.regions.models import Region
from tests.factories import create_amenity, create_property, create_region, update_record
from tests.imports.files import build_geojson, build_point
from tests.imports.support import (
    get_counts,
    get_only_record,
    get_only_rejection,
    import_content,
    list_records,
)


def import_properties(content, **options):
    return import_content("properties", content, **{"region": "Lakes"} | options)


def get_amenity_names():
    amenity_ids = get_only_record(Property).amenity_ids
    return [amenity.name for amenity in list_records(Amenity) if amenity.id in amenity_ids]


@pytest.mark.parametrize(
    ("category", "expected"),
    [
        ("State Park Preserve", "park"),
        ("State Historic Park", "historic_site"),
        ("Marine Facility", "boat_launch"),
        ("GOLF_COURSE", "golf_course"),
        ("Other", "park"),
    ],
)
def test_category_gives_the_type(category, expected):
    import_properties(f"Name,Category,Lat,Lon\nElm,{category},42,-74")

    assert get_only_record(Property).type == expected


def test_property_of_an_unknown_type_is_listed():
    report = import_properties("Name,Category,Lat,Lon\nElm Island,Other,42,-74")

    assert any("“Other”" in note and "Elm Island" in note for note in report.notes)


def test_chosen_value_gives_the_type():
    import_properties("Name,Type,Lat,Lon\nElm,BL,42,-74", values={"type": {"bl": "Boat launch"}})

    assert get_only_record(Property).type == "boat_launch"


def test_name_header_gives_the_type():
    import_properties("Campground,Y,X\nElm,42,-74")

    assert get_only_record(Property).type == "campground"


def test_point_file_gives_properties():
    import_properties(build_geojson(build_point((-74.5, 42.5), PARK_NAME="Elm")))

    record = get_only_record(Property)
    assert (record.name, record.lat, record.lng) == ("Elm", 42.5, -74.5)


def test_flags_become_amenities():
    import_properties("Name,Lat,Lon,Camp,Golf,Beach,Playground,Audited\nElm,42,-74,Y,N,Y-M,,Y")

    assert get_amenity_names() == ["Beach", "Camping"]


def test_flag_uses_the_existing_amenity():
    create_amenity(name="Campsites", icon="camping")

    import_properties("Name,Lat,Lon,Camp\nElm,42,-74,yes")

    assert get_amenity_names() == ["Campsites"]


def test_flags_keep_amenities_that_the_file_lacks():
    amenities = [create_amenity(name=name) for name in ("Golf", "Showers")]
    create_property(name="Elm", amenity_ids=[amenity.id for amenity in amenities])

    import_properties("Name,Lat,Lon,Golf\nElm,42,-74,N")

    assert get_amenity_names() == ["Showers"]


@pytest.mark.parametrize("text", ["4", "04", "4.0", "Region 4", "lakes", "Lakes Region"])
def test_region_is_found_by_number_or_name(text):
    region = create_region(name="Lakes", external_id="4")

    import_content("properties", f"Name,Region,Lat,Lon\nElm,{text},42,-74")

    assert get_only_record(Property).region_id == region.id


def test_unknown_region_number_is_rejected():
    report = import_content("properties", "Name,Region,Lat,Lon\nElm,4,42,-74")

    assert "Import the regions first" in get_only_rejection(report).message


def test_misspelled_region_is_rejected():
    create_region(name="Northern Lakes")

    report = import_content("properties", "Name,Region,Lat,Lon\nElm,Nothern Lakes,42,-74")

    assert "Did you mean “Northern Lakes”?" in get_only_rejection(report).message


def test_new_region_name_creates_the_region():
    import_content("properties", "Name,Region,Lat,Lon\nElm,Coast,42,-74\nOak,coast,43,-74")

    assert get_only_record(Region).name == "Coast"


def test_row_without_a_region_takes_that_of_the_nearest_property(park):
    create_property(name="Far", lat=43.5)

    import_content("properties", "Name,Lat,Lon\nAlder,42.2,-74")

    assert list_records(Property)[0].region_id == park.region_id


def test_address_without_a_scheme_gets_https():
    import_properties("Name,Lat,Lon,URL\nElm,42,-74,www.example.org/elm")

    assert get_only_record(Property).website_url == "https://www.example.org/elm"


def test_address_that_is_no_web_address_is_rejected():
    report = import_properties("Name,Lat,Lon,URL\nElm,42,-74,javascript:alert(1)")

    assert get_only_rejection(report).header == "URL"


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        (-74, 42, "swapped"),
        (-119, 37, "swapped"),
        (42, 74, "minus sign"),
        (0, 0, "0, 0"),
        (420, -74, "out of range"),
        (4_650_000, 500_000, "projected"),
        ("", "", "no coordinates"),
    ],
)
@pytest.mark.usefixtures("park")
def test_wrong_position_names_the_cause(lat, lng, expected):
    report = import_properties(f"Name,Lat,Lon\nElm,{lat},{lng}")

    assert expected in get_only_rejection(report).message


def test_one_swapped_row_is_found_by_the_others():
    report = import_properties("Name,Lat,Lon\nA,48,11\nB,48.5,11.5\nC,11.2,48.2")

    assert get_only_rejection(report).location == "Row 4"


def test_equal_names_are_matched_by_position_in_any_order():
    rows = ["Long Point,42,-74", "Long Point,42.005,-74", "Long Point,43,-74"]
    import_properties("\n".join(["Name,Lat,Lon", *rows]))

    report = import_properties("\n".join(["Name,Lat,Lon", *reversed(rows)]))

    assert get_counts(report) == {"unchanged": 3}


@pytest.mark.parametrize(("lat", "expected"), [(42.008, "updated"), (42.01, "created")])
@pytest.mark.usefixtures("park")
def test_name_matches_within_one_kilometer(lat, expected):
    report = import_properties(f"Name,Lat,Lon\nCedar Falls,{lat},-74")

    assert get_counts(report) == {expected: 1}


def test_id_matches_a_property_that_moved():
    import_properties("ID,Name,Lat,Lon\n7,Elm,42,-74")

    report = import_properties("ID,Name,Lat,Lon\n7,Elm,43,-74")

    assert get_counts(report) == {"updated": 1}


def test_ids_of_an_unrelated_file_overwrite_nothing():
    import_properties("ID,Name,Lat,Lon\n1,Elm,42,-74\n2,Oak,42.5,-74")

    report = import_properties("ID,Name,Lat,Lon\n1,Ash,43,-74\n2,Fir,43.5,-74")

    assert get_counts(report) == {"created": 2}


def test_row_numbers_that_shifted_rename_nothing():
    first_rows = "ID,Name,Lat,Lon\n1,Elm,42,-74\n2,Oak,42.5,-74\n"
    import_properties(f"{first_rows}3,Ash,43,-74")
    ash = list_records(Property)[0]

    import_properties(f"{first_rows}3,Fir,43.5,-74\n4,Ash,43,-74")

    assert list_records(Property)[0].id == ash.id


def test_id_matches_a_property_that_was_renamed_and_moved():
    import_properties("ID,Name,Lat,Lon\n1,Elm,42,-74\n2,Oak,42.5,-74")

    report = import_properties("ID,Name,Lat,Lon\n1,Elm,42,-74\n2,Ash,43,-74")

    assert get_counts(report) == {"unchanged": 1, "updated": 1}


def test_repeated_ids_are_ignored():
    report = import_properties("ID,Name,Lat,Lon\n0,Elm,42,-74\n0,Oak,42.5,-74")

    assert get_counts(report) == {"created": 2}


def test_importing_again_keeps_what_staff_entered():
    content = "Name,Category,Lat,Lon,Phone\nElm,Other,42,-74,"
    import_properties(content)
    update_record(get_only_record(Property), summary="Quiet.", phone="555-0100", type="trail")

    assert get_counts(import_properties(content)) == {"unchanged": 1}


@pytest.mark.parametrize(
    "text", ["42°30'00.0\"N 74°15'00.0\"W", "N42 30.000, W74 15.000", "42.5 -74.25", "N42.5 W74.25"]
)
def test_position_in_one_cell(text):
    import_properties(f"Name\tGPS\nElm\t{text}")

    record = get_only_record(Property)
    assert (record.lat, record.lng) == (42.5, -74.25)


def test_easting_with_one_thousands_separator():
    import_properties('Name,Easting,Northing\nElm,"500,000","4,650,000"', crs="EPSG:26918")

    # The central meridian of UTM zone 18.
    assert get_only_record(Property).lng == pytest.approx(-75, abs=0.001)


def test_first_file_without_minus_signs_is_found_by_the_time_zone():
    report = import_properties("Name,Lat,Lon\nElm,42 30 00,74 15 00")

    assert "minus sign" in get_only_rejection(report).message


def test_yes_no_column_is_never_the_name():
    report = import_properties("Label,Campground,Lat,Lon\nElm,Y,42,-74\nOak,N,43,-74")

    assert "No column was found for “Name”" in report.problem


def test_html_summary_becomes_text():
    import_properties("Name,Lat,Lon,Summary\nElm,42,-74,<p>Bluffs &amp; lake.</p><p>Quiet.</p>")

    assert get_only_record(Property).summary == "Bluffs & lake.\nQuiet."


def test_parcels_with_one_name_become_one_property_in_the_largest():
    small = "POLYGON ((-74.1 42, -74.099 42, -74.099 42.001, -74.1 42.001, -74.1 42))"
    large = "POLYGON ((-74.01 42, -73.99 42, -74 42.02, -74.01 42))"

    import_properties(f"Name;WKT\nElm;{small}\nElm;{large}")

    assert get_only_record(Property).lng == pytest.approx(-74)


@pytest.mark.parametrize(
    "row",
    ["Elm State Park,42.05,-74", "Elm State Historic Site,42,-74", "Alder State Park,42.0002,-74"],
    ids=["moved 5 km", "redesignated", "renamed and moved 20 m"],
)
def test_later_edition_of_a_file_updates_a_changed_property(row):
    first_rows = "Name,Lat,Lon\nOak,43,-74\nFir,44,-74\n"
    import_properties(f"{first_rows}Elm State Park,42,-74")

    assert get_counts(import_properties(first_rows + row)) == {"unchanged": 2, "updated": 1}


@pytest.mark.usefixtures("park")
def test_new_property_with_an_existing_name_is_reported():
    report = import_properties("Name,Lat,Lon\nCedar Falls State Park,43,-74")

    assert any("already has the name" in note for note in report.notes)
