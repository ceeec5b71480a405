from collections import Counter, defaultdict
from collections.abc import Hashable

from sqlalchemy import select
from sqlalchemy.orm import defer

from tamarack.content.models import generate_id
from tamarack.database import is_one_of
from tamarack.imports.changes import Change, build_changes
from tamarack.imports.choices import get_labels, map_flags, map_values
from tamarack.imports.context import PlanContext
from tamarack.imports.drafts import Draft, get_record_id, get_stated_values, has_same_property
from tamarack.imports.errors import RowError
from tamarack.imports.geometry import GeometryChecker, get_position
from tamarack.imports.matching import SAME_NAME_DISTANCE_M, Extent, MatchRule, match_drafts
from tamarack.imports.parents import PropertyFinder
from tamarack.imports.planners.trail_lines import TrailRow, get_trail_name, group_trail_rows
from tamarack.imports.readers.source import Row
from tamarack.imports.text import get_name_key
from tamarack.imports.vocabulary import DIFFICULTIES
from tamarack.trails.geometry import StoredSegment, build_segment
from tamarack.trails.models import Trail
from tamarack.trails.schemas import Difficulty

UNNAMED_TRAIL = "Unnamed trail"
MAX_TEXT_LENGTH = 200
# About 50 m. An unnamed trail whose extent moved less than this was surveyed again.
RESURVEY_TOLERANCE_DEGREES = 0.0005


def get_extent(trail: Trail) -> Extent:
    return trail.west, trail.south, trail.east, trail.north


def get_line_key(segment: StoredSegment) -> Hashable:
    coordinates = segment["coordinates"]
    return (*coordinates[0], *coordinates[len(coordinates) // 2], *coordinates[-1])


def is_redrawn(draft: Draft[Trail], record: Trail) -> bool:
    """Unnamed trails share a name, so they must also share a line or their extent."""
    if "name" in draft.stated:
        return True
    edges = zip(get_extent(draft.record), get_extent(record), strict=True)
    if all(abs(new - old) <= RESURVEY_TOLERANCE_DEGREES for new, old in edges):
        return True
    line_keys = {get_line_key(segment) for segment in draft.record.segments}
    return any(get_line_key(segment) in line_keys for segment in record.segments)


def has_most_lines(draft: Draft[Trail], record: Trail) -> bool:
    """Return True if `draft` has over half of the length of `record`, line for line."""
    line_keys = {get_line_key(segment) for segment in draft.record.segments}
    shared = (item["lengthM"] for item in record.segments if get_line_key(item) in line_keys)
    return sum(shared) > record.length_m / 2


RULES = [
    MatchRule[Trail](lambda item: (item.property_id, get_name_key(item.name), get_extent(item))),
    MatchRule[Trail](
        lambda item: (item.property_id, get_name_key(item.name)),
        get_extent,
        SAME_NAME_DISTANCE_M,
        is_redrawn,
    ),
    # Renamed, or given to another property.
    MatchRule[Trail](
        lambda item: (get_extent(item), item.segment_count), get_extent, accept=has_same_property
    ),
]
# Renamed and rerouted at once.
LATER_EDITION_RULES = [
    MatchRule[Trail](lambda item: item.property_id, get_extent, accept=has_most_lines)
]


def suggest_surface(source: str) -> str | None:
    """A numeric code means nothing to a visitor."""
    is_description = any(character.isalpha() for character in source)
    return source if is_description and source.casefold() != "unknown" else None


class TrailParser:
    def __init__(self, context: PlanContext) -> None:
        self.context = context
        self.properties = PropertyFinder(context)
        self.geometry = GeometryChecker(context)
        self.difficulties = map_values(
            context,
            "difficulty",
            DIFFICULTIES.find_choice,
            get_labels(DIFFICULTIES),
            DIFFICULTIES.fallback_label,
        )
        self.surfaces = map_values(context, "surface", suggest_surface, {}, "Not stated")
        self.accessibility = map_flags(context, "accessible")

    def parse_row(self, row: Row) -> TrailRow:
        for field_name in ("name", "segment_name", "surface"):
            if len(self.context.get_line(row, field_name)) > MAX_TEXT_LENGTH:
                raise RowError(field_name, f"Use at most {MAX_TEXT_LENGTH} characters.")
        parts = self.geometry.get_parts(row)
        segment_name = self.context.get_line(row, "segment_name")
        return TrailRow(
            row,
            get_record_id(self.context, row),
            self.properties.find_property(row, get_position(parts[0])).id,
            get_trail_name(self.context, row),
            [build_segment("", segment_name, part.coordinates.tolist()) for part in parts],
        )

    def build_draft(self, items: list[TrailRow]) -> Draft[Trail]:
        first = items[0]
        stated = get_stated_values(
            property_id=first.property_id if self.properties.is_stated(first.row) else None,
            # The commonest spelling, whatever the order of the rows.
            name=Counter(sorted(item.name for item in items)).most_common(1)[0][0],
            difficulty=self._get_hardest_difficulty(items),
            surface=self._list_surfaces(items),
            accessible=self._get_accessibility(items),
            segments=[segment for item in items for segment in item.segments],
        )
        defaults = {
            "id": first.record_id,
            "property_id": first.property_id,
            "name": UNNAMED_TRAIL,
            "surface": "",
        }
        return Draft(first.row, Trail(**defaults | stated), set(stated))

    def _get_sources(self, items: list[TrailRow], field_name: str) -> list[str]:
        return [self.context.get_line(item.row, field_name) for item in items]

    def _get_hardest_difficulty(self, items: list[TrailRow]) -> Difficulty | None:
        ratings = {self.difficulties.get(text) for text in self._get_sources(items, "difficulty")}
        return next((item for item in reversed(Difficulty) if item in ratings), None)

    def _get_accessibility(self, items: list[TrailRow]) -> bool | None:
        """A trail is accessible only if every row says so."""
        flags = {self.accessibility.get(text) for text in self._get_sources(items, "accessible")}
        if False in flags:
            return False
        return True if flags == {True} else None

    def _list_surfaces(self, items: list[TrailRow]) -> str:
        """Return the surfaces that fit the field, longest stretch first."""
        lengths: defaultdict[str, float] = defaultdict(float)
        for item, text in zip(items, self._get_sources(items, "surface"), strict=True):
            if surface := self.surfaces.get(text):
                lengths[surface] += sum(segment["lengthM"] for segment in item.segments)
        surfaces = sorted(lengths, key=lambda surface: (-lengths[surface], surface))
        while len(", ".join(surfaces)) > MAX_TEXT_LENGTH:
            surfaces.pop()
        return ", ".join(surfaces)


def merge_segments(draft: Draft[Trail], record: Trail) -> None:
    """Keep the names and lengths that staff gave to lines which have not changed."""
    current: defaultdict[Hashable, list[StoredSegment]] = defaultdict(list)
    for segment in record.segments:
        current[get_line_key(segment)].append(segment)
    is_unchanged = len(draft.record.segments) == len(record.segments)
    for segment in draft.record.segments:
        candidates = current[get_line_key(segment)]
        same = next((c for c in candidates if c["coordinates"] == segment["coordinates"]), None)
        if same is not None:
            candidates.remove(same)
            segment["name"] = segment["name"] or same["name"]
            segment["lengthM"] = same["lengthM"]
        is_unchanged = is_unchanged and same is not None and same["name"] == segment["name"]
    if is_unchanged:
        draft.stated.remove("segments")


def plan_trails(context: PlanContext) -> list[Change]:
    if "name" not in context.headers:
        context.notes.append("No column was found for “Name”, so every line is unnamed.")
    parser = TrailParser(context)
    drafts = [
        parser.build_draft(items)
        for items in group_trail_rows(context.parse_rows(parser.parse_row))
    ]
    # Geometry is loaded in one query, and only for the properties that the file concerns.
    statement = select(Trail).order_by(Trail.id)
    is_concerned = is_one_of(Trail.property_id, {draft.record.property_id for draft in drafts})
    trails = [
        *context.session.scalars(statement.where(is_concerned)),
        *context.session.scalars(statement.where(~is_concerned).options(defer(Trail.segments))),
    ]
    matches = match_drafts(context, drafts, trails, RULES, later_edition_rules=LATER_EDITION_RULES)
    rejected_names = {get_name_key(get_trail_name(context, row)) for row in context.rejected_rows}
    for draft in drafts:
        if draft in matches and get_name_key(get_trail_name(context, draft.row)) in rejected_names:
            # The rejected row's segment would otherwise be removed from the trail.
            draft.stated -= {"segments", "difficulty", "surface", "accessible"}
            context.add_row_note("Kept as they are, because of a rejected row", draft.record.name)
        elif draft in matches:
            merge_segments(draft, matches[draft])
        trail_id = matches[draft].id if draft in matches else draft.record.id or generate_id()
        draft.record.id = trail_id
        for index, segment in enumerate(draft.record.segments):
            segment["id"] = f"{trail_id}-{index}"
    return build_changes(drafts, matches)
