"""Nearest-neighbor queries over a few thousand positions."""

from collections.abc import Sequence
from math import cos, radians, sin

import numpy as np

from tamarack.imports.readers.source import Coordinates
from tamarack.imports.schemas import Position
from tamarack.trails.geometry import EARTH_RADIUS_M


def get_unit_vector(position: Position) -> tuple[float, float, float]:
    lng, lat = radians(position[0]), radians(position[1])
    return cos(lat) * cos(lng), cos(lat) * sin(lng), sin(lat)


class PositionSet:
    """Stores unit vectors, so that one matrix product compares a position with all of them."""

    def __init__(self, positions: Sequence[Position]) -> None:
        self._vectors = np.array([get_unit_vector(item) for item in positions]).reshape(-1, 3)

    def find_within(self, position: Position, distance_m: float) -> list[int]:
        """Return the indexes of the positions within `distance_m`, nearest first."""
        cosines = self._get_cosines(position)
        indexes = np.flatnonzero(cosines >= cos(distance_m / EARTH_RADIUS_M))
        return [int(index) for index in indexes[np.argsort(-cosines[indexes], kind="stable")]]

    def find_nearest(self, position: Position, distance_m: float) -> int | None:
        """Return the index of the nearest position, unless it is beyond `distance_m`."""
        if not len(self._vectors):
            return None
        cosines = self._get_cosines(position)
        index = int(cosines.argmax())
        return index if cosines[index] >= cos(distance_m / EARTH_RADIUS_M) else None

    def has_position_within(self, position: Position, distance_m: float) -> bool:
        return self.find_nearest(position, distance_m) is not None

    def _get_cosines(self, position: Position) -> Coordinates:
        cosines: Coordinates = self._vectors @ np.array(get_unit_vector(position))
        return cosines
