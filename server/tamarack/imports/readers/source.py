"""The format-independent result of reading a file."""

from collections.abc import Callable, Mapping
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import date, time
from enum import StrEnum
from typing import NamedTuple

import numpy as np
from charset_normalizer import from_bytes
from numpy.typing import ArrayLike, NDArray
from pyproj import CRS

from tamarack.imports.errors import FileError
from tamarack.imports.limits import check_row_count, check_vertex_count
from tamarack.imports.text import clean_text

Coordinates = NDArray[np.float64]

INVALID_GEOMETRY_MESSAGE = "Its coordinates are incomplete or aren’t numbers."


class PartType(StrEnum):
    POINT = "point"
    LINE = "line"
    AREA = "area"


class Part(NamedTuple):
    """One point, line or outer ring. `coordinates` has the shape (n, 2), with x first."""

    type: PartType
    coordinates: Coordinates


@dataclass(slots=True)
class Row:
    location: str
    cells: dict[str, str]
    parts: list[Part] = field(default_factory=list)
    crs: CRS | None = None
    # Why the reader could not read this row.
    error: str | None = None


@dataclass
class Layer:
    name: str
    # False for a table, whose geometry is in its columns.
    has_geometry: bool
    rows: list[Row] = field(default_factory=list)
    # For a table, the number of its headers that are recognized.
    header_score: int = 0


@dataclass
class Source:
    """Collects layers, and enforces the row and vertex limits while a reader adds to them."""

    is_known_header: Callable[[str], bool]
    layers: list[Layer] = field(default_factory=list)
    notes: list[str] = field(default_factory=list)
    row_count: int = 0
    vertex_count: int = 0

    def add_layer(self, name: str, *, has_geometry: bool) -> Layer:
        self.layers.append(Layer(name, has_geometry))
        return self.layers[-1]

    def add_row(self, row: Row) -> None:
        """Append `row` to the latest layer."""
        self.layers[-1].rows.append(row)
        self.row_count += 1
        check_row_count(self.row_count)
        self.count_vertices(row.parts)

    def count_vertices(self, parts: list[Part]) -> None:
        self.vertex_count += sum(len(part.coordinates) for part in parts)
        check_vertex_count(self.vertex_count)


def build_part(part_type: PartType, positions: ArrayLike) -> Part:
    """Raise ValueError or TypeError unless `positions` is a sequence of finite (x, y)."""
    coordinates = np.asarray(positions, dtype=np.float64)
    if coordinates.ndim != 2 or coordinates.shape[1] != 2 or not np.isfinite(coordinates).all():
        raise ValueError("positions must be finite (x, y) pairs")
    return Part(part_type, coordinates)


def format_cell(value: object) -> str:
    match value:
        case None:
            return ""
        case str():
            return clean_text(value)
        case float() if value.is_integer():
            return str(int(value))
        case date() | time():
            return value.isoformat()
        case list():
            return "; ".join(format_cell(item) for item in value)
        case _:
            return clean_text(str(value))


def format_cells(values: Mapping[str, object]) -> dict[str, str]:
    return {clean_text(header): format_cell(value) for header, value in values.items()}


def decode_text(content: bytes) -> str:
    # charset-normalizer would take some valid UTF-8, such as "−74.2", for Windows-1252.
    with suppress(UnicodeDecodeError):
        return content.decode("utf-8-sig")
    match = from_bytes(content, cp_isolation=["utf_16", "cp1252"], threshold=1).best()
    if match is None:
        raise FileError("This file’s text can’t be read. Save it again as UTF-8.")
    return str(match)
