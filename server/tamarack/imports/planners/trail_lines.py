"""Turns rows into lines, and groups the lines into trails."""

import re
from collections import defaultdict
from collections.abc import Hashable
from dataclasses import dataclass

import numpy as np

from tamarack.imports.context import PlanContext
from tamarack.imports.errors import RowError
from tamarack.imports.numbers import parse_decimal
from tamarack.imports.readers.source import Part, PartType, Row
from tamarack.imports.text import get_name_key, normalize_words, quote
from tamarack.trails.geometry import StoredSegment

PLACEHOLDER_NAME = re.compile(r"((un ?named|no ?name|unknown|untitled)( trail| path| road)?|tbd)?")
# About 1 m. Line ends that agree to this many decimals are connected.
JUNCTION_DECIMALS = 5
VERTEX_GROUP_FIELDS = ("record_id", "property", "name", "segment_name")


@dataclass(eq=False)
class TrailRow:
    row: Row
    record_id: str | None
    property_id: str
    # Empty if the row is unnamed.
    name: str
    segments: list[StoredSegment]


def get_trail_name(context: PlanContext, row: Row) -> str:
    name = context.get_line(row, "name")
    return "" if PLACEHOLDER_NAME.fullmatch(normalize_words(name)) else name


def join_vertex_rows(context: PlanContext) -> None:
    """Replace the rows of a table that has one point in each row with one row for each line."""
    has_sequence = "sequence" in context.headers
    runs: dict[Hashable, list[tuple[float, Row]]] = defaultdict(list)
    previous_key, run_number = None, 0

    def add_vertex(row: Row) -> None:
        nonlocal previous_key, run_number
        if not row.parts:
            raise RowError("lat", "It has no coordinates.")
        text = context.get_line(row, "sequence")
        sequence = parse_decimal(text) if has_sequence else 0
        if sequence is None:
            raise RowError("sequence", f"{quote(text)} isn’t a number.")
        key = tuple(context.get_line(row, name) for name in VERTEX_GROUP_FIELDS)
        # Without an order column, only consecutive rows belong to one line.
        run_number += key != previous_key and not has_sequence
        previous_key = key
        runs[key, run_number].append((sequence, row))

    context.parse_rows(add_vertex)
    context.rows = []
    for run in runs.values():
        first_row = run[0][1]
        if has_sequence and len({sequence for sequence, _ in run}) < len(run):
            message = "Its line repeats a point number. Give each segment a name of its own."
            context.reject(first_row, RowError("sequence", message))
            continue
        run.sort(key=lambda item: item[0])
        line = Part(PartType.LINE, np.concatenate([row.parts[0].coordinates for _, row in run]))
        context.rows.append(Row(first_row.location, first_row.cells, [line], first_row.crs))


def get_junctions(item: TrailRow) -> list[Hashable]:
    ends = (segment["coordinates"][index] for segment in item.segments for index in (0, -1))
    return [
        (item.property_id, round(lng, JUNCTION_DECIMALS), round(lat, JUNCTION_DECIMALS))
        for lng, lat in ends
    ]


def group_connected_rows(items: list[TrailRow]) -> list[list[TrailRow]]:
    """Return the connected components of `items`, each in the order of the file."""
    indexes_by_junction: defaultdict[Hashable, list[int]] = defaultdict(list)
    for index, item in enumerate(items):
        for junction in get_junctions(item):
            indexes_by_junction[junction].append(index)
    groups = []
    visited: set[int] = set()
    for start in range(len(items)):
        component, pending = [], [start]
        while pending:
            if (index := pending.pop()) not in visited:
                visited.add(index)
                component.append(index)
                for junction in get_junctions(items[index]):
                    pending.extend(indexes_by_junction.pop(junction, []))
        if component:
            groups.append([items[index] for index in sorted(component)])
    return groups


def group_trail_rows(items: list[TrailRow]) -> list[list[TrailRow]]:
    """Group by Tamarack ID, else by property and name, else by shared line ends."""
    groups: defaultdict[Hashable, list[TrailRow]] = defaultdict(list)
    unnamed = []
    for item in items:
        if item.record_id or item.name:
            groups[item.record_id or (item.property_id, get_name_key(item.name))].append(item)
        else:
            unnamed.append(item)
    return [*groups.values(), *group_connected_rows(unnamed)]
