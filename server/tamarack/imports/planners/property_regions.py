"""Finds the region of an imported property."""

import re
from collections.abc import Sequence

from rapidfuzz import fuzz, process
from sqlalchemy import select

from tamarack.content.models import generate_id
from tamarack.imports.changes import Change
from tamarack.imports.choices import map_values
from tamarack.imports.context import PlanContext
from tamarack.imports.drafts import validate_values
from tamarack.imports.errors import RowError
from tamarack.imports.readers.source import Row
from tamarack.imports.schemas import Outcome
from tamarack.imports.spatial import PositionSet
from tamarack.imports.text import format_list, get_name_key, normalize_words, quote
from tamarack.properties.models import Property
from tamarack.regions.models import Region
from tamarack.regions.schemas import RegionInput

MAX_NEIGHBOR_DISTANCE_M = 200_000
MIN_MISSPELLING_SIMILARITY = 90


def get_region_key(text: str) -> str:
    """Return one key for "Region 04", "4" and "4.0", or for "Lakes Region" and "lakes"."""
    words = re.sub(r"^(region|district) | (region|district)$", "", normalize_words(text))
    number = re.fullmatch(r"0*(\d+)( 0+)?", words)
    return number[1] if number else get_name_key(words or text)


class RegionFinder:
    def __init__(self, context: PlanContext, properties: Sequence[Property]) -> None:
        self.context = context
        self.properties = properties
        self.positions = PositionSet([(item.lng, item.lat) for item in properties])
        regions = context.session.scalars(select(Region).order_by(Region.name)).all()
        self.names = {region.id: region.name for region in regions}
        self.ids_by_text = {item.name: item.id for item in regions} | {i: i for i in self.names}
        self.ids_by_key = {
            get_region_key(text): region.id
            for region in regions
            for text in (region.external_id, region.name)
            if text
        }
        self.new_regions: dict[str, Region] = {}
        self.targets: dict[str, str] = {}
        if not context.options.region:
            self.targets = map_values(context, "region", self._find_id, self.names, "New region")

    def find_stated_region_id(self, row: Row) -> str | None:
        text = self.context.options.region or self.context.get_line(row, "region")
        if not text:
            return None
        return self.targets.get(text) or self._find_id(text) or self._add_region(text).id

    def find_neighboring_region_id(self, record: Property) -> str:
        index = self.positions.find_nearest((record.lng, record.lat), MAX_NEIGHBOR_DISTANCE_M)
        if index is None:
            raise RowError("region", "It names no region. Choose one.", "region")
        region_id = self.properties[index].region_id
        self.context.add_row_note("Given the nearest property’s region", self.names[region_id])
        return region_id

    def build_changes(self, used_ids: set[str]) -> list[Change]:
        regions = [region for region in self.new_regions.values() if region.id in used_ids]
        if regions:
            self.context.notes.append(f"New regions: {format_list(r.name for r in regions)}.")
        return [Change(Outcome.CREATED, region, is_supporting=True) for region in regions]

    def _find_id(self, text: str) -> str | None:
        return self.ids_by_text.get(text) or self.ids_by_key.get(get_region_key(text))

    def _add_region(self, name: str) -> Region:
        key = get_region_key(name)
        if key not in self.new_regions:
            self._check_new_name(name)
            try:
                values = validate_values(RegionInput, {"name": name})
            except RowError as error:
                raise RowError("region", str(error)) from error
            self.new_regions[key] = Region(id=generate_id(), **values)
        return self.new_regions[key]

    def _check_new_name(self, name: str) -> None:
        if not any(character.isalpha() for character in name):
            message = (
                f"No region has the number {quote(name)}. "
                "Import the regions first, with their numbers in an ID column."
            )
            raise RowError("region", message, "values")
        similar = process.extractOne(
            get_region_key(name),
            [key for key in self.ids_by_key if key.isalpha()],
            scorer=fuzz.ratio,
            score_cutoff=MIN_MISSPELLING_SIMILARITY,
        )
        if similar:
            suggestion = quote(self.names[self.ids_by_key[similar[0]]])
            message = f"There is no region {quote(name)}. Did you mean {suggestion}?"
            raise RowError("region", message, "values")
