"""Reads one shapefile from the contents of its component files."""

import codecs
import struct
from collections.abc import Mapping
from io import BytesIO
from itertools import pairwise

import shapefile  # type: ignore[import-untyped]

from tamarack.imports.errors import FileError
from tamarack.imports.limits import check_row_count
from tamarack.imports.projections import parse_crs_wkt
from tamarack.imports.readers.source import (
    INVALID_GEOMETRY_MESSAGE,
    Part,
    PartType,
    Row,
    Source,
    build_part,
    decode_text,
    format_cells,
)

LAYER_HEADER = "Layer"
COMPONENT_SUFFIXES = (".shp", ".shx", ".dbf", ".prj", ".cpg")
# A dBase file starts with a version, a date and a record count; then comes its header's length.
DBF_HEADER_LENGTH = struct.Struct("<8xH")


def read_parts(shape: shapefile.Shape) -> list[Part]:
    positions = [point[:2] for point in shape.points]
    if "POINT" in shape.shapeTypeName:
        return [build_part(PartType.POINT, [position]) for position in positions]
    part_type = PartType.LINE if "POLYLINE" in shape.shapeTypeName else PartType.AREA
    ranges = pairwise([*shape.parts, len(positions)])
    return [build_part(part_type, positions[start:end]) for start, end in ranges if end > start]


def get_encoding(components: Mapping[str, bytes]) -> str:
    """Return the encoding that the .cpg file declares, or else that of the .dbf records."""
    declared = components.get(".cpg", b"").decode("ascii", "ignore").removeprefix("ANSI").strip()
    try:
        return codecs.lookup(declared).name
    except LookupError:
        (header_length,) = DBF_HEADER_LENGTH.unpack_from(components[".dbf"])
        records = components[".dbf"][header_length:]
        return "utf-8" if decode_text(records).encode() == records else "cp1252"


def read_shapefile(source: Source, name: str, components: Mapping[str, bytes]) -> None:
    """`components` maps each suffix to that file's content."""
    if ".dbf" not in components:
        raise FileError(f"{name}.shp has no {name}.dbf beside it. Zip all of its files together.")
    crs = parse_crs_wkt(decode_text(components[".prj"])) if components.get(".prj") else None
    source.add_layer(name, has_geometry=True)
    try:
        # Given a string, pyshp would open it as a path or a URL.
        reader = shapefile.Reader(
            shp=BytesIO(components[".shp"]),
            shx=BytesIO(components[".shx"]) if ".shx" in components else None,
            dbf=BytesIO(components[".dbf"]),
            encoding=get_encoding(components),
            encodingErrors="replace",
        )
        check_row_count(len(reader))
        features = zip(reader.iterShapes(), reader.iterRecords(deleted_as_None=True), strict=True)
        for number, (shape, record) in enumerate(features, start=1):
            if shape is None or record is None:
                continue
            cells = format_cells({LAYER_HEADER: name} | record.as_dict())
            row = Row(f"Feature {number}", cells, crs=crs)
            try:
                row.parts = read_parts(shape)
            except ValueError:
                row.error = INVALID_GEOMETRY_MESSAGE
            source.add_row(row)
    except (shapefile.ShapefileException, struct.error, LookupError, ValueError) as error:
        raise FileError(f"The shapefile {name} is damaged. Export it again.") from error
