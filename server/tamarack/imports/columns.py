"""Maps a file's columns to fields."""

import re
from collections import Counter, defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass

from tamarack.imports.errors import FileError
from tamarack.imports.fields import FIELDS, GEOMETRY, ImportField
from tamarack.imports.readers.source import Row
from tamarack.imports.schemas import ImportOptions
from tamarack.imports.text import format_list, get_name_key, is_null, quote
from tamarack.imports.vocabulary import YES_NO

PROFILE_VALUE_LENGTH = 80
MAX_PROFILE_VALUES = 50
MAX_HEADER_LENGTH = 200
# A shapefile cuts its column names off at this length.
DBF_HEADER_LENGTH = 10
# WKT, or a pair of numbers. A "Location" column just as often holds an address.
GEOMETRY_TEXT = re.compile(r"SRID=|[A-Z ]+\(\s*[-(\d]|[\WNS]{0,2}\d+[.° ]([\d\W]|[NSEWº])+$", re.I)


@dataclass(frozen=True)
class Column:
    header: str
    # The first distinct values, truncated, and the number of rows with each.
    value_counts: Counter[str]

    @property
    def is_yes_no(self) -> bool:
        recognized = sum(n for value, n in self.value_counts.items() if YES_NO.find_choice(value))
        return recognized > self.value_counts.total() / 2

    @property
    def is_numeric(self) -> bool:
        return all(value.isdigit() for value in self.value_counts)


def profile_columns(rows: Iterable[Row]) -> list[Column]:
    counts: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for row in rows:
        for header, text in row.cells.items():
            value_counts = counts[header]
            if len(value_counts) < MAX_PROFILE_VALUES and not is_null(text):
                value_counts[text[:PROFILE_VALUE_LENGTH]] += 1
    return [Column(header, value_counts) for header, value_counts in counts.items() if header]


def get_header_keys(header: str) -> set[str]:
    """Return the keys of `header` with and without a remark, as in "Latitude (degrees)"."""
    header = header[:MAX_HEADER_LENGTH]
    return {get_name_key(header), get_name_key(re.split(r"(?<=.)[(\[\uff08]", header)[0])}


def is_known_header(options: ImportOptions, header: str) -> bool:
    known_keys = {key for field in FIELDS[options.kind] for key in field.header_keys}
    known_keys.update(get_name_key(chosen) for chosen in options.columns.values())
    return not known_keys.isdisjoint(get_header_keys(header))


def find_field(fields: Collection[ImportField], name: str) -> ImportField:
    key = get_name_key(name)
    by_name = (field for field in fields if get_name_key(field.name) == key)
    by_alias = (field for field in fields if key in field.header_keys)
    if found := next(by_name, None) or next(by_alias, None):
        return found
    names = ", ".join(field.name for field in fields)
    raise FileError(f"There is no field {quote(name)}. The fields are: {names}.")


def find_header(columns: Collection[Column], name: str) -> str:
    headers = [column.header for column in columns]
    similar = (header for header in headers if get_name_key(header) == get_name_key(name))
    if found := name if name in headers else next(similar, None):
        return found
    raise FileError(f"There is no column {quote(name)}. This file has: {format_list(headers)}.")


def is_cut_from(column: Column, key: str) -> bool:
    """Return True for "SURFACE_TY" and "surfacetype". A "PROPERTY_N" of numbers is no name."""
    return (
        len(column.header) == DBF_HEADER_LENGTH
        and " " not in column.header
        and key.startswith(get_name_key(column.header))
        and not (key.endswith(("name", "url")) and (column.is_numeric or column.is_yes_no))
    )


def rank_headers(field: ImportField, columns: list[Column]) -> list[str]:
    """Return the headers that suit `field`, best first, preferring columns that have values."""
    candidates = [
        column
        for key in field.header_keys
        for column in columns
        if key in get_header_keys(column.header) or is_cut_from(column, key)
    ]
    if field is GEOMETRY:
        candidates = [
            column for column in candidates if any(map(GEOMETRY_TEXT.match, column.value_counts))
        ]
    if field.name == "name":
        # "Campground" heads a list of names in one file, and a yes/no column in another.
        candidates = [item for item in candidates if item.is_numeric or not item.is_yes_no]
        # In "Region, Name" and in "Region, ID", the numbers are never the names.
        candidates.sort(key=lambda column: column.is_numeric)
    candidates.sort(key=lambda column: not column.value_counts)
    return [column.header for column in candidates]


def map_columns(
    fields: Collection[ImportField], columns: list[Column], options: ImportOptions
) -> dict[str, str]:
    """Return the header of each mapped field: the editor's choice, or else a suggestion."""
    headers = {
        find_field(FIELDS[options.kind], name).name: header and find_header(columns, header)
        for name, header in options.columns.items()
    }
    for field in fields:
        if field.name not in headers:
            unused = [column for column in columns if column.header not in headers.values()]
            headers[field.name] = next(iter(rank_headers(field, unused)), "")
    return {field.name: headers[field.name] for field in fields if headers[field.name]}
