"""Gives each row its geometry in WGS 84, and rejects positions that cannot be right."""

import re
from collections import Counter
from datetime import timedelta
from zoneinfo import ZoneInfo

import numpy as np
import shapely
from pyproj import CRS
from shapely.errors import ShapelyError
from sqlalchemy import select

from tamarack.clock import get_current_time
from tamarack.imports.context import PlanContext
from tamarack.imports.errors import FileError, RowError
from tamarack.imports.limits import check_vertex_count
from tamarack.imports.numbers import MAX_NUMBER_LENGTH, parse_position
from tamarack.imports.projections import parse_crs_code, reproject
from tamarack.imports.readers.source import Part, PartType, Row, build_part
from tamarack.imports.schemas import Position
from tamarack.imports.spatial import PositionSet
from tamarack.imports.text import format_count, quote
from tamarack.properties.models import Property
from tamarack.settings import get_settings

WKT_SRID = re.compile(r"SRID=(\d+);", re.IGNORECASE)
WKT_START = re.compile(r"[A-Za-z]{2}")
# Between a latitude and a longitude, in order of precedence.
PAIR_SEPARATORS = (r";", r"(?<=\d)\s+(?=[EW]\s*\d)", r"(?<=[NS])[\s,]+(?=\d.*[EW]$)", r",", r"\s+")
PART_TYPES_BY_DIMENSION = (PartType.POINT, PartType.LINE, PartType.AREA)
MAX_WKT_COLLECTIONS = 100
SELECT_POSITIONS = select(Property.lng, Property.lat)
WGS_84_DEFINITIONS = ("OGC:CRS84", "EPSG:4326")
ANTARCTIC_LATITUDE = -60
# A position this far from the known ones is tested for a transposition or a lost sign.
REMOTE_DISTANCE_M = 1_000_000
MAX_MERIDIAN_DISTANCE_DEGREES = 45
IMPORT_HINTS = {
    PartType.POINT: "Import the file as map features or properties to add those.",
    PartType.LINE: "Import the file as trails to add those.",
    PartType.AREA: "Boundaries aren’t shown in the app.",
}


def parse_wkt(text: str) -> list[Part]:
    check_vertex_count(text.count(","))
    try:
        # GEOS parses nested collections recursively.
        if text.upper().count("COLLECTION") > MAX_WKT_COLLECTIONS:
            raise ValueError("too many geometry collections")
        members = [shapely.from_wkt(text)]
        parts = []
        while members:
            member = members.pop()
            if hasattr(member, "geoms"):
                members.extend(shapely.get_parts(member)[::-1])
            elif not member.is_empty:
                outline = member.exterior if isinstance(member, shapely.Polygon) else member
                part_type = PART_TYPES_BY_DIMENSION[shapely.get_dimensions(member)]
                parts.append(build_part(part_type, shapely.get_coordinates(outline)))
    except (NotImplementedError, ShapelyError, ValueError) as error:
        raise RowError(
            "geometry",
            f"{quote(text)} isn’t valid WKT. Excel cuts cells off at 32,767 characters.",
        ) from error
    return parts


def parse_coordinate_pair(text: str) -> Position:
    if len(text) <= 2 * MAX_NUMBER_LENGTH:
        for separator in PAIR_SEPARATORS:
            if len(pair := re.split(separator, text.strip("()[] "))) == 2:
                return parse_position(pair[0].strip(), pair[1].strip(), "geometry")
    raise RowError("geometry", f"{quote(text)} isn’t a latitude and a longitude, or WKT.")


def read_geometry_cells(context: PlanContext, row: Row, *, prefer_wkt: bool) -> None:
    lat_text, lng_text = context.get_text(row, "lat"), context.get_text(row, "lng")
    text = context.get_text(row, "geometry")
    if text and (prefer_wkt or not (lat_text or lng_text)):
        if WKT_START.match(text):
            if srid := WKT_SRID.match(text):
                row.crs, text = parse_crs_code(srid[1]), text[srid.end() :]
            row.parts = parse_wkt(text)
        else:
            row.parts = [build_part(PartType.POINT, [parse_coordinate_pair(text)])]
    elif lat_text or lng_text:
        row.parts = [build_part(PartType.POINT, [parse_position(lat_text, lng_text)])]


def read_table_geometry(context: PlanContext, *, prefer_wkt: bool) -> None:
    """Fill in `parts` of the rows of a table."""
    if "geometry" not in context.headers and not {"lat", "lng"} <= context.headers.keys():
        raise FileError(
            "This file has no coordinate columns. It needs a latitude and a longitude, or WKT "
            "geometry. Check that it is the right file.",
            "columns",
        )

    def read_row(row: Row) -> Row:
        read_geometry_cells(context, row, prefer_wkt=prefer_wkt)
        context.source.count_vertices(row.parts)
        return row

    context.rows = context.parse_rows(read_row)


def select_parts(context: PlanContext, part_types: list[PartType]) -> None:
    """Keep the parts of the first of `part_types` that occurs, and report the others."""
    counts = Counter(part.type for row in context.rows for part in row.parts)
    selected_type = next((item for item in part_types if item in counts), None)
    descriptions = [
        (format_count(count, part_type), IMPORT_HINTS[part_type])
        for part_type, count in counts.items()
        if part_type != selected_type
    ]
    if counts and selected_type is None:
        found = " and ".join(description for description, _ in descriptions)
        raise FileError(f"This file has {found}, but no {part_types[0]}s. {descriptions[0][1]}")
    context.notes.extend(f"Left out: {description}. {hint}" for description, hint in descriptions)
    # A row without any geometry stays, to be rejected.
    context.rows = [
        Row(row.location, row.cells, parts, row.crs, row.error)
        for row in context.rows
        if (parts := [part for part in row.parts if part.type == selected_type]) or not row.parts
    ]


def measure_area(part: Part) -> float:
    """Return square degrees, which suffice to compare neighboring areas, or 0 for a point."""
    return shapely.Polygon(part.coordinates).area if len(part.coordinates) > 3 else 0


def get_position(part: Part) -> Position:
    """Return a point, the middle vertex of a line, or a position inside an area."""
    if part.type is PartType.AREA and len(part.coordinates) > 3:
        point = shapely.Polygon(part.coordinates).representative_point()
        return point.x, point.y
    lng, lat = part.coordinates[len(part.coordinates) // 2].tolist()
    return lng, lat


class GeometryChecker:
    def __init__(self, context: PlanContext) -> None:
        self.chosen_crs = parse_crs_code(context.options.crs) if context.options.crs else None
        self.field_name = "lat" if "lat" in context.headers else "geometry"
        positions = [(lng, lat) for lng, lat in context.session.execute(SELECT_POSITIONS)]
        self.known_positions = PositionSet(positions or get_median_positions(context.rows))
        # In a first import, only the operator's time zone tells where the properties are.
        self.has_only_time_zone = not positions and "time_zone" not in context.headers

    def get_parts(self, row: Row) -> list[Part]:
        if not row.parts:
            raise RowError(self.field_name, "It has no coordinates.")
        parts = [self._convert(part, self.chosen_crs or row.crs) for part in row.parts]
        self._check_plausibility(*get_position(parts[0]))
        return parts

    def _convert(self, part: Part, crs: CRS | None) -> Part:
        if part.type is PartType.LINE and len(part.coordinates) < 2:
            raise RowError(self.field_name, "A line needs at least two points.")
        if not part.coordinates.any(axis=1).all():
            raise RowError(self.field_name, "It has the position 0, 0, which means unknown.")
        max_x, max_y = np.abs(part.coordinates).max(axis=0).tolist()
        if max_x <= 180 and max_y <= 90:
            if crs is None or crs.srs in WGS_84_DEFINITIONS:
                return part
            if crs.is_projected:
                message = f"The coordinates are degrees, but {crs.name} uses meters or feet."
                raise RowError(self.field_name, message, "crs")
        elif crs is None or crs.is_geographic:
            raise self._describe_range_error(part, max_x, max_y)
        coordinates = reproject(part.coordinates, crs)
        if not (np.abs(coordinates) <= (180, 90)).all():
            raise RowError(self.field_name, f"The coordinates lie outside {crs.name}.", "crs")
        return Part(part.type, coordinates)

    def _describe_range_error(self, part: Part, max_x: float, max_y: float) -> RowError:
        x, y = part.coordinates[np.abs(part.coordinates).sum(axis=1).argmax()].tolist()
        if max_x <= 90 and max_y <= 180:
            return self._describe_transposition(x, y)
        if min(abs(x), abs(y)) > 180:
            message = (
                f"The coordinates {x:.10g}, {y:.10g} are projected, and the file doesn’t say how. "
                "Enter its coordinate system, such as EPSG:26918."
            )
            return RowError(self.field_name, message, "crs")
        field_name = "lng" if self.field_name == "lat" and max_y <= 90 else self.field_name
        return RowError(field_name, f"Latitude {y:.10g}, longitude {x:.10g} is out of range.")

    def _describe_transposition(self, lng: float, lat: float) -> RowError:
        message = f"Latitude {lat:.10g} and longitude {lng:.10g} look swapped."
        return RowError(self.field_name, message)

    def _describe_lost_sign(self, lng: float) -> RowError:
        field_name = "lng" if self.field_name == "lat" else self.field_name
        return RowError(field_name, f"Longitude {lng:.10g} seems to lack its minus sign.")

    def _check_plausibility(self, lng: float, lat: float) -> None:
        if lat < ANTARCTIC_LATITUDE and abs(lng) <= 90:
            raise self._describe_transposition(lng, lat)
        if (
            self.has_only_time_zone
            and lng > 0
            and is_in_time_zone(-lng)
            and not is_in_time_zone(lng)
        ):
            raise self._describe_lost_sign(lng)
        if self.known_positions.has_position_within((lng, lat), REMOTE_DISTANCE_M):
            return
        if self.known_positions.has_position_within((lat, lng), REMOTE_DISTANCE_M / 2):
            raise self._describe_transposition(lng, lat)
        if lng > 0 and self.known_positions.has_position_within((-lng, lat), REMOTE_DISTANCE_M / 2):
            raise self._describe_lost_sign(lng)


def is_in_time_zone(lng: float) -> bool:
    """Return True if `lng` is roughly where the sun agrees with the operator's clocks."""
    offset = get_current_time().astimezone(ZoneInfo(get_settings().time_zone)).utcoffset()
    meridian = (offset or timedelta()) / timedelta(days=1) * 360
    return abs((lng - meridian + 180) % 360 - 180) <= MAX_MERIDIAN_DISTANCE_DEGREES


def get_median_positions(rows: list[Row]) -> list[Position]:
    """Return the median position of `rows`, or nothing if none has geometry."""
    positions = [row.parts[0].coordinates[0] for row in rows if row.parts]
    if not positions:
        return []
    lng, lat = np.median(positions, axis=0).tolist()
    return [(lng, lat)]
