"""Builds stored segments from coordinates."""

from collections.abc import Iterable, Sequence
from itertools import pairwise
from math import asin, cos, radians, sin, sqrt
from typing import TypedDict

EARTH_RADIUS_M = 6_371_000
# About 0.1 m. More digits nearly double the compressed size of a map.
COORDINATE_DECIMALS = 6


class StoredSegment(TypedDict):
    """A `Segment` as the API sends it, so that responses can embed the stored JSON."""

    id: str
    name: str
    coordinates: list[list[float]]
    lengthM: float


def calculate_distance_m(start: Sequence[float], end: Sequence[float]) -> float:
    """Return the haversine distance between two `[lng, lat]` positions."""
    start_lat, end_lat = radians(start[1]), radians(end[1])
    haversine = (
        sin((end_lat - start_lat) / 2) ** 2
        + cos(start_lat) * cos(end_lat) * sin(radians(end[0] - start[0]) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))


def calculate_length_m(coordinates: Iterable[Sequence[float]]) -> float:
    return sum(calculate_distance_m(start, end) for start, end in pairwise(coordinates))


def build_segment(
    segment_id: str,
    name: str,
    coordinates: Iterable[Sequence[float]],
    length_m: float | None = None,
) -> StoredSegment:
    """Round the `[lng, lat]` pairs in `coordinates`, and compute `length_m` if it is None."""
    rounded = [
        [round(lng, COORDINATE_DECIMALS), round(lat, COORDINATE_DECIMALS)]
        for lng, lat in coordinates
    ]
    if length_m is None:
        length_m = round(calculate_length_m(rounded), 2)
    return {"id": segment_id, "name": name, "coordinates": rounded, "lengthM": length_m}
