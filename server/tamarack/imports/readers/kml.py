"""Reads KML placemarks."""

import re
from collections.abc import Iterator
from xml.etree.ElementTree import Element

from tamarack.imports.limits import MAX_VERTICES, check_vertex_count, count_matches
from tamarack.imports.readers.markup import XmlEvents, read_description
from tamarack.imports.readers.source import (
    INVALID_GEOMETRY_MESSAGE,
    Part,
    PartType,
    Row,
    Source,
    build_part,
    format_cells,
)
from tamarack.imports.text import is_null

FOLDER_HEADER = "Folder"
PART_TYPES = {"Point": PartType.POINT, "LineString": PartType.LINE, "Polygon": PartType.AREA}
NETWORK_LINK_NOTE = (
    "This file links to data elsewhere, which is never fetched. To include that data, "
    "save it as a KML file of its own."
)


def read_parts(placemark: Element) -> Iterator[Part]:
    for element in placemark.iter():
        if part_type := PART_TYPES.get(element.tag):
            # A polygon's outer ring comes first. Some programs put a space after each comma.
            text = re.sub(r",\s+", ",", element.findtext(".//coordinates", ""))
            if len(text) > MAX_VERTICES:
                check_vertex_count(count_matches(r"\S+", text))
            positions = [item.split(",")[:2] for item in text.split()]
        elif element.tag == "Track":
            part_type = PartType.LINE
            positions = [item.text.split()[:2] for item in element.iter("coord") if item.text]
        else:
            continue
        if positions:
            yield build_part(part_type, positions)


def read_cells(placemark: Element, folder_name: str) -> dict[str, str]:
    data = {item.get("name", ""): item.findtext("value", "") for item in placemark.iter("Data")}
    data |= {item.get("name", ""): item.text or "" for item in placemark.iter("SimpleData")}
    cells = {"Name": placemark.findtext("name", ""), FOLDER_HEADER: folder_name}
    cells |= read_description(placemark.findtext("description", ""))
    # Google My Maps repeats every column in the description, as "column: value".
    lines = cells["Description"].splitlines()
    cells["Description"] = "\n".join(line for line in lines if line.partition(":")[0] not in data)
    for header, text in data.items():
        # My Maps has its own "description" column.
        header = header.title() if header.title() in ("Name", "Description") else header
        if header not in cells or not is_null(text.strip()):
            cells[header] = text
    return format_cells(cells)


def read_placemark(location: str, placemark: Element, folder_name: str) -> Row:
    row = Row(location, read_cells(placemark, folder_name))
    try:
        row.parts = list(read_parts(placemark))
    except ValueError:
        row.error = INVALID_GEOMETRY_MESSAGE
    return row


def read_kml(source: Source, name: str, events: XmlEvents) -> None:
    layer = source.add_layer(name, has_geometry=True)
    open_folders: list[Element] = []
    for event, element in events:
        match event, element.tag:
            case "start", "Folder":
                open_folders.append(element)
            case "end", "Folder":
                open_folders.pop()
            case "end", "NetworkLink" if NETWORK_LINK_NOTE not in source.notes:
                source.notes.append(NETWORK_LINK_NOTE)
            case "end", "Placemark":
                folder_name = open_folders[-1].findtext("name", "") if open_folders else ""
                location = f"Placemark {len(layer.rows) + 1}"
                source.add_row(read_placemark(location, element, folder_name))
                element.clear()
