"""Reads GeoJSON, including the `crs` member of files that predate RFC 7946."""

from collections.abc import Iterator
from typing import Any

import orjson
from pyproj import CRS

from tamarack.imports.errors import FileError
from tamarack.imports.limits import (
    MAX_ROWS,
    MAX_VERTICES,
    check_row_count,
    check_vertex_count,
    count_matches,
)
from tamarack.imports.projections import find_crs
from tamarack.imports.readers.source import (
    INVALID_GEOMETRY_MESSAGE,
    Part,
    PartType,
    Row,
    Source,
    build_part,
    format_cells,
)

TRANSFER_LIMIT_NOTE = (
    "This file is incomplete: ArcGIS stopped at its limit of features for one request. "
    "Export the whole layer, or trails may lose segments."
)


def read_parts(geometry: dict[str, Any]) -> Iterator[Part]:
    coordinates: Any = geometry.get("coordinates")
    match geometry["type"].lower():
        case "geometrycollection":
            for member in geometry["geometries"]:
                yield from read_parts(member)
            return
        case "point":
            part_type, members = PartType.POINT, [[coordinates]]
        case "multipoint":
            part_type, members = PartType.POINT, [[point] for point in coordinates]
        case "linestring":
            part_type, members = PartType.LINE, [coordinates]
        case "multilinestring":
            part_type, members = PartType.LINE, coordinates
        case "polygon":
            part_type, members = PartType.AREA, coordinates[:1]
        case "multipolygon":
            part_type, members = PartType.AREA, [rings[0] for rings in coordinates]
        case unknown_type:
            raise ValueError(f"unknown geometry type {unknown_type}")
    for positions in filter(None, members):
        yield build_part(part_type, [position[:2] for position in positions])


def read_feature(location: str, feature: Any, crs: CRS | None) -> Row:
    row = Row(location, {}, crs=crs)
    try:
        row.cells = format_cells(feature.get("properties") or {})
        geometry = feature.get("geometry") if "coordinates" not in feature else feature
        row.parts = list(read_parts(geometry)) if geometry else []
    except (AttributeError, LookupError, RecursionError, TypeError, ValueError):
        row.error = INVALID_GEOMETRY_MESSAGE
    return row


def read_crs(document: Any) -> CRS | None:
    match document:
        case {"crs": {"properties": {"name": str(name)}}}:
            return find_crs(name)
        case {"crs": {"properties": {"code": int(code)}}}:
            return find_crs(str(code))
        case _:
            # A `crs` of the type "link" is never followed.
            return None


def read_geojson(source: Source, name: str, text: str) -> None:
    check_row_count(count_matches(r'"type"\s*:\s*"Feature"', text))
    # `count` is a fast upper bound. A `bbox` also looks like a position, so each row may have one.
    if text.count("[") > MAX_VERTICES + MAX_ROWS:
        check_vertex_count(count_matches(r"\[\s*-?\d", text) - MAX_ROWS)
    try:
        document = orjson.loads(text)
    except orjson.JSONDecodeError as error:
        raise FileError(
            f"This isn’t valid JSON at line {error.lineno}, column {error.colno}: {error.msg}."
        ) from error
    match document:
        case {"type": str(), "features": list(features)}:
            pass
        case {"geometry": _} | {"coordinates": _}:
            features = [document]
        case [{"geometry": _}, *_]:
            features = document
        case _:
            raise FileError("This is JSON, but not GeoJSON. Export it again as GeoJSON or CSV.")
    match document:
        case {"exceededTransferLimit": True} | {"properties": {"exceededTransferLimit": True}}:
            source.notes.append(TRANSFER_LIMIT_NOTE)
    crs = read_crs(document)
    source.add_layer(name, has_geometry=True)
    for number, feature in enumerate(features, start=1):
        source.add_row(read_feature(f"Feature {number}", feature, crs))
