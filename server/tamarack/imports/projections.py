"""Converts coordinates to WGS 84.

A PROJ string can name grid files and URLs, so only authority codes and plain WKT are accepted.
"""

import re
from contextlib import suppress
from functools import cache

import numpy as np
from pyproj import CRS, Transformer
from pyproj.exceptions import ProjError
from pyproj.network import set_network_enabled  # type: ignore[attr-defined]

from tamarack.imports.errors import FileError
from tamarack.imports.readers.source import Coordinates
from tamarack.imports.text import quote

# Overrides the PROJ_NETWORK environment variable.
set_network_enabled(False)

WGS_84 = "OGC:CRS84"
# About 1 cm. Later digits of a transformation differ between versions of PROJ.
REPROJECTED_DECIMALS = 7
CRS_CODE = re.compile(r"(?:.*\b(?:EPSG|ESRI)\b.*?[:/\s])?(\d{4,6})", re.IGNORECASE)
WKT_ROOT_AUTHORITY = re.compile(r'(?:AUTHORITY|ID)\["EPSG", ?"?(\d+)"?\]\]\s*$')
WKT_FILE_REFERENCE = re.compile(r'=|"PROJ[ 4-]|EXTENSION|FILE|GRID\[|MODEL\[', re.IGNORECASE)
MAX_CODE_LENGTH = 200


@cache
def find_crs(code: str) -> CRS | None:
    """Look up "26918", "EPSG:26918", or its URN or URL form."""
    if code.upper().endswith(("CRS84", "WGS84", "WGS 84")):
        return CRS(WGS_84)
    if match := CRS_CODE.fullmatch(code[:MAX_CODE_LENGTH].strip()):
        # Files often label Esri's own codes as EPSG.
        for authority in ("EPSG", "ESRI"):
            with suppress(ProjError):
                return filter_horizontal(CRS.from_authority(authority, match[1]))
    return None


def parse_crs_code(code: str) -> CRS:
    crs = find_crs(code)
    if crs is None:
        message = f"{quote(code)} isn’t a known coordinate system. Use a code such as EPSG:26918."
        raise FileError(message, "crs")
    return crs


def filter_horizontal(crs: CRS) -> CRS | None:
    return crs if crs.is_geographic or crs.is_projected else None


def parse_crs_wkt(wkt: str) -> CRS | None:
    """Return None if `wkt` is unusable, in which case projected rows ask for a code."""
    try:
        if not WKT_FILE_REFERENCE.search(wkt):
            return filter_horizontal(CRS.from_wkt(wkt))
        authority = WKT_ROOT_AUTHORITY.search(wkt)
        return find_crs(authority[1]) if authority else None
    except ProjError:
        return None


@cache
def get_transformer(definition: str) -> Transformer:
    try:
        return Transformer.from_crs(definition, WGS_84, always_xy=True)
    except ProjError as error:
        raise FileError("This coordinate system can’t be converted to WGS 84.", "crs") from error


def reproject(coordinates: Coordinates, crs: CRS) -> Coordinates:
    """Positions outside the domain of `crs` become infinite."""
    # Keyed by its definition because hashing a CRS serializes it.
    transformed = get_transformer(crs.srs).transform(coordinates[:, 0], coordinates[:, 1])
    return np.column_stack(transformed).round(REPROJECTED_DECIMALS)
