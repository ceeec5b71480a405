import csv
from collections.abc import Iterable
from pathlib import Path
from typing import Any

import orjson

from tamarack.database import open_snapshot
from tamarack.exports.formulas import escape_formula
from tamarack.exports.rows import ROW_READERS, ExportRow
from tamarack.exports.schemas import ExportFormat
from tamarack.imports.fields import FIELDS, POSITION_FIELDS, ImportField
from tamarack.imports.schemas import ImportKind

# Other spellings of what the exported columns already hold.
IMPORT_ONLY_FIELDS = {"sequence", "start_time", "end_time"}


def get_fields(kind: ImportKind) -> list[ImportField]:
    omitted = IMPORT_ONLY_FIELDS | ({"lat", "lng"} if kind is ImportKind.TRAILS else {"geometry"})
    return [field for field in FIELDS[kind] if field.name not in omitted]


def format_csv_cell(value: Any) -> Any:
    if isinstance(value, bool):
        return "Yes" if value else "No"
    # Numbers stay numbers: a negative longitude is no formula.
    return escape_formula(value) if isinstance(value, str) else value


def get_position_cells(row: ExportRow) -> dict[str, Any]:
    if row.line:
        return {"geometry": f"LINESTRING ({', '.join(f'{lng} {lat}' for lng, lat in row.line)})"}
    return {"lng": row.point[0], "lat": row.point[1]} if row.point else {}


def write_csv(path: Path, fields: list[ImportField], rows: Iterable[ExportRow]) -> None:
    # Excel needs the byte-order mark to read UTF-8.
    with path.open("w", encoding="utf-8-sig", newline="") as file:
        # All text is quoted, so that a spreadsheet that splits at ";" starts no cell within it.
        writer = csv.writer(file, quoting=csv.QUOTE_NONNUMERIC)
        writer.writerow(field.label for field in fields)
        for row in rows:
            values = row.values | get_position_cells(row)
            writer.writerow(format_csv_cell(values.get(field.name)) for field in fields)


def build_feature(fields: list[ImportField], row: ExportRow) -> dict[str, Any]:
    geometry = None
    if coordinates := row.line or row.point:
        geometry = {"type": "LineString" if row.line else "Point", "coordinates": coordinates}
    properties = {
        field.label: row.values.get(field.name) for field in fields if field not in POSITION_FIELDS
    }
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def write_geojson(path: Path, fields: list[ImportField], rows: Iterable[ExportRow]) -> None:
    with path.open("wb") as file:
        file.write(b'{"type":"FeatureCollection","features":[')
        for index, row in enumerate(rows):
            file.write(b",\n" if index else b"\n")
            file.write(orjson.dumps(build_feature(fields, row)))
        file.write(b"\n]}\n")


def export_records(kind: ImportKind, export_format: ExportFormat, path: Path) -> None:
    write_file = write_csv if export_format is ExportFormat.CSV else write_geojson
    with open_snapshot() as session:
        write_file(path, get_fields(kind), ROW_READERS[kind](session))
