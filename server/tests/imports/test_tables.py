"""Spreadsheets as people save them give the same result as a clean one."""

import pytest

from tamarack.imports.errors import FileError, RowError
from tamarack.imports.numbers import parse_coordinate
from tamarack.properties.models import Property
from tests.imports.files import build_workbook, build_zip
from tests.imports.support import get_only_record, get_only_rejection, import_content, list_records

NAME = "Côte d’Azur"
HEADER = "Name,Region,Latitude,Longitude"
ROW = f"{NAME},Lakes,42.5,-74.25"
CLEAN = f"{HEADER}\n{ROW}\n"
CELLS = [HEADER.split(","), [NAME, "Lakes", 42.5, -74.25]]

SPELLINGS = {
    "clean": CLEAN,
    "byte-order mark": CLEAN.encode("utf-8-sig"),
    "windows-1252": CLEAN.encode("cp1252"),
    "utf-16 with tabs": CLEAN.replace(",", "\t").encode("utf-16"),
    "carriage returns": CLEAN.replace("\n", "\r"),
    "semicolons and decimal commas": CLEAN.replace(",", ";").replace(".", ","),
    "title above the header": f"Our parks, 2027\n\n{CLEAN}",
    "separator line": f"sep=,\n{CLEAN}",
    "blank rows": f"{HEADER}\n,,,\n\n{ROW}\n  \n",
    "header case": f"{HEADER.upper()}\n{ROW}",
    "header remarks": f"Park_Name,Region,Lat (deg),Lon (deg)\n{ROW}",
    "stray spaces": CLEAN.replace(",", " , ").replace("Côte ", "Côte  "),
    "repeated header": CLEAN + HEADER,
    "repeated row": CLEAN + ROW,
    "decomposed accent": CLEAN.replace("ô", "o\u0302"),
    "position in one cell": f'Name,Region,Location\n{NAME},Lakes,"(42.5, -74.25)"',
    "wkt": f"Name,Region,the_geom\n{NAME},Lakes,POINT (-74.25 42.5)",
    "workbook": build_workbook(Parks=CELLS),
    "later sheet": build_workbook(Notes=[["Read me"], ["first"]], Parks=[["Title"], [], *CELLS]),
    "zipped": build_zip({"parks.csv": CLEAN}),
}


@pytest.mark.parametrize("spelling", SPELLINGS)
def test_spelling_gives_the_clean_result(spelling):
    import_content("properties", SPELLINGS[spelling])

    record = get_only_record(Property)
    assert (record.name, record.lat, record.lng) == (NAME, 42.5, -74.25)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("−74.25", -74.25),
        ("-74,25", -74.25),
        ("74.25 W", -74.25),
        ("W 74° 15.0'", -74.25),
        ("74°15'36\"W", -74.26),
        ("-74.25°", -74.25),
        ("4,228,117.5", 4228117.5),
        ("4.228.117,5", 4228117.5),
        ("4 228 117", 4228117),
    ],
)
def test_coordinate_spellings(text, expected):
    assert parse_coordinate(text, "lng", "lng") == pytest.approx(expected)


@pytest.mark.parametrize("text", ["inf", "74.25 N", "74.2.5", "about 74", "74 61", "1e999"])
def test_invalid_longitude_is_refused(text):
    with pytest.raises(RowError, match="isn’t a longitude"):
        parse_coordinate(text, "lng", "lng")


def test_utf_8_whose_only_special_character_is_a_minus_sign():
    import_content("properties", f"{HEADER}\nElm,Lakes,42.71,−76.55\nOak,Lakes,43.125,−75.2\n")

    assert [record.lng for record in list_records(Property)] == [-76.55, -75.2]


def test_rejection_counts_title_and_blank_rows():
    report = import_content("properties", f"Title\n\n{HEADER}\nElm,Lakes,north,-74")

    rejection = get_only_rejection(report)
    assert (rejection.location, rejection.header) == ("Row 4", "Latitude")
    assert "“north”" in rejection.message


def test_row_with_an_unquoted_separator_is_rejected():
    report = import_content("properties", f"{HEADER}\nElm, North,Lakes,42,-74")

    assert "more cells than the header" in get_only_rejection(report).message


def test_spreadsheet_error_is_rejected():
    report = import_content("properties", f"{HEADER}\n#REF!,Lakes,42,-74")

    assert "spreadsheet error" in get_only_rejection(report).message


def test_unclosed_quotation_mark_names_its_row():
    with pytest.raises(FileError, match="Row 3 has a quotation mark"):
        import_content("properties", f'{CLEAN}"Elm,Lakes,42,-74\nOak,Lakes,43,-74')


def test_chosen_column_overrides_the_suggestion():
    content = "Name,Signpost,Region,Lat,Lon\nP-17,Elm Hollow,Lakes,42,-74"

    import_content("properties", content, columns={"name": "signpost"})

    assert get_only_record(Property).name == "Elm Hollow"


def test_unknown_chosen_column_lists_the_headers():
    report = import_content("properties", CLEAN, columns={"name": "Signpost"})

    assert "Name, Region, Latitude, Longitude" in report.problem


def test_chosen_sheet_is_read():
    workbook = build_workbook(Old=CELLS, New=[CELLS[0], ["Elm", "Lakes", 42, -74]])

    import_content("properties", workbook, layer="new")

    assert get_only_record(Property).name == "Elm"


def test_table_without_coordinates_is_refused():
    report = import_content("properties", "Year,Facility,Visits\n2020,Elm,1200")

    assert "no coordinate columns" in report.problem
    assert list_records(Property) == []


@pytest.mark.parametrize("content", ["", HEADER])
def test_file_without_rows_is_refused(content):
    assert import_content("properties", content).problem == "This file has no rows to import."
