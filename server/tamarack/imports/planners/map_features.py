from dataclasses import replace

from sqlalchemy import select

from tamarack.imports.changes import Change, build_changes
from tamarack.imports.choices import get_chosen_targets, map_categories, map_flags
from tamarack.imports.context import PlanContext
from tamarack.imports.drafts import (
    Draft,
    build_draft,
    get_description,
    get_stated_values,
    has_same_property,
    validate_values,
)
from tamarack.imports.geometry import GeometryChecker, get_position
from tamarack.imports.matching import (
    SAME_NAME_DISTANCE_M,
    SAME_PROPERTY_DISTANCE_M,
    MatchRule,
    get_point_extent,
    match_drafts,
)
from tamarack.imports.parents import PropertyFinder
from tamarack.imports.readers.files import GROUP_HEADERS
from tamarack.imports.readers.source import Part, Row
from tamarack.imports.text import get_name_key
from tamarack.imports.vocabulary import FEATURE_KINDS
from tamarack.map_features.models import MapFeature
from tamarack.map_features.schemas import MapFeatureInput, MapFeatureKind
from tamarack.trails.geometry import calculate_distance_m

# Two features called "Restroom" that are farther apart than this are different restrooms.
GENERIC_NAME_DISTANCE_M = 50
RESURVEY_DISTANCE_M = 3
UNNAMED_FEATURE = "Point of interest"


def measure_distance_m(first: MapFeature, second: MapFeature) -> float:
    return calculate_distance_m((first.lng, first.lat), (second.lng, second.lat))


def is_moved(draft: Draft[MapFeature], record: MapFeature) -> bool:
    is_generic = "name" not in draft.stated or FEATURE_KINDS.is_term(draft.record.name)
    return not is_generic or measure_distance_m(draft.record, record) <= GENERIC_NAME_DISTANCE_M


def is_renamed(draft: Draft[MapFeature], record: MapFeature) -> bool:
    has_same_kind = "kind" not in draft.stated or draft.record.kind == record.kind
    return has_same_kind and has_same_property(draft, record)


def is_similar(draft: MapFeature, record: MapFeature) -> bool:
    has_same_name = get_name_key(draft.name) == get_name_key(record.name)
    max_distance_m = SAME_NAME_DISTANCE_M if has_same_name else GENERIC_NAME_DISTANCE_M
    return measure_distance_m(draft, record) <= max_distance_m


MOVED_RULE = MatchRule[MapFeature](
    lambda item: (item.property_id, get_name_key(item.name)),
    get_point_extent,
    SAME_NAME_DISTANCE_M,
    is_moved,
)
RULES = [
    MatchRule[MapFeature](
        lambda item: (item.lat, item.lng, item.name, item.kind, item.description),
        accept=has_same_property,
    ),
    MatchRule[MapFeature](
        lambda item: (item.lat, item.lng, get_name_key(item.name)), accept=has_same_property
    ),
    MatchRule[MapFeature](lambda item: (item.lat, item.lng), get_point_extent, accept=is_renamed),
    MOVED_RULE,
]
LATER_EDITION_RULES = [
    replace(MOVED_RULE, max_gap=SAME_PROPERTY_DISTANCE_M),
    MatchRule[MapFeature](
        lambda item: (item.property_id, item.kind), get_point_extent, RESURVEY_DISTANCE_M
    ),
]


class MapFeatureParser:
    def __init__(self, context: PlanContext) -> None:
        self.context = context
        self.properties = PropertyFinder(context)
        # A folder or a map symbol says less about one point than the point's own name does.
        self.has_group_kinds = context.headers.get("kind") in GROUP_HEADERS
        vocabulary = FEATURE_KINDS
        if self.has_group_kinds:
            vocabulary = replace(FEATURE_KINDS, fallback_label="Other, or by name")
        self.kinds = map_categories(context, "kind", vocabulary)
        self.chosen_kinds = get_chosen_targets(context, "kind")
        self.accessibility = map_flags(context, "accessible")
        self.geometry = GeometryChecker(context)

    def parse_row(self, row: Row) -> list[Draft[MapFeature]]:
        return [self._parse_point(row, part) for part in self.geometry.get_parts(row)]

    def _parse_point(self, row: Row, part: Part) -> Draft[MapFeature]:
        context = self.context
        lng, lat = get_position(part)
        name, source = context.get_line(row, "name"), context.get_line(row, "kind")
        property_id = self.properties.find_property(row, (lng, lat)).id
        stated = get_stated_values(
            property_id=property_id if self.properties.is_stated(row) else None,
            name=name,
            kind=self._get_stated_kind(name, source),
            lat=lat,
            lng=lng,
            description=get_description(context, row, "description"),
            accessible=self.accessibility.get(context.get_line(row, "accessible")),
        )
        kind = stated.get("kind")
        if kind is None and (self.has_group_kinds or not source):
            kind = find_kind_in_name(name)
        defaults = {
            "property_id": property_id,
            "kind": kind or MapFeatureKind.OTHER,
            "name": self._get_default_name(source, kind),
        }
        record = MapFeature(**validate_values(MapFeatureInput, defaults | stated))
        return build_draft(context, row, record, stated)

    def _get_stated_kind(self, name: str, source: str) -> str | None:
        kind = self.kinds.get(source)
        if source.casefold() in self.chosen_kinds:
            return kind
        # A trailhead imports as "other", which must not undo a kind that staff chose since.
        if kind == MapFeatureKind.OTHER and "record_id" not in self.context.headers:
            return None
        return (find_kind_in_name(name) or kind) if kind and self.has_group_kinds else kind

    def _get_default_name(self, source: str, kind: str | None) -> str:
        if not self.has_group_kinds and any(character.isalpha() for character in source):
            words = source.replace("_", " ")
            return words.capitalize() if words.islower() or words.isupper() else words
        is_specific = kind and kind != MapFeatureKind.OTHER
        return FEATURE_KINDS.terms[kind].label if kind and is_specific else UNNAMED_FEATURE


def find_kind_in_name(name: str) -> str | None:
    """The noun comes last: "Beach Road Parking" is no beach."""
    words = [word for word in name.split() if word.isalpha() and len(word) > 1]
    endings = (" ".join(words[-count:]) for count in (1, 2))
    return next(filter(None, map(FEATURE_KINDS.find_choice, endings)), None)


def plan_map_features(context: PlanContext) -> list[Change]:
    parser = MapFeatureParser(context)
    drafts = [draft for group in context.parse_rows(parser.parse_row) for draft in group]
    features = context.session.scalars(select(MapFeature).order_by(MapFeature.id)).all()
    matches = match_drafts(context, drafts, features, RULES, is_similar, LATER_EDITION_RULES)
    return build_changes(drafts, matches)
