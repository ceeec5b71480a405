"""Finds the header and rows of a table, and reads CSV files."""

import csv
import re
from collections.abc import Iterable, Iterator
from io import StringIO
from itertools import chain, islice, zip_longest
from typing import NamedTuple

from openpyxl.utils import get_column_letter

from tamarack.body_limits import MEGABYTE
from tamarack.exports.formulas import unescape_formula
from tamarack.imports.errors import FileError
from tamarack.imports.limits import MAX_FILE_MEGABYTES
from tamarack.imports.readers.source import Row, Source, format_cell
from tamarack.imports.text import collapse_whitespace, format_count

DELIMITERS = ",;\t|"
HEADER_SEARCH_ROWS = 30
HEADER_SEARCH_CHARACTERS = 200_000
MAX_COLUMNS = 2000
SEPARATOR_ROW = re.compile(r"[-=_*#:\s]*")
EXTRA_CELLS_MESSAGE = (
    "It has more cells than the header, so its columns may have shifted. "
    "Put quotation marks around any cell that contains the separator."
)

# One cell can hold the WKT of a long trail.
csv.field_size_limit(MAX_FILE_MEGABYTES * MEGABYTE)


class NumberedRow(NamedTuple):
    number: int
    cells: list[str]


def number_rows(records: Iterable[Iterable[object]]) -> Iterator[NumberedRow]:
    """Yield the rows that have content, numbered as a spreadsheet shows them."""
    for number, record in enumerate(records, start=1):
        cells = [unescape_formula(format_cell(value)) for value in record]
        if not all(SEPARATOR_ROW.fullmatch(cell) for cell in cells):
            yield NumberedRow(number, cells)


def score_header(source: Source, cells: list[str]) -> tuple[int, int]:
    """Rank a candidate header row by its recognized cells, then by its filled cells."""
    filled = {cell for cell in cells[:MAX_COLUMNS] if cell}
    return sum(source.is_known_header(cell) for cell in filled), len(filled)


def build_headers(cells: list[str]) -> list[str]:
    if len(cells) > MAX_COLUMNS:
        raise FileError(f"This file has too many columns. The limit is {MAX_COLUMNS:,}.")
    headers: list[str] = []
    for index, cell in enumerate(cells, start=1):
        header, letter = collapse_whitespace(cell), get_column_letter(index)
        is_usable = header and header not in headers
        headers.append(header if is_usable else f"{header} column {letter}".strip())
    return headers


def read_table(source: Source, name: str, rows: Iterator[NumberedRow]) -> None:
    first_rows = list(islice(rows, HEADER_SEARCH_ROWS))
    if not first_rows:
        return
    header_row = max(first_rows, key=lambda row: score_header(source, row.cells))
    header_index = first_rows.index(header_row)
    if header_index:
        source.notes.append(
            f"The header of {name} is in row {header_row.number}. "
            f"Left out: {format_count(header_index, 'row')} above it."
        )
    headers = build_headers(header_row.cells)
    layer = source.add_layer(name, has_geometry=False)
    layer.header_score = score_header(source, header_row.cells)[0]
    for number, cells in chain(first_rows[header_index + 1 :], rows):
        # Printed reports and concatenated files repeat the header.
        if cells != header_row.cells:
            values = dict(zip_longest(headers, cells[: len(headers)], fillvalue=""))
            error = EXTRA_CELLS_MESSAGE if any(cells[len(headers) :]) else None
            source.add_row(Row(f"Row {number}", values, error=error))


def split_lines(text: str) -> Iterator[str]:
    # A strict reader refuses spaces after a closing quotation mark.
    return (line.rstrip(" \n") + "\n" for line in StringIO(text, newline=None))


def choose_delimiter(source: Source, text: str) -> str:
    """Return the delimiter that gives the best header. `csv.Sniffer` fails on titles and WKT."""

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        lines = split_lines(text[:HEADER_SEARCH_CHARACTERS])
        records = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
        rows = islice(number_rows(records), HEADER_SEARCH_ROWS)
        return max((score_header(source, row.cells) for row in rows), default=(0, 0))

    return max(DELIMITERS, key=score_delimiter)


def read_csv(source: Source, name: str, text: str) -> None:
    delimiter = choose_delimiter(source, text)
    # Without `strict`, an unclosed quotation mark turns every later row into one cell.
    reader = csv.reader(split_lines(text), delimiter=delimiter, skipinitialspace=True, strict=True)

    def read_records() -> Iterator[list[str]]:
        row_count = 0
        try:
            for record in reader:
                yield record
                row_count += 1
        except csv.Error as error:
            raise FileError(
                f"Row {row_count + 1} has a quotation mark that is misplaced or never closed."
            ) from error

    read_table(source, name, number_rows(read_records()))
