"""Reads GPX waypoints, routes and tracks."""

from collections import Counter
from xml.etree.ElementTree import Element

from tamarack.imports.limits import check_vertex_count
from tamarack.imports.readers.markup import XmlEvents, read_description
from tamarack.imports.readers.source import (
    INVALID_GEOMETRY_MESSAGE,
    PartType,
    Row,
    Source,
    build_part,
    format_cells,
)

NOUNS = {"wpt": "Waypoint", "rte": "Route", "trk": "Track"}
SYMBOL_HEADER = "Symbol"
HEADERS = {"name": "Name", "type": "Type", "sym": SYMBOL_HEADER, "cmt": "Comment"}


def read_row(location: str, element: Element, lines: list[list[tuple[str, str]]]) -> Row:
    cells = {header: element.findtext(tag, "") for tag, header in HEADERS.items()}
    row = Row(location, format_cells(cells | read_description(element.findtext("desc", ""))))
    try:
        if element.tag == "wpt":
            row.parts = [build_part(PartType.POINT, [get_position(element)])]
        else:
            row.parts = [build_part(PartType.LINE, line) for line in lines if line]
    except ValueError:
        row.error = INVALID_GEOMETRY_MESSAGE
    return row


def get_position(point: Element) -> tuple[str, str]:
    return point.get("lon", ""), point.get("lat", "")


def read_gpx(source: Source, name: str, events: XmlEvents) -> None:
    source.add_layer(name, has_geometry=True)
    counts: Counter[str] = Counter()
    lines: list[list[tuple[str, str]]] = [[]]
    for event, element in events:
        if event == "start":
            continue
        if element.tag in ("trkpt", "rtept"):
            lines[-1].append(get_position(element))
            element.clear()
            counts["vertex"] += 1
            check_vertex_count(counts["vertex"])
        elif element.tag == "trkseg":
            lines.append([])
        elif noun := NOUNS.get(element.tag):
            counts[noun] += 1
            source.add_row(read_row(f"{noun} {counts[noun]}", element, lines))
            element.clear()
            lines = [[]]
