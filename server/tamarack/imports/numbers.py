"""Parses coordinates as people and spreadsheets write them."""

import re
import unicodedata

from tamarack.imports.errors import RowError
from tamarack.imports.schemas import Position
from tamarack.imports.text import quote

DECIMAL = re.compile(r"[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d{1,2})?", re.IGNORECASE)
GROUPED_INTEGER = re.compile(r"[-+]?\d{1,3}([,. ])\d{3}(\1\d{3})*")
DEGREES_MINUTES_SECONDS = re.compile(
    r"(?P<degrees>\d+(?:\.\d+)?)(?:\s*[°d:]\s*|\s+|$)"
    r"(?:(?P<minutes>[0-5]?\d(?:\.\d+)?)(?:\s*['’\u2032:]\s*|\s+|$)"
    r"(?:(?P<seconds>[0-5]?\d(?:\.\d+)?)\s*[\"”'’\u2032]*)?)?"
)
HEMISPHERES = {"lat": "NS", "lng": "EW"}
MAX_NUMBER_LENGTH = 50
# No angle is this large, even with a typo.
MIN_PROJECTED_MAGNITUDE = 10_000


def parse_grouped_integer(text: str) -> float | None:
    return float(re.sub(r"[,. ]", "", text)) if GROUPED_INTEGER.fullmatch(text) else None


def parse_decimal(text: str) -> float | None:
    """Read a single comma as a decimal comma, and other separators as thousands separators."""
    if text.count(",") + text.count(".") > 1 or " " in text:
        if (integer := parse_grouped_integer(text)) is not None:
            return integer
        separator_index = max(text.rfind(","), text.rfind("."))
        whole, fraction = text[:separator_index], text[separator_index + 1 :]
        if not GROUPED_INTEGER.fullmatch(whole):
            return None
        text = f"{re.sub(r'[,. ]', '', whole)}.{fraction}"
    text = text.replace(",", ".")
    return float(text) if DECIMAL.fullmatch(text) else None


def parse_degrees(text: str, hemispheres: str) -> float | None:
    """Parse "76.9 W", "-76.9°" or "42°22'03\\"N". `hemispheres` is "NS" or "EW"."""
    magnitude = text.strip(f"{hemispheres}+- ")
    match = DEGREES_MINUTES_SECONDS.fullmatch(magnitude.replace(",", "."))
    if match is None:
        return None
    degrees, minutes, seconds = (float(group or 0) for group in match.groups())
    is_negative = "-" in text or hemispheres[1] in text
    return (degrees + minutes / 60 + seconds / 3600) * (-1 if is_negative else 1)


def parse_coordinate(text: str, field_name: str, axis: str) -> float:
    """`axis` is "lat" or "lng"."""
    if not text:
        raise RowError(field_name, "The coordinate is missing.")
    number = None
    if len(text) <= MAX_NUMBER_LENGTH:
        normalized = unicodedata.normalize("NFKC", text.replace("º", "°"))
        normalized = re.sub("[−–]", "-", normalized)
        number = parse_decimal(normalized)
        if number is None:
            number = parse_degrees(normalized, HEMISPHERES[axis])
    if number is None:
        noun = "latitude" if axis == "lat" else "longitude"
        raise RowError(field_name, f"{quote(text)} isn’t a {noun}.")
    return number


def parse_position(lat_text: str, lng_text: str, field_name: str | None = None) -> Position:
    """`field_name` is that of the one cell which holds both coordinates, if there is one."""
    lat = parse_coordinate(lat_text, field_name or "lat", "lat")
    lng = parse_coordinate(lng_text, field_name or "lng", "lng")
    # Beside a projected coordinate, the one comma of "512,345" separates thousands.
    if max(abs(lat), abs(lng)) >= MIN_PROJECTED_MAGNITUDE and "," in lat_text and "," in lng_text:
        return parse_grouped_integer(lng_text) or lng, parse_grouped_integer(lat_text) or lat
    return lng, lat
