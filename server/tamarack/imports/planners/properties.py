from collections import defaultdict
from collections.abc import Sequence
from typing import Any

import orjson
from sqlalchemy import select

from tamarack.imports.changes import Change, build_changes
from tamarack.imports.choices import map_categories
from tamarack.imports.context import PlanContext
from tamarack.imports.drafts import (
    Draft,
    build_draft,
    get_description,
    get_stated_values,
    get_url,
    remove_repeated_rows,
    validate_values,
)
from tamarack.imports.errors import RowError
from tamarack.imports.fields import JSON_FIELDS
from tamarack.imports.geometry import GeometryChecker, get_position, measure_area
from tamarack.imports.matching import (
    SAME_NAME_DISTANCE_M,
    SAME_PROPERTY_DISTANCE_M,
    Matches,
    MatchRule,
    get_point_extent,
    match_drafts,
)
from tamarack.imports.parents import get_short_name_key, measure_distance_m
from tamarack.imports.planners.property_amenities import AmenityReader, merge_amenity_ids
from tamarack.imports.planners.property_regions import RegionFinder
from tamarack.imports.readers.source import Row
from tamarack.imports.text import get_name_key, quote
from tamarack.imports.vocabulary import PROPERTY_TYPES
from tamarack.properties.models import Property
from tamarack.properties.schemas import PropertyInput, PropertyType
from tamarack.settings import get_settings

# Passes validation until matching shows whether the property is new and needs a region.
UNKNOWN_REGION_ID = "unknown"
RESURVEY_DISTANCE_M = 50

RULES = [
    MatchRule[Property](
        lambda item: get_name_key(item.name), get_point_extent, SAME_NAME_DISTANCE_M
    ),
    MatchRule[Property](
        lambda item: (get_short_name_key(item.name), item.type),
        get_point_extent,
        SAME_NAME_DISTANCE_M,
    ),
    # Renamed, in the file or by staff.
    MatchRule[Property](lambda item: (item.lat, item.lng, item.type)),
]
LATER_EDITION_RULES = [
    MatchRule[Property](
        lambda item: get_name_key(item.name), get_point_extent, SAME_PROPERTY_DISTANCE_M
    ),
    MatchRule[Property](
        lambda item: get_short_name_key(item.name), get_point_extent, RESURVEY_DISTANCE_M
    ),
    MatchRule[Property](lambda item: item.type, get_point_extent, RESURVEY_DISTANCE_M),
]


def is_similar(draft: Property, record: Property) -> bool:
    return (
        get_short_name_key(draft.name) == get_short_name_key(record.name)
        or measure_distance_m(record, (draft.lng, draft.lat)) <= SAME_NAME_DISTANCE_M
    )


class PropertyParser:
    def __init__(self, context: PlanContext, regions: RegionFinder) -> None:
        self.context = context
        self.regions = regions
        self.types = map_categories(context, "type", PROPERTY_TYPES)
        self.geometry = GeometryChecker(context)
        self.amenities = AmenityReader(context)
        self.areas: dict[Draft[Property], float] = {}
        self.amenity_flags: dict[Draft[Property], dict[str, bool]] = {}

    def parse_row(self, row: Row) -> Draft[Property]:
        context = self.context
        largest_part = max(self.geometry.get_parts(row), key=measure_area)
        lng, lat = get_position(largest_part)
        stated = get_stated_values(
            name=context.get_line(row, "name"),
            type=self.types.get(context.get_line(row, "type")),
            region_id=self.regions.find_stated_region_id(row),
            lat=lat,
            lng=lng,
            time_zone=context.get_line(row, "time_zone"),
            summary=get_description(context, row, "summary"),
            phone=context.get_line(row, "phone"),
            website_url=get_url(context, row, "website_url"),
            reservation_url=get_url(context, row, "reservation_url"),
            **{name: self._parse_json(row, name) for name in JSON_FIELDS},
        )
        defaults = {
            "type": stated.get("type") or self._infer_type(row),
            "region_id": UNKNOWN_REGION_ID,
            "time_zone": get_settings().time_zone,
        }
        record = Property(**validate_values(PropertyInput, defaults | stated))
        draft = build_draft(context, row, record, stated)
        self.amenity_flags[draft] = self.amenities.read_flags(row)
        self.areas[draft] = measure_area(largest_part)
        return draft

    def _infer_type(self, row: Row) -> str:
        name, source = self.context.get_line(row, "name"), self.context.get_line(row, "type")
        if source:
            note = f"The type {quote(source)} isn’t recognized, so new ones become parks"
            self.context.add_row_note(note, name)
            return PropertyType.PARK
        # A list of campgrounds has the header "Campground"; "Park name" says nothing.
        header_type = PROPERTY_TYPES.find_choice(self.context.headers["name"])
        if header_type and header_type != PropertyType.PARK:
            return header_type
        return PROPERTY_TYPES.find_choice(" ".join(name.split()[-2:])) or PropertyType.PARK

    def _parse_json(self, row: Row, field_name: str) -> Any:
        text = self.context.get_text(row, field_name)
        try:
            return orjson.loads(text) if text else None
        except orjson.JSONDecodeError as error:
            message = f"{quote(text)} isn’t JSON as an export writes it."
            raise RowError(field_name, message) from error


def remove_smaller_parcels(
    context: PlanContext, drafts: list[Draft[Property]], areas: dict[Draft[Property], float]
) -> list[Draft[Property]]:
    """A boundary file may have a row for each parcel of a property."""
    largest: defaultdict[tuple[str, str], list[Property]] = defaultdict(list)
    smaller = set()
    for draft in sorted(filter(areas.get, drafts), key=lambda item: -areas[item]):
        record = draft.record
        namesakes = largest[get_name_key(record.name), record.type]
        distances = (measure_distance_m(item, (record.lng, record.lat)) for item in namesakes)
        if any(distance <= SAME_PROPERTY_DISTANCE_M for distance in distances):
            smaller.add(draft)
            context.add_row_note("Left out as smaller parcels of one property", record.name)
        else:
            namesakes.append(record)
    return [draft for draft in drafts if draft not in smaller]


def report_namesakes(
    context: PlanContext,
    drafts: list[Draft[Property]],
    properties: Sequence[Property],
    matches: Matches[Property],
) -> None:
    unmatched_names = {get_name_key(item.name) for item in set(properties) - set(matches.values())}
    for draft in drafts:
        if draft not in matches and get_name_key(draft.record.name) in unmatched_names:
            note = "Added as new, although a property elsewhere already has the name"
            context.add_row_note(note, draft.record.name)


def plan_properties(context: PlanContext) -> list[Change]:
    properties = context.session.scalars(select(Property).order_by(Property.id)).all()
    regions = RegionFinder(context, properties)
    parser = PropertyParser(context, regions)
    drafts = remove_repeated_rows(context, context.parse_rows(parser.parse_row))
    drafts = remove_smaller_parcels(context, drafts, parser.areas)
    matches = match_drafts(context, drafts, properties, RULES, is_similar, LATER_EDITION_RULES)
    report_namesakes(context, drafts, properties, matches)

    accepted = []
    for draft in drafts:
        current_ids = matches[draft].amenity_ids if draft in matches else []
        draft.record.amenity_ids = merge_amenity_ids(current_ids, parser.amenity_flags[draft])
        draft.stated.add("amenity_ids")
        try:
            if draft not in matches and "region_id" not in draft.stated:
                draft.record.region_id = regions.find_neighboring_region_id(draft.record)
            accepted.append(draft)
        except RowError as error:
            context.reject(draft.row, error)

    return [
        *regions.build_changes({draft.record.region_id for draft in accepted}),
        *parser.amenities.build_changes(
            {amenity_id for draft in accepted for amenity_id in draft.record.amenity_ids}
        ),
        *build_changes(accepted, matches),
    ]
