"""Finds the property that a row belongs to."""

import re
from collections import defaultdict
from collections.abc import Sequence
from functools import lru_cache

from rapidfuzz import fuzz, process
from sqlalchemy import select
from sqlalchemy.orm import undefer

from tamarack.imports.choices import map_values
from tamarack.imports.context import PlanContext
from tamarack.imports.errors import FileError, RowError
from tamarack.imports.readers.source import Row
from tamarack.imports.schemas import ImportKind, Position
from tamarack.imports.spatial import PositionSet
from tamarack.imports.text import format_list, get_name_key, normalize_words, quote
from tamarack.properties.models import Property
from tamarack.trails.geometry import calculate_distance_m

DESIGNATION = re.compile(
    r"( (state|national|provincial|county|regional|memorial|historic|historical|marine|natural|"
    r"recreation|recreational|park|preserve|reserve|site|area|forest|sp|shs|shp|sra|np))+$"
)
# A large park's trails lie this far from its one position.
MAX_NEAREST_DISTANCE_M = 80_000
# For a row that names a property which is not listed under that name.
MAX_SIMILAR_NAME_DISTANCE_M = 30_000
MAX_OTHER_NAME_DISTANCE_M = 3_000
MIN_NAME_SIMILARITY = 80


@lru_cache(maxsize=65_536)
def get_short_name(name: str) -> str:
    """Return "st marys" for both "St. Mary's State Park" and "Saint Marys"."""
    words = re.sub(r"^the ", "", DESIGNATION.sub("", normalize_words(name)))
    for word, abbreviation in (("saint", "st"), ("mount", "mt"), ("fort", "ft")):
        words = re.sub(rf"\b{word}\b", abbreviation, words)
    return words


def get_short_name_key(name: str) -> str:
    return get_name_key(get_short_name(name) or name)


def measure_distance_m(record: Property, position: Position) -> float:
    return calculate_distance_m((record.lng, record.lat), position)


class PropertyFinder:
    def __init__(self, context: PlanContext) -> None:
        self.context = context
        statement = select(Property).options(undefer(Property.region_name))
        self.properties = context.session.scalars(
            statement.order_by(Property.name, Property.id)
        ).all()
        if not self.properties:
            raise FileError("There are no properties yet. Import those first.")
        self.positions = PositionSet([(item.lng, item.lat) for item in self.properties])
        self.by_id = {item.id: item for item in self.properties}
        self.by_name: defaultdict[str, list[Property]] = defaultdict(list)
        self.by_short_name: defaultdict[str, list[Property]] = defaultdict(list)
        self.by_external_id: defaultdict[str | None, list[Property]] = defaultdict(list)
        for item in self.properties:
            self.by_name[get_name_key(item.name)].append(item)
            self.by_short_name[get_short_name_key(item.name)].append(item)
            self.by_external_id[item.external_id].append(item)
        self._candidates: dict[str, list[Property]] = {}
        self._substitutes: dict[str, Property] = {}
        chosen = context.options.property
        if chosen and not self._find_by_name(chosen):
            raise FileError(self._describe_unknown_name(chosen), "property")
        self.ids_by_name = {} if chosen else self._map_names()

    def is_stated(self, row: Row) -> bool:
        """Return False if only its position ties `row` to a property."""
        return bool(self._get_name(row))

    def find_property(self, row: Row, position: Position | None) -> Property:
        name = self._get_name(row)
        if not name:
            return self._find_nearest(position)
        candidates = self._find_by_name(name)
        if not candidates:
            return self._find_substitute(name, position)
        if position is None:
            if len(candidates) > 1:
                labels = format_list(self._get_label(item) for item in candidates)
                raise RowError("property", f"{quote(name)} could be: {labels}.", "values")
            return candidates[0]
        nearest = min(candidates, key=lambda item: measure_distance_m(item, position))
        if measure_distance_m(nearest, position) > MAX_NEAREST_DISTANCE_M:
            note = f"More than {MAX_NEAREST_DISTANCE_M // 1000} km from their property"
            self.context.add_row_note(note, nearest.name)
        return nearest

    def _map_names(self) -> dict[str, str]:
        def suggest_id(name: str) -> str | None:
            candidates = self._find_by_name(name)
            return candidates[0].id if len(candidates) == 1 else None

        labels = {item.id: self._get_label(item) for item in self.properties}
        has_positions = self.context.options.kind is not ImportKind.EVENTS
        fallback_label = "Decide by position" if has_positions else "Not found"
        return map_values(self.context, "property", suggest_id, labels, fallback_label)

    def _get_label(self, record: Property) -> str:
        is_unique = len(self.by_name[get_name_key(record.name)]) == 1
        return record.name if is_unique else f"{record.name} ({record.region_name})"

    def _get_name(self, row: Row) -> str:
        if self.context.options.property:
            return self.context.options.property
        name = self.context.get_line(row, "property")
        record = self.by_id.get(self.context.get_line(row, "property_record_id"))
        # In an edited export, a changed name overrides the id beside it.
        if record and (record in self._find_by_name(name) or not self._find_by_name(name)):
            return record.id
        return self.ids_by_name.get(name, name)

    def _find_by_name(self, name: str) -> list[Property]:
        if name in self.by_id:
            return [self.by_id[name]]
        if name not in self._candidates:
            self._candidates[name] = (
                self.by_name.get(get_name_key(name))
                or self.by_external_id.get(name)
                or self.by_short_name.get(get_short_name_key(name), [])
            )
        return self._candidates[name]

    def _find_nearest(self, position: Position | None) -> Property:
        if position is None:
            raise RowError("property", "It names no property. Choose one.", "property")
        index = self.positions.find_nearest(position, MAX_NEAREST_DISTANCE_M)
        if index is None:
            message = f"No property lies within {MAX_NEAREST_DISTANCE_M // 1000} km. Choose one."
            raise RowError("property", message, "property")
        self.context.add_row_note("Given to the nearest property", self.properties[index].name)
        return self.properties[index]

    def _find_substitute(self, name: str, position: Position | None) -> Property:
        substitute = None
        if position is not None:
            indexes = self.positions.find_within(position, MAX_SIMILAR_NAME_DISTANCE_M)
            nearby = [self.properties[index] for index in indexes]
            # Rows with one name stay together, even where another property is nearer to some.
            previous = self._substitutes.get(name)
            substitute = previous if previous in nearby else choose_nearby(name, position, nearby)
        if substitute is None:
            raise RowError("property", self._describe_unknown_name(name), "values")
        self._substitutes[name] = substitute
        self.context.add_row_note("Matched by position", f"{quote(name)} to {substitute.name}")
        return substitute

    def _describe_unknown_name(self, name: str) -> str:
        message = f"There is no property {quote(name)}."
        similar = process.extractOne(
            get_short_name_key(name), list(self.by_short_name), scorer=fuzz.ratio, score_cutoff=70
        )
        if similar is None:
            return message
        return f"{message} Did you mean {quote(self.by_short_name[similar[0]][0].name)}?"


def choose_nearby(name: str, position: Position, nearby: Sequence[Property]) -> Property | None:
    """Return the most similarly named of `nearby`, or else the first if it is very near."""
    similar = process.extractOne(
        get_short_name(name),
        [get_short_name(item.name) for item in nearby],
        scorer=fuzz.token_set_ratio,
        score_cutoff=MIN_NAME_SIMILARITY,
    )
    if similar is not None:
        return nearby[similar[2]]
    if nearby and measure_distance_m(nearby[0], position) <= MAX_OTHER_NAME_DISTANCE_M:
        return nearby[0]
    return None
