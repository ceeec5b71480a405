"""Reads GeoJSON, including the `crs` member of files that predate RFC 7946."""

from collections.abc import Iterator
from typing import Any

import orjson
from pyproj import CRS

from tamarack.imports.errors import FileError
from tamarack.imports.projections import parse_crs_code
from tamarack.imports.readers.source import (
    INVALID_GEOMETRY_MESSAGE,
    Part,
    PartType,
    Row,
    Source,
    build_part,
    format_cells,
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
            return parse_crs_code(name)
        case {"crs": {"properties": {"code": int(code)}}}:
            return parse_crs_code(str(code))
        case _:
            # A `crs` of the type "link" is never followed.
            return None


def read_geojson(source: Source, name: str, text: str) -> None:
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
    crs = read_crs(document)
    source.add_layer(name, has_geometry=True)
    for number, feature in enumerate(features, start=1):
        source.add_row(read_feature(f"Feature {number}", feature, crs))
