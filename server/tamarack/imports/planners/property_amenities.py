"""Reads a property's amenities from yes/no columns and from a list column."""

import re
from collections.abc import Iterable

from sqlalchemy import select

from tamarack.amenities.models import Amenity
from tamarack.amenities.schemas import AmenityIcon, AmenityInput
from tamarack.content.models import generate_id
from tamarack.imports.changes import Change
from tamarack.imports.choices import map_flags
from tamarack.imports.columns import find_header
from tamarack.imports.context import PlanContext
from tamarack.imports.drafts import validate_values
from tamarack.imports.errors import RowError
from tamarack.imports.readers.source import Row
from tamarack.imports.schemas import Outcome
from tamarack.imports.text import collapse_whitespace, format_list, get_name_key, normalize_words
from tamarack.imports.vocabulary import AMENITIES


def find_icon(name: str) -> str | None:
    return AMENITIES.find_choice(normalize_words(name).removeprefix("has "))


class AmenityReader:
    def __init__(self, context: PlanContext) -> None:
        self.context = context
        existing = context.session.scalars(select(Amenity).order_by(Amenity.name)).all()
        self.amenities = {get_name_key(amenity.name): amenity for amenity in existing}
        self.new_amenities: list[Amenity] = []
        context.amenity_headers = self._choose_headers()
        self.flags = map_flags(context, "amenities", context.amenity_headers)

    def read_flags(self, row: Row) -> dict[str, bool]:
        """Return, by amenity id, what `row` says. An amenity that it omits is absent."""
        flags: dict[str, bool] = {}
        for header in self.context.amenity_headers:
            flag = self.flags.get(collapse_whitespace(row.cells.get(header, "")))
            if flag is not None:
                amenity_id = self._get_column_amenity(header).id
                flags[amenity_id] = flag or flags.get(amenity_id, False)
        for name in self._split_names(self.context.get_text(row, "amenities")):
            flags[self._get_amenity(name, find_icon(name)).id] = True
        return flags

    def build_changes(self, used_ids: set[str]) -> list[Change]:
        amenities = [amenity for amenity in self.new_amenities if amenity.id in used_ids]
        if amenities:
            self.context.notes.append(f"New amenities: {format_list(a.name for a in amenities)}.")
        return [Change(Outcome.CREATED, amenity, is_supporting=True) for amenity in amenities]

    def _choose_headers(self) -> list[str]:
        columns, chosen = self.context.columns, self.context.options.amenity_columns
        if chosen is not None:
            return [find_header(columns, header) for header in chosen]
        return [
            column.header
            for column in columns
            if column.is_yes_no
            and column.header not in self.context.headers.values()
            and (find_icon(column.header) or get_name_key(column.header) in self.amenities)
        ]

    def _split_names(self, text: str) -> list[str]:
        if get_name_key(text) in self.amenities:
            return [text]
        separator = r"[;|\n]" if re.search(r"[;|\n]", text) else ","
        return list(filter(None, map(collapse_whitespace, re.split(separator, text))))

    def _get_column_amenity(self, header: str) -> Amenity:
        """Return the amenity "Camping" for the header "Camp" or "HAS_CAMPSITES"."""
        icon = find_icon(header)
        if icon is None or get_name_key(header) in self.amenities:
            return self._get_amenity(header.replace("_", " "), icon)
        synonyms = (item for item in self.amenities.values() if find_icon(item.name) == icon)
        return next(synonyms, None) or self._get_amenity(AMENITIES.terms[icon].label, icon)

    def _get_amenity(self, name: str, icon: str | None) -> Amenity:
        key = get_name_key(name)
        if key not in self.amenities:
            values = {"name": name, "icon": icon or AmenityIcon.OTHER}
            try:
                amenity = Amenity(id=generate_id(), **validate_values(AmenityInput, values))
            except RowError as error:
                raise RowError("amenities", str(error)) from error
            self.amenities[key] = amenity
            self.new_amenities.append(amenity)
        return self.amenities[key]


def merge_amenity_ids(current_ids: Iterable[str], flags: dict[str, bool]) -> list[str]:
    merged = dict.fromkeys(current_ids, True) | flags
    return [amenity_id for amenity_id, is_present in merged.items() if is_present]
