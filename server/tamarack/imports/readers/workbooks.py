"""Reads XLSX workbooks."""

import re
import warnings
from collections import defaultdict
from collections.abc import Iterable, Iterator
from datetime import datetime, time
from io import BytesIO

from openpyxl.cell import Cell, MergedCell
from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import column_index_from_string

from tamarack.imports.errors import FileError
from tamarack.imports.readers.source import Source
from tamarack.imports.readers.tables import number_rows, read_table

VERTICAL_MERGE = re.compile(rb'mergeCell ref="([A-Z]+)(\d+):\1(\d+)"')

# The last row number of each merged cell, by its first row number and then its column index.
Merges = dict[int, dict[int, int]]


def get_cell_value(cell: Cell | MergedCell) -> object:
    """Only its format tells a date from midnight on that date."""
    value = cell.value
    if isinstance(value, datetime) and value.time() == time.min:
        return value if "h" in cell.number_format.lower() else value.date()
    return value


def find_vertical_merges(sheet_xml: bytes) -> Merges:
    """openpyxl reports merged cells only when it holds the whole sheet in memory."""
    merges: Merges = defaultdict(dict)
    for column, first_row, last_row in VERTICAL_MERGE.findall(sheet_xml):
        merges[int(first_row)][column_index_from_string(column.decode()) - 1] = int(last_row)
    return merges


def fill_merged_cells(
    records: Iterable[Iterable[object]], merges: Merges
) -> Iterator[list[object]]:
    """Repeat a merged cell's value in each row that it spans, unless that row is empty."""
    spans: dict[int, tuple[object, int]] = {}
    for row_number, record in enumerate(records, start=1):
        values = dict(enumerate(record))
        if any(value is not None for value in values.values()):
            spans = {index: span for index, span in spans.items() if span[1] >= row_number}
            values |= {index: value for index, (value, _) in spans.items()}
        for index, last_row in merges.get(row_number, {}).items():
            spans[index] = (values.get(index), last_row)
        yield [values.get(index) for index in range(max(values, default=-1) + 1)]


def read_workbook(source: Source, content: bytes) -> None:
    # openpyxl warns about styles and extensions, none of which are read here.
    with warnings.catch_warnings(action="ignore", category=UserWarning):
        try:
            reader = ExcelReader(BytesIO(content), read_only=True, data_only=True, keep_links=False)
            reader.read()
            paths = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
            for sheet in reader.wb.worksheets:
                merges = find_vertical_merges(reader.archive.read(paths[sheet.title]))
                # Some programs declare a wrong size, at which openpyxl would stop reading.
                sheet.reset_dimensions()
                records = (map(get_cell_value, row) for row in sheet.iter_rows())
                read_table(source, sheet.title, number_rows(fill_merged_cells(records, merges)))
        except FileError:
            raise
        except Exception as error:
            # openpyxl has no exception type of its own for malformed content.
            raise FileError(
                "This workbook is damaged or declares XML entities. Save it again from Excel."
            ) from error
