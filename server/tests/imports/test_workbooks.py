from io import BytesIO

from openpyxl import load_workbook

from tamarack.properties.models import Property, PropertyType
from tests.imports.files import build_workbook
from tests.imports.support import import_content, list_records

HEADER = ["Type", "Name", "Region", "Lat", "Lng"]


def import_types(rows, *merged_ranges):
    workbook = load_workbook(BytesIO(build_workbook(Places=[HEADER, *rows])))
    for cell_range in merged_ranges:
        workbook.active.merge_cells(cell_range)
    output = BytesIO()
    workbook.save(output)
    import_content("properties", output.getvalue())
    return {record.name: record.type for record in list_records(Property)}


def test_merged_cell_applies_to_the_rows_that_it_spans():
    rows = [
        ["Campground", "Alder", "Lakes", 42.1, -76.1],
        [None, "Birch", "Lakes", 42.2, -76.2],
        [None, "Cedar", "Lakes", 42.3, -76.3],
    ]

    assert import_types(rows, "A2:A3") == {
        "Alder": PropertyType.CAMPGROUND,
        "Birch": PropertyType.CAMPGROUND,
        "Cedar": PropertyType.PARK,
    }


def test_record_whose_cells_all_span_two_rows_is_read_once():
    rows = [["Campground", "Alder", "Lakes", 42.1, -76.1]]

    import_types(rows, *(f"{column}2:{column}3" for column in "ABCDE"))

    assert len(list_records(Property)) == 1
